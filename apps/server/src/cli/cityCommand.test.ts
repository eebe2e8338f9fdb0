import { stat, truncate } from 'node:fs/promises';
import { join } from 'node:path';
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
  await loadCity(settings, [area('Centre', 1000), area('East', 9000)]);
  expect(printed.join().match(/"\w+" has outgrown/g)).toEqual(['"East" has outgrown']);
});

test("the map's thread gives the map's own answers, and a damaged map is refused by name", async () => {
  const { source, dataDir, settings } = await installation();
  await runCity(source, { bbox: '107.4,11.4,107.6,11.6' });
  const ask = (city) =>
    Promise.all([
      city.hasStreets,
      city.route(at(0, 0), at(400, 10)),
      city.searchPlaces('cho'),
      city.reverse(at(10, 10)),
      city.tile({ z: 10, x: 817, y: 479 }),
    ]);
  const answers = await ask(await loadCity(settings, []));
  expect(answers).toEqual(await ask(await openCity(dataDir)));
  expect(answers.slice(0, 2)).toMatchObject([true, { approximate: false }]);
  expect([answers[2].length, answers[4].length]).not.toContain(0);

  await truncate(join(dataDir, MAP_FILE), 1000);
  await expect(loadCity(settings, [])).rejects.toThrow(/city\.map is damaged/);
});

test.each(['11.4,107.4,11.6,107.6', '107.6,11.4,107.4,11.6', '1,2,3', 'saigon', ''])(
  '--bbox "%s" is explained',
  async (bbox) => {
    const { source } = await installation();
    await expect(runCity(source, { bbox })).rejects.toThrow('west,south,east,north in degrees');
  },
);
