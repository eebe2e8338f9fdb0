import type { Product } from '@errand/core';
import type { SelectQueryBuilder } from 'kysely';
import type { Reader } from '../db/database';
import { prepared } from '../db/prepared';
import type { Tables } from '../db/tables';
import { openingOf } from './suppliers';

const SUPPLIER_COLUMNS = [
  'suppliers.name as supplierName',
  'originRegion',
  'placeName',
  'lat',
  'lng',
  'opening',
] as const;

type SupplierRow = Pick<Tables['suppliers'], 'originRegion' | 'placeName' | 'lat' | 'lng' | 'opening'> & {
  supplierId: string;
  supplierName: string;
};
type ProductRow = Tables['products'] & SupplierRow;

type ProductsQuery = SelectQueryBuilder<Tables, 'products' | 'suppliers', ProductRow>;

export function allProducts(reader: Reader): ProductsQuery {
  return reader
    .selectFrom('products')
    .innerJoin('suppliers', 'suppliers.id', 'supplierId')
    .selectAll('products')
    .select(SUPPLIER_COLUMNS);
}

export const selectListed = prepared((sql, { id }: { id: string }) =>
  allProducts(sql)
    .where('products.id', '=', id)
    .where('approved', '=', 1)
    .where('suspended', '=', 0)
    .where('hidden', '=', 0),
);

function supplierOf(row: SupplierRow): Product['supplier'] {
  const { supplierId, supplierName, originRegion, placeName, lat, lng } = row;
  return { id: supplierId, name: supplierName, originRegion, placeName, lat, lng, ...openingOf(row) };
}

/** By id. */
export type ListedSuppliers = Map<string, Product['supplier']>;

export async function listedSuppliers(reader: Reader): Promise<ListedSuppliers> {
  const rows = await reader
    .selectFrom('suppliers')
    .select(['id as supplierId', ...SUPPLIER_COLUMNS])
    .where('approved', '=', 1)
    .where('suspended', '=', 0)
    .execute();
  return new Map(rows.map((row) => [row.supplierId, supplierOf(row)]));
}

const selectUnhidden = prepared((sql, { ids }: { ids: string[] }) =>
  sql.selectFrom('products').selectAll().where('id', 'in', ids).where('hidden', '=', 0),
);

/** In the order of `ids`. Joining each row to its supplier would take half as long again. */
export async function listedProducts(
  reader: Reader,
  ids: string[],
  suppliers: ListedSuppliers,
): Promise<Product[]> {
  const rows = ids.length > 0 ? await selectUnhidden(reader, { ids }) : [];
  const byId = new Map(rows.map((row) => [row.id, row]));
  return ids.flatMap((id) => {
    const row = byId.get(id);
    const supplier = row && suppliers.get(row.supplierId);
    return supplier ? productOf(row, supplier) : [];
  });
}

export function presentProduct(row: ProductRow): Product {
  return productOf(row, supplierOf(row));
}

function productOf(row: Tables['products'], supplier: Product['supplier']): Product {
  return {
    id: row.id,
    supplierId: row.supplierId,
    supplier,
    name: row.name,
    nameEn: row.nameEn || undefined,
    description: row.description,
    descriptionEn: row.descriptionEn || undefined,
    price: row.price,
    stock: row.soldOut ? 0 : row.stock,
    available: row.stock - row.reserved,
    tags: JSON.parse(row.tags) as string[],
    photos: JSON.parse(row.photos) as string[],
    giftable: row.giftable === 1,
    hidden: row.hidden === 1 || undefined,
  };
}
