import { foldText, type Lang } from './text';

const CURRENCY = /^(?:₫|vnd)|(?:₫|vnd|dong|d)$/;
const GROUPED_IN_THREES = /^[1-9]\d{0,2}([., ])\d{3}(?:\1\d{3})*$/;
const THOUSANDS = /^(.+?) ?(?:k|nghin|ngan)$/;
const MILLIONS = /^(\d{1,4})(?:[.,](\d{1,3}))? ?(?:trieu|tr) ?(.*)$/;

function wholeNumber(text: string): number | undefined {
  return /^\d+$/.test(text) || GROUPED_IN_THREES.test(text) ? Number(text.replace(/\D/g, '')) : undefined;
}

/** What follows the millions: the 5 of `1tr5`, the 50k of `1tr50k`, or "rưỡi", a half. */
function thousandsAfter(text: string): number | undefined {
  if (text === 'ruoi') return 500;
  const stated = /^(\d{1,3}) ?(?:k|nghin|ngan)$/.exec(text)?.[1];
  if (stated) return Number(stated);
  // Some write 1tr50 for 1,500,000 and some for 1,050,000.
  return /^(?!\d0$)\d{0,3}$/.test(text) ? Number(text.padEnd(3, '0')) : undefined;
}

/** Reads `200.000`, `200 000 ₫`, `200k`, `500 nghìn`, `1tr5` or `1,5 triệu`. Undefined unless it is plainly whole dong. */
export function parseAmount(typed: string): number | undefined {
  const bare = foldText(typed).replace(/\s+/g, ' ').trim().replace(CURRENCY, '').trim();
  const [, millions, decimals, rest = ''] = MILLIONS.exec(bare) ?? [];
  if (millions) {
    const thousands = decimals && !rest ? Number(decimals.padEnd(3, '0')) : thousandsAfter(rest);
    return thousands === undefined || (decimals && rest)
      ? undefined
      : Number(millions) * 1e6 + thousands * 1000;
  }
  const thousands = THOUSANDS.exec(bare)?.[1];
  const count = wholeNumber(thousands ?? bare);
  return count && thousands ? count * 1000 : count;
}

const WEIGHT = /^(\d+[.,]?\d*|[.,]\d+) ?(?:(g|gr|gam|gram|grams)|(lang)|(?:kg|ky|ki|kilo|can) ?(\d|ruoi)?)?$/;

/** Kilograms, from `1,5`, `1.5 kg`, `500g`, `1kg5`, `2 ký rưỡi` or `3 lạng`. */
export function parseWeight(typed: string): number | undefined {
  const [, digits, grams, hectograms, tenths] =
    WEIGHT.exec(foldText(typed).replace(/\s+/g, ' ').trim()) ?? [];
  if (digits === undefined) return undefined;
  const count = Number(digits.replace(',', '.'));
  if (grams) return (wholeNumber(digits) ?? count) / 1000;
  if (hectograms) return count / 10;
  if (!tenths) return count;
  return /^\d+$/.test(digits) ? Number(`${digits}.${tenths === 'ruoi' ? 5 : tenths}`) : undefined;
}

export function formatCount(count: number, lang: Lang): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, lang === 'vi' ? '.' : ',');
}

export function formatMoney(amount: number, lang: Lang): string {
  return `${formatCount(amount, lang)}\u00a0₫`;
}
