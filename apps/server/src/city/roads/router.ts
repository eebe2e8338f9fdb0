import { encodePolyline, straightRoute, type LatLng, type Route } from '@errand/core';
import Flatbush from 'flatbush';
import type { Roads } from '../../ports/city';
import { pointAt } from '../geometry';
import { addTo } from '../lists';
import { nearestLineIn, type LinePosition } from '../nearestLine';
import { BEACONS, SNAP_REACH_M, isBackwards, linkLine, linkOf, reversed, type Network } from './network';
import { createPathFinder } from './pathFinder';

/** A pin this near a junction may use any of its roads, not only the one that it snapped to. */
const AT_JUNCTION_M = 1;
const NO_ARC = -1;

interface End extends LinePosition {
  junction?: number;
}

type Step = (to: number, lengthM: number, arc: number) => void;

/** Shortest legal routes. The two pins join the network as two extra search nodes. */
export function createRouter(network: Network): Roads {
  const { arcStart, arcLeadsTo, nodeJunction, firstExit, exits, lengthM, speedKmh, beaconM, firstPoint } =
    network;
  const START = nodeJunction.length;
  const GOAL = START + 1;
  const nearestLink = nearestLineIn(Flatbush.from(network.linkIndex), (link) => linkLine(network, link));

  const copiesOf = new Map<number, number[]>();
  nodeJunction.forEach((junction, node) => node !== junction && addTo(copiesOf, junction, node));

  // The search in progress. Searches are synchronous, so there is only ever one.
  let start: End;
  let goal: End;
  const goalBeaconM = new Float32Array(BEACONS);

  function snap(at: LatLng): End | undefined {
    const position = nearestLink(at, SNAP_REACH_M);
    if (!position) return undefined;
    const arc = [2 * position.line, 2 * position.line + 1].find(
      (arc) => intoArcM(position, arc) < AT_JUNCTION_M,
    );
    return { ...position, junction: arc === undefined ? undefined : arcStart[arc] };
  }

  function intoArcM({ line, alongM }: LinePosition, arc: number): number {
    return isBackwards(arc) ? lengthM[line]! - alongM : alongM;
  }

  function stepsFromStart(step: Step): void {
    if (start.junction !== undefined) step(start.junction, 0, NO_ARC);
    for (const arc of [2 * start.line, 2 * start.line + 1]) {
      if (arcLeadsTo[arc]! < 0) continue;
      step(arcLeadsTo[arc]!, intoArcM(start, reversed(arc)), arc);
      const aheadM = goal.line === start.line ? intoArcM(goal, arc) - intoArcM(start, arc) : -1;
      if (aheadM >= 0) step(GOAL, aheadM, arc);
    }
  }

  function forEachStep(node: number, step: Step): void {
    if (node === START) return stepsFromStart(step);
    if (nodeJunction[node] === goal.junction) step(GOAL, 0, NO_ARC);
    for (let exit = firstExit[node]!; exit < firstExit[node + 1]!; exit++) {
      const arc = exits[exit]!;
      step(arcLeadsTo[arc]!, lengthM[linkOf(arc)]!, arc);
      if (linkOf(arc) === goal.line) step(GOAL, intoArcM(goal, arc), arc);
    }
  }

  /** By the triangle inequality. It knows of rivers, bridges and one-ways, which a straight line does not. */
  function lowerBoundM(node: number): number {
    if (node >= START) return 0;
    const row = nodeJunction[node]! * BEACONS;
    let bound = 0;
    for (let beacon = 0; beacon < BEACONS; beacon++) {
      const gapM = goalBeaconM[beacon]! - beaconM[row + beacon]!;
      if (gapM > bound) bound = gapM;
    }
    return bound;
  }

  function aimAt(end: End): void {
    goal = end;
    for (let beacon = 0; beacon < BEACONS; beacon++) {
      const at = (junction: number): number => beaconM[junction * BEACONS + beacon]!;
      const via = (arc: number): number =>
        arcLeadsTo[arc]! < 0 ? Infinity : at(arcStart[arc]!) + intoArcM(goal, arc);
      const atJunction = goal.junction === undefined ? Infinity : at(goal.junction);
      goalBeaconM[beacon] = Math.min(via(2 * goal.line), via(2 * goal.line + 1), atJunction);
    }
  }

  /** Adds an arc's points to a line that has reached its start, or `from`. */
  function ride(points: LatLng[], arc: number, from: End | undefined, to: End | undefined): void {
    const link = linkOf(arc);
    const [first, last] = [firstPoint[link]!, firstPoint[link + 1]! - 1];
    if (isBackwards(arc)) {
      const end = to ? first + to.segment + 1 : first;
      for (let at = from ? first + from.segment : last - 1; at >= end; at--)
        points.push(pointAt(network.points, at));
    } else {
      const end = to ? first + to.segment : last;
      for (let at = first + (from?.segment ?? 0) + 1; at <= end; at++)
        points.push(pointAt(network.points, at));
    }
    if (to) points.push(to.point);
  }

  function describe(path: number[]): Route {
    const points = [start.point];
    let distanceM = 0;
    let durationS = 0;
    for (let i = 1; i < path.length; i++) {
      let taken = { arc: NO_ARC, metres: Infinity };
      forEachStep(path[i - 1]!, (to, metres, arc) => {
        if (to === path[i] && metres < taken.metres) taken = { arc, metres };
      });
      if (taken.arc === NO_ARC) continue;
      distanceM += taken.metres;
      durationS += taken.metres / (speedKmh[linkOf(taken.arc)]! / 3.6);
      ride(points, taken.arc, i === 1 ? start : undefined, path[i] === GOAL ? goal : undefined);
    }
    if (points.length === 1) points.push(goal.point);
    return {
      distanceM: Math.round(distanceM),
      durationS: Math.round(durationS),
      polyline: encodePolyline(points),
      approximate: false,
    };
  }

  const paths = createPathFinder({
    size: GOAL + 1,
    forEachStep,
    lowerBoundM,
  });

  function route(from: LatLng, to: LatLng): Route {
    const [first, last] = [snap(from), snap(to)];
    if (!first || !last) return straightRoute(from, to);
    start = first;
    aimAt(last);
    paths.startAt(START);
    return paths.searchTo(GOAL) < Infinity ? describe(paths.pathTo(GOAL)) : straightRoute(from, to);
  }

  /** One search from each point serves all the others, as it goes on from where the last goal left it. */
  function distances(points: LatLng[]): number[][] {
    const ends = points.map(snap);
    return ends.map((first, from) => {
      paths.startAt(START);
      return ends.map((last, to) => {
        const metres = first && last ? searchOn(first, last) : Infinity;
        return metres < Infinity ? Math.round(metres) : straightRoute(points[from]!, points[to]!).distanceM;
      });
    });
  }

  function searchOn(first: End, last: End): number {
    start = first;
    aimAt(last);
    const junctions = [arcStart[2 * goal.line]!, arcStart[2 * goal.line + 1]!];
    paths.moveGoal(GOAL, [START, ...junctions, ...junctions.flatMap((at) => copiesOf.get(at) ?? [])]);
    return paths.searchTo(GOAL);
  }

  return { route, distances };
}
