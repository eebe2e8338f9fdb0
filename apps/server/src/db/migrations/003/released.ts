// The shapes that release 0.1.0 stored. Like the rest of this migration, they use none of today's code.
import type { Kysely } from 'kysely';

export interface OldStop {
  id: string;
  orderId: string;
  seq: number;
  kind: 'buy' | 'pickup' | 'dropoff';
}

export interface OldEvent {
  orderId: string;
  status: string;
  at: string;
  byUserId?: string;
  reason?: string;
  photoId?: string;
}

export interface OldProblem {
  id: string;
  kind: string;
  byUserId: string;
  reason: string;
  amount?: number;
  photoId?: string;
  at: string;
  resolvedAt?: string;
}

export interface OldOrder {
  id: string;
  customerId: string;
  courierId?: string;
  courier?: { phone?: string };
  type: string;
  status: string;
  paymentMethod: string;
  createdAt: string;
  updatedAt: string;
  deadlineAt?: string;
  stops: OldStop[];
  legs: { distanceM: number }[];
  distanceM: number;
  items: {
    orderId: string;
    productId?: string;
    name: string;
    text?: string;
    qty: number;
    unitPrice?: number;
  }[];
  package?: { size: string };
  events: OldEvent[];
  problems: OldProblem[];
  fee: number;
  total: number;
  goodsActual?: number;
  collectAmount?: number;
  cashTakenAt?: string;
  amountDue: number;
  receipt: { cause: string; method: string; amount: number; at: string }[];
  settlement?: { courierId: string; amount: number; status: string; via?: string; at: string };
  pendingPayment?: object;
  endCause?: string;
  endReason?: string;
  review?: { orderId: string; stars: number; comment?: string };
  thanks?: string;
  internal: { stockHold: string; releasedBy: string[]; linkToken?: string };
}

export interface OldWalletTxn {
  id: string;
  userId: string;
  kind: string;
  amount: number;
  ref: string;
  status: string;
  at: number;
}

export interface OldCourierEntry {
  id: string;
  courierId: string;
  orderId: string;
  kind: string;
  amount: number;
  at: number;
  settledAt: number | null;
}

type Row = Record<string, string | number | null>;

export type Db = Kysely<{
  orders: { id: string; record: string; supplierIds: string | null; flagged: number };
  users: { id: string; deletedAt: number | null };
  products: { id: string; supplierId: string };
  couriers: { userId: string; stars: number; reviews: number };
  walletTxns: OldWalletTxn;
  courierEntries: OldCourierEntry;
  ledger: Row;
  timers: Row;
  formerJobs: Row;
}>;

const ROWS_AT_ONCE = 200;

export async function insertAll(
  db: Db,
  table: 'ledger' | 'timers' | 'formerJobs',
  rows: Row[],
): Promise<void> {
  for (let from = 0; from < rows.length; from += ROWS_AT_ONCE) {
    await db
      .insertInto(table)
      .values(rows.slice(from, from + ROWS_AT_ONCE))
      .execute();
  }
}

/** Reads a table a piece at a time, so that its size does not matter. */
export async function* inPieces<Piece extends { id: string }>(
  read: (after: string, limit: number) => Promise<Piece[]>,
): AsyncGenerator<Piece[]> {
  for (
    let piece = await read('', ROWS_AT_ONCE);
    piece.length > 0;
    piece = await read(piece.at(-1)!.id, ROWS_AT_ONCE)
  ) {
    yield piece;
  }
}

export function hasEnded({ status }: OldOrder): boolean {
  return ['delivered', 'cancelled', 'failed'].includes(status);
}

export function sum(lines: { amount: number }[]): number {
  return lines.reduce((total, line) => total + line.amount, 0);
}
