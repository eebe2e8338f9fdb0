import { situationOf } from '@errand/core';
import type { OrderPatch, Slots } from '@errand/core';
import type { Change } from '../db/commit';
import type { Reader } from '../db/database';
import { isoTime } from '../db/values';
import { Refusal, found } from '../http/refusal';
import { setDeadlines, tellShops } from '../orders/moves';
import type { OrderRecord } from '../orders/record';
import { hasPassed, hasPrivateAddress } from '../orders/standing';
import { tellBoth } from '../orders/telling';
import { requireTimely, shopsOf, slotsFor, tripOf } from '../orders/timing';
import { noteOf } from './placing';

/** The place and time of a gift whose receiver chooses are not the sender's to change, or to learn of. */
function requireOwnAddress(order: OrderRecord): void {
  if (hasPrivateAddress(order)) throw new Refusal('forbidden');
}

export async function slotsOfOrder(reader: Reader, order: OrderRecord, now: number): Promise<Slots> {
  requireOwnAddress(order);
  return slotsFor(tripOf(order, await shopsOf(reader, order)), now);
}

/** Until its search starts, a scheduled order's time, note and receiver can be changed. */
export async function editOrder(change: Change, order: OrderRecord, patch: OrderPatch): Promise<void> {
  const { note, deliverAt, ...contact } = patch;
  if (
    order.status !== 'scheduled' ||
    (situationOf(order) === 'scheduled' && hasPassed(order.deadlineAt, change.now))
  ) {
    throw new Refusal('wrong_status', { status: order.status });
  }
  if (note !== undefined) order.note = noteOf(note);
  if (deliverAt ?? contact.contactName ?? contact.contactPhone) requireOwnAddress(order);
  Object.assign(found(order.stops.find(({ kind }) => kind === 'dropoff')), contact);

  const opens = deliverAt && isoTime(Date.parse(deliverAt));
  if (opens && opens !== order.deliverAt) {
    requireTimely(tripOf(order, await shopsOf(change.sql, order)), opens, change.now);
    order.deliverAt = opens;
    for (const stop of order.stops) stop.readyAt = undefined;
    setDeadlines(change, order);
    tellShops(change, order, 'shop_new');
  }
  tellBoth(change, order, { kind: 'changed' });
}
