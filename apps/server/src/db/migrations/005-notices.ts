import { sql } from 'kysely';
import type { Migration } from 'kysely';

const STATEMENTS = [
  `alter table "eventCursors" add column "polledAt" bigint not null default 0`,
  `alter table "eventCursors" add column "seenSeq" bigint not null default 0`,
  `create table notices (
    "orderId" text not null, subject text not null, "toCustomer" integer not null, count integer not null,
    "textHash" text not null, sent integer not null, primary key ("orderId", subject))`,
];

export const notices: Migration = {
  async up(db): Promise<void> {
    for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
  },
};
