import { flatDistanceM } from '@errand/core';
import { houseNumberKey, splitHouseNumber } from '@errand/core/reading';
import { addTo } from '../lists';
import { formatAddress, parseAddress } from './districts';
import type { House, PlaceRecord } from './placeRecord';
import { streetKey } from './vocabulary';

/** Two things with one number this close together are one address. */
export const SAME_ADDRESS_M = 150;

/** Every street of one name. A long one is in pieces, and another district may have its own. */
export interface Street {
  pieces: PlaceRecord[];
  /** By `houseNumberKey`. */
  houses: Map<string, (House & { piece: PlaceRecord })[]>;
}

/** The streets by `streetKey`, with their own numbers and those in the addresses of places. */
export function indexStreets(records: PlaceRecord[]): Map<string, Street> {
  const streets = new Map<string, Street>();
  for (const piece of records) {
    if (piece.role !== 'street') continue;
    const key = streetKey(piece.name);
    const street: Street = streets.get(key) ?? { pieces: [], houses: new Map() };
    streets.set(key, street);
    street.pieces.push(piece);
    for (const house of piece.houses ?? [])
      addTo(street.houses, houseNumberKey(house.number), { ...house, piece });
  }

  for (const { role, address, lat, lng } of records) {
    if (role !== 'spot' || !/^\w{0,2}\d/.test(address)) continue;
    const { street: line, ...locality } = parseAddress(address, true);
    const stated = splitHouseNumber(line);
    const street = stated && streets.get(streetKey(stated.street));
    if (!street) continue;
    const [at, key] = [{ lat, lng }, houseNumberKey(stated.number)];
    if (street.houses.get(key)?.some((known) => !known.isMouth && flatDistanceM(known, at) <= SAME_ADDRESS_M))
      continue;
    const piece = street.pieces.reduce((a, b) => (flatDistanceM(a, at) <= flatDistanceM(b, at) ? a : b));
    addTo(street.houses, key, { number: stated.number, address: formatAddress(locality), ...at, piece });
  }
  return streets;
}
