import { hasEnded } from '@errand/core';
import type { Order } from '@errand/core';
import { courierPayOf } from '../earnings';
import type { OrderRecord } from '../record';
import { flagsOf } from '../standing';
import {
  claimOf,
  customerOf,
  giftCard,
  paymentsOf,
  problemsOf,
  sharedView,
  stopWithContact,
  thanksOf,
} from './parts';
import type { Viewer } from './parts';

/** All but what would let an operator act as the customer: her links, and her bank's page. */
export function operatorView(viewer: Viewer, order: OrderRecord): Order {
  const shared = sharedView(viewer, order);
  const claims = order.claims.map((claim) => claimOf(viewer, claim));
  return Object.assign(shared, thanksOf(order), {
    customer: customerOf(order),
    courier: shared.courier && { ...shared.courier, phone: order.courier?.phone },
    stops: order.stops.map((stop, index) =>
      Object.assign(stopWithContact(viewer, order, stop, index), { offPinM: stop.offPinM }),
    ),
    note: order.note,
    gift: giftCard(viewer, order),
    courierPay: hasEnded(order.status) ? order.money.courierPaid : courierPayOf(order),
    receipt: paymentsOf(order),
    pendingPayment: order.pendingPayment && { id: order.pendingPayment.id },
    paymentError: order.paymentError,
    flags: flagsOf(order),
    problems: problemsOf(order.reports, claims),
    claims,
  } satisfies Partial<Order>);
}
