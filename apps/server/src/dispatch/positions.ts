import type { PositionReport } from '@errand/core';
import { prepared } from '../db/prepared';
import { CLOCK_SLACK_MS } from '../orders/positions';
import type { StoredPosition } from '../orders/positions';
import type { Services } from '../services';
import { serverTimeOf } from './deviceTime';

interface Report {
  courierId: string;
  position: StoredPosition;
  now: number;
  future: number;
}

const keepIfNewest = prepared((sql, { courierId, position, now, future }: Report) =>
  sql
    .updateTable('couriers')
    .set({ ...position, reported: 1, heardAt: now })
    .where('userId', '=', courierId)
    .where((eb) =>
      eb.or([
        eb('reported', '=', 0),
        eb('positionAt', '<=', position.positionAt),
        eb('positionAt', '>', future),
      ]),
    )
    .returning('customerId'),
);

/** Only the newest position is kept, by the time it was taken on the server's clock. */
export function reportPosition(
  { db, clock }: Services,
  courierId: string,
  report: PositionReport,
): Promise<void> {
  const now = clock.now();
  const heading = Math.max(0, report.heading ?? 0);
  const position = { lat: report.lat, lng: report.lng, heading, positionAt: serverTimeOf(report, now) };

  return db.transact(async ({ sql, signal }) => {
    const [courier] = await keepIfNewest(sql, { courierId, position, now, future: now + CLOCK_SLACK_MS });
    if (courier?.customerId) signal(courier.customerId);
  });
}
