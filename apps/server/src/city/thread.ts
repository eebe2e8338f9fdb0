// A thread that holds half of the map and answers for it. See openCityThreads.ts.
import { parentPort, workerData } from 'node:worker_threads';
import { createBirpc } from 'birpc';
import type { Roads } from '../ports/city';
import { readMap } from './mapFile';
import type { Places } from './openCity';

export interface Halves {
  roads: Roads;
  places: Places;
}

async function open({ dataDir, half }: { dataDir: string; half: keyof Halves }): Promise<Roads | Places> {
  const map = (await readMap(dataDir))!;
  return half === 'roads'
    ? (await import('./roads/openRoads')).openRoads(map.network)
    : (await import('./openCity')).openPlaces(map.unpackGround());
}

const port = parentPort!;
createBirpc(await open(workerData as Parameters<typeof open>[0]), {
  post: (answer) => port.postMessage(answer),
  on: (listener) => port.on('message', listener),
});
port.postMessage('open');
