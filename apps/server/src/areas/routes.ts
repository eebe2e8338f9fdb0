import {
  areaInputSchema,
  idParamsSchema,
  pageQuerySchema,
  pageSchema,
  serviceAreaSchema,
} from '@errand/core';
import { newestFirst } from '../db/paging';
import { flag, newId, optionalFlag } from '../db/values';
import { commit } from '../db/commit';
import type { Api } from '../http/api';
import { commitOnce } from '../http/once';
import { found } from '../http/refusal';
import type { Services } from '../services';
import { presentArea } from './areas';

export function areaRoutes(api: Api, services: Services): void {
  const config = { access: 'operator' } as const;
  const areas = services.db.read.selectFrom('areas').selectAll();

  api.get(
    '/operator/areas',
    {
      config,
      schema: {
        summary: 'All service areas',
        querystring: pageQuerySchema,
        response: { 200: pageSchema(serviceAreaSchema) },
      },
    },
    (request) => newestFirst(areas, request.query, presentArea),
  );

  api.post(
    '/operator/areas',
    {
      config,
      schema: { summary: 'Add a service area', body: areaInputSchema, response: { 200: serviceAreaSchema } },
    },
    async (request) => {
      const { name, polygon, active = true } = request.body;
      const id = await commitOnce(services, request, async ({ sql }) => {
        const row = { id: newId(), name, polygon: JSON.stringify(polygon), active: flag(active) };
        await sql.insertInto('areas').values(row).execute();
        return row.id;
      });
      return presentArea(found(await areas.where('id', '=', id).executeTakeFirst()));
    },
  );

  api.patch(
    '/operator/areas/:id',
    {
      config,
      schema: {
        summary: 'Change a service area, or switch it on or off',
        params: idParamsSchema,
        body: areaInputSchema.partial(),
        response: { 200: serviceAreaSchema },
      },
    },
    ({ params: { id }, body: { name, polygon, active } }) =>
      commit(services, async ({ sql }) => {
        const changed = await sql
          .updateTable('areas')
          .set({
            id,
            name,
            polygon: polygon && JSON.stringify(polygon),
            active: optionalFlag(active),
          })
          .where('id', '=', id)
          .returningAll()
          .executeTakeFirst();
        return presentArea(found(changed));
      }),
  );
}
