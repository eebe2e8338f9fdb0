import type { ServiceArea } from '@errand/core';
import type { City } from '../city/city';
import { bboxOfAreas } from '../city/coverage';
import { isImported } from '../city/import/importCity';
import { readMapSummary } from '../city/mapFile';
import { openCity } from '../city/openCity';
import { describeMap, importWithBar } from './cityCommand';
import { prepareDataDir } from './installation';
import type { Settings } from './settings';

/** The city in DATA_DIR, after compiling CITY_OSM_FILE for these areas if it is new. */
export async function loadCity(
  { CITY_OSM_FILE: source, DATA_DIR: dataDir }: Settings,
  areas: Pick<ServiceArea, 'name' | 'polygon'>[],
): Promise<City> {
  if (source) {
    const request = { source, dataDir, bbox: bboxOfAreas(areas) };
    await prepareDataDir(dataDir);
    if (!(await isImported(request))) await importWithBar(request);
  }
  const city = await openCity(dataDir);
  console.error(describeMap(await readMapSummary(dataDir), areas));
  return city;
}
