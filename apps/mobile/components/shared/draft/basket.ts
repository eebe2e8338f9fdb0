import { LIMITS, OCCASIONS, type OrderType, type Product } from '@errand/core';
import { create } from 'zustand';

import { editDraft, readDraft, type BasketLine, type Draft, type Shop } from '@/stores/draft';
import { onUserChange } from '@/stores/session';

import { shopsOf } from './request';

interface Offer {
  product: Product;
  qty: number;
}

/** A product of one shop too many, waiting for the customer to say which shop makes way. */
export const useOffer = create<{ offer?: Offer }>(() => ({}));

export function dropOffer(): void {
  useOffer.setState({ offer: undefined });
}

onUserChange(dropOffer);

export function lineOf({ id, name, nameEn, photos, price, supplier }: Product, qty: number): BasketLine {
  const { originRegion: _originRegion, ...shop } = supplier;
  return { productId: id, qty, name, nameEn, photo: photos[0], unitPrice: price, shop };
}

export function quantityIn({ basket }: Draft, productId: string): number {
  return basket.find((line) => line.productId === productId)?.qty ?? 0;
}

export function mostOf(product: Product): number {
  return Math.min(LIMITS.quantity, product.available);
}

export function isSameShop(one: Shop, other: Shop): boolean {
  return one.id && other.id ? one.id === other.id : one.name === other.name;
}

export function editLine(type: OrderType, productId: string, changes: Partial<BasketLine>): void {
  const lines = readDraft(type).basket.map((line) =>
    line.productId === productId ? { ...line, ...changes } : line,
  );
  editDraft(type, { basket: lines.filter((line) => line.qty > 0) });
}

export function removeShop(type: OrderType, shop: Shop): void {
  editDraft(type, { basket: readDraft(type).basket.filter((line) => !isSameShop(line.shop, shop)) });
}

/** False when the basket has no room for another shop, and the customer must first choose one to leave out. */
export function putInBasket(type: OrderType, product: Product, qty: number): boolean {
  const draft = readDraft(type);
  const shops = shopsOf(draft);
  if (shops.length >= LIMITS.suppliers && !shops.some((shop) => isSameShop(shop, product.supplier))) {
    useOffer.setState({ offer: { product, qty } });
    return false;
  }
  if (quantityIn(draft, product.id) > 0) editLine(type, product.id, { qty });
  else editDraft(type, { basket: [...draft.basket, lineOf(product, qty)] });
  if (draft.withPackage) editDraft(type, { withPackage: false });
  return true;
}

/** Starts the card on the first of these tags that is an occasion, unless words or an earlier product have set it. */
export function suggestDesign(tags: string[]): void {
  const { note, design, basket } = readDraft('gift');
  const occasion = tags.map((tag) => OCCASIONS.find((known) => known === tag)).find(Boolean);
  if (occasion && note.trim() === '' && (design === 'plain' || basket.length === 1))
    editDraft('gift', { design: occasion });
}
