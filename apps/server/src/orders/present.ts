import { isOnTheRoad } from '@errand/core';
import type { Order } from '@errand/core';
import type { FastifyRequest } from 'fastify';
import { originOf } from '../http/api';
import { signedPhotoPath } from '../photos/paths';
import type { Services } from '../services';
import { partyOf } from './parties';
import { isFlagged, readOrder } from './store';
import type { OrderRecord } from './store';

export function linkUrl(services: Services, request: FastifyRequest, token: string): string {
  return `${originOf(services, request)}/track/${token}`;
}

export function withoutPersonalDetails(order: OrderRecord): OrderRecord {
  return {
    ...order,
    customer: undefined,
    note: undefined,
    thanks: undefined,
    gift: order.gift && { ...order.gift, from: undefined },
    stops: order.stops.map(({ id, orderId, seq, kind, placeName, lat, lng }) => ({
      id,
      orderId,
      seq,
      kind,
      placeName,
      lat,
      lng,
    })),
  };
}

function forCourier(order: OrderRecord): OrderRecord {
  const holding = isOnTheRoad(order.status);
  return {
    ...(holding ? order : withoutPersonalDetails(order)),
    receipt: [],
    pendingPayment: undefined,
    paymentError: undefined,
    problems: order.problems.filter((problem) => problem.byUserId === order.courierId),
    // The courier shows a gift's link at the door, as a QR code.
    internal: { ...order.internal, linkToken: holding && order.gift ? order.internal.linkToken : undefined },
  };
}

function forCustomer(order: OrderRecord): OrderRecord {
  return {
    ...order,
    courier: isOnTheRoad(order.status)
      ? order.courier
      : order.courier && { ...order.courier, phone: undefined },
    problems: order.problems.filter(
      ({ kind, byUserId }) => kind === 'cant_deliver' || byUserId === order.customerId,
    ),
  };
}

function forOperator(order: OrderRecord): OrderRecord {
  return {
    ...order,
    pendingPayment: order.pendingPayment && { id: order.pendingPayment.id },
    internal: { ...order.internal, linkToken: undefined },
  };
}

const VIEWS = { customer: forCustomer, courier: forCourier, operator: forOperator };

/** The order as the caller may see it. */
export function presentOrder(services: Services, request: FastifyRequest, record: OrderRecord): Order {
  const { internal, ...order } = VIEWS[partyOf(record, request.caller)](record);
  const withPhoto = <Part extends { photoId?: string }>(part: Part): Part =>
    part.photoId ? { ...part, photo: signedPhotoPath(services, part.photoId) } : part;
  return {
    ...order,
    package: order.package && withPhoto(order.package),
    events: order.events.map(withPhoto),
    problems: order.problems.map(withPhoto),
    flagged: isFlagged(record),
    linkUrl: internal.linkToken && linkUrl(services, request, internal.linkToken),
  };
}

export async function showOrder(services: Services, request: FastifyRequest, id: string): Promise<Order> {
  return presentOrder(services, request, await readOrder(services.db.read, id));
}
