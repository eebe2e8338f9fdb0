import { CITY_CENTRE, METRES_PER_DEGREE, foldText, type LatLng, type Place } from '@errand/core';
import type { City } from '../../ports/city';
import { locateHouse, splitHouseNumber } from './houseNumbers';
import type { PlaceRecord } from './placeRecord';
import { bestPossibleMatch, textMatch } from './textMatch';
import { FILLERS, standardWords, writtenWords } from './vocabulary';
import { WordIndex } from './wordIndex';
import type { WordTable } from './wordTable';

const RESULTS = 8;
const SHORTLIST = 30;
const MAX_WORDS = 16;
/** Nearness counts half at this distance. */
const NEAR_M = 3000;
/** A result this far behind the best is noise. */
const SCORE_SPREAD = 2;
const LEAST_MATCH = 2.4;
/** One word in this many may match nothing: a ward's new name, a branch that the map does not know. */
const WORDS_PER_FORGIVEN = 3;

const WEIGHT = {
  prominence: 1.5,
  busStop: -0.4,
  nearness: 0.8,
  accents: 1.5,
  numbered: 0.3,
  numberKnown: 0.35,
};

interface Scored<T> {
  place: T;
  score: number;
}

export function createPlaceSearch(table: WordTable): City['searchPlaces'] {
  const index = new WordIndex(table);
  // Thousands of candidates are weighed for one keystroke, which is far quicker from columns than from records.
  const column = (read: (place: PlaceRecord) => number): Float64Array =>
    Float64Array.from(table.places, ({ record }) => read(record));
  const lats = column((place) => place.lat);
  const lngs = column((place) => place.lng);
  const merits = column(meritOf);
  const isStreet = column((place) => Number(place.role === 'street'));

  function shortlist(text: string, near: LatLng, streetsOnly = false): Scored<PlaceRecord>[] {
    const words = standardWords(writtenWords(text)).slice(0, MAX_WORDS);
    const terms = index.terms(words);
    const telling = words.filter((word) => !FILLERS.has(word) && !/^\D$/.test(word));
    const forgiven = Math.floor(telling.length / WORDS_PER_FORGIVEN);
    let scored: Scored<PlaceRecord>[] = [];
    let floor = -Infinity;
    const eastM = METRES_PER_DEGREE * Math.cos((near.lat * Math.PI) / 180);
    const { found, worth, answered } = index.candidates(terms, forgiven);
    for (const position of found) {
      if (streetsOnly && !isStreet[position]) continue;
      const north = (lats[position]! - near.lat) * METRES_PER_DEGREE;
      const east = (lngs[position]! - near.lng) * eastM;
      const nearness = NEAR_M / (NEAR_M + Math.sqrt(north * north + east * east));
      const standing = WEIGHT.nearness * nearness + merits[position]!;
      if (standing + bestPossibleMatch(worth[position]!, answered[position]!, terms.length) <= floor)
        continue;
      const candidate = table.places[position]!;
      const match = textMatch(candidate, terms);
      if (match < LEAST_MATCH || standing + match <= floor) continue;
      // One letter matches thousands of places, so the list is trimmed as it grows.
      if (scored.push({ place: candidate.record, score: standing + match }) < 2 * SHORTLIST) continue;
      scored = bestFirst(scored).slice(0, SHORTLIST);
      floor = scored.at(-1)!.score;
    }
    const accented = accentedWords(text);
    return bestFirst(scored)
      .slice(0, SHORTLIST)
      .map(({ place, score }) => ({ place, score: score - WEIGHT.accents * accentClash(accented, place) }));
  }

  /** A leading number may be a house number or part of a name ("7 Kỳ Quan"), so both readings compete. */
  function readings(query: string, near: LatLng): Scored<Place>[] {
    const asName = shortlist(query, near).map(({ place, score }): Scored<Place> => ({
      place: { ...place, precision: place.role === 'spot' || place.role === 'stop' ? 'exact' : 'street' },
      score,
    }));
    const typed = splitHouseNumber(query);
    if (!typed) return asName;
    const asAddress = shortlist(typed.street, near, true).map(({ place: street, score }) => {
      const { place, certainty } = locateHouse(street, typed);
      return { place, score: score + WEIGHT.numbered + WEIGHT.numberKnown * certainty };
    });
    return [...asAddress, ...asName];
  }

  return (query, near = CITY_CENTRE) => {
    const ranked = bestFirst(readings(query, near));
    const results = new Map<string, Place>();
    for (const { place, score } of ranked) {
      if (results.size === RESULTS || score < ranked[0]!.score - SCORE_SPREAD) break;
      const { name, address, lat, lng, precision } = place;
      const line = foldText(`${name} ${address}`);
      if (!results.has(line)) results.set(line, { name, address, lat, lng, precision });
    }
    return [...results.values()];
  };
}

/** What a place scores whatever was typed, and wherever. */
function meritOf(place: PlaceRecord): number {
  return place.role === 'stop' ? WEIGHT.busStop : WEIGHT.prominence * place.prominence;
}

function bestFirst<T>(scored: Scored<T>[]): Scored<T>[] {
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
