import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { CityError } from '../cityError';
import { boxCovers, type Bbox } from '../geometry';
import { readMapSummary } from '../mapFile';

interface Source {
  /** Unknown when a server does not say. */
  totalBytes: number | undefined;
  bytes: AsyncIterable<Uint8Array>;
}

const isUrl = (source: string): boolean => /^https?:\/\//i.test(source);

/** A URL is taken never to change; a file changes with its size or its time. */
export async function identifySource(source: string): Promise<string> {
  // Hashed, since a URL may hold a password or a signature.
  if (isUrl(source)) return createHash('sha256').update(source).digest('hex');
  const { size, mtimeMs } = await statFile(source);
  return `${basename(source)} ${size} ${Math.round(mtimeMs)}`;
}

export async function openSource(source: string): Promise<Source> {
  if (!isUrl(source)) return { totalBytes: (await statFile(source)).size, bytes: createReadStream(source) };

  const response = await fetch(source).catch((error: Error) => {
    throw new CityError(`Could not download ${source}: ${((error.cause ?? error) as Error).message}.`);
  });
  if (!response.ok || !response.body) {
    await response.body?.cancel();
    throw new CityError(`Could not download ${source}: the server answered ${response.status}.`);
  }
  return {
    totalBytes: Number(response.headers.get('content-length')) || undefined,
    bytes: download(response.body),
  };
}

async function* download(body: AsyncIterable<Uint8Array>): AsyncIterable<Uint8Array> {
  try {
    yield* body;
  } catch (cause) {
    // The parser's own refusal is thrown in here too, as the pipeline ends.
    if (cause instanceof CityError) throw cause;
    throw new CityError('The download broke off before the end of the file. Try again.', { cause });
  }
}

async function statFile(path: string): Promise<{ size: number; mtimeMs: number }> {
  const stats = await stat(path).catch((error: NodeJS.ErrnoException) => {
    throw new CityError(error.code === 'ENOENT' ? `There is no file at ${path}.` : error.message);
  });
  if (stats.isDirectory()) throw new CityError(`${path} is a folder. Name the .osm.pbf file itself.`);
  return stats;
}

export interface ImportRequest {
  /** The path or URL of an OpenStreetMap .osm.pbf file. */
  source: string;
  dataDir: string;
  bbox: Bbox;
  /** `share` runs from 0 to 1 over the whole import. */
  onProgress?: (share: number, stage: string) => void;
}

/** Whether the data folder already holds this source, compiled for at least this box. */
export async function isImported({ source, dataDir, bbox }: ImportRequest): Promise<boolean> {
  const summary = await readMapSummary(dataDir);
  return summary?.sourceId === (await identifySource(source)) && boxCovers(summary.bbox, bbox);
}
