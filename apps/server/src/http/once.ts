import type { FastifyRequest } from 'fastify';
import type { Reader } from '../db/database';
import { commit } from '../events/change';
import type { Change } from '../events/change';
import { digest } from '../secrets';
import type { Services } from '../services';
import { Refusal } from './refusal';

function storedKey(callerId: string, route: string | undefined, params: unknown, given: unknown): string {
  return digest(JSON.stringify([callerId, route, params, given]));
}

/** What the caller's earlier request to a route without parameters gave, if it was committed. */
export async function committedResult<Result>(
  reader: Reader,
  callerId: string,
  route: string,
  given: string,
): Promise<Result | undefined> {
  const first = await reader
    .selectFrom('idempotencyKeys')
    .select('result')
    .where('key', '=', storedKey(callerId, route, {}, given))
    .executeTakeFirst();
  return first && (JSON.parse(first.result) as [Result])[0];
}

/**
 * Commits a request's work together with its Idempotency-Key. A repeat does nothing and gets the first result,
 * so the work should return an id for the route to read afresh. `body` is what a repeat must match.
 */
export function commitOnce<Result>(
  services: Services,
  request: FastifyRequest,
  work: (change: Change) => Promise<Result>,
  body: unknown = request.body,
): Promise<Result> {
  const given = request.headers['idempotency-key'];
  if (!given) return commit(services, work);
  const key = storedKey(request.caller.id, request.routeOptions.url, request.params, given);
  const bodyHash = digest(JSON.stringify(body ?? {}));

  return commit(services, async (change) => {
    const { sql } = change;
    // On PostgreSQL this waits for a twin request that is still running.
    const claimed = await sql
      .insertInto('idempotencyKeys')
      .values({ key, bodyHash, result: '[]', createdAt: change.now })
      .onConflict((conflict) => conflict.doNothing())
      .returning('key')
      .executeTakeFirst();
    if (!claimed) {
      const first = await sql
        .selectFrom('idempotencyKeys')
        .selectAll()
        .where('key', '=', key)
        .executeTakeFirstOrThrow();
      if (first.bodyHash !== bodyHash) throw new Refusal('key_reused');
      return (JSON.parse(first.result) as [Result])[0];
    }
    const result = await work(change);
    if (result !== undefined) {
      await sql
        .updateTable('idempotencyKeys')
        .set({ result: JSON.stringify([result]) })
        .where('key', '=', key)
        .execute();
    }
    return result;
  });
}
