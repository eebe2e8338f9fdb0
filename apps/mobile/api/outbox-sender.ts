import { hasEnded, TIMINGS, type Message, type Order } from '@errand/core';
import { t } from '@lingui/core/macro';

import { toast } from '@/lib/toast';
import {
  changeEntry,
  findEntry,
  isStep,
  removeEntry,
  useOutbox,
  type Entry,
  type QueuedMessage,
  type QueuedOrder,
  type QueuedStep,
} from '@/stores/outbox';

import { api } from './client';
import { refreshCourier } from './couriers';
import { errorText, isRefusal, type ApiError } from './errors';
import { keys } from './keys';
import { refreshOrder, storeOrder } from './orders';
import { uploadPhoto } from './photos';
import { placedOrder } from './placed-order';
import { queryClient } from './query-client';

export type Outcome<Reply = { order: Order }> =
  ({ status: 'sent' } & Reply) | { status: 'waiting' } | { status: 'refused'; error: ApiError };

/** A message is answered with its conversation, and everything else with its order. */
type Reply = { order: Order } | { orderId: string; items: Message[] };

const WAITING = { status: 'waiting' } as const;

const running = new Map<string, Promise<Outcome<Reply>>>();

/** A lane holds one order's steps, or its messages, which go strictly in turn. No lane waits for another. */
function laneOf(entry: Entry): string {
  if (entry.kind === 'order') return entry.key;
  return entry.kind === 'message' ? `messages.${entry.orderId}` : entry.orderId;
}

function sendable(): Entry[] {
  return useOutbox
    .getState()
    .entries.filter((entry) => !entry.refusal && !(entry.kind === 'order' && entry.asking));
}

function withPhotoId<Some extends Entry>(entry: Some, photoId: string): Some {
  const photo = entry.photo && { ...entry.photo, uploaded: true as const };
  if (entry.kind !== 'order') return { ...entry, photo, body: { ...entry.body, photoId } };
  if (entry.body.gift)
    return { ...entry, photo, body: { ...entry.body, gift: { ...entry.body.gift, photoId } } };
  if (!entry.body.package) return { ...entry, photo };
  return { ...entry, photo, body: { ...entry.body, package: { ...entry.body.package, photoId } } };
}

function isFinal(error: unknown): error is ApiError {
  return isRefusal(error) && error.status !== 401;
}

async function uploadPhotoOf({ key, kind, photo }: Entry): Promise<void> {
  if (!photo || photo.uploaded) return;
  try {
    const photoId = await uploadPhoto(photo.uri, photo.key);
    changeEntry(key, (entry) => withPhotoId(entry, photoId));
  } catch (error) {
    // The step goes on alone: the server asks for another photo or, if it is too late, keeps the step's money.
    if (kind !== 'status' || !isFinal(error)) throw error;
  }
}

function postOrder({ key, body }: QueuedOrder): Promise<Order | null> {
  return api.post<Order>('/orders', body, { idempotencyKey: key }).catch((error: unknown) => {
    if (!isRefusal(error, 'key_reused')) throw error;
    // Another tab sent this draft first, or it had arrived before it was taken from the queue to be edited.
    toast.show(t`This order was placed before your last changes`, { news: true });
    return placedOrder(key);
  });
}

function postStep({ key, orderId, kind, body, queuedAt }: QueuedStep): Promise<Order> {
  const times = { at: new Date(queuedAt).toISOString(), sentAt: new Date(Date.now()).toISOString() };
  return api.post(`/orders/${orderId}/${kind}`, { ...body, ...times }, { idempotencyKey: key });
}

async function postMessage({ key, orderId, body }: QueuedMessage): Promise<Reply> {
  const path = `/orders/${orderId}/messages`;
  return { orderId, ...(await api.post<{ items: Message[] }>(path, body, { idempotencyKey: key })) };
}

/** An earlier send may have arrived with its reply lost. Then there is nothing left to ask the customer. */
async function findOrAsk(key: string): Promise<Reply | null> {
  const order = await placedOrder(key);
  if (!order) changeEntry(key, (entry) => ({ ...entry, asking: true }));
  return order && { order };
}

async function post(queued: Entry): Promise<Reply | null> {
  if (queued.kind === 'order' && Date.now() - queued.queuedAt > TIMINGS.staleQueuedOrderMs)
    return findOrAsk(queued.key);
  await uploadPhotoOf(queued);
  // Meanwhile it may have been removed, or sent by another tab, or another user may have signed in.
  const entry = findEntry(queued.key);
  if (!entry) return null;
  if (entry.kind === 'message') return postMessage(entry);
  const order = await (entry.kind === 'order' ? postOrder(entry) : postStep(entry));
  return order && { order };
}

function store(entry: Entry, reply: Reply): void {
  if ('items' in reply) {
    // A read that is under way would bring back the conversation from before the message.
    void queryClient.cancelQueries({ queryKey: keys.messages(reply.orderId) }, { revert: false });
    queryClient.setQueryData(keys.messages(reply.orderId), { items: reply.items });
    return;
  }
  storeOrder(reply.order);
  if (isStep(entry) && hasEnded(reply.order.status)) void refreshCourier();
}

async function attempt(entry: Entry): Promise<Outcome<Reply>> {
  const { key } = entry;
  try {
    const reply = await post(entry);
    if (!reply) return WAITING;
    if (findEntry(key)) {
      store(entry, reply);
      removeEntry(key);
    }
    return { status: 'sent', ...reply };
  } catch (error) {
    if (!isFinal(error)) {
      if (!entry.delayed) changeEntry(key, (kept) => ({ ...kept, delayed: true }));
      return WAITING;
    }
    const refusal = { code: error.code, message: errorText(error), details: error.details };
    changeEntry(key, (kept) => ({ ...kept, refusal }));
    if (isStep(entry)) void Promise.all([refreshOrder(entry.orderId), refreshCourier()]);
    return { status: 'refused', error };
  }
}

/** Steps behind a refused one are still sent: the server judges each, and keeps its money or photo as a claim. */
async function work(lane: string): Promise<Outcome<Reply>> {
  let outcome: Outcome<Reply> = WAITING;
  for (;;) {
    const entry = sendable().find((candidate) => laneOf(candidate) === lane);
    if (!entry) return outcome;
    outcome = await attempt(entry);
    if (outcome.status === 'waiting') return outcome;
  }
}

/** Sends an entry, after those of its lane that are ahead of it. Gives the outcome of the last one tried. */
export function send(entry: QueuedOrder | QueuedStep): Promise<Outcome>;
export function send(entry: Entry): Promise<Outcome<Reply>>;
export function send(entry: Entry): Promise<Outcome<Reply>> {
  const lane = laneOf(entry);
  const run = running.get(lane) ?? work(lane).finally(() => running.delete(lane));
  running.set(lane, run);
  return run;
}

/** Tries everything that waits, oldest first, and reports on each order that nobody else was sending. */
export async function drainOutbox(report?: (entry: QueuedOrder, outcome: Outcome) => void): Promise<void> {
  const tried = new Set<string>();
  for (const entry of sendable()) {
    const lane = laneOf(entry);
    if (tried.has(lane) || running.has(lane)) continue;
    tried.add(lane);
    if (entry.kind !== 'order') await send(entry);
    else {
      const outcome = await send(entry);
      report?.(entry, outcome);
    }
  }
}
