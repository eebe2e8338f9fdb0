import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatMoney, parseAmount, parseWeight } from './amounts';
import { LANGS } from './text';

test.each([
  '200.000',
  '200,000',
  '200 000 ₫',
  '200000',
  ' 200.000đ ',
  '200.000 VND',
  '200k',
  '200 K',
  '２０００００',
])('%s is 200000', (typed) => expect(parseAmount(typed)).toBe(200_000));

test('1.500.000 is 1500000', () => expect(parseAmount('1.500.000')).toBe(1_500_000));

test.each(['', '200.5', '200,50', '1.500,000', '0.500', '1,5k', '-5000', '2e5', '20 00', '1đ5', 'abc'])(
  '%s is not guessed at',
  (typed) => expect(parseAmount(typed)).toBeUndefined(),
);

test('an amount reads back as it is shown, in either language', () => {
  fc.assert(
    fc.property(
      fc.nat(1e9),
      fc.constantFrom(...LANGS),
      (amount, lang) => parseAmount(formatMoney(amount, lang)) === amount,
    ),
    { seed: 1 },
  );
  expect([formatMoney(-285_000, 'vi'), formatMoney(1_500_000, 'en')]).toEqual([
    '-285.000\u00a0₫',
    '1,500,000\u00a0₫',
  ]);
});

test.each([
  ['1,5', 1.5],
  ['1.5', 1.5],
  [' 1,5 KG', 1.5],
  [',5', 0.5],
  ['1,5,0', undefined],
  ['500g', undefined],
])('the weight %s is %s', (typed, kg) => expect(parseWeight(typed)).toBe(kg));
