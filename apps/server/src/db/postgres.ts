import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Database, Transaction } from './database';
import { migrate } from './migrate';
import { pipelineOver } from './postgresDriver';
import { relaySignals } from './postgresSignals';
import { shareCompiled, withHint } from './prepared';
import { Signals } from './signals';
import type { Tables } from './tables';
import { DatabaseUnavailable, WRITE_REFUSED } from './unavailable';

/** Together they stay under the 15 s for which the app waits. */
const PATIENCE = { connectionTimeoutMillis: 5000, query_timeout: 8000 };

// Every bigint of ours is a time, a count or an amount, far below 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

// A lost connection also fails its query, which is where it is reported. Unheard, it would end the process.
function ignore(): void {}

function connectionPool(url: string, options: pg.PoolConfig): pg.Pool {
  return new pg.Pool({ connectionString: url, keepAlive: true, ...options })
    .on('error', ignore)
    .on('connect', (client) => client.on('error', ignore));
}

/** For migrating and copying, whose statements may take any time. */
export function connectPatiently(url: string): Kysely<Tables> {
  const pool = connectionPool(url, { connectionTimeoutMillis: 10_000 });
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}

/** A pooler greets its clients with a process id of its own, and may run each statement on another connection. */
async function isDirect(pool: pg.Pool): Promise<boolean> {
  const client = (await pool.connect()) as pg.PoolClient & { processID: number };
  const { rows } = await client
    .query<{ pid: number }>('select pg_backend_pid() as pid')
    .finally(() => client.release());
  return rows[0]?.pid === client.processID;
}

export async function openPostgres(url: string, patience = PATIENCE): Promise<Database> {
  const migrating = connectPatiently(url);
  await migrate(migrating, 'postgres').finally(() => migrating.destroy());
  const pool = connectionPool(url, { ...patience, pipeline: true });
  const pipeline = pipelineOver(pool, { keepsStatements: await isDirect(pool) });
  const signals = new Signals();
  const relay = await relaySignals(pool, signals);

  async function transact<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    const topics = new Set<string>();
    try {
      const result = await pipeline.transact((inner) =>
        work({
          sql: shareCompiled(inner, pipeline.read),
          // The weaker lock lets other transactions' foreign keys refer to the row meanwhile.
          lock: async (rows) =>
            void (await inner.executeQuery(withHint(rows().forNoKeyUpdate().compile(), 'unawaited'))),
          signal: (topic) => topics.add(topic),
        }),
      );
      relay.spread(topics);
      return result;
    } catch (error) {
      if (error instanceof DatabaseUnavailable && error.refusesWrites) signals.wake([WRITE_REFUSED]);
      throw error;
    }
  }

  async function close(): Promise<void> {
    await relay.stop();
    await pool.end();
  }

  return { dialect: 'postgres', read: pipeline.read, transact, signals, close };
}
