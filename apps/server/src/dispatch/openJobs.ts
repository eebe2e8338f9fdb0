import { straightDistanceM } from '@errand/core';
import type { LatLng, OpenJob, Page, PageQuery } from '@errand/core';
import type { Reader } from '../db/database';
import { found, invalidField } from '../http/refusal';
import { parseOrder } from '../orders/store';
import type { OrderRecord } from '../orders/store';
import type { Services } from '../services';
import { centredOn, readCourier, squaredDistance, withinJobRadius } from './presence';

/** Built field by field: contacts, directions and the note are for the courier who holds the job. */
function presentJob(order: OrderRecord, near: LatLng): OpenJob {
  const { id, type, paymentMethod, fee, total, goodsEstimate, collectAmount, distanceM, deadlineAt } = order;
  return {
    ...{ id, type, paymentMethod, fee, total, goodsEstimate, collectAmount, distanceM, deadlineAt },
    stops: order.stops.map(({ seq, kind, placeName, lat, lng }) => ({ seq, kind, placeName, lat, lng })),
    package: order.package && { size: order.package.size, weightKg: order.package.weightKg },
    awayM: straightDistanceM(near, found(order.stops[0])),
  };
}

async function lastPlace(reader: Reader, courierId: string): Promise<LatLng> {
  const { lat, lng } = await readCourier(reader, courierId);
  if (lat === null || lng === null) throw invalidField('near', 'required');
  return { lat, lng };
}

/** Nearest first. The cursor counts the jobs already seen. */
export async function openJobs(
  { db, clock }: Services,
  courierId: string,
  query: PageQuery & { near?: LatLng },
): Promise<Page<OpenJob>> {
  const near = query.near ?? (await lastPlace(db.read, courierId));
  const seen = Number(/^\d{1,6}$/.exec(query.cursor ?? '')?.[0] ?? 0);
  const distance = squaredDistance('startLat', 'startLng', centredOn(near));
  const rows = await db.read
    .selectFrom('orders')
    .select('record')
    .where('status', '=', 'searching')
    .where('deadlineAt', '>', clock.now())
    .where('customerId', '!=', courierId)
    .where(withinJobRadius(distance))
    .orderBy(distance)
    .orderBy('id')
    .limit(query.limit + 1)
    .offset(seen)
    .execute();
  return {
    items: rows
      .slice(0, query.limit)
      .map(parseOrder)
      .filter((order) => !order.internal.releasedBy.includes(courierId))
      .map((order) => presentJob(order, near)),
    nextCursor: rows.length > query.limit ? String(seen + query.limit) : null,
  };
}
