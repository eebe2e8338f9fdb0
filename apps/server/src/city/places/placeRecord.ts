import type { LatLng } from '@errand/core';

export interface Located extends LatLng {
  /** As `formatAddress` writes it. */
  address: string;
}

/** A known number on a street: a tagged building, or the mouth of the alley that bears that number. */
export interface House extends Located {
  number: string;
  isMouth?: boolean;
}

export interface PlaceRecord extends Located {
  name: string;
  role: 'spot' | 'street' | 'alley' | 'district' | 'stop';
  /** Other names: English, official, short, former. */
  aliases: string[];
  /** Words for what it is ("chợ"), which a query may add or leave out. */
  kind: string;
  /** From 0 to 1: how likely people are to mean this place rather than another of a like name. */
  prominence: number;
  /** About half its width; 0 for what a pin is never named after. */
  radiusM: number;
  /** Streets only: the wards that it runs through, a point of it in each, and its known numbers. */
  wards?: string;
  stretches?: Located[];
  houses?: House[];
}
