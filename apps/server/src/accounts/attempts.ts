import type { Change } from '../db/commit';

export interface Allowance {
  most: number;
  perMs: number;
}

/** Counts an attempt in the database, where every process sees it. False once the allowance is used up. */
export async function allowAttempt(
  { sql, now }: Change,
  key: string,
  { most, perMs }: Allowance,
): Promise<boolean> {
  await sql.deleteFrom('attempts').where('key', '=', key).where('resetAt', '<=', now).execute();
  const { count } = await sql
    .insertInto('attempts')
    .values({ key, count: 1, resetAt: now + perMs })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet((eb) => ({ count: eb('attempts.count', '+', 1) })),
    )
    .returning('count')
    .executeTakeFirstOrThrow();
  return count <= most;
}
