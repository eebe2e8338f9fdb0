import type { Order } from '@errand/core';
import type { FastifyRequest } from 'fastify';
import { originOf } from '../http/api';
import type { Caller } from '../http/api';
import { signedPhotoPath } from '../photos/paths';
import type { Services } from '../services';
import { linkPath } from './links';
import { findParty, hasWorkedOn, partyOf } from './parties';
import type { OrderRecord } from './record';
import { readOrder } from './store';
import { courierView, formerCourierView } from './views/courier';
import { customerView } from './views/customer';
import { operatorView } from './views/operator';
import type { Viewer } from './views/parts';

const VIEWS = { customer: customerView, courier: courierView, operator: operatorView };

export function viewerOf(services: Services, request: FastifyRequest): Viewer {
  // A stop and the timeline often show the same photo, and signing is the dearest part of a view.
  const signed = new Map<string, string>();
  return {
    now: services.clock.now(),
    photo: (id) => id && (signed.get(id) ?? signed.set(id, signedPhotoPath(services, id)).get(id)),
    url: (token) => token && originOf(services, request) + linkPath(token),
  };
}

/** The order as the caller may see it. */
export function presentOrder(viewer: Viewer, caller: Caller, order: OrderRecord): Order {
  return VIEWS[partyOf(order, caller)](viewer, order, caller.id);
}

/** A courier who has left the job is shown only what became of their own reports and claims, if they filed any. */
export async function showOrder(services: Services, request: FastifyRequest, id: string): Promise<Order> {
  const { caller } = request;
  const order = await readOrder(services.db.read, id);
  const viewer = viewerOf(services, request);
  const hasLeft = !findParty(order, caller) && hasWorkedOn(order, caller.id);
  return hasLeft && [...order.reports, ...order.claims].some(({ byUserId }) => byUserId === caller.id)
    ? formerCourierView(viewer, order, caller.id)
    : presentOrder(viewer, caller, order);
}
