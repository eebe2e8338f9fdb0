import { flatDistanceM } from '@errand/core';
import { pointAt } from '../geometry';
import type { Extract, Tags } from './extract';
import { addTo, maxBy } from '../lists';

/** A closed way or a multipolygon. Rings nest by the even-odd rule. */
export interface Outline {
  tags: Tags;
  rings: number[][];
}

export function outlinesOf({ ways, relations }: Extract): Outline[] {
  const outlines: Outline[] = [];
  for (const { tags, line } of ways.values()) if (isClosed(line)) outlines.push({ tags, rings: [line] });
  for (const { tags, members } of relations) {
    if (tags.type !== 'multipolygon' && tags.type !== 'boundary') continue;
    const parts = members.filter(({ type }) => type === 'way');
    const lines = joinLines(parts.flatMap(({ ref }) => (ways.has(ref) ? [ways.get(ref)!.line] : [])));
    const open = lines.filter((line) => !isClosed(line));
    const rings = [...lines.filter(isClosed), ...(open.length > 0 ? [closeGaps(open)] : [])];
    outlines.push({ tags, rings });
  }
  return outlines;
}

/** Joins lines that share an end into as few as it can. */
export function joinLines(lines: number[][]): number[][] {
  const byEnd = new Map<string, number[][]>();
  for (const line of lines) for (const end of [firstKey(line), lastKey(line)]) addTo(byEnd, end, line);
  const unused = new Set(lines);
  const joined: number[][] = [];

  const extend = (chain: number[]): number[] => {
    while (!isClosed(chain)) {
      const end = lastKey(chain);
      const next = byEnd.get(end)!.find((line) => unused.has(line));
      if (!next) break;
      unused.delete(next);
      chain = chain.concat((firstKey(next) === end ? next : turnedRound(next)).slice(2));
    }
    return chain;
  };
  for (const line of unused) {
    unused.delete(line);
    joined.push(extend(turnedRound(extend(line))));
  }
  return joined;
}

/** One ring from the pieces of an outline that the map's edge has cut, each tied to the nearest loose end. */
function closeGaps([first, ...others]: number[][]): number[] {
  let ring = first!;
  let loose = others.map((line) => [line, turnedRound(line)]);
  while (loose.length > 0) {
    const end = pointAt(ring, ring.length / 2 - 1);
    const next = maxBy(loose.flat(), (line) => -flatDistanceM(end, pointAt(line, 0)))!;
    loose = loose.filter((bothWays) => !bothWays.includes(next));
    ring = ring.concat(next);
  }
  return ring.concat(ring.slice(0, 2));
}

const firstKey = (line: number[]): string => `${line[0]},${line[1]}`;
const lastKey = (line: number[]): string => `${line.at(-2)},${line.at(-1)}`;

function isClosed(line: number[]): boolean {
  return line.length >= 8 && line[0] === line.at(-2) && line[1] === line.at(-1);
}

function turnedRound(line: number[]): number[] {
  return line.map((_, index) => line[line.length - 1 - (index ^ 1)]!);
}
