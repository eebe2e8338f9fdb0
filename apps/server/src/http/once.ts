import type { FastifyRequest } from 'fastify';
import type { Reader } from '../db/database';
import { isDuplicateIn } from '../db/duplicate';
import { prepared } from '../db/prepared';
import type { Tables } from '../db/tables';
import { commit } from '../db/commit';
import type { Change } from '../db/commit';
import { digest } from '../secrets';
import type { Services } from '../services';
import { Refusal } from './refusal';

const claimKey = prepared((sql, row: Tables['idempotencyKeys']) =>
  sql.insertInto('idempotencyKeys').values(row),
);
const selectKey = prepared((sql, { key }: { key: string }) =>
  sql.selectFrom('idempotencyKeys').selectAll().where('key', '=', key),
);
const keepResult = prepared((sql, { key, result }: { key: string; result: string }) =>
  sql.updateTable('idempotencyKeys').set({ result }).where('key', '=', key),
);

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
  const [first] = await selectKey(reader, { key: storedKey(callerId, route, {}, given) });
  return first && (JSON.parse(first.result) as [Result])[0];
}

const CLOSED = 'closed';

/** Like `committedResult`, and final: if no request with this key was committed, none ever will be. */
export async function closeKey<Result>(
  { sql, now }: Change,
  callerId: string,
  route: string,
  given: string,
): Promise<{ result: Result } | undefined> {
  const key = storedKey(callerId, route, {}, given);
  await sql
    .insertInto('idempotencyKeys')
    .values({ key, bodyHash: CLOSED, result: '[]', createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const [first] = await selectKey(sql, { key });
  return first && first.bodyHash !== CLOSED
    ? { result: (JSON.parse(first.result) as [Result])[0] }
    : undefined;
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
    // A used key fails the transaction, so a new one costs no round trip. PostgreSQL first waits for a twin that is still running.
    await claimKey(sql, { key, bodyHash, result: '[]', createdAt: change.now });
    const result = await work(change);
    if (result !== undefined) await keepResult(sql, { key, result: JSON.stringify([result]) });
    return result;
  }).catch(async (error: unknown) => {
    if (!isDuplicateIn('idempotencyKeys', error)) throw error;
    const [first] = await selectKey(services.db.read, { key });
    if (first?.bodyHash !== bodyHash) throw new Refusal('key_reused');
    return (JSON.parse(first.result) as [Result])[0];
  });
}
