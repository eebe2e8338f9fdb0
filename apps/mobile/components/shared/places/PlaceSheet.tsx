import { CITY_CENTRE, MAX_PLACE_QUERY, type LatLng, type StopKind } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { usePlaceSearch } from '@/api/places';
import { useOutsideArea, usePosition } from '@/components/shared/location/location';
import { FieldError } from '@/components/ui/FieldError';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useDebounced } from '@/lib/use-debounced';

import { AddressInput } from './AddressInput';
import { ADDRESS_CHARACTERS, isGuess, type ChosenPlace } from './chosen-place';
import { CurrentLocationRow, useLocationDenied } from './CurrentLocationRow';
import { KnownPlaces } from './KnownPlaces';
import { PinSheet } from './PinSheet';
import { AsTypedRow, PlaceResults } from './PlaceResults';

interface Props {
  open: boolean;
  onClose: () => void;
  /** A guessed pin has been confirmed by then. The sheet closes itself afterwards. */
  onPick: (place: ChosenPlace) => void;
  title?: string;
  kind?: StopKind;
  /** Where a new pin starts, and what search looks near. */
  near?: LatLng | null;
  /** The place so far, whose pin can be moved without losing its address. */
  current?: ChosenPlace | null;
  /** A gift's link, with which no account is needed. */
  linkToken?: string;
  initialText?: string;
  /** Whether a pasted amount is wanted. */
  takesAmount?: boolean;
  /** Gives true if it has dealt with the text, as with several messages, and the sheet then closes. */
  onText?: (text: string) => boolean;
}

const SEARCH_PAUSE_MS = 150;

function OpenPlaceSheet(props: Props): ReactElement {
  const { onClose, onPick, kind, near, current, linkToken, initialText = '', takesAmount, onText } = props;
  const { t } = useLingui();
  const title = props.title ?? t`Choose a place`;
  const [typed, setTyped] = useState(initialText);
  const [checking, setChecking] = useState<ChosenPlace>();
  const position = usePosition();
  const outside = useOutsideArea();
  const denied = useLocationDenied();
  const origin = near ?? current ?? (outside ? null : position);
  const { lat, lng } = origin ?? CITY_CENTRE;

  const text = typed.trim();
  const limit = MAX_PLACE_QUERY;
  const searchable = text.length > limit ? '' : text;
  const words = useDebounced(searchable, SEARCH_PAUSE_MS);
  const search = usePlaceSearch(words, { near: origin, linkToken });
  const stale = words !== searchable || search.isPlaceholderData || search.isLoading;

  function pick(place: ChosenPlace): void {
    onPick(place);
    onClose();
  }

  function choose({ amount, ...found }: ChosenPlace): void {
    const place = takesAmount ? { ...found, amount } : found;
    if (isGuess(place)) setChecking(place);
    else pick(place);
  }

  const starters = (
    <>
      {current && (
        <ListRow
          icon="move-outline"
          tone="tint"
          title={t`Move the pin`}
          subtitle={current.placeName}
          right={null}
          onPress={() => setChecking(current)}
        />
      )}
      {denied ? (
        <Text variant="small" tone="muted">{t`Location is off, so find the place by searching.`}</Text>
      ) : (
        <>
          {!checking && <CurrentLocationRow onPick={pick} linkToken={linkToken} />}
          <ListRow
            icon="map-outline"
            tone="tint"
            title={t`Choose on the map`}
            right={null}
            onPress={() => setChecking({ placeName: '', lat, lng })}
          />
        </>
      )}
      {!linkToken && <KnownPlaces kind={kind} onPick={pick} />}
    </>
  );

  const unsearched = text.replace(/\s+/g, ' ').slice(0, ADDRESS_CHARACTERS);
  const results = (
    <>
      <QueryView query={search}>
        {(found) => <PlaceResults found={found} stale={stale} onChoose={choose} />}
      </QueryView>
      {search.isLoadingError && (
        <AsTypedRow
          text={unsearched}
          onPress={() => choose({ placeName: unsearched, lat, lng, precision: 'street' })}
        />
      )}
    </>
  );

  return (
    <>
      <Sheet open onClose={onClose} title={title}>
        <Column gap="xs" aria-busy={text !== '' && stale} style={styles.finder}>
          <AddressInput
            value={typed}
            searching={searchable !== '' && stale}
            onChange={(next) => (onText?.(next) ? onClose() : setTyped(next))}
          />
          {text === '' && starters}
          {searchable !== '' && results}
          {text.length > limit && (
            <FieldError message={t`This is over ${limit} characters. Keep the part with the address.`} />
          )}
        </Column>
      </Sheet>
      {checking && (
        <PinSheet
          title={title}
          place={checking}
          linkToken={linkToken}
          onConfirm={pick}
          onClose={() => setChecking(undefined)}
        />
      )}
    </>
  );
}

/** Finds a place from typed or pasted text, among saved and recent ones, from the device's location, or with a pin. */
export function PlaceSheet(props: Props): ReactElement | null {
  return props.open ? <OpenPlaceSheet {...props} /> : null;
}

const styles = StyleSheet.create((_theme, runtime) => ({
  // Tall from the start, so that the field stays put while results come and go.
  finder: { minHeight: runtime.screen.height * 0.7 },
}));
