import { expect, test } from 'vitest';

import { PHONES } from './support/api';
import { startJourney } from './support/journey';

test('a tab that was never opened still opens offline, and recovers with the connection', async () => {
  const journey = await startJourney();
  const customer = await journey.open({ as: await journey.api.signIn(PHONES.customer) });
  await customer.page.waitForFunction(() =>
    performance.getEntriesByType('resource').some(({ name }) => /\/orders-\w+\.js$/.test(name)),
  );

  await customer.setOffline(true);
  await customer.openTab('Orders');
  await customer.sees('You are offline.');
  await customer.sees('No connection');

  await customer.setOffline(false);
  await customer.sees('No orders yet');
  expect(await customer.text('You are offline.').count()).toBe(0);
});
