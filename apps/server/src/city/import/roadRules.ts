import type { Tags } from './extract';

/** Door-to-door motorbike speeds in city traffic, lights included. A motorway is not listed: it is banned. */
const SPEED_KMH: Partial<Record<string, number>> = {
  trunk: 30,
  primary: 25,
  secondary: 23,
  tertiary: 21,
  unclassified: 18,
  residential: 18,
  road: 18,
  living_street: 12,
  service: 12,
  track: 12,
};
/** Closed to motorbikes unless a tag lets them in. */
const PATHS = new Set(['path', 'footway', 'cycleway', 'pedestrian']);
const PATH_SPEED_KMH = 8;

const CLOSED = new Set(['no', 'private', 'agricultural', 'forestry', 'emergency', 'military', 'psv']);
const SOLID_BARRIERS = new Set([
  'block',
  'bollard',
  'debris',
  'jersey_barrier',
  'kissing_gate',
  'stile',
  'turnstile',
  'wall',
  'fence',
]);

export interface RoadRule {
  speedKmh: number;
  forwards: boolean;
  backwards: boolean;
}

/** "primary" for both a primary road and its slip roads. */
export function roadClass(tags: Tags): string | undefined {
  return tags.highway?.replace(/_link$/, '');
}

/** How a motorbike may ride a way, or nothing if it may not. */
export function roadRule(tags: Tags): RoadRule | undefined {
  const kind = roadClass(tags);
  if (!kind || tags.area === 'yes' || CLOSED.has(access(tags) ?? '')) return undefined;
  const admitted = PATHS.has(kind) && (tags.motorcycle ?? tags.motor_vehicle) !== undefined;
  const speedKmh = admitted ? PATH_SPEED_KMH : SPEED_KMH[kind];
  const circular = tags.junction === 'roundabout' || tags.junction === 'circular';
  const oneway = tags['oneway:motorcycle'] ?? tags.oneway ?? (circular ? 'yes' : 'no');
  if (!speedKmh || oneway === 'reversible') return undefined;
  return { speedKmh, forwards: oneway !== '-1', backwards: !['yes', 'true', '1'].includes(oneway) };
}

export function blocksMotorbikes(tags: Tags): boolean {
  if (!tags.barrier) return false;
  const stated = access(tags);
  return stated === undefined ? SOLID_BARRIERS.has(tags.barrier) : CLOSED.has(stated);
}

/** "no_left_turn", "only_straight_on" and the like, where the sign binds motorbikes. */
export function turnRule(tags: Tags): string | undefined {
  if (tags.type !== 'restriction' || tags.except?.includes('motorcycle')) return undefined;
  return tags['restriction:motorcycle'] ?? tags.restriction;
}

/** The most specific tag wins. */
function access(tags: Tags): string | undefined {
  return tags.motorcycle ?? tags.motor_vehicle ?? tags.vehicle ?? tags.access;
}
