import { foldText } from '../text';

/** A stretch of the text. It is `unread` until a rule has said what it is. */
export interface Part {
  kind:
    'unread' | 'position' | 'phone' | 'amount' | 'name' | 'aside' | 'remark' | 'ward' | 'district' | 'city';
  text: string;
}

/** Lets each accented letter of a pattern be typed plain: "quận" matches "quan", but not "quán". */
export function loose(pattern: string): string {
  return pattern.replace(/\P{ASCII}/gu, (letter) => `[${letter}${foldText(letter)}]`);
}

/** Lower case letters only: patterns ignore case, and large classes are slow to compile that way. */
export const LETTER = 'a-zà-ỹ';

/** Finds the pattern as whole words. The character before it is captured, as older Safari cannot look behind. */
export function words(pattern: string): RegExp {
  return new RegExp(`(^|[^${LETTER}\\d/+])(${pattern})(?![${LETTER}\\d/])`, 'giu');
}

export interface Found {
  text: string;
  /** The pattern's own groups. */
  groups: (string | undefined)[];
  before: string;
  after: string;
}

/** What a match is, and how much of it that takes, if not all. Nothing leaves it unread. */
type Reading = (Part & { length?: number }) | undefined | false | '';

/** Cuts what `read` accepts out of the unread parts. */
export function cut(parts: Part[], pattern: RegExp, read: (found: Found) => Reading): Part[] {
  return parts.flatMap((part) => {
    if (part.kind !== 'unread') return part;
    const pieces: Part[] = [];
    let from = 0;
    pattern.lastIndex = 0;
    for (let match; (match = pattern.exec(part.text));) {
      const [, lead = '', text = '', ...groups] = match;
      const start = match.index + lead.length;
      const before = part.text.slice(from, start);
      const reading = read({ text, groups, before, after: part.text.slice(start + text.length) });
      if (!reading) {
        pattern.lastIndex = start + 1;
        continue;
      }
      pieces.push(...unread(before), { kind: reading.kind, text: reading.text });
      pattern.lastIndex = from = start + (reading.length ?? text.length);
    }
    return [...pieces, ...unread(part.text.slice(from))];
  });
}

export function trimmed(text: string): string {
  return text.replace(/^[\s,;:.|•*–—-]+/, '').replace(/[\s,;:.|•*–—-]+$/, '');
}

/** The text as a part, unless it holds no letter or digit. */
export function unread(text: string): Part[] {
  return /[\p{L}\p{N}]/u.test(text) ? [{ kind: 'unread', text: trimmed(text) }] : [];
}
