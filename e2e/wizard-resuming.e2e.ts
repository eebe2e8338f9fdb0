import type { Order } from '@errand/core';
import { expect, test } from 'vitest';

import { PHONES } from './support/api';
import { findProduct, ordersOf, signInBoth } from './support/customers';
import { startJourney } from './support/journey';
import { choosePlace, radio, readyForOffline } from './support/screens';
import { enterReceiver, FIND_COURIER, reviewDelivery, startGift, TEA, trackedOrder } from './support/wizard';

test('a waiting draft shows on Home, is asked about before Order again or Gift this, and can be started over', async () => {
  const journey = await startJourney();
  const { customer } = await signInBoth(journey);
  await customer.api.post(`/orders/${(await customer.api.order()).id}/cancel`);
  const p = await journey.open({ as: customer });
  await p.tap('Deliver');
  await p.field('Weight').fill('7');
  await p.tap('Back');
  await p.sees('Unfinished: Delivery');
  await p.checkScreen('home-unfinished');
  await p.openTab('Orders');
  await p.tap('Order again');
  await p.checkScreen('draft-question');
  await p.tap('Go on with that order');
  expect(await p.field('Weight').inputValue()).toBe('7');
  await p.tap('Back');
  await p.tap('Order again');
  await p.tap('Replace it with this one');
  await p.sees('Size M · 1 kg');
  await p.tap('More');
  await p.tap('Start over');
  await p.tap('Erase the draft');
  expect(await p.field('Weight').inputValue()).toBe('');
  await p.tap('Back');
  await p.openTab('Home');
  expect(await p.text('Unfinished').count()).toBe(0);

  await startGift(p);
  await p.page.goto('/');
  await p.tap(/^Unfinished: Gift/);
  await p.sees('Mẹ · 090 555 0142');
  const cake = await findProduct(customer, 'Birthday cake');
  await p.page.goto(`/product/${cake.id}`);
  await p.tap('Gift this');
  await p.tap('Add to that order');
  await p.sees('2 items · 2 shops');
  await p.sees('Mẹ · 090 555 0142');
  await p.tap('Back');
  await p.page.waitForURL(`/product/${cake.id}`);
  await p.tap('Gift this');
  await p.tap('Replace it with this one');
  await p.button('Deliver where?').waitFor();
  await p.tap(/^Birthday cake/);
  await p.button('Remove Birthday cake').waitFor();
  await p.button(`Add ${TEA}`).waitFor();
});

test('an offline order agrees an up-to price, and a queued or refused one is edited', async () => {
  const journey = await startJourney();
  const { customer } = await signInBoth(journey);
  const p = await journey.open({ as: customer });
  await reviewDelivery(p);
  await radio(p, /Cash/).click();
  await readyForOffline(p);
  await p.setOffline(true);
  await p.page.reload();
  await p.sees(/Delivery fee · about 2\.8\skm/);
  await p.checkScreen('wizard-up-to');
  await p.tap(/^Find courier · up to 30,000/);
  await p.sees('Waiting for connection');
  await p.checkScreen('queued-order');

  await p.tap('Edit');
  await p.tap(/Mẹ · 090 555 0142/);
  await p.tap(/^Deliver where\?/);
  await p.field('Directions (optional)').fill('Sạp 12');
  await p.tap('Review');
  await p.tap(FIND_COURIER);
  await p.sees('Waiting for connection');
  expect(await p.button('Edit').count()).toBe(1);

  const blockers = await Promise.all(Array.from({ length: 10 }, () => customer.api.order()));
  const sent = p.page.waitForRequest(
    (request) => request.method() === 'POST' && request.url().endsWith('/api/orders'),
  );
  await p.setOffline(false);
  expect((await sent).postDataJSON()).toMatchObject({ agreedTotal: 30_000 });
  await p.sees('This order was not placed', 30_000);
  await customer.api.post(`/orders/${blockers[0].id}/cancel`);
  await p.tap('Edit');
  await p.tap(/^Find courier · 20,000/);
  expect((await trackedOrder(p, customer)).stops[1]).toMatchObject({ directions: 'Sạp 12' });
  expect(await ordersOf(customer)).toHaveLength(11);
});

test('a closed shop offers its earliest window in one tap, in city time on a device in Los Angeles', async () => {
  const journey = await startJourney();
  const { customer } = await signInBoth(journey);
  const operator = await journey.api.signIn(PHONES.operator);
  const { supplierId } = await findProduct(customer, TEA);
  const cityDay = (ahead: number) =>
    new Date(Date.now() + (7 + 24 * ahead) * 3_600_000).toISOString().slice(0, 10);
  const p = await journey.open({ as: customer, timezoneId: 'America/Los_Angeles' });
  await operator.api.send('PATCH', `/operator/suppliers/${supplierId}`, {
    closedDates: [cityDay(0), cityDay(1)],
  });
  await startGift(p);
  await p.sees('is closed now.');
  await p.checkScreen('wizard-gift-stops');
  await p.page.getByRole('switch', { name: 'Text them the link' }).click();
  await p.tap('Review');
  await p.button(/^Take the earliest/).waitFor();
  expect(await p.button(FIND_COURIER).isDisabled()).toBe(true);
  await p.checkScreen('wizard-shop-closed');
  await p.tap(/^Take the earliest: .*Vietnam time/);
  await p.sees(/^\w+ \d+ \w+, 0\d:\d0–0\d:\d0 \(Vietnam\stime\)$/);
  await p.tap(FIND_COURIER);
  await expect
    .poll(() => ordersOf(customer))
    .toMatchObject([{ status: 'scheduled', gift: { textReceiver: true } }]);
  const [{ deliverAt }] = await ordersOf(customer);
  expect(new Date(Date.parse(deliverAt) + 7 * 3_600_000).toISOString().slice(0, 10)).toBe(cityDay(2));
});

test('a gift changes from Let them choose, priced up to, into her own package', async () => {
  const journey = await startJourney();
  const { customer } = await signInBoth(journey);
  const p = await journey.open({ as: customer });
  await p.tap('Send a gift');
  await p.tap(`Add ${TEA}`);
  await p.tap('Continue');
  await p.tap('Let them choose');
  await p.field('Who is it for? (optional)').fill('Mẹ');
  await p.sees(/^Up to \d/);
  await p.checkScreen('wizard-let-them-choose');
  await p.tap('Review');
  await p.sees('Mẹ chooses where and when');
  await p.sees('Total, at most');
  await p.checkScreen('wizard-review-up-to');
  await p.tap('Back');
  await p.tap('Back');

  await p.tap(/My own gift/);
  await p.field('Weight').fill('1');
  await p.checkScreen('wizard-own-gift');
  await p.tap('Continue');
  await choosePlace(p, 'Pick up where?', 'Chợ Bến Thành');
  await enterReceiver(p);
  await p.tap('Review');
  await p.tap(/^Find courier · 20,000/);
  const order: Order = await trackedOrder(p, customer);
  expect(order).toMatchObject({ type: 'gift', items: [], package: { weightKg: 1 } });
  expect(order.gift.askAddress).toBeUndefined();
});
