import type { Order } from '@errand/core';
import type { FastifyRequest } from 'fastify';
import type { Change } from '../db/commit';
import { commitOnce } from '../http/once';
import type { Services } from '../services';
import { showOrder } from './present';
import type { OrderRecord } from './record';
import { changeOrder } from './store';

export type OrderRouteRequest = FastifyRequest & { params: { id: string } };

/** A step's times and position differ from one try to the next, and make it no other request. */
function sameRequestIf({ body }: FastifyRequest): object {
  return { ...(body as object), at: undefined, sentAt: undefined, position: undefined };
}

/** Changes the order that a request names, once for each idempotency key. */
export function actOnOrder<Result>(
  services: Services,
  request: OrderRouteRequest,
  act: (change: Change, order: OrderRecord) => Result | Promise<Result>,
): Promise<Result> {
  const work = (change: Change): Promise<Result> =>
    changeOrder(change, request.params.id, (order) => act(change, order));
  return commitOnce(services, request, work, sameRequestIf(request));
}

/** The same, answered with the order as it now stands. */
export async function actAndShow(
  services: Services,
  request: OrderRouteRequest,
  act: (change: Change, order: OrderRecord) => void | Promise<void>,
): Promise<Order> {
  await actOnOrder(services, request, act);
  return showOrder(services, request, request.params.id);
}
