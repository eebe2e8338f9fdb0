import type { Order, OrderRequest } from '@errand/core';

import { newId } from '@/lib/ids';
import {
  addEntry,
  findEntry,
  useOutbox,
  withdrawEntry,
  type Entry,
  type QueuedOrder,
  type QueuedStep,
  type Step,
} from '@/stores/outbox';

import { api } from './client';
import { isRefusal } from './errors';
import { send, type Outcome } from './outbox-sender';

interface OrderOptions {
  /** Saved with the draft, and new for each new draft (`newId()`). */
  draftId: string;
  /** The package's photo. Unless the order is refused, the outbox owns the file from here on. */
  photoUri?: string;
}

/** Tells an edited draft from the same one. A new quote alone does not make it another order. */
function fingerprint(request: OrderRequest): string {
  let hash = 0;
  for (const char of JSON.stringify({ ...request, agreedTotal: undefined }))
    hash = (Math.imul(hash, 16_777_619) ^ (char.codePointAt(0) ?? 0)) >>> 0;
  return hash.toString(36);
}

function envelope(key: string, photoUri?: string): Pick<Entry, 'key' | 'queuedAt' | 'photo'> {
  return { key, queuedAt: Date.now(), photo: photoUri ? { uri: photoUri, key: newId() } : undefined };
}

function hasStopped(key: string): boolean {
  const entry = findEntry(key);
  return entry?.kind === 'order' && Boolean(entry.refusal ?? entry.asking);
}

async function place(key: string, request: OrderRequest, photoUri?: string): Promise<Outcome> {
  const placed = useOutbox.getState().placed.find((earlier) => earlier.key === key);
  if (placed) {
    try {
      const order = await api.get<Order>(`/orders/${placed.orderId}`);
      const cameToNothing = order.status === 'cancelled' || order.status === 'failed';
      return cameToNothing ? place(`after-${order.id}`, request, photoUri) : { status: 'sent', order };
    } catch (error) {
      return isRefusal(error) ? { status: 'refused', error } : { status: 'waiting' };
    }
  }

  // The server is known not to hold a refused or an asking entry, so this request takes its place.
  if (hasStopped(key)) withdrawEntry(key);
  const entry: Entry = { ...envelope(key, photoUri), kind: 'order', body: request };
  if (!findEntry(key)) addEntry(entry);
  const outcome = await send(entry);
  if (outcome.status === 'refused') withdrawEntry(key);
  // An old entry stops to ask, and submitting its draft again is the answer.
  return hasStopped(key) ? place(key, request, photoUri) : outcome;
}

/**
 * Saves an order, then tries to send it. The same draft gives the same order, also after a restart.
 * A wallet or card order arrives as a `draft`, still to be paid. A refusal leaves nothing in the queue.
 */
export function queueOrder(request: OrderRequest, { draftId, photoUri }: OrderOptions): Promise<Outcome> {
  return place(`${draftId}-${fingerprint(request)}`, request, photoUri);
}

/** Queues a refused or long-waiting order afresh. The server holds neither, so the total may change. */
export function requeueOrder({ key, body, photo }: QueuedOrder, agreedTotal: number): Promise<Outcome> {
  const entry: QueuedOrder = { ...envelope(key, photo?.uri), kind: 'order', body: { ...body, agreedTotal } };
  withdrawEntry(key);
  addEntry(entry);
  return send(entry);
}

/** Saves a courier's step, which the job screen shows at once, then tries to send it. A double tap saves one. */
export function queueStep(orderId: string, step: Step, photoUri?: string): Promise<Outcome> {
  const twin = useOutbox
    .getState()
    .entries.find(
      (queued) =>
        !queued.refusal &&
        queued.kind !== 'order' &&
        queued.orderId === orderId &&
        JSON.stringify(queued.body) === JSON.stringify(step.body),
    );
  if (twin) return send(twin);
  const entry: QueuedStep = { ...envelope(newId(), photoUri), ...step, orderId };
  addEntry(entry);
  return send(entry);
}
