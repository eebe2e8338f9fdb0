import type { Order } from '@errand/core';
import type { Page, Request } from 'playwright-core';
import { expect, test } from 'vitest';

import { PHONES } from './support/api';
import { signInBoth } from './support/customers';
import { startJourney } from './support/journey';
import { rideTo } from './support/rides';
import { watchFor } from './support/screens';

function isPoll(request: Request) {
  return new URL(request.url()).pathname === '/api/events';
}

function heldPoll(page: Page) {
  return page.waitForRequest((request) => isPoll(request) && request.url().includes('wait=5'));
}

function countPolls(page: Page) {
  const polls = { started: 0, open: 0, mostOpen: 0 };
  page.on('request', (request) => {
    if (!isPoll(request)) return;
    polls.started++;
    polls.mostOpen = Math.max(polls.mostOpen, ++polls.open);
  });
  const end = (request: Request) => void (isPoll(request) && polls.open--);
  page.on('response', (response) => end(response.request())).on('requestfailed', end);
  return polls;
}

// Headless Chromium keeps every tab visible.
function setVisibility(page: Page, state: 'visible' | 'hidden') {
  return page.evaluate(`
    Object.defineProperty(document, 'visibilityState', { value: '${state}', configurable: true });
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
  `);
}

test('ten active orders stay live over one poll', async () => {
  const journey = await startJourney();
  const { customer, courier } = await signInBoth(journey);
  const orders: Order[] = [];
  for (let count = 0; count < 10; count++) orders.push(await customer.api.order());
  const person = await journey.open({ as: customer, path: 'about:blank' });
  const polls = countPolls(person.page);
  await Promise.all([heldPoll(person.page), person.page.goto('/orders')]);
  const rows = (status: string) =>
    person.page.getByRole('button', { name: /^Parcel for/ }).filter({ hasText: status });
  await expect.poll(() => rows('Finding a courier').count(), { timeout: 15_000 }).toBe(10);

  for (const [index, order] of orders.entries()) {
    const row = person.page.getByRole('button', { name: order.id.slice(-6).toUpperCase() });
    await courier.api.accept(order);
    await row.getByText('Courier accepted').waitFor();
    await rideTo(courier, order, 'delivered');
    await expect.poll(() => rows('Courier accepted').count(), { timeout: 15_000 }).toBe(0);
    expect(await rows('Finding a courier').count()).toBe(9 - index);
  }
  expect(polls.mostOpen).toBe(1);
});

test('the poll pauses in the background, and catches up on return with one notice that opens the order', async () => {
  const journey = await startJourney();
  const { customer, courier } = await signInBoth(journey);
  const order = await customer.api.order();
  const person = await journey.open({ as: customer, path: 'about:blank' });
  const { page } = person;
  const polls = countPolls(page);
  await Promise.all([heldPoll(page), page.goto('/')]);
  await person.sees('Finding a courier');
  const sawOvertakenNews = await watchFor(page, /accepted your order/);

  await setVisibility(page, 'hidden');
  await expect.poll(() => polls.open).toBe(0);
  const before = polls.started;
  await rideTo(courier, await courier.api.accept(order), 'delivering');
  await page.waitForTimeout(6000);
  expect(polls.started).toBe(before);

  await setVisibility(page, 'visible');
  await person.sees(/On the way · Arrives in about \d+ min/);
  await person.screenshot('live-notice');
  await person.tap(/Your order is on its way/);
  await page.waitForURL(`**/order/${order.id}`);
  expect(await sawOvertakenNews()).toBe(false);
});

test('an event is announced once among tabs and reloads, and not at all with the switch off', async () => {
  const journey = await startJourney();
  const { customer, courier } = await signInBoth(journey);
  const order = await customer.api.order();
  const person = await journey.open({ as: customer, path: 'about:blank' });
  const { page } = person;
  const tabs = [page, await page.context().newPage()];
  const reached = (tab: Page, words: string) =>
    tab.locator('[aria-current=step]', { hasText: words }).waitFor();
  const announced = [];
  for (const tab of tabs) {
    await Promise.all([heldPoll(tab), tab.goto(`/order/${order.id}`)]);
    announced.push(await watchFor(tab, /accepted your order/));
  }

  await courier.api.accept(order);
  for (const tab of tabs) await reached(tab, 'Courier accepted');
  await page.waitForTimeout(1000);
  expect((await Promise.all(announced.map((saw) => saw()))).sort()).toEqual([false, true]);

  await tabs[1]!.close();
  await page.reload();
  const repeated = await watchFor(page, /accepted your order/);
  await reached(page, 'Courier accepted');
  await page.waitForTimeout(1000);
  expect(await repeated()).toBe(false);

  await page.goto('/profile');
  await page.getByRole('switch', { name: 'Notifications' }).click();
  await page.goto(`/order/${order.id}`);
  const despiteSwitch = await watchFor(page, /has reached/);
  await rideTo(courier, order, 'at_pickup');
  await reached(page, 'At the pick-up');
  await page.waitForTimeout(1000);
  expect(await despiteSwitch()).toBe(false);
});

test("a window that is not in front raises the browser's own notification, whose click opens the order", async () => {
  const journey = await startJourney();
  const { customer, courier } = await signInBoth(journey);
  const order = await customer.api.order();
  const { page } = await journey.open({ as: customer, path: 'about:blank' });
  // Headless Chromium always has the focus and shows no notifications.
  await page.addInitScript(`
    document.hasFocus = () => false;
    window.Notification = class {
      static permission = 'granted';
      constructor(title, options) { window.raised = Object.assign(this, { title }, options) }
      close() {}
    };
  `);
  await Promise.all([heldPoll(page), page.goto('/wallet')]);
  await courier.api.accept(order);
  await expect.poll(() => page.evaluate('Boolean(window.raised)'), { timeout: 15_000 }).toBe(true);
  expect(await page.evaluate('[raised.title, raised.body]')).toEqual([
    `${courier.user.name} accepted your order`,
    'Parcel for Mẹ',
  ]);
  await page.evaluate('raised.onclick()');
  await page.waitForURL(`**/order/${order.id}`);
});

test('a customer who is made a courier gets the courier screens, then news of a job, without a reload', async () => {
  const journey = await startJourney();
  const operator = await journey.api.signIn(PHONES.operator);
  const applicant = await journey.api.signIn('0912345678', 'Tuấn');
  const person = await journey.open({ as: applicant, path: 'about:blank' });
  await Promise.all([heldPoll(person.page), person.page.goto('/')]);

  await operator.api.send('PATCH', `/operator/users/${applicant.user.id}`, {
    role: 'courier',
    vehicle: 'Honda Wave',
  });
  await person.sees('You can now take jobs as a courier');
  await person.page.getByRole('switch', { name: 'Online' }).click();
  await person.sees('You get jobs within 5 km.');
  await (await journey.api.signIn(PHONES.customer)).api.order();
  await person.sees(/New job nearby for 20,000/);
  await person.button('Accept').waitFor();
});

test('a notice leaves Back in sight and lets it be tapped', async () => {
  const journey = await startJourney();
  const { customer, courier } = await signInBoth(journey);
  const order = await customer.api.order();
  const person = await journey.open({ as: customer, path: 'about:blank' });
  const { page } = person;
  await Promise.all([heldPoll(page), page.goto('/')]);
  await person.tap('Deliver');
  const back = (await person.button('Back').boundingBox())!;

  await courier.api.accept(order);
  const notice = person.button(/accepted your order/);
  await expect
    .poll(async () => (await notice.boundingBox())?.y, { interval: 50 })
    .toBeGreaterThanOrEqual(back.y + back.height);
  await person.screenshot('live-notice-under-header');
  await page.mouse.click(back.x + back.width / 2, back.y + back.height / 2);
  await person.stopsSeeing('2 of 4');
  expect(page.url()).not.toContain(order.id);
});
