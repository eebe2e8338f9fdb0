import { sql } from 'kysely';
import type { Kysely, Migration } from 'kysely';
import { moveMoney } from './003/money';
import { moveOrders } from './003/orders';

const BEFORE = [
  `create table ledger (
    id text not null, account text not null, "ownerId" text not null, amount bigint not null, cause text not null,
    "orderId" text, "byUserId" text, method text, purpose text, note text, at bigint not null,
    primary key (id, account, "ownerId"))`,
  `create table timers (
    kind text not null, key text not null, "runAt" bigint not null, tries integer not null, primary key (kind, key))`,
  `create table links (token text primary key, "orderId" text not null)`,
  `create table "formerJobs" ("courierId" text not null, "orderId" text not null, primary key ("courierId", "orderId"))`,
  `create table messages (
    id text primary key, "orderId" text not null references orders, "courierId" text not null, "byUserId" text not null,
    text text not null, "quickReply" text, "photoId" text, at bigint not null)`,

  `alter table users add column notices integer not null default 1`,
  `alter table couriers add column stars integer not null default 0`,
  `alter table couriers add column reviews integer not null default 0`,
  `alter table suppliers add column opening text not null default '{}'`,
  `alter table suppliers add column "sharePercent" double precision not null default 0`,
  `alter table suppliers add column "linkToken" text`,
  `alter table products add column hidden integer not null default 0`,
  `alter table orders add column "goodsOut" integer not null default 0`,
  `alter table orders add column "supplierIds" text`,

  `insert into timers select 'charge', id, "checkAt", 0 from charges where "checkAt" is not null`,
  `insert into timers values ('prune', '', 0, 0)`,
  `insert into links select "linkToken", id from orders where "linkToken" is not null`,
  // A review's reply was kept with its key, where deleting the account did not reach it.
  `update "idempotencyKeys" set result = '[]' where result like '%"stars":%'`,
  `create index moving_wallet_lines on "walletTxns" (ref)`,
];

const AFTER = [
  `drop table "walletTxns"`,
  `drop table "courierEntries"`,
  `drop index orders_by_deadline`,
  `drop index orders_by_link`,
  `drop index charges_to_check`,
  `alter table orders drop column "deadlineAt"`,
  `alter table orders drop column "linkToken"`,
  `alter table charges drop column "checkAt"`,

  `create index ledger_by_account on ledger (account, "ownerId", id, amount, cause)`,
  `create index timers_due on timers (kind, "runAt")`,
  `create index messages_by_order on messages ("orderId", id)`,
  `create index messages_by_writer on messages ("byUserId")`,
  `create index charges_by_user on charges ("userId", id)`,
  `create unique index suppliers_by_link on suppliers ("linkToken") where "linkToken" is not null`,
  `create index orders_with_goods_out on orders ("courierId") where "goodsOut" = 1`,
  `create index orders_open_by_suppliers on orders ("supplierIds", id) where active = 1 and "supplierIds" is not null`,
  `create index orders_searching on orders (status, "startLat", "startLng", "customerId", id) where status = 'searching'`,
];

async function run(db: Kysely<unknown>, statements: string[]): Promise<void> {
  for (const statement of statements) await sql.raw(statement).execute(db);
}

/** An order becomes its stops, all money moves into one ledger, and every deadline becomes a timer. */
export const stopsLedgerTimers: Migration = {
  async up(db): Promise<void> {
    await run(db, BEFORE);
    await moveOrders(db);
    await moveMoney(db);
    await run(db, AFTER);
  },
};
