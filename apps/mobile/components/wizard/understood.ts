import { parseAmount, parseContactPhone, parseWeight } from '@errand/core';
import { isRealPhone } from '@errand/core/reading';
import type { TextInputProps } from 'react-native';

import { formatsFor } from '@/lib/format';
import { currentLang } from '@/lib/i18n';

/** Digits first, with the letters of "350k" or "1tr5" one key away. */
export const AMOUNT_INPUT: TextInputProps = {
  keyboardType: 'numbers-and-punctuation',
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'off',
};

export function amountUnderstood(typed: string): string | undefined {
  const amount = parseAmount(typed);
  return amount === undefined ? undefined : `= ${formatsFor(currentLang()).money(amount)}`;
}

/** Nothing where it would only repeat the field. */
export function weightUnderstood(typed: string): string | undefined {
  const kg = parseWeight(typed);
  if (kg === undefined) return undefined;
  const number = formatsFor(currentLang()).decimal(kg);
  return number === typed.trim() ? undefined : `= ${number} kg`;
}

/** The number in E.164, if it would be accepted and yet is none that its country gives out. */
export function doubtfulPhone(typed: string, vouchedFor?: string): string | undefined {
  const phone = parseContactPhone(typed);
  return phone && phone !== vouchedFor && !isRealPhone(phone) ? phone : undefined;
}
