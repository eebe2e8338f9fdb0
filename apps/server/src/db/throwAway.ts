import { randomBytes } from 'node:crypto';
import pg from 'pg';
import type { Database } from './database';
import { openPostgres } from './postgres';
import { openSqlite } from './sqlite';

async function runOn(url: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A new, empty database on that PostgreSQL server. Its commits do not wait for the disk. */
export async function createThrowAway(serverUrl: string): Promise<{ url: string; drop(): Promise<void> }> {
  const name = `errand_throwaway_${randomBytes(8).toString('hex')}`;
  await runOn(serverUrl, `create database ${name}`);
  await runOn(serverUrl, `alter database ${name} set synchronous_commit = off`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return { url: url.href, drop: () => runOn(serverUrl, `drop database ${name} with (force)`) };
}

/** A database that is gone once closed: in memory, or on the PostgreSQL server given. */
export async function openThrowAway(serverUrl: string | undefined): Promise<Database> {
  if (!serverUrl) return openSqlite(':memory:');
  const { url, drop } = await createThrowAway(serverUrl);
  const db = await openPostgres(url);
  return { ...db, close: () => db.close().finally(drop) };
}
