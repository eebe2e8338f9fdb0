import { onTestFinished } from 'vitest';
import { openPostgres } from '../db/postgres';
import { openSqlite } from '../db/sqlite';
import { createThrowAway } from '../db/throwAway';

export const postgresUrl = process.env.TEST_DATABASE_URL;

/** The URL of an empty PostgreSQL database, dropped after the test. */
export async function emptyPostgres() {
  const { url, drop } = await createThrowAway(postgresUrl!);
  onTestFinished(drop);
  return url;
}

/** PostgreSQL when TEST_DATABASE_URL is set, else SQLite. */
export async function testDatabase() {
  const db = await (postgresUrl ? openPostgres(await emptyPostgres()) : openSqlite(':memory:'));
  onTestFinished(() => db.close());
  return db;
}
