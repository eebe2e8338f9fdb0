import * as z from 'zod';
import { LIMITS } from './limits';
import { crossesItself, roundCorner, withoutRepeats } from './outlines';
import type { ServiceArea } from './schemas/city';
import type { InputFault } from './wording/inputFaults';

type Polygon = ServiceArea['polygon'];
export type GeoJsonReading = { polygon: Polygon; name?: string } | { fault: InputFault };

const WGS_84 = /(?:CRS:?84h?|\b4326|\b4979)$/i;

const ringsSchema = z.array(z.array(z.tuple([z.number(), z.number()], z.unknown())));
const crsSchema = z.object({ crs: z.object({ properties: z.object({ name: z.string() }) }) });
const nodeSchema = z.object({
  type: z.string(),
  coordinates: z.unknown().optional(),
  geometry: z.unknown().optional(),
  geometries: z.array(z.unknown()).default([]),
  features: z.array(z.unknown()).default([]),
  properties: z.object({ name: z.string() }).optional().catch(undefined),
});

interface Shape {
  rings: unknown;
  name?: string;
}

/** Markers and lines drawn beside the polygon are passed over. */
function polygonsIn(value: unknown, featureName?: string): Shape[] {
  const node = nodeSchema.safeParse(value).data;
  if (!node) return [];
  const name = node.properties?.name ?? featureName;
  if (node.type === 'Polygon') return [{ rings: node.coordinates, name }];
  if (node.type === 'MultiPolygon' && Array.isArray(node.coordinates))
    return node.coordinates.map((rings: unknown) => ({ rings, name }));
  return [node.geometry, ...node.geometries, ...node.features].flatMap((part) => polygonsIn(part, name));
}

function isOnEarth(lat: number, lng: number): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
}

function readShape({ rings, name }: Shape): GeoJsonReading {
  const { data } = ringsSchema.safeParse(rings);
  if (!data) return { fault: 'geojson_numbers' };
  const [outline, ...holes] = data;
  if (!outline) return { fault: 'geojson' };
  if (!outline.every(([lng, lat]) => isOnEarth(lat, lng)))
    return {
      fault: outline.every(([lat, lng]) => isOnEarth(lat, lng)) ? 'geojson_swapped' : 'geojson_projected',
    };
  if (holes.length > 0) return { fault: 'geojson_holes' };

  const polygon = withoutRepeats(outline.map(([lng, lat]) => roundCorner(lat, lng)));
  if (polygon.length < 3) return { fault: 'geojson' };
  if (polygon.length > LIMITS.areaCorners) return { fault: 'geojson_corners' };
  return crossesItself(polygon) ? { fault: 'outline_crosses' } : { polygon, name };
}

/** Finds the one polygon in GeoJSON text, as `[lat, lng]` corners, with its feature's name if it has one. */
export function readGeoJson(text: string): GeoJsonReading {
  let document: unknown;
  let shapes: Shape[];
  try {
    // Trimming also removes a byte-order mark.
    document = JSON.parse(text.trim());
    shapes = polygonsIn(document);
  } catch {
    return { fault: text.trim() ? 'geojson_syntax' : 'required' };
  }
  const [shape, ...others] = shapes;
  if (!shape) return { fault: 'geojson' };
  if (others.length > 0) return { fault: 'geojson_several' };
  // Degrees of another datum look right but are not: VN-2000's lie about 200 m off.
  const crs = crsSchema.safeParse(document).data?.crs.properties.name;
  return crs === undefined || WGS_84.test(crs) ? readShape(shape) : { fault: 'geojson_projected' };
}
