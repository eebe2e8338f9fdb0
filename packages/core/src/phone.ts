const COUNTRY_PREFIX = /^(?:(?:\+|00)84|84(?=\d{8,}))0?/;

function compacted(typed: string): string {
  return typed.normalize('NFKC').replace(/[\s.()\-\u2010-\u2015\u200e\u202a-\u202e]/g, '');
}

/** A Vietnamese number in E.164, or undefined unless its national form has 9 to 11 digits. */
export function parsePhone(typed: string): string | undefined {
  const compact = compacted(typed);
  // Nine digits are always a number without its 0, even when they begin with 84.
  if (compact.length < 9) return undefined;
  const subscriber = compact.replace(COUNTRY_PREFIX.test(compact) ? COUNTRY_PREFIX : /^0/, '');
  return /^[1-9]\d{7,9}$/.test(subscriber) ? `+84${subscriber}` : undefined;
}

/** A Vietnamese number as `parsePhone` reads it, or a foreign one written with its `+`, in E.164. */
export function parseContactPhone(typed: string): string | undefined {
  // The (0) of +44 (0) 20… is dialled only at home.
  const foreign = compacted(typed.replace('(0)', ''));
  return /^\+(?!84)[1-9]\d{6,14}$/.test(foreign) ? foreign : parsePhone(typed);
}

/** `+84905550142` as people write it: `090 555 0142`. A foreign number keeps its `+` and is not grouped. */
export function formatPhone(e164: string): string {
  return e164.replace(/^\+84/, '0').replace(/^(\d{3})(\d{4}(?=\d{4})|\d{3})(\d+)$/, '$1 $2 $3');
}
