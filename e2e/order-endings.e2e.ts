import type { Order, Wallet } from '@errand/core';
import { expect, test } from 'vitest';

import { PHONES } from './support/api';
import { signInBoth } from './support/customers';
import { startJourney } from './support/journey';
import { cantDeliver, ON_THE_WAY, reportPosition, rideTo } from './support/rides';
import { watchFor } from './support/screens';
import { headline, prepaid, step } from './support/tracking';

const MINUTE = 60_000;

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

  await person.page.getByRole('radio', { name: '5 stars' }).click();
  await person.field('Comment (optional)').fill('Nhanh và cẩn thận');
  await person.tap('Send rating');
  await person.tap('Share');
  expect(await person.page.evaluate('window.shared.text')).toBe(
    '★★★★★ 5/5 for Delivery on Errand\nNhanh và cẩn thận',
  );
  await person.checkScreen('review-sent');

  await person.page.reload();
  await person.sees('Thank you for your review');
  expect(await person.page.getByRole('radio').count()).toBe(0);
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
  await cantDeliver(second, order, 'Không ai mở cửa');
  await headline(person, 'Not handed over to Mẹ');
  const sawArrival = await watchFor(person.page, /min from the drop-off/);
  await reportPosition(second, ON_THE_WAY.nearlyThere);
  await person.sees('Không ai mở cửa');

  await person.tap('Report a problem');
  await person.field('What went wrong?').fill('Mẹ tôi đang ở nhà');
  await person.checkScreen('tracking-report');
  await person.tap('Send report');
  await person.sees('Your report is with an operator');
  const operator = await journey.api.signIn(PHONES.operator);
  expect((await operator.api.get<Order>(`/orders/${order.id}`)).problems.at(-1)?.reason).toBe(
    'Mẹ tôi đang ở nhà',
  );

  const problemId = (await customer.api.get<Order>(`/orders/${order.id}`)).problems.at(-1)?.id;
  await operator.api.post(`/operator/orders/${order.id}/resolve`, { problemId, answer: 'Đã gọi cho mẹ bạn' });
  await person.sees('An operator has dealt with your report');
  await person.sees('Đã gọi cho mẹ bạn');
  expect(await sawArrival()).toBe(false);
  await headline(person, 'Not handed over to Mẹ');
});
