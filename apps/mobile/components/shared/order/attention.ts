import { isCarrying, isFetching, type Order, type Problem } from '@errand/core';
import { t } from '@lingui/core/macro';

/** The higher price that the customer can still approve. */
export function openPriceRequest({ status, priceRequest }: Order): Order['priceRequest'] {
  return isFetching(status) && priceRequest?.status !== 'approved' ? priceRequest : undefined;
}

export function failedHandover({ status, problems }: Order): Problem | undefined {
  return isCarrying(status)
    ? problems.find(({ kind, resolvedAt }) => kind === 'cant_deliver' && !resolvedAt)
    : undefined;
}

/** What matters more than the order's status, if anything does. */
export function attentionLabel(order: Order): string | undefined {
  if (order.pendingPayment) return t`Checking payment`;
  if (openPriceRequest(order)?.status === 'pending') return t`Price needs approval`;
  if (failedHandover(order)) return t`Can't deliver`;
  return order.amountDue > 0 ? t`Amount due` : undefined;
}
