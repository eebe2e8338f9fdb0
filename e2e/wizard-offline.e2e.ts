import { expect, test } from 'vitest';

import { PHONES, RECEIVER } from './support/api';
import { ordersOf } from './support/customers';
import { startJourney } from './support/journey';
import { radio, readyForOffline } from './support/screens';
import { FIND_COURIER, TEA } from './support/wizard';

test('having seen only Home, a customer searches and orders offline, and the order is sent on reconnecting', async () => {
  const journey = await startJourney();
  const customer = await journey.api.signIn(PHONES.customer);
  const p = await journey.open({ as: customer });
  await readyForOffline(p);
  await p.setOffline(true);

  await p.page.goto('/search?q=oolong');
  await p.sees(TEA);
  expect(await p.text('Birthday cake').count()).toBe(0);
  await p.field('Search gifts and goods').fill('zzzz');
  await p.sees('No connection');

  await p.page.goto('/');
  await p.tap('Send a gift');
  await p.sees('Choose a gift');
  await p.tap(`Add ${TEA}`);
  await p.tap('Continue');
  await p.tap('Deliver where?');
  await p.tap('Choose on the map');
  await p.sees('The map needs a connection');
  await p.tap('Close');
  await p.stopsSeeing('The map needs a connection');
  await p.tap('Close');
  await p.tap(/Công ty/);
  await p.field("Receiver's name").fill(RECEIVER.contactName);
  await p.field("Receiver's phone").fill(RECEIVER.contactPhone);
  await p.tap('Review');
  await p.sees(/Balance 2,000,000/);
  await p.page.reload();
  await p.sees('Payment needs a connection');
  await p.checkScreen('review-offline');
  await radio(p, /Cash/).click();
  await p.page
    .getByRole('dialog')
    .getByRole('button', { name: /Chợ Tân Định/ })
    .click();
  await p.tap(FIND_COURIER);
  await p.sees('Waiting for connection');
  await p.page.reload();
  await p.sees('Waiting for connection');
  expect(await p.text('No connection').count()).toBe(0);
  expect(await ordersOf(customer)).toEqual([]);

  await p.setOffline(false);
  await p.stopsSeeing('Waiting for connection');
  await expect.poll(() => ordersOf(customer)).toMatchObject([{ type: 'gift', status: 'searching' }]);
});

test("Home's services stay where they are while its tags load, and a loading tile pulses", async () => {
  const journey = await startJourney();
  const p = await journey.open({ as: await journey.api.signIn(PHONES.customer), path: '/profile' });
  let answer = () => {};
  const answered = new Promise<void>((resolve) => (answer = resolve));
  await p.page.route(/\/api\/(tags|products)/, (route) => answered.then(() => route.continue()));
  await p.openTab('Home');
  await p.page.getByRole('progressbar').first().waitFor();
  expect(await p.page.evaluate('document.getAnimations().map((a) => a.animationName)')).toContain('pulse');
  const before = await p.button('Send a gift').boundingBox();
  answer();
  await p.button('Flowers').waitFor();
  expect(await p.button('Send a gift').boundingBox()).toEqual(before);
});

test("a browser's full storage refuses a photo with a message, and the draft is still saved", async () => {
  const journey = await startJourney();
  const p = await journey.open({ as: await journey.api.signIn(PHONES.customer) });
  await p.sees(TEA);
  await readyForOffline(p);
  await p.tap('Deliver');
  await p.field('Weight').waitFor();
  await p.page.evaluate(`for (let size = 1 << 22, n = 0; size >= 1; ) {
    try { localStorage.setItem('filler' + n++, 'x'.repeat(size)); } catch { size >>= 1; }
  }`);

  await p.field('Weight').fill('12.3456789012345');
  await p.tap('Use a sample photo');
  await p.sees('There is no room for another photo');
  await p.checkScreen('photo-no-room');
  await p.page.reload();
  expect(await p.field('Weight').inputValue()).toBe('12.3456789012345');

  await p.page.evaluate("localStorage.removeItem('filler0')");
  await p.tap('Use a sample photo');
  await p.button('Remove photo').waitFor();
});
