import { flatDistanceM, splitAt, type LatLng } from '@errand/core';
import { CRS, latLng, point } from 'leaflet';
import type { Label, LabelSymbolizer } from 'protomaps-leaflet';

import { MARKER_SIZE } from '../Markers';
import type { Leg } from '../route-lines';

/** Tiles shrink by up to a third between two zooms, and markers do not. */
export const STOP_RADIUS = (MARKER_SIZE.stop / 2) * 1.2;
const ROUTE_CLEARANCE_PX = 8;

/** A place that is a stop has its name beside the stop's marker, not under it. */
export function clearOfStops(
  stops: LatLng[],
  usual: LabelSymbolizer,
  besideStop: LabelSymbolizer,
): LabelSymbolizer {
  return {
    place(layout, geometry, feature) {
      const anchor = geometry[0]![0]!;
      const isStop = stops.some(
        (stop) =>
          CRS.EPSG3857.latLngToPoint(latLng(stop), layout.zoom).distanceTo([anchor.x, anchor.y]) <
          STOP_RADIUS / 2,
      );
      return (isStop ? besideStop : usual).place(layout, geometry, feature);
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
