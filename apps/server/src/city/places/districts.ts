import type { LatLng } from '@errand/core';
import { boundsOf, boxAround, indexBoxes, ringsHold } from '../geometry';
import { WARDS } from './wards';

export interface Boundary {
  level: 'ward' | 'district';
  name: string;
  rings: number[][];
}

export type Locality = Partial<Record<Boundary['level'], string>>;

export interface Address extends Locality {
  street: string;
}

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

const WARD_TITLE = /^(?:Phường|Xã|Thị trấn) /;
const DISTRICT_TITLE = /^(?:Quận|Huyện|Thành phố|Thị xã) /;

export const isWardName = (name: string): boolean => WARD_TITLE.test(name);

/** Without "Phường" or "Quận". */
export const untitled = (name: string): string => name.replace(WARD_TITLE, '').replace(DISTRICT_TITLE, '');

// Some boundaries are named without their title.
const KNOWN_DISTRICTS = new Set(WARDS.map(({ district }) => untitled(district)));
const isDistrictName = (name: string): boolean => DISTRICT_TITLE.test(name) || KNOWN_DISTRICTS.has(name);

/** The reverse of `formatAddress`. Only a place's address begins with a street. */
export function parseAddress(address: string, hasStreet: boolean): Address {
  const parts = address.split(', ');
  const last = parts.at(-1)!;
  const isDistrict = hasStreet ? isDistrictName(last) || isWardName(parts.at(-2) ?? '') : !isWardName(last);
  const district = isDistrict ? parts.pop() || undefined : undefined;
  const ward = isWardName(parts.at(-1) ?? '') ? parts.pop() : undefined;
  return { street: parts.join(', '), ward, district };
}
