import { sql } from 'kysely';
import type { Migration } from 'kysely';

const WORDS = {
  // SQLite would otherwise keep a table and its key in two trees, and visit both. Not for tables that grow by random keys,
  // where whole rows would split pages far more often.
  sqlite: { bytes: 'blob', byKey: 'without rowid' },
  postgres: { bytes: 'bytea', byKey: '' },
};

const statements = ({ bytes, byKey }: typeof WORDS.sqlite): string[] => [
  `create table meta (key text primary key, value text not null) ${byKey}`,

  `create table users (
    id text primary key, role text not null, name text not null, "foldedName" text not null,
    phone text unique, email text unique, "contactPhone" text, lang text not null, vehicle text, "courierAppliedAt" bigint,
    balance bigint not null check (balance >= 0), "createdAt" bigint not null, "deletedAt" bigint) ${byKey}`,
  `create index users_by_role on users (role, id)`,
  `create index users_applying on users (id) where "courierAppliedAt" is not null`,

  `create table sessions (
    "tokenHash" text primary key, "userId" text not null references users, "lastUsedAt" bigint not null) ${byKey}`,
  `create index sessions_by_user on sessions ("userId")`,

  `create table "signInCodes" (
    account text primary key, "codeHash" text, guesses integer not null, "sentAt" bigint not null)`,
  `create table attempts (key text primary key, count integer not null, "resetAt" bigint not null)`,

  `create table addresses (
    id text primary key, "userId" text not null references users, label text not null, text text not null,
    lat double precision not null, lng double precision not null)`,
  `create index addresses_by_user on addresses ("userId", id)`,

  `create table areas (id text primary key, name text not null, polygon text not null, active integer not null)`,

  `create table suppliers (
    id text primary key, name text not null, "originRegion" text not null, "placeName" text not null,
    lat double precision not null, lng double precision not null, phone text not null,
    approved integer not null, suspended integer not null)`,

  `create table products (
    id text primary key, "supplierId" text not null references suppliers, name text not null, "nameEn" text,
    description text not null, "descriptionEn" text, price bigint not null, stock integer not null,
    reserved integer not null, tags text not null, photos text not null, giftable integer not null,
    revision bigint not null default 0, "stockRevision" bigint not null, check (reserved >= 0 and stock >= reserved))`,
  `create index products_by_supplier on products ("supplierId", id)`,
  `create index products_by_revision on products (revision, id)`,
  `create index products_by_stock_revision on products ("stockRevision")`,

  `create table orders (
    id text primary key, "customerId" text not null references users, "courierId" text references users,
    type text not null, status text not null, active integer not null, flagged integer not null,
    "amountDue" bigint not null, "deadlineAt" bigint, "settlementStatus" text, "linkToken" text,
    "startLat" double precision not null, "startLng" double precision not null, record text not null)`,
  `create index orders_by_customer on orders ("customerId", id)`,
  `create index orders_open_by_customer on orders ("customerId", id) where active = 1`,
  `create index orders_due on orders ("customerId") where "amountDue" > 0`,
  `create index orders_by_courier on orders ("courierId", id) where "courierId" is not null`,
  `create index orders_by_status on orders (status, id)`,
  `create index orders_by_type on orders (type, id)`,
  `create index orders_open on orders (id) where active = 1`,
  `create index orders_flagged on orders (id) where flagged = 1`,
  `create index orders_by_deadline on orders ("deadlineAt") where "deadlineAt" is not null`,
  `create index orders_by_settlement on orders ("settlementStatus", id) where "settlementStatus" is not null`,
  `create index orders_collected on orders (id) where "settlementStatus" is not null`,
  `create unique index orders_by_link on orders ("linkToken") where "linkToken" is not null`,

  `create table couriers (
    "userId" text primary key references users, online integer not null, "heardAt" bigint not null,
    "jobId" text, "customerId" text, lat double precision, lng double precision,
    heading double precision not null, "positionAt" bigint, reported integer not null) ${byKey}`,
  `create index couriers_by_customer on couriers ("customerId") where "customerId" is not null`,

  `create table "courierEntries" (
    id text primary key, "courierId" text not null references users, "orderId" text not null references orders,
    kind text not null, amount bigint not null, at bigint not null, "settledAt" bigint, unique ("orderId", kind))`,
  `create index entries_by_courier on "courierEntries" ("courierId", id)`,
  `create index entries_unsettled on "courierEntries" ("courierId", amount, "settledAt") where "settledAt" is null`,

  `create table charges (
    id text primary key, "userId" text not null references users, "orderId" text references orders,
    amount bigint not null, status text not null, error text, "confirmUrl" text, brand text not null,
    last4 text not null, "saveCard" integer not null, "createdAt" bigint not null, "checkAt" bigint)`,
  `create index charges_to_check on charges ("checkAt") where "checkAt" is not null`,

  `create table "savedCards" (
    id text primary key, "userId" text not null references users, token text not null, brand text not null,
    last4 text not null, unique ("userId", brand, last4))`,

  `create table "walletTxns" (
    id text primary key, "userId" text not null references users, kind text not null, amount bigint not null,
    ref text not null, status text not null, at bigint not null) ${byKey}`,
  `create index wallet_by_user on "walletTxns" ("userId", id)`,

  `create table "eventCursors" ("userId" text primary key, seq bigint not null) ${byKey}`,
  `create table events (
    "userId" text not null, seq bigint not null, at bigint not null, detail text not null,
    primary key ("userId", seq))`,
  `create index events_by_age on events (at)`,

  `create table "idempotencyKeys" (
    key text primary key, "bodyHash" text not null, result text not null, "createdAt" bigint not null)`,
  `create index keys_by_age on "idempotencyKeys" ("createdAt")`,

  `create table photos (
    id text primary key, "ownerId" text not null references users, public integer not null,
    "contentType" text not null, "createdAt" bigint not null, bytes ${bytes} not null)`,
  `create index photos_by_age on photos (public, "createdAt")`,
  `create index photos_by_owner on photos ("ownerId")`,
  `create table "orderPhotos" (
    "photoId" text not null references photos on delete cascade, "orderId" text not null,
    primary key ("photoId", "orderId"))`,
];

export function firstSchema(dialect: 'sqlite' | 'postgres'): Migration {
  return {
    async up(db): Promise<void> {
      for (const statement of statements(WORDS[dialect])) {
        await sql.raw(statement).execute(db);
      }
    },
  };
}
