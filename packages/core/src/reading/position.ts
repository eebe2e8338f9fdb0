import * as plusCodes from 'pluscodes';
import { CITY_CENTRE } from '../geo';
import { latLngSchema, type LatLng, type Precision } from '../schemas/city';
import { cut, words, type Part } from './parts';

export interface Position extends LatLng {
  precision: Precision;
}

// Node cannot see this CommonJS package's names, and gives them as its default. Metro gives no default.
const { decode, expand } = (plusCodes as { default?: typeof plusCodes }).default ?? plusCodes;

const LINK = words(String.raw`(?:https?://|www\.|geo:|maps\.|goo\.gl/|google\.com/)\S+`);
const PAIR = String.raw`(-?\d{1,3}\.\d+),[ +]*(-?\d{1,3}\.\d+)`;
/** A link's own pin comes first. `@` and `ll` give only the middle of the view. */
const IN_LINK: [RegExp, Precision][] = [
  [/.*!3d(-?[\d.]+)!4d(-?[\d.]+)/, 'exact'],
  [/[?&]mlat=(-?[\d.]+)&mlon=(-?[\d.]+)/, 'exact'],
  [
    new RegExp(`(?:[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?|/(?:place|search)/|geo:)${PAIR}`),
    'exact',
  ],
  [new RegExp(`(?:@|[?&](?:ll|center)=)${PAIR}`), 'estimated'],
];
/** Set to Vietnamese, Google Maps copies coordinates with decimal commas. */
const DEGREES = String.raw`(-?\d{1,3}[.,](\d{3,}))°?(?: ?[NE]\b)?`;
const DECIMAL = words(String.raw`\(?${DEGREES}(?:[,;] ?| )${DEGREES}\)?`);
const ANGLE = String.raw`(\d{1,3}) ?[°º] ?(\d{1,2}) ?['′’] ?(\d{1,2}(?:[.,]\d+)?) ?(?:["″”]|''|′′)? ?`;
const SEXAGESIMAL = words(`${ANGLE}([NSB]),? ?${ANGLE}([EWĐ])`);
const CODE_DIGIT = '[23456789CFGHJMPQRVWX]';
const PLUS_CODE = words(String.raw`(?:${CODE_DIGIT}{2}){2,4}\+${CODE_DIGIT}{2,7}`);
/** With fewer, a degree's decimals place a pin to a hundred metres at best. */
const EXACT_DECIMALS = 4;

const decimal = (text = ''): number => Number(text.replace(',', '.'));

function positionAt(first: number, second: number, precision: Precision): Position | undefined {
  // Only a longitude can be over 90.
  const [lat, lng] = Math.abs(first) > 90 ? [second, first] : [first, second];
  return latLngSchema.safeParse({ lat, lng }).success ? { lat, lng, precision } : undefined;
}

function positionInLink(link: string): Position | undefined {
  const text = link.replace(/%2C/gi, ',').replace(/%20/g, ' ');
  for (const [pattern, precision] of IN_LINK) {
    const [, lat, lng] = pattern.exec(text) ?? [];
    if (lat) return positionAt(decimal(lat), decimal(lng), precision);
  }
  return undefined;
}

function angle([degrees, minutes, seconds, side = '']: (string | undefined)[]): number {
  return (/[SW]/i.test(side) ? -1 : 1) * (decimal(degrees) + decimal(minutes) / 60 + decimal(seconds) / 3600);
}

/** A short code is the nearest of its kind to the city's centre. */
function positionOfCode(typed: string): Position | undefined {
  const code = typed.toUpperCase();
  const full =
    code.indexOf('+') === 8 ? code : expand(code, { latitude: CITY_CENTRE.lat, longitude: CITY_CENTRE.lng });
  const area = full ? decode(full) : undefined;
  return area ? positionAt(area.latitude, area.longitude, 'exact') : undefined;
}

/** Takes out links, coordinates and plus codes. The first that holds a position gives it. */
export function cutPosition(whole: Part[]): { parts: Part[]; position?: Position; hasLink: boolean } {
  const positions: Position[] = [];
  let hasLink = false;
  const keep = (text: string, position: Position | undefined): Part | undefined => {
    if (position) positions.push(position);
    return position && { kind: 'position', text };
  };

  let parts = cut(whole, LINK, ({ text }) => {
    hasLink = true;
    return keep(text, positionInLink(text)) ?? { kind: 'position', text };
  });
  parts = cut(parts, DECIMAL, ({ text, groups: [lat, latDecimals = '', lng, lngDecimals = ''] }) => {
    // "350.000 120.000" is two amounts.
    if (latDecimals === '000' || lngDecimals === '000') return undefined;
    const isFine = Math.max(latDecimals.length, lngDecimals.length) >= EXACT_DECIMALS;
    return keep(text, positionAt(decimal(lat), decimal(lng), isFine ? 'exact' : 'estimated'));
  });
  parts = cut(parts, SEXAGESIMAL, ({ text, groups }) =>
    keep(text, positionAt(angle(groups), angle(groups.slice(4)), 'exact')),
  );
  parts = cut(parts, PLUS_CODE, ({ text }) => keep(text, positionOfCode(text)));
  return { parts, position: positions[0], hasLink };
}
