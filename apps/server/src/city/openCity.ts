import { formatLatLng, straightRoute, type Route } from '@errand/core';
import Flatbush from 'flatbush';
import { LRUCache } from 'lru-cache';
import type { City } from '../ports/city';
import { nearestLineIn } from './nearestLine';
import { readMap, type CityMap } from './mapFile';
import { formatAddress, indexBoundaries } from './places/districts';
import { landmarks } from './places/landmarks';
import { createPlaceSearch } from './places/placeSearch';
import { createReverse } from './places/reverse';
import { buildWordTable } from './places/wordTable';
import { createRouter } from './roads/router';
import { landmarkLabels } from './tiles/shape';
import { lookOf, packShapes, partsOf } from './tiles/shapeTable';
import { createTileMaker } from './tiles/tileMaker';

/** A pin is named after a street this near. */
const STREET_REACH_M = 120;
const RECENT_ROUTES = 2000;

/** The compiled map in that folder, or else a city of straight lines and landmarks. */
export async function openCity(dataDir: string | undefined): Promise<City> {
  const map = dataDir === undefined ? undefined : await readMap(dataDir);
  return map ? mappedCity(map) : landmarkCity();
}

/** An order is quoted once or twice before it is placed, over the same stops. */
function remembering(findRoute: City['route']): City['route'] {
  const recent = new LRUCache<string, Route>({ max: RECENT_ROUTES });
  return (from, to) => {
    const key = `${formatLatLng(from)} ${formatLatLng(to)}`;
    const route = recent.get(key) ?? findRoute(from, to);
    recent.set(key, route);
    return route;
  };
}

function mappedCity({ network, wordTable, boundaries, shapes }: CityMap): City {
  const places = wordTable.places.map(({ record }) => record);
  const nearestStreet = nearestLineIn(Flatbush.from(shapes.index), (shape) =>
    shapes.names[shape] && lookOf(shapes, shape).layer === 'road' ? partsOf(shapes, shape)[0] : undefined,
  );
  const localityAt = indexBoundaries(boundaries);
  const { route, distances } = createRouter(network);
  return {
    hasStreets: true,
    route: remembering(route),
    distances,
    searchPlaces: createPlaceSearch(wordTable),
    reverse: createReverse(places, {
      streetAt(at) {
        const nearest = nearestStreet(at, STREET_REACH_M);
        return nearest && shapes.names[nearest.line];
      },
      districtAt: (at) => formatAddress(localityAt(at)),
    }),
    tile: createTileMaker(shapes),
  };
}

function landmarkCity(): City {
  return {
    hasStreets: false,
    route: straightRoute,
    distances: (points) => points.map((from) => points.map((to) => straightRoute(from, to).distanceM)),
    searchPlaces: createPlaceSearch(buildWordTable(landmarks)),
    reverse: createReverse(landmarks),
    tile: createTileMaker(packShapes(landmarkLabels(landmarks))),
  };
}
