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

test.each([
  ['1.500.000', 1_500_000],
  ['1tr', 1_000_000],
  ['1tr5', 1_500_000],
  ['1,5tr', 1_500_000],
  ['1.25 Triệu đồng', 1_250_000],
  ['1 triệu', 1_000_000],
  ['1 triệu rưỡi', 1_500_000],
  ['1tr250', 1_250_000],
  ['1tr05', 1_050_000],
  ['1tr50k', 1_050_000],
  ['2 trieu 300 nghin', 2_300_000],
  ['500 nghìn', 500_000],
  ['500 ngàn', 500_000],
  ['1.200k', 1_200_000],
])('%s is %i', (typed, amount) => expect(parseAmount(typed)).toBe(amount));

test.each([
  '',
  '200.5',
  '200,50',
  '1.500,000',
  '0.500',
  '1,5k',
  '-5000',
  '2e5',
  '20 00',
  '1đ5',
  'abc',
  '1tr50',
  '1,5tr5',
  '1tr5000',
  'tr',
])('%s is not guessed at', (typed) => expect(parseAmount(typed)).toBeUndefined());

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
  ['500g', 0.5],
  ['1.500 gram', 1.5],
  ['1kg5', 1.5],
  ['2 ký rưỡi', 2.5],
  ['3 lạng', 0.3],
  ['1,5kg5', undefined],
  ['5 lb', undefined],
])('the weight %s is %s', (typed, kg) => expect(parseWeight(typed)).toBe(kg));
