import { CityError } from '../cityError';
import { boundsOf } from '../geometry';
import { writeMap, type MapSummary } from '../mapFile';
import { buildWordTable } from '../places/wordTable';
import { placeLabels } from '../tiles/shape';
import { packShapes } from '../tiles/shapeTable';
import { compileNetwork } from './compileNetwork';
import { compileBoundaries, compilePlaces } from './compilePlaces';
import { compileShapes } from './compileShapes';
import { keepSource, readKeptSource, type KeptSource } from './keptSource';
import { outlinesOf } from './outlines';
import { readExtract } from './readExtract';
import { connectedLinks, roadLinks } from './roadLinks';
import { identifySource, openSource, type ImportRequest } from './source';

const READING_SHARE = 0.6;

type Target = Pick<ImportRequest, 'dataDir' | 'onProgress'>;

/** Compiles an extract into the data folder. A failure is a `CityError`, and leaves the previous map in place. */
export async function importCity({ source, dataDir, bbox, onProgress }: ImportRequest): Promise<MapSummary> {
  const sourceId = await identifySource(source);
  const { bytes, totalBytes = Infinity } = await openSource(source);
  async function* reported(): AsyncIterable<Uint8Array> {
    let readBytes = 0;
    for await (const chunk of bytes) {
      readBytes += chunk.length;
      onProgress?.(
        READING_SHARE * Math.min(1, readBytes / totalBytes),
        `Reading, ${(readBytes / 1e6).toFixed(1)} MB`,
      );
      yield chunk;
    }
  }
  const kept = { sourceId, bbox, extract: await readExtract(reported(), bbox) };
  return compile(kept, { dataDir, onProgress });
}

/** Compiles the map again from the source that is kept beside it. */
export async function recompileCity(target: Target): Promise<MapSummary> {
  return compile(await readKeptSource(target.dataDir), target);
}

async function compile(kept: KeptSource, { dataDir, onProgress }: Target): Promise<MapSummary> {
  const { sourceId, bbox, extract } = kept;
  onProgress?.(READING_SHARE, 'Joining roads');
  const links = connectedLinks(roadLinks(extract, bbox));
  if (links.length === 0) {
    const box = bbox.map((degrees) => degrees.toFixed(3)).join(',');
    throw new CityError(
      `The file has no roads inside ${box} (west,south,east,north). Use an extract that covers the service area, or another --bbox.`,
    );
  }
  const network = compileNetwork(links, extract.relations);

  onProgress?.(0.75, 'Indexing places');
  const outlines = outlinesOf(extract);
  const boundaries = compileBoundaries(outlines);
  const places = compilePlaces(extract, outlines, boundaries, bbox);
  const wordTable = buildWordTable(places);

  onProgress?.(0.9, 'Drawing the map');
  const shapes = packShapes([
    ...compileShapes([...extract.ways.values()], outlines, bbox),
    ...placeLabels(places),
  ]);
  const roadKm = Math.round(network.lengthM.reduce((sum, metres) => sum + metres) / 1000);
  const summary = { sourceId, bbox, covered: boundsOf([network.points]), roadKm, places: places.length };
  await keepSource(dataDir, kept);
  await writeMap(dataDir, summary, network, { wordTable, boundaries, shapes });
  onProgress?.(1, 'Done');
  return summary;
}
