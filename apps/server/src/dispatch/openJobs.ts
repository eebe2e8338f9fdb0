import type { LatLng, OpenJob, Page, PageQuery } from '@errand/core';
import { sql } from 'kysely';
import type { Reader } from '../db/database';
import { prepared } from '../db/prepared';
import { invalidField } from '../http/refusal';
import { hasWorkedOn } from '../orders/parties';
import { hasPassed } from '../orders/standing';
import { mapReadable } from '../orders/store';
import { openJobView } from '../orders/views/courier';
import { readCourier } from '../people/couriers';
import { centredOn, squaredDistance, withinJobRadius } from '../people/nearby';
import type { Centre } from '../people/nearby';
import type { Services } from '../services';

interface JobSearch {
  courierId: string;
  near: LatLng;
  now: number;
  skip: number;
  limit: number;
}

const selectNearest = prepared(
  (db, { centre, courierId, skip, limit }: Omit<JobSearch, 'near' | 'now'> & { centre: Centre }) => {
    // The index holds all that is sorted by, so only the page's own records are read.
    const nearest = db
      .selectFrom('orders')
      .select(['id', sql<number>`${squaredDistance('startLat', 'startLng', centre)}`.as('distance')])
      .where('status', '=', sql.lit('searching'))
      .where('customerId', '!=', courierId)
      .orderBy('distance')
      .orderBy('id')
      // Given a bare parameter here, SQLite would plan the statement afresh each time.
      .limit((eb) => eb.cast<number>(eb.val(limit), 'integer'))
      .offset(skip);
    return db
      .selectFrom(nearest.as('nearest'))
      .innerJoin('orders', 'orders.id', 'nearest.id')
      .select(['orders.id', 'record'])
      .where(withinJobRadius(sql.ref('distance')))
      .orderBy('distance')
      .orderBy('orders.id');
  },
);

/** Nearest first. */
export async function jobsNear(
  log: Pick<Services, 'reportError'>,
  reader: Reader,
  { courierId, near, now, skip, limit }: JobSearch,
): Promise<{ jobs: OpenJob[]; more: boolean }> {
  const rows = await selectNearest(reader, { centre: centredOn(near), courierId, skip, limit: limit + 1 });
  const jobs = mapReadable(log, rows.slice(0, limit), (order) =>
    hasPassed(order.deadlineAt, now) || hasWorkedOn(order, courierId) ? undefined : openJobView(order, near),
  );
  return { jobs, more: rows.length > limit };
}

async function lastPlace(reader: Reader, courierId: string): Promise<LatLng> {
  const { lat, lng } = await readCourier(reader, courierId);
  if (lat === null || lng === null) throw invalidField('near', 'required');
  return { lat, lng };
}

/** The cursor counts the jobs already seen. */
export async function openJobs(
  services: Services,
  courierId: string,
  query: PageQuery & { near?: LatLng },
): Promise<Page<OpenJob>> {
  const { db, clock } = services;
  const near = query.near ?? (await lastPlace(db.read, courierId));
  const skip = Number(/^\d{1,6}$/.exec(query.cursor ?? '')?.[0] ?? 0);
  const { jobs, more } = await jobsNear(services, db.read, {
    courierId,
    near,
    now: clock.now(),
    skip,
    limit: query.limit,
  });
  return { items: jobs, nextCursor: more ? String(skip + query.limit) : null };
}
