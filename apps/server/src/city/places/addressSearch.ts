import type { LatLng, Place } from '@errand/core';
import type { ReadAddress } from '@errand/core/reading';
import { parseAddress, type Address } from './districts';
import { alongStreet, locateHouse } from './houseNumbers';
import type { PlaceRecord } from './placeRecord';
import { standingOf, type Shortlist } from './shortlist';
import type { Steering } from './steering';
import { indexStreets, type Street } from './streets';
import { streetKey } from './vocabulary';

const MOST_STREETS = 8;
/** Under this, a word of the street's name is another word: Nguyễn Văn Linh for Nguyễn Văn Đậu. */
const LEAST_MATCH = 4.2;
/** A street's whole name with more words after it: a little under a name that is the whole text. */
const MATCH_WITH_MORE = 5.8;
const MOST_NAME_WORDS = 6;
/** A known number speaks for a street only among those that match this nearly as well as the best. */
const AS_GOOD = 0.2;

const WEIGHT = { numbered: 0.3, known: 1.4, otherStreet: -0.3 };
export const MISFIT_WEIGHT = 2.2;

export interface Question {
  read: ReadAddress;
  near: LatLng;
  steering: Steering;
}

export interface Answer {
  place: Place;
  /** The place's address on the map, in its parts. */
  mapped: Address;
  score: number;
  /** How far it is from lying in the typed ward and district; nothing where those are its own name. */
  misfit?: number;
  /** Typed words that belong before the ward. */
  quarter?: string;
}

interface StreetMatch {
  street: Street;
  match: number;
  /** Spellings that do worse than the best: other accents make another street. */
  byName: Map<string, number>;
  more?: string;
}

export const numberedName = ({ numberOf, number }: ReadAddress, name: string): string =>
  [numberOf, number, name].filter(Boolean).join(' ');

/** Finds a text that has a house number among the streets. */
export function createAddressSearch(
  records: PlaceRecord[],
  shortlist: Shortlist,
  steer: (read: ReadAddress) => Steering,
): (question: Question) => Answer[] {
  const streets = indexStreets(records);
  const streetOf = new Map(
    [...streets.values()].flatMap((street) => street.pieces.map((piece) => [piece, street])),
  );

  /** "Lê Lợi Bến Nghé", or a street and a remark that nothing set apart. */
  function streetWithMore(text: string): StreetMatch[] {
    const words = text.split(' ');
    if (streets.has(streetKey(text))) return [];
    for (let count = Math.min(words.length - 1, MOST_NAME_WORDS); count >= 2; count--) {
      const street = streets.get(streetKey(words.slice(0, count).join(' ')));
      const more = words.slice(count).join(' ');
      if (street && more.length > 2) return [{ street, match: MATCH_WITH_MORE, byName: new Map(), more }];
    }
    return [];
  }

  function matchingStreets(text: string, near: LatLng): StreetMatch[] {
    const matches = new Map(streetWithMore(text).map((found) => [found.street, found]));
    for (const { record, match } of shortlist(text, near, 'streets')) {
      const street = streetOf.get(record)!;
      const known = matches.get(street);
      if (match < LEAST_MATCH || known?.more) continue;
      const byName = (known?.byName ?? new Map<string, number>()).set(record.name, match);
      matches.set(street, { street, match: Math.max(match, known?.match ?? 0), byName });
    }
    return [...matches.values()].sort((a, b) => b.match - a.match).slice(0, MOST_STREETS);
  }

  return ({ read, near, steering }) => {
    const matches = matchingStreets(read.street, steering.middle ?? near);
    return matches.flatMap(({ street, match: best, byName, more }) => {
      const quarter = [more, read.quarter].filter(Boolean).join(', ');
      const { misfit: misfitOf } = more ? steer({ ...read, quarter }) : steering;
      const guesses = [
        ...locateHouse(street, read.number!),
        ...alongStreet(street, Boolean(read.ward ?? quarter)),
      ];
      return guesses.map(({ piece, certainty, ...at }): Answer => {
        const mapped = parseAddress(at.address, false);
        const misfit = misfitOf(at, mapped);
        const match = byName.get(piece.name) ?? best;
        const isMeant = match >= matches[0]!.match - AS_GOOD;
        const standing =
          standingOf(piece, at, near) +
          (isMeant ? WEIGHT.numbered + WEIGHT.known * certainty : WEIGHT.otherStreet);
        const place = { name: numberedName(read, piece.name), ...at };
        return { place, mapped, misfit, quarter, score: match + standing - MISFIT_WEIGHT * misfit };
      });
    });
  };
}
