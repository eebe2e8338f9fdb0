import {
  orderRequestSchema,
  orderSchema,
  quoteRequestSchema,
  quoteSchema,
  recentStopsSchema,
  slotsSchema,
} from '@errand/core';
import * as z from 'zod';
import type { Api } from '../http/api';
import { commitOnce, committedResult } from '../http/once';
import { planOrder } from '../orders/planning';
import { presentOrder, showOrder, viewerOf } from '../orders/present';
import type { OrderRecord } from '../orders/record';
import { workAhead } from '../orders/riding';
import { slotsFor } from '../orders/timing';
import type { Services } from '../services';
import { placeOrder, planTrip, requireTimelyPlan } from './placing';
import { recentStops } from './recentStops';

export function placingRoutes(api: Api, services: Services): void {
  const config = { access: 'user' } as const;
  const response = { 200: orderSchema };

  api.post(
    '/quotes',
    {
      config,
      schema: { summary: 'Price an order', body: quoteRequestSchema, response: { 200: quoteSchema } },
    },
    async ({ body }) => {
      const plan = await planOrder(services, body);
      requireTimelyPlan(plan, body.deliverAt, services.clock.now());
      return plan.quote;
    },
  );

  api.post(
    '/slots',
    {
      config,
      schema: {
        summary: 'The windows that can be chosen for an order',
        body: quoteRequestSchema,
        response: { 200: slotsSchema },
      },
    },
    async ({ body }) => slotsFor(planTrip(await planOrder(services, body)), services.clock.now()),
  );

  api.post(
    '/orders',
    {
      config: { access: 'customer' },
      schema: { summary: 'Place an order', body: orderRequestSchema, response },
    },
    async (request) => {
      const planned = await workAhead(planOrder(services, request.body));
      let placed: OrderRecord | undefined;
      const id = await commitOnce(services, request, async (change) => {
        placed = await placeOrder(services, change, request.caller.id, request.body, planned);
        return placed.id;
      });
      // Only a repeated request has to read its order.
      return placed?.id === id
        ? presentOrder(viewerOf(services, request), request.caller, placed)
        : showOrder(services, request, id);
    },
  );

  api.get(
    '/me/placed-order',
    {
      config,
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
    { config, schema: { summary: 'Recent places and receivers', response: { 200: recentStopsSchema } } },
    async ({ caller }) => ({ items: await recentStops(services, caller.id) }),
  );
}
