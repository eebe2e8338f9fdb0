import type { Kysely, SelectQueryBuilder } from 'kysely';
import type { Signals } from './signals';
import type { Tables } from './tables';

export type Reader = Pick<Kysely<Tables>, 'selectFrom' | 'executeQuery'>;

/**
 * Rows are locked in this order: idempotency key, user (which guards that user's orders, charges and wallet),
 * courier, a revision counter, products by id, timers by key, event cursors by user id.
 */
export interface Transaction {
  sql: Kysely<Tables>;
  /** Holds the selected rows until the transaction ends. SQLite has one writer, so there the query is never built. */
  lock<Table extends keyof Tables, Row>(rows: () => SelectQueryBuilder<Tables, Table, Row>): Promise<void>;
  /** Wakes those who wait on this topic, in every process, once the transaction has committed. */
  signal(topic: string): void;
}

export interface Database {
  dialect: 'sqlite' | 'postgres';
  read: Reader;
  /** Resolves once the work is on disk. The work may await only its own queries: no network, file or timer. */
  transact<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  signals: Signals;
  close(): Promise<void>;
}
