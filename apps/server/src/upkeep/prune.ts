import { TIMINGS } from '@errand/core';
import type { DeleteResult, Kysely } from 'kysely';
import { commit } from '../db/commit';
import type { Tables } from '../db/tables';
import type { TimerHandler } from '../db/timers';
import type { Services } from '../services';

const PRUNE_EVERY_MS = 10 * 60_000;
const EVENTS_KEPT_MS = 30 * TIMINGS.dayMs;
const ROWS_AT_ONCE = 2000;
const PHOTOS_AT_ONCE = 100;

/** After a long stop there is much of these. It goes a little at a time, so that no statement holds others up or times out. */
const BULKY: ((sql: Kysely<Tables>, now: number) => Promise<DeleteResult>)[] = [
  (sql, now) => {
    const old = sql
      .selectFrom('idempotencyKeys')
      .select('key')
      .where('createdAt', '<', now - TIMINGS.idempotencyMs);
    return sql.deleteFrom('idempotencyKeys').where('key', 'in', old.limit(ROWS_AT_ONCE)).executeTakeFirst();
  },
  (sql, now) => {
    const old = sql
      .selectFrom('events')
      .select(['userId', 'seq'])
      .where('at', '<', now - EVENTS_KEPT_MS);
    return sql
      .deleteFrom('events')
      .where((eb) =>
        eb(eb.refTuple('userId', 'seq'), 'in', old.limit(ROWS_AT_ONCE).$asTuple('userId', 'seq')),
      )
      .executeTakeFirst();
  },
  (sql, now) => {
    const old = sql
      .selectFrom('photos')
      .select('id')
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
      );
    return sql.deleteFrom('photos').where('id', 'in', old.limit(PHOTOS_AT_ONCE)).executeTakeFirst();
  },
];

/** Removes what is no longer needed. Each statement commits alone, so that it holds no lock while waiting for another. */
export async function prune({ db, clock, closing }: Services): Promise<void> {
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
        .updateTable('couriers')
        .set({ lat: null, lng: null, positionAt: null, reported: 0 })
        .where('jobId', 'is', null)
        .where('positionAt', '<', now - TIMINGS.dayMs)
        .execute(),
  ];
  for (const removal of removals) await db.transact(removal);
  for (const removeSome of BULKY) {
    while (!closing.aborted && (await db.transact(({ sql }) => removeSome(sql, now))).numDeletedRows > 0);
  }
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
