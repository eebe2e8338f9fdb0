import { CITY_CENTRE, type LatLng, type StopKind } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { usePlaceSearch } from '@/api/places';
import { useOutsideArea, usePosition } from '@/components/shared/location/location';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useDebounced } from '@/lib/use-debounced';

import { chosenPlace, type ChosenPlace } from './chosen-place';
import { CurrentLocationRow, useLocationDenied } from './CurrentLocationRow';
import { KnownPlaces } from './KnownPlaces';
import { PinPicker } from './PinPicker';

interface Props {
  open: boolean;
  onClose: () => void;
  /** The sheet closes itself afterwards. */
  onPick: (place: ChosenPlace) => void;
  title?: string;
  kind?: StopKind;
  /** Where the pin starts, and what search looks near. */
  near?: LatLng | null;
}

const SEARCH_PAUSE_MS = 150;

function PlaceFinder({ onPick, kind, near }: Pick<Props, 'onPick' | 'kind' | 'near'>): ReactElement {
  const { t } = useLingui();
  const [typed, setTyped] = useState('');
  const [pinning, setPinning] = useState(false);
  const position = usePosition();
  const outside = useOutsideArea();
  const denied = useLocationDenied();
  const origin = near ?? (outside ? null : position);
  const words = useDebounced(typed.trim(), SEARCH_PAUSE_MS);
  const search = usePlaceSearch(words, origin);

  if (pinning)
    return <PinPicker initial={origin ?? CITY_CENTRE} onPick={onPick} onSearch={() => setPinning(false)} />;

  const pinRow = !denied && (
    <ListRow
      icon="map-outline"
      tone="tint"
      title={t`Choose on the map`}
      right={null}
      onPress={() => setPinning(true)}
    />
  );

  return (
    <Column gap="xs" style={styles.finder}>
      <SearchField autoFocus label={t`Search for a place or address`} value={typed} onChangeText={setTyped} />
      {words === '' ? (
        <>
          {denied ? (
            <Text variant="small" tone="muted">{t`Location is off, so find the place by searching.`}</Text>
          ) : (
            <CurrentLocationRow onPick={onPick} />
          )}
          {pinRow}
          <KnownPlaces kind={kind} onPick={onPick} />
        </>
      ) : (
        <>
          <QueryView query={search}>
            {(places) =>
              places.length === 0 ? (
                <EmptyState
                  art="map"
                  title={t`No places match`}
                  message={t`Try the street, or a landmark nearby.`}
                />
              ) : (
                places.map((place, index) => (
                  <ListRow
                    key={index}
                    icon="location-outline"
                    title={place.name}
                    subtitle={place.address}
                    right={null}
                    onPress={() => onPick(chosenPlace(place))}
                  />
                ))
              )
            }
          </QueryView>
          {pinRow}
        </>
      )}
    </Column>
  );
}

/** Finds a place by search, among saved and recent ones, from the device's location, or with a pin. */
export function PlaceSheet({ open, onClose, onPick, title, ...finder }: Props): ReactElement {
  const { t } = useLingui();
  return (
    <Sheet open={open} onClose={onClose} title={title ?? t`Choose a place`}>
      <PlaceFinder
        {...finder}
        onPick={(place) => {
          onPick(place);
          onClose();
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create((_theme, runtime) => ({
  // Tall from the start, so that the field stays put while results come and go.
  finder: { minHeight: runtime.screen.height * 0.7 },
}));
