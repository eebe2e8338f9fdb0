import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Order } from '@errand/core';
import { expect, onTestFinished, test } from 'vitest';

import { PHONES, PLACES } from './support/api';
import { confirmWithPhoto, handOver, pickUp } from './support/courier';
import { DROPOFF, paidByWallet, signInBoth } from './support/customers';
import { startJourney } from './support/journey';
import { webBuild } from './support/paths';
import { readyForOffline } from './support/screens';

const WAITING = 'Waiting for connection';

test('check 11: picked_up is marked offline, survives a reload, and reaches the customer timeline', async () => {
  const journey = await startJourney();
  const { customer, courier } = await signInBoth(journey);
  const order = await paidByWallet(customer, await customer.api.order({ paymentMethod: 'wallet' }));
  await courier.api.accept(order);
  await courier.api.post(`/orders/${order.id}/status`, { status: 'at_pickup' });
  const watcher = await journey.open({ as: customer, path: `/order/${order.id}` });
  const p = await journey.open({ as: courier, path: `/job/${order.id}` });
  await p.button('Mark picked up').waitFor();
  await readyForOffline(p);

  await p.setOffline(true);
  await pickUp(p);
  await p.sees(WAITING);
  await p.page.reload();
  await p.sees(WAITING);
  await p.button('Start delivery').waitFor();
  await p.checkScreen('job-waiting');
  const photos = watcher.page.locator('img[src*="signature="]');
  expect((await customer.api.get<Order>(`/orders/${order.id}`)).status).toBe('at_pickup');
  expect(await photos.count()).toBe(0);

  await p.setOffline(false);
  await p.stopsSeeing(WAITING);
  await photos.first().waitFor({ state: 'attached' });
  await watcher.sees('Picked up');
  const { events } = await customer.api.get<Order>(`/orders/${order.id}`);
  expect(events.filter(({ status }) => status === 'picked_up')).toEqual([
    expect.objectContaining({ photoId: expect.any(String) }),
  ]);
});

test('three offline steps outlive the closed app, and two tabs send each once with its own photo', async () => {
  const journey = await startJourney();
  const { customer, courier } = await signInBoth(journey);
  const order = await paidByWallet(customer, await customer.api.order({ paymentMethod: 'wallet' }));
  await courier.api.accept(order);
  const p = await journey.open({ as: courier, path: `/job/${order.id}` });
  await p.tap('I have arrived');
  await readyForOffline(p);

  await p.setOffline(true);
  await pickUp(p);
  await p.tap('Start delivery');
  await handOver(p);
  await p.page.goto('about:blank');
  await p.page.goto('/');
  await p.sees(WAITING);
  const second = await p.page.context().newPage();
  await second.goto(`/job/${order.id}`);
  await second.getByText(WAITING).waitFor();

  await p.setOffline(false);
  await second.getByText(WAITING).waitFor({ state: 'detached' });
  await p.sees('No jobs nearby yet');
  const { events, problems } = await courier.api.get<Order>(`/orders/${order.id}`);
  const steps = events.slice(-4);
  expect(steps.map(({ status, photoId }) => [status, photoId !== undefined])).toEqual([
    ['at_pickup', false],
    ['picked_up', true],
    ['delivering', false],
    ['delivered', true],
  ]);
  expect(steps[1]?.photoId).not.toBe(steps[3]?.photoId);
  expect([problems, await p.text('not recorded').count()]).toEqual([[], 0]);
});

test('a receipt for an order that was cancelled meanwhile reaches the operator, and the courier is told', async () => {
  const journey = await startJourney();
  const { customer, courier } = await signInBoth(journey);
  const operator = await journey.api.signIn(PHONES.operator);
  const order = await customer.api.order({
    type: 'purchase',
    stops: [{ kind: 'buy', ...PLACES.benThanh }, DROPOFF],
    items: [{ text: 'Xoài', qty: 2 }],
    goodsEstimate: 200_000,
  });
  await courier.api.accept(order);
  const p = await journey.open({ as: courier, path: `/job/${order.id}` });
  await p.button('I have arrived').waitFor();
  await readyForOffline(p);

  await p.setOffline(true);
  await p.tap('I have arrived');
  await p.tap('Enter the receipt');
  await p.field('Cost of the goods').fill('180.000');
  await confirmWithPhoto(p, 'Confirm purchase');
  await customer.api.post(`/orders/${order.id}/cancel`);
  await p.setOffline(false);

  await p.sees('The customer cancelled it.');
  await p.sees('Kept as a claim: Receipt for 180,000');
  await p.checkScreen('job-cancelled');
  expect(await operator.api.get(`/orders/${order.id}`)).toMatchObject({
    claims: [{ kind: 'receipt', amount: 180_000, photoId: expect.any(String) }],
  });
  await p.tap('Got it');
  await p.stopsSeeing('Kept as a claim');
  await p.sees('With the operator');
});

test('queued orders wait, ask, show a refusal and lead to payment', async () => {
  const journey = await startJourney();
  const customer = await journey.api.signIn(PHONES.customer);
  const queued = (key, minutesAgo, changes) => ({
    key,
    kind: 'order',
    queuedAt: Date.now() - minutesAgo * 60_000,
    body: {
      type: 'collect',
      paymentMethod: 'cash',
      collectAmount: 200_000,
      agreedTotal: 20_000,
      stops: [{ kind: 'pickup', ...PLACES.benThanh }, DROPOFF],
      ...changes,
    },
  });
  const entries = [
    queued('old', 11, {}),
    queued('cheap', 2, { agreedTotal: 15_000 }),
    queued('unpaid', 1, { paymentMethod: 'wallet' }),
  ];
  const p = await journey.open({ as: customer, path: '/orders' });
  await readyForOffline(p);
  await p.setOffline(true);
  const stored = [
    `errand\\kept.${customer.user.id}.outbox`,
    JSON.stringify({ version: 1, state: { entries } }),
  ];
  await p.page.evaluate(`localStorage.setItem(...${JSON.stringify(stored)})`);
  await p.page.reload();
  await expect.poll(() => p.text(WAITING).count()).toBeGreaterThanOrEqual(3);
  await p.checkScreen('orders-waiting');

  await p.setOffline(false);
  await p.sees('Your order is ready to pay');
  await p.checkScreen('orders-ready-to-pay');
  await p.tap('Go to payment');
  await p.button(/^Pay/).waitFor();
  await p.page.goBack();
  await p.sees('Do you still want this order?');
  await p.sees('This order was not placed');
  await p.checkScreen('orders-stopped');
  await p
    .button(/^Send now · 20,000/)
    .last()
    .click();
  await expect
    .poll(() => customer.api.get('/orders'))
    .toMatchObject({ items: [{ status: 'searching', total: 20_000 }, { status: 'draft' }] });
});

test('the kept app follows a new build, and holds nothing from the API', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'errand-build-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await cp(webBuild(), folder, { recursive: true, filter: (path) => !/index\.html\.\w+$/.test(path) });
  const journey = await startJourney(folder);
  const p = await journey.open({ as: await journey.api.signIn(PHONES.courier) });
  await p.sees('Ready to ride?');
  await readyForOffline(p);

  const shell = join(folder, 'index.html');
  await writeFile(shell, (await readFile(shell, 'utf8')).replace('<body>', '<body data-build="next">'));
  await p.page.reload();
  await p.page.locator('[data-build=next]').waitFor();
  await expect
    .poll(() => p.page.evaluate(`caches.match('/').then((kept) => kept.text())`))
    .toContain('data-build');

  await p.setOffline(true);
  await p.page.goto('/courier/account');
  await p.page.locator('[data-build=next]').waitFor();
  await p.sees('Earnings');
  const kept = await p.page.evaluate<string[]>(
    `caches.open('errand-app-1').then((cache) => cache.keys()).then((all) => all.map(({ url }) => new URL(url).pathname))`,
  );
  expect(kept.filter((path) => !/^\/(_expo|assets)\//.test(path))).toEqual(['/']);
});
