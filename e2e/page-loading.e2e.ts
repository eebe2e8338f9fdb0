import { expect, test } from 'vitest';

import { PHONES } from './support/api';
import { startJourney } from './support/journey';

test('a tab that was never opened still opens offline, and recovers with the connection', async () => {
  const journey = await startJourney();
  const customer = await journey.open({ as: await journey.api.signIn(PHONES.customer) });
  await customer.page.waitForFunction(() =>
    performance.getEntriesByType('resource').some(({ name }) => /\/wallet-\w+\.js$/.test(name)),
  );

  await customer.setOffline(true);
  await customer.openTab('Wallet');
  await customer.sees('You are offline.');
  await customer.sees('No connection');

  await customer.setOffline(false);
  await customer.sees('Top-up');
  expect(await customer.text('You are offline.').count()).toBe(0);
});

test("the wizard, made ready in the background, opens at the wanted step and follows the browser's history", async () => {
  const journey = await startJourney();
  const customer = await journey.open({ as: await journey.api.signIn(PHONES.customer) });
  const { page } = customer;
  await page.getByText('1 of 4').waitFor({ state: 'attached' });
  expect(await customer.text('1 of 4').count()).toBe(0);
  expect(new URL(page.url()).pathname).toBe('/');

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
