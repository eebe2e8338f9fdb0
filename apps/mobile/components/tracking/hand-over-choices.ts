import {
  cargoOf,
  goodsOnBill,
  mayRedirect,
  mayRetry,
  netPaid,
  type DecisionRequest,
  type Order,
  type Stop,
} from '@errand/core';
import { t } from '@lingui/core/macro';

import type { Choice } from '@/components/ui/ChoiceList';

import { money } from './banner';
import { courierName } from './names';

export interface HandOverChoice extends Choice<DecisionRequest['choice']> {
  /** What the main button says while it is chosen. */
  action: string;
}

/** What the way back leaves the customer with, or owing. Products are refunded, and the ride is not. */
export function settlementWords(order: Order, returnFee: number): string {
  const refundable = cargoOf(order) === 'products' ? goodsOnBill(order) : 0;
  const owed = order.total - refundable + returnFee - netPaid(order) - order.amountDue;
  const amount = money(Math.abs(owed));
  if (owed <= 0) return t`${amount} returns to your wallet`;
  if (order.paymentMethod === 'cash' && refundable === 0) return t`You pay in cash when it is back`;
  return order.paymentMethod === 'wallet'
    ? t`${amount} from your wallet, or to pay later`
    : t`You will have ${amount} to pay`;
}

function wayBack(order: Order): Omit<HandOverChoice, 'value'> {
  const cargo = cargoOf(order);
  if (cargo === 'list')
    return {
      label: t`Leave it to an operator`,
      hint: t`A store may not take it back`,
      action: t`Ask an operator`,
    };
  if (cargo === 'nothing')
    return {
      label: t`Give up this stop`,
      hint: t`There is nothing to bring back`,
      price: t`Free`,
      action: t`Give up this stop`,
    };

  const label = cargo === 'products' ? t`Take it back to the shop` : t`Bring it back`;
  if (order.stops.some(({ kind }) => kind === 'return'))
    return { label, hint: t`It rides with what is already going back`, price: t`Free`, action: label };
  const price = money(order.returnFee);
  return { label, hint: settlementWords(order, order.returnFee), price, action: `${label} · ${price}` };
}

/** What can follow a failed hand-over, each with its price. The last is what happens with no answer. */
export function handOverChoices(order: Order, stop: Stop): HandOverChoice[] {
  const courier = courierName(order);
  const choices: (HandOverChoice | false)[] = [
    mayRetry(order, stop) && {
      value: 'retry',
      label: t`Try again`,
      hint: t`If someone can come to the door now`,
      price: t`Free`,
      action: t`Ask ${courier} to try again`,
    },
    mayRedirect(order, stop) && {
      value: 'redirect',
      label: t`Another address`,
      hint: t`You see the price first`,
      action: t`Choose the address`,
    },
    { value: 'return', ...wayBack(order) },
  ];
  return choices.filter((choice) => choice !== false);
}
