import { GIFT_TAG, LIMITS, wordsOf } from '@errand/core';
import type { Page, ProductQuery } from '@errand/core';
import { invalidField } from '../http/refusal';
import { NO_BITS, addBit, hasBit, highestBelow, intersection } from './bits';
import type { Bits } from './bits';
import { TermIndex, firstFrom } from './termIndex';
import { TERM, termsOf } from './terms';
import type { IndexedProduct } from './terms';

const MOST_TAGS = 30;

/** A cursor is the rank and the id of a page's last product, so any process can go on from it. */
function readCursor(cursor: string | undefined): { rank: number; id?: string } {
  if (!cursor) return { rank: 0 };
  const [, rank, id] = /^(\d)\.(.+)$/.exec(cursor) ?? [];
  if (!id) throw invalidField('cursor', 'invalid');
  return { rank: Number(rank), id };
}

/** What products are found by, in memory. A product's position is its place in the order of ids. */
export class ProductIndex {
  private readonly ids: string[] = [];
  private readonly prices: number[] = [];
  private readonly terms = new TermIndex();
  private readonly tagSpellings = new Map<string, string>();
  private listed: Bits = NO_BITS;
  private spaces = { matches: NO_BITS, rank: NO_BITS };
  private commonTags?: string[];

  /** False when a new product is older than the newest one here, and so has no position. */
  hasRoomFor(products: IndexedProduct[]): boolean {
    return products.every(({ id }) => (this.ids[firstFrom(this.ids, id)] ?? id) === id);
  }

  /** Takes new and changed products, in the order of their ids. Call `list` before the next search. */
  write(products: IndexedProduct[]): void {
    const entries = new Map<number, Set<string>>();
    const replaced = new Set<number>();
    for (const product of products) {
      const position = firstFrom(this.ids, product.id);
      if (position < this.ids.length) replaced.add(position);
      this.ids[position] = product.id;
      this.prices[position] = product.price;
      const tags = JSON.parse(product.tags) as string[];
      for (const tag of tags) this.tagSpellings.set(TERM.tag(tag), tag);
      entries.set(position, termsOf(product, tags));
    }
    this.terms.write(entries, replaced);
  }

  /** Sets whose products can be found. */
  list(supplierIds: string[]): void {
    this.listed = new Int32Array(Math.ceil(this.ids.length / 32));
    this.spaces = { matches: this.listed.slice(), rank: this.listed.slice() };
    for (const id of supplierIds) {
      for (const position of this.terms.holders(TERM.supplier(id))) addBit(this.listed, position);
    }
    this.commonTags = undefined;
  }

  /** Ids, best rank first and newest first within a rank. */
  search(query: ProductQuery): Page<string> {
    const { minPrice = 0, maxPrice = LIMITS.price.max, limit } = query;
    const from = readCursor(query.cursor);
    const ranks = this.ranks(query.q);
    const matches = intersection(
      [...this.filters(query), ...(ranks.at(-1) ?? [NO_BITS])],
      this.spaces.matches,
    );
    const items: string[] = [];
    let lastRank = 0;
    for (let rank = from.rank; rank < ranks.length; rank++) {
      const wanted =
        rank === ranks.length - 1 ? matches : intersection([matches, ...ranks[rank]!], this.spaces.rank);
      const better = ranks[rank - 1];
      let position = rank === from.rank && from.id ? firstFrom(this.ids, from.id) : this.ids.length;
      while ((position = highestBelow(wanted, position)) >= 0) {
        const price = this.prices[position]!;
        if (price < minPrice || price > maxPrice || better?.every((set) => hasBit(set, position))) continue;
        if (items.length === limit) return { items, nextCursor: `${lastRank}.${items.at(-1)}` };
        items.push(this.ids[position]!);
        lastRank = rank;
      }
    }
    return { items, nextCursor: null };
  }

  /** The tags of listed products: `gift` first, then the most used. */
  tags(): string[] {
    const uses = (term: string): number =>
      this.terms.holders(term).filter((position) => hasBit(this.listed, position)).length;
    return (this.commonTags ??= [...new Map([...this.tagSpellings, [TERM.tag(GIFT_TAG), GIFT_TAG]])]
      .map(([term, tag]) => ({ tag, uses: uses(term), first: Number(tag === GIFT_TAG) }))
      .filter(({ uses }) => uses > 0)
      .sort((a, b) => b.first - a.first || b.uses - a.uses || a.tag.localeCompare(b.tag))
      .slice(0, MOST_TAGS)
      .map(({ tag }) => tag));
  }

  private filters({ tags = '', supplierId, minPrice, maxPrice }: ProductQuery): Bits[] {
    const terms = tags.split(',').flatMap((tag) => (tag.trim() ? [TERM.tag(tag)] : []));
    if (supplierId) terms.push(TERM.supplier(supplierId));
    const filters = terms.map((term) => this.terms.exactly(term));
    if (minPrice !== undefined || maxPrice !== undefined) {
      filters.push(
        this.terms.between(TERM.priceBand(minPrice ?? 0), TERM.priceBand(maxPrice ?? LIMITS.price.max)),
      );
    }
    return [...filters, this.listed];
  }

  /** Whole words of the name, then starts of its words, then starts of any. Each rank holds the one before. */
  private ranks(text = ''): Bits[][] {
    const words = [...new Set(wordsOf(text))];
    if (words.length === 0) return text ? [] : [[]];
    return [
      words.map((word) => this.terms.exactly(TERM.inName(word))),
      words.map((word) => this.terms.startingWith(TERM.inName(word))),
      words.map((word) => this.terms.startingWith(TERM.anywhere(word))),
    ];
  }
}
