import { isOnTheRoad, situationOf, type Order } from '@errand/core';
import { t } from '@lingui/core/macro';
import { useLingui } from '@lingui/react';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { windowWords } from '@/components/shared/when/window-words';
import { Box } from '@/components/ui/Box';
import { Emoji } from '@/components/ui/Emoji';
import { ListRow } from '@/components/ui/ListRow';
import { SERVICE_LOOKS } from '@/lib/services';

import { attentionLabel } from './attention';
import { useProgress, type Progress } from './use-progress';
import { countdown, etaMinutes, orderTitle, situationLabel } from './wording';

function outlook(order: Order, { position, signalLost, leftMs }: Progress): string | undefined {
  const time = countdown(leftMs);
  switch (situationOf(order)) {
    case 'scheduled':
      return order.deliverAt && windowWords(order.deliverAt);
    case 'searching':
      return order.deliverAt ? windowWords(order.deliverAt) : t`${time} left`;
    case 'unpaid':
      return t`${time} left`;
    case 'held':
      return t`${time} left to choose`;
    case 'fetching':
    case 'on_its_way':
    case 'returning': {
      if (!position) return undefined;
      const minutes = etaMinutes(position.etaS);
      return signalLost ? t`Signal lost` : t`Arrives in about ${minutes} min`;
    }
    default:
      return undefined;
  }
}

export function ActiveOrderCard({ order }: { order: Order }): ReactElement {
  useLingui();
  const progress = useProgress(order);
  const parts = [situationLabel(order), outlook(order, progress), attentionLabel(order)];
  return (
    <Box rows>
      <ListRow
        strong
        title={orderTitle(order)}
        subtitle={parts.filter(Boolean).join(' · ')}
        left={
          <Emoji name={isOnTheRoad(order.status) ? 'scooter' : SERVICE_LOOKS[order.type].art} size={36} />
        }
        onPress={() => router.push(`/order/${order.id}`)}
      />
    </Box>
  );
}
