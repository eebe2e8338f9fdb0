import {
  hasEnded,
  isLoading,
  isOpen,
  isUnloading,
  owesCash,
  type Order,
  type OrderStatus,
  type StatusEvent,
  type Stop,
} from '@errand/core';
import { t } from '@lingui/core/macro';

import { formatsFor } from '@/lib/format';
import { currentLang } from '@/lib/i18n';

import { situationLabel, statusLabel, whoAndWhere } from './wording';

export interface TimelineRow {
  key: string;
  label: string;
  state: 'done' | 'current' | 'ahead' | 'setback';
  at?: string;
  detail?: string;
  photo?: string;
}

/** These are told by the stops, each with its own place and proof. */
const TOLD_BY_STOPS: OrderStatus[] = ['picked_up', 'delivered'];

function eventRows({ id, status, at, reason }: StatusEvent, order: Order): TimelineRow[] {
  if (TOLD_BY_STOPS.includes(status)) return [];
  const label = status === 'draft' ? t`Order created` : statusLabel(status, order.type);
  const row: TimelineRow = hasEnded(status)
    ? { key: id, label: situationLabel(order), at, state: 'setback' }
    : { key: id, label, at, state: 'done' };
  if (reason === undefined) return [row];
  const release =
    reason === 'reassigned'
      ? { label: t`The job was taken from the courier` }
      : { label: t`Courier released the job`, detail: reason };
  return [{ key: `${id}.release`, ...release, at, state: 'setback' }, row];
}

function doneLabel(order: Order, stop: Stop): string {
  if (stop.kind === 'return') return t`Brought back`;
  if (stop.tasks.includes('meet')) return t`Met the courier`;
  if (isLoading(stop)) return statusLabel('picked_up', order.type);
  return stop.tasks.includes('hand_over') ? t`Delivered` : t`Cash collected`;
}

function aheadLabel({ kind, tasks }: Stop): string {
  if (kind === 'return') return t`Courier brings it back`;
  if (tasks.includes('meet')) return t`Meeting with the courier`;
  if (tasks.includes('buy')) return t`Courier buys the goods`;
  if (tasks.includes('load')) return t`Courier picks it up`;
  return tasks.includes('hand_over') ? t`Courier hands it over` : t`Courier collects the cash`;
}

function failureRow(stop: Stop, { at, reason, choice }: NonNullable<Stop['failure']>): TimelineRow {
  const next =
    choice &&
    {
      retry: t`Next: a second try`,
      redirect: t`Next: another address`,
      return: stop.tasks.includes('hand_over') ? t`Next: the way back` : undefined,
      operator: t`Next: an operator decides`,
      appeared: undefined,
    }[choice];
  const detail = [whoAndWhere(stop), reason, next].filter(Boolean).join('\n');
  return { key: `${stop.id}.failed`, label: t`Could not hand over`, at, detail, state: 'setback' };
}

function stopRows(order: Order, stop: Stop): TimelineRow[] {
  const { id, cashTakenAt, failure, doneAt, collectedAmount, photo } = stop;
  const rows: TimelineRow[] = failure ? [failureRow(stop, failure)] : [];
  if (cashTakenAt)
    rows.push({ key: `${id}.cash`, label: t`Cash paid to the courier`, at: cashTakenAt, state: 'done' });
  if (stop.state !== 'done' || !(isLoading(stop) || isUnloading(stop))) return rows;
  const amount = formatsFor(currentLang()).money(collectedAmount ?? 0);
  const detail = [whoAndWhere(stop), collectedAmount !== undefined && t`${amount} collected`].filter(Boolean);
  return [
    ...rows,
    { key: id, label: doneLabel(order, stop), at: doneAt, detail: detail.join('\n'), photo, state: 'done' },
  ];
}

function rowsAhead(order: Order): TimelineRow[] {
  const { status, stops } = order;
  // A cancelled order may still have its way back.
  const open = stops.filter((stop) => isOpen(stop) && (!hasEnded(status) || stop.kind === 'return'));
  const firstLoading = stops.find(isLoading);
  const firstDoor = stops.find(isUnloading);
  const rows: Omit<TimelineRow, 'state'>[] = [];

  if (!hasEnded(status) && !order.courierId)
    rows.push({ key: 'accepted', label: t`A courier takes the job` });
  for (const stop of open) {
    if (stop === firstLoading && stop.state === 'waiting')
      rows.push({
        key: 'at_pickup',
        label: stop.kind === 'buy' ? t`Courier reaches the shop` : t`Courier reaches the pick-up`,
      });
    if (stop === firstDoor && status !== 'delivering')
      rows.push({ key: 'delivering', label: t`Courier sets off` });
    if (owesCash(stop)) rows.push({ key: `${stop.id}.cash`, label: t`Cash due to the courier` });
    if (isLoading(stop) || isUnloading(stop))
      rows.push({ key: stop.id, label: aheadLabel(stop), detail: whoAndWhere(stop) });
  }
  return rows.map((row) => ({ ...row, state: 'ahead' }));
}

/** What has happened, in order, and then the steps still to come. */
export function timelineRows(order: Order): TimelineRow[] {
  const wasPaid = order.events.some(({ status }) => status === 'searching' || status === 'scheduled');
  const events = order.events.filter(({ status }) => status !== 'draft' || !wasPaid);
  const rowsOf = (...statuses: OrderStatus[]): TimelineRow[] =>
    events.filter(({ status }) => statuses.includes(status)).flatMap((event) => eventRows(event, order));
  const rowsAt = (stops: Stop[]): TimelineRow[] => stops.flatMap((stop) => stopRows(order, stop));

  // Laid out in the order of a ride, which settles steps taken at the same moment.
  const past = [
    ...rowsOf('draft', 'scheduled', 'searching', 'accepted', 'at_pickup'),
    ...rowsAt(order.stops.filter((stop) => !isUnloading(stop))),
    ...rowsOf('delivering'),
    ...rowsAt(order.stops.filter(isUnloading)),
    ...rowsOf('cancelled', 'failed'),
  ].sort((a, b) => Date.parse(a.at ?? order.updatedAt) - Date.parse(b.at ?? order.updatedAt));

  if (wasPaid && past.length > 1) past[0]!.label = t`Order placed`;
  const latest = past.at(-1);
  if (latest?.state === 'done' && !hasEnded(order.status)) latest.state = 'current';
  return [...past, ...rowsAhead(order)];
}
