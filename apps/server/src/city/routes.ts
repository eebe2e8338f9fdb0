import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import {
  MAX_PLACE_QUERY,
  latLngParam,
  placeSchema,
  placeSearchSchema,
  routeSchema,
  textField,
} from '@errand/core';
import { LRUCache } from 'lru-cache';
import * as z from 'zod';
import type { Api } from '../http/api';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import type { TileAddress } from '../ports/city';

const MAX_TILE_ZOOM = 16;
const TILE_CACHE_BYTES = 24_000_000;

const tileIndex = z.coerce.number().int().min(0);

interface Tile {
  gzipped: Buffer;
  etag: string;
}

export function cityRoutes(api: Api, services: Services): void {
  const config = { access: 'user' } as const;

  api.get(
    '/places',
    {
      config,
      schema: {
        summary:
          'Places, streets and addresses that match a typed or pasted text, best first, and what else it holds',
        querystring: z.object({ q: textField(MAX_PLACE_QUERY).default(''), near: latLngParam.optional() }),
        response: { 200: placeSearchSchema },
      },
    },
    async ({ query }) => ({ ...(await services.city.searchPlaces(query.q, query.near)), nextCursor: null }),
  );

  api.get(
    '/places/reverse',
    {
      config,
      schema: {
        summary: 'A readable address for a pin',
        querystring: z.object({ at: latLngParam }),
        response: { 200: placeSchema },
      },
    },
    ({ query }) => services.city.reverse(query.at),
  );

  api.get(
    '/route',
    {
      config,
      schema: {
        summary: 'The shortest legal motorbike route',
        querystring: z.object({ from: latLngParam, to: latLngParam }),
        response: { 200: routeSchema },
      },
    },
    ({ query }) => services.city.route(query.from, query.to),
  );

  tileRoute(api, services);
}

function tileRoute(api: Api, services: Services): void {
  // Requests for a tile that is being built wait for that one.
  const tiles = new LRUCache<string, Tile, TileAddress>({
    max: 10_000,
    maxSize: TILE_CACHE_BYTES,
    sizeCalculation: ({ gzipped }) => gzipped.length,
    ignoreFetchAbort: true,
    async fetchMethod(_key, _stale, { context }): Promise<Tile> {
      const gzipped = await promisify(gzip)(await services.city.tile(context));
      return { gzipped, etag: `"${createHash('sha1').update(gzipped).digest('base64url')}"` };
    },
  });

  api.get(
    '/map/:z/:x/:y',
    {
      // The receiver's page has no account.
      config: { access: 'public' },
      schema: {
        summary: 'A gzipped Mapbox vector tile of the web map',
        params: z.object({ z: tileIndex.max(MAX_TILE_ZOOM), x: tileIndex, y: tileIndex }),
      },
    },
    async ({ params, headers }, reply) => {
      if (Math.max(params.x, params.y) >= 2 ** params.z) throw new Refusal('not_found');
      const { gzipped, etag } = await tiles.forceFetch(`${params.z}/${params.x}/${params.y}`, {
        context: params,
      });
      void reply.headers({ etag, 'cache-control': 'public, max-age=3600, stale-while-revalidate=604800' });
      if (headers['if-none-match'] === etag) return reply.code(304).send();
      return reply
        .type('application/vnd.mapbox-vector-tile')
        .header('content-encoding', 'gzip')
        .send(gzipped);
    },
  );
}
