import { CITY_CENTRE, decodePolyline, flatDistanceM, type LatLng, type Route } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useEffect, useMemo, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import {
  approachLine,
  pointAlong,
  routeLines,
  wayBetween,
  type Leg,
  type RouteLine,
  type Trip,
} from './route-lines';
import type { MapStop, RouteMapProps } from './types';

/** A motorbike crosses only a few pixels a second, so this is smooth. */
const FRAME_MS = 80;
const LONGEST_GLIDE_MS = 5000;
/** Farther than this, the signal was lost and found again. */
const JUMP_M = 1000;
const PADDING = { still: 28, interactive: 40 };

interface RouteScene {
  /** Keeps its identity until the stops or legs change. */
  trip: Trip;
  lines: RouteLine[];
  outlines: LatLng[][];
  /** The stops as they are drawn. `layer` puts the next one on top where several share a spot. */
  markers: (MapStop & { number: number | undefined; layer: number })[];
  /** Where to draw the courier now. */
  rider: LatLng | undefined;
  /** What the view should hold: the trip, and both ends of the courier's glide. It changes only with those. */
  extent: LatLng[];
  padding: { top: number; right: number; bottom: number; left: number };
  description: string;
}

function legOf({ polyline, approximate }: Route): Leg {
  return { points: decodePolyline(polyline), dashed: approximate };
}

/** Callers build their arrays as they render, so it is the content that tells a change. */
function useSteady<Data>(data: Data): Data {
  const content = JSON.stringify([data]);
  return useMemo(() => (JSON.parse(content) as [Data])[0] ?? (undefined as Data), [content]);
}

/** What a route map draws, whichever library draws it. */
export function useRouteScene(props: RouteMapProps): RouteScene {
  const { stops, courier, ridingLeg, interactive, topInset = 0, bottomInset = 0 } = props;
  const { t } = useLingui();

  const points = useSteady(stops.map(({ lat, lng }) => ({ lat, lng })));
  const routes = useSteady(props.legs);
  const approach = useSteady(props.approach);
  const outlines = useSteady(props.outlines ?? []);
  const trip = useMemo((): Trip => ({ stops: points, legs: routes.map(legOf) }), [points, routes]);
  const road = useMemo(() => approach && legOf(approach), [approach]);
  const ways = useMemo(() => (road ? [road, ...trip.legs] : trip.legs), [road, trip]);

  const rider = useGlide(courier, ways);
  const glideEnds = useGlideEnds(rider, courier);
  const extent = useMemo(() => {
    const all = [
      ...trip.stops,
      ...trip.legs.flatMap(({ points }) => points),
      ...outlines.flat(),
      ...glideEnds,
    ];
    return all.length > 0 ? all : [CITY_CENTRE];
  }, [trip, outlines, glideEnds]);
  const lines = useMemo(() => {
    const legs = routeLines(trip.legs, rider, ridingLeg);
    const [first] = trip.stops;
    return rider && first && ridingLeg === -1 ? [...legs, approachLine(rider, first, road)] : legs;
  }, [trip, road, rider, ridingLeg]);
  const padding = useMemo(() => {
    const side = interactive ? PADDING.interactive : PADDING.still;
    return {
      top: side + topInset,
      right: side,
      bottom: side + bottomInset,
      left: side,
    };
  }, [interactive, topInset, bottomInset]);

  const markers = stops.map((stop, index) => ({
    ...stop,
    number: stops.length > 1 ? index + 1 : undefined,
    layer: stop.state === 'done' || stop.state === 'failed' ? 0 : stops.length - index,
  }));

  const places = stops.map(({ label }, index) => `${index + 1}. ${label}`).join(', ');
  const route = courier ? t`Map of the route and the courier: ${places}` : t`Map of the route: ${places}`;
  const description = stops.length === 0 && outlines.length > 0 ? t`Map of the area` : route;
  return { trip, lines, outlines, markers, rider, extent, padding, description };
}

/** The newest position, then where the marker stood when it came, unless the marker will jump. */
function useGlideEnds(rider: LatLng | undefined, target: LatLng | undefined): LatLng[] {
  const endsNow = (): LatLng[] => {
    if (!target) return [];
    const to = { lat: target.lat, lng: target.lng };
    return rider && flatDistanceM(rider, to) <= JUMP_M ? [to, rider] : [to];
  };
  const [ends, setEnds] = useState(endsNow);
  if (ends[0]?.lat !== target?.lat || ends[0]?.lng !== target?.lng) setEnds(endsNow());
  return ends;
}

/** Moves to each new position over the time since the one before, so a steady rider never seems to stop. */
function useGlide(target: LatLng | undefined, legs: Leg[]): LatLng | undefined {
  const [shown, setShown] = useState(target);
  const last = useRef({ shown, targetAt: 0 });
  const [lat, lng] = [target?.lat, target?.lng];

  useEffect(() => {
    const to = lat === undefined || lng === undefined ? undefined : { lat, lng };
    const from = last.current.shown;
    const startedAt = Date.now();
    let durationMs = Math.min(LONGEST_GLIDE_MS, startedAt - last.current.targetAt);
    last.current.targetAt = startedAt;
    void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => {
      if (reduced) durationMs = 0;
    });

    const gapM = from && to ? flatDistanceM(from, to) : Infinity;
    if (gapM === 0 || (!from && !to)) return;
    const way = from && to && gapM <= JUMP_M ? wayBetween(legs, from, to) : undefined;
    const timer = setInterval(() => {
      const share = (Date.now() - startedAt) / durationMs;
      const gliding = way && share < 1;
      last.current.shown = gliding ? pointAlong(way, share) : to;
      setShown(last.current.shown);
      if (!gliding) clearInterval(timer);
    }, FRAME_MS);
    return () => clearInterval(timer);
  }, [lat, lng, legs]);

  return target && (shown ?? target);
}
