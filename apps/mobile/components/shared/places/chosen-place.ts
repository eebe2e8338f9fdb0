import { formatPhone, type LatLng, type Pasted, type Place, type RecentStop } from '@errand/core';
import { t } from '@lingui/core/macro';

/** A recent stop or a pasted message also brings whoever is there, and the way to their door. */
export type ChosenPlace = Omit<RecentStop, 'kind'> & Pick<Pasted, 'amount'>;

export const ADDRESS_CHARACTERS = 200;

export function chosenPlace({ name, address, lat, lng, precision }: Place, pasted?: Pasted): ChosenPlace {
  const placeName = address.includes(name) ? address : [name, address].filter(Boolean).join(', ');
  return { ...pasted, placeName: placeName.slice(0, ADDRESS_CHARACTERS), lat, lng, precision };
}

/** The exact point, under its address if the server could give one. */
export function pinnedPlace({ lat, lng }: LatLng, nearest: Place | undefined): ChosenPlace {
  const coordinates = `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
  return { placeName: nearest ? chosenPlace(nearest).placeName : t`Pin at ${coordinates}`, lat, lng };
}

export function isGuess({ precision = 'exact' }: Pick<ChosenPlace, 'precision'>): boolean {
  return precision !== 'exact';
}

export function contactLine({
  contactName,
  contactPhone = '',
}: Pick<ChosenPlace, 'contactName' | 'contactPhone'>): string {
  return [contactName, formatPhone(contactPhone)].filter(Boolean).join(' · ');
}
