import { hasGoodsOut, type Order, type OrderStatus, type Stop, type UserEvent } from '@errand/core';
import { t } from '@lingui/core/macro';

import { missedStops } from '@/components/shared/order/attention';
import { placeOf } from '@/components/shared/order/wording';
import { windowWords } from '@/components/shared/when/window-words';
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
    case 'scheduled':
      return t`Your order is scheduled`;
    case 'searching':
      return wasReleased(order) ? t`We are finding you another courier` : t`We are finding you a courier`;
    case 'accepted':
      return t`${courier} accepted your order`;
    case 'at_pickup':
      return atShop ? t`${courier} has reached the shop` : t`${courier} has reached the pick-up`;
    case 'picked_up':
      return order?.goodsActual !== undefined
        ? t`${courier} has bought your items`
        : t`${courier} has picked up your order`;
    case 'delivering':
      return t`Your order is on its way`;
    case 'delivered':
      if (order && missedStops(order).length > 0) return t`Your order was partly delivered`;
      if (order?.collectAmount) return t`Your cash has been collected`;
      return order?.gift ? t`Your gift has arrived` : t`Your order has arrived`;
    case 'cancelled':
      if (order?.endCause === 'declined') return t`The receiver declined your gift`;
      return order?.endCause === 'sold_out'
        ? t`Sold out, so your order was cancelled`
        : t`Your order was cancelled`;
    case 'failed':
      return order?.endCause === 'returned'
        ? t`Your order could not be delivered`
        : t`We could not find a courier`;
  }
}

function courierStatus(status: OrderStatus | undefined, order: Order | undefined): string | undefined {
  if (status === 'searching') return t`You are no longer on this job`;
  if (status !== 'cancelled') return undefined;
  return order && hasGoodsOut(order)
    ? t`Your job was cancelled. Bring the goods back`
    : t`Your job was cancelled`;
}

function stopWords(stop: Stop | undefined): string | undefined {
  if (stop?.state !== 'done') return undefined;
  const name = stop.contactName || placeOf(stop);
  if (stop.kind === 'return') return t`Your goods are back at ${name}`;
  if (stop.kind !== 'dropoff') return stop.photo ? t`Picked up at ${name}` : undefined;
  const amount = money(stop.collectedAmount);
  return stop.collectedAmount === undefined ? t`Delivered to ${name}` : t`${amount} collected from ${name}`;
}

function decisionWords(stop: Stop | undefined, asCourier: boolean): string | undefined {
  switch (stop?.failure?.choice) {
    case 'retry':
      return asCourier ? t`Try the hand-over once more` : t`Your courier will try again`;
    case 'redirect':
      return asCourier ? t`Take it to another address` : t`Your courier is going to the new address`;
    case 'return':
      if (!stop.tasks.includes('hand_over')) return t`That stop has been given up`;
      return asCourier ? t`Bring it back` : t`Your courier is bringing it back`;
    case 'operator':
      return t`An operator will decide what happens to the goods`;
    default:
      return undefined;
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
      tip: t`${amount} tipped from your wallet`,
      adjustment:
        (signed ?? 0) < 0
          ? t`An operator took ${amount} from your wallet`
          : t`An operator added ${amount} to your wallet`,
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
  const stop = order?.stops.find(({ id }) => id === event.stopId);
  switch (event.kind) {
    case 'status':
      if (asCourier) return courierStatus(event.status, order);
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
      return t`Your payment of ${amount} did not go through`;
    case 'kept_in_wallet':
      return t`${amount} that this order could not use is in your wallet`;
    case 'withdrawal_paid':
      return t`${amount} has been sent to your bank account`;
    case 'withdrawal_refused':
      return t`Your withdrawal was refused, and ${amount} is back in your wallet`;
    case 'bank':
      return t`A transfer or withdrawal of ${amount} needs you`;
    case 'due_paid':
      return t`${amount} received. You have nothing more to pay`;
    case 'cant_deliver':
      return t`Your courier could not deliver. Choose what happens next`;
    case 'stop':
      return asCourier ? undefined : stopWords(stop);
    case 'decision':
      return decisionWords(stop, asCourier);
    case 'silent':
      return asCourier ? t`Errand is not getting your location` : t`We have lost touch with your courier`;
    case 'claim':
      return t`Your step came too late, and is with an operator as a claim`;
    case 'claim_decided':
      return t`An operator has decided your claim`;
    case 'problem_resolved':
      return t`An operator has dealt with the report`;
    case 'due':
      return t`You have ${amount} to pay`;
    case 'tip':
      return t`You got a tip of ${amount}`;
    case 'address': {
      const window = order?.deliverAt && windowWords(order.deliverAt);
      return window ? t`The receiver chose ${window}` : t`The receiver gave an address`;
    }
    case 'ready':
      return t`The shop has the goods ready`;
    case 'application_declined':
      return t`Your application to be a courier was declined`;
    // A message is told in its own words.
    case 'message':
    case 'earnings':
    case 'changed':
      return undefined;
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
