import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { createBirpc } from 'birpc';
import { CITY_THREAD } from '../programFiles';
import type { City, CityService } from '../ports/city';

/** Searches leave little behind, and the default would hold tens of megabytes for it. */
const YOUNG_HEAP_MB = 12;

/**
 * Opens the folder's compiled map on a thread of its own, so that a route or a place search holds up no other
 * request. An error that ends the thread ends the process too.
 */
export async function openCityThread(dataDir: string): Promise<CityService> {
  const thread = new Worker(CITY_THREAD, {
    workerData: dataDir,
    resourceLimits: { maxYoungGenerationSizeMb: YOUNG_HEAP_MB },
  });
  await once(thread, 'message');
  const { route, distances, searchPlaces, reverse, tile } = createBirpc<City>(
    {},
    {
      post: (question) => thread.postMessage(question),
      on: (listener) => thread.on('message', listener),
      timeout: -1,
    },
  );
  return { hasStreets: true, route, distances, searchPlaces, reverse, tile };
}
