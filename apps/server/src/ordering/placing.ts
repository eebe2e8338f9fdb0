import { LIMITS, SERVICES, TIMINGS } from '@errand/core';
import type { ParsedOrderRequest } from '@errand/core';
import { sql } from 'kysely';
import type { Change } from '../db/commit';
import { prepared } from '../db/prepared';
import { isoTime, newId } from '../db/values';
import { Refusal } from '../http/refusal';
import { firstParcelId, openLink } from '../orders/links';
import { NO_MONEY } from '../orders/money';
import { confirmOrder } from '../orders/moves';
import { plannedParts, requireAgreed } from '../orders/planning';
import type { Plan } from '../orders/planning';
import type { OrderRecord } from '../orders/record';
import type { Ahead } from '../orders/riding';
import { addOrder } from '../orders/store';
import { requireTimely, tripOf } from '../orders/timing';
import { holdUser, readUser, phoneToCall } from '../people/users';
import { attachPhoto } from '../photos/photos';
import type { Services } from '../services';
import { paymentMethodsOn, readSettings } from '../settings/settings';

// Literals let the database see that its partial indexes apply.
const selectOpen = prepared((db, { customerId }: { customerId: string }) => {
  const mine = db
    .selectFrom('orders')
    .select(['id', 'active', 'amountDue'])
    .where('customerId', '=', customerId);
  return mine.where('active', '=', sql.lit(1)).union(mine.where('amountDue', '>', sql.lit(0)));
});

function requireRoomForOrder(open: Awaited<ReturnType<typeof selectOpen>>): void {
  if (open.filter((order) => order.active).length >= LIMITS.activeOrders) throw new Refusal('order_limit');
  const due = open.find((order) => order.amountDue > 0);
  if (due) throw new Refusal('amount_due', { amount: due.amountDue, orderId: due.id });
}

/** A note of only spaces is no note. Any other is kept exactly as typed. */
export function noteOf(typed: string | undefined): string | undefined {
  return typed?.trim() ? typed : undefined;
}

function giftOf({ type, gift }: ParsedOrderRequest): OrderRecord['gift'] {
  if (!SERVICES[type].hasCard) return undefined;
  return {
    design: 'plain',
    surprise: false,
    ...gift,
    from: gift?.from || undefined,
    to: gift?.to || undefined,
  };
}

export function planTrip({ stops, quote, shops }: Plan): ReturnType<typeof tripOf> {
  return tripOf({ stops, legs: quote.legs }, shops);
}

/** Until its receiver gives an address, a gift has no time to check. */
export function requireTimelyPlan(plan: Plan, deliverAt: string | undefined, now: number): void {
  if (!plan.quote.upTo) requireTimely(planTrip(plan), deliverAt, now, { quote: plan.quote });
}

/** A cash order is set going at once. Any other waits as a draft for its payment. */
export async function placeOrder(
  services: Pick<Services, 'gateway'>,
  change: Change,
  customerId: string,
  request: ParsedOrderRequest,
  planned: Ahead<Plan>,
): Promise<OrderRecord> {
  await holdUser(change, customerId);
  // Asked together, they cost PostgreSQL one round trip.
  const [settings, customer, open] = await Promise.all([
    readSettings(change.sql),
    readUser(change.sql, customerId),
    selectOpen(change.sql, { customerId }),
  ]);
  if (!paymentMethodsOn(services, settings).includes(request.paymentMethod))
    throw new Refusal('payment_method_off');
  const phone = phoneToCall(customer);
  if (!phone) throw new Refusal('contact_needed');
  requireRoomForOrder(open);
  const plan = planned();
  requireTimelyPlan(plan, request.deliverAt, change.now);
  requireAgreed(plan.quote, request.agreedTotal);

  const at = isoTime(change.now);
  const order: OrderRecord = {
    id: newId(),
    type: request.type,
    status: 'draft',
    createdAt: at,
    updatedAt: at,
    revision: 1,
    events: [],
    customerId,
    customer: { name: customer.name, phone },
    formerCouriers: [],
    ...plannedParts(plan),
    package: request.package,
    gift: giftOf(request),
    note: noteOf(request.note),
    feeSharePercent: settings.feeSharePercent,
    paymentMethod: request.paymentMethod,
    money: NO_MONEY,
    deliverAt: request.deliverAt && isoTime(Date.parse(request.deliverAt)),
    deadlineAt: isoTime(change.now + TIMINGS.draftMs),
    reports: [],
    claims: [],
    links: [],
    thanks: [],
  };
  for (const photoId of [order.package?.photoId, order.gift?.photoId]) {
    if (photoId) await attachPhoto(change, photoId, customerId, order.id);
  }
  if (order.gift) await openLink(change, order, firstParcelId(order));
  if (request.paymentMethod === 'cash') await confirmOrder(change, order);
  else order.events.push({ id: newId(), status: 'draft', at, byUserId: customerId });
  await addOrder(change, order);
  return order;
}
