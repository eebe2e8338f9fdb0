import { flatDistanceM, type LatLng } from '@errand/core';
import { between, boundsOf, boxesMeet, boxHolds, pointsOf, widen, type Bbox } from '../geometry';
import { formatAddress, type Locality } from '../places/districts';
import type { Located, PlaceRecord } from '../places/placeRecord';
import { streetKey, standardWords, writtenWords } from '../places/vocabulary';
import { nearestWard, type Ward } from '../places/wards';
import { ALLEY, SAME_STREET_M, addHouses, type NumberedPoint } from './compileHouses';
import type { OsmWay } from './extract';
import { addTo, maxBy } from '../lists';
import { aliasesOf, nameOf, streetName } from './names';
import { roadClass } from './roadRules';

const SAMPLE_EVERY_M = 100;
/** A street that is a border belongs to the districts on both sides. */
const KERB_M = 12;
const MAIN_ROAD_PROMINENCE: Partial<Record<string, number>> = {
  trunk: 0.55,
  primary: 0.55,
  secondary: 0.5,
  tertiary: 0.45,
};

interface Sample extends LatLng, Locality {
  way: OsmWay;
  /** Where the map has no district, the built-in ward that is nearest. */
  guessed?: Ward;
}

interface Cluster {
  samples: Sample[];
  reach: Bbox;
}

/** One record for each street in each district that it crosses, or once did, holding its known house numbers. */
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
      if (boxHolds(bbox, sample)) addTo(byDistrict, sample.district ?? sample.guessed?.district, sample);
    }
    const key = streetKey(nameOf(way.tags)!);
    for (const [district, samples] of byDistrict) addTo(groups, `${key}|${district}`, samples);
  }

  const streets = [...groups.values()]
    .flatMap(cluster)
    .map(({ samples, reach }) => ({ samples, reach, record: toRecord(samples) }));
  const unmapped = addHouses(streets, ways, numbered, localityAt);
  return [...streets.map(({ record }) => record), ...unmapped];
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
        samples.push({
          lat: at.lat,
          lng: at.lng,
          ward,
          district,
          way,
          guessed: district ? undefined : nearestWard(at),
        });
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

function middleOf(samples: Sample[]): Sample {
  const [west, south, east, north] = boxOf(samples);
  const centre = { lat: (south + north) / 2, lng: (west + east) / 2 };
  return maxBy(samples, (sample) => -flatDistanceM(sample, centre))!;
}

function stretchesOf(samples: Sample[]): Located[] | undefined {
  const byWard = new Map<string | undefined, Sample[]>();
  for (const sample of samples) addTo(byWard, sample.ward ?? sample.guessed?.name, sample);
  if (byWard.size < 2) return undefined;
  return [...byWard.values()]
    .map(middleOf)
    .map((at) => ({ address: formatAddress(at), lat: at.lat, lng: at.lng }));
}

function toRecord(samples: Sample[]): PlaceRecord {
  const middle = middleOf(samples);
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
    // With no district, only a ward tells it from its namesakes.
    address: middle.district && wards.length > 1 ? middle.district : formatAddress(middle),
    stretches: stretchesOf(samples),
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
