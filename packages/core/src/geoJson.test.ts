import { describe, expect, test } from 'vitest';
import { CITY_CENTRE, isInsidePolygon } from './geo';
import { readGeoJson } from './geoJson';
import { LIMITS } from './limits';

const ring = [
  [106.65, 10.74],
  [106.72, 10.74],
  [106.72, 10.82],
  [106.65, 10.82],
  [106.65, 10.74],
];
const corners = [
  [10.74, 106.65],
  [10.74, 106.72],
  [10.82, 106.72],
  [10.82, 106.65],
];

const polygon = (...rings) => ({ type: 'Polygon', coordinates: rings });
const feature = (geometry, properties = {}) => ({ type: 'Feature', properties, geometry });
const collection = (...features) => ({ type: 'FeatureCollection', features });
const inCrs = (name, document) => ({ ...document, crs: { type: 'name', properties: { name } } });
const read = (document) => readGeoJson(JSON.stringify(document));
const circle = (count) =>
  Array.from({ length: count }, (_, step) => (step / count) * 2 * Math.PI).map((turn) => [
    106.7 + Math.cos(turn) / 10,
    10.8 + Math.sin(turn) / 10,
  ]);

describe('one polygon is read from', () => {
  test.each([
    ['a bare geometry', polygon(ring)],
    ['a feature', feature(polygon(ring))],
    ['a feature without properties', feature(polygon(ring), null)],
    ['a feature whose name is null', feature(polygon(ring), { name: null })],
    ['a collection, as geojson.io saves it', collection({ ...feature(polygon(ring)), id: 0 })],
    ['a geometry collection', { type: 'GeometryCollection', geometries: [polygon(ring)] }],
    [
      'a collection that also has a marker and an empty feature',
      collection(feature({ type: 'Point', coordinates: ring[0] }), feature(null), feature(polygon(ring))),
    ],
    ['positions with a height', polygon(ring.map((position) => [...position, 12.5]))],
    ['a ring left open', polygon(ring.slice(0, -1))],
    ['a ring with corners clicked twice', polygon(ring.flatMap((position) => [position, position]))],
    ['positions with 15 decimals', polygon(ring.map(([lng, lat]) => [lng + 1e-12, lat - 1e-12]))],
    ['EPSG:4326', inCrs('urn:ogc:def:crs:EPSG::4326', polygon(ring))],
  ])('%s', (_name, document) => {
    expect(read(document)).toEqual({ polygon: corners });
  });

  test('a QGIS layer with a byte-order mark and Windows line ends, with its name', () => {
    const layer = inCrs(
      'urn:ogc:def:crs:OGC:1.3:CRS84',
      collection(feature({ type: 'MultiPolygon', coordinates: [[ring]] }, { fid: 1, name: 'Quận 1' })),
    );
    const reading = readGeoJson(`\ufeff${JSON.stringify(layer, null, 2).replaceAll('\n', '\r\n')}\r\n`);
    expect(reading).toEqual({ polygon: corners, name: 'Quận 1' });
    expect(isInsidePolygon(CITY_CENTRE, reading.polygon)).toBe(true);
  });

  test('the longest outline allowed', () => {
    expect(read(polygon(circle(LIMITS.areaCorners))).polygon).toHaveLength(LIMITS.areaCorners);
  });
});

describe('the cause is named for', () => {
  test.each([
    ['latitude first', polygon(ring.map(([lng, lat]) => [lat, lng])), 'geojson_swapped'],
    ['metres', polygon(ring.map(([lng, lat]) => [lng * 111_000, lat * 111_000])), 'geojson_projected'],
    ['degrees of VN-2000', inCrs('urn:ogc:def:crs:EPSG::4756', polygon(ring)), 'geojson_projected'],
    ['two features', collection(feature(polygon(ring)), feature(polygon(ring))), 'geojson_several'],
    ['two parts', { type: 'MultiPolygon', coordinates: [[ring], [ring]] }, 'geojson_several'],
    ['a hole', polygon(ring, ring), 'geojson_holes'],
    ['one corner too many', polygon(circle(LIMITS.areaCorners + 1)), 'geojson_corners'],
    ['a line', { type: 'LineString', coordinates: ring }, 'geojson'],
    ['two corners', polygon([ring[0], ring[1], ring[0]]), 'geojson'],
    ['an empty collection', collection(), 'geojson'],
    ['an empty polygon', polygon(), 'geojson'],
    ['a missing number', polygon([...ring, [106.7]]), 'geojson_numbers'],
    ['numbers in quotes', polygon(ring.map((position) => position.map(String))), 'geojson_numbers'],
    ['other JSON', [1, 2], 'geojson'],
  ])('%s', (_name, document, fault) => {
    expect(read(document)).toEqual({ fault });
  });

  test.each([
    ['  ', 'required'],
    ['<kml></kml>', 'geojson_syntax'],
    ['{"type": "Polygon", "coordinates": [[[106.6', 'geojson_syntax'],
  ])('text that is not JSON: %j', (text, fault) => {
    expect(readGeoJson(text)).toEqual({ fault });
  });
});
