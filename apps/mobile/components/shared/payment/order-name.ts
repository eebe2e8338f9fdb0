import type { OrderName } from '@errand/core';

import { shortCode } from '@/components/shared/order/wording';
import { SERVICE_LOOKS } from '@/lib/services';

/** The order's title, from the little that the wallet says of it. */
export function orderNameOf({ orderId = '', order }: { orderId?: string; order?: OrderName }): string {
  if (!order) return shortCode(orderId);
  const { type, receiver, store = '' } = order;
  return receiver ? SERVICE_LOOKS[type].orderTitle({ receiver, store }) : SERVICE_LOOKS[type].name();
}
