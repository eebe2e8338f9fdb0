import {
  idParamsSchema,
  pageQuerySchema,
  pageSchema,
  supplierInputSchema,
  supplierSchema,
} from '@errand/core';
import { newestFirst } from '../db/paging';
import { commit } from '../db/commit';
import type { Api } from '../http/api';
import { commitOnce } from '../http/once';
import type { Services } from '../services';
import { addSupplier, changeSupplier, presentSupplier, readSupplier } from './suppliers';

export function supplierRoutes(api: Api, services: Services): void {
  const config = { access: 'operator' } as const;
  const response = { 200: supplierSchema };
  const suppliers = services.db.read.selectFrom('suppliers').selectAll();

  api.get(
    '/operator/suppliers',
    {
      config,
      schema: {
        summary: 'All suppliers',
        querystring: pageQuerySchema,
        response: { 200: pageSchema(supplierSchema) },
      },
    },
    ({ query }) => newestFirst(suppliers, query, presentSupplier),
  );

  api.post(
    '/operator/suppliers',
    {
      config,
      schema: {
        summary: 'Add a supplier, unapproved unless it says so',
        body: supplierInputSchema,
        response,
      },
    },
    async (request) =>
      readSupplier(
        services.db.read,
        await commitOnce(services, request, (change) => addSupplier(change, request.body)),
      ),
  );

  api.get(
    '/operator/suppliers/:id',
    { config, schema: { summary: 'A supplier', params: idParamsSchema, response } },
    ({ params }) => readSupplier(services.db.read, params.id),
  );

  api.patch(
    '/operator/suppliers/:id',
    {
      config,
      schema: {
        summary: 'Change, approve or suspend a supplier',
        params: idParamsSchema,
        body: supplierInputSchema.partial(),
        response,
      },
    },
    ({ params, body }) => commit(services, (change) => changeSupplier(change, params.id, body)),
  );
}
