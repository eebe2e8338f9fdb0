import { formatPhone } from '../phone';
import type { Pasted } from '../schemas/city';
import { cutAmount, cutPhones, hasTitle, looksLikeName } from './contact';
import { splitHouseNumber } from './houseNumber';
import { cutClosingLocalities, cutMarkedLocalities, type District } from './localities';
import { LETTER, cut, loose, trimmed, unread, words, type Part } from './parts';
import { cutPosition, type Position } from './position';
import { cutAsides, cutRemarks } from './remarks';

/** What a typed or pasted text says. Every word of it is in one of these, but for labels and the city's name. */
export interface ReadAddress extends Pasted {
  number?: string;
  /** "Hẻm" or "Lô", where the number is an alley's or a plot's. */
  numberOf?: string;
  /** The street, or the name of a place. */
  street: string;
  /** What stands between the street and the district, such as a hamlet, or a ward that is not called one. */
  quarter?: string;
  ward?: string;
  district?: District;
  position?: Position;
  /** There is a link, and no position. */
  unreadLink?: true;
}

const SEPARATOR =
  /[\n;|•]|: (?=\d+\S* \p{L}+ \p{L})|,(?!\d{3}(?!\d|\/| \D))| [–—-] (?!\d+\S* \D)|(?:\.|!) (?=\p{Lu}\p{Ll}+ )/u;
const ABBREVIATION = /(^|[\s,])([a-zđ]|tp|tt|ng|mrs?|ms)\. /gi;
const WARD_BEFORE_DISTRICT = /\b([pf]\.?\d{1,2})(?=q)/gi;
const ADDRESS_LABEL = words(
  `${loose('(?:địa chỉ|đ/c|đc)(?: nhận| giao)?(?: hàng)?|(?:giao|ship|gửi)(?: hàng)? (?:tới|đến|về|qua|tại)(?! nơi)')}|address|deliver to|(?:giao|ship|${loose('gửi')}) cho(?= (?:${loose('anh|chị|em|cô|chú|bạn')}|[ace])[. ])`,
);
const NAME_LABEL = words(
  `(?:${loose('(?:họ (?:và )?)?tên(?: người nhận| khách)?|người nhận|khách hàng|khách')}|name|to) ?: ?([${LETTER}. ]*[${LETTER}])`,
);
/** Without its accents "chi" is in many a street's name, and so is "Anh" with its capital. */
const TITLE_INSIDE = / (?=(?:[Cc]hị |anh \p{Lu}|M(?:rs?|s)[. ]))/u;
const NUMBER_INSIDE = new RegExp(`^(\\D+?) ((?:${loose('số')} )?\\d\\S* \\D.*)$`, 'iu');
const OWNS_NUMBER = new RegExp(`(?:^| )(?:${loose('đường|số|nhà|hẻm|lô|lộ|tháng|ấp|phố|tổ')})$`, 'iu');
const NUMBER_LAST = new RegExp(`^((?:[${LETTER}]+ ){2,4})(?:${loose('nhà số|số nhà|số')}) (\\d\\S*)$`, 'iu');
const POLITE_WORD = /^(?:nha|nhé|nhe|nhen|ạ|thanks?|tks|cảm ơn)$/i;
const QUARTER = words(`(?:${loose('khu phố|ấp|tổ')}|kp)[. ]*\\d{1,2}[a-z]?`);

function tidied(typed: string): string {
  return typed
    .normalize('NFC')
    .replace(/[Ðð]/g, (letter) => (letter === 'Ð' ? 'Đ' : 'đ'))
    .replace(/[\r\n\u2028\u2029]+/g, '\n')
    .replace(/[\p{Cf}\p{Extended_Pictographic}]|\ufe0f/gu, ' ')
    .replace(/[^\S\n]+/g, ' ');
}

function splitUnread(parts: Part[], split: (text: string) => string[]): Part[] {
  return parts.flatMap((part) => (part.kind === 'unread' ? split(part.text).flatMap(unread) : part));
}

/** "123, Lê Lợi" is one address, and "Chị Mai 336 Hai Bà Trưng" a name and an address. */
function regrouped(parts: Part[]): Part[] {
  const isMessage = parts.some(({ kind }) => kind === 'phone' || kind === 'amount');
  const joined: Part[] = [];
  for (const part of parts) {
    const last = joined.at(-1);
    const follows =
      last?.kind === 'unread' && part.kind === 'unread' && splitHouseNumber(last.text)?.street === '';
    if (follows) joined[joined.length - 1] = { ...last, text: `${last.text} ${part.text}` };
    else joined.push(part);
  }
  const hasHouse = joined.some(isHouse);
  return splitUnread(joined, (text) => {
    if (joined.length > 1 && POLITE_WORD.test(text)) return [];
    const [, street, number] = NUMBER_LAST.exec(text) ?? [];
    if (street && !OWNS_NUMBER.test(street.trim()) && joined.some(isLocality)) return [`${number} ${street}`];
    const [, name = '', address = ''] = NUMBER_INSIDE.exec(text) ?? [];
    const isTwo = !hasHouse && (isMessage || hasTitle(name)) && !OWNS_NUMBER.test(name);
    return isTwo && splitHouseNumber(address) ? [name, address] : [text];
  });
}

function partsOf(whole: Part[]): Part[] {
  let parts = cutAmount(cutPhones(whole));
  parts = cutAsides(parts);
  parts = cut(parts, NAME_LABEL, ({ groups: [text = ''] }) => ({ kind: 'name', text }));
  parts = cut(parts, ADDRESS_LABEL, () => ({ kind: 'remark', text: '' }));
  parts = splitUnread(parts, (text) =>
    text
      .replace(WARD_BEFORE_DISTRICT, '$1 ')
      .replace(ABBREVIATION, '$1$2.')
      .split(SEPARATOR)
      .flatMap((piece) => piece.split(TITLE_INSIDE)),
  );
  return regrouped(cutClosingLocalities(cutMarkedLocalities(cutRemarks(parts))));
}

function isHouse({ kind, text }: Part): boolean {
  return kind === 'unread' && Boolean(splitHouseNumber(text)?.street);
}

const isLocality = (part: Part | undefined): boolean => part?.kind === 'ward' || part?.kind === 'district';

/** The part with a house number; else one that is no person's name; else, as in "Cô Giang", the first. */
function addressPart(parts: Part[]): Part | undefined {
  const open = parts.filter(({ kind }) => kind === 'unread');
  const isContact = (part: Part): boolean => {
    const at = parts.indexOf(part);
    return hasTitle(part.text) || (looksLikeName(part.text) && parts[at + 1]?.kind === 'phone');
  };
  const houses = open.filter(isHouse);
  const isPlaced = (part: Part): boolean => isLocality(parts[parts.indexOf(part) + 1]);
  const isNamed = parts.some(({ kind }) => kind === 'phone' || kind === 'position');
  return (
    houses.find(isPlaced) ??
    houses[0] ??
    open.find((part) => !isContact(part)) ??
    open.find(isPlaced) ??
    open.find((part) => !(isNamed && hasTitle(part.text)))
  );
}

function namePart(parts: Part[], open: Part[]): Part | undefined {
  const phoneAt = parts.findIndex(({ kind }) => kind === 'phone');
  // As in "0905 550 142 (Linh)".
  const next = phoneAt < 0 ? undefined : parts[phoneAt + 1];
  const isBracketedName =
    next?.kind === 'aside' &&
    looksLikeName(next.text) &&
    (hasTitle(next.text) || /^(?:\p{Lu}\S* ?)+$/u.test(next.text));
  const beside = phoneAt < 0 ? [] : [parts[phoneAt - 1], parts[phoneAt + 1], parts[0]];
  return (
    parts.find(({ kind }) => kind === 'name') ??
    open.find(({ text }) => hasTitle(text)) ??
    (isBracketedName ? next : undefined) ??
    beside.find((part) => part && open.includes(part) && looksLikeName(part.text))
  );
}

/** The parts after the address that lead up to its ward, district or city; or the street after a place's name. */
function quarterParts(parts: Part[], address: Part | undefined): Part[] {
  if (!address) return [];
  const following = parts.slice(parts.indexOf(address) + 1);
  const end = following.findIndex(({ kind, text }) => kind !== 'unread' || hasTitle(text));
  if (end < 0) return isHouse(address) || parts.some(({ kind }) => kind === 'phone') ? [] : following;
  return isLocality(following[end]) || following[end]!.kind === 'city' ? following.slice(0, end) : [];
}

/** Splits a text, as people type or paste it, into an address and what else it holds. It looks nothing up. */
export function readAddress(typed: string): ReadAddress {
  const { parts: rest, position, hasLink } = cutPosition(unread(tidied(typed)));
  const parts = partsOf(rest);
  const first = (kind: Part['kind']): Part | undefined => parts.find((part) => part.kind === kind);

  const address = addressPart(parts);
  const quarter = quarterParts(parts, address);
  const open = parts.filter((part) => part.kind === 'unread' && part !== address && !quarter.includes(part));
  const [name, phone, amount] = [namePart(parts, open), first('phone'), first('amount')];
  const remarks = parts.flatMap((part) => {
    if (part.kind === 'phone' && part.text !== phone?.text) return formatPhone(part.text);
    return part !== name && (['remark', 'aside', 'name'].includes(part.kind) || open.includes(part))
      ? trimmed(part.text)
      : [];
  });

  const [street, ...hamlets] = address
    ? cut([address], QUARTER, ({ text, before }) => /\D \S/.test(before) && { kind: 'ward', text })
    : [];
  const house = street && splitHouseNumber(street.text);
  const read: ReadAddress = {
    ...(house?.street ? house : { street: street?.text ?? '' }),
    quarter: [...hamlets, ...quarter].map(({ text }) => text).join(', ') || undefined,
    ward: first('ward')?.text,
    district: first('district')?.text as District | undefined,
    directions: remarks.filter(Boolean).join(', ') || undefined,
    contactName: name?.text,
    contactPhone: phone?.text,
    amount: amount && Number(amount.text),
    position,
    unreadLink: (hasLink && !position) || undefined,
  };
  return Object.fromEntries(Object.entries(read).filter(([, value]) => value !== undefined)) as ReadAddress;
}
