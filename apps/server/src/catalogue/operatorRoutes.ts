import {
  idParamsSchema,
  pageSchema,
  productInputSchema,
  productQuerySchema,
  productSchema,
} from '@errand/core';
import type { Product } from '@errand/core';
import { newestFirst } from '../db/paging';
import { commit } from '../db/commit';
import type { Api } from '../http/api';
import { commitOnce } from '../http/once';
import { found } from '../http/refusal';
import type { Services } from '../services';
import { addProduct, changeProduct } from './editing';
import { allProducts, presentProduct } from './products';

export function operatorProductRoutes(api: Api, services: Services): void {
  const config = { access: 'operator' } as const;
  const response = { 200: productSchema };
  const { read } = services.db;
  const products = read.selectFrom(allProducts(read).as('product')).selectAll();

  async function readProduct(id: string): Promise<Product> {
    return presentProduct(found(await products.where('id', '=', id).executeTakeFirst()));
  }

  api.get(
    '/operator/products',
    {
      config,
      schema: {
        summary: 'All products, listed or not',
        querystring: productQuerySchema.pick({ cursor: true, limit: true, supplierId: true }),
        response: { 200: pageSchema(productSchema) },
      },
    },
    ({ query: { supplierId, ...page } }) =>
      newestFirst(
        supplierId ? products.where('supplierId', '=', supplierId) : products,
        page,
        presentProduct,
      ),
  );

  api.post(
    '/operator/products',
    { config, schema: { summary: 'Add a product', body: productInputSchema, response } },
    async (request) =>
      readProduct(
        await commitOnce(services, request, (change) => addProduct(change, request.caller.id, request.body)),
      ),
  );

  api.get(
    '/operator/products/:id',
    { config, schema: { summary: 'A product, listed or not', params: idParamsSchema, response } },
    ({ params }) => readProduct(params.id),
  );

  api.patch(
    '/operator/products/:id',
    {
      config,
      schema: {
        summary: 'Change the given fields of a product',
        params: idParamsSchema,
        body: productInputSchema.partial(),
        response,
      },
    },
    async ({ caller, params, body }) => {
      await commit(services, (change) => changeProduct(change, caller.id, params.id, body));
      return readProduct(params.id);
    },
  );
}
