import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import type { Database, Transaction } from './database';
import { migrate } from './migrate';
import { Signals } from './signals';
import { cachedPrepare } from './sqliteStatements';
import type { Tables } from './tables';
import { DatabaseUnavailable, WRITE_REFUSED } from './unavailable';

const CACHED_KB = 48_000;
const MOST_PER_COMMIT = 64;
/** How long a write waits for another process's lock. A proxy waits 30 s for its answer. */
const LOCK_WAIT_MS = 25_000;
const LOCK_RETRY_MS = 10;
const REFUSES_WRITES = /^SQLITE_(FULL|IOERR|READONLY)/;

interface Write {
  askedAt: number;
  work(transaction: Transaction): Promise<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

function hasCode(error: unknown, code: RegExp): error is Error {
  return error instanceof Sqlite.SqliteError && code.test(error.code);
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
  // SQLite's own waiting would stop the whole process, reads and pages included.
  file.pragma('busy_timeout = 0');
  const prepare = cachedPrepare(file);
  const sql = new Kysely<Tables>({
    dialect: new SqliteDialect({ database: { prepare, close: (): void => void file.close() } }),
  });
  const signals = new Signals();
  const waiting: Write[] = [];

  function fail(write: Write, error: unknown): void {
    if (!hasCode(error, REFUSES_WRITES)) return write.reject(error);
    signals.wake([WRITE_REFUSED]);
    write.reject(new DatabaseUnavailable(error, true));
  }

  /** False while another process holds the write lock. Those who cannot wait for it, or for anything else, fail. */
  function begin(): boolean {
    try {
      prepare('BEGIN IMMEDIATE').run([]);
      return true;
    } catch (error) {
      if (!hasCode(error, /^SQLITE_BUSY/)) for (const write of waiting.splice(0)) fail(write, error);
      while (waiting[0] && performance.now() - waiting[0].askedAt > LOCK_WAIT_MS)
        waiting.shift()?.reject(new DatabaseUnavailable(error as Error));
      return false;
    }
  }

  async function attempt(write: Write): Promise<() => void> {
    const topics = new Set<string>();
    prepare('SAVEPOINT work').run([]);
    try {
      const result = await write.work({
        sql,
        lock: async () => undefined,
        signal: (topic) => topics.add(topic),
      });
      prepare('RELEASE work').run([]);
      return () => {
        write.resolve(result);
        signals.wake(topics);
      };
    } catch (error) {
      // A full disk ends the whole transaction, and with it the batch.
      if (!file.inTransaction) throw error;
      file.exec('ROLLBACK TO work; RELEASE work');
      return () => fail(write, error);
    }
  }

  async function commitBatch(): Promise<void> {
    if (!begin()) {
      if (waiting.length > 0) setTimeout(commitBatch, LOCK_RETRY_MS);
      return;
    }
    const batch = waiting.splice(0, MOST_PER_COMMIT);
    if (waiting.length > 0) setImmediate(commitBatch);
    try {
      const answers = [];
      for (const write of batch) answers.push(await attempt(write));
      prepare('COMMIT').run([]);
      for (const answer of answers) answer();
    } catch (error) {
      if (file.inTransaction) file.exec('ROLLBACK');
      for (const write of batch) fail(write, error);
    }
  }

  function transact<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      if (file.inTransaction) throw new Error('A transaction was started inside another.');
      if (waiting.push({ askedAt: performance.now(), work, resolve, reject }) === 1)
        setImmediate(commitBatch);
    });
  }

  async function close(): Promise<void> {
    if (waiting.length > 0) await transact(async () => undefined);
    file.close();
  }

  // Kysely runs SQLite's migrations outside a transaction unless it finds itself in one.
  const forMigrating = new Kysely<Tables>({ dialect: new SqliteDialect({ database: file }) });
  await transact(() => migrate(forMigrating, 'sqlite')).catch(async (error: unknown) => {
    await close();
    throw error;
  });
  return { dialect: 'sqlite', read: sql, transact, signals, close };
}
