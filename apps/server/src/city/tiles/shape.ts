import type { PlaceRecord } from '../places/placeRecord';

/** Something drawn on the web map. Its layer and kind are the names that the app's map style refers to. */
export interface Shape {
  layer: 'water' | 'green' | 'building' | 'stream' | 'rail' | 'road' | 'label';
  kind?: 'major' | 'main' | 'street' | 'alley' | 'path' | 'district' | 'spot' | 'landmark';
  name?: string;
  /** The first tile zoom that holds it. */
  fromZoom: number;
  /** One point, one line, or the rings of an area. */
  parts: number[][];
}

/** The least prominence that earns a label, by tile zoom. */
const LABELLED_FROM: [prominence: number, zoom: number][] = [
  [0.9, 12],
  [0.7, 13],
  [0.6, 14],
  [0.45, 15],
  [0.25, 16],
];

export function placeLabels(places: PlaceRecord[]): Shape[] {
  return byProminence(places).flatMap((place) => {
    if (place.role === 'district') return place.address === '' ? [label(place, 'district', 9)] : [];
    const fromZoom = place.role === 'spot' && LABELLED_FROM.find(([least]) => place.prominence >= least)?.[1];
    return fromZoom ? [label(place, 'spot', fromZoom)] : [];
  });
}

/** On a map without streets the landmarks are all there is to steer by, so they show at every zoom. */
export function landmarkLabels(places: PlaceRecord[]): Shape[] {
  return byProminence(places).map((place) => label(place, 'landmark', 0));
}

/** Labels claim space in this order. */
function byProminence(places: PlaceRecord[]): PlaceRecord[] {
  return places.toSorted((a, b) => b.prominence - a.prominence);
}

function label({ name, lat, lng }: PlaceRecord, kind: Shape['kind'], fromZoom: number): Shape {
  return { layer: 'label', kind, name, fromZoom, parts: [[lng, lat]] };
}
