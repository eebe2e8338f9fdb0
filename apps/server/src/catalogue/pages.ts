import type { Page } from '@errand/core';
import { LRUCache } from 'lru-cache';
import type { Reader } from '../db/database';
import type { Tables } from '../db/tables';
import { listedProducts, presentProduct } from './products';

const CACHED_BYTES = 12_000_000;

const utf8 = new TextEncoder();
const [OPENING, COMMA] = [utf8.encode('{"items":['), utf8.encode(',')];

/**
 * Returns a function that turns a page of ids into the JSON of its products. Reading and encoding them is most
 * of a search's cost, so each is kept for as long as its stock and the catalogue's revision stay the same.
 */
export function productPages(reader: Reader): (page: Page<string>, revision: number) => Promise<Buffer> {
  const stocks = reader.selectFrom('products').select(['id', 'stock', 'reserved']);
  const listed = listedProducts(reader);
  const encoded = new LRUCache<string, Uint8Array>({
    maxSize: CACHED_BYTES,
    sizeCalculation: ({ length }) => length,
  });

  return async ({ items: ids, nextCursor }, revision) => {
    const keyOf = ({ id, stock, reserved }: Pick<Tables['products'], 'id' | 'stock' | 'reserved'>): string =>
      `${revision} ${id} ${stock} ${reserved}`;
    const current = ids.length > 0 ? await stocks.where('id', 'in', ids).execute() : [];
    const products = new Map(current.map((row) => [row.id, encoded.get(keyOf(row))]));

    const missing = ids.filter((id) => !products.get(id));
    for (const row of missing.length > 0 ? await listed.where('products.id', 'in', missing).execute() : []) {
      const json = utf8.encode(JSON.stringify(presentProduct(row)));
      encoded.set(keyOf(row), json);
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
