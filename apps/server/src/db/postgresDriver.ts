import { PostgresDialect } from 'kysely';
import type { CompiledQuery, DatabaseConnection, Driver, QueryResult } from 'kysely';
import pg from 'pg';
import { isUnawaited } from './prepared';
import { DatabaseUnavailable } from './unavailable';

// A server that vanishes in mid-transaction must not keep its customers' rows locked. Set here, and not when
// connecting, because poolers refuse startup parameters that they do not know.
const BEGIN = 'begin; set local idle_in_transaction_session_timeout = 60000';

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

/** One borrowing of a pooled connection: a single read, or a whole transaction. */
class Loan implements DatabaseConnection {
  private inTransaction = false;
  private isOver = false;
  /** After it, PostgreSQL refuses the rest of a transaction in words that hide the cause. */
  private firstFailure: Error | undefined;

  constructor(private readonly client: pg.PoolClient) {}

  private async send(text: string, values?: unknown[]): Promise<pg.QueryResult> {
    if (this.isOver) throw new Error('A query was sent after its transaction had ended.');
    try {
      return await this.client.query(text, values);
    } catch (error) {
      throw (this.firstFailure ??= classified(error as Error));
    }
  }

  /** Statements run in the order sent, so a failure surfaces with the next answer that is awaited. */
  private sendAhead(text: string, values?: unknown[]): void {
    this.send(text, values).catch(() => undefined);
  }

  async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
    const values = query.parameters as unknown[];
    if (this.inTransaction && isUnawaited(query)) {
      this.sendAhead(query.sql, values);
      return { rows: [] };
    }
    const { rows, rowCount } = await this.send(query.sql, values);
    return { rows: rows as Row[], numAffectedRows: BigInt(rowCount ?? 0) };
  }

  streamQuery(): never {
    throw new Error('A pipelined connection cannot stream.');
  }

  begin(): void {
    this.inTransaction = true;
    this.sendAhead(BEGIN);
  }

  async end(how: 'commit' | 'rollback'): Promise<void> {
    if (!this.inTransaction) return;
    this.inTransaction = false;
    const ended = this.send(how);
    this.isOver = true;
    if (how === 'rollback') return void (await ended.catch(() => undefined));
    // The commit of a failed transaction rolls it back, and reports no error of its own.
    if ((await ended).command !== 'COMMIT') throw this.firstFailure;
  }

  giveBack(): void {
    this.client.release(this.firstFailure instanceof DatabaseUnavailable);
  }
}

/** For a pool in pipeline mode. A transaction waits for the database only where it needs an answer. */
export class PipelinedDialect extends PostgresDialect {
  constructor(private readonly pool: pg.Pool) {
    super({ pool });
  }

  override createDriver(): Driver {
    const { pool } = this;
    return {
      init: async () => undefined,
      acquireConnection: () =>
        pool.connect().then(
          (client) => new Loan(client),
          (error: Error) => Promise.reject(new DatabaseUnavailable(error)),
        ),
      beginTransaction: async (loan: Loan) => loan.begin(),
      commitTransaction: (loan: Loan) => loan.end('commit'),
      rollbackTransaction: (loan: Loan) => loan.end('rollback'),
      releaseConnection: async (loan: Loan) => loan.giveBack(),
      destroy: () => pool.end(),
    };
  }
}
