import { sql } from 'kysely';
import type { Migration } from 'kysely';

const STATEMENTS = [
  `alter table charges add column method text not null default 'card'`,
  `alter table charges add column cancelled integer not null default 0`,
  `alter table charges add column "inWallet" integer not null default 0`,
  `alter table charges add column memo text`,
  `alter table charges add column bank text`,
  `alter table charges add column received bigint not null default 0`,
  `alter table charges add column "expiresAt" bigint`,
  `create unique index charges_by_memo on charges (memo) where memo is not null`,
  `create index charges_at_the_bank on charges ("orderId") where "confirmUrl" is not null`,
  `create index charges_by_expiry on charges ("expiresAt") where "expiresAt" is not null`,

  `create table arrivals (
    id text primary key, source text not null, "bankId" text not null, amount bigint not null, memo text not null,
    status text not null, "userId" text, at bigint not null, unique (source, "bankId"))`,
  `create index arrivals_by_status on arrivals (status, id)`,
  `create index arrivals_by_user on arrivals ("userId")`,

  `create table withdrawals (
    id text primary key, "userId" text not null references users, amount bigint not null, "bankBin" text not null,
    account text not null, name text not null, status text not null, note text, at bigint not null)`,
  `create index withdrawals_by_status on withdrawals (status, id)`,
  `create index withdrawals_by_user on withdrawals ("userId", id)`,
];

export const transfersWithdrawals: Migration = {
  async up(db): Promise<void> {
    for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
  },
};
