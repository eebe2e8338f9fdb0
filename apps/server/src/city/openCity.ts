import { straightRoute } from '@errand/core';
import type { City } from './city';
import { indexLines } from './lineIndex';
import { readMap, type CityMap } from './mapFile';
import { formatAddress, indexBoundaries } from './places/districts';
import { landmarks } from './places/landmarks';
import { createPlaceSearch } from './places/placeSearch';
import { createReverse } from './places/reverse';
import { createRouter } from './roads/router';
import { landmarkLabels, placeLabels } from './tiles/shape';
import { createTileMaker } from './tiles/tileMaker';

/** A pin is named after a street this near. */
const STREET_REACH_M = 120;

/** The compiled map in that folder, or else a city of straight lines and landmarks. */
export async function openCity(dataDir: string | undefined): Promise<City> {
  const map = dataDir === undefined ? undefined : await readMap(dataDir);
  return map ? mappedCity(map) : landmarkCity();
}

function mappedCity({ network, places, boundaries, shapes }: CityMap): City {
  const streets = shapes.filter(({ layer, name }) => layer === 'road' && name);
  const nearestStreet = indexLines(streets.length, (position) => streets[position]!.parts[0]!);
  const localityAt = indexBoundaries(boundaries);
  return {
    hasStreets: true,
    route: createRouter(network),
    searchPlaces: createPlaceSearch(places),
    reverse: createReverse(places, {
      streetAt(at) {
        const nearest = nearestStreet(at, STREET_REACH_M);
        return nearest && streets[nearest.line]!.name;
      },
      districtAt: (at) => formatAddress(localityAt(at)),
    }),
    tile: createTileMaker([...shapes, ...placeLabels(places)]),
  };
}

function landmarkCity(): City {
  return {
    hasStreets: false,
    route: straightRoute,
    searchPlaces: createPlaceSearch(landmarks),
    reverse: createReverse(landmarks),
    tile: createTileMaker(landmarkLabels(landmarks)),
  };
}
