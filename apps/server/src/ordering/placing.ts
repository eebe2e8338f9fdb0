import { LIMITS, TIMINGS } from '@errand/core';
import type { ParsedOrderRequest } from '@errand/core';
import { sql } from 'kysely';
import { lockUser, phoneToCall } from '../people/users';
import { prepared } from '../db/prepared';
import { isoTime, newId } from '../db/values';
import type { Change } from '../db/commit';
import { Refusal } from '../http/refusal';
import { attachPhoto } from '../photos/photos';
import { randomToken } from '../secrets';
import type { Services } from '../services';
import { moveOrder } from '../orders/moves';
import { orderParts, requireAgreed } from '../orders/quoting';
import type { Pricing } from '../orders/quoting';
import { addOrder } from '../orders/store';
import type { OrderRecord } from '../orders/store';

// Literals let the database see that its partial indexes apply.
const selectOpen = prepared((db, { customerId }: { customerId: string }) => {
  const mine = db
    .selectFrom('orders')
    .select(['id', 'active', 'amountDue'])
    .where('customerId', '=', customerId);
  return mine.where('active', '=', sql.lit(1)).union(mine.where('amountDue', '>', sql.lit(0)));
});

async function requireRoomForOrder(change: Change, customerId: string): Promise<void> {
  const open = await selectOpen(change.sql, { customerId });
  if (open.filter((order) => order.active).length >= LIMITS.activeOrders) throw new Refusal('order_limit');
  const due = open.find((order) => order.amountDue > 0);
  if (due) throw new Refusal('amount_due', { amount: due.amountDue, orderId: due.id });
}

/** A cash order starts its search at once. Any other waits as a draft for its payment. */
export async function placeOrder(
  { gateway }: Pick<Services, 'gateway'>,
  change: Change,
  customerId: string,
  request: ParsedOrderRequest,
  pricing: Pricing,
): Promise<string> {
  if (request.paymentMethod === 'card' && !gateway) throw new Refusal('payment_method_off');
  const customer = await lockUser(change, customerId);
  const phone = phoneToCall(customer);
  if (!phone) throw new Refusal('contact_needed');
  await requireRoomForOrder(change, customerId);
  const priced = pricing();
  requireAgreed(priced.quote, request.agreedTotal);

  const id = newId();
  const at = isoTime(change.now);
  const isGift = request.type === 'gift';
  const order: OrderRecord = {
    id,
    customerId,
    customer: { name: customer.name, phone },
    type: request.type,
    status: 'draft',
    paymentMethod: request.paymentMethod,
    ...orderParts(id, priced),
    package: request.package,
    collectAmount: request.collectAmount,
    note: request.note || undefined,
    gift: isGift
      ? { design: 'plain', surprise: false, ...request.gift, from: request.gift?.from || undefined }
      : undefined,
    amountDue: 0,
    createdAt: at,
    updatedAt: at,
    revision: 1,
    deadlineAt: isoTime(change.now + TIMINGS.draftMs),
    events: [],
    receipt: [],
    problems: [],
    internal: { stockHold: 'none', releasedBy: [], linkToken: isGift ? randomToken() : undefined },
  };
  if (request.package?.photoId) await attachPhoto(change, request.package.photoId, customerId, id);
  if (request.paymentMethod === 'cash') await moveOrder(change, order, 'searching', { byUserId: customerId });
  else order.events.push({ id: newId(), orderId: id, status: 'draft', at, byUserId: customerId });
  await addOrder(change, order);
  return id;
}
