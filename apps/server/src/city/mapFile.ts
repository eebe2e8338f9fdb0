import { createReadStream, existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { deserialize, serialize } from 'node:v8';
import { CityError } from './cityError';
import type { Bbox } from './geometry';
import type { Boundary } from './places/districts';
import { streetKey } from './places/vocabulary';
import type { WordTable } from './places/wordTable';
import { replaceFile } from './replaceFile';
import type { Network } from './roads/network';
import type { ShapeTable } from './tiles/shapeTable';

/** The compiled map's name in the data folder. */
export const MAP_FILE = 'city.map';

/** Raise it whenever what is stored changes its shape or meaning, as it does with the search vocabulary. */
const SIGNATURE = 'errand-map 5';
/** Maps of this format have no source beside them to compile again, so they are still read. */
const SOURCELESS_SIGNATURE = 'errand-map 4';
const MAX_HEAD_BYTES = 4096;

export interface MapSummary {
  /** Tells one version of a source from another. */
  sourceId: string;
  /** What was asked for, and the part of it that has roads. */
  bbox: Bbox;
  covered: Bbox;
  roadKm: number;
  places: number;
  /** It is in the older format, which holds fewer house numbers. */
  isSourceless?: boolean;
}

/** All of a map but its roads. */
export interface Ground {
  wordTable: WordTable;
  boundaries: Boundary[];
  shapes: ShapeTable;
}

export interface CityMap {
  network: Network;
  /** It takes far longer to unpack than the roads, and routing has no use for it. */
  unpackGround(): Ground;
}

/** A line of text, a line of JSON, and the map. */
export function writeMap(
  dataDir: string,
  summary: MapSummary,
  network: Network,
  ground: Ground,
): Promise<void> {
  const body = serialize({ network, ground: serialize(ground) });
  return replaceFile(join(dataDir, MAP_FILE), [`${SIGNATURE}\n${JSON.stringify(summary)}\n`, body]);
}

export function hasMap(dataDir: string): boolean {
  return existsSync(join(dataDir, MAP_FILE));
}

/** Nothing when there is no map, or one that cannot be read. */
export async function readMapSummary(dataDir: string): Promise<MapSummary | undefined> {
  if (!hasMap(dataDir)) return undefined;
  const head = await text(createReadStream(join(dataDir, MAP_FILE), { end: MAX_HEAD_BYTES }));
  const [signature, line, body] = head.split('\n');
  if (body === undefined || (signature !== SIGNATURE && signature !== SOURCELESS_SIGNATURE)) return undefined;
  return { ...(JSON.parse(line!) as MapSummary), isSourceless: signature === SOURCELESS_SIGNATURE };
}

export async function readMap(dataDir: string): Promise<CityMap | undefined> {
  const path = join(dataDir, MAP_FILE);
  if (!hasMap(dataDir)) return undefined;
  const unreadable = `${path} is damaged, or from another version of Errand. Load the extract again with "errand city <file or URL>", or delete it.`;
  const unpack = (bytes: Uint8Array): unknown => {
    try {
      return deserialize(bytes);
    } catch (cause) {
      throw new CityError(unreadable, { cause });
    }
  };
  const summary = await readMapSummary(dataDir);
  if (!summary) throw new CityError(unreadable);
  const bytes = await readFile(path);
  const body = unpack(bytes.subarray(bytes.indexOf('\n', bytes.indexOf('\n') + 1) + 1));
  if (summary.isSourceless) {
    const { network, ...ground } = body as Ground & { network: Network };
    return { network, unpackGround: () => withMouthsMarked(ground) };
  }
  const { network, ground } = body as { network: Network; ground: Uint8Array };
  return { network, unpackGround: () => unpack(ground) as Ground };
}

/** The older format does not tell an alley's mouth from a door, and only a door is exact. */
function withMouthsMarked(ground: Ground): Ground {
  const records = ground.wordTable.places.map(({ record }) => record);
  const alleys = new Set(
    records.flatMap(({ role, name }) =>
      role === 'alley' ? streetKey(name).replace(/^\S+ (\S+) (?:duong )?/, '$1 ') : [],
    ),
  );
  for (const { name, houses = [] } of records) {
    for (const house of houses)
      house.isMouth = alleys.has(streetKey(`${house.number} ${name.replace(/^Đường /, '')}`));
  }
  return ground;
}
