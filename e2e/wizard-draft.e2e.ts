import type { Session } from '@errand/core';
import { expect, test } from 'vitest';

import { PHONES, PLACES } from './support/api';
import { balanceOf, findProduct, ordersOf, signInBoth } from './support/customers';
import { startJourney } from './support/journey';
import { rideTo } from './support/rides';
import { choosePlace, radio, readyForOffline } from './support/screens';
import {
  enterReceiver,
  FIND_COURIER,
  reviewDelivery,
  startGift,
  TEA,
  trackedOrder,
  typeCard,
} from './support/wizard';

test('a 301-character note jams no other service, leaks into none, and is kept', async () => {
  const journey = await startJourney();
  const { customer } = await signInBoth(journey);
  const p = await journey.open({ as: customer });
  const note = `${'a'.repeat(300)}🎁`;
  await startGift(p);
  await p.field('Note (optional)').fill(note);
  await p.sees('301 / 300');
  await p.tap('Review');
  await p.sees('A note has at most 300 characters.');
  await p.tap('Back');
  await p.sees('2 of 4');
  await p.tap('More');
  await p.tap('Choose another service');
  await p.sees('1 of 4');
  await p.checkScreen('wizard-service');

  await p.tap(/^Deliver/);
  await p.field('Weight').fill('1.5');
  await p.tap('Continue');
  await choosePlace(p, 'Pick up where?', 'Chợ Bến Thành');
  await p.sees('Mẹ · 090 555 0142');
  await p.tap('Review');
  await p.tap(FIND_COURIER);
  const order = await trackedOrder(p, customer);
  expect(order).toMatchObject({ type: 'delivery', items: [], goodsEstimate: 0 });
  expect([order.note, order.gift]).toEqual([undefined, undefined]);

  await p.tap('Back');
  await p.tap('Send a gift');
  await p.button(`Remove ${TEA}`).waitFor();
  await p.tap('Continue');
  expect(await p.field('Note (optional)').inputValue()).toBe(note);
});

test("the browser's back and forward walk the steps, and a reload on any of them loses nothing", async () => {
  const journey = await startJourney();
  const { customer } = await signInBoth(journey);
  const p = await journey.open({ as: customer });
  await startGift(p);
  await p.field('Note (optional)').pressSequentially('Thương mẹ ');
  await p.page.reload();
  expect(await p.field('Note (optional)').inputValue()).toBe('Thương mẹ ');
  await p.tap('Review');
  await radio(p, /^Card/).click();
  await p.page.goBack();
  await p.sees('3 of 4');
  await p.page.goBack();
  await p.button(`Remove ${TEA}`).waitFor();
  await p.page.goForward();
  await p.tap('Review');
  await p.sees('4 of 4');
  await p.page.reload();
  await p.field('Card number').waitFor();
  await p.sees('Thương mẹ');
  await p.tap('More');
  await p.tap('Finish later');
  await p.sees('What do you need?');
  await p.page.waitForURL('/');
});

test('text composed with Telex is left as the keyboard wrote it, and the counter counts what a person sees', async () => {
  const journey = await startJourney();
  const { customer } = await signInBoth(journey);
  const p = await journey.open({ as: customer });
  await p.page.addInitScript('delete Intl.Segmenter');
  await p.page.reload();
  await startGift(p);
  const keyboard = await p.page.context().newCDPSession(p.page);
  for (const label of ["Receiver's name", 'Directions (optional)', 'Note (optional)', 'From']) {
    await p.field(label).fill('');
    for (const stages of [
      ['V', 'Vi', 'Vie', 'Viê', 'Viêt', 'Việt'],
      ['N', 'Na', 'Nam'],
    ]) {
      for (const text of stages)
        await keyboard.send('Input.imeSetComposition', {
          text,
          selectionStart: text.length,
          selectionEnd: text.length,
        });
      await keyboard.send('Input.insertText', { text: `${stages.at(-1)} ` });
    }
    expect(await p.field(label).inputValue()).toBe('Việt Nam ');
  }

  await p.field('Note (optional)').fill(`${'a'.repeat(299)}🎁`);
  await p.sees('300 / 300');
  const decomposed = 'ệ'.normalize('NFD').repeat(300);
  await p.field('Note (optional)').fill(decomposed);
  await p.sees('300 / 300');
  await p.tap('Review');
  await p.tap(FIND_COURIER);
  expect((await trackedOrder(p, customer)).note).toBe(decomposed);
});

test('Gift this enters at the card; a higher price asks again, and short stock names the product', async () => {
  const journey = await startJourney();
  const { customer } = await signInBoth(journey);
  const operator = await journey.api.signIn(PHONES.operator);
  const tea = await findProduct(customer, TEA);
  const change = (fields: object) => operator.api.send('PATCH', `/operator/products/${tea.id}`, fields);
  const p = await journey.open({ as: customer, path: `/product/${tea.id}` });
  await p.tap('Gift this');
  await enterReceiver(p);
  await p.tap('Review');
  await p.button(/^Find courier · 270,000/).waitFor();
  await p.page.waitForTimeout(500);

  await change({ price: 300_000 });
  await p.tap(FIND_COURIER);
  await p.sees(/The total is now 320,000/);
  await p.sees(/^300,000/);
  await change({ stock: 0 });
  await p.tap(/^Find courier · 320,000/);
  await p.sees(`${TEA} is sold out`);
  expect(await ordersOf(customer)).toEqual([]);

  await change({ stock: 5 });
  await p.tap(FIND_COURIER);
  expect(await trackedOrder(p, customer)).toMatchObject({ total: 320_000 });
});

test('each obstacle leads to its fix: the device outside, and no contact number', async () => {
  const journey = await startJourney();
  const email = 'linh@example.com';
  await journey.api.post('/auth/code', { email });
  const session = await journey.api.post<Session>('/auth/verify', { email, code: '000000' });
  const customer = { ...session, api: journey.api.withToken(session.token) };
  customer.user = await customer.api.send('PATCH', '/me', { name: 'Linh' });
  const p = await journey.open({ as: customer, at: PLACES.hanoi });
  await reviewDelivery(p);
  await p.sees('Your device is outside the service area.');
  expect(await p.button(FIND_COURIER).isDisabled()).toBe(true);
  await p.tap('Send to Ho Chi Minh City');
  await p.tap('Add a phone number');
  await p.field('Your phone number').fill('+1 415 555 0123');
  await p.checkScreen('wizard-contact');
  await p.tap('Save');
  await radio(p, /^Card/).click();
  await typeCard(p, '4242424242424242');
  await p.tap(FIND_COURIER);
  expect(await trackedOrder(p, customer)).toMatchObject({
    paymentMethod: 'card',
    customer: { phone: '+14155550123' },
  });
});

test('an amount due is paid from Review, and the order carries on', async () => {
  const journey = await startJourney();
  const { customer, courier } = await signInBoth(journey);
  const purchase = await customer.api.order({
    type: 'purchase',
    paymentMethod: 'card',
    stops: [
      { kind: 'buy', ...PLACES.benThanh },
      { kind: 'dropoff', ...PLACES.tanDinh, contactName: 'Lan', contactPhone: PHONES.customer },
    ],
    items: [{ text: 'Gạo', qty: 1 }],
    goodsEstimate: 200_000,
  });
  const card = { number: '4242424242424242', expMonth: 12, expYear: 2099, cvc: '123' };
  await customer.api.post('/payments', { orderId: purchase.id, method: 'card', card });
  await rideTo(courier, await courier.api.accept(purchase), 'delivered', { goodsActual: 240_000 });

  const p = await journey.open({ as: customer });
  await reviewDelivery(p);
  await p.sees(/Pay the 40,000\s₫ due on an earlier order first/);
  expect(await p.button(FIND_COURIER).isDisabled()).toBe(true);
  await p.tap('Pay the amount due');
  await p.page
    .getByRole('dialog')
    .getByRole('radio', { name: /Wallet/ })
    .click();
  await p.checkScreen('pay-sheet');
  await p.tap(/^Pay 40,000/);
  await p.tap(FIND_COURIER);
  const { total } = await trackedOrder(p, customer);
  expect(await balanceOf(customer)).toBe(2_000_000 - 40_000 - total);
});

test('offline, Review prices a straight line, holds back the wallet, and queues a cash order across a reload', async () => {
  const journey = await startJourney();
  const { customer } = await signInBoth(journey);
  const p = await journey.open({ as: customer });
  await reviewDelivery(p);
  await p.sees(/Balance 2,000,000/);
  await readyForOffline(p);
  await p.setOffline(true);
  await p.page.reload();
  await p.sees('Payment needs a connection');
  await p.sees(/Delivery fee · about 2\.8\skm/);
  expect(await p.button(FIND_COURIER).isDisabled()).toBe(true);
  await p.checkScreen('wizard-offline');
  await radio(p, /Cash/).click();
  await p.tap(FIND_COURIER);
  await p.page.waitForURL('/orders');
  await p.page.reload();
  await p.sees('Waiting for connection');
  await p.setOffline(false);
  await p.sees('Finding a courier', 30_000);
  expect(await ordersOf(customer)).toMatchObject([{ status: 'searching', total: 20_000 }]);
});

test('offline, a wallet order is queued unpaid, and reaches the server as a draft', async () => {
  const journey = await startJourney();
  const { customer } = await signInBoth(journey);
  const p = await journey.open({ as: customer });
  await reviewDelivery(p);
  await readyForOffline(p);
  await p.setOffline(true);
  await p.tap('Queue it and pay later');
  await p.sees('Waiting for connection');
  await p.setOffline(false);
  await p.sees('Not paid yet', 30_000);
  expect(await ordersOf(customer)).toMatchObject([{ status: 'draft' }]);
  expect(await balanceOf(customer)).toBe(2_000_000);
});

test('an order whose reply never comes, in an app that is then killed, is made once', async () => {
  const journey = await startJourney();
  const { customer } = await signInBoth(journey);
  const p = await journey.open({ as: customer });
  await reviewDelivery(p);
  await radio(p, /Cash/).click();
  await p.page.route(
    (url) => url.pathname === '/api/orders' && url.search === '',
    (route) => void route.fetch(),
    { times: 1 },
  );
  await p.tap(FIND_COURIER);
  await expect.poll(() => ordersOf(customer), { timeout: 15_000 }).toHaveLength(1);
  await p.page.reload();
  await p.page.waitForURL('/orders');
  await p.sees('Finding a courier');
  await p.stopsSeeing('Waiting for connection');
  await p.openTab('Home');
  await p.tap('Deliver');
  expect(await p.field('Weight').inputValue()).toBe('');
  expect(await ordersOf(customer)).toHaveLength(1);
});
