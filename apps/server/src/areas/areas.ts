import type { ServiceArea } from '@errand/core';
import type { Reader } from '../db/database';
import type { Tables } from '../db/tables';

export function presentArea({ id, name, polygon, active }: Tables['areas']): ServiceArea {
  return { id, name, polygon: JSON.parse(polygon) as ServiceArea['polygon'], active: active === 1 };
}

export async function activeAreas(reader: Reader): Promise<ServiceArea[]> {
  const rows = await reader.selectFrom('areas').selectAll().where('active', '=', 1).orderBy('id').execute();
  return rows.map(presentArea);
}
