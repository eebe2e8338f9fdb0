import { LIMITS, isHeld } from '@errand/core';
import type { Report } from '@errand/core';
import type { Change } from '../db/commit';
import { isoTime, newId } from '../db/values';
import { Refusal } from '../http/refusal';
import type { OrderRecord } from './record';
import { tellOperators } from './telling';

/** Flags the order until an operator resolves the report. */
export async function addReport(
  change: Change,
  order: OrderRecord,
  report: Pick<Report, 'kind' | 'byUserId' | 'reason' | 'stopId'>,
): Promise<void> {
  const earlier = order.reports.filter(
    ({ kind, byUserId }) => kind === 'problem' && byUserId === report.byUserId,
  );
  if (report.kind === 'problem' && earlier.length >= LIMITS.reports) throw new Refusal('too_many_reports');
  order.reports.push({ ...report, id: newId(), at: isoTime(change.now) });
  await tellOperators(change, order, 'problem');
}

/** A failed hand-over's report closes by itself once something follows it. Gives whether any did. */
export function closeHandOverReports({ now }: Change, order: OrderRecord): boolean {
  const held = order.endCause ? [] : order.stops.filter(isHeld);
  const over = order.reports.filter(
    ({ kind, stopId, resolvedAt }) =>
      kind === 'cant_deliver' && !resolvedAt && !held.some(({ id }) => id === stopId),
  );
  for (const report of over) report.resolvedAt = isoTime(now);
  return over.length > 0;
}
