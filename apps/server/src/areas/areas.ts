import type { ServiceArea } from '@errand/core';
import type { Reader } from '../db/database';
import { prepared } from '../db/prepared';
import type { Tables } from '../db/tables';

export function presentArea({ id, name, polygon, active }: Tables['areas']): ServiceArea {
  return { id, name, polygon: JSON.parse(polygon) as ServiceArea['polygon'], active: active === 1 };
}

const selectActive = prepared((sql) =>
  sql.selectFrom('areas').selectAll().where('active', '=', 1).orderBy('id'),
);

export async function activeAreas(reader: Reader): Promise<ServiceArea[]> {
  return (await selectActive(reader, {})).map(presentArea);
}
