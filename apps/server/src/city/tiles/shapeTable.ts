import { boundsOf, indexBoxes } from '../geometry';
import { laidEndToEnd, offsetsOf } from '../lists';
import type { Shape } from './shape';

type Look = Omit<Shape, 'parts' | 'name'>;

/** Shapes as columns, which load at once and take a fraction of the memory of objects. */
export interface ShapeTable {
  looks: Look[];
  /** By shape. */
  look: Uint16Array;
  names: (string | undefined)[];
  firstPart: Uint32Array;
  /** By part: where it begins in `coordinates`. */
  firstCoordinate: Uint32Array;
  coordinates: Float64Array;
  /** A Flatbush index of the shapes. */
  index: ArrayBufferLike;
}

export function packShapes(shapes: Shape[]): ShapeTable {
  const looks = new Map<string, number>();
  const look = Uint16Array.from(shapes, ({ layer, kind, fromZoom }) => {
    const key = JSON.stringify({ layer, kind, fromZoom });
    return looks.get(key) ?? looks.set(key, looks.size).size - 1;
  });
  const parts = shapes.flatMap((shape) => shape.parts);
  return {
    looks: [...looks.keys()].map((key) => JSON.parse(key) as Look),
    look,
    names: shapes.map(({ name }) => name),
    firstPart: offsetsOf(shapes.map((shape) => shape.parts.length)),
    firstCoordinate: offsetsOf(parts.map((part) => part.length)),
    coordinates: laidEndToEnd(parts),
    index: indexBoxes(shapes.map((shape) => boundsOf(shape.parts))).data,
  };
}

export function lookOf(table: ShapeTable, shape: number): Look {
  return table.looks[table.look[shape]!]!;
}

export function partsOf(
  { firstPart, firstCoordinate, coordinates }: ShapeTable,
  shape: number,
): Float64Array[] {
  const parts: Float64Array[] = [];
  for (let part = firstPart[shape]!; part < firstPart[shape + 1]!; part++) {
    parts.push(coordinates.subarray(firstCoordinate[part], firstCoordinate[part + 1]));
  }
  return parts;
}
