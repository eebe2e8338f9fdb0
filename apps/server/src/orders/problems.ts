import { isCarrying } from '@errand/core';
import type { Problem } from '@errand/core';
import { isoTime, newId } from '../db/values';
import type { Change } from '../db/commit';
import type { Caller } from '../http/api';
import { Refusal } from '../http/refusal';
import { partyOf, requireParty, tell } from './parties';
import type { OrderRecord } from './store';

const PROBLEMS_PER_PERSON = 20;

export async function flagOrder(
  change: Change,
  order: OrderRecord,
  problem: Omit<Problem, 'id' | 'at'>,
): Promise<void> {
  const earlier = order.problems.filter(({ byUserId }) => byUserId === problem.byUserId);
  if (earlier.length >= PROBLEMS_PER_PERSON) throw new Refusal('already_done');
  order.problems.push({ ...problem, id: newId(), at: isoTime(change.now) });
  const operators = await change.sql
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'operator')
    .execute();
  for (const { id } of operators) tell(change, order, id, { kind: 'problem' });
}

export async function reportProblem(
  change: Change,
  order: OrderRecord,
  caller: Caller,
  { reason, cantDeliver }: { reason: string; cantDeliver?: boolean },
): Promise<void> {
  partyOf(order, caller);
  if (cantDeliver) {
    requireParty(order, caller, 'courier');
    if (!isCarrying(order.status)) throw new Refusal('wrong_status', { status: order.status });
    tell(change, order, order.customerId, { kind: 'cant_deliver' });
  }
  await flagOrder(change, order, {
    kind: cantDeliver ? 'cant_deliver' : 'problem',
    byUserId: caller.id,
    reason,
  });
}

export function resolveProblems({ now }: Change, order: OrderRecord): void {
  for (const problem of order.problems) problem.resolvedAt ??= isoTime(now);
}
