import { isHeld, isOnTheRoad, isPlaced, mayRetry } from '@errand/core';
import type { ProblemRequest, Report } from '@errand/core';
import type { Change } from '../db/commit';
import { isoTime } from '../db/values';
import type { Caller } from '../http/api';
import { found } from '../http/refusal';
import { requireMayFile } from '../orders/parties';
import type { OrderRecord } from '../orders/record';
import { addReport } from '../orders/reports';
import { tell, tellBoth, tellOperators } from '../orders/telling';
import { bringBack, straightDetour, tryAgain } from './decisions';
import { failHandOver, goOnWithoutSoldOut } from './steps';

export async function reportProblem(
  change: Change,
  order: OrderRecord,
  caller: Caller,
  request: ProblemRequest,
): Promise<void> {
  if (request.cantDeliver) return failHandOver(change, order, caller, request);
  requireMayFile(change, order, caller);
  await addReport(change, order, { kind: 'problem', byUserId: caller.id, reason: request.reason });
}

async function resolve(
  change: Change,
  order: OrderRecord,
  report: Report,
  answer: string | undefined,
): Promise<void> {
  const stop =
    isOnTheRoad(order.status) && order.stops.filter(isPlaced).find(({ id }) => id === report.stopId);
  if (stop && report.kind === 'sold_out') await goOnWithoutSoldOut(change, order, stop);
  // A failed hand-over is not over until something follows it: the free second try, or else the way back.
  const held = stop && isHeld(stop) && stop;
  if (held && mayRetry(order, held)) await tryAgain(change, order, held, straightDetour(order, held));
  else if (held) await bringBack(change, order, held);

  report.resolvedAt = isoTime(change.now);
  report.answer = answer || undefined;
  if (report.kind === 'problem') tell(change, order, report.byUserId, { kind: 'problem_resolved' });
  else if (!held) tellBoth(change, order, { kind: 'problem_resolved' });
}

/** One report, or every open one. Never a claim: that is booked or rejected. */
export async function resolveReports(
  change: Change,
  order: OrderRecord,
  { problemId, answer }: { problemId?: string; answer?: string },
): Promise<void> {
  const reports = problemId ? [found(order.reports.find(({ id }) => id === problemId))] : order.reports;
  for (const report of reports) if (!report.resolvedAt) await resolve(change, order, report, answer);
  await tellOperators(change, order, 'changed');
}
