import type { ServiceArea } from '@errand/core';
import type { CityService } from '../ports/city';
import { bboxOfAreas } from '../city/coverage';
import { isImported } from '../city/import/source';
import { hasMap, readMapSummary } from '../city/mapFile';
import { openCityThread } from '../city/openCityThread';
import { describeMap } from './describeMap';
import { prepareDataDir } from './installation';
import type { Settings } from './settings';

type Areas = Pick<ServiceArea, 'name' | 'polygon'>[];

/** Compiles CITY_OSM_FILE for these areas into DATA_DIR, if it is set and new. */
export async function importIfNew(
  { CITY_OSM_FILE: source, DATA_DIR: dataDir }: Settings,
  areas: Areas,
): Promise<void> {
  if (!source) return;
  const request = { source, dataDir, bbox: bboxOfAreas(areas) };
  await prepareDataDir(dataDir);
  if (!(await isImported(request))) await (await import('./cityCommand')).importWithBar(request);
}

/** The map in DATA_DIR, or else the built-in landmarks. */
export async function loadCity({ DATA_DIR: dataDir }: Settings, areas: Areas): Promise<CityService> {
  const city = hasMap(dataDir)
    ? await openCityThread(dataDir)
    : await (await import('../city/openCity')).openCity(undefined);
  console.error(describeMap(await readMapSummary(dataDir), areas));
  return city;
}
