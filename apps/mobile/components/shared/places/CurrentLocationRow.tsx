import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { fetchPlaceAt } from '@/api/places';
import { locateDoor } from '@/components/shared/location/location';
import { FieldError } from '@/components/ui/FieldError';
import { ListRow } from '@/components/ui/ListRow';
import { Spinner } from '@/components/ui/Spinner';
import { useLocation } from '@/stores/location';

import { pinnedPlace, type ChosenPlace } from './chosen-place';

interface Props {
  onPick: (place: ChosenPlace) => void;
  linkToken?: string;
}

export function useLocationDenied(): boolean {
  return useLocation(({ permission, standsInCentre }) => permission === 'denied' && !standsInCentre);
}

async function placeHere(linkToken: string | undefined): Promise<ChosenPlace | 'rough' | null> {
  const here = await locateDoor();
  if (!here || here === 'rough') return here;
  return pinnedPlace(here, await fetchPlaceAt(here, linkToken).catch(() => undefined));
}

/** Show it only while no other place is being chosen: a fix that comes after the row has gone is dropped. */
export function CurrentLocationRow({ onPick, linkToken }: Props): ReactElement {
  const { t } = useLingui();
  const { mutate, isPending, data } = useMutation({ mutationFn: () => placeHere(linkToken) });

  return (
    <>
      <ListRow
        icon="locate-outline"
        tone="tint"
        title={t`Use my current location`}
        disabled={isPending}
        right={isPending ? <Spinner /> : null}
        onPress={() =>
          mutate(undefined, { onSuccess: (place) => place && place !== 'rough' && onPick(place) })
        }
      />
      {data === 'rough' && (
        <FieldError
          message={t`Your device knows only roughly where you are. Allow precise location, or search for the place.`}
        />
      )}
      {data === null && <FieldError message={t`Your location could not be found. Search for the place.`} />}
    </>
  );
}
