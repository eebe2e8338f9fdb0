import type { StopKind } from '@errand/core';
import type { ReactElement } from 'react';

import { useAddresses } from '@/api/addresses';
import { useRecentStops } from '@/api/places';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';

import { contactLine, type ChosenPlace } from './chosen-place';

interface Props {
  /** Stops of this kind come first, and only they bring their contact. */
  kind?: StopKind;
  limit?: number;
  onPick: (place: ChosenPlace) => void;
}

interface Known {
  icon: IconName;
  title: string;
  place: ChosenPlace;
}

/** Recent receivers and places, and saved addresses, as rows. */
export function KnownPlaces({ kind, limit, onPick }: Props): ReactElement {
  const recent = useRecentStops().data ?? [];
  const addresses = useAddresses().data ?? [];

  const alike = recent
    .filter((stop) => stop.kind === kind)
    .map((place): Known => {
      const contact = contactLine(place);
      return { icon: contact ? 'person-outline' : 'time-outline', title: contact || place.placeName, place };
    });
  const saved = addresses.map(({ label, text, lat, lng, directions }): Known => ({
    icon: 'bookmark-outline',
    title: label,
    place: { placeName: text, lat, lng, directions },
  }));
  const others = recent
    .filter((stop, index) => recent.findIndex(({ placeName }) => placeName === stop.placeName) === index)
    .filter((stop) => ![...alike, ...saved].some(({ place }) => place.placeName === stop.placeName))
    .map(({ placeName, lat, lng }): Known => ({
      icon: 'time-outline',
      title: placeName,
      place: { placeName, lat, lng },
    }));

  // A short list keeps a row for a saved address, and offers neither home as a store nor the drop-off as the pick-up.
  const shortlist = kind === 'buy' ? alike : [...alike.slice(0, 2), ...saved, ...alike.slice(2)];
  const rows = limit ? shortlist.slice(0, limit) : [...saved, ...alike, ...others];

  return (
    <>
      {rows.map(({ icon, title, place }, index) => (
        <ListRow
          key={index}
          icon={icon}
          title={title}
          subtitle={title === place.placeName ? undefined : place.placeName}
          right={null}
          onPress={() => onPick(place)}
        />
      ))}
    </>
  );
}
