import { getLocales } from 'expo-localization';

/** Such as `vi`, the preferred one first. */
export function deviceLanguages(): (string | null)[] {
  return getLocales().map((locale) => locale.languageCode);
}
