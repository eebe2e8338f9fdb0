import type { Order, OrderType } from '@errand/core';

import { keys } from '@/api/keys';
import { queryClient } from '@/api/query-client';
import { clearDraft, noteAttempt, readDraft, useDrafts } from '@/stores/draft';

import { contentsOf } from './request';

/** The services whose order this run of the app is sending right now. */
export const sending = new Set<OrderType>();

export function wentAhead({ events }: Order): boolean {
  return events.some(({ status }) => status === 'searching');
}

/**
 * Catches up with what became of a draft that was sent: paid later or elsewhere, discarded, or left with the
 * outbox when the app was killed. Gives the page that shows the order, if the draft has turned into one.
 */
export function settleAttempt(type: OrderType): `/order/${string}` | '/orders' | undefined {
  const attempt = useDrafts.getState().attempts[type];
  if (!attempt || sending.has(type)) return undefined;
  const { orderId, contents } = attempt;
  const order = orderId ? queryClient.getQueryData<Order>(keys.order(orderId)) : undefined;
  if (orderId && (!order || order.status === 'draft')) return undefined;

  if ((order && !wentAhead(order)) || contents !== contentsOf(type, readDraft(type))) {
    noteAttempt(type, undefined);
    return undefined;
  }
  clearDraft(type);
  return order ? `/order/${order.id}` : '/orders';
}
