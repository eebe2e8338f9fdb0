import type { Dice } from './dice';

/** JSON text, since some of it has no value in JavaScript that would be written back the same. */
export const BAD_JSON_VALUES = [
  ...['null', 'true', '[]', '[null]', '{}', '{"length":1e9}', '{"__proto__":{"role":"operator"}}'],
  ...[
    '0',
    '-0',
    '-1',
    '0.5',
    '5e-324',
    '2147483648',
    '9007199254740991',
    '-9007199254740991',
    '1e308',
    '1e999',
  ],
  ...['""', '" "', '"\\u0000"', '"a\\u0000b"', '"\\ud800"', '"a\\udfffb"', '"constructor"', `"%_\\\\'\\"--"`],
  ...['"0000-01-01T00:00:00Z"', '"9999-12-31T23:59:59.999999-23:59"', `"${'9'.repeat(39)}"`],
  ...['ﷺ'.repeat(80), '🎁'.repeat(3000), `a${'\u0301'.repeat(3000)}`].map((text) => `"${text}"`),
  `${'['.repeat(2000)}${']'.repeat(2000)}`,
];

/** As they stand in a URL. */
export const BAD_URL_VALUES = [
  ...[
    '',
    '%20',
    '%00',
    'a%00b',
    '%',
    '%ED%A0%80',
    '%FF',
    '%0D%0A',
    '%27%22%5C%25',
    '..%2F..',
    '__proto__',
    'constructor',
  ],
  ...[
    '-1',
    '0',
    '0.5',
    '5e-324',
    '2147483648',
    '9007199254740991',
    '1e308',
    '1e999',
    'NaN',
    'x'.repeat(3000),
  ],
  ...['90,180', '-90,-180', '0,0', '1e-200,5e-324', 'NaN,Infinity', ',,,', '%EF%B7%BA'.repeat(90)],
];

export const BAD_BODIES = ['', '{', 'null', '7', '"text"', '[]', '\0', '{"a":'.repeat(20_000), '\ufeff{}'];

export const BAD_HEADERS: Record<string, string>[] = [
  ...['', 'Bearer', 'Bearer \xff\xfe', 'x'.repeat(4000)].map((authorization) => ({ authorization })),
  ...['\xff', '"\\', 'x'.repeat(4000)].map((key) => ({ 'idempotency-key': key })),
  ...[
    'text/plain',
    'multipart/form-data',
    'multipart/form-data; boundary=x',
    'application/json; charset=utf-16',
    ';;',
  ].map((type) => ({ 'content-type': type })),
  { 'accept-language': '*;q=x,,,', 'accept-encoding': 'identity;q=0, *;q=0, nonsense' },
  { 'content-encoding': 'gzip' },
  { range: 'bytes=9999999-', 'if-none-match': '"', 'if-modified-since': 'never' },
  { 'if-match': '"other"', 'if-unmodified-since': 'Thu, 01 Jan 1970 00:00:00 GMT' },
  {
    host: '[',
    'x-forwarded-for': `${'\xe9'.repeat(4000)}, ::`,
    'x-forwarded-host': '<',
    'x-forwarded-proto': '\\',
  },
];

/** A value that fits a JSON schema. Where a field's name is in `known`, one of those values is taken. */
export function fitting(schema, name: string, known: Record<string, unknown[]>, dice: Dice) {
  if (known[name]) return dice.pick(known[name]);
  if (schema.anyOf) return fitting(schema.anyOf[0], name, known, dice);
  if (schema.enum) return dice.pick(schema.enum);
  const fields = Object.entries(schema.properties ?? {});
  switch (schema.type) {
    case 'object':
      return Object.fromEntries(fields.map(([field, inner]) => [field, fitting(inner, field, known, dice)]));
    case 'array':
      return [fitting(schema.items, '', known, dice)];
    case 'boolean':
      return dice.percent(50);
    case 'string':
      return schema.format === 'date-time' ? '2027-01-06T03:00:00Z' : 'tea';
    default:
      return Math.min(Math.max(schema.minimum ?? 0, 1), schema.maximum ?? 1);
  }
}

/** The path to every value inside this one. */
export function placesIn(value: unknown): string[][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, inner]) => [
    [key],
    ...placesIn(inner).map((rest) => [key, ...rest]),
  ]);
}

/** The body as JSON text, with `json` in that place. */
export function spoil(body: object, place: string[], json: string) {
  const copy = structuredClone(body);
  place.slice(0, -1).reduce((value, key) => value[key], copy)[place.at(-1)!] = '<bad>';
  return JSON.stringify(copy).replace('"<bad>"', () => json);
}
