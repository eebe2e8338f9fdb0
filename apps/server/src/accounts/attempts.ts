import type { RefusalCode } from '@errand/core';
import type { Change } from '../db/commit';
import { Refusal } from '../http/refusal';

export interface Allowance {
  key: string;
  most: number;
  perMs: number;
  refusal: RefusalCode;
}

/** Counts an attempt in the database, where every process sees it. Past the allowance it says how long to wait. */
export async function countAttempt(
  { sql, now }: Change,
  { key, most, perMs, refusal }: Allowance,
): Promise<void> {
  await sql
    .deleteFrom('attempts')
    .where('key', '=', key)
    .where((eb) => eb.or([eb('resetAt', '<=', now), eb('count', '<=', 0)]))
    .execute();
  const { count, resetAt } = await sql
    .insertInto('attempts')
    .values({ key, count: 1, resetAt: now + perMs })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet((eb) => ({ count: eb('attempts.count', '+', 1) })),
    )
    .returning(['count', 'resetAt'])
    .executeTakeFirstOrThrow();
  if (count > most) throw new Refusal(refusal, { retryAfterS: Math.ceil((resetAt - now) / 1000) });
}

export async function uncountAttempt({ sql }: Change, { key }: Allowance): Promise<void> {
  await sql
    .updateTable('attempts')
    .set((eb) => ({ count: eb('count', '-', 1) }))
    .where('key', '=', key)
    .execute();
}
