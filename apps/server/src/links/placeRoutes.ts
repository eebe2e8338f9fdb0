import {
  MAX_PLACE_QUERY,
  idField,
  latLngParam,
  placeSchema,
  placeSearchSchema,
  textField,
} from '@errand/core';
import * as z from 'zod';
import type { Api } from '../http/api';
import type { Services } from '../services';
import { requireAwaited } from './address';
import { followLink } from './visits';

/** A receiver has no account, so the link lets her search the map for as long as the gift waits for an address. */
export function receiverPlaceRoutes(api: Api, services: Services): void {
  const config = { access: 'public' } as const;
  const params = z.object({ token: idField });
  const admit = async (token: string): Promise<void> =>
    requireAwaited(await followLink(services, token), services.clock.now());

  api.get(
    '/track/:token/places',
    {
      config,
      schema: {
        summary: 'The same as /places, while a gift waits for its address',
        params,
        querystring: z.object({ q: textField(MAX_PLACE_QUERY).default(''), near: latLngParam.optional() }),
        response: { 200: placeSearchSchema },
      },
    },
    async ({ params, query }) => {
      await admit(params.token);
      return { ...(await services.city.searchPlaces(query.q, query.near)), nextCursor: null };
    },
  );

  api.get(
    '/track/:token/places/reverse',
    {
      config,
      schema: {
        summary: 'The same as /places/reverse, while a gift waits for its address',
        params,
        querystring: z.object({ at: latLngParam }),
        response: { 200: placeSchema },
      },
    },
    async ({ params, query }) => {
      await admit(params.token);
      return services.city.reverse(query.at);
    },
  );
}
