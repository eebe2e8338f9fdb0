import { nameKey } from '../places/vocabulary';
import type { Tags } from './extract';

type Kind = [words: string, prominence: number];

/** The first tag that matches decides. A bare key stands for any of its values. */
const KINDS: [tag: string, ...Kind][] = [
  ['aeroway=aerodrome', 'sân bay', 0.8],
  ['aeroway=terminal', 'sân bay ga', 0.65],
  ['amenity=marketplace', 'chợ', 0.6],
  ['amenity=hospital', 'bệnh viện', 0.6],
  ['amenity=university', 'trường đại học', 0.55],
  ['amenity=college', 'trường cao đẳng', 0.45],
  ['amenity=bus_station', 'bến xe', 0.5],
  ['railway=station', 'ga', 0.4],
  ['shop=mall', 'trung tâm thương mại', 0.6],
  ['shop=department_store', 'trung tâm thương mại', 0.5],
  ['shop=supermarket', 'siêu thị', 0.45],
  ['tourism=museum', 'bảo tàng', 0.55],
  ['tourism=theme_park', 'công viên khu du lịch', 0.55],
  ['tourism=zoo', 'sở thú', 0.55],
  ['leisure=stadium', 'sân vận động', 0.5],
  ['leisure=park', 'công viên', 0.45],
  ['amenity=theatre', 'nhà hát', 0.45],
  ['religion=christian', 'nhà thờ', 0.45],
  ['religion=buddhist', 'chùa', 0.45],
  ['amenity=place_of_worship', '', 0.4],
  ['amenity=townhall', 'ubnd', 0.45],
  ['amenity=post_office', 'bưu điện', 0.4],
  ['amenity=library', 'thư viện', 0.4],
  ['amenity=ferry_terminal', 'bến phà', 0.4],
  ['amenity=school', 'trường', 0.35],
  ['amenity=cinema', 'rạp phim cinema', 0.35],
  ['tourism=attraction', '', 0.5],
  ['tourism=hotel', 'khách sạn', 0.35],
  ['building=apartments', 'chung cư', 0.3],
  ['amenity=restaurant', 'nhà hàng quán', 0.25],
  ['amenity=cafe', 'cà phê quán', 0.25],
  ['amenity=bank', 'ngân hàng', 0.25],
  ['amenity=pharmacy', 'nhà thuốc', 0.25],
  ['amenity=fuel', 'cây xăng', 0.2],
  ['amenity=atm', 'atm', 0.1],
  ['amenity=parking', 'bãi xe', 0.1],
  ['shop=books', 'nhà sách', 0.25],
  ['shop=florist', 'tiệm hoa', 0.25],
  ['shop=bakery', 'tiệm bánh', 0.25],
  ['shop', 'cửa hàng tiệm', 0.2],
  ['historic', '', 0.35],
  ['place', '', 0.4],
  ['landuse', '', 0.3],
  ['leisure', '', 0.3],
  ['amenity', '', 0.25],
  ['office', '', 0.25],
  ['building', 'tòa nhà', 0.3],
];
const KIND_TAGS = KINDS.map(([tag]) => tag.split('='));
const OTHER: Kind = ['', 0.2];

/** What a place is, and how prominent: by its kind, its size, and how much the world has written about it. */
export function classify(name: string, tags: Tags, areaM2: number): { kind: string; prominence: number } {
  const match =
    KINDS[KIND_TAGS.findIndex(([key, value]) => (value ? tags[key!] === value : tags[key!] !== undefined))];
  const [kind, base] = match ? [match[1], match[2]] : OTHER;
  // "Chợ" or "B" alone is a note by the mapper, not a name.
  if (name.length < 3 || nameKey(name) === nameKey(kind)) return { kind, prominence: 0.05 };
  const size = Math.min(0.15, Math.max(0, 0.06 * Math.log10(areaM2 / 500)));
  const translations = Object.keys(tags).filter((key) => key.startsWith('name:')).length;
  const fame = (tags.wikidata || tags.wikipedia ? 0.15 : 0) + Math.min(0.12, 0.03 * translations);
  return { kind, prominence: Math.min(1, base + size + fame) };
}

export function isBusStop(tags: Tags): boolean {
  return tags.highway === 'bus_stop' || ['platform', 'stop_position'].includes(tags.public_transport ?? '');
}
