import { etaSeconds, isOnTheRoad } from '@errand/core';
import type { OrderPosition, Position, PositionReport } from '@errand/core';
import type { Reader } from '../db/database';
import { prepared } from '../db/prepared';
import type { Tables } from '../db/tables';
import { isoTime } from '../db/values';
import { parseOrder } from '../orders/store';
import type { OrderRecord } from '../orders/store';
import type { Services } from '../services';

const POSITION = ['lat', 'lng', 'heading', 'positionAt'] as const;

type StoredPosition = Pick<Tables['couriers'], (typeof POSITION)[number]>;

const keepIfNewest = prepared(
  (sql, { courierId, position, now }: { courierId: string; position: StoredPosition; now: number }) =>
    sql
      .updateTable('couriers')
      .set({ ...position, reported: 1, heardAt: now })
      .where('userId', '=', courierId)
      .where((eb) => eb.or([eb('reported', '=', 0), eb('positionAt', '<=', position.positionAt)]))
      .returning('customerId'),
);
const selectRiders = prepared((sql, { customerId }: { customerId: string }) =>
  sql
    .selectFrom('couriers')
    .innerJoin('orders', 'orders.id', 'jobId')
    .select([...POSITION, 'record'])
    .where('couriers.customerId', '=', customerId),
);

function presentPosition(order: OrderRecord, stored: StoredPosition, now: number): Position | undefined {
  const { lat, lng, heading, positionAt } = stored;
  if (lat === null || lng === null || positionAt === null) return undefined;
  const ageS = Math.max(0, Math.floor((now - positionAt) / 1000));
  return { lat, lng, heading, at: isoTime(positionAt), ageS, etaS: etaSeconds(order, { lat, lng }) };
}

/** Only the newest position is kept, by the time it was taken on the server's clock. */
export function reportPosition(
  { db, clock }: Services,
  courierId: string,
  report: PositionReport,
): Promise<void> {
  const now = clock.now();
  const clockError = report.sentAt ? now - Date.parse(report.sentAt) : 0;
  const positionAt = Math.min(now, Date.parse(report.at) + clockError);
  const heading = Math.max(0, report.heading ?? 0);

  return db.transact(async ({ sql, signal }) => {
    const position = { lat: report.lat, lng: report.lng, heading, positionAt };
    const [courier] = await keepIfNewest(sql, { courierId, position, now });
    if (courier?.customerId) signal(courier.customerId);
  });
}

export async function positionOf(
  reader: Reader,
  order: OrderRecord,
  now: number,
): Promise<Position | undefined> {
  if (!order.courierId || !isOnTheRoad(order.status)) return undefined;
  const stored = await reader
    .selectFrom('couriers')
    .select(POSITION)
    .where('userId', '=', order.courierId)
    .where('jobId', '=', order.id)
    .executeTakeFirst();
  return stored && presentPosition(order, stored, now);
}

export async function positionsForCustomer(
  reader: Reader,
  customerId: string,
  now: number,
): Promise<OrderPosition[]> {
  const rows = await selectRiders(reader, { customerId });
  return rows.flatMap((row) => {
    const order = parseOrder(row);
    const position = presentPosition(order, row, now);
    return position ? [{ ...position, orderId: order.id }] : [];
  });
}
