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
