// The pieces that views are made of. Each names its fields, so a new one is private until it is added here.
import type { Claim, Gift, Order, OrderItem, Problem, Report, StatusEvent, Stop } from '@errand/core';
import type { ClaimRecord, OrderRecord, StopRecord } from '../record';
import { collectAmountOf, flagsOf, pickUpTimeOf, settlementOf } from '../standing';

/** What a view needs from the request that it answers. */
export interface Viewer {
  now: number;
  /** The signed path of a photo, if there is one. */
  photo(id: string | undefined): string | undefined;
  url(token: string | undefined): string | undefined;
}

/** That a stop exists and how far it has got, but not where it is. */
export function stopProgress(order: OrderRecord, stop: StopRecord, index: number): Stop {
  const { id, kind, tasks, state, doneAt, parcelId, supplierId, failure } = stop;
  const isShop = kind === 'buy' && supplierId !== undefined;
  return {
    id,
    orderId: order.id,
    seq: index + 1,
    kind,
    tasks,
    state,
    doneAt,
    parcelId,
    supplierId,
    readyAt: isShop ? (stop.readyAt ?? pickUpTimeOf(order, stop)) : undefined,
    ready: stop.readyAt ? true : undefined,
    collectAmount: stop.collectAmount,
    collectedAmount: stop.collectedAmount,
    cashTakenAt: stop.cashTakenAt,
    failure: failure && { reason: '', at: failure.at, decideBy: failure.decideBy, choice: failure.choice },
  };
}

export function stopWithPlace(viewer: Viewer, order: OrderRecord, stop: StopRecord, index: number): Stop {
  const shown = stopProgress(order, stop, index);
  shown.placeName = stop.placeName;
  shown.lat = stop.lat;
  shown.lng = stop.lng;
  shown.precision = stop.precision;
  shown.photoId = stop.photoId;
  shown.photo = viewer.photo(stop.photoId);
  if (shown.failure) shown.failure.reason = stop.failure?.reason ?? '';
  return shown;
}

export function stopWithContact(viewer: Viewer, order: OrderRecord, stop: StopRecord, index: number): Stop {
  const shown = stopWithPlace(viewer, order, stop, index);
  shown.contactName = stop.contactName;
  shown.contactPhone = stop.contactPhone;
  shown.directions = stop.directions;
  return shown;
}

function itemsOf({ id: orderId, items }: OrderRecord): OrderItem[] {
  return items.map(
    ({ id, productId, supplierId, text, name, nameEn, photo, qty, unitPrice, note, soldOut }) => {
      return { id, orderId, productId, supplierId, text, name, nameEn, photo, qty, unitPrice, note, soldOut };
    },
  );
}

function eventsOf(viewer: Viewer, { id: orderId, events }: OrderRecord): StatusEvent[] {
  return events.map(({ id, status, at, byUserId, reason, photoId }) => {
    return { id, orderId, status, at, byUserId, reason, photoId, photo: viewer.photo(photoId) };
  });
}

export function giftCard(viewer: Viewer, { gift }: OrderRecord): Gift | undefined {
  if (!gift) return undefined;
  const { design, from, surprise, photoId, textReceiver, askAddress, to } = gift;
  return { design, from, surprise, photoId, photo: viewer.photo(photoId), textReceiver, askAddress, to };
}

export function reportOf({ id, kind, byUserId, reason, stopId, at, resolvedAt, answer }: Report): Problem {
  return { id, kind, byUserId, reason, stopId, at, resolvedAt, answer };
}

export function claimOf(viewer: Viewer, claim: ClaimRecord): Claim {
  const { id, kind, byUserId, stopId, amount, photoId, refusal, at, status, decidedAt, reason } = claim;
  return {
    id,
    kind,
    byUserId,
    stopId,
    amount,
    photoId,
    photo: viewer.photo(photoId),
    refusal,
    at,
    status,
    decidedAt,
    reason,
  };
}

/** The released API lists claims of money among the problems. */
export function problemsOf(reports: Report[], claims: Claim[]): Problem[] {
  const refusedSteps = claims.flatMap(
    ({ id, kind, byUserId, refusal = '', amount, photoId, photo, at, decidedAt }) =>
      kind === 'pickup' || kind === 'delivery'
        ? []
        : [
            {
              id,
              kind: `refused_${kind}` as const,
              byUserId,
              reason: refusal,
              amount,
              photoId,
              photo,
              at,
              resolvedAt: decidedAt,
            },
          ],
  );
  return [...reports.map(reportOf), ...refusedSteps];
}

export function reviewOf({ id: orderId, review }: OrderRecord): Order['review'] {
  return review && { id: review.id, orderId, stars: review.stars, comment: review.comment, at: review.at };
}

/** What the customer, the courier and operators all see. A view adds to it. */
export function sharedView(viewer: Viewer, order: OrderRecord): Order {
  const { package: parcel, courier, priceRequest: asked } = order;
  return {
    id: order.id,
    type: order.type,
    status: order.status,
    createdAt: order.createdAt,
    updatedAt: order.updatedAt,
    revision: order.revision,
    customerId: order.customerId,
    courierId: order.courierId,
    courier: courier && { name: courier.name, vehicle: courier.vehicle, rating: courier.rating },
    events: eventsOf(viewer, order),
    stops: [],
    legs: order.legs.map(({ distanceM, durationS, polyline, approximate }) => ({
      distanceM,
      durationS,
      polyline,
      approximate,
    })),
    distanceM: order.distanceM,
    approximate: order.approximate,
    items: itemsOf(order),
    package: parcel && {
      size: parcel.size,
      weightKg: parcel.weightKg,
      photoId: parcel.photoId,
      photo: viewer.photo(parcel.photoId),
    },
    paymentMethod: order.paymentMethod,
    priceLines: order.priceLines.map(({ kind, amount, stopId }) => ({ kind, amount, stopId })),
    fee: order.fee,
    total: order.total,
    returnFee: order.returnFee,
    goodsEstimate: order.goodsEstimate,
    goodsActual: order.goodsActual,
    priceRequest: asked && { amount: asked.amount, status: asked.status, mayEndAt: asked.mayEndAt },
    approvedGoods: order.approvedGoods,
    collectAmount: collectAmountOf(order),
    cashTakenAt: order.stops.find((stop) => stop.cashTakenAt)?.cashTakenAt,
    amountDue: order.money.due,
    tip: order.money.tip,
    settlement: settlementOf(order),
    deliverAt: order.deliverAt,
    addressBy: order.addressBy,
    deadlineAt: order.deadlineAt,
    silentSince: order.silentSince,
    endCause: order.endCause,
    endReason: order.endReason,
    goodsFate: order.goodsFate,
    flagged: flagsOf(order).length > 0,
    review: reviewOf(order),
    receipt: [],
    problems: [],
    claims: [],
  };
}

export function paymentsOf({ money }: OrderRecord): Order['receipt'] {
  return money.payments.map(({ cause, method, amount, at }) => ({ cause, method, amount, at }));
}

export function customerOf({ customer }: OrderRecord): Order['customer'] {
  return customer && { name: customer.name, phone: customer.phone };
}

/** The receiver's own link speaks before the code at the door, which the courier also holds. */
export function thanksOf({ thanks, links }: OrderRecord): Pick<Order, 'thanks' | 'thankedAt'> {
  const atDoor = (token: string): boolean => links.some((link) => link.door && link.token === token);
  const said = thanks.findLast(({ token }) => !atDoor(token)) ?? thanks[0];
  return { thanks: said?.text, thankedAt: said?.at };
}
