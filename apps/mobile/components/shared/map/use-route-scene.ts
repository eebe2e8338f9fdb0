import { CITY_CENTRE, decodePolyline, flatDistanceM, type LatLng } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useEffect, useMemo, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { pointAlong, routeLines, wayBetween, type Leg, type RouteLine, type Trip } from './route-lines';
import type { RouteMapProps } from './types';

/** A motorbike crosses only a few pixels a second, so this is smooth. */
const FRAME_MS = 80;
const LONGEST_GLIDE_MS = 5000;
/** Farther than this, the signal was lost and found again. */
const JUMP_M = 1000;
const PADDING = { still: 28, interactive: 48, underButtons: 72 };

interface RouteScene {
  /** Keeps its identity until the stops or legs change. */
  trip: Trip;
  lines: RouteLine[];
  /** Where to draw the courier now. */
  rider: LatLng | undefined;
  /** What the view should hold: the trip, and both ends of the courier's glide. It changes only with those. */
  extent: LatLng[];
  padding: { top: number; right: number; bottom: number; left: number };
  description: string;
}

/** What a route map draws, whichever library draws it. */
export function useRouteScene(props: RouteMapProps): RouteScene {
  const { stops, courier, ridingLeg, interactive, bottomInset = 0 } = props;
  const { t } = useLingui();

  // Callers build these arrays as they render, so it is their content that tells a change.
  const content = JSON.stringify([stops, props.legs]);
  const trip = useMemo((): Trip => {
    const [stopPoints, routes] = JSON.parse(content) as [LatLng[], RouteMapProps['legs']];
    const legs = routes.map((route) => ({
      points: decodePolyline(route.polyline),
      dashed: route.approximate,
    }));
    return { stops: stopPoints, legs };
  }, [content]);

  const rider = useGlide(courier, trip.legs);
  const glideEnds = useGlideEnds(rider, courier);
  const extent = useMemo(() => {
    const all = [...trip.stops, ...trip.legs.flatMap(({ points }) => points), ...glideEnds];
    return all.length > 0 ? all : [CITY_CENTRE];
  }, [trip, glideEnds]);
  const lines = useMemo(() => routeLines(trip.legs, rider, ridingLeg), [trip, rider, ridingLeg]);
  const padding = useMemo(() => {
    const side = interactive ? PADDING.interactive : PADDING.still;
    return {
      top: interactive ? PADDING.underButtons : side,
      right: side,
      bottom: side + bottomInset,
      left: side,
    };
  }, [interactive, bottomInset]);

  const places = stops.map(({ label }, index) => `${index + 1}. ${label}`).join(', ');
  const description = courier
    ? t`Map of the route and the courier: ${places}`
    : t`Map of the route: ${places}`;
  return { trip, lines, rider, extent, padding, description };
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
