import { isServed, refusalText, type LatLng } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { useConfig } from '@/api/config';
import { usePlaceAt } from '@/api/places';
import { PinMap } from '@/components/shared/map/PinMap';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Column } from '@/components/ui/Stack';
import { useOnline } from '@/lib/connectivity';
import { useLang } from '@/lib/i18n';

import { pinnedPlace, type ChosenPlace } from './chosen-place';

interface Props {
  initial: LatLng;
  onPick: (place: ChosenPlace) => void;
  onSearch: () => void;
}

export function PinPicker({ initial, onPick, onSearch }: Props): ReactElement {
  const { t } = useLingui();
  const lang = useLang();
  const areas = useConfig().data?.areas;
  const [at, setAt] = useState(initial);
  const address = usePlaceAt(at);
  const place = pinnedPlace(at, address.data);
  const outside = areas !== undefined && !isServed([at], areas);
  const advice = useOnline()
    ? t`Move the map to put the pin on the door.`
    : t`The map needs a connection. A saved address or your current location is safer.`;

  return (
    <Column>
      <PinMap initial={initial} onMove={setAt} style={styles.map} />
      <Column aria-live="polite">
        <ListRow
          icon="location-outline"
          strong
          title={address.isPending ? t`Finding the address…` : place.placeName}
          subtitle={outside ? refusalText('outside_area', lang) : advice}
        />
      </Column>
      <Button label={t`Use this place`} disabled={address.isPending} onPress={() => onPick(place)} />
      <Button variant="quiet" label={t`Search instead`} onPress={onSearch} />
    </Column>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  map: { height: Math.min(360, runtime.screen.height * 0.42), borderRadius: theme.radius.box },
}));
