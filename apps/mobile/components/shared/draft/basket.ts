import { LIMITS, OCCASIONS, type OrderType, type Product } from '@errand/core';
import { create } from 'zustand';

import { editDraft, readDraft, type BasketLine, type Draft } from '@/stores/draft';
import { onUserChange } from '@/stores/session';

interface Offer {
  product: Product;
  qty: number;
}

/** Another supplier's product, waiting for the answer to "Start over?". */
export const useOffer = create<{ offer?: Offer }>(() => ({}));

export function dropOffer(): void {
  useOffer.setState({ offer: undefined });
}

onUserChange(dropOffer);

export function lineOf(
  { id, name, nameEn, photos, price, supplierId, supplier }: Product,
  qty: number,
): BasketLine {
  const { placeName, lat, lng } = supplier;
  const shop = { id: supplierId, name: supplier.name, placeName, lat, lng };
  return { productId: id, qty, name, nameEn, photo: photos[0], unitPrice: price, shop };
}

export function quantityIn({ basket }: Draft, productId: string): number {
  return basket.find((line) => line.productId === productId)?.qty ?? 0;
}

export function mostOf(product: Product): number {
  return Math.min(LIMITS.quantity, product.available);
}

export function setQuantity(type: OrderType, productId: string, qty: number): void {
  const lines = readDraft(type).basket.map((line) =>
    line.productId === productId ? { ...line, qty } : line,
  );
  editDraft(type, { basket: lines.filter((line) => line.qty > 0) });
}

function sellsHere({ basket }: Draft, { supplierId, supplier }: Product): boolean {
  return basket.every(({ shop }) => (shop.id ? shop.id === supplierId : shop.name === supplier.name));
}

/** False when the product is another supplier's, and the customer must first agree to start over. */
export function putInBasket(type: OrderType, product: Product, qty: number): boolean {
  const draft = readDraft(type);
  if (!sellsHere(draft, product)) {
    useOffer.setState({ offer: { product, qty } });
    return false;
  }
  if (quantityIn(draft, product.id) > 0) setQuantity(type, product.id, qty);
  else editDraft(type, { basket: [...draft.basket, lineOf(product, qty)] });
  return true;
}

/** Starts the card on the occasion that was browsed, or the gift's own, unless a card has been begun. */
export function suggestDesign(tags: string[]): void {
  const { note, design } = readDraft('gift');
  const occasion = OCCASIONS.find((known) => tags.includes(known));
  if (occasion && note === '' && design === 'plain') editDraft('gift', { design: occasion });
}
