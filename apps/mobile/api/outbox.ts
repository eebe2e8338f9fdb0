import type { MessageRequest, OrderRequest } from '@errand/core';

import { newId } from '@/lib/ids';
import {
  addEntry,
  isStep,
  useOutbox,
  withdrawEntry,
  type Entry,
  type QueuedMessage,
  type QueuedOrder,
  type QueuedStep,
  type Step,
} from '@/stores/outbox';

import { send, type Outcome } from './outbox-sender';

function envelope(key: string, photoUri?: string): Pick<Entry, 'key' | 'queuedAt' | 'photo'> {
  return { key, queuedAt: Date.now(), photo: photoUri ? { uri: photoUri, key: newId() } : undefined };
}

/** Throws when a browser's storage is full. Kept in memory alone, the entry would be called saved and then lost. */
function save(entry: Entry): void {
  try {
    addEntry(entry);
  } catch (error) {
    withdrawEntry(entry.key);
    throw error;
  }
}

/**
 * Saves an order, then tries to send it. A wallet or card order arrives as a `draft`, still to be paid.
 * Calls with one key make one order, whatever their bodies.
 * A refusal leaves nothing in the queue. Otherwise the outbox owns the photo's file from here on.
 */
export async function queueOrder(body: OrderRequest, photoUri?: string, key = newId()): Promise<Outcome> {
  const entry: QueuedOrder = { ...envelope(key, photoUri), kind: 'order', body };
  save(entry);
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

/** Where it was taken, and the id that its photo was given, make a step no other step. */
function gistOf({ kind, body }: Step): string {
  return JSON.stringify({ kind, ...body, position: undefined, photoId: undefined });
}

/** Saves a courier's step, which the job screen shows at once, then tries to send it. A double tap saves one. */
export function queueStep(orderId: string, step: Step, photoUri?: string): Promise<Outcome> {
  const twin = useOutbox
    .getState()
    .entries.filter(isStep)
    .find((queued) => !queued.refusal && queued.orderId === orderId && gistOf(queued) === gistOf(step));
  if (twin) return send(twin);
  const entry: QueuedStep = { ...envelope(newId(), photoUri), ...step, orderId };
  save(entry);
  return send(entry);
}

/** Saves a message, then tries to send it. The outbox owns the photo's file from here on. */
export function queueMessage(orderId: string, body: MessageRequest, photoUri?: string): Promise<unknown> {
  const entry: QueuedMessage = { ...envelope(newId(), photoUri), kind: 'message', orderId, body };
  save(entry);
  return send(entry);
}
