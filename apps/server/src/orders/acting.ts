import type { Order } from '@errand/core';
import type { FastifyRequest } from 'fastify';
import type { Change } from '../db/commit';
import { commitOnce } from '../http/once';
import type { Services } from '../services';
import { showOrder } from './present';
import { changeOrder } from './store';
import type { OrderRecord } from './store';

export type OrderRouteRequest = FastifyRequest & { params: { id: string } };

/** Changes the order that a request names, once for each idempotency key. */
export function actOnOrder<Result>(
  services: Services,
  request: OrderRouteRequest,
  act: (change: Change, order: OrderRecord) => Result | Promise<Result>,
): Promise<Result> {
  return commitOnce(services, request, (change) =>
    changeOrder(change, request.params.id, (order) => act(change, order)),
  );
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
