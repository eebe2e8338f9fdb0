import { describeIssues } from '@errand/core';

import { afterEdit, cardFormSchema, formatCardNumber, formatExpiry } from './card-form';

const CARD = { number: '4242 4242 4242 4242', expiry: '12/99', cvc: '123', save: false };

test.each([
  ['4242424242424242', '4242 4242 4242 4242'],
  ['4242-4242 42', '4242 4242 42'],
  ['4242 ', '4242'],
  ['378282246310005', '3782 822463 10005'],
  ['37', '37'],
  ['', ''],
])('the number %p shows as %p', (typed, shown) => expect(formatCardNumber(typed)).toBe(shown));

test.each([
  ['1230', '12/30'],
  ['330', '03/30'],
  ['1/30', '01/30'],
  ['12/2030', '12/30'],
  ['12 / 30', '12/30'],
  ['12/', '12'],
  ['1', '1'],
])('the expiry %p shows as %p', (typed, shown) => expect(formatExpiry(typed)).toBe(shown));

test('a digit that is corrected in the middle changes that digit alone', () => {
  const edits = (format, ...texts: string[]) =>
    texts.reduce((before, typed) => afterEdit(before, typed, format));
  expect(edits(formatExpiry, '11/30', '1/30')).toBe('1/30');
  expect(edits(formatExpiry, '11/30', '1/30', '12/30')).toBe('12/30');
  expect(edits(formatCardNumber, '4242 4942 4242', '4242 442 4242')).toBe('4242 442 4242');
  expect(cardFormSchema.parse({ ...CARD, expiry: '1/99' })).toMatchObject({ expMonth: 1, expYear: 2099 });
});

test('a Napas card needs no code', () => {
  expect(cardFormSchema.parse({ ...CARD, number: '9704 0000 0000 0018', cvc: '' }).cvc).toBeUndefined();
});

test('a year typed in full, key by key, is read as that year', () => {
  const shown = [...'122030'].reduce((text, key) => formatExpiry(text + key), '');
  expect(cardFormSchema.parse({ ...CARD, expiry: shown })).toEqual({
    number: '4242424242424242',
    expMonth: 12,
    expYear: 2030,
    cvc: '123',
    save: false,
  });
});

test.each([
  [{ number: '4242 4242 4242 4241' }, 'number', 'Check the card number.'],
  [{ expiry: '13/30' }, 'expiry', 'Enter the expiry as month and year.'],
  [{ expiry: '01/20' }, 'expiry', 'This card has expired.'],
  [{ cvc: '' }, 'cvc', 'Enter the 3 or 4 digits on the card.'],
  [{ cvc: '12' }, 'cvc', 'Enter the 3 or 4 digits on the card.'],
])('%p is refused beside its field', (change, path, message) => {
  const issues = cardFormSchema.safeParse({ ...CARD, ...change }).error?.issues ?? [];
  expect(describeIssues(issues, 'en')).toEqual([{ path, message }]);
});
