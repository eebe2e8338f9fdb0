import type { UserEvent } from '@errand/core';
import type { Change } from '../db/commit';
import { operatorIds } from '../people/users';
import type { OrderRecord } from './record';

type Detail = Pick<UserEvent, 'kind' | 'status' | 'amount' | 'stopId'>;

export function tell(change: Change, order: OrderRecord, userId: string | undefined, detail: Detail): void {
  if (userId) change.notify(userId, { ...detail, orderId: order.id, orderType: order.type });
}

/** The customer, and the courier if there is one. */
export function tellBoth(change: Change, order: OrderRecord, detail: Detail): void {
  tell(change, order, order.customerId, detail);
  tell(change, order, order.courierId, detail);
}

export async function tellOperators(
  change: Change,
  order: OrderRecord,
  kind: 'problem' | 'changed',
): Promise<void> {
  for (const id of await operatorIds(change.sql)) tell(change, order, id, { kind });
}

/** News that may also go out by SMS or mail. `about` is a supplier for a shop's, and a parcel for a receiver's. */
export interface Notice {
  orderId: string;
  kind: 'price' | 'held' | 'due' | 'ended' | 'gift_arrived' | 'shop_new' | 'shop_cancelled' | 'receiver_link';
  about?: string;
}

/** Nothing is sent inside a request: a timer does that. */
export function sendLater(change: Change, order: OrderRecord, kind: Notice['kind'], about = ''): void {
  change.setTimer('notice', `${order.id} ${kind} ${about}`.trim(), change.now);
}

export function noticeOf(timerKey: string): Notice {
  const [orderId, kind, about] = timerKey.split(' ') as [string, Notice['kind'], string?];
  return { orderId, kind, about };
}
