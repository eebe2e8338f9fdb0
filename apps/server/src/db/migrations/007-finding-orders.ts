import { sql } from 'kysely';
import type { Kysely, Migration } from 'kysely';
import type { Database } from '../database';
import { termsOf } from '../orderTerms';
import type { Tables } from '../tables';
import { inPieces } from './003/released';

const ROWS_PER_INSERT = 2000;

export function findingOrders(dialect: Database['dialect']): Migration {
  const statements = [
    `create table "orderTerms" (
      term text not null, "orderId" text not null, name text not null, primary key (term, "orderId", name))
      ${dialect === 'sqlite' ? 'without rowid' : ''}`,
    `create index ledger_takings on ledger (at, account, cause, amount, "orderId")
      where cause = 'earned' or account = 'errand'`,
    `alter table users add column "courierDeclinedAt" bigint`,
    `create index users_deleted on users (id) where "deletedAt" is not null`,
  ];
  return {
    async up(db: Kysely<Tables>): Promise<void> {
      for (const statement of statements) await sql.raw(statement).execute(db);
      const ended = db.selectFrom('orders').select(['id', 'record']).where('active', '=', 0).orderBy('id');
      for await (const rows of inPieces((after, limit) =>
        ended.where('id', '>', after).limit(limit).execute(),
      )) {
        const terms = rows.flatMap(({ record }) => termsOf(JSON.parse(record)));
        while (terms.length > 0)
          await db.insertInto('orderTerms').values(terms.splice(0, ROWS_PER_INSERT)).execute();
      }
    },
  };
}
