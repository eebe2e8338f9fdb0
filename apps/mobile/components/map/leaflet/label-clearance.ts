import { flatDistanceM, splitAt, type LatLng } from '@errand/core';
import { bounds, CRS, latLng, point, type Point } from 'leaflet';
import type { Label, LabelSymbolizer } from 'protomaps-leaflet';

import { MARKER_SIZE } from '../Markers';
import type { Leg } from '../route-lines';

/** Tiles shrink by up to a third between two zooms, and markers do not. */
export const STOP_RADIUS = (MARKER_SIZE.stop / 2) * 1.2;
const MARKER_CORNER = point(STOP_RADIUS, STOP_RADIUS);
const ROUTE_CLEARANCE_PX = 8;

function pixelOf(stop: LatLng, zoom: number): Point {
  return CRS.EPSG3857.latLngToPoint(latLng(stop), zoom);
}

/** A place that is a stop has its name beside the stop's marker, not under it. */
export function namedBesideStop(
  stops: LatLng[],
  usual: LabelSymbolizer,
  besideStop: LabelSymbolizer,
): LabelSymbolizer {
  return {
    place(layout, geometry, feature) {
      const anchor = geometry[0]![0]!;
      const marker = stops
        .map((stop) => pixelOf(stop, layout.zoom))
        .find((centre) => centre.distanceTo([anchor.x, anchor.y]) < STOP_RADIUS / 2);
      if (!marker) return usual.place(layout, geometry, feature);
      const centre = Object.assign(anchor.clone(), { x: marker.x, y: marker.y });
      return besideStop.place(layout, [[centre]], feature);
    },
  };
}

/** Drops a name that a stop's marker would cover. */
export function clearOfStops(stops: LatLng[], symbolizer: LabelSymbolizer): LabelSymbolizer {
  return {
    place(layout, geometry, feature) {
      const markers = stops
        .map((stop) => pixelOf(stop, layout.zoom))
        .map((centre) => bounds(centre.subtract(MARKER_CORNER), centre.add(MARKER_CORNER)));
      const isCovered = ({ minX, minY, maxX, maxY }: Label['bboxes'][number]): boolean =>
        markers.some((marker) => marker.overlaps(bounds([minX, minY], [maxX, maxY])));
      return symbolizer.place(layout, geometry, feature)?.filter(({ bboxes }) => !bboxes.some(isCovered));
    },
  };
}

/** Drops a street's name where the route would be drawn through it. */
export function clearOfRoute(legs: Leg[], symbolizer: LabelSymbolizer): LabelSymbolizer {
  return {
    place(layout, geometry, feature) {
      const toGround = (x: number, y: number): LatLng => CRS.EPSG3857.pointToLatLng(point(x, y), layout.zoom);
      const isCrossed = ({ minX, minY, maxX, maxY }: Label['bboxes'][number]): boolean => {
        const [x, y] = [(minX + maxX) / 2, (minY + maxY) / 2];
        const centre = toGround(x, y);
        const clearanceM = flatDistanceM(centre, toGround(x + ROUTE_CLEARANCE_PX, y));
        return legs.some(({ points }) => splitAt(points, centre).offPathM < clearanceM);
      };
      return symbolizer.place(layout, geometry, feature)?.filter(({ bboxes }) => !bboxes.some(isCrossed));
    },
  };
}
