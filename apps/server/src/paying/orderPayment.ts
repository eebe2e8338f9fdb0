import { SERVICES, cargoOf, isPlaced, orderRequestSchema, parcelsOf } from '@errand/core';
import type { ParsedPaymentRequest, PaymentMethod } from '@errand/core';
import { goodsForSale } from '../catalogue/forSale';
import type { Change } from '../db/commit';
import type { Caller } from '../http/api';
import { InvalidInput, Refusal } from '../http/refusal';
import { recordPayment, refund } from '../orders/charging';
import { confirmOrder } from '../orders/moves';
import { requireParty } from '../orders/parties';
import { planOrder, plannedParts, requireAgreed, requireServed } from '../orders/planning';
import type { Plan } from '../orders/planning';
import type { OrderRecord } from '../orders/record';
import type { Ahead } from '../orders/riding';
import { collectAmountOf } from '../orders/standing';
import { holdStock } from '../orders/stock';
import { readOrder } from '../orders/store';
import { tell } from '../orders/telling';
import { requireTimely, tripOf } from '../orders/timing';
import type { Services } from '../services';

export function amountOwed(order: OrderRecord): number {
  return order.status === 'draft' ? order.total : order.money.due;
}

/** Cash has rules of its own, and adds a gift's sender as a stop, so the draft is checked and priced as a new order. */
export async function planAsCash(
  services: Services,
  caller: Caller,
  request: ParsedPaymentRequest,
): Promise<Plan> {
  const order = await readOrder(services.db.read, request.orderId);
  requireParty(order, caller, 'customer');
  const { data, error } = orderRequestSchema.safeParse({
    ...order,
    paymentMethod: 'cash',
    stops: request.stops ?? order.stops.filter((stop) => isPlaced(stop) && !stop.supplierId),
    collectAmount: request.stops?.some((stop) => stop.collectAmount) ? undefined : collectAmountOf(order),
    agreedTotal: request.agreedTotal ?? order.total,
  });
  if (error) throw new InvalidInput(error.issues);
  const plan = await planOrder(services, data);
  requireAgreed(plan.quote, data.agreedTotal);
  return plan;
}

/** A draft keeps its price unless it turns to cash. */
export async function prepareDraft(
  change: Change,
  order: OrderRecord,
  request: Pick<ParsedPaymentRequest, 'method' | 'agreedTotal'>,
  asCash?: Ahead<Plan>,
): Promise<void> {
  order.paymentMethod = request.method;
  if (asCash) {
    await holdStock(change, order, 'none');
    Object.assign(
      order,
      plannedParts(
        asCash(),
        parcelsOf(order).map(({ id }) => id),
      ),
    );
  } else requireAgreed(order, request.agreedTotal ?? order.total);
  await requirePossible(change, order);
}

/** Its goods must still be for sale, its stops served and its time possible. This only reads. */
async function requirePossible(change: Change, order: OrderRecord): Promise<void> {
  const wanted = order.items.map((item) => ({ ...item, held: item.hold !== 'none' }));
  const asGift = SERVICES[order.type].hasCard;
  const [, { shops }] = await Promise.all([
    requireServed(change.sql, order.stops.filter(isPlaced)),
    cargoOf(order) === 'products' ? goodsForSale(change.sql, wanted, { asGift }) : { shops: [] },
  ]);
  if (order.stops.every(isPlaced)) requireTimely(tripOf(order, shops), order.deliverAt, change.now);
}

export function isStillPossible(change: Change, order: OrderRecord): Promise<boolean> {
  return requirePossible(change, order).then(
    () => true,
    (error: unknown) => (error instanceof Refusal ? false : Promise.reject(error as Error)),
  );
}

export function requireOwing(order: OrderRecord, method: PaymentMethod): void {
  const payable = order.status === 'draft' || (order.money.due > 0 && method !== 'cash');
  if (!payable) throw new Refusal('wrong_status', { status: order.status });
}

/** Money has arrived for this order. What the order no longer needs goes to the wallet. */
export async function applyPayment(
  change: Change,
  order: OrderRecord,
  method: PaymentMethod,
  amount: number,
): Promise<void> {
  if (order.status === 'draft') {
    await recordPayment(change, order, { purpose: 'order', method, amount });
    return confirmOrder(change, order);
  }
  const due = Math.min(amount, order.money.due);
  if (due > 0) {
    await recordPayment(change, order, { purpose: 'amount_due', method, amount: due });
    tell(change, order, order.customerId, { kind: 'due_paid', amount: due });
  }
  if (amount > due) await keepInWallet(change, order, amount - due);
}

/** A card was charged for an order that no longer needs it. */
export async function keepInWallet(change: Change, order: OrderRecord, amount: number): Promise<void> {
  await recordPayment(change, order, { purpose: 'late_charge', method: 'card', amount });
  await refund(change, order, 'late_charge', amount);
  tell(change, order, order.customerId, { kind: 'kept_in_wallet', amount });
}
