import { randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Database } from '../db/database';
import { WRITE_REFUSED } from '../db/unavailable';
import { randomToken } from '../secrets';

const PROBE_KEY = 'health';
const PROBE_EVERY_MS = 1000;
/** A probe that waits behind another writer says nothing yet, so the last verdict stands. */
const PROBE_WAIT_MS = 500;
/** A nearly full disk still takes a small write. This is more than an order or a photo needs. */
const ROOMY_BYTES = 512 * 1024;

/** Returns a check that the database answers reads and takes writes. However often it is called, it seldom writes. */
export function watchHealth(db: Database): () => Promise<boolean> {
  let takesWrites = true;
  let probing: Promise<void> | undefined;
  let probedAt = -Infinity;
  db.signals.listen(WRITE_REFUSED, () => {
    takesWrites = false;
    probedAt = -Infinity;
  });

  function store(value: string): Promise<unknown> {
    return db.transact(({ sql }) =>
      sql
        .insertInto('meta')
        .values({ key: PROBE_KEY, value })
        .onConflict((conflict) => conflict.column('key').doUpdateSet({ value }))
        .execute(),
    );
  }

  async function probe(): Promise<void> {
    try {
      if (!takesWrites) await store(randomBytes(ROOMY_BYTES / 2).toString('hex'));
      await store(randomToken());
      takesWrites = true;
    } catch {
      takesWrites = false;
    }
    probedAt = performance.now();
    probing = undefined;
  }

  return async () => {
    await db.read.selectFrom('meta').select('key').limit(1).execute();
    if (performance.now() - probedAt >= PROBE_EVERY_MS) probing ??= probe();
    if (probing) await Promise.race([probing, sleep(PROBE_WAIT_MS, undefined, { ref: false })]);
    return takesWrites;
  };
}
