import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';

import { fetchPlaceAt } from '@/api/places';
import { locate } from '@/components/shared/location/location';
import { FieldError } from '@/components/ui/FieldError';
import { ListRow } from '@/components/ui/ListRow';
import { Spinner } from '@/components/ui/Spinner';
import { useLocation } from '@/stores/location';

import { pinnedPlace, type ChosenPlace } from './chosen-place';

export function useLocationDenied(): boolean {
  return useLocation(({ permission, standsInCentre }) => permission === 'denied' && !standsInCentre);
}

export function CurrentLocationRow({ onPick }: { onPick: (place: ChosenPlace) => void }): ReactElement {
  const { t } = useLingui();
  const [status, setStatus] = useState<'locating' | 'failed'>();

  async function pickHere(): Promise<void> {
    setStatus('locating');
    const here = await locate({ ask: true });
    if (here) onPick(pinnedPlace(here, await fetchPlaceAt(here).catch(() => undefined)));
    else setStatus('failed');
  }

  return (
    <>
      <ListRow
        icon="locate-outline"
        tone="tint"
        title={t`Use my current location`}
        disabled={status === 'locating'}
        right={status === 'locating' ? <Spinner /> : null}
        onPress={() => void pickHere()}
      />
      {status === 'failed' && (
        <FieldError message={t`Your location could not be found. Search for the place.`} />
      )}
    </>
  );
}
