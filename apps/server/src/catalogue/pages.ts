import type { Page } from '@errand/core';
import { LRUCache } from 'lru-cache';
import type { Reader } from '../db/database';
import { prepared } from '../db/prepared';
import { presentProduct, selectListed } from './products';
import type { Revisions } from './revision';

const CACHED_BYTES = 12_000_000;

const selectMoved = prepared((sql, { after }: { after: number }) =>
  sql.selectFrom('products').select('id').where('stockRevision', '>', after),
);

const utf8 = new TextEncoder();
const [OPENING, COMMA] = [utf8.encode('{"items":['), utf8.encode(',')];

/**
 * Returns a function that turns a page of ids into the JSON of its products. Reading and encoding them is most
 * of a search's cost, so each is kept until its stock moves or the catalogue is edited.
 */
export function productPages(reader: Reader): (page: Page<string>, now: Revisions) => Promise<Buffer> {
  const kept = new LRUCache<string, Uint8Array>({
    maxSize: CACHED_BYTES,
    sizeCalculation: (json) => json.length,
  });
  let seen: Revisions = { catalogueRevision: -1, stockRevision: -1 };

  async function forgetChanged(now: Revisions): Promise<void> {
    if (now.catalogueRevision > seen.catalogueRevision) kept.clear();
    else if (now.stockRevision <= seen.stockRevision) return;
    else for (const { id } of await selectMoved(reader, { after: seen.stockRevision })) kept.delete(id);
    seen = {
      catalogueRevision: Math.max(seen.catalogueRevision, now.catalogueRevision),
      stockRevision: Math.max(seen.stockRevision, now.stockRevision),
    };
  }

  async function encode(ids: string[]): Promise<Map<string, Uint8Array>> {
    const before = seen;
    const rows = await selectListed(reader, { ids });
    const encoded = new Map(rows.map((row) => [row.id, utf8.encode(JSON.stringify(presentProduct(row)))]));
    // A change that was seen meanwhile may be missing from these rows, and would not be looked for again.
    if (seen === before) for (const [id, json] of encoded) kept.set(id, json);
    return encoded;
  }

  return async ({ items: ids, nextCursor }, now) => {
    await forgetChanged(now);
    const known = ids.map((id) => kept.get(id));
    const missing = ids.filter((_, index) => !known[index]);
    const fresh = missing.length > 0 ? await encode(missing) : undefined;

    const parts: Uint8Array[] = [OPENING];
    for (const [index, id] of ids.entries()) {
      const json = known[index] ?? fresh?.get(id);
      if (!json) continue;
      if (parts.length > 1) parts.push(COMMA);
      parts.push(json);
    }
    return Buffer.concat([...parts, Buffer.from(`],"nextCursor":${JSON.stringify(nextCursor)}}`)]);
  };
}
