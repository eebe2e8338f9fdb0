import { parcelsOf, type Order, type Stop } from '@errand/core';
import { t } from '@lingui/core/macro';

export function courierName({ courier }: Order): string {
  return courier?.name ?? t`the courier`;
}

/** Who is at a drop-off, by default the first. */
export function receiverAt(order: Order, stop: Stop | undefined = parcelsOf(order)[0]): string {
  return stop?.contactName || order.gift?.to || t`the receiver`;
}

/** Whether a drop-off is at someone else's door, and not the customer's own. */
export function isForAnother({ gift, customer }: Order, { contactPhone }: Stop): boolean {
  return gift !== undefined || (contactPhone !== undefined && contactPhone !== customer?.phone);
}
