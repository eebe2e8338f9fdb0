import { etaSeconds, isOnTheRoad } from '@errand/core';
import type { OrderPosition, Position } from '@errand/core';
import { prepared } from '../db/prepared';
import type { Tables } from '../db/tables';
import { isoTime } from '../db/values';
import { findCourier } from '../people/couriers';
import type { Services } from '../services';
import type { OrderRecord } from './record';
import { hasPrivateAddress } from './standing';
import { mapReadable } from './store';

/** Servers' clocks differ a little. A position further ahead is from a clock that has since been corrected. */
export const CLOCK_SLACK_MS = 10_000;

const POSITION = ['lat', 'lng', 'heading', 'positionAt'] as const;

export type StoredPosition = Pick<Tables['couriers'], (typeof POSITION)[number]>;

const selectRiders = prepared((sql, { customerId }: { customerId: string }) =>
  sql
    .selectFrom('couriers')
    .innerJoin('orders', 'orders.id', 'jobId')
    .select([...POSITION, 'id', 'record'])
    .where('couriers.customerId', '=', customerId),
);

function presentPosition(
  order: OrderRecord,
  stored: StoredPosition,
  now: number,
  stopId?: string,
): Position | undefined {
  const { lat, lng, heading, positionAt } = stored;
  if (lat === null || lng === null || positionAt === null || positionAt > now + CLOCK_SLACK_MS)
    return undefined;
  const ageS = Math.max(0, Math.floor((now - positionAt) / 1000));
  return { lat, lng, heading, at: isoTime(positionAt), ageS, etaS: etaSeconds(order, { lat, lng }, stopId) };
}

/** Its time of arrival is at `stopId`, or else at the next drop-off. */
export async function positionOf(
  { db, clock }: Services,
  order: OrderRecord,
  stopId?: string,
): Promise<Position | undefined> {
  if (!order.courierId || !isOnTheRoad(order.status)) return undefined;
  const courier = await findCourier(db.read, order.courierId);
  return courier?.jobId === order.id ? presentPosition(order, courier, clock.now(), stopId) : undefined;
}

export async function positionsForCustomer(services: Services, customerId: string): Promise<OrderPosition[]> {
  return mapReadable(services, await selectRiders(services.db.read, { customerId }), (order, row) => {
    const position = hasPrivateAddress(order) ? undefined : presentPosition(order, row, services.clock.now());
    return position && { ...position, orderId: order.id };
  });
}
