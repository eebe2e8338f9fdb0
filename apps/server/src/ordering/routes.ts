import {
  cancelRequestSchema,
  idParamsSchema,
  operatorOrderQuerySchema,
  orderQuerySchema,
  orderRequestSchema,
  orderSchema,
  pageSchema,
  problemRequestSchema,
  quoteRequestSchema,
  quoteSchema,
  recentStopsSchema,
  reviewRequestSchema,
  reviewSchema,
} from '@errand/core';
import * as z from 'zod';
import { isoTime, newId } from '../db/values';
import type { Api } from '../http/api';
import { commitOnce, committedResult } from '../http/once';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { actAndShow } from '../orders/acting';
import { cancelOrder } from '../orders/ending';
import { listOrders } from '../orders/listing';
import { requireParty } from '../orders/parties';
import { placeOrder } from './placing';
import { showOrder } from '../orders/present';
import { reportProblem, resolveProblems } from '../orders/problems';
import { priceAhead, priceRequest } from '../orders/quoting';
import { recentStops } from './recentStops';
import { changeOrder } from '../orders/store';

export function orderRoutes(api: Api, services: Services): void {
  const params = idParamsSchema;
  const response = { 200: orderSchema };
  const listResponse = { 200: pageSchema(orderSchema) };

  api.post(
    '/quotes',
    {
      config: { access: 'user' },
      schema: { summary: 'Price an order', body: quoteRequestSchema, response: { 200: quoteSchema } },
    },
    async ({ body }) => (await priceRequest(services, body)).quote,
  );

  api.post(
    '/orders',
    {
      config: { access: 'customer' },
      schema: { summary: 'Place an order', body: orderRequestSchema, response },
    },
    async (request) => {
      const pricing = await priceAhead(priceRequest(services, request.body));
      const id = await commitOnce(services, request, (change) =>
        placeOrder(services, change, request.caller.id, request.body, pricing),
      );
      return showOrder(services, request, id);
    },
  );

  api.get(
    '/orders',
    {
      config: { access: 'user' },
      schema: {
        summary: "The caller's orders or jobs",
        querystring: orderQuerySchema,
        response: listResponse,
      },
    },
    (request) => listOrders(services, request, request.query, request.caller),
  );

  api.get(
    '/orders/:id',
    { config: { access: 'user' }, schema: { summary: 'One order', params, response } },
    (request) => showOrder(services, request, request.params.id),
  );

  api.post(
    '/orders/:id/cancel',
    {
      config: { access: 'user' },
      schema: { summary: 'Cancel an order', params, body: cancelRequestSchema, response },
    },
    (request) =>
      actAndShow(services, request, (change, order) =>
        cancelOrder(change, order, request.caller, request.body),
      ),
  );

  api.post(
    '/orders/:id/problem',
    {
      config: { access: 'user' },
      schema: { summary: 'Flag an order for the operator', params, body: problemRequestSchema, response },
    },
    (request) =>
      actAndShow(services, request, (change, order) =>
        reportProblem(change, order, request.caller, request.body),
      ),
  );

  api.get(
    '/me/placed-order',
    {
      config: { access: 'user' },
      schema: {
        summary: 'The order that an Idempotency-Key placed, if it did',
        querystring: z.object({ key: z.string().max(200) }),
        response: { ...response, 204: z.void() },
      },
    },
    async (request, reply) => {
      const { caller, query } = request;
      const id = await committedResult<string>(
        services.db.read,
        caller.id,
        `${api.prefix}/orders`,
        query.key,
      );
      return id ? showOrder(services, request, id) : reply.code(204).send();
    },
  );

  api.get(
    '/me/recent-stops',
    {
      config: { access: 'user' },
      schema: { summary: 'Recent places and receivers', response: { 200: recentStopsSchema } },
    },
    async ({ caller }) => ({ items: await recentStops(services.db.read, caller.id) }),
  );

  api.post(
    '/reviews',
    {
      config: { access: 'user' },
      schema: {
        summary: 'Review a delivered order, once',
        body: reviewRequestSchema,
        response: { 200: reviewSchema },
      },
    },
    (request) =>
      commitOnce(services, request, (change) =>
        changeOrder(change, request.body.orderId, (order) => {
          requireParty(order, request.caller, 'customer');
          if (order.status !== 'delivered') throw new Refusal('wrong_status', { status: order.status });
          if (order.review) throw new Refusal('already_done');
          return (order.review = { ...request.body, id: newId(), at: isoTime(change.now) });
        }),
      ),
  );

  api.get(
    '/operator/orders',
    {
      config: { access: 'operator' },
      schema: { summary: 'All orders', querystring: operatorOrderQuerySchema, response: listResponse },
    },
    (request) => listOrders(services, request, request.query),
  );

  api.post(
    '/operator/orders/:id/resolve',
    {
      config: { access: 'operator' },
      schema: { summary: "Mark an order's problems as dealt with", params, response },
    },
    (request) => actAndShow(services, request, resolveProblems),
  );
}
