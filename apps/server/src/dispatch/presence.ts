import { LIMITS, METRES_PER_DEGREE, TIMINGS } from '@errand/core';
import type { CourierState, LatLng, OnlineRequest } from '@errand/core';
import { sql } from 'kysely';
import type { Expression, SqlBool } from 'kysely';
import type { Reader } from '../db/database';
import { prepared } from '../db/prepared';
import type { Tables } from '../db/tables';
import type { Change } from '../db/commit';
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

/** A place, with the length of a degree of longitude there. */
interface Centre extends LatLng {
  eastM: number;
}

export function centredOn({ lat, lng }: LatLng): Centre {
  return { lat, lng, eastM: METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180) };
}

/** The square of the distance in metres from a row's place to `centre`, close enough to sort by. */
export function squaredDistance(latColumn: string, lngColumn: string, centre: Centre): Expression<number> {
  const north = sql`((${sql.ref(latColumn)} - ${centre.lat}) * ${METRES_PER_DEGREE})`;
  const east = sql`((${sql.ref(lngColumn)} - ${centre.lng}) * ${centre.eastM})`;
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

export async function claimCourier({ sql, lock }: Change, userId: string, order: OrderRecord): Promise<void> {
  const row = sql.selectFrom('couriers').selectAll().where('userId', '=', userId);
  await lock(() => row);
  const courier = await row.executeTakeFirst();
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

const selectNearest = prepared(
  (db, { centre, heardSince, except }: { centre: Centre; heardSince: number; except: string[] }) => {
    const nearest = db
      .selectFrom('couriers')
      .select(['userId', sql<number>`${squaredDistance('lat', 'lng', centre)}`.as('distance')])
      .where('online', '=', sql.lit(1))
      .where('jobId', 'is', null)
      .where('heardAt', '>=', heardSince)
      .where('userId', 'not in', except)
      .orderBy('distance')
      .limit(sql.lit(COURIERS_TOLD_OF_A_JOB));
    return db
      .selectFrom(nearest.as('nearest'))
      .select('userId')
      .where(withinJobRadius(sql.ref('distance')));
  },
);

/** Tells the nearest free couriers. The others find the job in their list. */
export async function announceJob(change: Change, order: OrderRecord): Promise<void> {
  const nearest = await selectNearest(change.sql, {
    centre: centredOn(found(order.stops[0])),
    heardSince: change.now - TIMINGS.signalLostMs,
    except: [order.customerId, ...order.internal.releasedBy],
  });
  for (const { userId } of nearest) tell(change, order, userId, { kind: 'job', amount: order.fee });
}
