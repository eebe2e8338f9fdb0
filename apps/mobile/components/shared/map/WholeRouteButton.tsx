import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';

import { MapButtons } from './MapFrame';

interface Props {
  onPress(): void;
  bottomInset?: number;
}

export function WholeRouteButton({ onPress, bottomInset }: Props): ReactElement {
  const { t } = useLingui();
  return (
    <MapButtons bottomInset={bottomInset}>
      <IconButton floating icon="scan-outline" label={t`Show the whole route`} onPress={onPress} />
    </MapButtons>
  );
}
