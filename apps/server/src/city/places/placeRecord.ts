import type { Place } from '@errand/core';

/** A known number on a street: a tagged building, or the mouth of the alley that bears that number. */
export interface House extends Omit<Place, 'name' | 'precision'> {
  number: string;
}

export interface PlaceRecord extends Omit<Place, 'precision'> {
  role: 'spot' | 'street' | 'alley' | 'district' | 'stop';
  /** Other names: English, official, short, former. */
  aliases: string[];
  /** Words for what it is ("chợ"), which a query may add or leave out. */
  kind: string;
  /** From 0 to 1: how likely people are to mean this place rather than another of a like name. */
  prominence: number;
  /** About half its width; 0 for what a pin is never named after. */
  radiusM: number;
  /** Streets only: the wards that it runs through, and its known numbers. */
  wards?: string;
  houses?: House[];
}
