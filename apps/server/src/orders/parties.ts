import { TIMINGS, endedAt } from '@errand/core';
import type { Change } from '../db/commit';
import type { Caller } from '../http/api';
import { Refusal } from '../http/refusal';
import type { OrderRecord } from './record';

export type Party = 'customer' | 'courier' | 'operator';

export function findParty(order: OrderRecord, caller: Caller): Party | undefined {
  if (caller.role === 'operator') return 'operator';
  if (caller.id === order.customerId) return 'customer';
  return caller.id === order.courierId ? 'courier' : undefined;
}

/** What the caller is to this order. To anyone else it does not exist. */
export function partyOf(order: OrderRecord, caller: Caller): Party {
  const party = findParty(order, caller);
  if (!party) throw new Refusal('not_found');
  return party;
}

export function requireParty(order: OrderRecord, caller: Caller, party: 'customer' | 'courier'): void {
  if (caller.id === (party === 'customer' ? order.customerId : order.courierId)) return;
  partyOf(order, caller);
  throw new Refusal('forbidden');
}

/** Whether this courier holds the job, or ever did. */
export function hasWorkedOn(order: OrderRecord, userId: string): boolean {
  return order.courierId === userId || order.formerCouriers.some(({ id }) => id === userId);
}

/** A courier may file a receipt or a report until a day after leaving the job. */
export function requireMayFile({ now }: Change, order: OrderRecord, caller: Caller): void {
  const former = order.formerCouriers.find(({ id }) => id === caller.id);
  if (!former && partyOf(order, caller) !== 'courier') return;
  const leftAt = former ? Date.parse(former.leftAt) : (endedAt(order) ?? now);
  if (now >= leftAt + TIMINGS.lateFilingMs) throw new Refusal('too_late');
}
