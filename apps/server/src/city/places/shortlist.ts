import { METRES_PER_DEGREE, foldText, type LatLng } from '@errand/core';
import FlatQueue from 'flatqueue';
import { candidatesAmong } from './candidates';
import type { PlaceRecord } from './placeRecord';
import { matchBounds, textMatch } from './textMatch';
import { FILLERS, standardWords, writtenWords } from './vocabulary';
import { WordIndex } from './wordIndex';
import type { WordTable } from './wordTable';

const SHORTLIST = 30;
const TRIM_EVERY = 10;
const MAX_WORDS = 16;
/** Nearness counts half at this distance. */
const NEAR_M = 3000;
const LEAST_MATCH = 2.4;
/** One word in this many may match nothing: a ward's new name, a branch that the map does not know. */
const WORDS_PER_FORGIVEN = 3;

const WEIGHT = { prominence: 1.5, busStop: -0.4, nearness: 0.8, accents: 1.5 };

const AMONG = {
  all: (): boolean => true,
  streets: ({ role }: PlaceRecord): boolean => role === 'street',
  numberedNames: ({ role, name }: PlaceRecord): boolean => role === 'spot' && /^[a-z]{0,2}\d/i.test(name),
};

export interface Match {
  record: PlaceRecord;
  /** How well it answers the text. */
  match: number;
}

export type Shortlist = (text: string, near: LatLng, among?: keyof typeof AMONG) => Match[];

/** What a place scores whatever was typed: by its prominence, and the nearness of this point of it. */
export function standingOf(place: PlaceRecord, at: LatLng, near: LatLng): number {
  return meritOf(place) + nearnessOf(at.lat, at.lng, near);
}

function meritOf(place: PlaceRecord): number {
  return place.role === 'stop' ? WEIGHT.busStop : WEIGHT.prominence * place.prominence;
}

/** So near the equator, degrees east and north are alike enough to rank by. */
function nearnessOf(lat: number, lng: number, near: LatLng): number {
  const gapM = METRES_PER_DEGREE * Math.sqrt((lat - near.lat) ** 2 + (lng - near.lng) ** 2);
  return (WEIGHT.nearness * NEAR_M) / (NEAR_M + gapM);
}

/** Finds the places whose match and standing add up to the most. */
export function createShortlist(table: WordTable): Shortlist {
  const index = new WordIndex(table);
  // Thousands of candidates are weighed for one keystroke, which is far quicker from columns than from records.
  const column = (read: (place: PlaceRecord) => number): Float64Array =>
    Float64Array.from(table.places, ({ record }) => read(record));
  const lats = column((place) => place.lat);
  const lngs = column((place) => place.lng);
  const merits = column(meritOf);
  const finders = new Map(
    Object.entries(AMONG).map(([among, isWanted]) => [among, candidatesAmong(table, isWanted)]),
  );
  const boundsFor = matchBounds(table.places);
  const queue = new FlatQueue<number>();

  return (text, near, among = 'all') => {
    const words = standardWords(writtenWords(text)).slice(0, MAX_WORDS);
    const terms = index.terms(words);
    const telling = words.filter((word) => !FILLERS.has(word) && !/^\D$/.test(word));
    const forgiven = Math.floor(telling.length / WORDS_PER_FORGIVEN);
    const { found, worth, answered } = finders.get(among)!(terms, forgiven);
    const standingAt = (position: number): number =>
      nearnessOf(lats[position]!, lngs[position]!, near) + merits[position]!;
    const bestPossibleMatch = boundsFor(terms);
    queue.clear();
    for (const position of found) {
      const best = bestPossibleMatch(position, worth[position]!, answered[position]!);
      if (best >= LEAST_MATCH) queue.push(position, -best - standingAt(position));
    }

    // The most promising are weighed first, until none of the rest could make the list.
    let scored: (Match & { score: number })[] = [];
    let floor = -Infinity;
    while (queue.length > 0 && -queue.peekValue()! > floor) {
      const position = queue.pop()!;
      const candidate = table.places[position]!;
      const match = textMatch(candidate, terms);
      const score = match + standingAt(position);
      if (match < LEAST_MATCH || score <= floor) continue;
      if (scored.push({ record: candidate.record, match, score }) < SHORTLIST + TRIM_EVERY) continue;
      scored = bestFirst(scored).slice(0, SHORTLIST);
      floor = scored.at(-1)!.score;
    }
    const accented = accentedWords(text);
    return bestFirst(scored)
      .slice(0, SHORTLIST)
      .map(({ record, match }) => ({
        record,
        match: match - WEIGHT.accents * accentClash(accented, record),
      }));
  };
}

export function bestFirst<T extends { score: number }>(scored: T[]): T[] {
  return scored.sort((a, b) => b.score - a.score);
}

/** Each word that carries accents, by its plain form. Its marks are sorted, since hoà and hòa are one word. */
function accentedWords(text: string): Map<string, string> {
  const words =
    text
      .normalize('NFD')
      .toLowerCase()
      .match(/[\p{L}\p{M}]+/gu) ?? [];
  return new Map(
    words
      .filter((word) => /\p{M}/u.test(word))
      .map((word) => [foldText(word), word.match(/\p{M}/gu)!.sort().join('')]),
  );
}

/** The share of the query's accented words that the name spells with other accents: Bình Thạnh is not Bình Thành. */
function accentClash(typed: Map<string, string>, place: PlaceRecord): number {
  if (typed.size === 0) return 0;
  const named = accentedWords(place.name);
  const clashes = [...typed].filter(([word, marks]) => (named.get(word) ?? marks) !== marks);
  return clashes.length / typed.size;
}
