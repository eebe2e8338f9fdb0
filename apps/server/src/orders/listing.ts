import type { OperatorOrderQuery, Order, Page } from '@errand/core';
import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import { newestFirst } from '../db/paging';
import { flag } from '../db/values';
import type { Caller } from '../http/api';
import type { Services } from '../services';
import { presentOrder } from './present';
import { parseOrder } from './store';

/** Everyone's orders, or only those of `owner`. */
export function listOrders(
  services: Services,
  request: FastifyRequest,
  query: OperatorOrderQuery,
  owner?: Caller,
): Promise<Page<Order>> {
  const { scope, status, type, flagged } = query;
  let orders = services.db.read.selectFrom('orders').select(['id', 'record']);
  if (owner?.role === 'customer') orders = orders.where('customerId', '=', owner.id);
  // A courier keeps the orders placed while still a customer.
  else if (owner)
    orders = orders.where((eb) => eb.or([eb('courierId', '=', owner.id), eb('customerId', '=', owner.id)]));
  if (scope) orders = orders.where('active', '=', sql.lit(flag(scope === 'active')));
  if (flagged !== undefined) orders = orders.where('flagged', '=', sql.lit(flag(flagged)));
  if (status) orders = orders.where('status', '=', status);
  if (type) orders = orders.where('type', '=', type);
  return newestFirst(orders, query, (row) => presentOrder(services, request, parseOrder(row)));
}
