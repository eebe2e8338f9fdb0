import { GIFT_TAG, foldText, wordsOf } from '@errand/core';
import type { Tables } from '../db/tables';

export const INDEXED_COLUMNS = [
  'id',
  'supplierId',
  'name',
  'nameEn',
  'description',
  'descriptionEn',
  'price',
  'tags',
  'giftable',
] as const;
export type IndexedProduct = Pick<Tables['products'], (typeof INDEXED_COLUMNS)[number]>;

const PRICE_BANDS_PER_DOUBLING = 8;

/** Each kind of term has its own first letter, so that they can share one index. */
export const TERM = {
  inName: (word: string): string => `n${word}`,
  anywhere: (word: string): string => `w${word}`,
  tag: (tag: string): string => `t${foldText(tag).trim().replace(/\s+/g, ' ')}`,
  supplier: (id: string): string => `s${id}`,
  /** Sorts as prices do. */
  priceBand: (price: number): string =>
    `p${String.fromCharCode(1 + Math.floor(Math.log2(price + 1) * PRICE_BANDS_PER_DOUBLING))}`,
};

export function termsOf(product: IndexedProduct, tags: string[]): Set<string> {
  const nameWords = wordsOf(`${product.name} ${product.nameEn ?? ''}`);
  const otherWords = wordsOf(`${product.description} ${product.descriptionEn ?? ''} ${tags.join(' ')}`);
  const terms = new Set([
    ...nameWords.map(TERM.inName),
    ...[...nameWords, ...otherWords].map(TERM.anywhere),
    ...tags.map(TERM.tag),
    TERM.supplier(product.supplierId),
    TERM.priceBand(product.price),
  ]);
  if (product.giftable) terms.add(TERM.tag(GIFT_TAG));
  else terms.delete(TERM.tag(GIFT_TAG));
  return terms;
}
