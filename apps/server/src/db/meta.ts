import type { Database } from './database';

/** The value stored under a key: `initial`, if this is the first time that any process has asked. */
export function firstValueOf(db: Database, key: string, initial: string): Promise<string> {
  return db.transact(async ({ sql }) => {
    await sql
      .insertInto('meta')
      .values({ key, value: initial })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    const row = await sql.selectFrom('meta').select('value').where('key', '=', key).executeTakeFirstOrThrow();
    return row.value;
  });
}
