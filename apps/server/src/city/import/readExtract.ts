import type { TransformCallback } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';
import { CityError } from '../cityError';
import { boxHolds, widen, type Bbox } from '../geometry';
import type { Extract, OsmRelation, OsmWay, Tags } from './extract';

/** Rivers and district borders that cross the map's edge keep their shape this far beyond it. */
const MARGIN_M = 5000;
/** Every file opens with a length, two framing bytes and this word. */
const SIGNATURE = { offset: 6, text: 'OSMHeader' };

type Element = { id: number; tags?: Tags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: OsmRelation['members'] }
  | { type: undefined }
);

const notAnExtract = (): CityError =>
  new CityError(
    'This is not an OpenStreetMap .osm.pbf file. XML, zip archives and web pages cannot be read.',
  );

/** The parser throws from its stream hooks, where nobody could catch it, and would buffer a wrong file whole. */
class ExtractParser extends OSMTransform {
  private opening = Buffer.alloc(0);

  private get hasOpening(): boolean {
    return this.opening.length === SIGNATURE.offset + SIGNATURE.text.length;
  }

  override _transform(chunk: Buffer, encoding: BufferEncoding, done: TransformCallback): void {
    if (!this.hasOpening) {
      const wanted = SIGNATURE.offset + SIGNATURE.text.length;
      this.opening = Buffer.concat([this.opening, chunk]).subarray(0, wanted);
      if (this.hasOpening && this.opening.toString('latin1', SIGNATURE.offset) !== SIGNATURE.text) {
        return done(notAnExtract());
      }
    }
    try {
      super._transform(chunk, encoding, done);
    } catch (cause) {
      done(new CityError(`The file is damaged (${(cause as Error).message}). Download it again.`, { cause }));
    }
  }

  override _flush(done: TransformCallback): void {
    if (!this.hasOpening) return done(notAnExtract());
    try {
      super._flush(done);
    } catch (cause) {
      done(
        new CityError('The file is truncated: it ends in the middle of a block. Download it again.', {
          cause,
        }),
      );
    }
  }
}

/** Reads the file once, keeping only what is near the box, so its size does not matter. */
export async function readExtract(bytes: AsyncIterable<Uint8Array>, bbox: Bbox): Promise<Extract> {
  const kept = widen(bbox, MARGIN_M);
  const extract: Extract = { points: [], ways: new Map(), relations: [] };
  const offsets = new Map<number, number>();
  const coordinates: number[] = [];

  function take(element: Element): void {
    const { id, tags } = element;
    if (element.type === 'node') {
      const at = { lat: element.lat, lng: element.lon };
      if (!boxHolds(kept, at)) return;
      offsets.set(id, coordinates.push(at.lng, at.lat) - 2);
      if (tags && boxHolds(bbox, at)) extract.points.push({ id, tags, lat: at.lat, lng: at.lng });
    } else if (element.type === 'way') {
      const way: OsmWay = { id, tags: tags ?? {}, nodes: [], line: [] };
      for (const node of element.refs) {
        const offset = offsets.get(node);
        if (offset === undefined) continue;
        way.nodes.push(node);
        way.line.push(coordinates[offset]!, coordinates[offset + 1]!);
      }
      if (way.nodes.length > 1) extract.ways.set(id, way);
    } else if (element.type === 'relation' && tags) {
      const { members } = element;
      if (members.some(({ type, ref }) => type === 'way' && extract.ways.has(ref))) {
        extract.relations.push({ tags, members });
      }
    }
  }

  await pipeline(bytes, new ExtractParser({ withTags: true }), async (blocks: AsyncIterable<Element[]>) => {
    for await (const block of blocks) block.forEach(take);
  });
  return extract;
}
