import { windowHours, type Order, type Page, type Product, type Slots } from '@errand/core';
import { expect, test } from 'vitest';

import { PHONES, PLACES } from './support/api';
import {
  cantDeliver,
  collectInFull,
  confirmWithPhoto,
  giveBack,
  handOver,
  pickUp,
  takeCash,
} from './support/courier';
import { DROPOFF, oneGift, paidByWallet, signInBoth } from './support/customers';
import { startJourney } from './support/journey';
import { rideTo } from './support/rides';
import { dong } from './support/screens';
import { goTo } from './support/tracking';

const door = (contactName, placeName, lat, more = {}) => ({
  ...DROPOFF,
  contactName,
  placeName,
  lat,
  ...more,
});
const inGroup = (p, name) => p.page.getByRole('group', { name });
const heading = (p, name) => p.page.getByRole('heading', { name }).waitFor();

test('three collections: one door is taken early, one fails twice and comes back, and Earnings follows', async () => {
  const journey = await startJourney();
  const { customer, courier } = await signInBoth(journey);
  const order = await customer.api.order({
    type: 'collect',
    package: { size: 'S', weightKg: 1 },
    stops: [
      { kind: 'pickup', ...PLACES.benThanh },
      door('Chị Mai', '905 Trường Sa, Phú Nhuận', 10.7899, { collectAmount: 350_000, precision: 'street' }),
      door('Anh Khoa', '200 Hai Bà Trưng, Quận 1', 10.785, { collectAmount: 510_000 }),
      door('Cô Sáu', '284 Cống Quỳnh, Quận 1', 10.78, { collectAmount: 100_000 }),
    ],
  });
  const held = async () =>
    (await customer.api.get<Order>(`/orders/${order.id}`)).stops.findLast(
      ({ failure }) => failure && !failure.choice,
    )?.id;
  await courier.api.accept(order);
  const p = await journey.open({ as: courier, path: `/job/${order.id}` });
  await p.tap('I have arrived');
  await inGroup(p, 'Which parcel is whose')
    .getByText(/200 Hai Bà Trưng.*Collect 510,000/)
    .waitFor();
  await p.checkScreen('job-parcels');
  await takeCash(p);
  await pickUp(p);
  await p.tap('Start delivery');
  await p.sees('The pin is a guess');
  await p.checkScreen('job-guessed-pin');

  await p.tap(/284 Cống Quỳnh.*Go next/);
  await p.tap('Enter the cash collected');
  await p.sees(/^You are 1\.\d.km from this stop/);
  await p.tap('This is the right place');
  await p.field('Amount collected').fill('50k');
  await p.sees('This is not the amount asked for');
  await p.checkScreen('job-collect');
  await p.tap(/^The full 100,000/);
  await confirmWithPhoto(p, 'Confirm collection');

  await cantDeliver(p);
  await p.sees('Not handed over: Chị Mai');
  await collectInFull(p);
  await heading(p, "Wait for the customer's choice");
  await p.sees(/The customer has until \d\d:\d\d to choose/);
  await p.checkScreen('job-held');
  await customer.api.post(`/orders/${order.id}/decision`, { stopId: await held(), choice: 'retry' });
  await p.sees('Try this door once more');
  await p.sees('Second try · Parcel 2');
  await cantDeliver(p);
  await expect.poll(held).toBeDefined();
  await journey.advanceClock(10 * 60_000);

  await heading(p, 'Take the goods back');
  await p.sees(`Cash to take here: ${dong(order.returnFee)}`);
  expect(await inGroup(p, 'Parcels to give back').innerText()).toMatch(/^(?!.*(Khoa|Sáu)).*Chị Mai/s);
  await p.checkScreen('job-way-back');
  await p.tap('Back');
  await heading(p, 'Your current job');
  await p.sees('Chợ Bến Thành');
  await p.tap('Open job');
  await takeCash(p);
  await giveBack(p);
  await p.sees('2 of 3 drop-offs were made.');
  await p.stopsSeeing('Sending…');
  await p.checkScreen('job-done-partly');

  const earned = order.fee + order.returnFee;
  await p.tap('Back to jobs');
  await p.tap('Earnings');
  await p.sees(`+${dong(earned)}`);
  await p.sees(`${dong(610_000)} collected`);
  await customer.api.post(`/orders/${order.id}/tip`, { amount: 10_000 });
  await p.sees(`with a ${dong(10_000)} tip`);
  await p.sees(dong(600_000));
  await p.checkScreen('courier-earnings');
  expect(await courier.api.get('/couriers/account')).toMatchObject({
    net: 600_000,
    earnedToday: { amount: earned + 10_000 },
  });
});

test('a receiver who appears after the way back was chosen pays in cash, and not for the way back', async () => {
  const journey = await startJourney();
  const { customer, courier } = await signInBoth(journey);
  const request = {
    type: 'shop' as const,
    paymentMethod: 'cash' as const,
    items: await oneGift(customer),
    stops: [DROPOFF],
  };
  const slots = await customer.api.post<Slots>('/slots', request);
  const { deliverAt } = slots.items[1]!;
  const order = await customer.api.order({ ...request, deliverAt });
  await journey.advanceClock(Date.parse(order.deadlineAt!) - Date.parse(order.createdAt));
  await courier.api.accept(order);
  await rideTo(courier, order, 'delivering');
  const p = await journey.open({
    as: courier,
    path: `/job/${order.id}`,
    viewport: { width: 820, height: 1180 },
  });
  await p.sees(new RegExp(`^Deliver: .*${windowHours(deliverAt)}`));
  await p.checkScreen('job-tablet');
  await cantDeliver(p);
  await p.tap('The receiver is here');
  await p.tap('They are not here');
  await p.stopsSeeing('Sending…');
  await customer.api.post(`/orders/${order.id}/decision`, { stopId: order.stops[1]?.id, choice: 'return' });
  await p.tap('Mẹ is here after all');
  await p.sees(`Cash to take here: ${dong(order.total)}`);
  await takeCash(p);
  await handOver(p);
  await expect
    .poll(() => customer.api.get(`/orders/${order.id}`))
    .toMatchObject({ status: 'delivered', total: order.total, amountDue: 0, flagged: false });
});

test('two shops, a message and another address; after a cancel the goods go back while new jobs come', async () => {
  const journey = await startJourney();
  const { customer, courier } = await signInBoth(journey);
  const operator = await journey.api.signIn(PHONES.operator);
  const { items } = await customer.api.get<Page<Product>>('/products?tags=gift');
  const cheapest = items.filter(({ stock }) => stock > 0).sort((a, b) => a.price - b.price);
  const products = [cheapest[0], cheapest.find(({ supplierId }) => supplierId !== cheapest[0]?.supplierId)];
  const order = await customer.api.order({
    type: 'gift',
    paymentMethod: 'wallet',
    items: products.map((product, index) => ({ productId: product!.id, qty: 1, note: `Ribbon ${index}` })),
    stops: [DROPOFF],
    note: 'Happy birthday, Mum!',
  });
  await paidByWallet(customer, order);
  await courier.api.accept(order);
  const noteAt = (index) =>
    order.items.find(({ supplierId }) => supplierId === order.stops[index]?.supplierId)!.note!;
  const p = await journey.open({ as: courier, path: `/job/${order.id}` });
  for (const shop of [0, 1]) {
    await p.tap('I have arrived');
    await p.sees(noteAt(shop));
    expect(await p.text(noteAt(1 - shop)).count()).toBe(0);
    if (shop === 0) await p.checkScreen('job-first-shop');
    await pickUp(p);
  }
  await customer.api.post(`/orders/${order.id}/messages`, { quickReply: 'call_me' });
  await p.button(/· 1 new$/).waitFor();
  await p.tap('Start delivery');
  await cantDeliver(p);
  await p.sees(/The customer has until \d\d:\d\d to choose/);
  await customer.api.post(`/orders/${order.id}/decision`, {
    stopId: order.stops[2]?.id,
    choice: 'redirect',
    stop: { ...PLACES.tanDinh, placeName: '336 Hai Bà Trưng' },
    agreedTotal: order.total,
  });
  await p.sees('The customer gave another address');
  await inGroup(p, 'Current stop').getByText('336 Hai Bà Trưng').waitFor();

  await operator.api.post(`/orders/${order.id}/cancel`, { reason: 'The party is off' });
  await p.sees('You can take new jobs meanwhile.');
  await p.button('Call shop').waitFor();
  await p.checkScreen('job-cancelled-way-back');
  await customer.api.order();
  await p.tap('Back');
  await p.button('Accept').waitFor();
  await p.checkScreen('courier-still-to-bring-back');
  await p.tap('Open the way back');
  await giveBack(p);
  await giveBack(p);
  await p.sees('The goods are back.');
  await p.sees(dong(order.fee));
  await expect.poll(() => courier.api.get('/couriers/me')).toEqual({ online: true });
});

test('a receipt typed while the customer cancels is booked, and a purchase that nobody takes waits for an operator', async () => {
  const journey = await startJourney();
  const { customer, courier } = await signInBoth(journey);
  const operator = await journey.api.signIn(PHONES.operator);
  const purchase = () =>
    customer.api.order({
      type: 'purchase',
      stops: [{ kind: 'buy', ...PLACES.benThanh }, DROPOFF],
      items: [{ text: 'Xoài', qty: 2 }],
      goodsEstimate: 200_000,
    });
  const cancelled = await courier.api.accept(await purchase());
  const p = await journey.open({ as: courier, path: `/job/${cancelled.id}` });
  await p.tap('I have arrived');
  await p.tap('Enter the receipt');
  await p.field('Cost of the goods').fill('180k');
  await customer.api.post(`/orders/${cancelled.id}/cancel`);
  await p.sees('You no longer have this job');
  await p.checkScreen('job-late-receipt');
  await p.tap('Close');
  await p.tap(/File a receipt/);
  await confirmWithPhoto(p, 'Send as a claim');
  await p.button('Receipt for 180,000\u00a0₫').waitFor();
  const [claim] = (await operator.api.get<Order>(`/orders/${cancelled.id}`)).claims;
  await operator.api.post(`/operator/orders/${cancelled.id}/claims/${claim?.id}`, {
    decision: 'book',
    reason: 'Paid in good faith',
  });
  await p.sees('Booked');
  await p.checkScreen('job-claim-booked');
  expect(await courier.api.get('/couriers/account')).toMatchObject({ unsettled: { goods: -180_000 } });
  await journey.advanceClock(24 * 60 * 60_000);
  await p.stopsSeeing('Report a problem');

  const order = await courier.api.accept(await purchase());
  await rideTo(courier, order, 'delivering', { goodsActual: 150_000 });
  await goTo(p, `/job/${order.id}`);
  await cantDeliver(p);
  await p.sees(/The customer has until \d\d:\d\d to choose/);
  await customer.api.post(`/orders/${order.id}/decision`, { stopId: order.stops[1]?.id, choice: 'return' });
  await heading(p, 'Wait for the operator');
  await operator.api.post(`/orders/${order.id}/cancel`, {
    goods: 'write_off',
    reason: 'The stall has closed',
  });
  await p.sees('You need not bring the goods back');
  await p.sees(dong(150_000));
});
