import type { Order } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { MessagesButton } from '@/components/shared/messages/MessagesButton';
import { heldStop } from '@/components/shared/order/attention';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { call } from '@/lib/call';

import { isForAnother, receiverAt } from './names';

function CallChip({ name, phone }: { name: string; phone?: string }): ReactElement | null {
  const { t } = useLingui();
  return phone ? <Chip icon="call-outline" label={t`Call ${name}`} onPress={() => call(phone)} /> : null;
}

/** Who can help at a closed door: first whoever should have been there, then the courier. */
export function Contacts({ order }: { order: Order }): ReactElement {
  const stop = heldStop(order);
  return (
    <ChipRow>
      {stop && isForAnother(order, stop) && (
        <CallChip name={receiverAt(order, stop)} phone={stop.contactPhone} />
      )}
      <MessagesButton order={order} />
      {order.courier && <CallChip {...order.courier} />}
    </ChipRow>
  );
}
