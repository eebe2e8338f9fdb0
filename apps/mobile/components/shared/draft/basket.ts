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

export function lineOf({ id, name, nameEn, photos, price }: Product, qty: number): BasketLine {
  return { productId: id, qty, name, nameEn, photo: photos[0], unitPrice: price };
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

/** A past order names its supplier only by its stop, so that is what is compared. */
function sellsHere({ basket, supplier }: Draft, { supplier: other }: Product): boolean {
  return basket.length === 0 || (supplier?.name === other.name && supplier.placeName === other.placeName);
}

/** False when the product is another supplier's, and the customer must first agree to start over. */
export function putInBasket(type: OrderType, product: Product, qty: number): boolean {
  const draft = readDraft(type);
  if (!sellsHere(draft, product)) {
    useOffer.setState({ offer: { product, qty } });
    return false;
  }
  if (quantityIn(draft, product.id) > 0) setQuantity(type, product.id, qty);
  else {
    const { name, placeName, lat, lng } = product.supplier;
    editDraft(type, {
      basket: [...draft.basket, lineOf(product, qty)],
      supplier: { name, placeName, lat, lng },
    });
  }
  return true;
}

/** Starts the card on the occasion that was browsed, or the gift's own, unless a card has been begun. */
export function suggestDesign(tags: string[]): void {
  const { note, design } = readDraft('gift');
  const occasion = OCCASIONS.find((known) => tags.includes(known));
  if (occasion && note === '' && design === 'plain') editDraft('gift', { design: occasion });
}
