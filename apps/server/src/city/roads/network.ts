/**
 * The roads that a motorbike may use, as columns of numbers.
 *
 * A link is a stretch of road between two junctions. Arc `2 × link` rides it as drawn, and arc `2 × link + 1`
 * rides it backwards. A search node is a junction, or a copy of one with fewer exits, which is where an arc
 * under a turn restriction leads.
 */
export interface Network {
  /** By arc: the junction that it starts from, and the search node that it leads to, or -1 against a one-way. */
  arcStart: Int32Array;
  arcLeadsTo: Int32Array;
  /** By search node: its junction, and where its arcs begin in `exits`. */
  nodeJunction: Int32Array;
  firstExit: Uint32Array;
  exits: Uint32Array;
  /** By link. */
  lengthM: Float64Array;
  speedKmh: Uint8Array;
  firstPoint: Uint32Array;
  points: Float64Array;
  /** A Flatbush index of the links. */
  linkIndex: ArrayBufferLike;
  /** By junction, then by beacon: the ride from the beacon, or minus the ride to it. No road raises it by more than its length. */
  beaconM: Float32Array;
}

/** A pin farther than this from every road gets a straight line. */
export const SNAP_REACH_M = 500;

/** Junctions round the city and round its core, whose distances bound every other distance from below. */
export const BEACONS = 16;

export const linkOf = (arc: number): number => arc >> 1;
export const isBackwards = (arc: number): boolean => (arc & 1) === 1;
export const reversed = (arc: number): number => arc ^ 1;

export function linkLine(
  { points, firstPoint }: Pick<Network, 'points' | 'firstPoint'>,
  link: number,
): Float64Array {
  return points.subarray(2 * firstPoint[link]!, 2 * firstPoint[link + 1]!);
}
