import {
  isSignalLost,
  situationOf,
  TIMINGS,
  type Message,
  type Order,
  type OrderPosition,
  type User,
  type UserEvent,
} from '@errand/core';
import { t } from '@lingui/core/macro';

import { messagesPath, messageText } from '@/components/shared/messages/message-text';
import { orderPath } from '@/components/shared/order/order-path';
import { etaMinutes, orderTitle } from '@/components/shared/order/wording';
import type { Notice } from '@/lib/notice';
import { SERVICE_LOOKS } from '@/lib/services';

import { eventWords, walletWords, wasReleased } from './event-wording';

const NEARLY_THERE_S = 120;

export interface Reader {
  user: Pick<User, 'id' | 'role'>;
  /** The server's time in milliseconds. */
  now: number;
  orderOf: (id: string) => Order | undefined;
  messagesOf: (orderId: string) => Message[];
}

function topicOf({ kind, orderId, seq }: UserEvent): string {
  if (kind === 'job') return 'jobs';
  if (kind === 'message') return `messages.${orderId}`;
  return orderId ?? `${kind}.${seq}`;
}

function pathOf({ kind, orderId }: UserEvent, { user }: Reader, order: Order | undefined): string {
  // An open job has no page until it is accepted, from the list on Home.
  if (kind === 'job' || kind === 'role') return '/';
  if (kind === 'application_declined') return '/profile';
  return orderId ? orderPath(orderId, user, order) : '/wallet';
}

function messageNotice(topic: string, orderId: string, { user, orderOf, messagesOf }: Reader): Notice[] {
  const order = orderOf(orderId);
  const latest = messagesOf(orderId).findLast(({ byUserId }) => byUserId !== user.id);
  const writer = order?.customerId === user.id ? order.courier : order?.customer;
  const body = latest && (messageText(latest) || t`Photo`);
  return [{ topic, title: writer?.name ?? t`New message`, body, path: messagesPath(orderId) }];
}

/** One notice for a topic's events: the latest news, and beneath it any money that moved. */
function noticeFor(topic: string, events: UserEvent[], reader: Reader): Notice[] {
  const { kind, orderId, orderType } = events.at(-1)!;
  if (kind === 'message' && orderId) return messageNotice(topic, orderId, reader);
  const order = orderId ? reader.orderOf(orderId) : undefined;
  const asCourier = reader.user.role === 'courier' && order?.customerId !== reader.user.id;
  const news = events.filter((event) => eventWords(event, order, asCourier));
  const lead = news.findLast(({ kind }) => kind !== 'wallet') ?? news.at(-1);
  const title = lead && eventWords(lead, order, asCourier);
  if (!title) return [];

  const subject = order ? orderTitle(order) : orderType && SERVICE_LOOKS[orderType].name();
  const moved = news.filter((event) => event !== lead).map(walletWords);
  const body = [subject, ...moved].filter(Boolean).join(' · ') || undefined;
  const firstSearch = lead.status === 'searching' && !wasReleased(order);
  const ownDoing = lead.status === 'scheduled' || (!asCourier && order?.endCause === 'customer');
  const echo = firstSearch || ownDoing || lead.kind === 'payment_failed';
  return [{ topic, title, body, path: pathOf(lead, reader, order), echo }];
}

/** After time away, what has been overtaken by later news is left unsaid. */
export function eventNotices(events: UserEvent[], reader: Reader): Notice[] {
  const topics = new Map<string, UserEvent[]>();
  for (const event of events) {
    if (event.kind === 'job' && reader.now - Date.parse(event.at) >= TIMINGS.searchMs) continue;
    const topic = topicOf(event);
    const earlier = topics.get(topic) ?? [];
    // Added anew, so that the topics end with the freshest.
    topics.delete(topic);
    topics.set(topic, [...earlier, event]);
  }
  return [...topics].flatMap(([topic, its]) => noticeFor(topic, its, reader));
}

/** The time to the drop-off counts two minutes for each stop ahead, so under that the goods are on board. */
export function isNearlyThere({ etaS, ageS }: OrderPosition): boolean {
  return etaS < NEARLY_THERE_S && !isSignalLost(ageS);
}

/** None at a door that has failed, or on the way back. */
export function arrivalNotice({ orderId, etaS }: OrderPosition, { orderOf }: Reader): Notice | undefined {
  const order = orderOf(orderId);
  if (!order || situationOf(order) !== 'on_its_way') return undefined;
  const minutes = etaMinutes(etaS);
  return {
    topic: `arrival.${orderId}`,
    title: t`Your courier is about ${minutes} min from the drop-off`,
    body: orderTitle(order),
    path: `/order/${orderId}`,
  };
}
