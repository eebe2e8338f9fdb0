import { boxHolds, pointAt, type Bbox } from '../geometry';
import type { Extract, OsmWay } from './extract';
import { addTo } from '../lists';
import { blocksMotorbikes, roadRule, type RoadRule } from './roadRules';

/** A stretch of one way between two junctions, which are named by node id. */
export interface RoadLink {
  rule: RoadRule;
  way: number;
  from: number;
  to: number;
  line: number[];
}

/** Cuts the rideable ways at their junctions, so that the bends between them cost a search nothing. */
export function roadLinks({ ways, points }: Extract, bbox: Bbox): RoadLink[] {
  const roads: [OsmWay, RoadRule][] = [];
  const uses = new Map<number, number>();
  for (const way of ways.values()) {
    const rule = roadRule(way.tags);
    if (!rule) continue;
    roads.push([way, rule]);
    for (const node of way.nodes) uses.set(node, (uses.get(node) ?? 0) + 1);
  }

  // Each road that meets a barrier ends at a junction of its own, so none passes it.
  const barriers = new Set(points.filter(({ tags }) => blocksMotorbikes(tags)).map(({ id }) => id));
  let deadEnds = 0;
  const junction = (node: number): number =>
    barriers.has(node) ? Number.MIN_SAFE_INTEGER + deadEnds++ : node;

  const links: RoadLink[] = [];
  for (const [{ id, nodes, line }, rule] of roads) {
    const inside = nodes.map((_, index) => boxHolds(bbox, pointAt(line, index)));
    let first = 0;
    nodes.forEach((node, index) => {
      if (!inside[index]) {
        first = index + 1;
      } else if (index > first && (!inside[index + 1] || uses.get(node)! > 1 || barriers.has(node))) {
        const stretch = line.slice(2 * first, 2 * index + 2);
        links.push({ rule, way: id, from: junction(nodes[first]!), to: junction(node), line: stretch });
        first = index;
      }
    });
  }
  return links;
}

/** The links of the largest part in which every junction can reach every other. */
export function connectedLinks(links: RoadLink[]): RoadLink[] {
  const onwards = new Map<number, number[]>();
  const back = new Map<number, number[]>();
  const join = (from: number, to: number): void => {
    addTo(onwards, from, to);
    addTo(back, to, from);
  };
  for (const { from, to, rule } of links) {
    if (rule.forwards) join(from, to);
    if (rule.backwards) join(to, from);
  }

  const unplaced = new Set(onwards.keys());
  const reach = (lists: Map<number, number[]>, origin: number, among: Set<number>): Set<number> => {
    const reached = new Set([origin]);
    for (const node of reached)
      for (const next of lists.get(node) ?? []) if (among.has(next)) reached.add(next);
    return reached;
  };
  let largest = new Set<number>();
  for (const origin of unplaced) {
    if (unplaced.size <= largest.size) break;
    const part = reach(back, origin, reach(onwards, origin, unplaced));
    for (const node of part) unplaced.delete(node);
    if (part.size > largest.size) largest = part;
  }
  return links.filter(({ from, to }) => largest.has(from) && largest.has(to));
}
