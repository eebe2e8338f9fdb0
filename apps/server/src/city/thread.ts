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

/** Does all that a damaged map can fail, and gives what is left to do. */
async function unpack({
  dataDir,
  half,
}: {
  dataDir: string;
  half: keyof Halves;
}): Promise<() => Roads | Places> {
  const { network, unpackGround } = (await readMap(dataDir))!;
  if (half === 'roads') {
    const { openRoads } = await import('./roads/openRoads');
    return () => openRoads(network);
  }
  const { openPlaces } = await import('./openCity');
  const ground = unpackGround();
  return () => openPlaces(ground);
}

const port = parentPort!;
const answers = await unpack(workerData as Parameters<typeof unpack>[0]).then((index) => {
  // The server starts while the indexes are built. A question that comes meanwhile waits in the port.
  port.postMessage('open');
  return index();
});
createBirpc(answers, {
  post: (answer) => port.postMessage(answer),
  on: (listener) => port.on('message', listener),
});
