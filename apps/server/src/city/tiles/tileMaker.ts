import { fromGeojsonVt } from '@maplibre/vt-pbf';
import Flatbush from 'flatbush';
import GeoJSONVT from 'geojson-vt';
import type { TileAddress } from '../../ports/city';
import { pointsOf, type Bbox } from '../geometry';
import { addTo } from '../lists';
import type { Shape } from './shape';
import { lookOf, partsOf, type ShapeTable } from './shapeTable';

const EXTENT = 4096;
/** In tile units. Wide roads and labels reach into the next tile. */
const BUFFER = 128;
const LINE_NAMES_FROM_ZOOM = 13;
const AREA_LAYERS = new Set<Shape['layer']>(['water', 'green', 'building']);

/** Cuts Mapbox vector tiles on demand, each from the few shapes that touch it. */
export function createTileMaker(shapes: ShapeTable): (address: TileAddress) => Uint8Array {
  const index = Flatbush.from(shapes.index);
  return (address) => {
    const { z, x, y } = address;
    const features = new Map<string, GeoJSON.Feature[]>();
    const touching = index.search(...tileBox(address), (shape) => lookOf(shapes, shape).fromZoom <= z);
    for (const shape of touching.sort((a, b) => a - b)) {
      addTo(features, lookOf(shapes, shape).layer, toFeature(shapes, shape, z));
    }
    const layers = [...features].flatMap(([layer, features]) => {
      // One zoom more than is asked for, because geojson-vt does not simplify its last.
      const options = { extent: EXTENT, buffer: BUFFER, maxZoom: z + 1, indexMaxZoom: 0, tolerance: 2 };
      const tile = new GeoJSONVT({ type: 'FeatureCollection', features }, options).getTile(z, x, y);
      return tile ? [[layer, tile]] : [];
    });
    return fromGeojsonVt(Object.fromEntries(layers), { version: 2, extent: EXTENT });
  };
}

function tileBox({ z, x, y }: TileAddress): Bbox {
  const margin = BUFFER / EXTENT;
  const lng = (column: number): number => (column / 2 ** z) * 360 - 180;
  const lat = (row: number): number =>
    (Math.atan(Math.sinh(Math.PI * (1 - (2 * row) / 2 ** z))) * 180) / Math.PI;
  return [lng(x - margin), lat(y + 1 + margin), lng(x + 1 + margin), lat(y - margin)];
}

function toFeature(shapes: ShapeTable, shape: number, zoom: number): GeoJSON.Feature {
  const { layer, kind } = lookOf(shapes, shape);
  const name = layer === 'label' || zoom >= LINE_NAMES_FROM_ZOOM ? shapes.names[shape] : undefined;
  const rings = partsOf(shapes, shape).map((line) => pointsOf(line).map(({ lat, lng }) => [lng, lat]));
  const geometry: GeoJSON.Geometry = AREA_LAYERS.has(layer)
    ? { type: 'Polygon', coordinates: rings }
    : layer === 'label'
      ? { type: 'Point', coordinates: rings[0]![0]! }
      : { type: 'LineString', coordinates: rings[0]! };
  return { type: 'Feature', geometry, properties: { ...(kind && { kind }), ...(name && { name }) } };
}
