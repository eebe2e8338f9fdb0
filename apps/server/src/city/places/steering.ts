import { flatDistanceM, foldText, type LatLng } from '@errand/core';
import type { District, ReadAddress } from '@errand/core/reading';
import { boxAround } from '../geometry';
import { untitled, type Locality } from './districts';
import { WARDS, nearestWard } from './wards';

/** A street that is a border has houses of both sides. */
const BORDER_M = 50;
/** The built-in wards place a border only this well. */
const ROUGH_BORDER_M = 900;
const WARD_RADIUS_M = { sure: 1300, farthest: 3500 };
/** From 2021 the city of Thủ Đức held these too. */
const ALSO_HELD: Partial<Record<District, District[]>> = { 'Thủ Đức': ['Quận 2', 'Quận 9'] };
/** A ward counts for less beside a district, since wards were merged and renumbered. */
const WARD_SHARE = { withDistrict: 0.3, alone: 0.8 };

/** How the ward and district that were typed bear on a search. */
export interface Steering {
  /** From 0, for a place that lies in them, to 1 or a little over. */
  misfit(place: LatLng, mapped: Locality): number;
  /** Where they are, if that is known. */
  middle?: LatLng;
}

const keys = new Map<string, string>();
const keyOf = (name: string): string => foldText(untitled(name)).replace(/^0/, '');
/** For the map's own names, which are few. */
const knownKeyOf = (name: string): string => keys.get(name) ?? keys.set(name, keyOf(name)).get(name)!;
const clamped = (share: number): number => Math.min(1, Math.max(0, share));

export function steeringOf(read: ReadAddress, localityAt: (at: LatLng) => Locality): Steering {
  const districts = read.district ? [read.district, ...(ALSO_HELD[read.district] ?? [])] : [];
  const districtKeys = districts.map(knownKeyOf);
  const districtWards = districts.flatMap((name) => WARDS.filter(({ district }) => district === name));
  const wardKey = keyOf(read.ward ?? read.quarter?.split(', ').at(-1) ?? '');
  const ward = (read.district ? districtWards : WARDS).find(({ name }) => knownKeyOf(name) === wardKey);

  function isBeside(place: LatLng): boolean {
    const [west, south, east, north] = boxAround(place, BORDER_M);
    return [south, north].some((lat) =>
      [west, east].some((lng) => districtKeys.includes(knownKeyOf(localityAt({ lat, lng }).district ?? ''))),
    );
  }

  function outsideDistrict(place: LatLng, mapped: string | undefined): number {
    if (!read.district || districtKeys.includes(knownKeyOf(mapped ?? ''))) return 0;
    const [own, any] = [nearestWard(place, districtWards), nearestWard(place)];
    const roughly =
      own && any
        ? clamped((flatDistanceM(place, own) - flatDistanceM(place, any)) / (2 * ROUGH_BORDER_M))
        : 1;
    // A map of 2021 to 2025 has no Quận 2 or Quận 9.
    if (!mapped || mapped === 'Thành phố Thủ Đức') return roughly;
    return roughly < 1 && isBeside(place) ? 0.02 : 1;
  }

  function outsideWard(place: LatLng, mapped: string | undefined): number {
    if (!wardKey || knownKeyOf(mapped ?? '') === wardKey) return 0;
    const { sure, farthest } = WARD_RADIUS_M;
    if (ward) return 0.2 + 0.8 * clamped((flatDistanceM(place, ward) - sure) / (farthest - sure));
    // The map may not know the ward by that name, so this says little.
    return mapped ? 0.4 : 0.2;
  }

  return {
    middle: ward ?? districtWards[0],
    misfit(place, mapped) {
      if (!read.district && !wardKey) return 0;
      const share = read.district ? WARD_SHARE.withDistrict : WARD_SHARE.alone;
      return outsideDistrict(place, mapped.district) + share * outsideWard(place, mapped.ward);
    },
  };
}
