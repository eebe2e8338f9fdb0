import { operatorOrderQuerySchema, orderSchema, pageSchema } from '@errand/core';
import type { Api } from '../http/api';
import { listOrders } from '../orders/listing';
import type { Services } from '../services';

export function operatorOrderRoutes(api: Api, services: Services): void {
  api.get(
    '/operator/orders',
    {
      config: { access: 'operator' },
      schema: {
        summary: 'All orders',
        querystring: operatorOrderQuerySchema,
        response: { 200: pageSchema(orderSchema) },
      },
    },
    (request) => listOrders(services, request, request.query),
  );
}
