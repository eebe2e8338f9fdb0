import { pathLengthM } from '@errand/core';
import { indexLines, pointsOf } from '../geometry';
import { BEACONS, isBackwards, linkOf, reversed, type Network } from '../roads/network';
import { createPathFinder } from '../roads/pathFinder';
import type { OsmRelation } from './extract';
import { laidEndToEnd, maxBy, offsetsOf } from '../lists';
import type { RoadLink } from './roadLinks';
import { turnRule } from './roadRules';

/** The shares of all roads that lie inside each ring of beacons. */
const RINGS = [0.25, 0.8];

/** Neighbours on the map become neighbours in memory, which is what a search reads next. */
function inMapOrder(links: RoadLink[]): RoadLink[] {
  const index = indexLines(links.map(({ line }) => line));
  return index.search(-Infinity, -Infinity, Infinity, Infinity).map((position) => links[position]!);
}

export function compileNetwork(roads: RoadLink[], relations: OsmRelation[]): Network {
  const links = inMapOrder(roads);
  const junctions = new Map<number, number>();
  const arcStart = Int32Array.from(
    links.flatMap(({ from, to }) => [from, to]),
    (node) => junctions.get(node) ?? junctions.set(node, junctions.size).size - 1,
  );
  const arcLeadsTo = arcStart.map((_, arc) => {
    const { forwards, backwards } = links[linkOf(arc)]!.rule;
    return (isBackwards(arc) ? backwards : forwards) ? arcStart[reversed(arc)]! : -1;
  });
  const arcsFrom = Array.from(junctions, (): number[] => []);
  arcStart.forEach((junction, arc) => arcsFrom[junction]!.push(arc));

  const nodeJunction = [...junctions.values()];
  const nodeExits = arcsFrom.map((arcs) => arcs.filter((arc) => arcLeadsTo[arc]! >= 0));
  for (const { tags, members } of relations) {
    const rule = turnRule(tags);
    const member = (role: string, type: string): number | undefined =>
      members.find((candidate) => candidate.role === role && candidate.type === type)?.ref;
    const via = junctions.get(member('via', 'node') ?? NaN);
    if (!rule || via === undefined) continue;
    const [from, to] = [member('from', 'way'), member('to', 'way')];
    for (const arriving of arcsFrom[via]!.map(reversed)) {
      if (links[linkOf(arriving)]!.way !== from || arcLeadsTo[arriving]! < 0) continue;
      const isSigned = (arc: number): boolean =>
        from === to && rule.endsWith('u_turn') ? arc === reversed(arriving) : links[linkOf(arc)]!.way === to;
      const allowed = nodeExits[arcLeadsTo[arriving]!]!.filter(
        (arc) => isSigned(arc) === rule.startsWith('only'),
      );
      // A sign that leaves no way out is a mistake in the data, or points off the map.
      if (allowed.length === 0) continue;
      nodeJunction.push(via);
      arcLeadsTo[arriving] = nodeExits.push(allowed) - 1;
    }
  }

  const lines = links.map(({ line }) => line);
  const lengthM = Float64Array.from(lines, (line) => pathLengthM(pointsOf(line)));
  return {
    arcStart,
    arcLeadsTo,
    nodeJunction: Int32Array.from(nodeJunction),
    firstExit: offsetsOf(nodeExits.map((arcs) => arcs.length)),
    exits: Uint32Array.from(nodeExits.flat()),
    lengthM,
    speedKmh: Uint8Array.from(links, (link) => link.rule.speedKmh),
    firstPoint: offsetsOf(lines.map((line) => line.length / 2)),
    points: laidEndToEnd(lines),
    linkIndex: indexLines(lines).data,
    beaconM: measureBeacons(links, arcsFrom, { arcStart, arcLeadsTo, lengthM }),
  };
}

function quantile(values: number[], share: number): number {
  return Float64Array.from(values).sort()[Math.floor(values.length * share)]!;
}

/** Picks junctions on rings round the middle of the city, and measures by turns from one, or to it. */
function measureBeacons(
  links: RoadLink[],
  arcsFrom: number[][],
  { arcStart, arcLeadsTo, lengthM }: Pick<Network, 'arcStart' | 'arcLeadsTo' | 'lengthM'>,
): Float32Array {
  const table = new Float32Array(arcsFrom.length * BEACONS);
  let towards = false;
  // A search for a node that nothing leads to settles every junction, nearest first.
  const nowhere = arcsFrom.length;
  const search = createPathFinder({
    size: nowhere + 1,
    lowerBoundM: () => 0,
    forEachStep(from, step) {
      for (const arc of arcsFrom[from]!) {
        if (arcLeadsTo[towards ? reversed(arc) : arc]! < 0) continue;
        step(arcStart[reversed(arc)]!, lengthM[linkOf(arc)]!);
      }
    },
  });

  const [midLng, midLat] = [0, 1].map((axis) =>
    quantile(
      links.map(({ line }) => line[axis]!),
      0.5,
    ),
  ) as [number, number];
  const offCentre = links.map(({ line }) => Math.hypot(line[0]! - midLng, line[1]! - midLat));
  const radii = RINGS.map((share) => quantile(offCentre, share));
  for (let beacon = 0; beacon < BEACONS; beacon++) {
    const angle = (2 * Math.PI * beacon) / BEACONS;
    const radius = radii[(beacon >> 1) % radii.length]!;
    const [lng, lat] = [midLng + radius * Math.cos(angle), midLat + radius * Math.sin(angle)];
    const nearest = maxBy(links, ({ line }) => -((line[0]! - lng) ** 2) - (line[1]! - lat) ** 2)!;
    const origin = arcStart[2 * links.indexOf(nearest)]!;
    towards = beacon % 2 === 1;
    search.startAt(origin);
    search.searchTo(nowhere);
    for (let junction = 0; junction < nowhere; junction++)
      table[junction * BEACONS + beacon] = (towards ? -1 : 1) * search.reachedM(junction);
  }
  return table;
}
