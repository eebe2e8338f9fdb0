import {
  areaInputSchema,
  areaPatchSchema,
  circleOutline,
  idParamsSchema,
  pageQuerySchema,
  pageSchema,
  serviceAreaSchema,
} from '@errand/core';
import type { AreaInput } from '@errand/core';
import { newestFirst } from '../db/paging';
import { flag, newId, optionalFlag } from '../db/values';
import { commit } from '../db/commit';
import type { Api } from '../http/api';
import { commitOnce } from '../http/once';
import { found } from '../http/refusal';
import type { Services } from '../services';
import { noteAreasChanged, presentArea } from './areas';

function storedOutline({ polygon, centre, radiusM }: Partial<AreaInput>): string | undefined {
  const outline = centre && radiusM ? circleOutline(centre, radiusM) : polygon;
  return outline && JSON.stringify(outline);
}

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
      const { name, active = true } = request.body;
      const id = await commitOnce(services, request, async (change) => {
        const row = { id: newId(), name, polygon: storedOutline(request.body)!, active: flag(active) };
        await change.sql.insertInto('areas').values(row).execute();
        await noteAreasChanged(change);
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
        body: areaPatchSchema,
        response: { 200: serviceAreaSchema },
      },
    },
    ({ params: { id }, body: { name, active, ...outline } }) =>
      commit(services, async (change) => {
        const changed = await change.sql
          .updateTable('areas')
          .set({
            id,
            name,
            polygon: storedOutline(outline),
            active: optionalFlag(active),
          })
          .where('id', '=', id)
          .returningAll()
          .executeTakeFirst();
        await noteAreasChanged(change);
        return presentArea(found(changed));
      }),
  );
}
