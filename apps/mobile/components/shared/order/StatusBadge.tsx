import { situationOf, type Order, type Situation } from '@errand/core';
import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Stack';
import type { Mood } from '@/styles/tones';

import { attentionLabel, missedStops } from './attention';
import { situationLabel } from './wording';

const MOODS: Record<Situation, Mood> = {
  unpaid: 'warning',
  paying: 'warning',
  awaiting_address: 'info',
  scheduled: 'info',
  searching: 'info',
  fetching: 'info',
  price_asked: 'warning',
  on_its_way: 'info',
  held: 'danger',
  with_operator: 'warning',
  returning: 'warning',
  silent: 'warning',
  delivered: 'success',
  returned: 'danger',
  no_courier: 'danger',
  cancelled: 'neutral',
};

export function StatusBadge({ order }: { order: Order }): ReactElement {
  useLingui();
  const attention = attentionLabel(order);
  return (
    <Row wrap gap="xs">
      <Badge
        label={situationLabel(order)}
        mood={missedStops(order).length > 0 ? 'warning' : MOODS[situationOf(order)]}
      />
      {attention !== undefined && <Badge label={attention} mood="warning" icon="alert-circle" />}
    </Row>
  );
}
