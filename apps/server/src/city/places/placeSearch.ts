import { CITY_CENTRE, flatDistanceM, foldText, type LatLng, type Place } from '@errand/core';
import type { City } from '../city';
import { locateHouse, splitHouseNumber } from './houseNumbers';
import type { PlaceRecord } from './placeRecord';
import { textMatch } from './textMatch';
import { standardWords, writtenWords } from './vocabulary';
import { WordIndex } from './wordIndex';
import type { WordTable } from './wordTable';

const RESULTS = 8;
const SHORTLIST = 40;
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

  function shortlist(text: string, near: LatLng, role?: PlaceRecord['role']): Scored<PlaceRecord>[] {
    const terms = index.terms(standardWords(writtenWords(text)).slice(0, MAX_WORDS));
    const forgiven = Math.floor(terms.filter((term) => !term.optional).length / WORDS_PER_FORGIVEN);
    const scored: Scored<PlaceRecord>[] = [];
    for (const candidate of index.candidates(terms, forgiven)) {
      const place = candidate.record;
      if (role && place.role !== role) continue;
      const match = textMatch(candidate, terms);
      if (match < LEAST_MATCH) continue;
      const nearness = NEAR_M / (NEAR_M + flatDistanceM(near, place));
      const standing = place.role === 'stop' ? WEIGHT.busStop : WEIGHT.prominence * place.prominence;
      scored.push({ place, score: match + standing + WEIGHT.nearness * nearness });
    }
    const accented = accentedWords(text);
    return bestFirst(scored)
      .slice(0, SHORTLIST)
      .map(({ place, score }) => ({ place, score: score - WEIGHT.accents * accentClash(accented, place) }));
  }

  /** A leading number may be a house number or part of a name ("7 Kỳ Quan"), so both readings compete. */
  function readings(query: string, near: LatLng): Scored<Place>[] {
    const asName = shortlist(query, near);
    const typed = splitHouseNumber(query);
    if (!typed) return asName;
    const asAddress = shortlist(typed.street, near, 'street').map(({ place: street, score }) => {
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
      const { name, address, lat, lng } = place;
      const line = foldText(`${name} ${address}`);
      if (!results.has(line)) results.set(line, { name, address, lat, lng });
    }
    return [...results.values()];
  };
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
