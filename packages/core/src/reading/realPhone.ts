import { isValidPhoneNumber } from 'libphonenumber-js/max';

/** Whether a number in E.164 is one that its country gives out. Forms accept others too, after asking. */
export function isRealPhone(e164: string): boolean {
  return isValidPhoneNumber(e164);
}
