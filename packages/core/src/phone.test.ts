import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatPhone, parseContactPhone, parsePhone } from './phone';

test.each([
  '0844666531',
  '844666531',
  '84844666531',
  '+84 844 666 531',
  '+84 (0) 844.666-531',
  '0084844666531',
  '\u202a084 466 6531\u202c',
])('%s is +84844666531', (typed) => expect(parsePhone(typed)).toBe('+84844666531'));

test.each([
  '',
  '08446665',
  '84466653',
  '084466653112',
  '123456789012',
  '+1 415 555 0142',
  '0905 55O 142',
  '000000000',
])('%s is refused', (typed) => expect(parsePhone(typed)).toBeUndefined());

test('a number is the same however its start is written, and reads back as it is shown', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[1-9]\d{7,9}$/), (subscriber) => {
      const e164 = `+84${subscriber}`;
      expect([`0${subscriber}`, `84${subscriber}`, e164, formatPhone(e164)].map(parsePhone)).toEqual([
        e164,
        e164,
        e164,
        e164,
      ]);
    }),
    { seed: 2 },
  );
});

test.each([
  ['+1 415 555 0123', '+14155550123'],
  ['+44 (0) 20 7946 0958', '+442079460958'],
  ['+84 (0) 905 550 142', '+84905550142'],
  ['0905 550 142', '+84905550142'],
  ['+84 905', undefined],
  ['+1 415', undefined],
  ['+0 415 555 0123', undefined],
])('the contact %s is %s, also as it is shown', (typed, e164) => {
  expect(parseContactPhone(typed)).toBe(e164);
  expect(parseContactPhone(formatPhone(e164 ?? ''))).toBe(e164);
});
