import type { ServiceArea } from '@errand/core';
import cliProgress from 'cli-progress';
import type { City } from '../city/city';
import { areasOffMap, bboxOfAreas, parseBbox } from '../city/coverage';
import { importCity, isImported, type ImportRequest } from '../city/import/importCity';
import { readMapSummary, type MapSummary } from '../city/mapFile';
import { openCity } from '../city/openCity';

const ADD_STREETS = 'npx errand city https://download.geofabrik.de/asia/vietnam-latest.osm.pbf';

interface Installation {
  dataDir: string;
  areas: Pick<ServiceArea, 'name' | 'polygon'>[];
}

/** `errand city <source> [--bbox]`. Gives the lines to print; a fault in the source or the box is a `CityError`. */
export async function loadCity(
  source: string,
  bbox: string | undefined,
  { dataDir, areas }: Installation,
): Promise<string[]> {
  const summary = await importWithBar({
    source,
    dataDir,
    bbox: bbox === undefined ? bboxOfAreas(areas) : parseBbox(bbox),
  });
  return [...describeMap(summary, areas), 'A server that is running uses the new map once it restarts.'];
}

/** Opens the city at a server's start, first compiling CITY_OSM_FILE unless that is done. `notes` are for the start-up text. */
export async function cityAtStart(
  osmFile: string | undefined,
  { dataDir, areas }: Installation,
): Promise<{ city: City; notes: string[] }> {
  if (osmFile) {
    const request = { source: osmFile, dataDir, bbox: bboxOfAreas(areas) };
    if (!(await isImported(request))) await importWithBar(request);
  }
  const city = await openCity(dataDir);
  const summary = await readMapSummary(dataDir);
  const noStreets = [
    'No street map yet, so distances are straight lines × 1.3. To add streets:',
    `  ${ADD_STREETS}`,
  ];
  return { city, notes: summary ? describeMap(summary, areas) : noStreets };
}

function describeMap(summary: MapSummary, areas: Installation['areas']): string[] {
  const [roadKm, places] = [summary.roadKm, summary.places].map((count) => count.toLocaleString('en'));
  return [
    `Map: ${roadKm} km of roads and ${places} places. © OpenStreetMap contributors`,
    ...areasOffMap(areas, summary).map(
      ({ name }) =>
        `The area "${name}" has outgrown the map, and distances beyond the map's edge are straight lines × 1.3. Run "errand city" with an extract that covers it.`,
    ),
  ];
}

async function importWithBar(request: ImportRequest): Promise<MapSummary> {
  const bar = new cliProgress.SingleBar(
    { format: 'Loading the map {bar} {percentage}%  {stage}', barsize: 24, noTTYOutput: true },
    cliProgress.Presets.shades_classic,
  );
  bar.start(1, 0, { stage: '' });
  try {
    return await importCity({
      ...request,
      onProgress(share, stage) {
        bar.update(share, { stage });
        // Compiling holds the thread, so the bar's own timer would not get a turn.
        if (!stage.startsWith('Reading')) bar.render();
      },
    });
  } finally {
    bar.stop();
  }
}
