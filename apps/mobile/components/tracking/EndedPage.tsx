import type { Order } from '@errand/core';
import type { ReactElement } from 'react';

import { MessagesButton } from '@/components/shared/messages/MessagesButton';
import { CourierRow } from '@/components/shared/order/CourierRow';
import { orderTitle } from '@/components/shared/order/wording';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';

import { Hero } from './Hero';
import { OrderDetails } from './OrderDetails';
import { OrderNews } from './OrderNews';
import { TrackingHead } from './TrackingHead';
import type { Actions } from './use-actions';
import { useFeedback } from './use-feedback';

/** A delivered order leads with its door photo, then the thanks, rating and tip. Any other says what happened. */
export function EndedPage({
  order,
  actions: { main, others },
}: {
  order: Order;
  actions: Actions;
}): ReactElement {
  const feedback = useFeedback(order);
  const delivered = order.status === 'delivered';
  return (
    <Screen title={orderTitle(order)} footer={feedback.footer ?? (main && <Button {...main} />)}>
      <Hero order={order} />
      <TrackingHead order={order} />
      <OrderNews order={order} />
      {delivered ? feedback.fields : order.courier && <CourierRow courier={order.courier} />}
      {Boolean(order.unread) && (
        <Row>
          <MessagesButton order={order} />
        </Row>
      )}
      <OrderDetails order={order} actions={feedback.footer && main ? [main, ...others] : others} />
    </Screen>
  );
}
