import { countGraphemes } from 'unicode-segmenter/grapheme';

export const LANGS = ['vi', 'en'] as const;
export type Lang = (typeof LANGS)[number];

/** Lower case without accents, for matching only. `ð` is a look-alike that map data and old keyboards use for `đ`. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[đð]/g, 'd');
}

/** The folded words that product search matches. */
export function wordsOf(text: string): string[] {
  return foldText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Characters as a person sees them. Hermes has no `Intl.Segmenter`. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

/** False for a NUL or half a surrogate pair, which a database cannot keep as typed. */
export function isStorableText(text: string): boolean {
  return !text.includes('\0') && !/[\ud800-\udfff]/u.test(text);
}

/** The English name where the reader wants English and there is one. */
export function nameIn(lang: Lang, named: { name: string; nameEn?: string }): string {
  return (lang === 'en' && named.nameEn) || named.name;
}

/** The words on the chips of the tags that Errand knows. Product search finds a tag by them too. */
export const TAG_LABELS: ReadonlyMap<string, Record<Lang, string>> = new Map([
  ['gift', { en: 'Gift', vi: 'Quà tặng' }],
  ['tea', { en: 'Tea', vi: 'Trà' }],
  ['flowers', { en: 'Flowers', vi: 'Hoa' }],
  ['cake', { en: 'Cake', vi: 'Bánh ngọt' }],
  ['coffee', { en: 'Coffee', vi: 'Cà phê' }],
  ['fruit', { en: 'Fruit', vi: 'Trái cây' }],
  ['sweets', { en: 'Sweets', vi: 'Bánh kẹo' }],
  ['drinks', { en: 'Drinks', vi: 'Đồ uống' }],
  ['bread', { en: 'Bread', vi: 'Bánh mì' }],
  ['pantry', { en: 'Pantry', vi: 'Thực phẩm' }],
  ['meat', { en: 'Meat', vi: 'Thịt' }],
  ['seafood', { en: 'Seafood', vi: 'Hải sản' }],
  ['vegetables', { en: 'Vegetables', vi: 'Rau củ' }],
  ['home', { en: 'Homeware', vi: 'Đồ gia dụng' }],
  ['plants', { en: 'Plants', vi: 'Cây cảnh' }],
  ['fashion', { en: 'Fashion', vi: 'Thời trang' }],
  ['stationery', { en: 'Stationery', vi: 'Văn phòng phẩm' }],
  ['toys', { en: 'Toys', vi: 'Đồ chơi' }],
  ['birthday', { en: 'Birthday', vi: 'Sinh nhật' }],
  ['thanks', { en: 'Thanks', vi: 'Cảm ơn' }],
  ['love', { en: 'Love', vi: 'Yêu thương' }],
  ['congratulations', { en: 'Congrats', vi: 'Chúc mừng' }],
  ['tet', { en: 'Tết', vi: 'Tết' }],
]);
