import type { CardInput, Order, OrderType, PaymentMethod } from '@errand/core';

import { cancelOrder, fetchOrder } from '@/api/orders';
import { queueOrder } from '@/api/outbox';
import { useSending, wentAhead } from '@/components/shared/draft/attempt';
import { contentsOf, photoOf, requestOf } from '@/components/shared/draft/request';
import { startPayment } from '@/components/shared/payment/machine';
import { newId } from '@/lib/ids';
import { copyPhoto, discardPhoto } from '@/lib/photo-files';
import { noteAttempt, readDraft, replaceOrderKey, useDrafts, type Attempt } from '@/stores/draft';

interface Terms {
  method: PaymentMethod;
  card?: CardInput;
  agreedTotal: number;
  /** Queues the order alone, to be paid once it has reached the server. */
  payLater?: boolean;
}

/** The order that an earlier try made, unless it came to nothing. An unpaid one that has been edited since is discarded. */
async function earlierOrder(attempt: Attempt | undefined, contents: string): Promise<Order | undefined> {
  if (!attempt?.orderId) return undefined;
  const order = await fetchOrder(attempt.orderId);
  if (order.status !== 'draft') return wentAhead(order) ? order : undefined;
  if (attempt.contents === contents || order.pendingPayment) return order;
  await cancelOrder(order.id);
  return undefined;
}

/** Undefined when the order is left waiting in the outbox. */
async function newOrder(
  type: OrderType,
  key: string,
  contents: string,
  terms: Terms,
): Promise<Order | undefined> {
  const draft = readDraft(type);
  const request = { ...requestOf(type, draft, terms.method), agreedTotal: terms.agreedTotal };
  // The outbox discards its photo once sent, while the draft may yet be edited and sent again.
  const photo = photoOf(type, draft);
  const photoUri = photo && copyPhoto(photo);
  let order: Order;
  try {
    // Saved in the same tick as the outbox's entry, so that after a kill the draft is known to have been sent.
    noteAttempt(type, { contents });
    const outcome = await queueOrder(request, photoUri, key);
    if (outcome.status === 'refused') throw outcome.error;
    if (outcome.status === 'waiting') return undefined;
    order = outcome.order;
  } catch (error) {
    noteAttempt(type, undefined);
    if (photoUri) discardPhoto(photoUri);
    throw error;
  }
  noteAttempt(type, { contents, orderId: order.id });
  // Should this order come to nothing, every tab works out the same key for the one that replaces it.
  replaceOrderKey(type, `after.${order.id}`);
  return order;
}

/** Makes the order, or takes up the unpaid one from before, and pays it. `settleAttempt` then tells how it stands. */
export async function placeOrder(type: OrderType, terms: Terms): Promise<void> {
  const { method, card, agreedTotal, payLater } = terms;
  const draft = readDraft(type);
  const contents = contentsOf(type, draft);
  const { attempts, orderKeys } = useDrafts.getState();
  const attempt = attempts[type];
  const key = orderKeys[type] ?? newId();
  // It is being sent, or is with the outbox already, perhaps from another browser tab.
  if (useSending.getState()[type] || (attempt && !attempt.orderId)) return;
  useSending.setState({ [type]: true });
  try {
    const order = (await earlierOrder(attempt, contents)) ?? (await newOrder(type, key, contents, terms));
    if (order?.status !== 'draft' || order.pendingPayment || payLater) return;
    const stops = method === 'cash' ? requestOf(type, draft, method).stops : undefined;
    await startPayment({ orderId: order.id, method, card, stops, agreedTotal }, agreedTotal);
  } finally {
    useSending.setState({ [type]: false });
  }
}
