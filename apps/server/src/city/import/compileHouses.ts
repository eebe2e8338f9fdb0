import { flatDistanceM, type LatLng } from '@errand/core';
import { houseNumberKey } from '@errand/core/reading';
import { boxHolds, pointsOf, type Bbox } from '../geometry';
import { addTo, maxBy } from '../lists';
import { formatAddress, type Locality } from '../places/districts';
import type { House, PlaceRecord } from '../places/placeRecord';
import { SAME_ADDRESS_M } from '../places/streets';
import { streetKey } from '../places/vocabulary';
import type { OsmWay } from './extract';
import { nameOf, streetName } from './names';

/** Ways and houses of one street's name this close together are of one street. */
export const SAME_STREET_M = 400;
export const ALLEY = /^(?:hẻm|hem|ngõ|kiệt) (\d[\dA-Z/]*) (.+)$/i;

/** Something with a number on a named street. */
export interface NumberedPoint extends LatLng {
  number: string;
  street: string;
}

interface Piece {
  record: PlaceRecord;
  samples: LatLng[];
  reach: Bbox;
}

/** Gives each piece of street its houses and its alleys' mouths. Returns the streets that only houses name. */
export function addHouses(
  pieces: Piece[],
  ways: OsmWay[],
  numbered: NumberedPoint[],
  localityAt: (at: LatLng) => Locality,
): PlaceRecord[] {
  const byName = new Map<string, Piece[]>();
  for (const piece of pieces) addTo(byName, streetKey(piece.record.name), piece);
  const unmapped = new Map<string, PlaceRecord[]>();

  /** The piece of that name that is nearest to one of the points, and that point. */
  function nearestPiece(street: string, points: LatLng[]): { record: PlaceRecord; at: LatLng } | undefined {
    const options = (byName.get(streetKey(street)) ?? []).flatMap(({ record, samples, reach }) =>
      points
        .filter((at) => boxHolds(reach, at))
        .map((at) => ({ record, at, gapM: Math.min(...samples.map((sample) => flatDistanceM(at, sample))) })),
    );
    const best = maxBy(options, ({ gapM }) => -gapM);
    return best && best.gapM <= SAME_STREET_M ? best : undefined;
  }

  function unmappedStreet(street: string, at: LatLng): PlaceRecord {
    const known = unmapped
      .get(streetKey(street))
      ?.find((other) => flatDistanceM(other, at) <= 2 * SAME_STREET_M);
    if (known) return known;
    const name = byName.get(streetKey(street))?.[0]?.record.name ?? streetName(street);
    const address = formatAddress(localityAt(at));
    const record: PlaceRecord = {
      role: 'street',
      name,
      aliases: [],
      address,
      kind: 'đường',
      ...at,
      prominence: 0.05,
      radiusM: 0,
    };
    addTo(unmapped, streetKey(street), record);
    return record;
  }

  function add(record: PlaceRecord, house: Omit<House, 'address'>): void {
    const houses = (record.houses ??= []);
    const key = houseNumberKey(house.number);
    const isKnown = (other: House): boolean =>
      (house.isMouth || flatDistanceM(other, house) <= SAME_ADDRESS_M / 2) &&
      houseNumberKey(other.number) === key;
    if (!houses.some(isKnown)) houses.push({ ...house, address: formatAddress(localityAt(house)) });
  }

  for (const { number, street, ...at } of numbered) {
    add(nearestPiece(street, [at])?.record ?? unmappedStreet(street, at), { number, ...at });
  }
  for (const way of ways) {
    const [, number, street] = ALLEY.exec(nameOf(way.tags)!) ?? [];
    const mouth = street && nearestPiece(street, pointsOf([...way.line.slice(0, 2), ...way.line.slice(-2)]));
    if (mouth) add(mouth.record, { number: number!.toUpperCase(), isMouth: true, ...mouth.at });
  }
  return [...unmapped.values()].flat();
}
