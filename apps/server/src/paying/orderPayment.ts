import { orderRequestSchema, sellsCatalogueGoods } from '@errand/core';
import type { ParsedPaymentRequest, PaymentMethod } from '@errand/core';
import type { Change } from '../db/commit';
import type { Caller } from '../http/api';
import { InvalidInput, Refusal } from '../http/refusal';
import { catalogueGoods } from '../orders/goods';
import { moveOrder } from '../orders/moves';
import { requireParty, tell } from '../orders/parties';
import { orderParts, priceRequest, requireAgreed, requireServed } from '../orders/quoting';
import type { PricedRequest, Pricing } from '../orders/quoting';
import { readOrder } from '../orders/store';
import type { OrderRecord } from '../orders/store';
import type { Services } from '../services';
import { recordPayment, refundOrder } from './orderMoney';

export function amountOwed(order: OrderRecord): number {
  return order.status === 'draft' ? order.total : order.amountDue;
}

/** Cash has rules of its own, and adds a gift's sender as a stop, so the draft is checked and priced as a new order. */
export async function priceAsCash(
  services: Services,
  caller: Caller,
  request: ParsedPaymentRequest,
): Promise<PricedRequest> {
  const order = await readOrder(services.db.read, request.orderId);
  requireParty(order, caller, 'customer');
  const named = order.stops.filter((stop) => stop.kind !== 'buy' || !sellsCatalogueGoods(order.type));
  const { data, error } = orderRequestSchema.safeParse({
    ...order,
    paymentMethod: 'cash',
    stops: request.stops ?? named,
    agreedTotal: request.agreedTotal ?? order.total,
  });
  if (error) throw new InvalidInput(error.issues);
  const priced = await priceRequest(services, data);
  requireAgreed(priced.quote, data.agreedTotal);
  return priced;
}

/** A draft keeps its price unless it turns to cash, but its goods must still be for sale and its stops still served. */
export async function prepareDraft(
  change: Change,
  order: OrderRecord,
  request: ParsedPaymentRequest,
  cashPricing: Pricing | undefined,
): Promise<void> {
  order.paymentMethod = request.method;
  if (cashPricing) return void Object.assign(order, orderParts(order.id, cashPricing()));
  requireAgreed(order, request.agreedTotal ?? order.total);
  await requireServed(change.sql, order.stops);
  if (sellsCatalogueGoods(order.type)) await catalogueGoods(change.sql, order.type, order.items);
}

export function requireOwing(order: OrderRecord, method: PaymentMethod): void {
  const payable = order.status === 'draft' || (order.amountDue > 0 && method !== 'cash');
  if (!payable) throw new Refusal('wrong_status', { status: order.status });
}

/** Money has arrived for this order. If the order no longer needs it, it goes back. */
export async function applyPayment(
  change: Change,
  order: OrderRecord,
  method: PaymentMethod,
  amount: number,
): Promise<void> {
  if (order.status === 'draft') {
    await recordPayment(change, order, { cause: 'order', method, amount });
    await moveOrder(change, order, 'searching', { byUserId: order.customerId });
  } else if (order.amountDue > 0) {
    await recordPayment(change, order, { cause: 'amount_due', method, amount });
    order.amountDue = 0;
    tell(change, order, order.customerId, { kind: 'due_paid', amount });
  } else {
    await recordPayment(change, order, { cause: 'late_charge', method, amount });
    await refundOrder(change, order, 'late_charge', amount);
  }
}
