import { ORDER_TYPES } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { startOrder } from '@/components/shared/draft/entry';
import { SERVICE_LOOKS } from '@/lib/services';

import { ArtTiles } from './ArtTiles';

export function ServiceTiles(): ReactElement {
  const { t } = useLingui();
  const tiles = ORDER_TYPES.map((type) => ({
    label: SERVICE_LOOKS[type].action(),
    art: SERVICE_LOOKS[type].art,
    onPress: () => startOrder({ type }),
  }));
  return <ArtTiles title={t`What do you need?`} tiles={tiles} />;
}
