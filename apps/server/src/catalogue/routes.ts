import { idParamsSchema, pageSchema, productQuerySchema, productSchema } from '@errand/core';
import * as z from 'zod';
import type { Api } from '../http/api';
import { found } from '../http/refusal';
import type { Services } from '../services';
import { followCatalogue } from './currentIndex';
import { listedProducts, presentProduct, selectListed } from './products';

export function catalogueRoutes(api: Api, services: Services): void {
  const config = { access: 'user' } as const;
  const catalogue = followCatalogue(services.db.read);

  // A large catalogue takes seconds to index, so that starts before the first search.
  api.addHook('onListen', async () => {
    catalogue().catch((error: unknown) => {
      if (!services.closing.aborted) services.reportError(error, 'indexing the catalogue');
    });
  });

  api.get(
    '/products',
    {
      config,
      schema: {
        summary: 'Search the listed products: name matches first, then newest first',
        querystring: productQuerySchema,
        response: { 200: pageSchema(productSchema) },
      },
    },
    async ({ query }) => {
      const { index, suppliers } = await catalogue();
      const { items: ids, nextCursor } = index.search(query);
      return { items: await listedProducts(services.db.read, ids, suppliers), nextCursor };
    },
  );

  api.get(
    '/products/:id',
    {
      config,
      schema: { summary: 'A listed product', params: idParamsSchema, response: { 200: productSchema } },
    },
    async ({ params }) => {
      const [row] = await selectListed(services.db.read, { id: params.id });
      return presentProduct(found(row));
    },
  );

  api.get(
    '/tags',
    {
      config,
      schema: {
        summary: 'The tags of listed products: `gift`, then the most used',
        response: { 200: z.object({ items: z.array(z.string()) }) },
      },
    },
    async () => ({ items: (await catalogue()).index.tags() }),
  );
}
