import { idParamsSchema, pageSchema, productQuerySchema, productSchema } from '@errand/core';
import * as z from 'zod';
import type { Api } from '../http/api';
import { found } from '../http/refusal';
import type { Services } from '../services';
import { followCatalogue } from './currentIndex';
import { presentProduct, selectListed } from './products';

export function catalogueRoutes(api: Api, services: Services): void {
  const config = { access: 'user' } as const;
  const currentIndex = followCatalogue(services.db.read);

  // A large catalogue takes seconds to index, so that starts before the first search.
  api.addHook('onListen', async () => {
    currentIndex().catch((error: unknown) => {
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
      const { items: ids, nextCursor } = (await currentIndex()).search(query);
      const rows = ids.length > 0 ? await selectListed(services.db.read, { ids }) : [];
      rows.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
      return { items: rows.map(presentProduct), nextCursor };
    },
  );

  api.get(
    '/products/:id',
    {
      config,
      schema: { summary: 'A listed product', params: idParamsSchema, response: { 200: productSchema } },
    },
    async ({ params }) => {
      const [row] = await selectListed(services.db.read, { ids: [params.id] });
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
    async () => ({ items: (await currentIndex()).tags() }),
  );
}
