import { LIMITS, METRES_PER_DEGREE, TIMINGS } from '@errand/core';
import type { CourierState, LatLng, OnlineRequest } from '@errand/core';
import { sql } from 'kysely';
import type { Expression, SqlBool } from 'kysely';
import type { Reader } from '../db/database';
import type { Tables } from '../db/tables';
import type { Change } from '../events/change';
import { Refusal, found, invalidField } from '../http/refusal';
import { tell } from '../orders/parties';
import type { OrderRecord } from '../orders/store';

const COURIERS_TOLD_OF_A_JOB = 10;

export async function readCourier(reader: Reader, userId: string): Promise<Tables['couriers']> {
  return found(
    await reader.selectFrom('couriers').selectAll().where('userId', '=', userId).executeTakeFirst(),
  );
}

export async function courierState(reader: Reader, userId: string): Promise<CourierState> {
  const { online, jobId } = await readCourier(reader, userId);
  return { online: online === 1, jobId: jobId ?? undefined };
}

/** The square of the distance in metres from a row's place to `centre`, close enough to sort by. */
export function squaredDistance(latColumn: string, lngColumn: string, centre: LatLng): Expression<number> {
  const north = sql`((${sql.ref(latColumn)} - ${centre.lat}) * ${METRES_PER_DEGREE})`;
  const east = sql`((${sql.ref(lngColumn)} - ${centre.lng}) * ${METRES_PER_DEGREE * Math.cos((centre.lat * Math.PI) / 180)})`;
  return sql<number>`${north} * ${north} + ${east} * ${east}`;
}

export function withinJobRadius(distance: Expression<number>): Expression<SqlBool> {
  return sql<SqlBool>`${distance} <= ${LIMITS.jobRadiusM ** 2}`;
}

export async function goOffline(change: Change, userId: string): Promise<void> {
  await change.sql.updateTable('couriers').set({ online: 0 }).where('userId', '=', userId).execute();
}

export async function setOnline(
  change: Change,
  userId: string,
  { online, lat, lng }: OnlineRequest,
): Promise<void> {
  if (!online) return goOffline(change, userId);
  if (lat === undefined || lng === undefined)
    throw invalidField(lat === undefined ? 'lat' : 'lng', 'required');
  const courier = change.sql.updateTable('couriers').where('userId', '=', userId);
  await courier.set({ online: 1, heardAt: change.now }).execute();
  await courier.set({ lat, lng, positionAt: change.now, reported: 0 }).where('jobId', 'is', null).execute();
}

export async function claimCourier(
  { sql, locked }: Change,
  userId: string,
  order: OrderRecord,
): Promise<void> {
  const courier = await locked(
    sql.selectFrom('couriers').selectAll().where('userId', '=', userId),
  ).executeTakeFirst();
  if (!courier?.online) throw new Refusal('courier_offline');
  if (courier.jobId) throw new Refusal('courier_busy');
  await sql
    .updateTable('couriers')
    .set({ jobId: order.id, customerId: order.customerId })
    .where('userId', '=', userId)
    .execute();
}

export async function freeCourier(change: Change, userId: string): Promise<void> {
  await change.sql
    .updateTable('couriers')
    .set({ jobId: null, customerId: null })
    .where('userId', '=', userId)
    .execute();
}

/** Tells the nearest free couriers. The others find the job in their list. */
export async function announceJob(change: Change, order: OrderRecord): Promise<void> {
  const distance = squaredDistance('lat', 'lng', found(order.stops[0]));
  const nearest = await change.sql
    .selectFrom('couriers')
    .select('userId')
    .where('online', '=', sql.lit(1))
    .where('jobId', 'is', null)
    .where('heardAt', '>=', change.now - TIMINGS.signalLostMs)
    .where('userId', 'not in', [order.customerId, ...order.internal.releasedBy])
    .where(withinJobRadius(distance))
    .orderBy(distance)
    .limit(COURIERS_TOLD_OF_A_JOB)
    .execute();
  for (const { userId } of nearest) tell(change, order, userId, { kind: 'job', amount: order.fee });
}
