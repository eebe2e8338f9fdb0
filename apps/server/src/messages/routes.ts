import { idParamsSchema, messageRequestSchema, messagesSchema, orderSchema } from '@errand/core';
import type { Message } from '@errand/core';
import { langOf } from '../http/api';
import type { Api } from '../http/api';
import { actAndShow, actOnOrder } from '../orders/acting';
import type { OrderRouteRequest } from '../orders/acting';
import { viewerOf } from '../orders/present';
import { readOrder } from '../orders/store';
import type { Services } from '../services';
import { markRead, readMessages, sendMessage } from './messages';

export function messageRoutes(api: Api, services: Services): void {
  const { read } = services.db;
  const config = { access: 'user' } as const;
  const params = idParamsSchema;
  const response = { 200: messagesSchema };

  async function conversation(request: OrderRouteRequest): Promise<{ items: Message[] }> {
    const order = await readOrder(read, request.params.id);
    return {
      items: await readMessages(read, viewerOf(services, request), order, request.caller, langOf(request)),
    };
  }

  api.get(
    '/orders/:id/messages',
    { config, schema: { summary: "An order's messages", params, response } },
    conversation,
  );

  api.post(
    '/orders/:id/messages',
    {
      config,
      schema: {
        summary: 'Write to the courier or the customer',
        params,
        body: messageRequestSchema,
        response,
      },
    },
    async (request) => {
      await actOnOrder(services, request, (change, order) =>
        sendMessage(change, order, request.caller, request.body),
      );
      return conversation(request);
    },
  );

  api.post(
    '/orders/:id/messages/read',
    {
      config,
      schema: { summary: "Clear the caller's unread count", params, response: { 200: orderSchema } },
    },
    (request) => actAndShow(services, request, (_change, order) => markRead(order, request.caller)),
  );
}
