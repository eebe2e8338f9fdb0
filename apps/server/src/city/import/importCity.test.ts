import { readdir, readFile, truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { startLocalServer } from '../../testing/localServer';
import { CityError } from '../cityError';
import { boxAround } from '../geometry';
import { MAP_FILE } from '../mapFile';
import { openCity } from '../openCity';
import { sampleTown } from '../testing/sampleTown';
import { at } from '../testing/tinyExtract';
import { importCity } from './importCity';
import { isImported, type ImportRequest } from './source';

const bytes = sampleTown().toBytes();

/** The import is refused with that cause, and the folder keeps the map that it had and gains nothing. */
async function expectRefusal(
  change: (request: ImportRequest) => Promise<Partial<ImportRequest> | void>,
  cause: RegExp,
) {
  const request = await sampleTown().save();
  await importCity(request);
  const folder = async () => [
    await readdir(request.dataDir),
    await readFile(join(request.dataDir, MAP_FILE)),
  ];
  const before = await folder();
  const error = await importCity({ ...request, ...(await change(request)) }).catch((thrown) => thrown);
  expect(error).toBeInstanceOf(CityError);
  expect(error.message).toMatch(cause);
  expect(await folder()).toEqual(before);
}

async function serve(answer: Parameters<typeof startLocalServer>[0]) {
  const server = await startLocalServer(answer);
  onTestFinished(server.close);
  return { source: `${server.url}/town.osm.pbf` };
}

describe('a bad source', () => {
  test.each([
    ['cut short', bytes.subarray(0, bytes.length - 20), /truncated/],
    ['damaged', Buffer.from(bytes).fill(0xff, 200, 260), /damaged/],
    ['XML', Buffer.from('<?xml version="1.0"?><osm></osm>'), /not an OpenStreetMap \.osm\.pbf/],
    ['empty', Buffer.alloc(0), /not an OpenStreetMap \.osm\.pbf/],
  ])('that is %s', (_, content, cause) => expectRefusal(({ source }) => writeFile(source, content), cause));

  test('that misses the area', () =>
    expectRefusal(
      async () => ({ bbox: boxAround({ lat: 21, lng: 105.8 }, 5000) }),
      /no roads inside 105\.752,/,
    ));

  test('that is not there', () =>
    expectRefusal(async ({ source }) => ({ source: `${source}.gone` }), /There is no file at/));

  test('that is a folder', () => expectRefusal(async ({ dataDir }) => ({ source: dataDir }), /is a folder/));

  test('that answers 404', () =>
    expectRefusal(() => serve((_, response) => response.writeHead(404).end()), /answered 404/));

  test('that answers with a web page', () =>
    expectRefusal(
      () => serve((_, response) => response.end('<!doctype html><p>Sign in')),
      /not an OpenStreetMap/,
    ));

  test('whose download breaks off', () =>
    expectRefusal(
      () =>
        serve((_, response) =>
          response
            .writeHead(200, { 'content-length': bytes.length })
            .write(bytes.subarray(0, 300), () => response.destroy()),
        ),
      /broke off/,
    ));
});

test('a URL is loaded as it arrives, with progress that only rises', async () => {
  const { source } = await serve((_, response) => response.end(bytes));
  const request = { ...(await sampleTown().save()), source };
  const shares: number[] = [];
  await importCity({ ...request, onProgress: (share) => shares.push(share) });
  expect(shares).toEqual(shares.toSorted((a, b) => a - b));
  expect(shares.at(-1)).toBe(1);
  expect((await openCity(request.dataDir)).route(at(0, 0), at(4000, 0)).distanceM).toBe(4000);
});

test('only what is inside the box is kept', async () => {
  const request = { ...(await sampleTown().save()), bbox: boxAround(at(500, 500), 1200) };
  await importCity(request);
  const city = await openCity(request.dataDir);
  expect(city.searchPlaces('ministop').items).toHaveLength(1);
  expect(city.route(at(0, 0), at(4000, 0)).approximate).toBe(true);
});

test('a source counts as compiled until it or the box changes', async () => {
  const request = await sampleTown().save();
  expect(await isImported(request)).toBe(false);
  await importCity(request);
  expect(await isImported(request)).toBe(true);
  expect(await isImported({ ...request, bbox: boxAround(at(0, 0), 20_000) })).toBe(false);
  await writeFile(request.source, Buffer.concat([bytes, bytes]));
  expect(await isImported(request)).toBe(false);
});

test('a damaged map is reported, not taken for no map', async () => {
  const request = await sampleTown().save();
  await importCity(request);
  for (const length of [1000, 30]) {
    await truncate(join(request.dataDir, MAP_FILE), length);
    await expect(openCity(request.dataDir)).rejects.toThrow(/is damaged.*errand city/);
  }
});
