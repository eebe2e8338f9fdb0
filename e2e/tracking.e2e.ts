import type { Order, Wallet } from '@errand/core';
import { expect, test } from 'vitest';

import { PHONES, PLACES, type Account } from './support/api';
import { DROPOFF, paidByWallet, signInBoth } from './support/customers';
import { startJourney } from './support/journey';
import type { Person } from './support/person';
import { ON_THE_WAY, reportPosition, rideTo } from './support/rides';

const MINUTE = 60_000;

async function prepaid(customer: Account, changes = {}) {
  return paidByWallet(customer, await customer.api.order({ paymentMethod: 'wallet', ...changes }));
}

const PURCHASE = {
  type: 'purchase',
  stops: [{ kind: 'buy', ...PLACES.benThanh }, DROPOFF],
  items: [{ text: 'Xoài cát Hoà Lộc', qty: 2 }],
  goodsEstimate: 200_000,
};

function headline({ page }: Person, name: string | RegExp) {
  return page.getByRole('heading', { level: 1, name }).waitFor();
}

function step({ page }: Person, words: string) {
  return page.getByRole('list', { name: 'Timeline' }).getByRole('listitem').filter({ hasText: words });
}

test('check 5: a courier accepts, and the customer sees accepted, a push and the courier on the map', async () => {
  const journey = await startJourney();
  const accounts = await signInBoth(journey);
  const order = await accounts.customer.api.order();
  const courier = await journey.open({ as: accounts.courier, at: { lat: 10.768, lng: 106.692 } });
  await courier.page.getByRole('switch', { name: 'Online' }).click();
  const customer = await journey.open({ as: accounts.customer, path: `/order/${order.id}` });
  await headline(customer, 'Finding a courier');
  await customer.sees(/^\d+:\d\d left$/);
  await customer.checkScreen('tracking-searching');
  expect(await customer.page.getByTestId('courier-marker').count()).toBe(0);

  await courier.tap('Accept');
  await Promise.all([
    customer.sees(`${accounts.courier.user.name} accepted your order`, 5000),
    customer.page.locator('[aria-current=step]', { hasText: 'Courier accepted' }).waitFor({ timeout: 5000 }),
    customer.page.getByTestId('courier-marker').waitFor({ timeout: 5000 }),
  ]);
  await step(customer, 'Cash due to the courier').waitFor();
  await customer.sees('Honda Wave');
  await customer.button('Call courier').waitFor();
  await customer.checkScreen('tracking-accepted');
});

test('check 6: the customer cancels an accepted order, and cannot once it is picked up', async () => {
  const journey = await startJourney();
  const { customer, courier } = await signInBoth(journey);
  const first = await courier.api.accept(await prepaid(customer));
  const person = await journey.open({ as: customer, path: `/order/${first.id}` });
  await person.tap('Cancel order');
  await person.sees(/20,000\s₫ goes back to your wallet/);
  await person.checkScreen('tracking-cancel');
  await person.tap('Yes, cancel it');
  await headline(person, 'Cancelled');
  await person.sees(/20,000\s₫ is back in your wallet/);
  expect((await customer.api.get<Order>(`/orders/${first.id}`)).status).toBe('cancelled');
  await person.checkScreen('tracking-cancelled');

  const second = await courier.api.accept(await customer.api.order());
  await person.page.goto(`/order/${second.id}`);
  await person.tap('Cancel order');
  await rideTo(courier, second, 'picked_up');
  await person.stopsSeeing('Cancel this order?');
  await person.button('Photo: Picked up').waitFor();
  expect(await person.button('Cancel order').count()).toBe(0);
  expect(await step(person, 'Cash paid to the courier').count()).toBe(1);
});

test('check 7: after ten minutes with no courier the order fails, and the refund is in the wallet', async () => {
  const journey = await startJourney();
  const { customer } = await signInBoth(journey);
  const order = await prepaid(customer);
  const person = await journey.open({ as: customer, path: `/order/${order.id}` });
  await headline(person, 'Finding a courier');

  // The countdown follows the server's clock, which this device's is now 7 minutes behind.
  await journey.advanceClock(7 * MINUTE);
  await person.sees(/^2:\d\d left$/);
  await journey.advanceClock(3 * MINUTE);
  await headline(person, 'No courier found');
  await person.sees(/20,000\s₫ refunded to your wallet/);
  await person.sees(/20,000\s₫ is back in your wallet/);
  await person.checkScreen('tracking-failed');
  expect((await customer.api.get<Order>(`/orders/${order.id}`)).status).toBe('failed');
  expect((await customer.api.get<Wallet>('/wallet')).items[0]).toMatchObject({
    kind: 'refund',
    status: 'done',
    amount: 20_000,
    ref: order.id,
  });

  await person.tap('Try again');
  await person.page.waitForURL(/\/order\/new/);
  await person.page.goto('/wallet');
  await person.sees('Refund');
  await person.sees(/\+20,000/);
});

test('check 12: five stars and Share open the share sheet with the review', async () => {
  const journey = await startJourney();
  const { customer, courier } = await signInBoth(journey);
  const order = await courier.api.accept(await customer.api.order());
  const person = await journey.open({ as: customer, path: `/order/${order.id}` });
  // Headless Chromium has no share sheet, so this takes the place of the one that a phone's browser has.
  await person.page.evaluate('navigator.share = async (data) => { window.shared = data }; 0');
  await rideTo(courier, order, 'delivered');
  await headline(person, 'Delivered');
  await person.checkScreen('tracking-delivered');

  await person.tap('Rate this order');
  await person.tap('Submit review');
  await person.sees('Choose from 1 to 5 stars.');
  await person.page.getByRole('radio', { name: '5 stars' }).click();
  await person.field('Comment (optional)').fill('Nhanh và cẩn thận');
  await person.checkScreen('review-form');
  await person.tap('Submit review');
  await person.tap('Share');
  expect(await person.page.evaluate('window.shared.text')).toBe(
    '★★★★★ 5/5 for Delivery on Errand\nNhanh và cẩn thận',
  );
  await person.checkScreen('review-sent');

  await person.page.reload();
  await person.sees('Thank you for your review');
  expect(await person.button('Submit review').count()).toBe(0);
});

test('the position shows its age, then "Signal lost", then the time left and a notice near the door', async () => {
  const journey = await startJourney();
  const { customer, courier } = await signInBoth(journey);
  const order = await courier.api.accept(await prepaid(customer));
  await rideTo(courier, order, 'delivering');
  await reportPosition(courier, ON_THE_WAY.halfway);
  const person = await journey.open({ as: customer, path: `/order/${order.id}` });
  await headline(person, 'About 4 min away');
  await person.sees(/Position updated \d+ s ago/);
  await person.checkScreen('tracking-delivering');

  await journey.advanceClock(61_000);
  await headline(person, 'Signal lost');
  await person.checkScreen('tracking-signal-lost');

  await reportPosition(courier, ON_THE_WAY.nearlyThere);
  await person.sees(/Your courier is about [12] min from the drop-off/);
  await headline(person, /About [12] min away/);

  await person.setOffline(true);
  await person.sees('You are offline');
  await person.checkScreen('tracking-offline');
  await rideTo(courier, order, 'delivered');
  await person.setOffline(false);
  await headline(person, 'Delivered');
});

test('a higher price is declined, then approved, and the total follows the receipt', async () => {
  const journey = await startJourney();
  const { customer, courier } = await signInBoth(journey);
  const order = await courier.api.accept(await prepaid(customer, PURCHASE));
  await rideTo(courier, order, 'at_pickup');
  const person = await journey.open({ as: customer, path: `/order/${order.id}` });
  await person.sees(/≈\s220,000/);

  await courier.api.post(`/orders/${order.id}/price-request`, { amount: 300_000 });
  await person.sees(/your total would be 320,000/);
  await person.checkScreen('tracking-price-request');
  await person.tap('Decline');
  await person.sees(/You declined 300,000/);
  await person.tap('Approve after all');
  await person.sees(/You approved 300,000/);

  await rideTo(courier, order, 'picked_up', { goodsActual: 290_000 });
  await person.sees('Goods, from the receipt');
  await person.sees(/^310,000\s₫$/);
  await person.sees('Difference paid from the wallet');
  await person.tap('Show all details');
  await person.text('Paid in all').scrollIntoViewIfNeeded();
  await person.checkScreen('tracking-receipt');
});

test('a declined draft is paid from the wallet, its amount due later, and another draft is discarded', async () => {
  const journey = await startJourney();
  const { customer, courier } = await signInBoth(journey);
  const card = (number: string) => ({ number, expMonth: 12, expYear: 2099, cvc: '123' });
  const draft = await customer.api.order({ paymentMethod: 'card' });
  await expect(
    customer.api.post('/payments', { orderId: draft.id, method: 'card', card: card('4000000000000002') }),
  ).rejects.toThrow('402');
  const person = await journey.open({ as: customer, path: `/order/${draft.id}` });
  await person.sees('Payment did not go through');
  await person.checkScreen('tracking-draft');
  const payFromWallet = async (amount: RegExp) => {
    await person.tap(amount);
    await person.page.getByRole('radio', { name: /^Wallet/ }).click();
    await person.page.getByRole('dialog').getByRole('button', { name: amount }).click();
  };
  await payFromWallet(/^Pay 20,000/);
  await headline(person, 'Finding a courier');

  const unconfirmed = await customer.api.order({ paymentMethod: 'card' });
  await customer.api.post('/payments', {
    orderId: unconfirmed.id,
    method: 'card',
    card: card('4000000000003220'),
  });
  await person.page.goto(`/order/${unconfirmed.id}`);
  await person.sees('Checking payment');
  expect(await person.button(/^Pay /).count()).toBe(0);
  await person.tap('Discard draft');
  await person.tap('Yes, discard it');
  await person.sees('You paid nothing.');

  const purchase = await customer.api.order({ ...(PURCHASE as object), paymentMethod: 'card' });
  await customer.api.post('/payments', {
    orderId: purchase.id,
    method: 'card',
    card: card('4242424242424242'),
  });
  await rideTo(courier, await courier.api.accept(purchase), 'delivered', { goodsActual: 240_000 });
  await person.page.goto(`/order/${purchase.id}`);
  await person.sees(/40,000\s₫ still to pay/);
  await person.checkScreen('tracking-amount-due');
  await payFromWallet(/^Pay 40,000/);
  await person.button('Rate this order').waitFor();
  await person.sees('Difference paid from the wallet');
});

test("a release, a failed handover and the customer's own report each show, in the writer's words", async () => {
  const journey = await startJourney();
  const { customer, courier } = await signInBoth(journey);
  const second = await journey.api.signIn(PHONES.secondCourier);
  const order = await courier.api.accept(await customer.api.order());
  const person = await journey.open({ as: customer, path: `/order/${order.id}` });
  await person.page.getByTestId('courier-marker').waitFor();

  await courier.api.post(`/orders/${order.id}/release`, { reason: 'Xe <b>thủng lốp</b>' });
  await headline(person, 'Finding a courier');
  await step(person, 'Xe <b>thủng lốp</b>').waitFor();
  expect(await person.page.getByTestId('courier-marker').count()).toBe(0);
  await person.checkScreen('tracking-released');

  await rideTo(second, await second.api.accept(order), 'delivering');
  await second.api.post(`/orders/${order.id}/problem`, { reason: 'Không ai mở cửa', cantDeliver: true });
  await headline(person, 'Delivery on hold');
  await person.sees('Không ai mở cửa');
  await person.checkScreen('tracking-cant-deliver');

  await person.tap('Report a problem');
  await person.field('What went wrong?').fill('Mẹ tôi đang ở nhà');
  await person.checkScreen('tracking-report');
  await person.tap('Send report');
  await person.sees('Your report is with an operator');
  const operator = await journey.api.signIn(PHONES.operator);
  expect((await operator.api.get<Order>(`/orders/${order.id}`)).problems.at(-1)?.reason).toBe(
    'Mẹ tôi đang ở nhà',
  );
});

test('collected cash is followed until it is in the wallet', async () => {
  const journey = await startJourney();
  const { customer, courier } = await signInBoth(journey);
  const order = await courier.api.accept(
    await customer.api.order({ type: 'collect', collectAmount: 200_000 }),
  );
  await rideTo(courier, order, 'delivered', { collectedAmount: 150_000 });
  const person = await journey.open({ as: customer, path: `/order/${order.id}` });
  await person.sees(/150,000\s₫ collected, of 200,000\s₫ asked/);
  const operator = await journey.api.signIn(PHONES.operator);
  await operator.api.post(`/operator/settlements/${order.id}/return`, { via: 'wallet', amount: 200_000 });
  await person.sees(/200,000\s₫ returned to you/);
  await person.checkScreen('tracking-collected');
});

test('the sheet drags and toggles at 320 px, and stands beside the map on a tablet', async () => {
  const journey = await startJourney();
  const { customer, courier } = await signInBoth(journey);
  const order = await courier.api.accept(await customer.api.order());
  await rideTo(courier, order, 'delivering');
  await reportPosition(courier, ON_THE_WAY.halfway);
  const person = await journey.open({
    as: customer,
    path: `/order/${order.id}`,
    lang: 'vi',
    viewport: { width: 320, height: 568 },
  });
  const { page } = person;
  const title = page.getByRole('heading', { level: 1, name: /Còn khoảng \d phút/ });
  const top = async () => (await title.boundingBox())!.y;
  const resting = await top();
  expect(await page.evaluate('document.documentElement.scrollWidth')).toBe(320);
  await person.checkScreen('tracking-320');

  await page.mouse.move(160, resting);
  await page.mouse.down();
  await page.mouse.move(160, resting - 120, { steps: 6 });
  await page.mouse.up();
  await expect.poll(top).toBeLessThan(100);
  await person.checkScreen('tracking-320-open');
  await person.button('Xem bản đồ').press('Enter');
  await expect.poll(top).toBe(resting);

  await page.setViewportSize({ width: 1024, height: 768 });
  await expect
    .poll(async () => (await page.getByTestId('courier-marker').boundingBox())?.x)
    .toBeGreaterThan(400);
  await person.checkScreen('tracking-tablet');
});

test("an order's address takes its courier to the job, and a stranger nowhere", async () => {
  const journey = await startJourney();
  const { customer, courier } = await signInBoth(journey);
  const order = await courier.api.accept(await customer.api.order());
  const rider = await journey.open({ as: courier, path: `/order/${order.id}` });
  await rider.page.waitForURL(`**/job/${order.id}`);
  const stranger = await journey.open({
    as: await journey.api.signIn('0912345678'),
    path: `/order/${order.id}`,
  });
  await stranger.sees('We cannot find this order');
  await stranger.checkScreen('tracking-not-found');
});
