import type { ServiceArea } from '@errand/core';
import type { CityService } from '../ports/city';
import { bboxOfAreas, reachOf } from '../city/coverage';
import { hasKeptSource } from '../city/import/keptSource';
import { isImported } from '../city/import/source';
import { hasMap, readMapSummary } from '../city/mapFile';
import { openCityThreads } from '../city/openCityThreads';
import { describeMap } from './describeMap';
import { prepareDataDir } from './installation';
import type { Settings } from './settings';

type Areas = Pick<ServiceArea, 'name' | 'polygon'>[];

/** Compiles into DATA_DIR what is due: a map of another format from its kept source, and CITY_OSM_FILE if it is new. */
export async function importIfNew(
  { CITY_OSM_FILE: source, DATA_DIR: dataDir }: Settings,
  areas: Areas,
): Promise<void> {
  if (hasMap(dataDir) && hasKeptSource(dataDir) && !(await readMapSummary(dataDir))) {
    await (await import('./cityCommand')).importWithBar({ dataDir });
  }
  if (!source) return;
  const request = { source, dataDir, bbox: bboxOfAreas(areas) };
  await prepareDataDir(dataDir);
  if (!(await isImported(request))) await (await import('./cityCommand')).importWithBar(request);
}

/** The map in DATA_DIR, or else the built-in landmarks. */
export async function loadCity({ DATA_DIR: dataDir }: Settings, areas: Areas): Promise<CityService> {
  const city = hasMap(dataDir)
    ? await openCityThreads(dataDir)
    : await (await import('../city/openCity')).openCity(undefined);
  const summary = await readMapSummary(dataDir);
  console.error(describeMap(summary, areas));
  return { ...city, reach: summary && reachOf(summary) };
}
