import type { LatLng } from '@errand/core';
import { latLngBounds, layerGroup, polygon, polyline, type Map as LeafletMap } from 'leaflet';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useUnistyles } from 'react-native-unistyles';

import { CourierMarker, MARKER_SIZE, OUTLINE, ROUTE_STROKE, StopMarker } from '../Markers';
import type { RouteLine } from '../route-lines';
import type { RouteMapProps } from '../types';
import { useRouteScene } from '../use-route-scene';
import { WholeRouteButton } from '../WholeRouteButton';
import { LeafletMarker } from './LeafletMarker';
import { useGround } from './use-ground';
import { CANVAS_STYLE, useLeaflet } from './use-leaflet';

const CLOSEST_FIT_ZOOM = 17;
const CASING_PX = 3;
const STILL = {
  dragging: false,
  touchZoom: false,
  scrollWheelZoom: false,
  doubleClickZoom: false,
  boxZoom: false,
  keyboard: false,
};

export function LeafletRoute(props: RouteMapProps): ReactElement {
  const { courier, interactive, bottomInset } = props;
  const { trip, lines, outlines, markers, rider, extent, padding, description } = useRouteScene(props);
  const [map, ref] = useLeaflet({ zoomSnap: 0.25, ...(!interactive && STILL) });
  const [movedByHand, setMovedByHand] = useState(false);
  const fitting = useRef(false);

  useEffect(() => {
    if (!map || movedByHand) return;
    const fit = (): void => {
      fitting.current = true;
      map.fitBounds(latLngBounds(extent), {
        paddingTopLeft: [padding.left, padding.top],
        paddingBottomRight: [padding.right, padding.bottom],
        maxZoom: CLOSEST_FIT_ZOOM,
        animate: false,
      });
      fitting.current = false;
    };
    const noticeHand = (): void => {
      if (!fitting.current) setMovedByHand(true);
    };
    fit();
    const handlers = { resize: fit, movestart: noticeHand };
    map.on(handlers);
    return () => void map.off(handlers);
  }, [map, movedByHand, extent, padding]);

  useGround(map, trip);
  useOutlines(map, outlines);
  useLines(map, lines);

  return (
    <>
      <div ref={ref} role={interactive ? 'group' : 'img'} aria-label={description} style={CANVAS_STYLE} />
      {map &&
        markers.map((stop, index) => (
          <LeafletMarker key={index} map={map} at={stop} size={MARKER_SIZE.stop} layer={stop.layer}>
            <StopMarker {...stop} />
          </LeafletMarker>
        ))}
      {map && courier && rider && (
        <LeafletMarker map={map} at={rider} size={MARKER_SIZE.courier} layer={markers.length + 1}>
          <CourierMarker heading={courier.heading} />
        </LeafletMarker>
      )}
      {movedByHand && <WholeRouteButton bottomInset={bottomInset} onPress={() => setMovedByHand(false)} />}
    </>
  );
}

function useOutlines(map: LeafletMap | undefined, outlines: LatLng[][]): void {
  const color = useUnistyles().theme.colors.map.route;
  useEffect(() => {
    if (!map) return;
    const look = { interactive: false, color, weight: OUTLINE.width, fillOpacity: OUTLINE.fillOpacity };
    const drawn = layerGroup(outlines.map((corners) => polygon(corners, look))).addTo(map);
    return () => void drawn.remove();
  }, [map, outlines, color]);
}

function useLines(map: LeafletMap | undefined, lines: RouteLine[]): void {
  const colors = useUnistyles().theme.colors.map;
  useEffect(() => {
    if (!map) return;
    const { width, dashes } = ROUTE_STROKE;
    const casings = lines
      .filter(({ dashed }) => !dashed)
      .map(({ points }) =>
        polyline(points, { interactive: false, color: colors.land, weight: width + CASING_PX }),
      );
    const strokes = lines.map(({ points, dashed, ridden }) =>
      // Dashes count from a line's first point, so they stand still if that is the end which does not move.
      polyline(ridden ? points : [...points].reverse(), {
        interactive: false,
        color: ridden ? colors.travelled : colors.route,
        weight: width,
        dashArray: dashed ? dashes : undefined,
      }),
    );
    const drawn = layerGroup([...casings, ...strokes]).addTo(map);
    return () => void drawn.remove();
  }, [map, lines, colors]);
}
