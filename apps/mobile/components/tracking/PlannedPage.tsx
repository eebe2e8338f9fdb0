import { formatPhone, parcelsOf, type Order } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { orderTitle } from '@/components/shared/order/wording';
import { Box } from '@/components/ui/Box';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

import { Hero } from './Hero';
import { OrderDetails } from './OrderDetails';
import { OrderNews } from './OrderNews';
import { TrackingHead } from './TrackingHead';
import type { Actions, OrderSheetName } from './use-actions';

interface Props {
  order: Order;
  actions: Actions;
  onOpen: (sheet: OrderSheetName) => void;
}

/** An order that waits for its time, or for its receiver's address. Until then it can still be changed. */
export function PlannedPage({ order, actions: { main, others }, onOpen }: Props): ReactElement {
  const { t } = useLingui();
  const { contactName, contactPhone = '' } = parcelsOf(order)[0] ?? {};
  const { gift, note } = order;
  return (
    <Screen title={orderTitle(order)} footer={main && <Button {...main} />}>
      <Hero order={order} />
      <TrackingHead order={order} />
      <OrderNews order={order} />
      <Column>
        <Box rows>
          {!gift?.askAddress && (
            <ListRow
              icon="person-outline"
              title={t`Change the receiver`}
              subtitle={[contactName, formatPhone(contactPhone)].filter(Boolean).join(' · ')}
              onPress={() => onOpen('contact')}
            />
          )}
          {gift && (
            <ListRow
              icon="create-outline"
              title={t`Change the note`}
              subtitle={note}
              onPress={() => onOpen('note')}
            />
          )}
        </Box>
        <Text
          variant="small"
          tone="muted"
        >{t`You can make changes until we start looking for a courier. Cancelling is free.`}</Text>
      </Column>
      <OrderDetails order={order} actions={others} />
    </Screen>
  );
}
