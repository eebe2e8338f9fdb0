import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { deserialize, serialize } from 'node:v8';
import { gunzipSync, gzipSync } from 'node:zlib';
import { CityError } from '../cityError';
import type { Bbox } from '../geometry';
import { replaceFile } from '../replaceFile';
import type { Extract } from './extract';

/** The clipped extract, beside the map. Every later version must read it, so its shape never changes. */
export const SOURCE_FILE = 'city.source';

export interface KeptSource {
  sourceId: string;
  bbox: Bbox;
  extract: Extract;
}

export function hasKeptSource(dataDir: string): boolean {
  return existsSync(join(dataDir, SOURCE_FILE));
}

export function keepSource(dataDir: string, source: KeptSource): Promise<void> {
  return replaceFile(join(dataDir, SOURCE_FILE), [gzipSync(serialize(source), { level: 1 })]);
}

export async function readKeptSource(dataDir: string): Promise<KeptSource> {
  const path = join(dataDir, SOURCE_FILE);
  try {
    return deserialize(gunzipSync(await readFile(path))) as KeptSource;
  } catch (cause) {
    throw new CityError(`${path} is damaged. Load the extract again with "errand city <file or URL>".`, {
      cause,
    });
  }
}
