import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { onTestFinished } from 'vitest';
import { openPostgres } from '../db/postgres';
import { openSqlite } from '../db/sqlite';

export const postgresUrl = process.env.TEST_DATABASE_URL;

async function administer(statement: string) {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** The URL of an empty PostgreSQL database, dropped after the test. */
export async function emptyPostgres() {
  const name = `errand_test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  await administer(`alter database ${name} set synchronous_commit = off`);
  onTestFinished(() => administer(`drop database ${name} with (force)`));
  const url = new URL(postgresUrl!);
  url.pathname = name;
  return url.href;
}

/** PostgreSQL when TEST_DATABASE_URL is set, else SQLite. */
export async function testDatabase() {
  const db = await (postgresUrl ? openPostgres(await emptyPostgres()) : openSqlite(':memory:'));
  onTestFinished(() => db.close());
  return db;
}
