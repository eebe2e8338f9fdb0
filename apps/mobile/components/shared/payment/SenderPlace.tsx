import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import type { ChosenPlace } from '@/components/shared/places/chosen-place';
import { PlaceSheet } from '@/components/shared/places/PlaceSheet';
import { Box } from '@/components/ui/Box';
import { ListRow } from '@/components/ui/ListRow';
import type { NamedPoint } from '@/stores/draft';

interface Props {
  place: NamedPoint | null | undefined;
  onPick: (place: ChosenPlace) => void;
  asking: boolean;
  onAsk: (asking: boolean) => void;
}

/** Where the courier takes the cash for a gift, so that the receiver never pays. */
export function SenderPlace({ place, onPick, asking, onAsk }: Props): ReactElement {
  const { t } = useLingui();
  return (
    <Box rows>
      <ListRow
        icon="location-outline"
        title={place ? t`You pay at` : t`Where will you pay?`}
        subtitle={place?.placeName ?? t`The fee includes the ride from there to the shop`}
        onPress={() => onAsk(true)}
      />
      <PlaceSheet
        open={asking}
        onClose={() => onAsk(false)}
        title={t`Where will you pay?`}
        kind="pickup"
        onPick={onPick}
      />
    </Box>
  );
}
