import { hasEnded } from '@errand/core';
import type { OperatorOrderQuery, Order, Page } from '@errand/core';
import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import { newestFirst } from '../db/paging';
import { flag } from '../db/values';
import type { Caller } from '../http/api';
import type { Services } from '../services';
import { findOrderIds } from './finding';
import { presentOrder, viewerOf } from './present';
import { mapReadable } from './store';

/** Everyone's orders, or only those of `owner`. */
export async function listOrders(
  services: Services,
  request: FastifyRequest,
  query: OperatorOrderQuery,
  owner?: Caller,
): Promise<Page<Order>> {
  const { scope, status, type, flagged } = query;
  let orders = services.db.read.selectFrom('orders');
  if (scope) orders = orders.where('active', '=', sql.lit(flag(scope === 'active')));
  if (flagged !== undefined) orders = orders.where('flagged', '=', sql.lit(flag(flagged)));
  if (status) orders = orders.where('status', '=', status);
  // Open and flagged orders are few. The expression keeps SQLite on their index, and off the one of every order's type.
  const few = scope === 'active' || flagged || (status && !hasEnded(status));
  if (type) orders = orders.where(few ? sql<string>`type || ''` : 'type', '=', type);
  // A courier keeps the orders placed while still a customer.
  const columns =
    owner?.role === 'customer' ? (['customerId'] as const) : (['customerId', 'courierId'] as const);
  const userId = owner?.id ?? query.userId;
  let lists = userId ? columns.map((column) => orders.where(column, '=', userId)) : [orders];
  if (query.q) {
    const found = await Promise.all(lists.map((list) => findOrderIds(services, list, query)));
    lists = found.some((ids) => ids.length > 0)
      ? [services.db.read.selectFrom('orders').where('id', 'in', found.flat())]
      : [];
  }
  const queries = lists.map((list) => list.select(['id', 'record']));
  const { items, nextCursor } = await newestFirst(queries, query, (row) => row);
  const viewer = viewerOf(services, request);
  return {
    items: mapReadable(services, items, (order) => presentOrder(viewer, request.caller, order)),
    nextCursor,
  };
}
