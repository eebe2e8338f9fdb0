import type { ServiceArea } from '@errand/core';
import cliProgress from 'cli-progress';
import { activeAreas } from '../areas/areas';
import { areasOffMap, bboxOfAreas, parseBbox } from '../city/coverage';
import { importCity, type ImportRequest } from '../city/import/importCity';
import type { MapSummary } from '../city/mapFile';
import { openDatabase, prepareDataDir } from './installation';
import { readSettings } from './settings';

const ADD_STREETS = 'npx errand city https://download.geofabrik.de/asia/vietnam-latest.osm.pbf';

export async function runCity(source: string, options: { bbox?: string }): Promise<void> {
  const settings = readSettings();
  const askedFor = options.bbox === undefined ? undefined : parseBbox(options.bbox);
  await prepareDataDir(settings.DATA_DIR);
  const db = await openDatabase(settings);
  const areas = await activeAreas(db.read).finally(() => db.close());
  const summary = await importWithBar({
    source,
    dataDir: settings.DATA_DIR,
    bbox: askedFor ?? bboxOfAreas(areas),
  });
  console.log(describeMap(summary, areas));
  console.log('A server that is running uses the new map once it restarts.');
}

/** What the map holds and which areas have outgrown it, or how to get one. */
export function describeMap(
  summary: MapSummary | undefined,
  areas: Pick<ServiceArea, 'name' | 'polygon'>[],
): string {
  if (!summary)
    return `No street map yet, so distances are straight lines × 1.3. To add streets:\n  ${ADD_STREETS}`;
  const [roadKm, places] = [summary.roadKm, summary.places].map((count) => count.toLocaleString('en'));
  return [
    `Map: ${roadKm} km of roads and ${places} places. © OpenStreetMap contributors`,
    ...areasOffMap(areas, summary).map(
      ({ name }) =>
        `The area "${name}" has outgrown the map, and distances beyond the map's edge are straight lines × 1.3. Run "errand city" with an extract that covers it.`,
    ),
  ].join('\n');
}

export async function importWithBar(request: ImportRequest): Promise<MapSummary> {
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
