import type { Order } from '@errand/core';
import type { FastifyRequest } from 'fastify';
import { originOf } from '../http/api';
import type { Caller } from '../http/api';
import { signedPhotoPath } from '../photos/paths';
import type { Services } from '../services';
import { linkPath } from './links';
import { partyOf } from './parties';
import type { OrderRecord } from './record';
import { readOrder } from './store';
import { courierView } from './views/courier';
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

export async function showOrder(services: Services, request: FastifyRequest, id: string): Promise<Order> {
  return presentOrder(viewerOf(services, request), request.caller, await readOrder(services.db.read, id));
}
