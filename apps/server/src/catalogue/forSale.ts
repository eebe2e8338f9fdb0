import { LIMITS } from '@errand/core';
import type { LatLng, Opening, OrderItem } from '@errand/core';
import type { Reader } from '../db/database';
import { prepared } from '../db/prepared';
import { Refusal } from '../http/refusal';
import { openingOf } from './suppliers';

/** A supplier, as an order needs it. */
export interface Shop extends LatLng, Opening {
  id: string;
  name: string;
  placeName: string;
  phone: string;
  sharePercent: number;
}

export interface Goods {
  lines: Omit<OrderItem, 'id' | 'orderId'>[];
  shops: Shop[];
}

const selectForSale = prepared((sql, { ids }: { ids: string[] }) =>
  sql
    .selectFrom('products')
    .innerJoin('suppliers', 'suppliers.id', 'supplierId')
    .select(['products.id', 'products.name', 'nameEn', 'photos', 'price', 'stock', 'reserved', 'giftable'])
    .select([
      'supplierId',
      'suppliers.name as supplierName',
      'placeName',
      'lat',
      'lng',
      'phone',
      'opening',
      'sharePercent',
    ])
    .where('products.id', 'in', ids)
    .where('hidden', '=', 0)
    .where('approved', '=', 1)
    .where('suspended', '=', 0),
);

/** Today's prices for some products, and their shops. Refuses what cannot be sold. `held` is already the buyer's. */
export async function goodsForSale(
  reader: Reader,
  wanted: { productId?: string; qty: number; note?: string; held?: boolean }[],
  { asGift }: { asGift: boolean },
): Promise<Goods> {
  const rows = await selectForSale(reader, { ids: wanted.map((line) => line.productId ?? '') });
  const shops = new Map<string, Shop>();
  const lines = wanted.map(({ productId, qty, note, held }) => {
    const product = rows.find((row) => row.id === productId);
    if (!product) throw new Refusal('product_unavailable', { productId });
    if (asGift && !product.giftable) throw new Refusal('not_giftable', { productId });
    const available = product.stock - product.reserved;
    if (!held && qty > available) throw new Refusal('out_of_stock', { productId, available });

    const { supplierId, supplierName, placeName, lat, lng, phone, sharePercent, name, nameEn, price } =
      product;
    shops.set(supplierId, {
      id: supplierId,
      name: supplierName,
      placeName,
      lat,
      lng,
      phone,
      sharePercent,
      ...openingOf(product),
    });
    const [photo] = JSON.parse(product.photos) as string[];
    return {
      productId,
      supplierId,
      qty,
      unitPrice: price,
      name,
      nameEn: nameEn ?? undefined,
      photo,
      note: note || undefined,
    };
  });
  if (shops.size > LIMITS.suppliers) throw new Refusal('mixed_suppliers');
  return { lines, shops: [...shops.values()] };
}
