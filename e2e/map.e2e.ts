import { expect, test } from 'vitest';

import { PLACES } from './support/api';
import { DROPOFF, signInBoth } from './support/customers';
import { startJourney } from './support/journey';
import type { Person } from './support/person';
import { ON_THE_WAY, reportPosition, rideTo } from './support/rides';

/** How many pixels of the tiles are drawn under some elements. Without streets, all of them belong to names. */
function inkUnder({ page }: Person, selector: string) {
  return page.evaluate<number>(`{
    let ink = 0;
    for (const area of document.querySelectorAll('${selector}'))
      for (const tile of document.querySelectorAll('canvas.leaflet-tile')) {
        const [box, at] = [area.getBoundingClientRect(), tile.getBoundingClientRect()];
        const sides = [box.x - at.x, box.y - at.y, box.width, box.height].map((px) => (px * tile.width) / at.width);
        ink += tile.getContext('2d').getImageData(...sides).data.filter((value, n) => n % 4 === 3 && value).length;
      }
    ink;
  }`);
}

test("a stop's marker covers no name on the map", async () => {
  const journey = await startJourney();
  const { customer } = await signInBoth(journey);
  // The market's name would run east from it, through this stop.
  const pickup = { kind: 'pickup' as const, ...PLACES.benThanh, lng: PLACES.benThanh.lng + 0.0025 };
  const order = await customer.api.order({ stops: [pickup, DROPOFF] });
  const person = await journey.open({ as: customer, path: `/order/${order.id}` });
  await expect.poll(() => inkUnder(person, '.leaflet-container')).toBeGreaterThan(0);
  await person.page
    .locator('canvas.leaflet-tile:not(.leaflet-tile-loaded)')
    .first()
    .waitFor({ state: 'detached' });
  await person.screenshot('map-labels');
  expect(await inkUnder(person, '.leaflet-marker-icon')).toBe(0);
});

test('tiles that a dropped connection lost are fetched again', async () => {
  const journey = await startJourney();
  const { customer } = await signInBoth(journey);
  const order = await customer.api.order();
  const person = await journey.open({ as: customer, path: 'about:blank' });
  const lost = new Set<string>();
  await person.page.context().route('**/api/map/**', (route) => {
    const url = route.request().url();
    if (lost.has(url)) return route.continue();
    lost.add(url);
    return route.abort();
  });
  await person.page.goto(`/order/${order.id}`);
  await expect.poll(() => inkUnder(person, '.leaflet-container')).toBeGreaterThan(0);
  expect(lost.size).toBeGreaterThan(0);
});

test("the courier stays on the receiver's map while gliding to a nearer position", async () => {
  const journey = await startJourney();
  const { customer, courier } = await signInBoth(journey);
  const order = await courier.api.accept(await customer.api.order());
  await rideTo(courier, order, 'delivering');
  await reportPosition(courier, ON_THE_WAY.halfway);
  const { url } = await customer.api.post<{ url: string }>(`/orders/${order.id}/link`);
  const receiver = await journey.open({ path: new URL(url).pathname });
  const { page } = receiver;
  await page.getByTestId('courier-marker').waitFor();
  await page.evaluate(`{
    const map = document.querySelector('.leaflet-container');
    const marker = document.querySelector('[data-testid=courier-marker]');
    window.places = [];
    new MutationObserver(() => {
      const { y, height } = marker.getBoundingClientRect();
      places.push(map.getBoundingClientRect().bottom - (y + height / 2));
    }).observe(marker.closest('.leaflet-marker-icon'), { attributes: true });
  }`);

  await reportPosition(courier, ON_THE_WAY.nearlyThere);
  await receiver.sees(/Arrives in about [12] min/);
  await expect.poll(() => page.evaluate('places.length')).toBeGreaterThan(0);
  expect(await page.evaluate('Math.min(...places)')).toBeGreaterThan(0);
});
