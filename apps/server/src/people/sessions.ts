import { TIMINGS } from '@errand/core';
import { prepared } from '../db/prepared';
import type { Change } from '../db/commit';
import type { Caller } from '../http/api';
import { commitAside } from '../http/aside';
import { digest, randomToken } from '../secrets';
import type { Services } from '../services';

// How stale each "last seen" may get, so that a read seldom has to write.
const SESSION_TOUCH_MS = 60 * 60_000;
const COURIER_TOUCH_MS = 15_000;

function hashOf(authorization: string | undefined): string {
  return digest(authorization?.replace(/^Bearer +/i, '') ?? '');
}

export async function startSession({ sql, now }: Change, userId: string): Promise<string> {
  const token = randomToken();
  await sql
    .insertInto('sessions')
    .values({ tokenHash: digest(token), userId, lastUsedAt: now })
    .execute();
  return token;
}

export async function endSession({ sql }: Change, authorization: string | undefined): Promise<void> {
  await sql.deleteFrom('sessions').where('tokenHash', '=', hashOf(authorization)).execute();
}

const findSession = prepared((sql, { tokenHash }: { tokenHash: string }) =>
  sql
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .leftJoin('couriers', 'couriers.userId', 'users.id')
    .select(['id', 'role', 'lastUsedAt', 'heardAt', 'jobId'])
    .where('tokenHash', '=', tokenHash),
);

/**
 * The role is read afresh on every request, so a revoked one ends at once.
 * `onHeardAgain` runs in the commit that ends a courier's long silence on a job.
 */
export async function identify(
  services: Services,
  authorization: string | undefined,
  onHeardAgain?: (change: Change, jobId: string) => Promise<void>,
): Promise<Caller | undefined> {
  const tokenHash = hashOf(authorization);
  const now = services.clock.now();
  const [session] = await findSession(services.db.read, { tokenHash });
  if (!session || now - session.lastUsedAt >= TIMINGS.sessionIdleMs) return undefined;

  const { id, role, lastUsedAt, heardAt, jobId } = session;
  // A time in the future is from a clock that has since been corrected, and is as stale as an old one.
  const unheardMs = Math.abs(now - (heardAt ?? now));
  if (now - lastUsedAt > SESSION_TOUCH_MS || unheardMs > COURIER_TOUCH_MS) {
    await commitAside(services, tokenHash, async (change) => {
      const { sql } = change;
      if (jobId && unheardMs >= TIMINGS.silentMs) await onHeardAgain?.(change, jobId);
      await sql.updateTable('couriers').set({ heardAt: now }).where('userId', '=', id).execute();
      await sql.updateTable('sessions').set({ lastUsedAt: now }).where('tokenHash', '=', tokenHash).execute();
    });
  }
  return { id, role };
}
