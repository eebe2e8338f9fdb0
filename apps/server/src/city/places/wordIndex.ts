import { LRUCache } from 'lru-cache';
import SearchableMap from 'minisearch/SearchableMap';
import { FILLERS } from './vocabulary';
import type { WordTable } from './wordTable';

const QUALITY = { exact: 1, unfinished: 0.8, swapped: 0.65, shortened: 0.6, mistyped: 0.5 };
const COMMON_WORD_HOLDERS = 2;
const RECENT_TERMS = 100;

export interface Term {
  /** How well each word of the index, by id, answers this word of the query: from 0 to 1. */
  quality: Float32Array;
  wordIds: number[];
  optional: boolean;
}

/** Finds the map's words that a query's words may be, through a radix tree for unfinished and mistyped ones. */
export class WordIndex {
  private readonly ids: SearchableMap<number>;
  /** Each keystroke, and each reading of a text, asks for the same words again. */
  private readonly recent = new LRUCache<string, Term>({ max: RECENT_TERMS });

  constructor(private readonly table: WordTable) {
    this.ids = SearchableMap.from(table.words.map((word, id): [string, number] => [word, id]));
  }

  terms(typed: string[]): Term[] {
    const words = typed.flatMap((word) => this.parted(word));
    const allFillers = words.every((word) => FILLERS.has(word));
    return words.map((word, position) => {
      const [isLast, optional] = [position === words.length - 1, !allFillers && FILLERS.has(word)];
      const key = `${word} ${isLast} ${optional}`;
      const term = this.recent.get(key) ?? this.term(word, isLast, optional);
      this.recent.set(key, term);
      return term;
    });
  }

  private term(word: string, isLast: boolean, optional: boolean): Term {
    const term: Term = { quality: new Float32Array(this.table.words.length), wordIds: [], optional };
    const accept = (id: number | undefined, quality: number): void => {
      if (id === undefined || term.quality[id]! > 0) return;
      term.quality[id] = quality;
      term.wordIds.push(id);
    };
    accept(this.ids.get(word), QUALITY.exact);
    // Another number is another place.
    if (/\d/.test(word)) return term;

    if (isLast || word.length >= 4) {
      for (const id of this.ids.atPrefix(word).values())
        accept(id, isLast ? QUALITY.unfinished : QUALITY.shortened);
    }
    if (word.length >= 3 && !optional) {
      for (const swapped of neighbourSwaps(word)) accept(this.ids.get(swapped), QUALITY.swapped);
      for (const [id] of this.ids.fuzzyGet(word, word.length > 7 ? 2 : 1).values())
        accept(id, QUALITY.mistyped);
    }
    return term;
  }

  /** "benthanh" as two words, unless it is a word, the start of one, or one with two letters swapped. */
  private parted(word: string): string[] {
    if (word.length < 6 || this.isPrefix(word) || neighbourSwaps(word).some((other) => this.ids.has(other))) {
      return [word];
    }
    const holderCount = (part: string): number => this.table.holders[this.ids.get(part) ?? -1]?.length ?? 0;
    const cuts = Array.from({ length: word.length - 3 }, (_, i) => [word.slice(0, i + 2), word.slice(i + 2)]);
    const likelihood = (parts: string[]): number => Math.min(...parts.map(holderCount));
    const [best] = cuts.sort((a, b) => likelihood(b) - likelihood(a));
    return likelihood(best!) >= COMMON_WORD_HOLDERS ? best! : [word];
  }

  private isPrefix(word: string): boolean {
    return !this.ids.atPrefix(word).keys().next().done;
  }
}

/** Edit distance counts two swapped letters as two edits, though it is the commonest slip. */
function neighbourSwaps(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, i) => word.slice(0, i) + word[i + 1] + word[i] + word.slice(i + 2),
  );
}
