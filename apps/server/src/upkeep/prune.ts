import { TIMINGS } from '@errand/core';
import { commit } from '../db/commit';
import type { TimerHandler } from '../db/timers';
import type { Services } from '../services';

const PRUNE_EVERY_MS = 10 * 60_000;
const EVENTS_KEPT_MS = 30 * TIMINGS.dayMs;

/** Removes what is no longer needed. Each statement commits alone, so that it holds no lock while waiting for another. */
export async function prune({ db, clock }: Services): Promise<void> {
  const now = clock.now();
  const removals: Parameters<typeof db.transact>[0][] = [
    ({ sql }) =>
      sql
        .deleteFrom('signInCodes')
        .where('sentAt', '<=', now - TIMINGS.codeMs)
        .execute(),
    ({ sql }) => sql.deleteFrom('attempts').where('resetAt', '<=', now).execute(),
    ({ sql }) =>
      sql
        .deleteFrom('sessions')
        .where('lastUsedAt', '<=', now - TIMINGS.sessionIdleMs)
        .execute(),
    ({ sql }) =>
      sql
        .deleteFrom('idempotencyKeys')
        .where('createdAt', '<', now - TIMINGS.idempotencyMs)
        .execute(),
    ({ sql }) =>
      sql
        .deleteFrom('events')
        .where('at', '<', now - EVENTS_KEPT_MS)
        .execute(),
    ({ sql }) =>
      sql
        .deleteFrom('photos')
        .where('public', '=', 0)
        .where('createdAt', '<=', now - TIMINGS.photoMs)
        // The photos of an open problem, claim or dispute are its evidence.
        .where(({ not, exists, selectFrom }) =>
          not(
            exists(
              selectFrom('orderPhotos')
                .innerJoin('orders', 'orders.id', 'orderId')
                .select('orderId')
                .whereRef('photoId', '=', 'photos.id')
                .where((eb) => eb.or([eb('flagged', '=', 1), eb('settlementStatus', '=', 'disputed')])),
            ),
          ),
        )
        .execute(),
    ({ sql }) =>
      sql
        .updateTable('couriers')
        .set({ lat: null, lng: null, positionAt: null, reported: 0 })
        .where('jobId', 'is', null)
        .where('positionAt', '<', now - TIMINGS.dayMs)
        .execute(),
  ];
  for (const removal of removals) await db.transact(removal);
}

/** Its one timer is first set by a migration, and then sets itself again. */
export function pruneTimer(services: Services): TimerHandler {
  return {
    kind: 'prune',
    atOnce: 1,
    leaseMs: PRUNE_EVERY_MS,
    async run(key): Promise<void> {
      await prune(services);
      await commit(services, async (change) => change.setTimer('prune', key, change.now + PRUNE_EVERY_MS));
    },
  };
}
