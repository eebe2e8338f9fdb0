import fc from 'fast-check';
import { expect, test } from 'vitest';
import { SANDBOX_CARDS, cardBrand, hasCardExpired, isCardNumber } from './cards';

test('one mistyped digit is always caught', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...Object.values(SANDBOX_CARDS)),
      fc.nat(15),
      fc.nat(9),
      (number, at, digit) => {
        const typed = `${number.slice(0, at)}${digit}${number.slice(at + 1)}`;
        expect(isCardNumber(typed)).toBe(typed === number);
      },
    ),
    { seed: 6, numRuns: 300 },
  );
});

test('a brand is known from its first digits', () => {
  expect(['4242', '5555', '2221', '3566', '3782', '9704', '6011'].map(cardBrand)).toEqual([
    'Visa',
    'Mastercard',
    'Mastercard',
    'JCB',
    'American Express',
    'Napas',
    'Card',
  ]);
});

test('a card is good through its last month', () => {
  const card = { expMonth: 12, expYear: 2027 };
  expect([Date.UTC(2027, 11, 31, 23), Date.UTC(2028, 0, 1)].map((now) => hasCardExpired(card, now))).toEqual([
    false,
    true,
  ]);
});
