import { COURIER_STATUSES, hasEnded, nextCourierStep, type Order, type StatusEvent } from '@errand/core';
import { t } from '@lingui/core/macro';

import { statusLabel } from './wording';

export interface TimelineRow {
  key: string;
  label: string;
  state: 'done' | 'current' | 'ahead' | 'setback';
  at?: string;
  detail?: string;
  photo?: string;
}

function rowsOf({ id, status, at, reason, photo }: StatusEvent, order: Order): TimelineRow[] {
  const setback = status === 'cancelled' || status === 'failed';
  const label = status === 'draft' ? t`Order created` : statusLabel(status, order.type);
  const row: TimelineRow = { key: id, label, at, photo, state: setback ? 'setback' : 'done' };
  if (reason === undefined) return [row];
  return [
    { key: `${id}.release`, label: t`Courier released the job`, detail: reason, at, state: 'setback' },
    row,
  ];
}

function rowsAhead(order: Order): TimelineRow[] {
  const reached = COURIER_STATUSES.findIndex((status) => status === order.status);
  return COURIER_STATUSES.flatMap((status, index) => {
    const rows: TimelineRow[] = [];
    if (index > reached) rows.push({ key: status, label: statusLabel(status, order.type), state: 'ahead' });
    if (index >= reached && nextCourierStep({ ...order, status }) === 'cash')
      rows.push({ key: 'cash', label: t`Cash due to the courier`, state: 'ahead' });
    return rows;
  });
}

/** What has happened, in order, and then the steps still to come. */
export function timelineRows(order: Order): TimelineRow[] {
  const { events, status, cashTakenAt } = order;
  const wasPaid = events.some((event) => event.status === 'searching');
  const rows = events
    .filter((event) => event.status !== 'draft' || !wasPaid)
    .flatMap((event) => rowsOf(event, order));
  if (wasPaid && rows.length > 1) rows[0]!.label = t`Order placed`;
  const latest = rows.at(-1);
  if (latest && !hasEnded(status)) latest.state = 'current';

  if (cashTakenAt) {
    const later = rows.findIndex(({ at = '' }) => at > cashTakenAt);
    const cash: TimelineRow = {
      key: 'cash',
      label: t`Cash paid to the courier`,
      at: cashTakenAt,
      state: 'done',
    };
    rows.splice(later < 0 ? rows.length : later, 0, cash);
  }
  return hasEnded(status) ? rows : [...rows, ...rowsAhead(order)];
}
