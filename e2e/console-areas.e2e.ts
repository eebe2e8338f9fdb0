import type { Config } from '@errand/core';
import { expect, test } from 'vitest';

import { PHONES, PLACES } from './support/api';
import { startConsole } from './support/console';
import { DROPOFF } from './support/customers';
import { startJourney } from './support/journey';
import { choosePlace } from './support/screens';
import { reviewDelivery } from './support/wizard';

const HANOI_RING = [
  [105.8, 21],
  [105.9, 21],
  [105.9, 21.06],
  [105.8, 21.06],
  [105.8, 21],
];

test('an area comes from a GeoJSON file, swapped coordinates are named, and areas switch on and off', async () => {
  const journey = await startJourney();
  const areas = async () => (await journey.api.get<Config>('/config')).areas.map((area) => area.name);
  const [city] = await areas();
  const p = await journey.open({ as: await journey.api.signIn(PHONES.operator) });
  await p.tap(/^Service areas/);
  await p.page.getByRole('switch', { name: city }).click();
  await p.checkScreen('console-last-area');
  expect(await areas()).toEqual([city]);
  await p.tap('Switch it off');
  await p.sees('Off: no new orders');
  await p.tap('Back');
  await p.sees('No service area is on');
  await p.checkScreen('console-first-steps');

  await p.tap('Set up a service area');
  await p.tap('Add an area');
  await p.tap('Save and switch on');
  await p.sees('Search for the place');
  await p.tap('GeoJSON');
  const [a, b, c, d] = HANOI_RING;
  await p
    .field('Or paste the GeoJSON')
    .fill(JSON.stringify({ type: 'Polygon', coordinates: [[a, c, b, d, a]] }));
  await p.tap('Save and switch on');
  await p.sees('This outline crosses');
  const swapped = { type: 'Polygon', coordinates: [HANOI_RING.map(([lng, lat]) => [lat, lng])] };
  await p.field('Or paste the GeoJSON').fill(JSON.stringify(swapped));
  await p.tap('Save and switch on');
  await p.sees('Latitude and longitude are swapped');
  await p.checkScreen('console-area-form');

  const geometry = { type: 'MultiPolygon', coordinates: [[HANOI_RING]] };
  const layer = {
    type: 'FeatureCollection',
    features: [{ type: 'Feature', properties: { name: 'Hà Nội' }, geometry }],
  };
  const [chooser] = await Promise.all([p.page.waitForEvent('filechooser'), p.tap('Choose a file')]);
  await chooser.setFiles({
    name: 'layer.geojson',
    mimeType: 'application/geo+json',
    buffer: Buffer.from(`\ufeff${JSON.stringify(layer)}`),
  });
  await p.stopsSeeing('Latitude and longitude are swapped');
  await p.page.getByRole('group', { name: 'The area on the map' }).waitFor();
  await p.tap('Save and switch on');
  await p.sees('On: taking orders');
  await p.checkScreen('console-areas');
  expect(await areas()).toEqual(['Hà Nội']);

  const customer = await journey.api.signIn(PHONES.customer);
  const inHanoi = [
    { kind: 'pickup' as const, ...PLACES.hanoi },
    { ...DROPOFF, lat: 21.03, lng: 105.84 },
  ];
  expect(await customer.api.order({ stops: inHanoi })).toMatchObject({ status: 'searching' });
  await expect(customer.api.order()).rejects.toThrow('outside_area');
  await p.page.getByRole('switch', { name: city }).click();
  await expect.poll(areas).toContain(city);

  await p.tap('Edit Hà Nội');
  await p.field('Area name').fill('Hoàn Kiếm');
  await p.checkScreen('console-area-edit');
  await p.tap('Save');
  await p.tap('Edit Hoàn Kiếm');
  expect(await customer.api.order({ stops: inHanoi })).toMatchObject({ status: 'searching' });
  await p.tap('GeoJSON');
  const movedNorth = { type: 'Polygon', coordinates: [HANOI_RING.map(([lng, lat]) => [lng, lat! + 1])] };
  await p.field('Or paste the GeoJSON').fill(JSON.stringify(movedNorth));
  await p.tap('Save');
  await p.stopsSeeing('Edit area');
  await expect(customer.api.order({ stops: inHanoi })).rejects.toThrow('outside_area');
});

test('an outline beyond the street map is warned of before it is saved', async () => {
  const journey = await startJourney();
  const p = await journey.open({ as: await journey.api.signIn(PHONES.operator), path: 'about:blank' });
  // The stand-in has no streets, so this says where a small map would end.
  const mapReach = [
    [10.7, 106.6],
    [10.7, 106.8],
    [10.9, 106.8],
    [10.9, 106.6],
  ];
  const config = { ...(await journey.api.get<Config>('/config')), mapReach };
  await p.page.route('**/api/config', (route) => route.fulfill({ json: config }));
  await p.page.goto('/operator/areas');
  await p.tap('Add an area');
  await choosePlace(p, 'Choose a place', 'cho ben thanh', /^Chợ Bến Thành/);
  await p.field('Radius').fill('30');
  await p.sees('It reaches beyond the street map');
  await p.field('Radius').fill('3 km');
  await p.stopsSeeing('It reaches beyond the street map');
});

test('an order across two areas of one city is told so', async () => {
  const { journey, operator, customer } = await startConsole();
  const [city] = (await journey.api.get<Config>('/config')).areas;
  await operator.api.send('PATCH', `/operator/areas/${city!.id}`, { centre: PLACES.benThanh, radiusM: 500 });
  await operator.api.post('/operator/areas', { name: 'Tân Định', centre: PLACES.tanDinh, radiusM: 500 });
  const p = await journey.open({ as: customer });
  await reviewDelivery(p);
  await p.sees('These stops are in different service areas');
});
