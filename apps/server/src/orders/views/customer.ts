import { isOnTheRoad, pendingPaymentSchema } from '@errand/core';
import type { Order } from '@errand/core';
import { firstParcelId, receiverLinkOf } from '../links';
import type { OrderRecord } from '../record';
import { hasPrivateAddress } from '../standing';
import {
  customerOf,
  giftCard,
  paymentsOf,
  reportOf,
  sharedView,
  stopProgress,
  stopWithContact,
  thanksOf,
} from './parts';
import type { Viewer } from './parts';

/** Takes out all that could tell where a receiver who chose the address lives. */
function withoutAddress(view: Order, order: OrderRecord): Order {
  return {
    ...view,
    stops: order.stops.map((stop, index) =>
      stop.kind === 'dropoff' ? stopProgress(order, stop, index) : view.stops[index]!,
    ),
    legs: [],
    distanceM: Math.ceil(view.distanceM / 1000) * 1000,
    events: view.events.map((event) =>
      event.status === 'picked_up' ? event : { ...event, photoId: undefined, photo: undefined },
    ),
    problems: view.problems.map((problem) =>
      problem.kind === 'cant_deliver' ? { ...problem, reason: '' } : problem,
    ),
  };
}

export function customerView(viewer: Viewer, order: OrderRecord): Order {
  const linkUrl = (parcelId?: string): string | undefined =>
    viewer.url(receiverLinkOf(order, parcelId, viewer.now)?.token);
  const shared = sharedView(viewer, order);
  const view = Object.assign(shared, thanksOf(order), {
    customer: customerOf(order),
    courier: shared.courier && {
      ...shared.courier,
      phone: isOnTheRoad(order.status) ? order.courier?.phone : undefined,
    },
    stops: order.stops.map((stop, index) =>
      Object.assign(stopWithContact(viewer, order, stop, index), { linkUrl: linkUrl(stop.parcelId) }),
    ),
    note: order.note,
    gift: giftCard(viewer, order),
    receipt: paymentsOf(order),
    pendingPayment: order.pendingPayment && pendingPaymentSchema.parse(order.pendingPayment),
    paymentError: order.paymentError,
    problems: order.reports
      .filter(({ kind, byUserId }) => kind !== 'problem' || byUserId === order.customerId)
      .map(reportOf),
    unread: order.unread?.customer,
    linkUrl: linkUrl(firstParcelId(order)),
  } satisfies Partial<Order>);
  return hasPrivateAddress(order) ? withoutAddress(view, order) : view;
}
