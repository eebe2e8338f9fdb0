import type { ServiceArea } from '@errand/core';
import { boundsOf, boxCovers, widen, type Bbox } from './geometry';
import type { MapSummary } from './mapFile';
import { SNAP_REACH_M } from './roads/router';

/** The shortest way between two served places may leave the area. */
const AREA_MARGIN_M = 5000;

type Area = Pick<ServiceArea, 'name' | 'polygon'>;

/** The box round every area, plus 5 km. */
export function bboxOfAreas(areas: Area[]): Bbox {
  return widen(boundsOf(areas.map(areaLine)), AREA_MARGIN_M);
}

/** The areas that reach beyond the map's roads, where routes would fall back to straight lines. */
export function areasOffMap<T extends Area>(areas: T[], { covered }: Pick<MapSummary, 'covered'>): T[] {
  return areas.filter((area) => !boxCovers(widen(covered, SNAP_REACH_M), boundsOf([areaLine(area)])));
}

function areaLine({ polygon }: Area): number[] {
  return polygon.flatMap(([lat, lng]) => [lng, lat]);
}
