import { ORDER_TYPES, type OrderType } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { SERVICE_ART } from '@/components/tracking/wording';
import { startOrder } from '@/components/wizard/entry';

import { ArtTiles } from './ArtTiles';

export function ServiceTiles(): ReactElement {
  const { t } = useLingui();
  const labels: Record<OrderType, string> = {
    gift: t`Send a gift`,
    purchase: t`Buy for me`,
    shop: t`Shop`,
    delivery: t`Deliver`,
    collect: t`Collect cash`,
  };
  const tiles = ORDER_TYPES.map((type) => ({
    label: labels[type],
    art: SERVICE_ART[type],
    onPress: () => startOrder({ type }),
  }));
  return <ArtTiles title={t`What do you need?`} tiles={tiles} />;
}
