import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import type { Database, Transaction } from './database';
import { migrate } from './migrate';
import { Signals } from './signals';
import type { Tables } from './tables';

const CACHED_STATEMENTS = 1000;
const CACHED_KB = 48_000;
const MOST_PER_COMMIT = 64;

interface Write {
  work(transaction: Transaction): Promise<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

function cachedPrepare(file: Sqlite.Database): (sql: string) => Sqlite.Statement {
  const statements = new Map<string, Sqlite.Statement>();
  return (sql) => {
    const statement = statements.get(sql) ?? file.prepare(sql);
    if (statements.size >= CACHED_STATEMENTS) statements.clear();
    statements.set(sql, statement);
    return statement;
  };
}

/**
 * Transactions that arrive together share one commit, and so one disk sync, each in its own savepoint.
 * A batch awaits nothing but queries, so no read runs between its start and its commit.
 */
export async function openSqlite(path: string): Promise<Database> {
  const file = new Sqlite(path);
  file.pragma('journal_mode = WAL');
  file.pragma('synchronous = FULL');
  file.pragma('temp_store = MEMORY');
  file.pragma(`cache_size = -${CACHED_KB}`);
  // A checkpoint copies each page once however often it changed, so rarer ones cost less, but pause for longer.
  file.pragma('wal_autocheckpoint = 2000');
  const prepare = cachedPrepare(file);
  const sql = new Kysely<Tables>({
    dialect: new SqliteDialect({ database: { prepare, close: (): void => void file.close() } }),
  });
  const signals = new Signals();
  const waiting: Write[] = [];

  async function attempt(write: Write): Promise<() => void> {
    const topics = new Set<string>();
    prepare('SAVEPOINT work').run();
    try {
      const result = await write.work({
        sql,
        lock: async () => undefined,
        signal: (topic) => topics.add(topic),
      });
      prepare('RELEASE work').run();
      return () => {
        write.resolve(result);
        signals.wake(topics);
      };
    } catch (error) {
      // A full disk ends the whole transaction, and with it the batch.
      if (!file.inTransaction) throw error;
      file.exec('ROLLBACK TO work; RELEASE work');
      return () => write.reject(error);
    }
  }

  async function commitBatch(): Promise<void> {
    const batch = waiting.splice(0, MOST_PER_COMMIT);
    if (waiting.length > 0) setImmediate(commitBatch);
    try {
      prepare('BEGIN IMMEDIATE').run();
      const answers = [];
      for (const write of batch) answers.push(await attempt(write));
      prepare('COMMIT').run();
      for (const answer of answers) answer();
    } catch (error) {
      if (file.inTransaction) file.exec('ROLLBACK');
      for (const write of batch) write.reject(error);
    }
  }

  function transact<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      if (file.inTransaction) throw new Error('A transaction was started inside another.');
      if (waiting.push({ work, resolve, reject }) === 1) setImmediate(commitBatch);
    });
  }

  async function close(): Promise<void> {
    if (waiting.length > 0) await transact(async () => undefined);
    file.close();
  }

  // Kysely runs SQLite's migrations outside a transaction unless it finds itself in one.
  await transact(() => migrate(sql, 'sqlite')).catch(async (error: unknown) => {
    await close();
    throw error;
  });
  return { dialect: 'sqlite', read: sql, transact, signals, close };
}
