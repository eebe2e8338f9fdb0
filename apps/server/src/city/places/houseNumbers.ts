import { flatDistanceM, type Precision } from '@errand/core';
import { houseNumberKey } from '@errand/core/reading';
import { between } from '../geometry';
import { maxBy } from '../lists';
import type { House, Located, PlaceRecord } from './placeRecord';
import type { Street } from './streets';

/** Known numbers farther apart than this may lie round a bend, or belong to two numberings. */
const INTERPOLATION_REACH_M = 700;
/** A known number this close to the typed one shows that the stretch of street is the right one. */
const CLOSE_NUMBERS = 40;

const CERTAINTY = { house: 1, mouth: 0.7, sibling: 0.6, between: 0.35, close: 0.25, far: 0.15 };

/** Somewhere that a number may be. */
export interface Guess extends Located {
  piece: PlaceRecord;
  precision: Precision;
  /** From 0, anywhere on the street, to 1. */
  certainty: number;
}

function guess(
  piece: PlaceRecord,
  { address, lat, lng }: Located,
  precision: Precision,
  certainty: number,
): Guess {
  return { piece, address, lat, lng, precision, certainty };
}

/** The middle of each piece, and with `inWards` its middle in each ward. */
export function alongStreet({ pieces }: Pick<Street, 'pieces'>, inWards: boolean): Guess[] {
  return pieces.flatMap((piece) =>
    [piece, ...((inWards && piece.stretches) || [])].map((at) => guess(piece, at, 'street', 0)),
  );
}

/** Everywhere on the streets of this name that the number may be. */
export function locateHouse(street: Street, typed: string): Guess[] {
  const key = houseNumberKey(typed);
  const known = (number: string, certainty: number): Guess[] =>
    (street.houses.get(number) ?? []).map((house) =>
      number === key && !house.isMouth
        ? guess(house.piece, house, 'exact', CERTAINTY.house)
        : guess(house.piece, house, 'estimated', certainty),
    );
  const guesses = known(key, CERTAINTY.mouth);
  // 12/3/5 is reached through alley 12/3, which opens off alley 12, which opens at number 12.
  const parts = key.split('/');
  for (let depth = parts.length - 1; depth > 0; depth--) {
    guesses.push(...known(parts.slice(0, depth).join('/'), CERTAINTY.mouth - 0.05 * (parts.length - depth)));
  }
  // 12A and 12 bis stand beside 12.
  const wanted = parseInt(key);
  if (String(wanted) !== parts[0]) guesses.push(...known(String(wanted), CERTAINTY.sibling));
  return [...guesses, ...street.pieces.flatMap((piece) => amongNeighbours(piece, wanted) ?? [])];
}

function amongNeighbours(piece: PlaceRecord, wanted: number): Guess | undefined {
  const gap = (house: House): number => parseInt(house.number) - wanted;
  // Odd and even sides drift apart, so the same side is the better guide. An alley's house is off the street.
  const nearness = (house: House): number =>
    -Math.abs(gap(house)) -
    (gap(house) % 2 === 0 ? 0 : CLOSE_NUMBERS) -
    (house.number.includes('/') ? CLOSE_NUMBERS / 2 : 0);
  const houses = piece.houses ?? [];
  const nearest = maxBy(houses, nearness);
  if (!nearest) return undefined;
  if (gap(nearest) === 0) return guess(piece, nearest, 'estimated', CERTAINTY.between);

  const beyond = maxBy(
    houses.filter((house) => gap(house) * gap(nearest) < 0),
    nearness,
  );
  if (beyond && flatDistanceM(nearest, beyond) <= INTERPOLATION_REACH_M) {
    const share = gap(nearest) / (gap(nearest) - gap(beyond));
    return guess(piece, { ...nearest, ...between(nearest, beyond, share) }, 'estimated', CERTAINTY.between);
  }
  return guess(
    piece,
    nearest,
    'street',
    Math.abs(gap(nearest)) <= CLOSE_NUMBERS ? CERTAINTY.close : CERTAINTY.far,
  );
}
