import { flatDistanceM, type LatLng } from '@errand/core';
import { between, boundsOf, boxesMeet, boxHolds, pointsOf, widen, type Bbox } from '../geometry';
import { formatAddress, type Locality } from '../places/districts';
import { standardNumber } from '../places/houseNumbers';
import type { PlaceRecord } from '../places/placeRecord';
import { nameKey, standardWords, writtenWords } from '../places/vocabulary';
import type { OsmWay } from './extract';
import { addTo, maxBy } from '../lists';
import { aliasesOf, nameOf, streetName } from './names';
import { roadClass } from './roadRules';

const SAMPLE_EVERY_M = 100;
/** A street that is a border belongs to the districts on both sides. */
const KERB_M = 12;
/** Ways of one name this close together are one street. */
const SAME_STREET_M = 400;
const MAIN_ROAD_PROMINENCE: Partial<Record<string, number>> = {
  trunk: 0.55,
  primary: 0.55,
  secondary: 0.5,
  tertiary: 0.45,
};
const ALLEY = /^(?:hẻm|hem|ngõ|kiệt) (\d[\dA-Z/]*) (.+)$/i;

interface Sample extends LatLng, Locality {
  way: OsmWay;
}

interface Cluster {
  samples: Sample[];
  reach: Bbox;
}

/** Something with a number on a named street. */
export interface NumberedPoint extends LatLng {
  number: string;
  street: string;
}

/** One record for each street in each district that it crosses, holding its known house numbers. */
export function compileStreets(
  ways: OsmWay[],
  numbered: NumberedPoint[],
  localityAt: (at: LatLng) => Locality,
  bbox: Bbox,
): PlaceRecord[] {
  const groups = new Map<string, Sample[][]>();
  for (const way of ways) {
    const byDistrict = new Map<string | undefined, Sample[]>();
    for (const sample of sampleWay(way, localityAt)) {
      if (boxHolds(bbox, sample)) addTo(byDistrict, sample.district, sample);
    }
    const key = nameKey(nameOf(way.tags)!);
    for (const [district, samples] of byDistrict) addTo(groups, `${key}|${district}`, samples);
  }

  const streets = [...groups.values()]
    .flatMap(cluster)
    .map(({ samples, reach }) => ({ samples, reach, record: toRecord(samples) }));
  const byName = new Map<string, typeof streets>();
  for (const street of streets) addTo(byName, nameKey(street.record.name), street);

  const alleyMouths = ways.flatMap((way) => {
    const [, number, street] = ALLEY.exec(nameOf(way.tags)!) ?? [];
    const ends = pointsOf([...way.line.slice(0, 2), ...way.line.slice(-2)]);
    return number && street ? [{ number, street, ends }] : [];
  });
  const known = [
    ...numbered.map(({ number, street, ...at }) => ({ number, street, ends: [at] })),
    ...alleyMouths,
  ];
  for (const { number, street, ends } of known) {
    const options = (byName.get(nameKey(street)) ?? []).flatMap(({ record, samples, reach }) =>
      ends
        .filter((at) => boxHolds(reach, at))
        .map((at) => ({ record, at, gapM: Math.min(...samples.map((sample) => flatDistanceM(at, sample))) })),
    );
    const best = maxBy(options, ({ gapM }) => -gapM);
    if (!best || best.gapM > SAME_STREET_M) continue;
    const houses = (best.record.houses ??= []);
    const label = standardNumber(number);
    if (houses.some((house) => house.number === label)) continue;
    houses.push({ number: label, address: formatAddress(localityAt(best.at)), ...best.at });
  }
  return streets.map(({ record }) => record);
}

function sampleWay(way: OsmWay, localityAt: (at: LatLng) => Locality): Sample[] {
  const points = pointsOf(way.line);
  const samples: Sample[] = [];
  let sinceM = Infinity;
  points.slice(1).forEach((end, index) => {
    const start = points[index]!;
    const lengthM = flatDistanceM(start, end);
    if ((sinceM += lengthM) < SAMPLE_EVERY_M || lengthM === 0) return;
    sinceM = 0;
    const count = Math.ceil(lengthM / SAMPLE_EVERY_M);
    for (let step = 0; step < count; step++) {
      const at = between(start, end, (step + 0.5) / count);
      for (const side of [KERB_M / lengthM, -KERB_M / lengthM]) {
        const kerb = {
          lat: at.lat + (end.lng - start.lng) * side,
          lng: at.lng - (end.lat - start.lat) * side,
        };
        const { ward, district } = localityAt(kerb);
        samples.push({ lat: at.lat, lng: at.lng, ward, district, way });
      }
    }
  });
  return samples;
}

function cluster(pieces: Sample[][]): Cluster[] {
  let clusters: Cluster[] = [];
  for (const piece of pieces) {
    const box = boxOf(piece);
    const touching = clusters.filter(({ reach }) => boxesMeet(reach, box));
    const samples = [...piece, ...touching.flatMap((other) => other.samples)];
    clusters = clusters.filter((other) => !touching.includes(other));
    clusters.push({ samples, reach: widen(boxOf(samples), SAME_STREET_M) });
  }
  return clusters;
}

function boxOf(samples: Sample[]): Bbox {
  return boundsOf(samples.map(({ lat, lng }) => [lng, lat]));
}

function toRecord(samples: Sample[]): PlaceRecord {
  const [west, south, east, north] = boxOf(samples);
  const centre = { lat: (south + north) / 2, lng: (west + east) / 2 };
  const middle = maxBy(samples, (sample) => -flatDistanceM(sample, centre))!;
  const ways = [...new Set(samples.map(({ way }) => way))];
  const wards = [...new Set(samples.flatMap(({ ward }) => ward ?? []))];
  const name = streetName(nameOf(middle.way.tags)!);
  const isAlley = ALLEY.test(name);
  const rank = Math.max(...ways.map(({ tags }) => MAIN_ROAD_PROMINENCE[roadClass(tags)!] ?? 0));
  const lengthBonus = Math.min(0.1, samples.length / 300);
  return {
    role: isAlley ? 'alley' : 'street',
    name,
    aliases: [...new Set(ways.flatMap(({ tags }) => aliasesOf(tags))), ...(rank > 0 ? initialsOf(name) : [])],
    address: formatAddress({ district: middle.district, ward: wards.length === 1 ? wards[0] : undefined }),
    wards: wards.length > 1 ? wards.join(', ') : undefined,
    kind: 'đường',
    lat: middle.lat,
    lng: middle.lng,
    prominence: isAlley ? 0.05 : (rank || 0.3) + lengthBonus,
    radiusM: 0,
  };
}

/** Long names of main roads are written by their initials: NTMK, CMT8. */
function initialsOf(name: string): string[] {
  const words = standardWords(writtenWords(name));
  return words.length >= 3 ? [words.map((word) => word[0]).join('')] : [];
}
