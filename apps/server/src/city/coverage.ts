import { CITY_CENTRE, type ServiceArea } from '@errand/core';
import { CityError } from './cityError';
import { boundsOf, boxAround, boxCovers, widen, type Bbox } from './geometry';
import type { MapSummary } from './mapFile';
import { SNAP_REACH_M } from './roads/network';

/** The shortest way between two served places may leave the area. */
const AREA_MARGIN_M = 5000;
const FIRST_MAP_RADIUS_M = 20_000;

type Area = Pick<ServiceArea, 'name' | 'polygon'>;

/** The box round every area, plus 5 km. Before there is any area, the middle of Ho Chi Minh City. */
export function bboxOfAreas(areas: Area[]): Bbox {
  if (areas.length === 0) return boxAround(CITY_CENTRE, FIRST_MAP_RADIUS_M);
  return widen(boundsOf(areas.map(areaLine)), AREA_MARGIN_M);
}

/** The outline within which routes follow the map's roads. */
export function reachOf({ covered }: Pick<MapSummary, 'covered'>): Area['polygon'] {
  const [west, south, east, north] = widen(covered, SNAP_REACH_M);
  return [
    [south, west],
    [north, west],
    [north, east],
    [south, east],
  ];
}

/** The areas that reach beyond the map's roads, where routes would fall back to straight lines. */
export function areasOffMap<T extends Area>(areas: T[], { covered }: Pick<MapSummary, 'covered'>): T[] {
  return areas.filter((area) => !boxCovers(widen(covered, SNAP_REACH_M), boundsOf([areaLine(area)])));
}

function areaLine({ polygon }: Area): number[] {
  return polygon.flatMap(([lat, lng]) => [lng, lat]);
}

/** Reads "west,south,east,north". */
export function parseBbox(text: string): Bbox {
  const numbers = text
    .trim()
    .split(/[\s,;]+/)
    .map(Number);
  const [west = NaN, south = NaN, east = NaN, north = NaN] = numbers;
  const box: Bbox = [west, south, east, north];
  if (numbers.length !== 4 || !(west < east && south < north) || !boxCovers([-180, -85, 180, 85], box)) {
    throw new CityError(
      `--bbox takes west,south,east,north in degrees, such as 106.55,10.62,106.9,10.95, not "${text}".`,
    );
  }
  return box;
}
