import {
  cancelRequestSchema,
  idParamsSchema,
  orderPatchSchema,
  orderQuerySchema,
  orderSchema,
  pageSchema,
  reviewRequestSchema,
  reviewSchema,
  slotsSchema,
  tipRequestSchema,
} from '@errand/core';
import type { Api } from '../http/api';
import { commitOnce } from '../http/once';
import { found } from '../http/refusal';
import { actAndShow } from '../orders/acting';
import { listOrders } from '../orders/listing';
import { requireParty } from '../orders/parties';
import { showOrder } from '../orders/present';
import { changeOrder, readOrder } from '../orders/store';
import { reviewOf } from '../orders/views/parts';
import type { Services } from '../services';
import { reviewOrder, tipCourier } from './aftercare';
import { cancelOrder } from './cancelling';
import { editOrder, slotsOfOrder } from './editing';

export function orderRoutes(api: Api, services: Services): void {
  const { db, clock } = services;
  const config = { access: 'user' } as const;
  const params = idParamsSchema;
  const response = { 200: orderSchema };

  api.get(
    '/orders',
    {
      config,
      schema: {
        summary: "The caller's orders or jobs",
        querystring: orderQuerySchema,
        response: { 200: pageSchema(orderSchema) },
      },
    },
    (request) => listOrders(services, request, request.query, request.caller),
  );

  api.get('/orders/:id', { config, schema: { summary: 'One order', params, response } }, (request) =>
    showOrder(services, request, request.params.id),
  );

  api.patch(
    '/orders/:id',
    { config, schema: { summary: 'Change a scheduled order', params, body: orderPatchSchema, response } },
    (request) =>
      actAndShow(services, request, (change, order) => {
        requireParty(order, request.caller, 'customer');
        return editOrder(change, order, request.body);
      }),
  );

  api.get(
    '/orders/:id/slots',
    {
      config,
      schema: {
        summary: 'The windows that an order can be moved to',
        params,
        response: { 200: slotsSchema },
      },
    },
    async (request) => {
      const order = await readOrder(db.read, request.params.id);
      requireParty(order, request.caller, 'customer');
      return slotsOfOrder(db.read, order, clock.now());
    },
  );

  api.post(
    '/orders/:id/cancel',
    { config, schema: { summary: 'Cancel an order', params, body: cancelRequestSchema, response } },
    (request) =>
      actAndShow(services, request, (change, order) =>
        cancelOrder(change, order, request.caller, request.body),
      ),
  );

  api.post(
    '/orders/:id/tip',
    {
      config,
      schema: { summary: 'Tip the courier from the wallet, once', params, body: tipRequestSchema, response },
    },
    (request) =>
      actAndShow(services, request, (change, order) => {
        requireParty(order, request.caller, 'customer');
        return tipCourier(change, order, request.body.amount);
      }),
  );

  api.post(
    '/reviews',
    {
      config,
      schema: {
        summary: 'Review a delivered order, once',
        body: reviewRequestSchema,
        response: { 200: reviewSchema },
      },
    },
    async (request) => {
      const { body, caller } = request;
      await commitOnce(services, request, (change) =>
        changeOrder(change, body.orderId, (order) => {
          requireParty(order, caller, 'customer');
          return reviewOrder(change, order, body);
        }),
      );
      return found(reviewOf(await readOrder(db.read, body.orderId)));
    },
  );
}
