import type { LatLng } from '@errand/core';
import { readAddress } from '@errand/core/reading';
import { boundsOf, boxHolds, indexLines, ringAreaM2, type Bbox } from '../geometry';
import { nearestLineIn } from '../nearestLine';
import { formatAddress, indexBoundaries, isWardName, type Boundary } from '../places/districts';
import { landmarks } from '../places/landmarks';
import type { PlaceRecord } from '../places/placeRecord';
import type { NumberedPoint } from './compileHouses';
import { compileStreets } from './compileStreets';
import type { Extract, Tags } from './extract';
import { mergeDuplicates } from './mergeDuplicates';
import { aliasesOf, cleanName, nameOf, streetName } from './names';
import type { Outline } from './outlines';
import { classify, isBusStop } from './placeKinds';

const STREET_REACH_M = 150;
const LEAST_RADIUS_M = 12;

interface Site extends LatLng {
  tags: Tags;
  areaM2: number;
}

export function compileBoundaries(outlines: Outline[]): Boundary[] {
  return outlines.flatMap(({ tags, rings }): Boundary[] => {
    const name = tags.boundary === 'administrative' && nameOf(tags);
    if (name && isWardName(name)) return [{ level: 'ward', name, rings }];
    return name && tags.admin_level === '6' ? [{ level: 'district', name, rings }] : [];
  });
}

export function compilePlaces(
  extract: Extract,
  outlines: Outline[],
  boundaries: Boundary[],
  bbox: Bbox,
): PlaceRecord[] {
  const localityAt = indexBoundaries(boundaries);
  const streets = [...extract.ways.values()].filter(
    ({ tags }) => tags.highway && !isBusStop(tags) && nameOf(tags),
  );
  const frontages = streets.filter(({ tags }) => !tags.bridge && tags.highway !== 'service');
  const frontageLines = frontages.map(({ line }) => line);
  const nearestStreet = nearestLineIn(indexLines(frontageLines), (position) => frontageLines[position]);
  const sites: Site[] = [
    ...extract.points.map(({ tags, lat, lng }) => ({ tags, areaM2: 0, lat, lng })),
    ...outlines.filter(({ tags }) => !tags.highway && !tags.waterway && !tags.boundary).map(siteOf),
  ].filter((site) => boxHolds(bbox, site));

  function streetAddress(site: Site): string | undefined {
    const { 'addr:housenumber': number = '', 'addr:street': stated } = site.tags;
    if (stated) return cleanName(`${number} ${streetName(cleanName(stated))}`);
    const nearest = nearestStreet(site, STREET_REACH_M + Math.sqrt(site.areaM2) / 2);
    return nearest && streetName(nameOf(frontages[nearest.line]!.tags)!);
  }

  const spots = sites.flatMap((site): PlaceRecord[] => {
    const { tags, lat, lng, areaM2 } = site;
    const name = nameOf(tags);
    if (!name || tags.railway === 'proposed' || tags.construction || tags.proposed) return [];
    const common = { name, aliases: aliasesOf(tags), lat, lng };
    const address = formatAddress(localityAt(site), tags.place ? undefined : streetAddress(site));
    if (isBusStop(tags) && !tags.amenity && !tags.railway) {
      return [
        { ...common, role: 'stop', address: `Trạm xe buýt, ${address}`, kind: '', prominence: 0, radiusM: 0 },
      ];
    }
    const radiusM = Math.max(LEAST_RADIUS_M, Math.sqrt(areaM2) / 2);
    const role = tags.place ? 'district' : 'spot';
    return [{ ...common, ...classify(name, tags, areaM2), role, address, radiusM: tags.place ? 0 : radiusM }];
  });

  const districts = boundaries.flatMap(({ level, name, rings }): PlaceRecord[] => {
    const { lat, lng } = siteOf({ tags: {}, rings });
    if (!boxHolds(bbox, { lat, lng })) return [];
    const address = level === 'ward' ? (localityAt({ lat, lng }).district ?? '') : '';
    const prominence = level === 'ward' ? 0.45 : 0.7;
    return [{ role: 'district', name, aliases: [], address, kind: '', lat, lng, prominence, radiusM: 0 }];
  });

  const numbered = sites.flatMap(({ tags, lat, lng }): NumberedPoint[] => {
    const { 'addr:housenumber': number, 'addr:street': street } = tags;
    if (!number || !street) return [];
    // Mappers fill these tags as people write addresses: with a floor, a ward, or two numbers.
    return number.split(';').flatMap((one) => {
      const read = readAddress(`${one} ${streetName(cleanName(street))}`);
      return read.number && !read.numberOf?.startsWith('H')
        ? [{ number: read.number, street: read.street, lat, lng }]
        : [];
    });
  });

  // The built-in landmarks stay, since an older extract lacks the newer ones.
  const builtIn = landmarks.filter((landmark) => boxHolds(bbox, landmark));
  return [
    ...mergeDuplicates([...builtIn, ...districts, ...spots]),
    ...compileStreets(streets, numbered, localityAt, bbox),
  ];
}

function siteOf({ tags, rings }: Outline): Site {
  const [west, south, east, north] = boundsOf(rings);
  const areaM2 = Math.max(...rings.map(ringAreaM2));
  return { tags, areaM2, lat: (south + north) / 2, lng: (west + east) / 2 };
}
