import { straightRoute } from '@errand/core';
import Flatbush from 'flatbush';
import type { City, Roads } from '../ports/city';
import { readMap, type Ground } from './mapFile';
import { nearestLineIn } from './nearestLine';
import { indexBoundaries } from './places/districts';
import { landmarkStreets, landmarks } from './places/landmarks';
import { createPlaceSearch } from './places/placeSearch';
import { createReverse } from './places/reverse';
import { buildWordTable } from './places/wordTable';
import { openRoads } from './roads/openRoads';
import { landmarkLabels } from './tiles/shape';
import { lookOf, packShapes, partsOf } from './tiles/shapeTable';
import { createTileMaker } from './tiles/tileMaker';

export type Places = Pick<City, 'searchPlaces' | 'reverse' | 'tile'>;

const STRAIGHT_ROADS: Roads = {
  route: straightRoute,
  distances: (points) => points.map((from) => points.map((to) => straightRoute(from, to).distanceM)),
};

/** The compiled map in that folder, or else a city of straight lines and landmarks. */
export async function openCity(dataDir: string | undefined): Promise<City> {
  const map = dataDir === undefined ? undefined : await readMap(dataDir);
  if (map) return { hasStreets: true, ...openRoads(map.network), ...openPlaces(map.unpackGround()) };
  const wordTable = buildWordTable([...landmarks, ...landmarkStreets]);
  const shapes = packShapes(landmarkLabels(landmarks));
  return { hasStreets: false, ...STRAIGHT_ROADS, ...openPlaces({ wordTable, boundaries: [], shapes }) };
}

export function openPlaces({ wordTable, boundaries, shapes }: Ground): Places {
  const nearestStreet = nearestLineIn(Flatbush.from(shapes.index), (shape) =>
    shapes.names[shape] && lookOf(shapes, shape).layer === 'road' ? partsOf(shapes, shape)[0] : undefined,
  );
  const localityAt = indexBoundaries(boundaries);
  const reverse = createReverse(
    wordTable.places.map(({ record }) => record),
    {
      streetAt(at, reachM) {
        const nearest = nearestStreet(at, reachM);
        return nearest && shapes.names[nearest.line];
      },
      localityAt,
    },
  );
  return {
    searchPlaces: createPlaceSearch(wordTable, { localityAt, reverse }),
    reverse,
    tile: createTileMaker(shapes),
  };
}
