import { GIFT_TAG, TAG_LABELS, foldText, wordsOf } from '@errand/core';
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
  'hidden',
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

/** Names of one thing that share no word. A product called by one is found by each. */
const SPELLINGS = [
  ['so co la', 'socola', 'chocolate', 'chocolates'],
  ['ca phe', 'caphe', 'cafe', 'coffee'],
  ['hoa hong', 'rose', 'roses'],
  ['banh mi', 'banhmi', 'banh my'],
  ['cam on', 'thank you'],
];

function wordsAndSpellings(text: string): string[] {
  const words = wordsOf(text);
  const line = ` ${words.join(' ')} `;
  const others = SPELLINGS.filter((group) => group.some((spelling) => line.includes(` ${spelling} `)));
  return others.length > 0 ? [...words, ...others.flat().flatMap(wordsOf)] : words;
}

/** The start that an English plural shares with its singular. No Vietnamese word ends in s. */
export function stemOf(word: string): string {
  return word.replace(/(?<=\w{3})ies$|(?<=x|ch|sh|ss|to|go)es$|(?<=\w\w[^s])s$/, '');
}

const labelKey = (words: string[]): string => words.join(' ').replace(/s$/, '');
const KNOWN_TAGS = [...TAG_LABELS].map(([tag, { en, vi }]) => ({
  term: TERM.tag(tag),
  labels: [tag, en, vi],
}));
const TAG_BY_LABEL = new Map(
  KNOWN_TAGS.flatMap(({ term, labels }) => labels.map((label) => [labelKey(wordsOf(label)), term])),
);
const WORDS_BY_TAG = new Map(
  KNOWN_TAGS.map(({ term, labels }) => [term, wordsAndSpellings(labels.join(' '))]),
);

/** The term of the known tag whose chip has these words. */
export function tagCalled(words: string[]): string | undefined {
  return TAG_BY_LABEL.get(labelKey(words));
}

export function termsOf(product: IndexedProduct, tags: string[]): Set<string> {
  // Only what has a supplier's term is listed.
  if (product.hidden) return new Set();
  const tagTerms = tags.map(TERM.tag).filter((term) => term !== TERM.tag(GIFT_TAG));
  if (product.giftable) tagTerms.push(TERM.tag(GIFT_TAG));
  const nameWords = wordsAndSpellings(`${product.name} ${product.nameEn ?? ''}`);
  const tagWords = tagTerms.flatMap((term) => WORDS_BY_TAG.get(term) ?? wordsOf(term.slice(1)));
  const otherWords = wordsAndSpellings(`${product.description} ${product.descriptionEn ?? ''}`);
  return new Set([
    ...nameWords.map(TERM.inName),
    ...[...nameWords, ...tagWords, ...otherWords].map(TERM.anywhere),
    ...tagTerms,
    TERM.supplier(product.supplierId),
    TERM.priceBand(product.price),
  ]);
}
