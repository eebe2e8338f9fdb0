import { hasEnded, hasGoodsOut } from '@errand/core';
import type { Change } from '../db/commit';
import type { Reader } from '../db/database';
import { prepared } from '../db/prepared';
import type { Tables } from '../db/tables';
import { flag, isoTime } from '../db/values';
import { found } from '../http/refusal';
import { holdUser } from '../people/users';
import type { Services } from '../services';
import type { OrderRecord } from './record';
import { flagsOf, nextWakeOf, settlementOf, shopStopsOf, startOf } from './standing';
import { saveTerms, storedTermsOf } from './terms';

export type OrderRow = Pick<Tables['orders'], 'id' | 'record'>;

export function parseOrder({ id, record }: OrderRow): OrderRecord {
  try {
    return JSON.parse(record) as OrderRecord;
  } catch {
    // The parser's own message would quote the record.
    throw new Error(`The record of order ${id} cannot be read.`);
  }
}

/** For lists: an order that cannot be read is named in the log and left out, and the others are still served. */
export function mapReadable<Row extends OrderRow, Item>(
  { reportError }: Pick<Services, 'reportError'>,
  rows: Row[],
  present: (order: OrderRecord, row: Row) => Item | undefined,
): Item[] {
  return rows.flatMap((row) => {
    try {
      const item = present(parseOrder(row), row);
      return item === undefined ? [] : [item];
    } catch (error) {
      reportError(error, `reading order ${row.id}`);
      return [];
    }
  });
}

type ChangingColumns = Omit<Tables['orders'], 'id' | 'customerId' | 'type'>;

function changingColumns(order: OrderRecord): ChangingColumns {
  const start = startOf(order);
  return {
    courierId: order.courierId ?? null,
    status: order.status,
    active: flag(!hasEnded(order.status)),
    flagged: flag(flagsOf(order).length > 0),
    amountDue: order.money.due,
    settlementStatus: settlementOf(order)?.status ?? null,
    goodsOut: flag(hasGoodsOut(order)),
    supplierIds:
      shopStopsOf(order)
        .map(({ supplierId }) => supplierId)
        .join(' ') || null,
    startLat: start.lat,
    startLng: start.lng,
    record: JSON.stringify(order),
  };
}

const insertOrder = prepared((sql, row: Tables['orders']) => sql.insertInto('orders').values(row));
const selectOrder = prepared((sql, { id }: { id: string }) =>
  sql.selectFrom('orders').select(['id', 'record']).where('id', '=', id),
);
const updateOrder = prepared((sql, { id, columns }: { id: string; columns: ChangingColumns }) =>
  sql.updateTable('orders').set(columns).where('id', '=', id),
);

export function setOrderTimer(change: Change, order: OrderRecord): void {
  change.setTimer('order', order.id, nextWakeOf(order));
}

export async function addOrder(change: Change, order: OrderRecord): Promise<void> {
  const { id, customerId, type } = order;
  await insertOrder(change.sql, { id, customerId, type, ...changingColumns(order) });
  await saveTerms(change, order);
  setOrderTimer(change, order);
}

export async function readOrder(reader: Reader, id: string): Promise<OrderRecord> {
  const [row] = await selectOrder(reader, { id });
  return parseOrder(found(row));
}

/** Locks the order's customer, lets `edit` change the order in place, and saves it with its timer. */
export async function changeOrder<Result>(
  change: Change,
  id: string,
  edit: (order: OrderRecord) => Result | Promise<Result>,
): Promise<Result> {
  await holdUser(change, (eb) => eb.selectFrom('orders').select('customerId').where('orders.id', '=', id));
  const order = await readOrder(change.sql, id);
  const wakeAt = nextWakeOf(order);
  const terms = storedTermsOf(order);
  const result = await edit(order);
  order.updatedAt = isoTime(change.now);
  order.revision += 1;
  await updateOrder(change.sql, { id, columns: changingColumns(order) });
  await saveTerms(change, order, terms);
  if (nextWakeOf(order) !== wakeAt) setOrderTimer(change, order);
  return result;
}
