import SearchableMap from 'minisearch/SearchableMap';
import type { PlaceRecord } from './placeRecord';
import { FILLERS, standardWords, writtenWords } from './vocabulary';

const PREFIX_QUALITY = 0.8;
const TYPO_QUALITY = 0.55;

/** A place with its texts as word ids. */
export interface IndexedPlace {
  record: PlaceRecord;
  /** Each name as written and in standard form. */
  names: number[][];
  kind: number[];
  surroundings: number[];
}

export interface Term {
  /** How well each word of the index, by id, answers this word of the query: from 0 to 1. */
  quality: Float32Array;
  wordIds: number[];
  optional: boolean;
}

/** Which places hold which words, with a radix tree for unfinished and mistyped ones. */
export class WordIndex {
  readonly places: IndexedPlace[];
  readonly fillerIds: ReadonlySet<number>;
  private readonly ids = new Map<string, number>();
  private readonly tree = new SearchableMap<number>();
  private readonly placesByWord: number[][] = [];

  constructor(records: PlaceRecord[]) {
    // Thousands of places share an address or a kind.
    const shared = new Map<string, number[]>();
    const sharedIds = (text: string): number[] => {
      const ids = shared.get(text) ?? this.idsOf(standardWords(writtenWords(text)));
      shared.set(text, ids);
      return ids;
    };
    this.fillerIds = new Set(this.idsOf([...FILLERS]));
    this.places = records.map((record, position) => {
      const place = {
        record,
        names: this.nameForms(record),
        kind: sharedIds(record.kind),
        surroundings: sharedIds(record.wards ? `${record.wards} ${record.address}` : record.address),
      };
      for (const ids of [...place.names, place.kind, place.surroundings]) {
        for (const id of ids) {
          const holders = this.placesByWord[id]!;
          if (holders.at(-1) !== position) holders.push(position);
        }
      }
      return place;
    });
  }

  /** The last word may be unfinished; any word of letters may hold one typo. */
  terms(words: string[]): Term[] {
    const allFillers = words.every((word) => FILLERS.has(word));
    return words.map((word, position) => {
      const term: Term = {
        quality: new Float32Array(this.ids.size),
        wordIds: [],
        optional: !allFillers && FILLERS.has(word),
      };
      const accept = (id: number | undefined, quality: number): void => {
        if (id === undefined || term.quality[id]! > 0) return;
        term.quality[id] = quality;
        term.wordIds.push(id);
      };
      accept(this.ids.get(word), 1);
      if (/\d/.test(word)) return term;
      if (position === words.length - 1) {
        for (const id of this.tree.atPrefix(word).values()) accept(id, PREFIX_QUALITY);
      }
      if (word.length >= 3 && !term.optional) {
        for (const swapped of neighbourSwaps(word)) accept(this.ids.get(swapped), TYPO_QUALITY + 0.1);
        for (const [id] of this.tree.fuzzyGet(word, word.length > 7 ? 2 : 1).values()) {
          accept(id, TYPO_QUALITY);
        }
      }
      return term;
    });
  }

  /** The places that answer all the required terms but at most `missing`. */
  candidates(terms: Term[], missing: number): IndexedPlace[] {
    const required = terms.filter((term) => !term.optional);
    const answered = new Uint8Array(this.places.length);
    const lastTerm = new Int8Array(this.places.length).fill(-1);
    required.forEach((term, position) => {
      for (const id of term.wordIds) {
        for (const place of this.placesByWord[id]!) {
          if (lastTerm[place] === position) continue;
          lastTerm[place] = position;
          answered[place]!++;
        }
      }
    });
    const needed = Math.max(1, required.length - missing);
    return this.places.filter((_, position) => answered[position]! >= needed);
  }

  private nameForms({ name, aliases }: PlaceRecord): number[][] {
    const forms = new Map<string, string[]>();
    for (const text of [name, ...aliases]) {
      const written = writtenWords(text);
      for (const words of [standardWords(written), written]) forms.set(words.join(' '), words);
    }
    return [...forms.values()].filter((words) => words.length > 0).map((words) => this.idsOf(words));
  }

  private idsOf(words: string[]): number[] {
    return words.map((word) => {
      let id = this.ids.get(word);
      if (id === undefined) {
        id = this.placesByWord.push([]) - 1;
        this.ids.set(word, id);
        this.tree.set(word, id);
      }
      return id;
    });
  }
}

/** Edit distance counts two swapped letters as two edits, though it is the commonest slip. */
function neighbourSwaps(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, i) => word.slice(0, i) + word[i + 1] + word[i] + word.slice(i + 2),
  );
}
