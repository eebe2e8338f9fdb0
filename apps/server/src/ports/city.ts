import type { LatLng, Place, PlaceSearch, Route } from '@errand/core';

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

export interface Roads {
  route(from: LatLng, to: LatLng): Route;
  /** The `distanceM` of the route between every two points, as `[from][to]`. Far quicker than asking for each. */
  distances(points: LatLng[]): number[][];
}

/** What the server knows of the city's ground. Every answer comes from memory. */
export interface City extends Roads {
  /** False until an extract is loaded: routes are then straight lines, and places a list of landmarks. */
  hasStreets: boolean;
  /** Beyond this outline, routes are straight lines although there are streets. */
  reach?: [lat: number, lng: number][];
  /** Reads a typed or pasted text, and finds its address. Best first. Without `near`, nearness is measured from the city's centre. */
  searchPlaces(text: string, near?: LatLng): Omit<PlaceSearch, 'nextCursor'>;
  /** A readable name and address for a pin, at the pin's own position. */
  reverse(at: LatLng): Place;
  /** A Mapbox vector tile of the web map. */
  tile(address: TileAddress): Uint8Array;
}

/** The city as routes see it. Its answers may come from another thread, so no transaction may wait for one. */
export type CityService = {
  [Name in keyof City]: City[Name] extends (...question: infer Question) => infer Answer
    ? (...question: Question) => Answer | Promise<Answer>
    : City[Name];
};
