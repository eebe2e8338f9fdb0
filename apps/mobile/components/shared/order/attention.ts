import { isFetching, isHeld, isOnTheRoad, parcelsOf, type Order, type Stop } from '@errand/core';
import { t } from '@lingui/core/macro';

/** The higher price that the customer can still approve. */
export function openPriceRequest({ status, priceRequest }: Order): Order['priceRequest'] {
  return isFetching(status) && priceRequest?.status !== 'approved' ? priceRequest : undefined;
}

/** The failed hand-over that waits for a choice. The customer's comes before an operator's. */
export function heldStop({ status, stops }: Order): Stop | undefined {
  const held = isOnTheRoad(status) ? stops.filter(isHeld) : [];
  return held.find(({ failure }) => !failure?.choice) ?? held[0];
}

/** The drop-offs that a delivered order did not make. */
export function missedStops(order: Order): Stop[] {
  return order.status === 'delivered' ? parcelsOf(order).filter(({ state }) => state !== 'done') : [];
}

/** What an order asks of its reader besides its situation, if anything. */
export function attentionLabel({ amountDue, pendingPayment, unread }: Order): string | undefined {
  if (amountDue > 0) return pendingPayment ? t`Checking payment` : t`Amount due`;
  return unread ? t`New message` : undefined;
}
