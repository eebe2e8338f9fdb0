import { expect, test } from 'vitest';
import { parseContactPhone } from '../phone';
import { isRealPhone } from './realPhone';

test.each([
  ['090 555 0142', true],
  ['028 3822 1234', true],
  ['+1 415 555 0123', true],
  ['090 555 014', false],
  ['0123 456 7890', false],
  ['+1 415 555 012', false],
])('%s is accepted, and real: %s', (typed, real) => {
  expect(isRealPhone(parseContactPhone(typed)!)).toBe(real);
});
