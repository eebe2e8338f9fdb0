import { cityTime, type Order } from '@errand/core';
import { expect, test } from 'vitest';

import { signInBoth } from './support/customers';
import { startJourney } from './support/journey';
import { ON_THE_WAY, reportPosition, rideTo } from './support/rides';
import { headline, prepaid, step } from './support/tracking';

const MINUTE = 60_000;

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

  // The courier was offline too, and the step reaches the server 23 minutes after it was taken.
  await journey.advanceClock(23 * MINUTE);
  const times = { at: new Date(Date.now() - 23 * MINUTE).toISOString(), sentAt: new Date().toISOString() };
  const proof = { status: 'delivered', photoId: await courier.api.uploadPhoto(), ...times };
  const { updatedAt, stops } = await courier.api.post<Order>(`/orders/${order.id}/status`, proof);
  const doneAt = stops[1]!.doneAt!;
  expect(Math.round((Date.parse(updatedAt) - Date.parse(doneAt)) / MINUTE)).toBe(23);
  await person.setOffline(false);
  await headline(person, `Delivered at ${cityTime(doneAt)}`);
  await step(person, 'Delivered').getByText(cityTime(doneAt)).waitFor();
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
