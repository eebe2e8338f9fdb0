import { foldText } from '../text';
import { LETTER, loose } from './parts';

/** 12, 12A, 47 bis, 8A/11D1, C18, 72-74, B1.47. */
const PIECE = String.raw`[a-z]{0,2}\d{1,9}(?: (?:bis|ter)|[a-z]{1,4}(?:\d{1,3}[a-z]?)?)?`;
const NUMBER = String.raw`${PIECE}(?: ?[/-] ?${PIECE}|\.${PIECE}|/[a-z]{1,2}){0,7}[/-]?(?: [a-h](?= \S+ \S))?`;
const LABEL = loose('nhà số|số nhà|số|nhà|sn|no');
const ADDRESS = new RegExp(
  `^(?:(?:${LABEL})[.: ]*|#)?(${loose('hẻm|lô')})? ?(${NUMBER})(?:(?: ${loose('hẻm')} (${NUMBER}))? (.+))?$`,
  'iu',
);
const STREET = new RegExp(`^(?:[${LETTER}]|\\d{1,2}(?:/| ${loose('tháng')} )\\d)`, 'iu');
/** These only look like a number and a street: 3 Tháng 2, QL13 Hiệp Bình, CMT8. */
const NOT_A_HOUSE = /^(?:\d+ thang \d|(?:ql|tl|hl|kp|ds)\d)/;

/** So does a line of an order: 2 áo thun. Without their accents, most of these words begin a street's name. */
const GOODS =
  /^(?:[áa]o|quần|váy|đầm|cái|chiếc|h[ộo]p|phần|suất|kg|ký|bộ|đôi|túi|gói|chai|bó|món|cuốn|bịch|hũ|thùng|set|combo|ly (?:trà|cà|nước))(?: |$)/;

export interface HouseAddress {
  /** As typed, in capitals. */
  number: string;
  /** "Hẻm" or "Lô", where the number is an alley's or a plot's. */
  numberOf?: string;
  /** Empty when the text ends after the number. */
  street: string;
}

/** Reads "123 Lê Lợi", "nhà số 12/3A Lê Lợi" and "5 hẻm 12 Lê Lợi". */
export function splitHouseNumber(text: string): HouseAddress | undefined {
  const [, of, own, alley, street = ''] = ADDRESS.exec(text) ?? [];
  if (!own || (street && (!STREET.test(street) || GOODS.test(street))) || NOT_A_HOUSE.test(foldText(text)))
    return undefined;
  // Mappers write "12/5 Hẻm 12", and mean 12/5.
  const number = !alley || own.startsWith(`${alley}/`) ? own : `${alley}/${own}`;
  return {
    number: number
      .toUpperCase()
      .replace(/ ?([/-]) ?/g, '$1')
      .replace(/BIS|TER/g, (word) => word.toLowerCase()),
    ...(of && { numberOf: /^h/i.test(of) ? 'Hẻm' : 'Lô' }),
    street,
  };
}

/** Equal for two spellings of one number: 47 bis and 47BIS, 02 and 2. */
export function houseNumberKey(number: string): string {
  return number
    .toUpperCase()
    .replace(/\s/g, '')
    .replace(/(^|\D)0+(?=\d)/g, '$1');
}
