import { hasEnded } from '@errand/core';
import type { Order } from '@errand/core';
import { holdUser } from '../people/users';
import type { Reader } from '../db/database';
import { prepared } from '../db/prepared';
import type { Tables } from '../db/tables';
import { flag, isoTime } from '../db/values';
import type { Change } from '../db/commit';
import { found } from '../http/refusal';

export type StockHold = 'none' | 'reserved' | 'taken';

/**
 * An order is stored whole, as JSON, because it is always read and changed whole.
 * A change to this shape needs a migration.
 */
export interface OrderRecord extends Omit<Order, 'linkUrl' | 'flagged'> {
  /** Never sent to anyone. */
  internal: { stockHold: StockHold; releasedBy: string[]; linkToken?: string };
}

export function isFlagged(order: OrderRecord): boolean {
  return order.problems.some((problem) => !problem.resolvedAt);
}

export function parseOrder({ record }: { record: string }): OrderRecord {
  return JSON.parse(record) as OrderRecord;
}

type ChangingColumns = Omit<Tables['orders'], 'id' | 'customerId' | 'type'>;

function changingColumns(order: OrderRecord): ChangingColumns {
  const start = found(order.stops[0]);
  return {
    courierId: order.courierId ?? null,
    status: order.status,
    active: flag(!hasEnded(order.status)),
    flagged: flag(isFlagged(order)),
    amountDue: order.amountDue,
    deadlineAt: order.deadlineAt ? Date.parse(order.deadlineAt) : null,
    settlementStatus: order.settlement?.status ?? null,
    linkToken: order.internal.linkToken ?? null,
    startLat: start.lat,
    startLng: start.lng,
    record: JSON.stringify(order),
  };
}

const insertOrder = prepared((sql, row: Tables['orders']) => sql.insertInto('orders').values(row));
const selectOrder = prepared((sql, { id }: { id: string }) =>
  sql.selectFrom('orders').select('record').where('id', '=', id),
);
const updateOrder = prepared((sql, { id, columns }: { id: string; columns: ChangingColumns }) =>
  sql.updateTable('orders').set(columns).where('id', '=', id),
);

export async function addOrder({ sql }: Change, order: OrderRecord): Promise<void> {
  await insertOrder(sql, {
    id: order.id,
    customerId: order.customerId,
    type: order.type,
    ...changingColumns(order),
  });
}

export async function saveOrder({ sql, now }: Change, order: OrderRecord): Promise<void> {
  const next = { ...order, updatedAt: isoTime(now), revision: order.revision + 1 };
  await updateOrder(sql, { id: order.id, columns: changingColumns(next) });
}

export async function readOrder(reader: Reader, id: string): Promise<OrderRecord> {
  const [row] = await selectOrder(reader, { id });
  return parseOrder(found(row));
}

/** Locks the order's customer, lets `edit` change the order in place, and saves it. */
export async function changeOrder<Result>(
  change: Change,
  id: string,
  edit: (order: OrderRecord) => Result | Promise<Result>,
): Promise<Result> {
  await holdUser(change, (eb) => eb.selectFrom('orders').select('customerId').where('orders.id', '=', id));
  const order = await readOrder(change.sql, id);
  const result = await edit(order);
  await saveOrder(change, order);
  return result;
}
