import type { LatLng } from '@errand/core';

export type Tags = Partial<Record<string, string>>;

export interface OsmPoint extends LatLng {
  id: number;
  tags: Tags;
}

export interface OsmWay {
  id: number;
  tags: Tags;
  /** Node ids and their coordinates, in step. Nodes far outside the map are left out. */
  nodes: number[];
  line: number[];
}

export interface OsmRelation {
  tags: Tags;
  members: { type: string; ref: number; role: string }[];
}

/** The part of an OpenStreetMap file that lies in or beside the map. */
export interface Extract {
  points: OsmPoint[];
  ways: Map<number, OsmWay>;
  relations: OsmRelation[];
}
