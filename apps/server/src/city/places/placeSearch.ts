import { CITY_CENTRE, flatDistanceM, foldText, type LatLng, type Place } from '@errand/core';
import type { City } from '../city';
import { locateHouse, splitHouseNumber } from './houseNumbers';
import type { PlaceRecord } from './placeRecord';
import { textMatch } from './textMatch';
import { standardWords, writtenWords } from './vocabulary';
import { WordIndex } from './wordIndex';

const RESULTS = 8;
const SHORTLIST = 40;
const MAX_WORDS = 16;
/** Nearness counts half at this distance. */
const NEAR_M = 3000;
/** A result this far behind the best is noise. */
const SCORE_SPREAD = 2.5;

const WEIGHT = { prominence: 1.5, nearness: 0.8, accents: 1.5, numbered: 0.3, numberKnown: 0.35 };

interface Scored<T> {
  place: T;
  score: number;
}

export function createPlaceSearch(records: PlaceRecord[]): City['searchPlaces'] {
  const index = new WordIndex(records);

  function shortlist(
    text: string,
    near: LatLng,
    missing: number,
    role?: PlaceRecord['role'],
  ): Scored<PlaceRecord>[] {
    const words = standardWords(writtenWords(text)).slice(0, MAX_WORDS);
    // With one word forgiven, two would leave a single word to go on.
    if (words.length === 0 || (missing > 0 && words.length < 3)) return [];
    const terms = index.terms(words);
    const scored: Scored<PlaceRecord>[] = [];
    for (const candidate of index.candidates(terms, missing)) {
      const place = candidate.record;
      if (role && place.role !== role) continue;
      const match = textMatch(candidate, terms, index.fillerIds);
      if (match === 0) continue;
      const nearness = NEAR_M / (NEAR_M + flatDistanceM(near, place));
      scored.push({
        place,
        score: match + WEIGHT.prominence * place.prominence + WEIGHT.nearness * nearness,
      });
    }
    const accented = accentedWords(text);
    return bestFirst(scored)
      .slice(0, SHORTLIST)
      .map(({ place, score }) => ({ place, score: score - WEIGHT.accents * accentClash(accented, place) }));
  }

  /** A leading number may be a house number or part of a name ("3 Tháng 2"), so both readings compete. */
  function readings(query: string, near: LatLng, missing: number): Scored<Place>[] {
    const asName = shortlist(query, near, missing);
    const typed = splitHouseNumber(query);
    if (!typed) return asName;
    const asAddress = shortlist(typed.street, near, missing, 'street').map(({ place: street, score }) => {
      const { place, certainty } = locateHouse(street, typed);
      return { place, score: score + WEIGHT.numbered + WEIGHT.numberKnown * certainty };
    });
    return [...asAddress, ...asName];
  }

  return (query, near = CITY_CENTRE) => {
    const complete = readings(query, near, 0);
    const ranked = bestFirst(complete.length > 0 ? complete : readings(query, near, 1));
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
