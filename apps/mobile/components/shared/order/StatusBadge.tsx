import type { Order, OrderStatus } from '@errand/core';
import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Stack';
import type { Mood } from '@/styles/tones';

import { attentionLabel } from './attention';
import { statusLabel } from './wording';

const MOODS: Partial<Record<OrderStatus, Mood>> = {
  draft: 'warning',
  delivered: 'success',
  cancelled: 'neutral',
  failed: 'danger',
};

export function StatusBadge({ order }: { order: Order }): ReactElement {
  useLingui();
  const attention = attentionLabel(order);
  const checkingDraft = order.status === 'draft' && attention !== undefined;
  return (
    <Row wrap gap="xs">
      {!checkingDraft && (
        <Badge label={statusLabel(order.status, order.type)} mood={MOODS[order.status] ?? 'info'} />
      )}
      {attention !== undefined && <Badge label={attention} mood="warning" icon="alert-circle" />}
    </Row>
  );
}
