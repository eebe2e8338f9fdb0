import type { Order, OrderType } from '@errand/core';
import { create } from 'zustand';

import { keys } from '@/api/keys';
import { queryClient } from '@/api/query-client';
import { newId } from '@/lib/ids';
import { clearDraft, noteAttempt, readDraft, replaceOrderKey, useDrafts } from '@/stores/draft';

import { contentsOf } from './request';

/** The services whose order this run of the app is sending right now. */
export const useSending = create<Partial<Record<OrderType, boolean>>>(() => ({}));

export function wentAhead({ events }: Order): boolean {
  return events.some(({ status }) => status === 'searching' || status === 'scheduled');
}

/**
 * Catches up with what became of a draft that was sent: paid later or elsewhere, discarded, or left with the
 * outbox when the app was killed. Gives the page that shows the order, if it went ahead.
 */
export function settleAttempt(type: OrderType): `/order/${string}` | '/orders' | undefined {
  const attempt = useDrafts.getState().attempts[type];
  if (!attempt || useSending.getState()[type]) return undefined;
  const { orderId, contents } = attempt;
  const order = orderId ? queryClient.getQueryData<Order>(keys.order(orderId)) : undefined;
  if (orderId && (!order || order.status === 'draft')) return undefined;

  noteAttempt(type, undefined);
  if (order && !wentAhead(order)) return undefined;
  replaceOrderKey(type, newId());
  // What was typed since it was sent is kept, as the start of another order.
  if (contents === contentsOf(type, readDraft(type))) clearDraft(type);
  return order ? `/order/${order.id}` : '/orders';
}
