export const CARD_BRANDS = ['Visa', 'Mastercard', 'JCB', 'American Express', 'Napas', 'Card'] as const;
export type CardBrand = (typeof CARD_BRANDS)[number];

const BRAND_PREFIXES: [CardBrand, RegExp][] = [
  ['Visa', /^4/],
  ['Mastercard', /^(5[1-5]|2[2-7])/],
  ['JCB', /^35/],
  ['American Express', /^3[47]/],
  ['Napas', /^9704/],
];

export function cardBrand(digits: string): CardBrand {
  return BRAND_PREFIXES.find(([, prefix]) => prefix.test(digits))?.[0] ?? 'Card';
}

/** The right length, and a right Luhn check digit. */
export function isCardNumber(digits: string): boolean {
  if (!/^\d{12,19}$/.test(digits)) return false;
  const weighted = [...digits].reverse().map((digit, index) => Number(digit) * (index % 2 ? 2 : 1));
  return weighted.reduce((sum, value) => sum + (value > 9 ? value - 9 : value), 0) % 10 === 0;
}

/** Domestic cards have no code on the back. */
export function needsCardCode(digits: string): boolean {
  return cardBrand(digits) !== 'Napas';
}

/** Where a gateway takes a card: its number through Errand, or on a page of the gateway's own. */
export const CARD_ENTRIES = ['card', 'page'] as const;
export type CardEntry = (typeof CARD_ENTRIES)[number];

/** A card is good through the last day of its month. */
export function hasCardExpired(card: { expMonth: number; expYear: number }, nowMs: number): boolean {
  return Date.UTC(card.expYear, card.expMonth) <= nowMs;
}

export const CARD_ERRORS = [
  'card_declined',
  'insufficient_funds',
  'card_expired',
  'card_not_confirmed',
  'payment_failed',
] as const;
export type CardError = (typeof CARD_ERRORS)[number];

export const PAYMENT_ERRORS = [...CARD_ERRORS, 'transfer_expired'] as const;
export type PaymentError = (typeof PAYMENT_ERRORS)[number];

/** What the sandbox gateway does with each of its cards. */
export const SANDBOX_CARDS = {
  succeeds: '4242424242424242',
  declined: '4000000000000002',
  noFunds: '4000000000009995',
  replyLost: '4000000000000119',
  asksBank: '4000000000003220',
} as const;
