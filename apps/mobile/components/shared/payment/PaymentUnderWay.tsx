import type { Order } from '@errand/core';
import type { ReactElement } from 'react';

import { PayAnotherWay, PaymentProgress } from './PaymentProgress';
import { usePayment } from './use-payment';

/** For an order's own page. It draws nothing unless a payment of that order is under way. */
export function PaymentUnderWay({ order }: { order: Order }): ReactElement {
  const payment = usePayment(order);
  return (
    <>
      <PaymentProgress payment={payment} />
      <PayAnotherWay payment={payment} />
    </>
  );
}
