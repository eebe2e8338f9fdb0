/** expo-localization also works out each locale's numbers and units, which delays the first paint. */
export function deviceLanguages(): string[] {
  return navigator.languages.map((tag) => tag.split('-')[0]!.toLowerCase());
}
