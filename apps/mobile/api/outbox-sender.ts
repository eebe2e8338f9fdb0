import { hasEnded, TIMINGS, type Order } from '@errand/core';

import { changeEntry, findEntry, removeEntry, useOutbox, type Entry } from '@/stores/outbox';

import { api } from './client';
import { refreshCourier } from './couriers';
import { errorText, isRefusal, type ApiError } from './errors';
import { refreshOrder, storeOrder } from './orders';
import { uploadPhoto } from './photos';
import { placedOrder } from './placed-order';

export type Outcome =
  { status: 'sent'; order: Order } | { status: 'waiting' } | { status: 'refused'; error: ApiError };

const WAITING: Outcome = { status: 'waiting' };

const running = new Map<string, Promise<Outcome>>();

/** A lane holds one order's entries, which go strictly in turn. No lane waits for another. */
function laneOf(entry: Entry): string {
  return entry.kind === 'order' ? entry.key : entry.orderId;
}

function sendable(): Entry[] {
  return useOutbox
    .getState()
    .entries.filter((entry) => !entry.refusal && !(entry.kind === 'order' && entry.asking));
}

function withPhotoId(entry: Entry, photoId: string): Entry {
  const photo = entry.photo && { ...entry.photo, uploaded: true as const };
  if (entry.kind === 'status') return { ...entry, photo, body: { ...entry.body, photoId } };
  if (entry.kind !== 'order' || !entry.body.package) return { ...entry, photo };
  return { ...entry, photo, body: { ...entry.body, package: { ...entry.body.package, photoId } } };
}

async function post({ key, photo }: Entry): Promise<Order | null> {
  if (photo && !photo.uploaded) {
    const photoId = await uploadPhoto(photo.uri, photo.key);
    changeEntry(key, (entry) => withPhotoId(entry, photoId));
  }
  // Meanwhile it may have been removed, or sent by another tab, or another user may have signed in.
  const entry = findEntry(key);
  if (!entry) return null;
  const options = { idempotencyKey: key };
  if (entry.kind !== 'order')
    return api.post<Order>(`/orders/${entry.orderId}/${entry.kind}`, entry.body, options);
  return api.post<Order>('/orders', entry.body, options).catch((error: unknown) => {
    // Another tab sent the same draft first, with its own upload of the photo or another way to pay.
    if (isRefusal(error, 'key_reused')) return placedOrder(key);
    throw error;
  });
}

/** An earlier send may have arrived with its reply lost. Then there is nothing left to ask the customer. */
async function findOrAsk(key: string): Promise<Order | null> {
  const order = await placedOrder(key);
  if (!order) changeEntry(key, (entry) => ({ ...entry, asking: true }));
  return order;
}

async function attempt(entry: Entry): Promise<Outcome> {
  const { key } = entry;
  try {
    const stale = entry.kind === 'order' && Date.now() - entry.queuedAt > TIMINGS.staleQueuedOrderMs;
    const order = await (stale ? findOrAsk(key) : post(entry));
    if (!order) return WAITING;
    if (findEntry(key)) {
      storeOrder(order);
      if (entry.kind !== 'order' && hasEnded(order.status)) void refreshCourier();
      removeEntry(key);
    }
    return { status: 'sent', order };
  } catch (error) {
    if (!isRefusal(error) || error.status === 401) {
      if (!entry.delayed) changeEntry(key, (kept) => ({ ...kept, delayed: true }));
      return WAITING;
    }
    const refusal = { code: error.code, message: errorText(error), details: error.details };
    changeEntry(key, (kept) => ({ ...kept, refusal }));
    if (entry.kind !== 'order') void Promise.all([refreshOrder(entry.orderId), refreshCourier()]);
    return { status: 'refused', error };
  }
}

/** Steps behind a refused one are still sent: the server judges each, and keeps their money as a dispute. */
async function work(lane: string): Promise<Outcome> {
  let outcome = WAITING;
  for (;;) {
    const entry = sendable().find((candidate) => laneOf(candidate) === lane);
    if (!entry) return outcome;
    outcome = await attempt(entry);
    if (outcome.status === 'waiting') return outcome;
  }
}

/** Sends an entry, after those of its order that are ahead of it. Gives the outcome of the last one tried. */
export function send(entry: Entry): Promise<Outcome> {
  const lane = laneOf(entry);
  const run = running.get(lane) ?? work(lane).finally(() => running.delete(lane));
  running.set(lane, run);
  return run;
}

/** Tries everything that waits, oldest first, and reports on each lane that nobody else was sending. */
export async function drainOutbox(report?: (entry: Entry, outcome: Outcome) => void): Promise<void> {
  const tried = new Set<string>();
  for (const entry of sendable()) {
    const lane = laneOf(entry);
    if (tried.has(lane) || running.has(lane)) continue;
    tried.add(lane);
    const outcome = await send(entry);
    report?.(entry, outcome);
  }
}
