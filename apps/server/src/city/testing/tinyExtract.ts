import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { deflateSync } from 'node:zlib';
import { METRES_PER_DEGREE } from '@errand/core';
import { PbfWriter } from 'pbf';
import { onTestFinished } from 'vitest';
import { boxAround } from '../geometry';
import { importCity } from '../import/importCity';
import { openCity } from '../openCity';

type Tags = Record<string, string>;
type Spot = [eastM: number, northM: number];

/** Open country, far from the built-in landmarks. */
const ORIGIN = { lat: 11.5, lng: 107.5 };
const TINY_BBOX = boxAround(ORIGIN, 10_000);

/** The place that many metres east and north of the origin. */
export function at(eastM: number, northM: number) {
  const lngPerMetre = 1 / METRES_PER_DEGREE / Math.cos((ORIGIN.lat * Math.PI) / 180);
  return { lat: ORIGIN.lat + northM / METRES_PER_DEGREE, lng: ORIGIN.lng + eastM * lngPerMetre };
}

/** Draws a made-up town in metres and writes it as a real .osm.pbf. Ways that share a spot share a node. */
export class TinyExtract {
  private nodes = new Map<string, { id: number; spot: Spot; tags: Tags }>();
  private ways: { id: number; refs: number[]; tags: Tags }[] = [];
  private relations: { tags: Tags; members: [role: string, type: 'node' | 'way', id: number][] }[] = [];

  node(spot: Spot, tags: Tags = {}) {
    const node = this.nodes.get(String(spot)) ?? { id: this.nodes.size + 1, spot, tags: {} };
    this.nodes.set(String(spot), { ...node, tags: { ...node.tags, ...tags } });
    return node.id;
  }

  way(tags: Tags, ...spots: Spot[]) {
    return this.ways.push({ id: this.ways.length + 1, refs: spots.map((spot) => this.node(spot)), tags });
  }

  road(tags: Tags, ...spots: Spot[]) {
    return this.way({ highway: 'residential', ...tags }, ...spots);
  }

  block(tags: Tags, [west, south]: Spot, [east, north]: Spot) {
    return this.way(tags, [west, south], [east, south], [east, north], [west, north], [west, south]);
  }

  relation(tags: Tags, ...members: [role: string, type: 'node' | 'way', id: number][]) {
    this.relations.push({ tags, members });
  }

  toBytes() {
    const strings = [''];
    const stringId = (text: string) =>
      strings.includes(text) ? strings.indexOf(text) : strings.push(text) - 1;
    const deltas = (ids: number[]) => ids.map((id, index) => id - (ids[index - 1] ?? 0));
    const writeTags = (pbf: PbfWriter, tags: Tags) => {
      pbf.writePackedVarint(2, Object.keys(tags).map(stringId));
      pbf.writePackedVarint(3, Object.values(tags).map(stringId));
    };
    const nodes = [...this.nodes.values()].map(({ id, spot, tags }) =>
      message((pbf) => {
        pbf.writeSVarintField(1, id);
        writeTags(pbf, tags);
        pbf.writeSVarintField(8, Math.round(at(...spot).lat * 1e7));
        pbf.writeSVarintField(9, Math.round(at(...spot).lng * 1e7));
      }),
    );
    const ways = this.ways.map(({ id, refs, tags }) =>
      message((pbf) => {
        pbf.writeVarintField(1, id);
        writeTags(pbf, tags);
        pbf.writePackedSVarint(8, deltas(refs));
      }),
    );
    const relations = this.relations.map(({ tags, members }, index) =>
      message((pbf) => {
        pbf.writeVarintField(1, index + 1);
        writeTags(pbf, tags);
        pbf.writePackedVarint(
          8,
          members.map(([role]) => stringId(role)),
        );
        pbf.writePackedSVarint(9, deltas(members.map(([, , id]) => id)));
        pbf.writePackedVarint(
          10,
          members.map(([, type]) => (type === 'way' ? 1 : 0)),
        );
      }),
    );
    const dataBlock = (field: number, elements: Uint8Array[]) =>
      message((pbf) => {
        pbf.writeBytesField(
          1,
          message((table) => strings.forEach((text) => table.writeStringField(1, text))),
        );
        pbf.writeBytesField(
          2,
          message((group) => elements.forEach((bytes) => group.writeBytesField(field, bytes))),
        );
      });
    return Buffer.concat([
      framed(
        'OSMHeader',
        message((pbf) => pbf.writeStringField(4, 'OsmSchema-V0.6')),
      ),
      framed('OSMData', dataBlock(1, nodes)),
      framed('OSMData', dataBlock(3, ways)),
      framed('OSMData', dataBlock(4, relations)),
    ]);
  }

  /** The file, in a folder that goes when the test ends and can serve as its data folder. */
  async save() {
    const dataDir = await mkdtemp(join(tmpdir(), 'errand-city-'));
    onTestFinished(() => rm(dataDir, { recursive: true }));
    const source = join(dataDir, 'town.osm.pbf');
    await writeFile(source, this.toBytes());
    return { source, dataDir, bbox: TINY_BBOX };
  }

  async open() {
    const request = await this.save();
    await importCity(request);
    return openCity(request.dataDir);
  }
}

function message(write: (pbf: PbfWriter) => void) {
  const pbf = new PbfWriter();
  write(pbf);
  return pbf.finish();
}

function framed(type: string, block: Uint8Array) {
  const blob = message((pbf) => pbf.writeBytesField(3, deflateSync(block)));
  const header = message((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  return Buffer.concat([Buffer.from([0, 0, 0, header.length]), header, blob]);
}
