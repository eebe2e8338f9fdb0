import type { UserEvent } from '@errand/core';
import type { Change } from '../db/commit';
import type { Caller } from '../http/api';
import { Refusal } from '../http/refusal';
import type { OrderRecord } from './store';

export type Party = 'customer' | 'courier' | 'operator';

/** What the caller is to this order. To anyone else it does not exist. */
export function partyOf(order: OrderRecord, caller: Caller): Party {
  if (caller.role === 'operator') return 'operator';
  if (caller.id === order.customerId) return 'customer';
  if (caller.id === order.courierId) return 'courier';
  throw new Refusal('not_found');
}

export function requireParty(order: OrderRecord, caller: Caller, party: 'customer' | 'courier'): void {
  if (caller.id === (party === 'customer' ? order.customerId : order.courierId)) return;
  partyOf(order, caller);
  throw new Refusal('forbidden');
}

export function tell(
  change: Change,
  order: OrderRecord,
  userId: string | undefined,
  detail: Pick<UserEvent, 'kind' | 'status' | 'amount'>,
): void {
  if (userId) change.notify(userId, { ...detail, orderId: order.id, orderType: order.type });
}
