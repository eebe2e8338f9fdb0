import cliProgress from 'cli-progress';
import { activeAreas } from '../areas/areas';
import { bboxOfAreas, parseBbox } from '../city/coverage';
import { importCity } from '../city/import/importCity';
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
