import { setImmediate as yieldToRequests } from 'node:timers/promises';
import type { Reader } from '../db/database';
import { ProductIndex } from './productIndex';
import { listedSuppliers } from './products';
import type { ListedSuppliers } from './products';
import { readRevision } from './revision';
import { INDEXED_COLUMNS } from './terms';

const PRODUCTS_AT_ONCE = 500;
/** More changes than this are quicker to index afresh, and in steps that hold up no other request. */
const MOST_CHANGES = 500;

async function indexAll(reader: Reader): Promise<ProductIndex> {
  const index = new ProductIndex();
  const products = reader
    .selectFrom('products')
    .select(INDEXED_COLUMNS)
    .orderBy('id')
    .limit(PRODUCTS_AT_ONCE);
  for (let after = ''; ; await yieldToRequests()) {
    const rows = await products.where('id', '>', after).execute();
    index.write(rows);
    if (rows.length < PRODUCTS_AT_ONCE) return index;
    after = rows.at(-1)!.id;
  }
}

interface Catalogue {
  index: ProductIndex;
  suppliers: ListedSuppliers;
  revision: number;
}

/** Returns a function that gives this process's index and suppliers, with every change that any process has committed. */
export function followCatalogue(reader: Reader): () => Promise<Catalogue> {
  let known: Catalogue | undefined;
  let catchingUp: Promise<void> | undefined;

  async function catchUp(revision: number): Promise<void> {
    const suppliers = await listedSuppliers(reader);
    const changed = await reader
      .selectFrom('products')
      .select(INDEXED_COLUMNS)
      .where('revision', '>', known?.revision ?? revision)
      .orderBy('revision')
      .limit(MOST_CHANGES + 1)
      .execute();
    let index = known?.index;
    if (!index || changed.length > MOST_CHANGES || !index.hasRoomFor(changed)) index = await indexAll(reader);
    else index.write(changed.sort((a, b) => (a.id < b.id ? -1 : 1)));
    index.list([...suppliers.values()]);
    known = { index, suppliers, revision };
  }

  return async () => {
    const revision = await readRevision(reader);
    while (!known || known.revision < revision) {
      await (catchingUp ??= catchUp(revision).finally(() => (catchingUp = undefined)));
    }
    return known;
  };
}
