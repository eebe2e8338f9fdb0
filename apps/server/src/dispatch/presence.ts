import { TIMINGS } from '@errand/core';
import type { CourierState, OnlineRequest } from '@errand/core';
import { sql } from 'kysely';
import type { Change } from '../db/commit';
import type { Reader } from '../db/database';
import { found, invalidField } from '../http/refusal';
import { goOffline, lockCourier, readCourier, updateCourier } from '../people/couriers';
import type { Services } from '../services';
import { jobsNear } from './openJobs';

const JOBS_TOLD_ON_GOING_ONLINE = 3;

export async function courierState(reader: Reader, userId: string): Promise<CourierState> {
  const { online, jobId } = await readCourier(reader, userId);
  const returns = await reader
    .selectFrom('orders')
    .select('id')
    .where('courierId', '=', userId)
    .where('goodsOut', '=', sql.lit(1))
    .execute();
  return {
    online: online === 1,
    jobId: jobId ?? undefined,
    returnIds: returns.length > 0 ? returns.map(({ id }) => id) : undefined,
  };
}

export async function setOnline(
  { reportError }: Services,
  change: Change,
  userId: string,
  { online, lat, lng }: OnlineRequest,
): Promise<void> {
  if (!online) return goOffline(change, userId);
  if (lat === undefined || lng === undefined)
    throw invalidField(lat === undefined ? 'lat' : 'lng', 'required');
  const before = found(await lockCourier(change, userId));
  const place = before.jobId ? {} : ({ lat, lng, positionAt: change.now, reported: 0 } as const);
  await updateCourier(change, userId, { online: 1, heardAt: change.now, ...place });

  // Jobs that opened while the courier was away were announced to others.
  const wasAway = !before.online || (before.positionAt ?? 0) < change.now - TIMINGS.signalLostMs;
  if (before.jobId || !wasAway) return;
  const search = {
    courierId: userId,
    near: { lat, lng },
    now: change.now,
    skip: 0,
    limit: JOBS_TOLD_ON_GOING_ONLINE,
  };
  for (const { id, type, courierPay } of (await jobsNear({ reportError }, change.sql, search)).jobs) {
    change.notify(userId, { kind: 'job', orderId: id, orderType: type, amount: courierPay });
  }
}
