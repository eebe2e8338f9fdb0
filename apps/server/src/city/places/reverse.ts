import { flatDistanceM, type LatLng } from '@errand/core';
import type { City } from '../../ports/city';
import { boxAround, indexBoxes } from '../geometry';
import { formatAddress, type Locality } from './districts';
import type { Located, PlaceRecord } from './placeRecord';

const HOUSE_RADIUS_M = 12;
/** A market, a hospital or a block of flats is an address in itself. A shop that a pin falls beside is not. */
const GROUNDS = { leastRadiusM: 25, leastProminence: 0.3 };
/** In a large park or campus, the street beside the pin tells a courier more than the name does. */
const WIDEST_RADIUS_M = 80;
const ON_STREET_M = 15;
const STREET_REACH_M = 120;
const NEARBY_M = 2000;
const NEIGHBOURS = 24;

export interface Surroundings {
  streetAt(at: LatLng, reachM: number): string | undefined;
  localityAt(at: LatLng): Locality;
}

interface Named extends Located {
  name: string;
}

function indexed<T extends LatLng>(all: T[]): (at: LatLng, reachM: (one: T) => number) => T | undefined {
  const index = indexBoxes(all.map((one) => boxAround(one, 0)));
  return (at, reachM) =>
    index
      .neighbors(at.lng, at.lat, NEIGHBOURS)
      .flatMap((position) => all[position] ?? [])
      .find((one) => flatDistanceM(at, one) <= reachM(one));
}

/** Names a pin by its house, else the grounds that it is in, its street, a place nearby, or its coordinates. */
export function createReverse(
  records: PlaceRecord[],
  { streetAt, localityAt }: Surroundings,
): City['reverse'] {
  const spots = records.filter(({ radiusM }) => radiusM > 0);
  const spotAt = indexed(spots);
  const groundsAt = indexed(
    spots.filter(
      (spot) => spot.radiusM >= GROUNDS.leastRadiusM && spot.prominence >= GROUNDS.leastProminence,
    ),
  );
  const houseAt = indexed(
    records.flatMap(({ name, houses = [] }) =>
      houses.flatMap((house): Named[] =>
        house.isMouth ? [] : [{ ...house, name: `${house.number} ${name}` }],
      ),
    ),
  );

  function nameAt(at: LatLng): Pick<Named, 'name' | 'address'> {
    const under =
      houseAt(at, () => HOUSE_RADIUS_M) ??
      (streetAt(at, ON_STREET_M)
        ? undefined
        : groundsAt(at, ({ radiusM }) => Math.min(radiusM, WIDEST_RADIUS_M)));
    if (under) return under;

    const locality = formatAddress(localityAt(at));
    const coordinates = `${at.lat.toFixed(5)}, ${at.lng.toFixed(5)}`;
    const street = streetAt(at, STREET_REACH_M);
    if (street) return { name: street, address: locality || coordinates };
    const nearby = spotAt(at, () => NEARBY_M);
    return nearby
      ? { name: `Gần ${nearby.name}`, address: locality || coordinates }
      : { name: coordinates, address: locality };
  }

  return ({ lat, lng }) => {
    const { name, address } = nameAt({ lat, lng });
    return { name, address, lat, lng, precision: 'exact' };
  };
}
