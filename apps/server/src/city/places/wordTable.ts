import type { PlaceRecord } from './placeRecord';
import { FILLERS, standardWords, writtenWords } from './vocabulary';

/** A place with its texts as word ids. */
export interface IndexedPlace {
  record: PlaceRecord;
  /** Each name as written and in standard form. The first `shownForms` are those of the name that is shown. */
  names: number[][];
  shownForms: number;
  kind: number[];
  surroundings: number[];
}

/** Plain data, built once when a map is compiled. Fillers take the first ids. */
export interface WordTable {
  places: IndexedPlace[];
  /** By id: the word, and the positions of the places that hold it. */
  words: string[];
  holders: number[][];
}

export const isFiller = (id: number): boolean => id < FILLERS.size;

export function buildWordTable(records: PlaceRecord[]): WordTable {
  const ids = new Map([...FILLERS].map((word, id) => [word, id]));
  const idsOf = (words: string[]): number[] =>
    words.map((word) => ids.get(word) ?? ids.set(word, ids.size).size - 1);
  // Thousands of places share an address or a kind.
  const shared = new Map<string, number[]>();
  const sharedIds = (text: string): number[] =>
    shared.get(text) ?? shared.set(text, idsOf(standardWords(writtenWords(text)))).get(text)!;

  const places = records.map((record): IndexedPlace => {
    const shown = new Set(nameForms(record.name));
    const forms = [...new Set([...shown, ...record.aliases.flatMap(nameForms)])];
    return {
      record,
      names: forms.map((form) => idsOf(form.split(' '))),
      shownForms: shown.size,
      kind: sharedIds(record.kind),
      surroundings: sharedIds(`${record.wards ?? ''} ${record.address}`),
    };
  });

  const holders = Array.from(ids, (): number[] => []);
  places.forEach(({ names, kind, surroundings }, position) => {
    for (const id of new Set([...names.flat(), ...kind, ...surroundings])) holders[id]!.push(position);
  });
  return { places, words: [...ids.keys()], holders };
}

/** In standard form; as written, so that a half-typed word finds it; and with VivoCity as two words. */
function nameForms(name: string): string[] {
  const written = writtenWords(name);
  const parted = writtenWords(name.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2'));
  return [standardWords(written), written, standardWords(parted)]
    .map((words) => words.join(' '))
    .filter(Boolean);
}
