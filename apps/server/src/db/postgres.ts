import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import type { Database, Transaction } from './database';
import { migrate } from './migrate';
import { Signals } from './signals';
import type { Tables } from './tables';

const CHANNEL = 'errand';
const RELISTEN_MS = 500;

// Every bigint of ours is a time, a count or an amount, far below 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

// A lost connection also fails its query, which is where it is reported. Unheard, it would end the process.
function ignore(): void {}

/** Keeps one connection listening for every process's signals. Returns the function that stops it. */
async function relaySignals(connection: pg.ClientConfig, signals: Signals): Promise<() => Promise<void>> {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let stopped = false;

  async function listen(): Promise<void> {
    const next = (client = new pg.Client(connection));
    next.on('error', ignore);
    next.on('notification', ({ payload }) => signals.wake(JSON.parse(payload ?? '[]') as string[]));
    next.once('end', () => {
      if (!stopped) retry = setTimeout(listen, RELISTEN_MS);
    });
    try {
      await next.connect();
      await next.query(`LISTEN ${CHANNEL}`);
      // Whatever was signalled while nobody listened.
      signals.wakeAll();
    } catch {
      await next.end();
    }
  }

  await listen();
  return async () => {
    stopped = true;
    clearTimeout(retry);
    await client.end();
  };
}

export function connectionPool(url: string): pg.Pool {
  return new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    // A server that vanishes in mid-transaction must not keep its customers' rows locked.
    idle_in_transaction_session_timeout: 60_000,
  })
    .on('error', ignore)
    .on('connect', (client) => client.on('error', ignore));
}

export async function openPostgres(url: string): Promise<Database> {
  const pool = connectionPool(url);
  const kysely = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  await migrate(kysely, 'postgres').catch(async (error: unknown) => {
    await kysely.destroy();
    throw error;
  });
  const signals = new Signals();
  const stopRelay = await relaySignals(pool.options, signals);

  function transact<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    return kysely.transaction().execute(async (inner) => {
      const topics = new Set<string>();
      const result = await work({
        sql: inner,
        // The weaker lock lets other transactions' foreign keys refer to the row meanwhile.
        lock: async (rows) => void (await rows().forNoKeyUpdate().execute()),
        signal: (topic) => topics.add(topic),
      });
      if (topics.size > 0)
        await sql`select pg_notify(${CHANNEL}, ${JSON.stringify([...topics])})`.execute(inner);
      return result;
    });
  }

  async function close(): Promise<void> {
    await stopRelay();
    await kysely.destroy();
  }

  return { dialect: 'postgres', read: kysely, transact, signals, close };
}
