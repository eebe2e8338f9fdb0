import { expect, test } from 'vitest';

import { newInstallation } from '../apps/server/src/testing/production';
import { visitorsOf } from './support/journey';
import { webBuild } from './support/paths';

const OWNER = 'owner@example.com';
const CENTRE = {
  type: 'Polygon',
  coordinates: [
    [
      [106.65, 10.74],
      [106.72, 10.74],
      [106.72, 10.82],
      [106.65, 10.82],
      [106.65, 10.74],
    ],
  ],
};

test('an empty production installation leads its first operator on, and offers nothing of the demo', async () => {
  const installation = await newInstallation({ WEB_DIR: webBuild() });
  const { url } = await installation.serve();
  expect((await installation.run(['operator', OWNER])).code).toBe(0);
  const open = visitorsOf(url);

  async function signUp(email) {
    const person = await open();
    await person.field('E-mail address').fill(email);
    await person.tap('Send code');
    await person.field('Six-digit code').waitFor();
    await person.field('Six-digit code').fill(installation.mail.lastCode(email));
    await person.field('Your name').fill('Hạnh');
    await person.tap('Get started');
    return person;
  }

  const customer = await signUp('customer@example.com');
  await customer.sees('Delivery not yet available here');
  expect(await customer.text(/Demo/).count()).toBe(0);
  await customer.screenshot('first-run-home');

  const operator = await signUp(OWNER);
  for (const missing of ['No service area is on', 'No couriers yet', 'No suppliers yet'])
    await operator.sees(missing);
  await operator.checkScreen('first-run-console');
  await operator.tap('Set up a service area');
  await operator.sees('No service areas yet');
  await operator.tap('Add an area');
  await operator.field('Or paste the GeoJSON').fill(JSON.stringify(CENTRE));
  await operator.field('Area name').fill('Trung tâm');
  await operator.tap('Save and switch on');
  await operator.sees('On: taking orders');
  await operator.tap('Back');
  await operator.sees('No couriers yet');
  await operator.stopsSeeing('No service area is on');

  await customer.openTab('Wallet');
  await customer.sees('No transactions yet');
  expect(await customer.button('Top up').count()).toBe(0);
});
