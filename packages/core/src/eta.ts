import { decodePolyline, pathLengthM, splitAt, straightRoute } from './geo';
import { TIMINGS } from './limits';
import type { LatLng, Route } from './schemas/city';
import { currentStopIndex, isOpen, isPlaced, isUnloading } from './stops';
import type { JobStop } from './stops';

export const STOP_DWELL_S = 120;

/** Seconds until a stop, by default the next drop-off or return: the rest of this leg, then each later stop and leg. */
export function etaSeconds(
  job: { stops: JobStop[]; legs: Route[] },
  position: LatLng,
  stopId?: string,
): number {
  const target = currentStopIndex(job);
  const goal = job.stops.findIndex((stop, index) =>
    stopId ? stop.id === stopId : index >= target && isUnloading(stop),
  );
  const laterS = job.legs
    .slice(target, Math.max(target, goal))
    .filter((_, index) => job.stops.slice(target + index + 1, target + index + 2).every(isOpen))
    .reduce((sum, leg) => sum + STOP_DWELL_S + leg.durationS, 0);
  const leg = job.legs[target - 1];
  const path = leg ? decodePolyline(leg.polyline) : job.stops.slice(target, target + 1).filter(isPlaced);
  const { ahead } = splitAt(path, position);
  const alongS = (leg?.durationS ?? 0) * (pathLengthM(ahead) / pathLengthM(path) || 0);
  return Math.round(straightRoute(position, ahead[0] ?? position).durationS + alongS + laterS);
}

export function isSignalLost(ageS: number): boolean {
  return ageS * 1000 > TIMINGS.signalLostMs;
}
