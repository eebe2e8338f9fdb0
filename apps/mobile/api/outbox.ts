import type { OrderRequest } from '@errand/core';

import { newId } from '@/lib/ids';
import {
  addEntry,
  useOutbox,
  withdrawEntry,
  type Entry,
  type QueuedOrder,
  type QueuedStep,
  type Step,
} from '@/stores/outbox';

import { send, type Outcome } from './outbox-sender';

function envelope(key: string, photoUri?: string): Pick<Entry, 'key' | 'queuedAt' | 'photo'> {
  return { key, queuedAt: Date.now(), photo: photoUri ? { uri: photoUri, key: newId() } : undefined };
}

/**
 * Saves an order, then tries to send it. A wallet or card order arrives as a `draft`, still to be paid.
 * Calls with one key make one order, whatever their bodies.
 * A refusal leaves nothing in the queue. Otherwise the outbox owns the photo's file from here on.
 */
export async function queueOrder(body: OrderRequest, photoUri?: string, key = newId()): Promise<Outcome> {
  const entry: QueuedOrder = { ...envelope(key, photoUri), kind: 'order', body };
  try {
    addEntry(entry);
  } catch (error) {
    // A browser's storage is full. Kept in memory alone, the order would be called saved and then lost.
    withdrawEntry(entry.key);
    throw error;
  }
  const outcome = await send(entry);
  if (outcome.status === 'refused') withdrawEntry(entry.key);
  return outcome;
}

/** Queues a refused or long-waiting order afresh. The server holds neither, so the total may change. */
export function requeueOrder({ key, body, photo }: QueuedOrder, agreedTotal: number): Promise<Outcome> {
  const entry: QueuedOrder = { ...envelope(key, photo?.uri), kind: 'order', body: { ...body, agreedTotal } };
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
