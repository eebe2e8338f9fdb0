import type { Place, PlaceSearch } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';

import { chosenPlace, isGuess, type ChosenPlace } from './chosen-place';

interface Props {
  found: PlaceSearch;
  /** They answer an earlier text, so none can be tapped. */
  stale: boolean;
  onChoose: (place: ChosenPlace) => void;
}

export function PlaceResults({ found, stale, onChoose }: Props): ReactElement {
  const { t } = useLingui();
  const { items, pasted, asTyped, unreadLink } = found;
  const choose = (place: Place): void => onChoose(chosenPlace(place, pasted));

  return (
    <>
      {unreadLink && (
        <Banner
          mood="warning"
          title={t`A short map link holds no position`}
          message={t`Open it, then copy the address, the coordinates or the plus code.`}
        />
      )}
      {items.length === 0 && !unreadLink && (
        <Text variant="small" tone="muted">
          {t`No places match. Try the street or a landmark nearby, or keep the address and place its pin yourself.`}
        </Text>
      )}
      {items.map((place, index) => (
        <ListRow
          key={index}
          icon="location-outline"
          title={place.name}
          subtitle={place.address}
          right={isGuess(place) ? <Icon name="map-outline" size={18} tone="muted" /> : null}
          disabled={stale}
          onPress={() => choose(place)}
        />
      ))}
      {asTyped && (
        <AsTypedRow text={chosenPlace(asTyped).placeName} disabled={stale} onPress={() => choose(asTyped)} />
      )}
    </>
  );
}

export function AsTypedRow({
  text,
  ...row
}: {
  text: string;
  disabled?: boolean;
  onPress: () => void;
}): ReactElement {
  const { t } = useLingui();
  return (
    <ListRow
      {...row}
      icon="map-outline"
      tone="tint"
      title={t`Use as typed, and place the pin`}
      subtitle={text}
      right={null}
    />
  );
}
