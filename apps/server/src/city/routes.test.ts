import { gunzipSync } from 'node:zlib';
import { formatLatLng } from '@errand/core';
import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { expect, test, vi } from 'vitest';
import type { Person } from '../testing/person';
import { startWorld } from '../testing/world';
import { sampleTown } from './testing/sampleTown';
import { at } from './testing/tinyExtract';

const point = (eastM: number, northM: number) => formatLatLng(at(eastM, northM));

function tilePath({ lat, lng }: { lat: number; lng: number }, z: number) {
  const y = (1 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI) / 2;
  return `/map/${z}/${Math.floor(((lng + 180) / 360) * 2 ** z)}/${Math.floor(y * 2 ** z)}`;
}

/** Each layer of a tile, with the names of its features. */
async function drawn(person: Person, path: string) {
  const { raw } = await person.call('GET', path, undefined, { 'accept-encoding': 'gzip' });
  const { layers } = new VectorTile(new PbfReader(gunzipSync(raw)));
  return Object.fromEntries(
    Object.entries(layers).map(([name, layer]) => [
      name,
      Array.from(layer, (_, i) => layer.feature(i).properties.name),
    ]),
  );
}

test('a signed-in person gets places, addresses and routes, and a stranger does not', async () => {
  const world = await startWorld({ city: await sampleTown().open() });
  const customer = await world.customer();
  const paths = [
    `/places?q=ministop&near=${point(4000, 0)}`,
    `/places/reverse?at=${point(580, 70)}`,
    `/route?from=${point(0, 1000)}&to=${point(1000, 0)}`,
  ];
  const [places, pin, route] = await Promise.all(paths.map(customer.get));
  expect(places.items.map((place) => place.address)).toEqual([
    'Lê Lợi, Quận Gò Vấp',
    'Lê Lợi, Phường Mẫu, Quận 1',
  ]);
  expect(pin.name).toBe('Chợ Hoa Sen');
  expect(route).toMatchObject({ distanceM: 2000, durationS: 288, approximate: false });
  for (const path of paths) expect((await world.stranger.call('GET', path)).status).toBe(401);
});

test('bad coordinates and overlong queries are refused', async () => {
  const customer = await (await startWorld()).customer();
  for (const path of [
    '/route?from=10,106',
    '/route?from=91,0&to=0,0',
    '/places/reverse?at=a,b',
    '/places?q=a&near=10',
    `/places?q=${'a'.repeat(501)}`,
  ]) {
    expect((await customer.call('GET', path)).body.code, path).toBe('invalid_input');
  }
  for (const path of ['/map/3/8/0', '/map/17/0/0', '/map/3/-1/0']) {
    expect((await customer.call('GET', path)).status, path).toBe(404);
  }
  expect((await customer.get('/places')).items).toEqual([]);
});

test('anyone gets tiles, which hold only what is in view and can be cached', async () => {
  const { stranger } = await startWorld({ city: await sampleTown().open() });
  const wide = await drawn(stranger, tilePath(at(500, 0), 13));
  expect(Object.keys(wide).sort()).toEqual(['green', 'label', 'road', 'water']);
  expect(wide.road).toContain('Lê Lợi');
  expect(wide.road).not.toContain('Hẻm 12 Lê Lợi');
  expect((await drawn(stranger, tilePath(at(100, 100), 16))).road).toContain('Hẻm 12 Lê Lợi');
  expect((await drawn(stranger, tilePath(at(2000, 0), 16))).road).toEqual(['Đường 3 Tháng 2']);
  expect(await drawn(stranger, '/map/14/0/0')).toEqual({});

  const path = tilePath(at(500, 0), 13);
  const { headers } = await stranger.call('GET', path);
  expect(headers['cache-control']).toContain('max-age');
  expect((await stranger.call('GET', path, undefined, { 'if-none-match': headers.etag })).status).toBe(304);
});

test('without a map, tiles hold the landmarks and routes are approximate', async () => {
  const world = await startWorld();
  expect((await drawn(world.stranger, tilePath({ lat: 10.7725, lng: 106.698 }, 12))).label).toContain(
    'Chợ Bến Thành',
  );
  const route = await (await world.customer()).get('/route?from=10.77,106.7&to=10.78,106.7');
  expect(route).toMatchObject({ distanceM: 1447, approximate: true });
});

test('a pasted message gives its place and its details, and a short link says that it holds none', async () => {
  const customer = await (await startWorld({ city: await sampleTown().open() })).customer();
  const search = (text: string) => customer.get(`/places?q=${encodeURIComponent(text)}`);
  const found = await search('Chị Mai 0905 550 142\nLầu 3, 101 Lê Lợi Q1 (gọi trước)\nthu 350k');
  expect(found.items[0]).toMatchObject({ name: '101 Lê Lợi', precision: 'exact' });
  expect(found.pasted).toEqual({
    contactName: 'Chị Mai',
    contactPhone: '+84905550142',
    amount: 350_000,
    directions: 'Lầu 3, gọi trước',
  });
  expect(found.asTyped).toMatchObject({ name: '101 Lê Lợi', address: 'Quận 1', precision: 'street' });
  expect(await search('https://maps.app.goo.gl/AbC123')).toEqual({
    items: [],
    nextCursor: null,
    unreadLink: true,
  });
});

test('40 requests for one cold tile build it once', async () => {
  const city = await sampleTown().open();
  const tile = vi.fn(city.tile);
  const { stranger } = await startWorld({ city: { ...city, tile } });
  const ask = async () => (await stranger.call('GET', tilePath(at(500, 0), 13))).status;
  expect(await Promise.all(Array.from({ length: 40 }, ask))).toEqual(Array(40).fill(200));
  expect(tile).toHaveBeenCalledTimes(1);
});
