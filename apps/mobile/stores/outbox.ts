import type { MessageRequest, OrderRequest, RefusalCode, StatusRequest } from '@errand/core';

import { discardPhoto } from '@/lib/photo-files';

import { createUserStore } from './user-store';

interface Envelope {
  /** The Idempotency-Key of every send. */
  key: string;
  /** The device's time, which a step is sent with as the time that it was taken. */
  queuedAt: number;
  /** Uploaded first, under its own key. Its id then joins the body, before the body's first send. */
  photo?: { uri: string; key: string; uploaded?: true };
  /** A send has failed, so the entry is shown as waiting. */
  delayed?: true;
  refusal?: { code?: RefusalCode; message: string; details?: Record<string, unknown> };
}

export interface QueuedOrder extends Envelope {
  kind: 'order';
  body: OrderRequest;
  /** It waited too long and the server does not have it, so only the customer's yes sends it. */
  asking?: true;
  /** The server has it, so the lists of orders show it. It stays only until a send is answered. */
  arrived?: true;
}

/** `kind` is the last part of the step's path. */
export type Step =
  | { kind: 'status'; body: StatusRequest }
  | { kind: 'cash'; body: { amount: number; stopId?: string } }
  | { kind: 'problem'; body: { reason: string; cantDeliver?: boolean; stopId?: string } }
  | { kind: 'claims'; body: { amount: number; photoId?: string } };

export type QueuedStep = Envelope & Step & { orderId: string };

export interface QueuedMessage extends Envelope {
  kind: 'message';
  orderId: string;
  body: MessageRequest;
}

export type Entry = QueuedOrder | QueuedStep | QueuedMessage;

export function isStep(entry: Entry): entry is QueuedStep {
  return entry.kind !== 'order' && entry.kind !== 'message';
}

export const useOutbox = createUserStore<{ entries: Entry[] }>({
  name: 'outbox',
  version: 1,
  initial: { entries: [] },
  keepOnSignOut: true,
});

export function findEntry(key: string): Entry | undefined {
  return useOutbox.getState().entries.find((entry) => entry.key === key);
}

/** Replaces an entry with the same key. */
export function addEntry(entry: Entry): void {
  useOutbox.setState(({ entries }) => ({
    entries: [...entries.filter(({ key }) => key !== entry.key), entry],
  }));
}

export function changeEntry(key: string, change: (entry: Entry) => Entry): void {
  useOutbox.setState(({ entries }) => ({
    entries: entries.map((entry) => (entry.key === key ? change(entry) : entry)),
  }));
}

/** Leaves the photo on the device, for whoever still refers to it. */
export function withdrawEntry(key: string): void {
  useOutbox.setState(({ entries }) => ({ entries: entries.filter((entry) => entry.key !== key) }));
}

export function removeEntry(key: string): void {
  const photo = findEntry(key)?.photo;
  withdrawEntry(key);
  if (photo) discardPhoto(photo.uri);
}

export function emptyOutbox(): void {
  for (const { key } of useOutbox.getState().entries) removeEntry(key);
}

function hasArrived(entry: Entry): boolean {
  return entry.kind === 'order' && entry.arrived === true;
}

/** Orders, steps and messages that the server has not answered yet. Sign-out warns when there are any. */
export function useUnsentCount(): number {
  return useOutbox(({ entries }) => entries.filter((entry) => !entry.refusal && !hasArrived(entry)).length);
}

/** Waiting and refused orders, oldest first. */
export function useQueuedOrders(): QueuedOrder[] {
  return useOutbox((outbox) => outbox.entries)
    .filter((entry) => entry.kind === 'order')
    .filter((entry) => !entry.arrived);
}

export function useQueuedSteps(): QueuedStep[] {
  return useOutbox((outbox) => outbox.entries).filter(isStep);
}

/** An order's waiting and refused messages, oldest first. */
export function useQueuedMessages(orderId: string): QueuedMessage[] {
  return useOutbox((outbox) => outbox.entries)
    .filter((entry) => entry.kind === 'message')
    .filter((entry) => entry.orderId === orderId);
}
