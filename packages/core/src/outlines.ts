import { computeDestinationPoint } from 'geolib';

/** Latitude, then longitude. */
type Corner = [number, number];
type Edge = { from: Corner; to: Corner; index: number; west: number; east: number };

const CIRCLE_CORNERS = 64;

/** Six decimals of a degree are about 10 cm. */
export function roundCorner(lat: number, lng: number): Corner {
  return [Number(lat.toFixed(6)), Number(lng.toFixed(6))];
}

/** Drops repeated corners, among them the one that closes the ring. */
export function withoutRepeats(corners: Corner[]): Corner[] {
  return corners
    .filter((corner, index) => String(corner) !== String(corners[index + 1]))
    .filter((corner, index, all) => index < all.length - 1 || String(corner) !== String(all[0]));
}

/** An outline that holds every place within `radiusM` of the centre. */
export function circleOutline(centre: { lat: number; lng: number }, radiusM: number): Corner[] {
  // The middle of an edge, and not its ends, lies on the circle.
  const reachM = radiusM / Math.cos(Math.PI / CIRCLE_CORNERS);
  return Array.from({ length: CIRCLE_CORNERS }, (_, index) => {
    const { latitude, longitude } = computeDestinationPoint(centre, reachM, (360 * index) / CIRCLE_CORNERS);
    return roundCorner(latitude, longitude);
  });
}

/** 1 or -1 for the side of the line from `a` to `b` that `c` is on, and 0 on the line. */
function side(a: Corner, b: Corner, c: Corner): number {
  const turn = (b[0] - a[0]) * (c[1] - a[1]) - (b[1] - a[1]) * (c[0] - a[0]);
  return Math.abs(turn) < 1e-14 ? 0 : Math.sign(turn);
}

/** For edges whose longitudes overlap. */
function meet({ from: a, to: b }: Edge, { from: c, to: d }: Edge): boolean {
  return (
    Math.min(a[0], b[0]) <= Math.max(c[0], d[0]) &&
    Math.min(c[0], d[0]) <= Math.max(a[0], b[0]) &&
    side(a, b, c) * side(a, b, d) <= 0 &&
    side(c, d, a) * side(c, d, b) <= 0
  );
}

/** Whether an outline crosses, touches or runs back along itself, and so has no one inside. */
export function crossesItself(outline: Corner[]): boolean {
  const corners = withoutRepeats(outline);
  const count = corners.length;
  if (corners.every((corner) => count < 3 || side(corners[0]!, corners[1]!, corner) === 0)) return true;
  const edges = corners
    .map((from, index): Edge => {
      const to = corners[(index + 1) % count]!;
      return { from, to, index, west: Math.min(from[1], to[1]), east: Math.max(from[1], to[1]) };
    })
    .sort((a, b) => a.west - b.west);
  return edges.some((edge, position) => {
    for (let next = position + 1; next < count && edges[next]!.west <= edge.east; next++) {
      const apart = Math.abs(edge.index - edges[next]!.index);
      if (apart > 1 && apart < count - 1 && meet(edge, edges[next]!)) return true;
    }
    return false;
  });
}
