import { GIFT_TAG, LIMITS, wordsOf } from '@errand/core';
import type { Page, ProductQuery } from '@errand/core';
import { invalidField } from '../http/refusal';
import { NO_BITS, addBit, hasBit, highestBelow, intersection } from './bits';
import type { Bits } from './bits';
import { TermIndex, firstFrom } from './termIndex';
import { TERM, stemOf, tagCalled, termsOf } from './terms';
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
  private space = NO_BITS;
  /** The listed suppliers, each with a space before every word of its name, and after the last. */
  private shops: { id: string; line: string }[] = [];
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
  list(suppliers: { id: string; name: string }[]): void {
    this.listed = new Int32Array(Math.ceil(this.ids.length / 32));
    this.space = this.listed.slice();
    this.shops = suppliers.map(({ id, name }) => ({ id, line: ` ${wordsOf(name).join(' ')} ` }));
    for (const { id } of suppliers) {
      for (const position of this.terms.holders(TERM.supplier(id))) addBit(this.listed, position);
    }
    this.commonTags = undefined;
  }

  /** Ids, best rank first and newest first within a rank. */
  search(query: ProductQuery): Page<string> {
    const { minPrice = 0, maxPrice = LIMITS.price.max, limit } = query;
    const from = readCursor(query.cursor);
    const filters = this.filters(query);
    const better: Bits[][] = [];
    const items: string[] = [];
    let lastRank = 0;
    for (const sets of this.ranks(query.q)) {
      const rank = better.length;
      const wanted = rank < from.rank ? NO_BITS : intersection([...sets, ...filters], this.space);
      let position = rank === from.rank && from.id ? firstFrom(this.ids, from.id) : this.ids.length;
      const holdsIt = (all: Bits[]): boolean => all.every((set) => hasBit(set, position));
      while ((position = highestBelow(wanted, position)) >= 0) {
        const price = this.prices[position]!;
        if (price < minPrice || price > maxPrice || better.some(holdsIt)) continue;
        if (items.length === limit) return { items, nextCursor: `${lastRank}.${items.at(-1)}` };
        items.push(this.ids[position]!);
        lastRank = rank;
      }
      better.push(sets);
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

  /** The tag that the text names, whole words of the name, starts of its words, starts of any, then a shop's name. */
  private *ranks(text = ''): Generator<Bits[]> {
    const typed = wordsOf(text);
    if (!text) yield [];
    if (typed.length === 0) return;
    const words = [...new Set(typed)];
    const starts = words.map(stemOf);
    const knownTag = tagCalled(typed);
    yield [this.terms.exactly(knownTag ?? TERM.tag(typed.join(' ')))];
    yield words.map((word) => this.terms.exactly(TERM.inName(word)));
    yield starts.map((start) => this.terms.startingWith(TERM.inName(start)));
    yield starts.map((start) => this.terms.startingWith(TERM.anywhere(start)));
    // Whoever asks for tea does not want all that the Tea House sells.
    if (!knownTag) yield [this.goodsOfShopsCalled(words)];
  }

  private goodsOfShopsCalled(words: string[]): Bits {
    const wanted = words.length > 1 ? words.map((word) => ` ${word}`) : [` ${words[0]} `];
    const shops = this.shops.filter(({ line }) => wanted.every((word) => line.includes(word)));
    if (shops.length === 0) return NO_BITS;
    const goods = new Int32Array(this.listed.length);
    for (const { id } of shops) {
      for (const position of this.terms.holders(TERM.supplier(id))) addBit(goods, position);
    }
    return goods;
  }
}
