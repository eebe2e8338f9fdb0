import { mayTip } from '@errand/core';
import type { ReviewRequest } from '@errand/core';
import type { Change } from '../db/commit';
import { isoTime, newId } from '../db/values';
import { Refusal, found } from '../http/refusal';
import { courierAccount, moving, walletOf } from '../ledger/postings';
import { postForOrder } from '../orders/money';
import type { OrderRecord } from '../orders/record';
import { tell } from '../orders/telling';
import { rateCourier } from '../people/couriers';
import { readUser } from '../people/users';

function requireDelivered({ status }: OrderRecord): void {
  if (status !== 'delivered') throw new Refusal('wrong_status', { status });
}

export async function reviewOrder(
  change: Change,
  order: OrderRecord,
  { stars, comment }: ReviewRequest,
): Promise<void> {
  requireDelivered(order);
  if (order.review) throw new Refusal('already_done');
  order.review = { id: newId(), stars, comment, at: isoTime(change.now) };
  await rateCourier(change, found(order.courierId), stars);
}

export async function tipCourier(change: Change, order: OrderRecord, amount: number): Promise<void> {
  requireDelivered(order);
  if (order.money.tip) throw new Refusal('already_done');
  const courier = await readUser(change.sql, found(order.courierId));
  if (!mayTip(order, change.now) || courier.deletedAt !== null) throw new Refusal('too_late');
  const lines = moving(amount, walletOf(order.customerId), courierAccount(courier.id));
  await postForOrder(change, order, { cause: 'tip', byUserId: order.customerId, lines });
  tell(change, order, courier.id, { kind: 'tip', amount });
}
