import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { createBirpc, type BirpcReturn } from 'birpc';
import type { CityService } from '../ports/city';
import { CITY_THREAD } from '../programFiles';
import type { Halves } from './thread';

/** Searches leave little behind, and the default would hold tens of megabytes for it. */
const YOUNG_HEAP_MB = 12;

async function openHalf<Half extends keyof Halves>(
  dataDir: string,
  half: Half,
): Promise<BirpcReturn<Halves[Half]>> {
  const thread = new Worker(CITY_THREAD, {
    workerData: { dataDir, half },
    resourceLimits: { maxYoungGenerationSizeMb: YOUNG_HEAP_MB },
  });
  await once(thread, 'message');
  return createBirpc<Halves[Half]>(
    {},
    {
      post: (question) => thread.postMessage(question),
      on: (listener) => thread.on('message', listener),
      timeout: -1,
    },
  );
}

/**
 * Opens the folder's compiled map off the server's thread. The roads have a thread to themselves, so that no
 * search or tile holds up a quote. An error that ends a thread ends the process too.
 */
export async function openCityThreads(dataDir: string): Promise<CityService> {
  const [{ route, distances }, { searchPlaces, reverse, tile }] = await Promise.all([
    openHalf(dataDir, 'roads'),
    openHalf(dataDir, 'places'),
  ]);
  return { hasStreets: true, route, distances, searchPlaces, reverse, tile };
}
