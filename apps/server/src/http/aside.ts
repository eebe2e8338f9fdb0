import { setTimeout as sleep } from 'node:timers/promises';
import { commit } from '../db/commit';
import type { Change } from '../db/commit';
import { DatabaseUnavailable } from '../db/unavailable';
import type { Services } from '../services';

const LONGEST_WAIT_MS = 250;

const running = new WeakMap<Services, Set<string>>();

/**
 * Bookkeeping that a read does on its way, such as "last seen". A full or locked database neither fails the read nor
 * holds it up for long. While one commit under a key is waiting, others under that key are dropped.
 */
export async function commitAside(
  services: Services,
  key: string,
  work: (change: Change) => Promise<unknown>,
): Promise<void> {
  const keys = running.get(services) ?? new Set();
  if (keys.has(key)) return;
  running.set(services, keys.add(key));
  const done = commit(services, work)
    .catch((error: unknown) => {
      if (!(error instanceof DatabaseUnavailable)) services.reportError(error, 'noting a visit');
    })
    .finally(() => keys.delete(key));
  await Promise.race([done, sleep(LONGEST_WAIT_MS, undefined, { ref: false })]);
}
