import type { Order } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { CostBox } from '@/components/shared/order/CostBox';
import { OrderContents } from '@/components/shared/order/OrderContents';
import { Receipt } from '@/components/shared/order/Receipt';
import { Timeline } from '@/components/shared/order/Timeline';
import { Box } from '@/components/ui/Box';
import { ListRow } from '@/components/ui/ListRow';
import { Column } from '@/components/ui/Stack';
import { Heading } from '@/components/ui/Text';

import { DemoControls } from './DemoControls';
import type { Action } from './use-actions';

/** The lower part of an order's page, which is the same in every situation. */
export function OrderDetails({ order, actions }: { order: Order; actions: Action[] }): ReactElement {
  const { t } = useLingui();
  return (
    <>
      <DemoControls order={order} />
      {order.status !== 'draft' && order.status !== 'scheduled' && <Timeline order={order} />}
      <Box rows>
        {actions.map(({ label, icon, danger, onPress }) => (
          <ListRow
            key={label}
            title={label}
            icon={icon}
            tone={danger ? 'danger' : undefined}
            onPress={onPress}
          />
        ))}
      </Box>
      <OrderContents order={order} />
      <Column>
        <Heading>{t`Cost and payment`}</Heading>
        <CostBox order={order} />
        <Receipt order={order} />
      </Column>
    </>
  );
}
