interface Walk {
  metres: number;
  visits: number[];
}

/**
 * The order in which to visit `middle` so that the whole way is shortest, by Held and Karp's method. Points are
 * indexes into `metres`. The way may begin at `start` and finish at `end`. A tie keeps the order given.
 */
export function shortestOrder(
  metres: number[][],
  middle: number[],
  { start, end }: { start?: number; end?: number },
): number[] {
  const between = (from: number | undefined, to: number | undefined): number =>
    from === undefined || to === undefined ? 0 : (metres[from]?.[to] ?? Infinity);
  const known = new Map<number, Walk>();

  function finish(at: number | undefined, visited: number): Walk {
    if (visited === 2 ** middle.length - 1) return { metres: between(at, end), visits: [] };
    const key = visited * (metres.length + 1) + (at ?? metres.length);
    let best = known.get(key);
    if (best) return best;
    best = { metres: Infinity, visits: middle };
    for (const [index, next] of middle.entries()) {
      if (visited & (1 << index)) continue;
      const rest = finish(next, visited | (1 << index));
      const total = between(at, next) + rest.metres;
      if (total < best.metres) best = { metres: total, visits: [next, ...rest.visits] };
    }
    known.set(key, best);
    return best;
  }

  return finish(start, 0).visits;
}
