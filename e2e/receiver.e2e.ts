import { TIMINGS, type Order } from '@errand/core';
import { expect, test } from 'vitest';

import { PHONES, PLACES } from './support/api';
import { balanceOf, findProduct, signInBoth } from './support/customers';
import { comingSaturday, linkTo, noteOn, sendGift } from './support/gifts';
import { startJourney } from './support/journey';
import { cantDeliver, ON_THE_WAY, reportPosition, rideTo } from './support/rides';
import { choosePlace, fitsWindow } from './support/screens';

const NOTE = 'Chúc mừng sinh nhật mẹ! 🎂\n<b>Con</b> "thương" mẹ nhiều.';

test('the receiver follows a gift, unwraps it and thanks the sender, who then revokes the link', async () => {
  const journey = await startJourney();
  const { customer, courier } = await signInBoth(journey);
  const order = await sendGift(customer, {
    note: NOTE,
    gift: { design: 'birthday', from: 'Linh', surprise: true },
  });
  const sender = await journey.open({ as: customer, path: `/order/${order.id}` });
  expect(await sender.page.getByTestId('gift-note').textContent()).toBe(NOTE);
  await sender.tap('Send the receiver a link');
  await sender.sees('This gift is a surprise');
  await sender.tap('Copy the link');
  await sender.checkScreen('receiver-link-sheet');
  const url = await sender.page.evaluate<string>('navigator.clipboard.readText()');
  await sender.tap('Close');

  const receiver = await journey.open({ path: url, at: null });
  await receiver.sees('A gift is coming for you');
  await receiver.sees('We are finding a courier');
  await rideTo(courier, await courier.api.accept(order), 'delivering');
  await reportPosition(courier, ON_THE_WAY.halfway);
  await receiver.page.getByTestId('courier-marker').waitFor();
  await receiver.sees(/Arrives in about \d+ min/);
  expect(await receiver.page.locator('body').innerText()).not.toMatch(/₫|Linh|sinh nhật|09\d/);
  await receiver.checkScreen('receiver-coming');

  await rideTo(courier, order, 'delivered');
  await receiver.sees('Your gift has arrived');
  await receiver.checkScreen('receiver-wrapped');
  await receiver.tap('Open your gift');
  await receiver.sees('A gift from Linh');
  expect(await receiver.page.getByTestId('gift-note').textContent()).toBe(NOTE);
  await receiver.settle();
  await receiver.checkScreen('receiver-open');

  await receiver.tap('Say thank you');
  await receiver.tap('I love it!');
  await receiver.field('Your message').fill('Mẹ cảm ơn <i>con</i> ❤️');
  await receiver.checkScreen('receiver-thanks');
  await receiver.tap('Send thank-you');
  await receiver.sees('Your thank-you has been sent');
  await sender.sees('The receiver sent you a thank-you');
  await sender.sees('Mẹ cảm ơn <i>con</i> ❤️');
  await sender.checkScreen('tracking-thanked');

  await sender.tap('Send the receiver a link');
  await sender.tap('Revoke the link');
  await sender.sees('The link no longer works.');
  await receiver.sees('This link no longer works');
  await receiver.checkScreen('receiver-revoked');
});

test('an anonymous gift opens without motion, in Vietnamese, at 320 px', async () => {
  const journey = await startJourney();
  const { customer, courier } = await signInBoth(journey);
  const order = await sendGift(customer, { note: '   ', gift: { design: 'love' } });
  await rideTo(courier, await courier.api.accept(order), 'delivered');
  const receiver = await journey.open({
    path: 'about:blank',
    lang: 'vi',
    viewport: { width: 320, height: 568 },
  });
  await receiver.page.emulateMedia({ reducedMotion: 'reduce' });
  await receiver.page.goto(await linkTo(customer, order));
  await receiver.sees('Chạm vào hộp để mở quà.');
  await receiver.tap('Mở hộp quà');
  // With motion, the card would be a second away.
  expect(await receiver.page.getByTestId('gift-note').count()).toBe(1);
  expect(await receiver.page.locator('body').innerText()).not.toContain('Lan');
  await receiver.checkScreen('receiver-320');
  await receiver.tap('English');
  expect(await noteOn(receiver)).toBe('A gift for you');

  const sender = await journey.open({ as: customer, path: receiver.page.url() });
  await sender.tap('Open your gift');
  await sender.page.getByTestId('gift-note').waitFor();
  expect(await sender.button('Say thank you').count()).toBe(0);
});

test('a payer sees the amount to hand over, and an open page learns of a cancellation or a revoked link', async () => {
  const journey = await startJourney();
  const { customer, courier } = await signInBoth(journey);
  const collection = await courier.api.accept(
    await customer.api.order({ type: 'collect', collectAmount: 200_000 }),
  );
  const receiver = await journey.open({ path: await linkTo(customer, collection) });
  await receiver.sees(/Please have 200,000\s₫ ready/);
  expect(await receiver.page.getByTestId('courier-marker').count()).toBe(0);
  await receiver.checkScreen('receiver-collect');
  await customer.api.post(`/orders/${collection.id}/cancel`);
  await receiver.sees('This delivery was called off');
  await receiver.checkScreen('receiver-called-off');

  const parcel = await customer.api.order();
  await receiver.page.goto(await linkTo(customer, parcel));
  await receiver.sees('A delivery is coming for you');
  await customer.api.send('DELETE', `/orders/${parcel.id}/link`);
  await receiver.sees('This link no longer works');
  expect(await receiver.text('Chợ Tân Định').count()).toBe(0);
});

test('the link says when the courier is silent, when the hand-over fails, and when a gift is called off', async () => {
  const journey = await startJourney();
  const { customer, courier } = await signInBoth(journey);
  const order = await courier.api.accept(await sendGift(customer));
  await reportPosition(courier, PLACES.benThanh);
  const receiver = await journey.open({ path: await linkTo(customer, order), at: null });
  await receiver.sees(/Arrives in about/);
  await journey.advanceClock(TIMINGS.silentMs + 1000);
  await receiver.sees('We have lost touch with the courier');
  await receiver.checkScreen('receiver-silent');

  await rideTo(courier, order, 'delivering');
  await reportPosition(courier, PLACES.tanDinh);
  await cantDeliver(courier, order);
  await receiver.sees('The courier could not reach you');
  expect(await receiver.text('Arriving now').count()).toBe(0);
  await receiver.checkScreen('receiver-missed');

  const operator = await journey.api.signIn(PHONES.operator);
  await operator.api.post(`/orders/${order.id}/cancel`, { reason: 'Asked for', refundAmount: order.total });
  await receiver.sees('This delivery was called off');
  expect(await receiver.text(/gift/i).count()).toBe(0);
});

test('with no account the receiver chooses the place and time, which only her own device is shown', async () => {
  const journey = await startJourney();
  const { customer } = await signInBoth(journey);
  const operator = await journey.api.signIn(PHONES.operator);
  const { supplierId } = await findProduct(customer, 'oolong');
  const hours = { sat: [['08:00', '20:00']] };
  await operator.api.send('PATCH', `/operator/suppliers/${supplierId}`, { hours, prepMinutes: 30 });
  const order = await sendGift(customer, { stops: [], gift: { from: '<b>Linh</b>', askAddress: true } });
  const url = await linkTo(customer, order);
  const { day, nine } = comingSaturday();

  const receiver = await journey.open({ path: url, at: null });
  await receiver.sees('<b>Linh</b> has a gift for you');
  await receiver.tap('Bring it now');
  await receiver.sees('Search for the place');
  await choosePlace(receiver, 'Choose a place', '72 Lê Thánh Tôn', /72 Lê Thánh Tôn/);
  await receiver.field('Floor, room or landmark (optional)').fill('Tầng 5');
  await receiver.field('Your name').fill('Mai');
  await receiver.field('Your phone, for the courier').fill('090 555 0177');
  await receiver.tap(day);
  expect(await receiver.button('08:30').isDisabled()).toBe(true);
  await receiver.checkScreen('receiver-address');
  await receiver.tap('Tiếng Việt');
  await fitsWindow(receiver);
  await receiver.checkScreen('receiver-address-vi');
  await receiver.tap('English');
  await receiver.tap(`Bring it: ${day}, 09:00–10:00`);
  await receiver.sees('A gift is coming for you');
  await receiver.page.reload();
  await receiver.sees(`${day}, 09:00–10:00`);
  await receiver.sees(/72 Lê Thánh Tôn/);
  await receiver.checkScreen('receiver-scheduled');

  const sender = await journey.open({ as: customer, path: 'about:blank' });
  const replies: Promise<string>[] = [];
  sender.page.on('response', (reply) => {
    if (/\/(orders|track|me)\b/.test(reply.url())) replies.push(reply.text().catch(() => ''));
  });
  await sender.page.goto(`/order/${order.id}`);
  await sender.sees(`${day}, 09:00–10:00`);
  await sender.page.goto(url);
  await sender.sees('This is the page that your receiver sees');
  const heard = (await Promise.all(replies)).join();
  expect(heard).toContain(new Date(nine).toISOString());
  expect(heard).not.toMatch(/Thánh Tôn|Tầng 5|5550177|"Mai"/);
  const { total } = await customer.api.get<Order>(`/orders/${order.id}`);
  expect(total).toBeLessThan(order.total);
  expect(await balanceOf(customer)).toBe(2_000_000 - total);
});

test('a gift that is declined, or never answered, is refunded', async () => {
  const journey = await startJourney();
  const { customer } = await signInBoth(journey);
  const unaddressed = () => sendGift(customer, { stops: [], gift: { askAddress: true, to: 'Mai' } });
  const [declined, forgotten] = [await unaddressed(), await unaddressed()];
  const sender = await journey.open({ as: customer, path: `/order/${declined.id}` });
  const receiver = await journey.open({ path: await linkTo(customer, declined), at: null });
  await receiver.tap('No, thank you');
  await receiver.tap('Decline the gift');
  await receiver.sees('You declined this gift');
  await receiver.checkScreen('receiver-declined');
  await sender.sees(/declined/i);

  await receiver.page.goto(await linkTo(customer, forgotten));
  await receiver.button('Bring it now').waitFor();
  await journey.advanceClock(TIMINGS.addressMs);
  await receiver.sees('This delivery was called off');
  expect(await balanceOf(customer)).toBe(2_000_000);
});

test('what is coming and when can be read before any script has arrived, and stays until the app answers', async () => {
  const journey = await startJourney();
  const { customer } = await signInBoth(journey);
  const { day, nine } = comingSaturday();
  const order = await sendGift(customer, { deliverAt: new Date(nine).toISOString() });
  const receiver = await journey.open({ path: 'about:blank', at: null });
  const hold = async (path: string) => {
    let release = () => {};
    const released = new Promise<void>((resolve) => (release = resolve));
    await receiver.page.route(path, (route) => released.then(() => route.continue()));
    return release;
  };
  const [sendScripts, sendView] = [await hold('**/*.js'), await hold('**/api/track/*')];
  await receiver.page.goto(await linkTo(customer, order), { waitUntil: 'commit' });
  await receiver.sees(`${day}, 09:00–10:00`);

  sendScripts();
  await receiver.button('Tiếng Việt').waitFor();
  expect(await receiver.page.getByText('A gift is coming for you').count()).toBe(1);
  sendView();
  await receiver.sees('There is nothing to pay');
});
