import { copyFile, readFile, rm, stat, truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { isInsidePolygon } from '@errand/core';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { MAP_FILE } from '../city/mapFile';
import { openCity } from '../city/openCity';
import { sampleTown } from '../city/testing/sampleTown';
import { at } from '../city/testing/tinyExtract';
import { runCity } from './cityCommand';
import { importIfNew, loadCity } from './loadCity';
import { readSettings } from './settings';

function area(name: string, eastM: number) {
  const corners = [at(0, 0), at(eastM, 0), at(eastM, 1000)];
  return { name, polygon: corners.map(({ lat, lng }): [number, number] => [lat, lng]) };
}

let printed: string[];
beforeEach(() => {
  printed = [];
  for (const stream of ['log', 'error'] as const)
    vi.spyOn(console, stream).mockImplementation((line) => printed.push(line));
  vi.spyOn(process.stderr, 'write').mockImplementation((text) => printed.push(String(text)) > 0);
  return () => vi.restoreAllMocks();
});

/** A data folder with a town's extract in it. */
async function installation() {
  const { source, dataDir } = await sampleTown().save();
  vi.stubEnv('DATA_DIR', dataDir);
  for (const name of ['DATABASE_URL', 'CITY_OSM_FILE']) vi.stubEnv(name, undefined);
  onTestFinished(() => void vi.unstubAllEnvs());
  return { source, dataDir, settings: readSettings() };
}

test('a start without a map gives the command that adds streets', async () => {
  const { settings } = await installation();
  expect((await loadCity(settings, [])).hasStreets).toBe(false);
  expect(printed.join()).toMatch(/errand city https:\S+\.osm\.pbf/);
});

test('CITY_OSM_FILE is compiled at the first start only, with a progress bar', async () => {
  const { source, dataDir, settings } = await installation();
  const start = async () => {
    await importIfNew({ ...settings, CITY_OSM_FILE: source }, [area('Centre', 1000)]);
    return (await stat(join(dataDir, MAP_FILE))).ino;
  };
  expect(await start()).toBe(await start());
  expect(printed.join()).toMatch(/Loading the map .* 100%/);
});

test('errand city loads a box, and a start names the area that has outgrown it', async () => {
  const { source, settings } = await installation();
  await runCity(source, { bbox: '107.4, 11.4, 107.6, 11.6' });
  expect(printed.join()).toContain('Map: 5 km of roads');
  const { reach } = await loadCity(settings, [area('Centre', 1000), area('East', 9000)]);
  expect([at(0, 0), at(9000, 0)].map((point) => isInsidePolygon(point, reach))).toEqual([true, false]);
  expect(printed.join().match(/"\w+" has outgrown/g)).toEqual(['"East" has outgrown']);
});

test("the map's threads give the map's own answers, and a damaged map is refused by name", async () => {
  const { source, dataDir, settings } = await installation();
  await runCity(source, { bbox: '107.4,11.4,107.6,11.6' });
  const ask = (city) =>
    Promise.all([
      city.hasStreets,
      city.route(at(0, 0), at(400, 10)),
      city.searchPlaces('cho'),
      city.reverse(at(10, 10)),
      city.tile({ z: 10, x: 817, y: 479 }),
      city.distances([at(0, 0), at(400, 10)]),
    ]);
  const answers = await ask(await loadCity(settings, []));
  expect(answers).toEqual(await ask(await openCity(dataDir)));
  expect(answers.slice(0, 2)).toMatchObject([true, { approximate: false }]);
  expect([answers[2].items.length, answers[4].length]).not.toContain(0);

  await truncate(join(dataDir, MAP_FILE), 1000);
  await expect(loadCity(settings, [])).rejects.toThrow(/city\.map is damaged/);
});

test('a route does not wait behind tiles and searches', async () => {
  const { source, settings } = await installation();
  await runCity(source, { bbox: '107.4,11.4,107.6,11.6' });
  const city = await loadCity(settings, []);
  let answered = 0;
  const others = Array.from({ length: 1000 }, async () => {
    await Promise.all([city.tile({ z: 10, x: 817, y: 479 }), city.searchPlaces('cho hoa sen')]);
    answered++;
  });
  await city.route(at(0, 0), at(400, 10));
  expect(answered).toBeLessThan(others.length);
  await Promise.all(others);
});

test('a map from the first release keeps its routes and search, until it is loaded again', async () => {
  const { source, dataDir, settings } = await installation();
  await copyFile(new URL('../city/testing/sampleTown.format4.map', import.meta.url), join(dataDir, MAP_FILE));
  await importIfNew(settings, []);
  const city = await loadCity(settings, []);
  expect(printed.join()).toContain('Run "errand city" again');
  expect(await city.route(at(0, 1000), at(1000, 0))).toMatchObject({ distanceM: 2000, approximate: false });
  const first = async (text: string) => (await city.searchPlaces(text)).items[0];
  expect(await first('Lầu 2, 101 le loi q1')).toMatchObject({ name: '101 Lê Lợi', precision: 'exact' });
  expect(await first('12 le loi q1')).toMatchObject({ name: '12 Lê Lợi', precision: 'estimated' });
  expect((await Promise.all(['cho hoa sen', 'cmt8'].map(first))).map(({ name }) => name)).toEqual([
    'Chợ Hoa Sen',
    'Cách Mạng Tháng Tám',
  ]);
  expect((await city.tile({ z: 10, x: 817, y: 479 })).length).toBeGreaterThan(0);

  printed = [];
  await runCity(source, { bbox: '107.4,11.4,107.6,11.6' });
  expect(printed.join()).not.toContain('Run "errand city" again');
});

test('a map of another format is compiled again from the source beside it', async () => {
  const { source, dataDir, settings } = await installation();
  await runCity(source, { bbox: '107.4,11.4,107.6,11.6' });
  const path = join(dataDir, MAP_FILE);
  const compiled = await readFile(path);
  await rm(source);
  await writeFile(path, Buffer.from(compiled).fill('errand-map 0', 0, 12));
  await importIfNew(settings, []);
  const city = await loadCity(settings, []);
  expect(await city.route(at(0, 1000), at(1000, 0))).toMatchObject({ distanceM: 2000, approximate: false });
  expect((await city.searchPlaces('101 le loi')).items[0].precision).toBe('exact');
});

test.each(['11.4,107.4,11.6,107.6', '107.6,11.4,107.4,11.6', '1,2,3', 'saigon', ''])(
  '--bbox "%s" is explained',
  async (bbox) => {
    const { source } = await installation();
    await expect(runCity(source, { bbox })).rejects.toThrow('west,south,east,north in degrees');
  },
);
