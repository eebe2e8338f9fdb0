import { isOnTheRoad, type Order } from '@errand/core';
import { t } from '@lingui/core/macro';
import { useLingui } from '@lingui/react';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Box } from '@/components/ui/Box';
import { Emoji } from '@/components/ui/Emoji';
import { ListRow } from '@/components/ui/ListRow';
import { SERVICE_LOOKS } from '@/lib/services';

import { attentionLabel } from './attention';
import { useProgress, type Progress } from './use-progress';
import { countdown, etaMinutes, orderTitle, statusLabel } from './wording';

function outlook(order: Order, { position, signalLost, leftMs }: Progress): string | undefined {
  const time = countdown(leftMs);
  if (order.deadlineAt) return t`${time} left`;
  if (!position) return undefined;
  const minutes = etaMinutes(position.etaS);
  return signalLost ? t`Signal lost` : t`Arrives in about ${minutes} min`;
}

export function ActiveOrderCard({ order }: { order: Order }): ReactElement {
  useLingui();
  const progress = useProgress(order);
  const parts = [statusLabel(order.status, order.type), attentionLabel(order) ?? outlook(order, progress)];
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
