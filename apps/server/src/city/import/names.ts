import type { Tags } from './extract';

const OTHER_NAME = /^(?:name:(?:vi|en)|(?:alt|short|official|old|int|loc)_name(?::(?:vi|en))?)$/;
const OTHER_SCRIPT = /[^\P{L}\p{Script=Latin}]/u;
const MAX_NAME_LENGTH = 120;

/** Composed, on one line, and with a true Đ in place of its Icelandic look-alike. */
export function cleanName(name: string): string {
  return name
    .normalize('NFC')
    .replaceAll('Ð', 'Đ')
    .replaceAll('ð', 'đ')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .slice(0, MAX_NAME_LENGTH);
}

/** Vietnamese with its accents first. A name in another script is no use to a courier, and on a street it is a tourist's note. */
export function nameOf(tags: Tags): string | undefined {
  const names = [tags['name:vi'], tags.name, tags['name:en']].filter((name) => name !== undefined);
  const latin = names.filter((name) => !OTHER_SCRIPT.test(name));
  const name =
    latin.find((text) => /\P{ASCII}/u.test(text)) ??
    latin[0] ??
    (tags.highway ? undefined : names.find((text) => /\p{Script=Latin}/u.test(text)));
  return name === undefined ? undefined : cleanName(name) || undefined;
}

/** Every name but the one shown. "Dinh Độc Lập (Independence Palace)" is also each of its halves. */
export function aliasesOf(tags: Tags): string[] {
  const stated = Object.entries(tags).flatMap(([key, value]) =>
    key === 'name' || OTHER_NAME.test(key) ? value!.split(';') : [],
  );
  const halves = stated.flatMap((name) => /^(.{4,}?)\s*\((.{3,})\)$/.exec(name)?.slice(1) ?? []);
  const shown = nameOf(tags);
  return [...new Set([...stated, ...halves].map(cleanName))].filter((name) => name && name !== shown);
}

/** Streets are called by their names alone, except those named by a number: Lê Lợi, but Đường 3 Tháng 2. */
export function streetName(name: string): string {
  if (/^\d\w*(?:\/\d+| tháng \d+)?$/i.test(name)) return `Đường ${name}`;
  if (/^số \d\w*$/i.test(name)) return `Đường s${name.slice(1)}`;
  return name.replace(/^Đường (?!(?:số|sắt|hầm|nội|vào|dẫn|cao tốc) )(?=\p{L}+ \p{L})/iu, '');
}
