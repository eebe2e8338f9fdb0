import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { latLngParam, pageSchema, placeSchema, routeSchema, textField } from '@errand/core';
import { LRUCache } from 'lru-cache';
import * as z from 'zod';
import type { Api } from '../http/api';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import type { TileAddress } from '../ports/city';

const MAX_QUERY_LENGTH = 200;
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
        summary: 'Places, streets and addresses that match a text, best first',
        querystring: z.object({ q: textField(MAX_QUERY_LENGTH).default(''), near: latLngParam.optional() }),
        response: { 200: pageSchema(placeSchema) },
      },
    },
    async ({ query }) => ({ items: await services.city.searchPlaces(query.q, query.near), nextCursor: null }),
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
  const tiles = new LRUCache<string, Tile>({
    max: 10_000,
    maxSize: TILE_CACHE_BYTES,
    sizeCalculation: ({ gzipped }) => gzipped.length,
  });

  async function tileAt(address: TileAddress): Promise<Tile> {
    const key = `${address.z}/${address.x}/${address.y}`;
    let tile = tiles.get(key);
    if (!tile) {
      const gzipped = gzipSync(await services.city.tile(address));
      tile = { gzipped, etag: `"${createHash('sha1').update(gzipped).digest('base64url')}"` };
      tiles.set(key, tile);
    }
    return tile;
  }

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
      const { gzipped, etag } = await tileAt(params);
      void reply.headers({ etag, 'cache-control': 'public, max-age=3600, stale-while-revalidate=604800' });
      if (headers['if-none-match'] === etag) return reply.code(304).send();
      return reply
        .type('application/vnd.mapbox-vector-tile')
        .header('content-encoding', 'gzip')
        .send(gzipped);
    },
  );
}
