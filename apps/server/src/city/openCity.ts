import { straightRoute } from '@errand/core';
import type { City } from './city';
import { indexLines } from './lineIndex';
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

/** The compiled map in that folder, or else a city of straight lines and landmarks. */
export async function openCity(dataDir: string | undefined): Promise<City> {
  const map = dataDir === undefined ? undefined : await readMap(dataDir);
  return map ? mappedCity(map) : landmarkCity();
}

function mappedCity({ network, wordTable, boundaries, shapes }: CityMap): City {
  const places = wordTable.places.map(({ record }) => record);
  const streets = [...shapes.names.keys()].filter(
    (shape) => shapes.names[shape] && lookOf(shapes, shape).layer === 'road',
  );
  const nearestStreet = indexLines(streets.length, (position) => partsOf(shapes, streets[position]!)[0]!);
  const localityAt = indexBoundaries(boundaries);
  return {
    hasStreets: true,
    route: createRouter(network),
    searchPlaces: createPlaceSearch(wordTable),
    reverse: createReverse(places, {
      streetAt(at) {
        const nearest = nearestStreet(at, STREET_REACH_M);
        return nearest && shapes.names[streets[nearest.line]!];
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
    searchPlaces: createPlaceSearch(buildWordTable(landmarks)),
    reverse: createReverse(landmarks),
    tile: createTileMaker(packShapes(landmarkLabels(landmarks))),
  };
}
