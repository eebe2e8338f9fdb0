import { LRUCache } from 'lru-cache';
import { NO_BITS, addBit } from './bits';
import type { Bits } from './bits';

const CACHED_BYTES = 32_000_000;
const CACHED_SETS = 20_000;

/** The index of the first item that is not before `wanted`. */
export function firstFrom(sorted: string[], wanted: string): number {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (sorted[middle]! < wanted) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Which positions hold which terms. It answers with bit sets, which a search intersects 32 at a time. */
export class TermIndex {
  private readonly postings = new Map<string, number[]>();
  private terms: string[] = [];
  private isSorted = true;
  private blocks = 0;
  private readonly unions = new LRUCache<string, Bits>({
    max: CACHED_SETS,
    maxSize: CACHED_BYTES,
    sizeCalculation: (bits) => bits.byteLength + 1,
  });

  /** Gives these positions their new terms. `replaced` are those of them that had terms before. */
  write(entries: Map<number, Set<string>>, replaced: Set<number>): void {
    if (replaced.size > 0) this.remove(replaced);
    for (const [position, terms] of entries) {
      this.blocks = Math.max(this.blocks, (position >>> 5) + 1);
      for (const term of terms) {
        const holders = this.postings.get(term);
        if (holders) holders.push(position);
        else {
          this.postings.set(term, [position]);
          this.terms.push(term);
          this.isSorted = false;
        }
      }
    }
    this.unions.clear();
  }

  /** The positions with any term from `first` to `last`, both included. */
  between(first: string, last: string): Bits {
    const key = `${first}\0${last}`;
    const known = this.unions.get(key);
    if (known) return known;
    // Sorted only now, because a large catalogue is written in hundreds of steps.
    if (!this.isSorted) this.terms.sort();
    this.isSorted = true;
    const [start, end] = [firstFrom(this.terms, first), firstFrom(this.terms, `${last}\0`)];
    if (start >= end) return NO_BITS;
    const bits = new Int32Array(this.blocks);
    for (const term of this.terms.slice(start, end)) {
      for (const position of this.holders(term)) addBit(bits, position);
    }
    this.unions.set(key, bits);
    return bits;
  }

  exactly(term: string): Bits {
    return this.between(term, term);
  }

  startingWith(prefix: string): Bits {
    return this.between(prefix, `${prefix}\uffff`);
  }

  holders(term: string): readonly number[] {
    return this.postings.get(term) ?? [];
  }

  private remove(positions: Set<number>): void {
    const gone = new Uint8Array(this.blocks * 32);
    for (const position of positions) gone[position] = 1;
    for (const [term, holders] of this.postings) {
      if (!holders.some((position) => gone[position])) continue;
      this.postings.set(
        term,
        holders.filter((position) => !gone[position]),
      );
    }
  }
}
