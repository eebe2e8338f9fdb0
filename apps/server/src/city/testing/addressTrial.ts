import { flatDistanceM, foldText, type LatLng } from '@errand/core';
import fc from 'fast-check';
import type { City } from '../../ports/city';
import { boundsOf } from '../geometry';
import { compileBoundaries } from '../import/compilePlaces';
import type { Extract } from '../import/extract';
import { outlinesOf } from '../import/outlines';
import { indexBoundaries } from '../places/districts';

interface Address extends LatLng {
  number: string;
  street: string;
  ward: string;
  district: string;
}

const SAMPLE = 200;
const listed = (...parts: string[]) => parts.filter(Boolean).join(', ');
const short = (name: string) =>
  name
    .replace(/^(?:Phường|Quận) (?=\d)/, (title) => title[0]!)
    .replace(/^(?:Phường|Quận) /, (title) => `${title[0]}.`)
    .replace(/(?<=Q\.)(?:Bình Thạnh|Gò Vấp|Phú Nhuận|Tân Bình)/, (words) => words.replace(/[^A-Z]/g, ''));

/** Model-written. Only three of them name the district, which a street of a common name needs. */
export const WAYS: Record<string, (address: Address) => string> = {
  bare: ({ number, street }) => `${number} ${street}`,
  floor: ({ number, street }) => `Lầu 3, ${number} ${street}`,
  remark: ({ number, street }) => `${number} ${street} (gọi trước khi giao)`,
  phone: ({ number, street }) => `${number} ${street} 0905 550 142`,
  name: ({ number, street }) => `Chị Mai 0905550142 ${number} ${street}, thu 350k`,
  labels: ({ number, street }) => `Người nhận: Tuấn\nSĐT: 0905.550.142\nĐịa chỉ: Số ${number}, ${street}`,
  ward: ({ number, street, ward, district }) => listed(`${number} ${street}`, ward, district),
  city: ({ number, street, district }) => listed(`${number} ${street}`, district, 'TP. Hồ Chí Minh'),
  abbreviations: ({ number, street, ward, district }) =>
    `${number} ${street.replace(/^Nguyễn /, 'Ng. ')} ${short(ward)} ${short(district)} tphcm`,
  'no accents': ({ number, street }) => foldText(`${number} ${street}`),
};

/** Every tagged address whose number is a number, and whose street is a name alone. */
function addressesIn(extract: Extract): Address[] {
  const outlines = outlinesOf(extract);
  const localityAt = indexBoundaries(compileBoundaries(outlines));
  const buildings = outlines.map(({ tags, rings }) => {
    const [west, south, east, north] = boundsOf(rings);
    return { tags, lat: (south + north) / 2, lng: (west + east) / 2 };
  });
  return [...extract.points, ...buildings].flatMap(({ tags, lat, lng }) => {
    const { 'addr:housenumber': number = '', 'addr:street': street = '' } = tags;
    if (!/^[a-z]?\d[\da-z/-]*(?: bis)?$/i.test(number) || !/^\p{L}[^,]+$/u.test(street)) return [];
    const { ward = '', district = '' } = localityAt({ lat, lng });
    return [{ number, street, ward, district, lat, lng }];
  });
}

/** Searches for a random sample of the extract's addresses in each way, and lists the texts that went wrong. */
export function tryAddresses(city: City, extract: Extract, seed: number) {
  const all = addressesIn(extract);
  const picks = fc.uniqueArray(fc.noBias(fc.nat(all.length - 1)), { minLength: SAMPLE, maxLength: SAMPLE });
  const sample = fc.sample(picks, { seed, numRuns: 1 })[0]!.map((index) => all[index]!);
  const lineOf = ({ number, street }: Address) => foldText(`${number} ${street}`).replace(' duong ', ' ');

  return Object.entries(WAYS).map(([way, write]) => {
    const result = { way, missed: [] as string[], numberLost: [] as string[], falselyExact: [] as string[] };
    for (const address of sample) {
      const text = write(address);
      const { items, asTyped } = city.searchPlaces(text);
      const [first] = items;
      if (!first || flatDistanceM(first, address) > 100) result.missed.push(text);
      if (!(first ?? asTyped)?.name.toLowerCase().includes(address.number.toLowerCase()))
        result.numberLost.push(text);
      if (first?.precision !== 'exact') continue;
      const isThere = (other: Address) =>
        flatDistanceM(first, other) <= 300 && lineOf(other) === lineOf(address);
      if (!all.some(isThere)) result.falselyExact.push(text);
    }
    return result;
  });
}
