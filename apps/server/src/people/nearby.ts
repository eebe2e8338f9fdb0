import { LIMITS, METRES_PER_DEGREE, TIMINGS } from '@errand/core';
import type { LatLng } from '@errand/core';
import { sql } from 'kysely';
import type { Expression, SqlBool } from 'kysely';
import type { Change } from '../db/commit';
import { prepared } from '../db/prepared';

const COURIERS_TOLD_OF_A_JOB = 10;

/** A place, with the length of a degree of longitude there. */
export interface Centre extends LatLng {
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

export async function nearestFreeCouriers(
  change: Change,
  place: LatLng,
  except: string[],
): Promise<string[]> {
  const heardSince = change.now - TIMINGS.signalLostMs;
  const nearest = await selectNearest(change.sql, { centre: centredOn(place), heardSince, except });
  return nearest.map(({ userId }) => userId);
}
