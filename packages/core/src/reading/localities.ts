import { foldText } from '../text';
import { LETTER, cut, loose, trimmed, words, type Part } from './parts';

/** Districts were abolished in July 2025, and people still write them. Each has its short forms. */
const NAMED_DISTRICTS = {
  'Quận Bình Thạnh': ['bt', 'bthanh', 'b thanh'],
  'Quận Gò Vấp': ['gv', 'gvap', 'g vap'],
  'Quận Phú Nhuận': ['pn', 'pnhuan', 'p nhuan'],
  'Quận Tân Bình': ['tb', 'tbinh', 't binh'],
  'Quận Tân Phú': ['tphu', 't phu'],
  'Quận Bình Tân': ['btan', 'b tan'],
  'Thủ Đức': ['td', 'tduc', 't duc'],
  'Huyện Bình Chánh': ['bc', 'bchanh'],
  'Huyện Hóc Môn': ['hm'],
  'Huyện Nhà Bè': ['nb'],
  'Huyện Củ Chi': [],
  'Huyện Cần Giờ': [],
} as const satisfies Record<string, string[]>;

export type District =
  keyof typeof NAMED_DISTRICTS | `Quận ${1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9 | 10 | 11 | 12}`;

const keyOf = (name: string): string => foldText(name).replace(/[. ]/g, '');
const SPELLINGS = Object.entries(NAMED_DISTRICTS).flatMap(([district, short]) =>
  [district.replace(/^(?:Quận|Huyện) /, ''), ...short].map((spelling) => ({ spelling, district })),
);
// Alone, TP is the city.
const BY_KEY = new Map([
  ...SPELLINGS.map(({ spelling, district }): [string, string] => [keyOf(spelling), district]),
  ['tp', 'Quận Tân Phú'],
]);
const NAMES = SPELLINGS.map(({ spelling }) =>
  loose(spelling.toLowerCase().replace('d', 'đ')).replace(' ', String.raw`\.? ?`),
).join('|');

const GAP = '[.: ]{0,2}';
const NUMBERED_DISTRICT = words(
  `(?:${loose('quận')}|district|dist|q)${GAP}0?(1[0-2]|[1-9])|${loose('quận nhất')}`,
);
const MARKED_DISTRICT = words(
  `(?:${loose('quận|huyện|thành phố')}|district|tp|q|h(?=[. ]))${GAP}(${NAMES})|q${GAP}(tp)|(${NAMES}) district`,
);
const BARE_DISTRICT = words(`(${NAMES})$`);
const NUMBERED_WARD = words(`(?:${loose('phường')}|ward|p|f)${GAP}0?([12]\\d|[1-9])`);
const NAMED_WARD = words(
  `((?:${loose('phường|xã|thị trấn')}|p)[.: ]+|tt\\.)([${LETTER}]{2,}(?: [${LETTER}]+){0,4}?(?: \\d)?)(?: (${NAMES}))?$`,
);
const ENGLISH_WARD = words(`^([${LETTER} ]+) ward$`);
const CITY = words(
  `(?:(?:${loose('thành phố')}|tp)${GAP})?(?:${loose('hồ chí minh|sài ?gòn')}|hcmc?|sg)(?: city)?(?: 7\\d{4,5})?(?: ${loose('việt ?nam')})?$|^(?:${loose('việt ?nam')}|vn|7\\d{4,5})$`,
);
const ENDS_IN_DISTRICT = new RegExp(` (?:${NAMES}) $`, 'iu');
const WARD_TITLES: Record<string, string> = { x: 'Xã', t: 'Thị trấn', p: 'Phường' };

const wordCount = (text: string): number => text.split(' ').filter(Boolean).length;

/** Numbered wards, and districts that are called so. They can stand anywhere. */
export function cutMarkedLocalities(whole: Part[]): Part[] {
  let parts = cut(whole, NUMBERED_DISTRICT, ({ groups: [number = '1'] }) => ({
    kind: 'district',
    text: `Quận ${number}`,
  }));
  parts = cut(parts, MARKED_DISTRICT, ({ groups }) => ({
    kind: 'district',
    text: BY_KEY.get(keyOf(groups.join('')))!,
  }));
  return cut(
    parts,
    NUMBERED_WARD,
    ({ before, groups: [number] }) =>
      // Đường F1 and Nguyễn Tri Phương are streets.
      !/(?:^| )(?:duong|tri) $/.test(foldText(before)) && { kind: 'ward', text: `Phường ${number}` },
  );
}

/** The city, a ward's name and a district's bare name, each of which ends a part. */
export function cutClosingLocalities(whole: Part[]): Part[] {
  const isLast = (text: string): boolean => /\d/.test(text) || ENDS_IN_DISTRICT.test(text);
  // "Ga Sài Gòn" and "Phường Sài Gòn" keep their endings.
  let parts = cut(whole, CITY, ({ text, before }) => {
    const isWard =
      /(?:^| )(?:phuong|p\.?) ?$/.test(foldText(before)) && !/ tri phuong $/.test(foldText(before));
    return !isWard && (before === '' || (isLast(before) && wordCount(before) > 1)) && { kind: 'city', text };
  });
  parts = cut(parts, NAMED_WARD, ({ text, before, groups: [title = '', name = '', district] }) => {
    // Without its accents the word may belong to a name: Nguyen Tri Phuong, Xa lo Ha Noi, Xa Loi Pagoda.
    const isPlain = /^(?:phuong|xa|p) $/i.test(title);
    const opensText = whole[0]?.text === text;
    const isInName =
      opensText ||
      (before !== '' && (wordCount(before) < 3 || /(?:^| )(?:tri|cu|cong|lien) $/.test(foldText(before))));
    if (
      (isPlain && (isInName || wordCount(name) < 2 || /^xa lo /.test(foldText(text)))) ||
      /(?:cư|công|liên|túc|tác|thị) $/i.test(before)
    )
      return undefined;
    const length = text.length - (district?.length ?? 0);
    return { kind: 'ward', text: `${WARD_TITLES[title[0]!.toLowerCase()]} ${name}`, length };
  });
  parts = cut(parts, ENGLISH_WARD, ({ groups: [name] }) => ({ kind: 'ward', text: `Phường ${name}` }));
  if (parts.some(({ kind }) => kind === 'district')) return parts;
  return cut(
    parts,
    BARE_DISTRICT,
    ({ text, before }) =>
      // "12 Tân Phú" and "đường Tân Phú" are streets.
      !/^(?:\S*\d\S*|(?:.* )?duong)$/.test(foldText(trimmed(before))) && {
        kind: 'district',
        text: BY_KEY.get(keyOf(text))!,
      },
  );
}
