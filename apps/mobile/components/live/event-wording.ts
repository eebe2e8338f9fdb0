import type { Order, OrderStatus, UserEvent } from '@errand/core';
import { t } from '@lingui/core/macro';

import { formatsFor } from '@/lib/format';
import { currentLang } from '@/lib/i18n';

function money(amount = 0): string {
  return formatsFor(currentLang()).money(Math.abs(amount));
}

export function wasReleased(order: Order | undefined): boolean {
  return order?.events.some(({ reason }) => reason) ?? false;
}

function customerStatus(status: OrderStatus, order: Order | undefined): string | undefined {
  const courier = order?.courier?.name ?? t`A courier`;
  const atShop = order?.stops.some(({ kind }) => kind === 'buy');
  switch (status) {
    case 'draft':
      return undefined;
    case 'searching':
      return wasReleased(order)
        ? t`Your courier had to drop out. We are finding another`
        : t`We are finding you a courier`;
    case 'accepted':
      return t`${courier} accepted your order`;
    case 'at_pickup':
      return atShop ? t`${courier} has reached the shop` : t`${courier} has reached the pick-up`;
    case 'picked_up':
      return order?.type === 'purchase'
        ? t`${courier} has bought your items`
        : t`${courier} has picked up your order`;
    case 'delivering':
      return t`Your order is on its way`;
    case 'delivered':
      if (order?.type === 'collect') return t`Your cash has been collected`;
      return order?.type === 'gift' ? t`Your gift has arrived` : t`Your order has arrived`;
    case 'cancelled':
      return t`Your order was cancelled`;
    case 'failed':
      return t`We could not find a courier`;
  }
}

export function walletWords({ walletKind, amount: signed }: UserEvent): string | undefined {
  const amount = money(signed);
  return (
    walletKind &&
    {
      topup: t`${amount} added to your wallet`,
      payment: t`${amount} paid from your wallet`,
      refund: t`${amount} refunded to your wallet`,
      collection_return: t`${amount} of collected cash is in your wallet`,
      payout: t`${amount} paid out from your wallet`,
    }[walletKind]
  );
}

/** Undefined for what is not news, such as a courier's own steps. */
export function eventWords(
  event: UserEvent,
  order: Order | undefined,
  asCourier: boolean,
): string | undefined {
  const amount = money(event.amount);
  switch (event.kind) {
    case 'status':
      if (asCourier) return event.status === 'cancelled' ? t`Your job was cancelled` : undefined;
      return event.status && customerStatus(event.status, order);
    case 'wallet':
      return walletWords(event);
    case 'job':
      return t`New job nearby for ${amount}`;
    case 'cash':
      return t`Your courier received ${amount} in cash`;
    case 'price_request':
      return t`Your items cost ${amount}. Approve or decline`;
    case 'price_approved':
      return t`The customer approved ${amount}. Go ahead and buy`;
    case 'price_declined':
      return t`The customer declined ${amount}. Do not buy`;
    case 'payment_failed':
      return t`Your card payment of ${amount} did not go through`;
    case 'due_paid':
      return t`${amount} received. You have nothing more to pay`;
    case 'cant_deliver':
      return t`Your courier could not deliver`;
    case 'problem':
      return t`An order needs your attention`;
    case 'thanks':
      return t`The receiver sent you a thank-you`;
    case 'settlement':
      return t`${amount} of collected cash was handed to you`;
    case 'role':
      return asCourier ? t`You can now take jobs as a courier` : t`Your account's role has changed`;
  }
}
