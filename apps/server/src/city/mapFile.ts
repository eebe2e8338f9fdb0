import { createReadStream, existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { deserialize, serialize } from 'node:v8';
import { CityError } from './cityError';
import type { Bbox } from './geometry';
import type { Boundary } from './places/districts';
import type { WordTable } from './places/wordTable';
import type { Network } from './roads/network';
import type { ShapeTable } from './tiles/shapeTable';

/** The compiled map's name in the data folder. */
export const MAP_FILE = 'city.map';

/** Raise it whenever what is stored changes its shape or meaning, as it does with the search vocabulary. */
const SIGNATURE = 'errand-map 4';
const MAX_HEAD_BYTES = 4096;

export interface MapSummary {
  /** Tells one version of a source from another. */
  sourceId: string;
  /** What was asked for, and the part of it that has roads. */
  bbox: Bbox;
  covered: Bbox;
  roadKm: number;
  places: number;
}

export interface CityMap {
  network: Network;
  wordTable: WordTable;
  boundaries: Boundary[];
  shapes: ShapeTable;
}

/** A line of text, a line of JSON, and the map. It is renamed into place, so a reader sees the old or the new. */
export async function writeMap(dataDir: string, summary: MapSummary, map: CityMap): Promise<void> {
  await mkdir(dataDir, { recursive: true });
  const draft = join(dataDir, `${MAP_FILE}.${process.pid}.tmp`);
  try {
    await writeFile(draft, [`${SIGNATURE}\n${JSON.stringify(summary)}\n`, serialize(map)], { flush: true });
    await rename(draft, join(dataDir, MAP_FILE));
  } finally {
    await rm(draft, { force: true });
  }
}

export function hasMap(dataDir: string): boolean {
  return existsSync(join(dataDir, MAP_FILE));
}

/** Nothing when there is no map, or one of another format. */
export async function readMapSummary(dataDir: string): Promise<MapSummary | undefined> {
  const path = join(dataDir, MAP_FILE);
  if (!hasMap(dataDir)) return undefined;
  const [signature, summary, body] = (await text(createReadStream(path, { end: MAX_HEAD_BYTES }))).split(
    '\n',
  );
  return signature === SIGNATURE && body !== undefined ? (JSON.parse(summary!) as MapSummary) : undefined;
}

export async function readMap(dataDir: string): Promise<CityMap | undefined> {
  const path = join(dataDir, MAP_FILE);
  if (!hasMap(dataDir)) return undefined;
  const unreadable = `${path} is damaged, or from another version of Errand. Load the extract again with "errand city <file or URL>", or delete it.`;
  if (!(await readMapSummary(dataDir))) throw new CityError(unreadable);
  const bytes = await readFile(path);
  try {
    return deserialize(bytes.subarray(bytes.indexOf('\n', SIGNATURE.length + 1) + 1)) as CityMap;
  } catch (cause) {
    throw new CityError(unreadable, { cause });
  }
}
