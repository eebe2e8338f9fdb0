import type { Order } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { MessagesButton } from '@/components/shared/messages/MessagesButton';
import { heldStop } from '@/components/shared/order/attention';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Stack';
import { call } from '@/lib/call';

import { isForAnother, receiverAt } from './names';

/** Who can help at a closed door: the courier, and whoever should have been there. */
export function Contacts({ order }: { order: Order }): ReactElement {
  const { t } = useLingui();
  const stop = heldStop(order);
  const people = [
    order.courier,
    stop && isForAnother(order, stop)
      ? { name: receiverAt(order, stop), phone: stop.contactPhone }
      : undefined,
  ].filter((person) => person !== undefined);
  return (
    <Row wrap>
      <MessagesButton order={order} />
      {people.map(
        ({ name, phone }, index) =>
          phone !== undefined && (
            <Chip key={index} icon="call-outline" label={t`Call ${name}`} onPress={() => call(phone)} />
          ),
      )}
    </Row>
  );
}
