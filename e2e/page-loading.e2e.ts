import { expect, test } from 'vitest';

import { PHONES } from './support/api';
import { startJourney } from './support/journey';
import type { Person } from './support/person';

async function openHome(): Promise<Person> {
  const journey = await startJourney();
  return journey.open({ as: await journey.api.signIn(PHONES.customer) });
}

test('a tab that was never opened still opens offline, and recovers with the connection', async () => {
  const customer = await openHome();
  await customer.sees('Send a gift');

  await customer.setOffline(true);
  await customer.openTab('Wallet');
  await customer.sees('You are offline.');
  await customer.sees('No connection');

  await customer.setOffline(false);
  await customer.sees('Top-up');
  expect(await customer.text('You are offline.').count()).toBe(0);
});

test("the wizard opens at the wanted step and follows the browser's history", async () => {
  const customer = await openHome();
  const { page } = customer;
  await customer.tap('Send a gift');
  await customer.sees('Choose a gift');
  await page.goBack();
  await customer.stopsSeeing('Choose a gift');
  await page.goForward();
  await customer.sees('Choose a gift');
  await page.goBack();
  await customer.tap('Deliver');
  await customer.field('Weight').waitFor();
});

test("a receiver is spared the signed-in app's script, and a customer whose connection drops it gets it later", async () => {
  const journey = await startJourney();
  const account = await journey.api.signIn(PHONES.customer);
  const { id } = await account.api.order();
  const { url } = await account.api.post<{ url: string }>(`/orders/${id}/link`);
  const receiver = await journey.open({ path: new URL(url).pathname });
  await receiver.button('Tiếng Việt').waitFor();
  const fetched = await receiver.page.evaluate<string>(
    `performance.getEntriesByType('resource').map(({ name }) => name).join()`,
  );
  expect(fetched).toMatch(/\/index-\w+\.js/);
  expect(fetched).not.toContain('signed-in-app');
  const firstScriptBytes = await receiver.page.evaluate<number>(
    `performance.getEntriesByType('resource').find(({ name }) => name.includes('/index-')).encodedBodySize`,
  );
  // What the map, its tiles and the icons leave of the link's 600 KB.
  expect(firstScriptBytes).toBeLessThan(465_000);

  const customer = await journey.open({ as: account });
  await customer.page.route('**/signed-in-app-*', (route) => route.abort());
  await customer.page.reload();
  await customer.sees('This page opens by itself when the connection is back.');
  await customer.page.unrouteAll();
  await customer.sees('Send a gift');
});
