import type { Change } from '../db/commit';
import type { Reader } from '../db/database';
import type { Tables } from '../db/tables';
import { Refusal, found } from '../http/refusal';

type CourierRow = Tables['couriers'];

export function findCourier(reader: Reader, userId: string): Promise<CourierRow | undefined> {
  return reader.selectFrom('couriers').selectAll().where('userId', '=', userId).executeTakeFirst();
}

export async function readCourier(reader: Reader, userId: string): Promise<CourierRow> {
  return found(await findCourier(reader, userId));
}

export async function lockCourier(change: Change, userId: string): Promise<CourierRow | undefined> {
  await change.lock(() => change.sql.selectFrom('couriers').select('userId').where('userId', '=', userId));
  return findCourier(change.sql, userId);
}

export async function updateCourier(
  { sql }: Change,
  userId: string,
  patch: Partial<CourierRow>,
): Promise<void> {
  await sql.updateTable('couriers').set(patch).where('userId', '=', userId).execute();
}

export function goOffline(change: Change, userId: string): Promise<void> {
  return updateCourier(change, userId, { online: 0 });
}

/** Gives a job to a courier who is online and free. */
export async function engageCourier(
  change: Change,
  userId: string,
  job: { id: string; customerId: string },
): Promise<CourierRow> {
  const courier = await lockCourier(change, userId);
  if (!courier?.online) throw new Refusal('courier_offline');
  if (courier.jobId) throw new Refusal('courier_busy');
  await updateCourier(change, userId, { jobId: job.id, customerId: job.customerId, heardAt: change.now });
  return courier;
}

export function freeCourier(change: Change, userId: string): Promise<void> {
  return updateCourier(change, userId, { jobId: null, customerId: null });
}

export async function rateCourier({ sql }: Change, userId: string, stars: number): Promise<void> {
  await sql
    .updateTable('couriers')
    .set((eb) => ({ stars: eb('stars', '+', stars), reviews: eb('reviews', '+', 1) }))
    .where('userId', '=', userId)
    .execute();
}

export function ratingOf({ stars, reviews }: CourierRow): number | undefined {
  return reviews > 0 ? Math.round((10 * stars) / reviews) / 10 : undefined;
}
