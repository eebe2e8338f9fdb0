import type { LatLng } from '@errand/core';
import { bounds, CRS, latLng, LineUtil, type Bounds, type Point } from 'leaflet';
import type { Label, LabelSymbolizer } from 'protomaps-leaflet';

import { MARKER_SIZE, ROUTE_STROKE } from '../Markers';
import type { Trip } from '../route-lines';

/** Tiles shrink by up to a third between two zooms, and markers do not. */
export const STOP_RADIUS = (MARKER_SIZE.stop / 2) * 1.2;

type Box = Label['bboxes'][number];

function pixelOf(place: LatLng, zoom: number): Point {
  return CRS.EPSG3857.latLngToPoint(latLng(place), zoom);
}

function widened({ minX, minY, maxX, maxY }: Box, by: number): Bounds {
  return bounds([minX - by, minY - by], [maxX + by, maxY + by]);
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

/** Writes a name in the first of the given ways that no marker covers and the route does not cross, or not at all. */
export function clearOfTrip({ stops, legs }: Trip): (...ways: LabelSymbolizer[]) => LabelSymbolizer {
  const drawnAt = new Map<number, { markers: Point[]; lines: Point[][] }>();

  function isCovered(box: Box, zoom: number): boolean {
    const drawn = drawnAt.get(zoom) ?? {
      markers: stops.map((stop) => pixelOf(stop, zoom)),
      lines: legs.map(({ points }) => points.map((point) => pixelOf(point, zoom))),
    };
    drawnAt.set(zoom, drawn);
    const [nearMarker, nearLine] = [widened(box, STOP_RADIUS), widened(box, ROUTE_STROKE.width / 2)];
    return (
      drawn.markers.some((centre) => nearMarker.contains(centre)) ||
      drawn.lines.some((line) =>
        line.some((end, index) => LineUtil.clipSegment(line[index - 1] ?? end, end, nearLine)),
      )
    );
  }

  return (...ways) => ({
    place(layout, geometry, feature) {
      // A place near a tile's edge comes with both tiles, and would be named on each side.
      const once = { deduplicationKey: String(feature.props.name), deduplicationDistance: MARKER_SIZE.stop };
      for (const way of ways) {
        const labels = way
          .place(layout, geometry, feature)
          ?.filter(({ bboxes }) => !bboxes.some((box) => isCovered(box, layout.zoom)));
        if (labels?.length) return labels.map((label) => ({ ...once, ...label }));
      }
      return undefined;
    },
  });
}
