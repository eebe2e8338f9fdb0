import type { LatLng } from '@errand/core';
import { boundsOf, boxAround, indexBoxes, ringsHold } from '../geometry';

export interface Boundary {
  level: 'ward' | 'district';
  name: string;
  rings: number[][];
}

export type Locality = Partial<Record<Boundary['level'], string>>;

export function indexBoundaries(boundaries: Boundary[]): (at: LatLng) => Locality {
  const index = indexBoxes(boundaries.map(({ rings }) => boundsOf(rings)));
  return (at) => {
    const locality: Locality = {};
    for (const position of index.search(...boxAround(at, 0))) {
      const { level, name, rings } = boundaries[position]!;
      if (!locality[level] && ringsHold(rings, at)) locality[level] = name;
    }
    return locality;
  };
}

/** "12 Lê Lợi, Phường Bến Nghé, Quận 1", with whichever parts are known. */
export function formatAddress({ ward, district }: Locality, street?: string): string {
  return [street, ward, district].filter(Boolean).join(', ');
}
