import { formatPhone, type LatLng, type Place, type RecentStop } from '@errand/core';
import { t } from '@lingui/core/macro';

/** A recent stop also brings whoever was there, and the way to their door. */
export type ChosenPlace = Omit<RecentStop, 'kind'>;

export function chosenPlace({ name, address, lat, lng }: Place): ChosenPlace {
  const placeName = address.includes(name) ? address : [name, address].filter(Boolean).join(', ');
  return { placeName: placeName.slice(0, 200), lat, lng };
}

/** The exact point, under its address if the server could give one. */
export function pinnedPlace({ lat, lng }: LatLng, nearest: Place | undefined): ChosenPlace {
  const coordinates = `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
  return nearest ? chosenPlace({ ...nearest, lat, lng }) : { placeName: t`Pin at ${coordinates}`, lat, lng };
}

export function contactLine({ contactName, contactPhone = '' }: Partial<ChosenPlace>): string {
  return [contactName, formatPhone(contactPhone)].filter(Boolean).join(' · ');
}
