import { formatMoney, type Order } from '@errand/core';
import { expect, test } from 'vitest';

import { PHONES, PLACES } from './support/api';
import { confirmWithPhoto, handOver, pickUp, takeCash } from './support/courier';
import { DROPOFF, oneGift, paidByWallet, signInBoth } from './support/customers';
import { startJourney } from './support/journey';

const NOTE = '  <b>Chúc mừng</b> "sinh nhật" & <script>alert(1)</script>\n\nCon  thương mẹ 🎁 e\u0323\u0302 ';
const PURCHASE = {
  type: 'purchase' as const,
  stops: [{ kind: 'buy' as const, ...PLACES.benThanh }, DROPOFF],
  items: [
    { text: 'Xoài cát Hoà Lộc', qty: 2 },
    { text: 'Nước mắm', qty: 1 },
  ],
  goodsEstimate: 200_000,
};

const reading =
  (account, { id }) =>
  (): Promise<Order> =>
    account.api.get(`/orders/${id}`);

test('a courier goes online, accepts a cash delivery and takes it to the end', async () => {
  const journey = await startJourney();
  const { customer, courier } = await signInBoth(journey);
  const p = await journey.open({ as: courier });
  await p.sees('Ready to ride?');
  await p.checkScreen('courier-offline');
  await p.page.getByRole('switch', { name: 'Online' }).click();
  await p.sees('No jobs nearby yet');
  await p.checkScreen('courier-no-jobs');

  const order = await customer.api.order({
    stops: [{ kind: 'pickup', ...PLACES.benThanh, directions: 'Cửa Nam, sạp 12' }, DROPOFF],
    package: { size: 'M', weightKg: 1.5, photoId: await customer.api.uploadPhoto() },
  });
  await p.sees('Size M · 1.5 kg');
  await p.sees(formatMoney(order.fee, 'en'));
  await p.checkScreen('courier-open-jobs');
  await p.tap('Accept');
  await p.sees('Cửa Nam, sạp 12');
  await p.checkScreen('job-to-pickup');

  await p.tap('I have arrived');
  await takeCash(p);
  await p.tap('Mark picked up');
  await p.tap('Confirm pick-up');
  await p.sees('Add a photo for this step.');
  await p.checkScreen('job-photo-needed');
  await confirmWithPhoto(p, 'Confirm pick-up');
  await p.tap('Start delivery');
  await p.sees('Collect nothing');
  await p.button('Call receiver').waitFor();

  await p.moveTo(PLACES.tanDinh);
  await expect
    .poll(() => customer.api.get(`/orders/${order.id}/location`))
    .toMatchObject({ lat: PLACES.tanDinh.lat });
  await handOver(p);
  await expect
    .poll(reading(customer, order))
    .toMatchObject({ status: 'delivered', cashTakenAt: expect.any(String) });
  await p.checkScreen('job-done');

  await p.tap('Back to jobs');
  await p.sees('No jobs nearby yet');
  await p.tap('Earnings');
  await p.sees('Nothing to settle');
  await p.sees('Earned today · 1 job');
  await p.sees(`+${formatMoney(order.fee, 'en')}`);
  await p.tap('Statement');
  await p.sees(`−${formatMoney(order.total, 'en')}`);
  await p.checkScreen('courier-account');
});

test('check 9: the courier job screen shows the note text exactly', async () => {
  const journey = await startJourney();
  const { customer, courier } = await signInBoth(journey);
  const order = await customer.api.order({
    type: 'gift',
    items: await oneGift(customer),
    note: NOTE,
    gift: { design: 'birthday', from: 'Linh', surprise: true },
  });
  await courier.api.accept(order);
  const p = await journey.open({ as: courier, path: `/job/${order.id}` });
  expect(await p.page.getByTestId('gift-note').innerText()).toBe(NOTE);

  await p.sees(/^Take .* from the sender$/);
  await p.checkScreen('job-gift-sender');
  await takeCash(p);
  await p.sees('Pay nothing');
  expect(await p.button('Release this job').count()).toBe(0);
  await p.tap('I have arrived');
  await pickUp(p);
  await p.tap('Start delivery');

  await p.sees('Collect nothing');
  await p.button('Call sender').waitFor();
  expect(await p.button('Call receiver').count()).toBe(0);
  expect(await p.text('090 555 0142').count()).toBe(0);
  await p.checkScreen('job-gift-door');
  await p.tap('Show the card');
  const card = p.page.getByRole('dialog');
  expect(await card.getByTestId('gift-note').innerText()).toBe(NOTE);
  const code = card.getByRole('img', { name: 'QR code of the card' });
  await code.waitFor();
  expect(await p.text('₫').count()).toBe(0);
  await p.checkScreen('job-gift-card');
  await customer.api.send('DELETE', `/orders/${order.id}/link`);
  await code.waitFor({ state: 'detached' });
  await p.tap('Done');
  await handOver(p);
  await expect.poll(reading(customer, order)).toMatchObject({ status: 'delivered' });
});

test('a purchase over 20% waits for approval, and the cash at the door follows the receipt', async () => {
  const journey = await startJourney();
  const { customer, courier } = await signInBoth(journey);
  const order = await customer.api.order(PURCHASE);
  await courier.api.accept(order);
  const p = await journey.open({ as: courier, path: `/job/${order.id}` });
  await p.sees('Spend up to 240,000');
  await p.sees('Xoài cát Hoà Lộc');
  await p.tap('I have arrived');
  await p.tap('Enter the receipt');
  await p.field('Cost of the goods').fill('240.000');
  await p.button('Confirm purchase').waitFor();
  await p.field('Cost of the goods').fill('240.001');
  await p.sees('Do not buy yet');
  await p.checkScreen('job-price-ask');
  await p.tap('Ask the customer');
  await p.sees('Waiting for the customer to approve 240,001');
  await p.checkScreen('job-price-waiting');

  await customer.api.post(`/orders/${order.id}/price-decision`, { amount: 240_001, approve: true });
  await p.sees('The customer approved 240,001');
  await p.tap('Enter the receipt');
  await confirmWithPhoto(p, 'Confirm purchase');
  await p.tap('Start delivery');
  await p.sees(`Cash to take here: ${formatMoney(order.fee + 240_001, 'en')}`);
  await takeCash(p);
  await handOver(p);
  await expect.poll(reading(customer, order)).toMatchObject({ status: 'delivered', goodsActual: 240_001 });
});

test('five minutes after a declined price, the courier may end the job', async () => {
  const journey = await startJourney();
  const { customer, courier } = await signInBoth(journey);
  const order = await paidByWallet(
    customer,
    await customer.api.order({ ...PURCHASE, paymentMethod: 'wallet' }),
  );
  await courier.api.accept(order);
  await courier.api.post(`/orders/${order.id}/price-request`, { amount: 300_000 });
  const p = await journey.open({ as: courier, path: `/job/${order.id}` });
  await customer.api.post(`/orders/${order.id}/price-decision`, { amount: 300_000, approve: false });
  await p.sees('The customer declined 300,000');
  await p.sees(/You can end this job in [45]:/);
  expect(await p.button('End this job').count()).toBe(0);

  await journey.advanceClock(5 * 60_000);
  await p.button('End this job').waitFor();
  await p.checkScreen('job-price-declined');
  await p.tap('End this job');
  await p.tap('End job');
  await p.sees('The price was not agreed.');
  expect(await reading(customer, order)()).toMatchObject({
    status: 'cancelled',
    endCause: 'price_not_agreed',
  });
});

test('a shop order is paid at the door, on a 320 px screen', async () => {
  const journey = await startJourney();
  const { customer, courier } = await signInBoth(journey);
  const order = await customer.api.order({ type: 'shop', items: await oneGift(customer), stops: [DROPOFF] });
  const p = await journey.open({ as: courier, viewport: { width: 320, height: 568 } });
  await p.page.getByRole('switch', { name: 'Online' }).click();
  await p.button('Accept').waitFor();
  await p.screenshot('courier-open-jobs-320');
  await p.tap('Accept');
  await p.tap('I have arrived');
  await p.button('Call shop').waitFor();
  await pickUp(p);
  await p.tap('Start delivery');
  await p.sees(`Cash to take here: ${formatMoney(order.total, 'en')}`);
  await p.checkScreen('job-320');
  for (const button of await p.page.getByRole('button').all()) {
    const { x = 0, width = 0, height = 0 } = (await button.boundingBox()) ?? {};
    expect([x >= 0, x + width <= 320, height >= 44], await button.innerText()).toEqual([true, true, true]);
  }
  await takeCash(p);
  await handOver(p);
  await expect.poll(reading(customer, order)).toMatchObject({ status: 'delivered' });
});

test('a courier releases one job, and sees what became of a report on another', async () => {
  const journey = await startJourney();
  const { customer, courier } = await signInBoth(journey);
  const operator = await journey.api.signIn(PHONES.operator);
  const released = await customer.api.order();
  await courier.api.accept(released);
  const p = await journey.open({ as: courier, path: `/job/${released.id}` });
  await p.tap('Release this job');
  await p.tap('Release job');
  await p.sees('Fill this in.');
  await p.text('Vehicle trouble').click();
  await p.checkScreen('job-release');
  await p.tap('Release job');
  await p.sees('No jobs nearby yet');
  expect((await reading(customer, released)()).status).toBe('searching');

  const order = await customer.api.order();
  await p.tap('Accept');
  await p.tap('Report a problem');
  await p.field('Reason').fill('Hộp bị móp');
  await p.tap('Send report');
  await p.sees('With the operator');
  await expect.poll(reading(operator, order)).toMatchObject({ problems: [{ reason: 'Hộp bị móp' }] });
  await operator.api.post(`/operator/orders/${order.id}/resolve`, { answer: 'Cứ giao nhé' });
  await p.sees('The operator: Cứ giao nhé');

  await p.page.context().setGeolocation(null);
  await p.sees('Your location has stopped', 30_000);
  await p.moveTo(PLACES.benThanh);
  await p.stopsSeeing('Your location has stopped');
});

test('without location a courier stays offline, unless they stand in the centre of the demo', async () => {
  const journey = await startJourney();
  const { customer, courier } = await signInBoth(journey);
  const order = await customer.api.order({
    stops: [
      { kind: 'pickup', ...PLACES.tanDinh },
      { ...DROPOFF, ...PLACES.benThanh },
    ],
  });
  const p = await journey.open({ as: courier, at: null, lang: 'vi' });
  await p.page.getByRole('switch').click();
  await p.sees('Errand cần vị trí của bạn');
  await p.checkScreen('courier-no-location-vi');
  expect(await courier.api.get('/couriers/me')).toEqual({ online: false });

  await p.tap(/^Dùng thử: .* trung tâm/);
  await p.page.getByRole('switch').click();
  await p.button('Nhận đơn').waitFor();
  await p.screenshot('courier-open-jobs-vi');
  await p.tap('Nhận đơn');
  await p.button('Tôi đã đến').waitFor();
  await p.checkScreen('job-vi');
  await p.tap('Dùng thử: đưa tôi đến điểm này');
  await expect
    .poll(() => customer.api.get(`/orders/${order.id}/location`))
    .toMatchObject({ lat: PLACES.tanDinh.lat });
});
