import type { Product } from '@errand/core';
import type { SelectQueryBuilder } from 'kysely';
import type { Reader } from '../db/database';
import { prepared } from '../db/prepared';
import type { Tables } from '../db/tables';
import { openingOf } from './suppliers';

type ProductRow = Tables['products'] &
  Pick<Tables['suppliers'], 'originRegion' | 'placeName' | 'lat' | 'lng' | 'opening'> & {
    supplierName: string;
  };

type ProductsQuery = SelectQueryBuilder<Tables, 'products' | 'suppliers', ProductRow>;

export function allProducts(reader: Reader): ProductsQuery {
  return reader
    .selectFrom('products')
    .innerJoin('suppliers', 'suppliers.id', 'supplierId')
    .selectAll('products')
    .select(['suppliers.name as supplierName', 'originRegion', 'placeName', 'lat', 'lng', 'opening']);
}

export const selectListed = prepared((sql, { ids }: { ids: string[] }) =>
  allProducts(sql)
    .where('products.id', 'in', ids)
    .where('approved', '=', 1)
    .where('suspended', '=', 0)
    .where('hidden', '=', 0),
);

export function presentProduct(row: ProductRow): Product {
  const { supplierId, supplierName, originRegion, placeName, lat, lng } = row;
  return {
    id: row.id,
    supplierId,
    supplier: { id: supplierId, name: supplierName, originRegion, placeName, lat, lng, ...openingOf(row) },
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
