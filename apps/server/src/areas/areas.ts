import type { ServiceArea } from '@errand/core';
import { LRUCache } from 'lru-cache';
import type { Reader, Transaction } from '../db/database';
import { prepared } from '../db/prepared';
import type { Tables } from '../db/tables';
import { randomToken } from '../secrets';
import { sketchAreas } from './sketches';

/** Its value in `meta` is new after every change to an area. */
export const AREAS_REVISION = 'areasRevision';

export function presentArea({ id, name, polygon, active }: Tables['areas']): ServiceArea {
  return { id, name, polygon: JSON.parse(polygon) as ServiceArea['polygon'], active: active === 1 };
}

export async function noteAreasChanged({ sql }: Transaction): Promise<void> {
  await sql.updateTable('meta').set({ value: randomToken() }).where('key', '=', AREAS_REVISION).execute();
}

const selectRevision = prepared((sql) =>
  sql.selectFrom('meta').select('value').where('key', '=', AREAS_REVISION),
);
const byRevision = new LRUCache<string, ServiceArea[]>({ max: 2 });
const sketches = new WeakMap<ServiceArea[], ServiceArea[]>();

/** As any process last changed them. They are parsed once for each change and then shared, so leave them as they are. */
export async function activeAreas(reader: Reader): Promise<ServiceArea[]> {
  const [revision] = await selectRevision(reader, {});
  const known = revision && byRevision.get(revision.value);
  if (known) return known;
  const rows = await reader.selectFrom('areas').selectAll().where('active', '=', 1).orderBy('id').execute();
  if (!revision) return rows.map(presentArea);
  // Of the requests that missed together, only the first parses.
  const areas = byRevision.get(revision.value) ?? rows.map(presentArea);
  byRevision.set(revision.value, areas);
  return areas;
}

export async function sketchedAreas(reader: Reader): Promise<ServiceArea[]> {
  const areas = await activeAreas(reader);
  const sketched = sketches.get(areas) ?? sketchAreas(areas);
  sketches.set(areas, sketched);
  return sketched;
}
