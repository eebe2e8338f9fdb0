import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { deserialize, serialize } from 'node:v8';
import { CityError } from './cityError';
import type { Bbox } from './geometry';
import type { Boundary } from './places/districts';
import type { PlaceRecord } from './places/placeRecord';
import type { Network } from './roads/network';
import type { Shape } from './tiles/shape';

/** The compiled map's name in the data folder. */
export const MAP_FILE = 'city.map';

/** Raise it whenever what is stored changes its shape or meaning. */
const SIGNATURE = 'errand-map 1';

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
  places: PlaceRecord[];
  boundaries: Boundary[];
  shapes: Shape[];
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

/** Nothing when there is no map, or one of another format. */
export async function readMapSummary(dataDir: string): Promise<MapSummary | undefined> {
  return (await readSections(dataDir))?.summary;
}

export async function readMap(dataDir: string): Promise<CityMap | undefined> {
  const path = join(dataDir, MAP_FILE);
  if (!existsSync(path)) return undefined;
  try {
    return deserialize((await readSections(dataDir))!.body) as CityMap;
  } catch (cause) {
    throw new CityError(
      `${path} is damaged, or from another version of Errand. Load the extract again with "errand city <file or URL>", or delete it.`,
      { cause },
    );
  }
}

async function readSections(dataDir: string): Promise<{ summary: MapSummary; body: Buffer } | undefined> {
  const path = join(dataDir, MAP_FILE);
  if (!existsSync(path)) return undefined;
  const bytes = await readFile(path);
  const summaryEnd = bytes.indexOf('\n', SIGNATURE.length + 1);
  if (summaryEnd < 0 || bytes.toString('utf8', 0, SIGNATURE.length + 1) !== `${SIGNATURE}\n`)
    return undefined;
  return {
    summary: JSON.parse(bytes.toString('utf8', SIGNATURE.length, summaryEnd)) as MapSummary,
    body: bytes.subarray(summaryEnd + 1),
  };
}
