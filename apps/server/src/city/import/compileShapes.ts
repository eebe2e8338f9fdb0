import { boundsOf, boxesMeet, ringAreaM2, type Bbox } from '../geometry';
import type { Shape } from '../tiles/shape';
import type { OsmWay, Tags } from './extract';
import { addTo } from '../lists';
import { nameOf, streetName } from './names';
import { joinLines, type Outline } from './outlines';
import { roadClass } from './roadRules';

type Look = Omit<Shape, 'parts'>;

const ROADS: Partial<Record<string, [Shape['kind'], fromZoom: number]>> = {
  motorway: ['major', 8],
  trunk: ['major', 8],
  primary: ['major', 9],
  secondary: ['main', 10],
  tertiary: ['main', 11],
  residential: ['street', 12],
  unclassified: ['street', 12],
  living_street: ['street', 12],
  pedestrian: ['street', 12],
  road: ['street', 12],
  service: ['alley', 14],
  track: ['alley', 14],
  footway: ['path', 15],
  path: ['path', 15],
  cycleway: ['path', 15],
};
const GREEN = new Set(
  'park garden golf_course pitch recreation_ground grass forest wood meadow cemetery'.split(' '),
);
const BUILDINGS_FROM_ZOOM = 15;
/** An area is drawn once it is about three pixels across; a tile's pixel is this many metres at zoom 0. */
const PIXEL_AT_ZOOM_0_M = 77_000;

export function compileShapes(ways: OsmWay[], outlines: Outline[], bbox: Bbox): Shape[] {
  const areas = outlines.flatMap(({ tags, rings }): Shape[] => {
    const layer = areaLayer(tags);
    if (!layer) return [];
    const parts = rings.toSorted((a, b) => ringAreaM2(b) - ringAreaM2(a));
    const visibleFrom = Math.ceil(Math.log2((3 * PIXEL_AT_ZOOM_0_M) / Math.sqrt(ringAreaM2(parts[0]!))));
    return [{ layer, parts, fromZoom: layer === 'building' ? BUILDINGS_FROM_ZOOM : visibleFrom }];
  });

  // A street is mapped in many short ways; joined, it has room for its name.
  const alike = new Map<string, number[][]>();
  for (const { tags, line } of ways) {
    const look = lineLook(tags);
    if (look) addTo(alike, JSON.stringify(look), line);
  }
  const lines = [...alike].flatMap(([key, pieces]) => {
    const { layer, kind, fromZoom, name } = JSON.parse(key) as Look;
    return (name ? joinLines(pieces) : pieces).map((line) => ({
      layer,
      kind,
      fromZoom,
      name,
      parts: [line],
    }));
  });
  return [...areas, ...lines].filter(({ parts }) => boxesMeet(bbox, boundsOf(parts)));
}

function areaLayer(tags: Tags): Shape['layer'] | undefined {
  if (tags.natural === 'water' || tags.waterway === 'riverbank' || tags.landuse === 'reservoir')
    return 'water';
  if ([tags.leisure, tags.landuse, tags.natural].some((value) => GREEN.has(value ?? ''))) return 'green';
  return tags.building ? 'building' : undefined;
}

function lineLook(tags: Tags): Look | undefined {
  const name = nameOf(tags);
  const road = tags.area !== 'yes' && ROADS[roadClass(tags) ?? ''];
  if (road) {
    const [kind, fromZoom] = tags.highway!.endsWith('_link') ? ROADS.residential! : road;
    return { layer: 'road', kind, fromZoom, name: name && streetName(name) };
  }
  if (['river', 'canal', 'stream'].includes(tags.waterway ?? '') && !tags.tunnel) {
    return { layer: 'stream', fromZoom: tags.waterway === 'river' ? 10 : 13, name };
  }
  return tags.railway === 'rail' ? { layer: 'rail', fromZoom: 13 } : undefined;
}
