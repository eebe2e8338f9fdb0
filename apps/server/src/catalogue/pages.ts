import type { Page } from '@errand/core';
import { LRUCache } from 'lru-cache';
import type { Reader } from '../db/database';
import { prepared } from '../db/prepared';
import { listedProducts, presentProduct } from './products';

const CACHED_BYTES = 12_000_000;

interface Encoded {
  revision: number;
  stock: number;
  reserved: number;
  json: Uint8Array;
}

const selectStocks = prepared((sql, { ids }: { ids: string[] }) =>
  sql.selectFrom('products').select(['id', 'stock', 'reserved']).where('id', 'in', ids),
);
const selectListed = prepared((sql, { ids }: { ids: string[] }) =>
  listedProducts(sql).where('products.id', 'in', ids),
);

const utf8 = new TextEncoder();
const [OPENING, COMMA] = [utf8.encode('{"items":['), utf8.encode(',')];

/**
 * Returns a function that turns a page of ids into the JSON of its products. Reading and encoding them is most
 * of a search's cost, so each is kept for as long as its stock and the catalogue's revision stay the same.
 */
export function productPages(reader: Reader): (page: Page<string>, revision: number) => Promise<Buffer> {
  const kept = new LRUCache<string, Encoded>({
    maxSize: CACHED_BYTES,
    sizeCalculation: ({ json }) => json.length,
  });

  return async ({ items: ids, nextCursor }, revision) => {
    const products = new Map<string, Uint8Array>();
    const known = ids.filter((id) => kept.peek(id)?.revision === revision);
    for (const { id, stock, reserved } of known.length > 0
      ? await selectStocks(reader, { ids: known })
      : []) {
      const last = kept.get(id);
      if (last?.revision === revision && last.stock === stock && last.reserved === reserved)
        products.set(id, last.json);
    }

    const missing = ids.filter((id) => !products.has(id));
    for (const row of missing.length > 0 ? await selectListed(reader, { ids: missing }) : []) {
      const json = utf8.encode(JSON.stringify(presentProduct(row)));
      kept.set(row.id, { revision, stock: row.stock, reserved: row.reserved, json });
      products.set(row.id, json);
    }

    const parts: Uint8Array[] = [OPENING];
    for (const id of ids) {
      const json = products.get(id);
      if (json) parts.push(...(parts.length > 1 ? [COMMA, json] : [json]));
    }
    return Buffer.concat([...parts, Buffer.from(`],"nextCursor":${JSON.stringify(nextCursor)}}`)]);
  };
}
