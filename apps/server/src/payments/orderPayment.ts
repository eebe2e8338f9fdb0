import { orderRequestSchema, sellsCatalogueGoods } from '@errand/core';
import type { ParsedPaymentRequest, PaymentMethod } from '@errand/core';
import type { City } from '../city/city';
import type { Change } from '../events/change';
import { InvalidInput, Refusal } from '../http/refusal';
import { catalogueGoods } from '../orders/goods';
import { moveOrder } from '../orders/moves';
import { tell } from '../orders/parties';
import { orderParts, priceRequest, requireAgreed, requireServed } from '../orders/quoting';
import type { OrderRecord } from '../orders/store';
import { recordPayment, refundOrder } from './orderMoney';

export function amountOwed(order: OrderRecord): number {
  return order.status === 'draft' ? order.total : order.amountDue;
}

/** Cash has rules of its own, and adds a gift's sender as a stop, so the draft is checked and priced as a new order. */
async function turnToCash(
  change: Change,
  city: City,
  order: OrderRecord,
  request: ParsedPaymentRequest,
): Promise<void> {
  const named = order.stops.filter((stop) => stop.kind !== 'buy' || !sellsCatalogueGoods(order.type));
  const { data, error } = orderRequestSchema.safeParse({
    ...order,
    paymentMethod: 'cash',
    stops: request.stops ?? named,
    agreedTotal: request.agreedTotal ?? order.total,
  });
  if (error) throw new InvalidInput(error.issues);
  const priced = await priceRequest(change.sql, city, data);
  requireAgreed(priced.quote, data.agreedTotal);
  Object.assign(order, orderParts(order.id, priced));
}

/** A draft keeps its price, but what it holds must still be for sale and its stops still served. */
export async function prepareDraft(
  change: Change,
  city: City,
  order: OrderRecord,
  request: ParsedPaymentRequest,
): Promise<void> {
  order.paymentMethod = request.method;
  if (request.method === 'cash') return turnToCash(change, city, order, request);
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
