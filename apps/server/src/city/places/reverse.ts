import { flatDistanceM, type LatLng, type Place } from '@errand/core';
import type { City } from '../../ports/city';
import { boxAround, indexBoxes } from '../geometry';
import type { PlaceRecord } from './placeRecord';

const HOUSE_RADIUS_M = 12;
/** In a large park or campus, the street beside the pin tells a courier more than the name does. */
const WIDEST_RADIUS_M = 80;
const NEARBY_M = 2000;
const NEIGHBOURS = 24;

interface Surroundings {
  streetAt(at: LatLng): string | undefined;
  /** "Phường Bến Nghé, Quận 1", or nothing where no boundary is known. */
  districtAt(at: LatLng): string;
}

/** Names a pin by the place or house that it is on, else its street, else a place nearby, else its coordinates. */
export function createReverse(records: PlaceRecord[], surroundings?: Surroundings): City['reverse'] {
  const spots: (Omit<Place, 'precision'> & { radiusM: number })[] = [
    ...records.filter((record) => record.radiusM > 0),
    ...records.flatMap(({ name, houses = [] }) =>
      houses.map(({ number, address, lat, lng }) => ({
        name: `${number} ${name}`,
        address,
        lat,
        lng,
        radiusM: HOUSE_RADIUS_M,
      })),
    ),
  ];
  const index = indexBoxes(spots.map((spot) => boxAround(spot, 0)));

  return ({ lat, lng }) => {
    const at = { lat, lng, precision: 'exact' } as const;
    const nearest = index.neighbors(lng, lat, NEIGHBOURS).flatMap((position) => spots[position] ?? []);
    const under = nearest.find((spot) => flatDistanceM(at, spot) <= Math.min(spot.radiusM, WIDEST_RADIUS_M));
    if (under) return { name: under.name, address: under.address, ...at };

    const coordinates = `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
    const address = surroundings?.districtAt(at) || coordinates;
    const street = surroundings?.streetAt(at);
    if (street) return { name: street, address, ...at };

    const nearby = nearest.find((spot) => flatDistanceM(at, spot) <= NEARBY_M);
    if (nearby) return { name: `Gần ${nearby.name}`, address, ...at };
    return { name: coordinates, address: address === coordinates ? '' : address, ...at };
  };
}
