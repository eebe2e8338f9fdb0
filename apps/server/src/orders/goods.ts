import type { OrderItem, OrderType, StopRequest } from '@errand/core';
import type { Reader } from '../db/database';
import { prepared } from '../db/prepared';
import type { Change } from '../db/commit';
import { Refusal } from '../http/refusal';
import type { OrderRecord, StockHold } from './store';

export type Line = Omit<OrderItem, 'id' | 'orderId'>;

const selectForSale = prepared((sql, { ids }: { ids: string[] }) =>
  sql
    .selectFrom('products')
    .innerJoin('suppliers', 'suppliers.id', 'supplierId')
    .select(['products.id', 'products.name', 'nameEn', 'photos', 'price', 'stock', 'reserved', 'giftable'])
    .select(['supplierId', 'suppliers.name as supplierName', 'placeName', 'lat', 'lng', 'phone'])
    .where('products.id', 'in', ids)
    .where('approved', '=', 1)
    .where('suspended', '=', 0),
);

const moveStock = prepared(
  (sql, move: { productId: string; taken: number; reserved: number; needed: number }) =>
    sql
      .updateTable('products')
      .set((eb) => ({ stock: eb('stock', '-', move.taken), reserved: eb('reserved', '+', move.reserved) }))
      .where('id', '=', move.productId)
      .where((eb) => eb(eb('stock', '-', eb.ref('reserved')), '>=', move.needed))
      .returning('id'),
);

/** Today's prices for catalogue lines, and the stop where they are bought. Refuses what cannot be sold. */
export async function catalogueGoods(
  reader: Reader,
  type: OrderType,
  wanted: { productId?: string; qty: number }[],
): Promise<{ lines: Line[]; supplierStop: StopRequest }> {
  const rows = await selectForSale(reader, { ids: wanted.map((line) => line.productId ?? '') });
  const [supplier] = rows;
  if (!supplier) throw new Refusal('product_unavailable', { productId: wanted[0]?.productId });

  const lines = wanted.map(({ productId, qty }) => {
    const product = rows.find((row) => row.id === productId);
    if (!product) throw new Refusal('product_unavailable', { productId });
    if (product.supplierId !== supplier.supplierId) throw new Refusal('mixed_suppliers');
    if (type === 'gift' && !product.giftable) throw new Refusal('not_giftable', { productId });
    const available = product.stock - product.reserved;
    if (qty > available) throw new Refusal('out_of_stock', { productId, available });
    const [photo] = JSON.parse(product.photos) as string[];
    return {
      productId,
      qty,
      unitPrice: product.price,
      name: product.name,
      nameEn: product.nameEn ?? undefined,
      photo,
    };
  });
  const { placeName, lat, lng, supplierName, phone } = supplier;
  return {
    lines,
    supplierStop: { kind: 'buy', placeName, lat, lng, contactName: supplierName, contactPhone: phone },
  };
}

/** The only place where an order changes stock. It remembers its hold, so nothing is taken or returned twice. */
export async function holdStock(change: Change, order: OrderRecord, hold: StockHold): Promise<void> {
  const held = order.internal.stockHold;
  if (held === hold) return;
  const step = (kind: StockHold): number => Number(hold === kind) - Number(held === kind);
  const lines = order.items.flatMap(({ productId, qty }) => (productId ? [{ productId, qty }] : []));

  for (const { productId, qty } of lines.sort((a, b) => (a.productId < b.productId ? -1 : 1))) {
    const taken = step('taken') * qty;
    const reserved = step('reserved') * qty;
    const [changed] = await moveStock(change.sql, {
      productId,
      taken,
      reserved,
      needed: taken + reserved,
    });
    if (!changed) throw new Refusal('out_of_stock', { productId });
  }
  order.internal.stockHold = hold;
}
