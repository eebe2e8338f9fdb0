import { hasGoodsOut, isOnTheRoad, isOpenReturn, isPlaced, straightDistanceM } from '@errand/core';
import type { LatLng, OpenJob, Order } from '@errand/core';
import { courierPayOf } from '../earnings';
import { isCouriersLink } from '../links';
import type { OrderRecord } from '../record';
import { collectAmountOf, startOf } from '../standing';
import {
  claimOf,
  customerOf,
  giftCard,
  problemsOf,
  sharedView,
  stopWithContact,
  stopWithPlace,
} from './parts';
import type { Viewer } from './parts';

function ownTroubles(
  viewer: Viewer,
  order: OrderRecord,
  courierId: string,
): Pick<Order, 'claims' | 'problems'> {
  const claims = order.claims
    .filter(({ byUserId }) => byUserId === courierId)
    .map((claim) => claimOf(viewer, claim));
  const reports = order.reports.filter(({ kind, byUserId }) => byUserId === courierId || kind === 'sold_out');
  return { claims, problems: problemsOf(reports, claims) };
}

/** Contacts, directions and the card are for the courier who holds the job, or has goods to bring back. */
export function courierView(viewer: Viewer, order: OrderRecord, courierId: string): Order {
  const holding = isOnTheRoad(order.status);
  const { gift, courier } = order;
  const shared = sharedView(viewer, order);
  return Object.assign(shared, ownTroubles(viewer, order, courierId), {
    customer: holding || hasGoodsOut(order) ? customerOf(order) : undefined,
    courier: shared.courier && { ...shared.courier, phone: courier?.phone },
    stops: order.stops.map((stop, index) =>
      (holding || isOpenReturn(stop) ? stopWithContact : stopWithPlace)(viewer, order, stop, index),
    ),
    note: holding ? order.note : undefined,
    gift: holding ? giftCard(viewer, order) : gift && { design: gift.design, surprise: gift.surprise },
    courierPay: holding ? courierPayOf(order) : order.money.courierPaid,
    unread: order.unread?.courier,
    linkUrl: holding ? viewer.url(order.links.find(isCouriersLink)?.token) : undefined,
  } satisfies Partial<Order>);
}

/** The reply to a late receipt or report from a courier who has left the job: nothing of how it went on. */
export function formerCourierView(viewer: Viewer, order: OrderRecord, courierId: string): Order {
  const {
    id,
    type,
    status,
    createdAt,
    updatedAt,
    revision,
    customerId,
    paymentMethod,
    goodsEstimate,
    fee,
    total,
  } = order;
  return {
    ...{
      id,
      type,
      status,
      createdAt,
      updatedAt,
      revision,
      customerId,
      paymentMethod,
      goodsEstimate,
      fee,
      total,
    },
    ...{ distanceM: 0, returnFee: 0, amountDue: 0, approximate: false, flagged: true },
    ...{ priceLines: [], legs: [], stops: [], items: [], events: [], receipt: [] },
    ...ownTroubles(viewer, order, courierId),
  };
}

/** What any courier nearby may see before accepting. */
export function openJobView(order: OrderRecord, near: LatLng): OpenJob {
  const { id, type, paymentMethod, fee, total, goodsEstimate, distanceM, deadlineAt, deliverAt } = order;
  return {
    ...{ id, type, paymentMethod, fee, total, goodsEstimate, distanceM, deadlineAt, deliverAt },
    courierPay: courierPayOf(order),
    collectAmount: collectAmountOf(order),
    stops: order.stops
      .filter(isPlaced)
      .map(({ kind, placeName, lat, lng }, index) => ({ seq: index + 1, kind, placeName, lat, lng })),
    package: order.package && { size: order.package.size, weightKg: order.package.weightKg },
    awayM: straightDistanceM(near, startOf(order)),
  };
}
