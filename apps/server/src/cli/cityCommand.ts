import cliProgress from 'cli-progress';
import { activeAreas } from '../areas/areas';
import { bboxOfAreas, parseBbox } from '../city/coverage';
import { importCity, recompileCity } from '../city/import/importCity';
import type { ImportRequest } from '../city/import/source';
import type { MapSummary } from '../city/mapFile';
import { describeMap } from './describeMap';
import { openDatabase, prepareDataDir } from './installation';
import { readSettings } from './settings';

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

/** With only a folder, it compiles the source that is kept there. */
export async function importWithBar(request: ImportRequest | { dataDir: string }): Promise<MapSummary> {
  const bar = new cliProgress.SingleBar(
    { format: 'Loading the map {bar} {percentage}%  {stage}', barsize: 24, noTTYOutput: true },
    cliProgress.Presets.shades_classic,
  );
  bar.start(1, 0, { stage: '' });
  const onProgress = (share: number, stage: string): void => {
    bar.update(share, { stage });
    // Compiling holds the thread, so the bar's own timer would not get a turn.
    if (!stage.startsWith('Reading')) bar.render();
  };
  try {
    return await ('source' in request
      ? importCity({ ...request, onProgress })
      : recompileCity({ ...request, onProgress }));
  } finally {
    bar.stop();
  }
}
