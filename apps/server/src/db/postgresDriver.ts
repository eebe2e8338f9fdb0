import { Kysely, PostgresAdapter, PostgresIntrospector, PostgresQueryCompiler } from 'kysely';
import type { CompiledQuery, DatabaseConnection, Driver, QueryResult } from 'kysely';
import pg from 'pg';
import { hintOf } from './prepared';
import type { Tables } from './tables';
import { DatabaseUnavailable } from './unavailable';

// A server that vanishes in mid-transaction must not keep its customers' rows locked. Set here, and not when
// connecting, because poolers refuse startup parameters that they do not know.
const BEGIN = 'begin; set local idle_in_transaction_session_timeout = 60000';
const MOST_READS_TOGETHER = 32;

/** SQLSTATE classes: connection faults, lack of resources, and shutdowns or cancellations. */
const OUT_OF_SERVICE = /^(08|53|57)/;
/** A full disk, and a read-only standby. */
const REFUSES_WRITES = ['53100', '25006'];

function classified(error: Error): Error {
  if (error instanceof TypeError) return error;
  if (!(error instanceof pg.DatabaseError)) return new DatabaseUnavailable(error);
  const { code = '' } = error;
  if (REFUSES_WRITES.includes(code)) return new DatabaseUnavailable(error, true);
  return OUT_OF_SERVICE.test(code) ? new DatabaseUnavailable(error) : error;
}

type Execute = (query: CompiledQuery) => Promise<QueryResult<unknown>>;

function unsupported(): never {
  throw new Error('Use `transact` for a transaction. A pipelined connection cannot stream.');
}

/** A query builder that leaves connections to `execute`, and so may have several queries on their way at once. */
function builderOver(execute: Execute): Kysely<Tables> {
  const connection = { executeQuery: execute, streamQuery: unsupported } as DatabaseConnection;
  const nothing = async (): Promise<void> => undefined;
  const driver: Driver = {
    ...{ init: nothing, releaseConnection: nothing, destroy: nothing },
    ...{ beginTransaction: unsupported, commitTransaction: unsupported, rollbackTransaction: unsupported },
    acquireConnection: async () => connection,
  };
  return new Kysely({
    dialect: {
      createDriver: () => driver,
      createAdapter: () => new PostgresAdapter(),
      createQueryCompiler: () => new PostgresQueryCompiler(),
      createIntrospector: (db) => new PostgresIntrospector(db),
    },
  });
}

/** One borrowing of a pooled connection. What is sent in one turn leaves in one packet, and runs in that order. */
class Loan {
  firstFailure: Error | undefined;
  private isBroken = false;

  constructor(
    private readonly client: pg.PoolClient,
    private readonly names: Map<string, string> | undefined,
  ) {}

  async send(query: string | pg.QueryConfig): Promise<pg.QueryResult> {
    const { stream } = this.client.connection;
    if (!stream.writableCorked) {
      stream.cork();
      process.nextTick(() => stream.uncork());
    }
    try {
      return await this.client.query(query);
    } catch (cause) {
      const error = classified(cause as Error);
      this.firstFailure ??= error;
      this.isBroken ||= error instanceof DatabaseUnavailable;
      throw error;
    }
  }

  async run(query: CompiledQuery): Promise<QueryResult<unknown>> {
    const { sql: text, parameters } = query;
    // The database then parses and plans it once for each connection.
    if (hintOf(query) && this.names && !this.names.has(text)) this.names.set(text, `q${this.names.size}`);
    const { rows, rowCount } = await this.send({
      text,
      values: parameters as unknown[],
      name: this.names?.get(text),
    });
    return { rows, numAffectedRows: BigInt(rowCount ?? 0) };
  }

  giveBack(): void {
    this.client.release(this.isBroken);
  }
}

export interface Pipeline {
  read: Kysely<Tables>;
  /** It waits for the database only where the work needs an answer. */
  transact<Result>(work: (sql: Kysely<Tables>) => Promise<Result>): Promise<Result>;
}

/** For a pool in pipeline mode. A round trip costs both sides more than a small query does, so this makes few. */
export function pipelineOver(pool: pg.Pool, { keepsStatements }: { keepsStatements: boolean }): Pipeline {
  const names = keepsStatements ? new Map<string, string>() : undefined;
  const borrow = (): Promise<Loan> =>
    pool.connect().then(
      (client) => new Loan(client, names),
      (error: Error) => Promise.reject(new DatabaseUnavailable(error)),
    );
  let gathering: { loan: Promise<Loan>; readers: number } | undefined;

  /** Prepared reads are quick, so those that wait for a connection together share one. */
  async function read(query: CompiledQuery): Promise<QueryResult<unknown>> {
    const shares = hintOf(query) !== undefined;
    const joins = shares && gathering && gathering.readers < MOST_READS_TOGETHER;
    const group = joins ? gathering! : { loan: borrow(), readers: 0 };
    if (shares) gathering = group;
    group.readers += 1;
    const loan = await group.loan.finally(() => {
      if (gathering === group) gathering = undefined;
    });
    try {
      return await loan.run(query);
    } finally {
      if (--group.readers === 0) loan.giveBack();
    }
  }

  async function transact<Result>(work: (sql: Kysely<Tables>) => Promise<Result>): Promise<Result> {
    const loan = await borrow();
    let isOver = false;
    // After a failure PostgreSQL refuses the rest in words that hide the cause, so the first one is what is thrown.
    const sql = builderOver(async (query) => {
      if (isOver) throw new Error('A query was sent after its transaction had ended.');
      const answer = loan.run(query);
      if (hintOf(query) !== 'unawaited')
        return answer.catch((error: Error) => Promise.reject(loan.firstFailure ?? error));
      answer.catch(() => undefined);
      return { rows: [] };
    });
    try {
      loan.send(BEGIN).catch(() => undefined);
      const result = await work(sql)
        .finally(() => (isOver = true))
        .catch(async (error: unknown) => {
          await loan.send('rollback').catch(() => undefined);
          throw loan.firstFailure ?? error;
        });
      // The commit of a failed transaction rolls it back, and reports no error of its own.
      await loan.send('commit');
      if (loan.firstFailure) throw loan.firstFailure;
      return result;
    } finally {
      loan.giveBack();
    }
  }

  return { read: builderOver(read), transact };
}
