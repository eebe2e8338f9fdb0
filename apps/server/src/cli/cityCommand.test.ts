import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { MAP_FILE } from '../city/mapFile';
import { sampleTown } from '../city/testing/sampleTown';
import { at } from '../city/testing/tinyExtract';
import { cityAtStart, loadCity } from './cityCommand';

function area(name: string, eastM: number) {
  const corners = [at(0, 0), at(eastM, 0), at(eastM, 1000)];
  return { name, polygon: corners.map(({ lat, lng }): [number, number] => [lat, lng]) };
}

test('a start without a map gives the command that adds streets', async () => {
  const { dataDir } = await sampleTown().save();
  const { city, notes } = await cityAtStart(undefined, { dataDir, areas: [] });
  expect(city.hasStreets).toBe(false);
  expect(notes.join('\n')).toMatch(/errand city https:\S+\.osm\.pbf/);
});

test('CITY_OSM_FILE is compiled at the first start only', async () => {
  const { source, dataDir } = await sampleTown().save();
  const start = async () => {
    expect((await cityAtStart(source, { dataDir, areas: [area('Centre', 1000)] })).city.hasStreets).toBe(
      true,
    );
    return (await stat(join(dataDir, MAP_FILE))).ino;
  };
  expect(await start()).toBe(await start());
});

test('an area that has outgrown the map is named', async () => {
  const { source, dataDir } = await sampleTown().save();
  expect(
    (await loadCity(source, undefined, { dataDir, areas: [area('Centre', 1000)] })).join(),
  ).not.toContain('outgrown');
  const { notes } = await cityAtStart(undefined, {
    dataDir,
    areas: [area('Centre', 1000), area('East', 9000)],
  });
  expect(notes.filter((note) => note.includes('outgrown'))).toEqual([expect.stringContaining('"East"')]);
});

test('--bbox replaces the areas, and a wrong one is explained', async () => {
  const { source, dataDir } = await sampleTown().save();
  const load = (bbox: string) => loadCity(source, bbox, { dataDir, areas: [] });
  expect((await load('107.4, 11.4, 107.6, 11.6'))[0]).toMatch(/^Map: 5 km of roads/);
  for (const bbox of ['11.4,107.4,11.6,107.6', '107.6,11.4,107.4,11.6', '1,2,3', 'saigon', '']) {
    await expect(load(bbox)).rejects.toThrow('west,south,east,north in degrees');
  }
});
