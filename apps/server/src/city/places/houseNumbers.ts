import { flatDistanceM, type Place } from '@errand/core';
import { between } from '../geometry';
import type { House, PlaceRecord } from './placeRecord';

/** Known numbers farther apart than this may lie round a bend, or belong to two numberings. */
const INTERPOLATION_REACH_M = 700;
/** A known number this close to the typed one shows that the stretch of street is the right one. */
const CLOSE_NUMBERS = 40;

const LEADING_NUMBER =
  /^\s*(?:(?<alley>h[eẻ]m)|s[oố](?: nh[aà])?)?\s*(?<number>\d{1,4}(?:bis|[a-z]\d?)?(?:\s*[/-]\s*\d{1,4}[a-z]?)*)[\s,]+(?<street>(?!th[aá]ng \d)\S.*)$/iu;

interface TypedAddress {
  number: string;
  isAlley: boolean;
  street: string;
}

/** 12/3A and 45bis. */
export function standardNumber(number: string): string {
  return number.replace(/\s/g, '').toUpperCase().replace('BIS', 'bis');
}

/** Reads "123 Lê Lợi", "số 12/3A, Lê Lợi" and "hẻm 12 Lê Lợi", but not the street "3 Tháng 2". */
export function splitHouseNumber(text: string): TypedAddress | undefined {
  const parts = LEADING_NUMBER.exec(text.normalize('NFC'))?.groups;
  if (!parts) return undefined;
  const number = standardNumber(parts.number!);
  return { number, isAlley: parts.alley !== undefined, street: parts.street! };
}

/** The typed number on a street, with how sure its position is: from 0, the street's middle, to 1. */
export function locateHouse(street: PlaceRecord, typed: TypedAddress): { place: Place; certainty: number } {
  const name = `${typed.isAlley ? 'Hẻm ' : ''}${typed.number} ${street.name}`;
  const found = (
    { address, lat, lng }: Omit<House, 'number'>,
    certainty: number,
  ): { place: Place; certainty: number } => ({
    place: {
      name,
      address,
      lat,
      lng,
      precision: certainty === 1 ? 'exact' : certainty > 0 ? 'estimated' : 'street',
    },
    certainty,
  });
  const houses = street.houses ?? [];

  // 12/3/5 is reached through alley 12/3, which opens off alley 12, which opens at number 12.
  for (const parts = typed.number.split('/'); parts.length > 0; parts.pop()) {
    const number = parts.join('/');
    const house = houses.find((known) => known.number === number);
    if (house) return found(house, 1);
  }

  const wanted = parseInt(typed.number);
  const gap = (house: House): number => parseInt(house.number) - wanted;
  const onStreet = houses.filter((house) => !house.number.includes('/'));
  // Odd and even sides drift apart, so the same side is the better guide.
  const cost = (house: House): number => Math.abs(gap(house)) + (gap(house) % 2 === 0 ? 0 : CLOSE_NUMBERS);
  const [nearest, ...others] = onStreet.sort((a, b) => cost(a) - cost(b));
  if (!nearest) return found(street, 0);

  const beyond = others.find((house) => gap(house) * gap(nearest) < 0);
  if (beyond && flatDistanceM(nearest, beyond) <= INTERPOLATION_REACH_M) {
    const share = gap(nearest) / (gap(nearest) - gap(beyond));
    return found({ ...nearest, ...between(nearest, beyond, share) }, 0.8);
  }
  return found(nearest, Math.abs(gap(nearest)) <= CLOSE_NUMBERS ? 0.6 : 0);
}
