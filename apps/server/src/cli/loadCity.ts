import type { ServiceArea } from '@errand/core';
import type { City } from '../city/city';
import { bboxOfAreas } from '../city/coverage';
import { importCity, isImported } from '../city/import/importCity';
import { openCity } from '../city/openCity';
import { prepareDataDir } from './installation';
import type { Settings } from './settings';

/** The city in DATA_DIR, after compiling CITY_OSM_FILE for these areas if it is new. */
export async function loadCity(
  { CITY_OSM_FILE: source, DATA_DIR: dataDir }: Settings,
  areas: Pick<ServiceArea, 'name' | 'polygon'>[],
): Promise<City> {
  if (source && areas.length === 0) {
    console.error('CITY_OSM_FILE is not loaded until there is a service area. Add one, then start again.');
  } else if (source) {
    const request = { source, dataDir, bbox: bboxOfAreas(areas) };
    await prepareDataDir(dataDir);
    if (!(await isImported(request))) {
      console.error('Compiling the map in CITY_OSM_FILE…');
      await importCity(request);
    }
  }
  return openCity(dataDir);
}
