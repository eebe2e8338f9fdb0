import type { CardInput, Order, OrderType, PaymentMethod } from '@errand/core';

import { api } from '@/api/client';
import { storeOrder } from '@/api/orders';
import { queueOrder } from '@/api/outbox';
import { fetchOrder, payOrder } from '@/api/payments';
import { openBankPage } from '@/components/payment/CheckingPayment';
import { copyPhoto, discardPhoto } from '@/lib/photo-files';
import { noteAttempt, readDraft, useDrafts, type Attempt } from '@/stores/draft';

import { useSending, wentAhead } from '../attempt';
import { carriesPackage, contentsOf, requestOf } from '../request';

interface Terms {
  method: PaymentMethod;
  card?: CardInput;
  agreedTotal: number;
  /** Queues the order alone, to be paid once it has reached the server. */
  payLater?: boolean;
}

export async function discardUnpaid(orderId: string): Promise<void> {
  storeOrder(await api.post<Order>(`/orders/${orderId}/cancel`));
}

/** The order that an earlier try made, unless it came to nothing. An unpaid one that has been edited since is discarded. */
async function earlierOrder(attempt: Attempt | undefined, contents: string): Promise<Order | undefined> {
  if (!attempt?.orderId) return undefined;
  const order = await fetchOrder(attempt.orderId);
  if (order.status !== 'draft') return wentAhead(order) ? order : undefined;
  if (attempt.contents === contents || order.pendingPayment) return order;
  await discardUnpaid(order.id);
  return undefined;
}

/** Undefined when the order is left waiting in the outbox. */
async function newOrder(type: OrderType, contents: string, terms: Terms): Promise<Order | undefined> {
  const draft = readDraft(type);
  const request = { ...requestOf(type, draft, terms.method), agreedTotal: terms.agreedTotal };
  // The outbox discards its photo once sent, while the draft may yet be edited and sent again.
  const photoUri = draft.photo && carriesPackage(type, draft) ? copyPhoto(draft.photo) : undefined;
  // Saved in the same tick as the outbox's entry, so that after a kill the draft is known to have been sent.
  noteAttempt(type, { contents });
  const outcome = await queueOrder(request, { draftId: draft.id, photoUri });
  if (outcome.status === 'waiting') return undefined;
  if (outcome.status === 'refused') {
    noteAttempt(type, undefined);
    if (photoUri) discardPhoto(photoUri);
    throw outcome.error;
  }
  noteAttempt(type, { contents, orderId: outcome.order.id });
  return outcome.order;
}

/** Makes the order, or takes up the unpaid one from before, and pays it. `settleAttempt` then tells how it stands. */
export async function placeOrder(type: OrderType, terms: Terms): Promise<void> {
  const { method, card, agreedTotal, payLater } = terms;
  const draft = readDraft(type);
  const contents = contentsOf(type, draft);
  const attempt = useDrafts.getState().attempts[type];
  // Another browser tab has just handed this draft to the outbox.
  if (attempt && !attempt.orderId) return;
  useSending.setState({ [type]: true });
  try {
    const order = (await earlierOrder(attempt, contents)) ?? (await newOrder(type, contents, terms));
    if (order?.status !== 'draft' || order.pendingPayment || payLater) return;
    const stops = method === 'cash' ? requestOf(type, draft, method).stops : undefined;
    const { confirmUrl } = await payOrder({ orderId: order.id, method, card, stops, agreedTotal });
    openBankPage(confirmUrl);
  } finally {
    useSending.setState({ [type]: false });
  }
}
