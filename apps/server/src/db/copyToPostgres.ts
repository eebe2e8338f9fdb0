import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import type { Kysely } from 'kysely';
import { migrate } from './migrate';
import { connectPatiently } from './postgres';
import type { Tables } from './tables';

const BATCH = 500;

/** Each table after those that it refers to. The compiler refuses a list that lacks one. */
const ROWS_PER_INSERT: Record<keyof Tables, number> = {
  meta: BATCH,
  users: BATCH,
  sessions: BATCH,
  signInCodes: BATCH,
  attempts: BATCH,
  addresses: BATCH,
  areas: BATCH,
  suppliers: BATCH,
  products: BATCH,
  orders: BATCH,
  couriers: BATCH,
  orderTerms: BATCH,
  links: BATCH,
  formerJobs: BATCH,
  messages: BATCH,
  ledger: BATCH,
  timers: BATCH,
  charges: BATCH,
  arrivals: BATCH,
  withdrawals: BATCH,
  savedCards: BATCH,
  eventCursors: BATCH,
  events: BATCH,
  notices: BATCH,
  idempotencyKeys: BATCH,
  photos: 20,
  orderPhotos: BATCH,
};

/** Holds the file against every other process, whose later writes the copy would lack. */
function openAlone(path: string): Sqlite.Database {
  const file = new Sqlite(path, { fileMustExist: true, timeout: 1000 });
  try {
    file.pragma('locking_mode = EXCLUSIVE');
    return file.exec('BEGIN EXCLUSIVE');
  } catch (error) {
    file.close();
    if ((error as { code?: string }).code !== 'SQLITE_BUSY') throw error;
    throw new Error(
      'The installation is in use. Stop its server first, or the copy would miss later orders.',
    );
  }
}

async function copyTable(
  source: Sqlite.Database,
  target: Kysely<Tables>,
  table: keyof Tables,
): Promise<number> {
  let copied = 0;
  const batch: Tables[typeof table][] = [];
  async function insertBatch(): Promise<void> {
    copied += batch.length;
    await target.insertInto(table).values(batch.splice(0)).execute();
  }
  for (const row of source.prepare<[], Tables[typeof table]>(`select * from "${table}"`).iterate()) {
    if (batch.push(row) === ROWS_PER_INSERT[table]) await insertBatch();
  }
  if (batch.length > 0) await insertBatch();
  return copied;
}

/** The schema and the rows share one transaction, which a closed connection rolls back. */
async function fill(source: Sqlite.Database, target: Kysely<Tables>): Promise<number> {
  await sql`begin`.execute(target);
  const tables = await target.introspection.getTables({ withInternalKyselyTables: true });
  if (tables.length > 0)
    throw new Error('That PostgreSQL database is not empty. Create a new one for Errand.');
  await migrate(target, 'postgres', { inTransaction: true });
  // A migration sets the first timer, which the source has too.
  await target.deleteFrom('timers').execute();
  let copied = 0;
  for (const table of Object.keys(ROWS_PER_INSERT) as (keyof Tables)[]) {
    copied += await copyTable(source, target, table);
  }
  await sql`analyze`.execute(target);
  await sql`commit`.execute(target);
  return copied;
}

/** Copies a fully migrated SQLite file into an empty database, all or nothing. Returns the number of rows. */
export async function copyToPostgres(path: string, url: string): Promise<number> {
  const source = openAlone(path);
  const target = connectPatiently(url);
  try {
    return await target.connection().execute((connection) => fill(source, connection));
  } finally {
    source.close();
    await target.destroy();
  }
}
