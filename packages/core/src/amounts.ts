import type { Lang } from './text';

const CURRENCY = /^(?:₫|vnd)|(?:₫|vn[dđ]|đồng|dong|[đd])$/;
const GROUPED_IN_THREES = /^[1-9]\d{0,2}([., ])\d{3}(?:\1\d{3})*$/;

/** Reads `200.000`, `200,000`, `200 000 ₫` or `200k`. Undefined for anything that is not plainly whole dong. */
export function parseAmount(typed: string): number | undefined {
  const bare = typed.normalize('NFKC').toLowerCase().trim().replace(CURRENCY, '').trim();
  const thousands = bare.endsWith('k');
  const digits = thousands ? bare.slice(0, -1).trim() : bare;
  if (!/^\d+$/.test(digits) && !GROUPED_IN_THREES.test(digits)) return undefined;
  return Number(digits.replace(/\D/g, '')) * (thousands ? 1000 : 1);
}

/** Reads `1,5`, `1.5` or `1,5 kg`. */
export function parseWeight(typed: string): number | undefined {
  const digits = /^(\d+[.,]?\d*|[.,]\d+)\s*(?:kg)?$/i.exec(typed.trim())?.[1];
  return digits === undefined ? undefined : Number(digits.replace(',', '.'));
}

export function formatCount(count: number, lang: Lang): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, lang === 'vi' ? '.' : ',');
}

export function formatMoney(amount: number, lang: Lang): string {
  return `${formatCount(amount, lang)}\u00a0₫`;
}
