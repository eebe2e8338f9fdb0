const COUNTRY_PREFIX = /^(?:(?:\+|00)84|84(?=\d{8,}))0?/;

/** A Vietnamese number in E.164, or undefined unless its national form has 9 to 11 digits. */
export function parsePhone(typed: string): string | undefined {
  const compact = typed.normalize('NFKC').replace(/[\s.()\-\u2010-\u2015\u200e\u202a-\u202e]/g, '');
  // Nine digits are always a number without its 0, even when they begin with 84.
  if (compact.length < 9) return undefined;
  const subscriber = compact.replace(COUNTRY_PREFIX.test(compact) ? COUNTRY_PREFIX : /^0/, '');
  return /^[1-9]\d{7,9}$/.test(subscriber) ? `+84${subscriber}` : undefined;
}

/** `+84905550142` as people write it: `090 555 0142`. */
export function formatPhone(e164: string): string {
  return e164.replace(/^\+84/, '0').replace(/^(\d{3})(\d{4}(?=\d{4})|\d{3})(\d+)$/, '$1 $2 $3');
}
