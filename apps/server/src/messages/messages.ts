import { QUICK_REPLY_WORDS, mayMessage } from '@errand/core';
import type { Lang, Message, MessageRequest } from '@errand/core';
import type { Change } from '../db/commit';
import type { Reader } from '../db/database';
import { isoTime, newId } from '../db/values';
import type { Caller } from '../http/api';
import { Refusal, found } from '../http/refusal';
import { partyOf } from '../orders/parties';
import type { OrderRecord } from '../orders/record';
import { tell } from '../orders/telling';
import type { Viewer } from '../orders/views/parts';
import { attachPhoto } from '../photos/photos';

const MESSAGES_PER_ORDER = 300;

function writerOf(order: OrderRecord, caller: Caller): 'customer' | 'courier' {
  const party = partyOf(order, caller);
  if (party === 'operator') throw new Refusal('forbidden');
  return party;
}

export async function sendMessage(
  change: Change,
  order: OrderRecord,
  caller: Caller,
  message: MessageRequest,
): Promise<void> {
  const reader = writerOf(order, caller) === 'customer' ? 'courier' : 'customer';
  if (!mayMessage(order, change.now)) throw new Refusal('wrong_status', { status: order.status });
  const { count } = await change.sql
    .selectFrom('messages')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('orderId', '=', order.id)
    .executeTakeFirstOrThrow();
  if (count >= MESSAGES_PER_ORDER) throw new Refusal('rate_limited');
  if (message.photoId) await attachPhoto(change, message.photoId, caller.id, order.id);

  const courierId = found(order.courierId);
  await change.sql
    .insertInto('messages')
    .values({
      ...message,
      text: message.text ?? '',
      id: newId(),
      orderId: order.id,
      courierId,
      byUserId: caller.id,
      at: change.now,
    })
    .execute();
  order.unread ??= { customer: 0, courier: 0 };
  order.unread[reader] += 1;
  tell(change, order, reader === 'customer' ? order.customerId : courierId, { kind: 'message' });
}

export function markRead(order: OrderRecord, caller: Caller): void {
  const reader = writerOf(order, caller);
  if (order.unread) order.unread[reader] = 0;
}

/** A courier reads only their own conversation, and not one with a courier before them. */
export async function readMessages(
  reader: Reader,
  viewer: Viewer,
  order: OrderRecord,
  caller: Caller,
  lang: Lang,
): Promise<Message[]> {
  const rows = await reader
    .selectFrom('messages')
    .selectAll()
    .where('orderId', '=', order.id)
    .$if(partyOf(order, caller) === 'courier', (all) => all.where('courierId', '=', caller.id))
    .orderBy('id')
    .execute();
  return rows.map(({ id, byUserId, text, quickReply, photoId, at }) => ({
    id,
    byUserId,
    text: text || (quickReply ? QUICK_REPLY_WORDS[quickReply][lang] : ''),
    quickReply: quickReply ?? undefined,
    photoId: photoId ?? undefined,
    photo: viewer.photo(photoId ?? undefined),
    at: isoTime(at),
  }));
}
