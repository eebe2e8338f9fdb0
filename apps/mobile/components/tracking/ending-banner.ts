import { nameIn, netPaid, type EndCause, type Order } from '@errand/core';
import { t } from '@lingui/core/macro';

import { missedStops } from '@/components/shared/order/attention';
import { placeOf } from '@/components/shared/order/wording';
import { currentLang } from '@/lib/i18n';

import { money, type OrderBanner } from './banner';
import { receiverAt } from './names';

function soldOutWords({ items }: Order): string {
  const line = items.find(({ soldOut }) => soldOut);
  const name = line && nameIn(currentLang(), line);
  return name ? t`The shop has sold out of ${name}` : t`The shop has sold out`;
}

function causeWords(order: Order, cause: EndCause): string {
  const name = receiverAt(order);
  return {
    customer: t`You cancelled this order`,
    operator: t`An operator cancelled this order`,
    no_courier: order.deliverAt ? t`No courier accepted in time` : t`No courier accepted within 10 minutes`,
    released: t`Three couriers had to drop out`,
    unpaid: t`The order was not paid within 30 minutes`,
    price_not_agreed: t`The higher price was not approved`,
    returned: t`The courier could not hand it over`,
    declined: t`Your gift was declined by ${name}`,
    no_address: t`No address was given within 7 days`,
    sold_out: soldOutWords(order),
  }[cause];
}

function goodsWords({ stops, goodsFate }: Order): string | undefined {
  if (goodsFate === 'write_off') return t`The goods will not come back. Errand bears their cost.`;
  if (goodsFate === 'courier') return t`The goods will not come back. The courier bears their cost.`;
  if (goodsFate === 'customer') return t`The goods will not go back, and are charged to you.`;
  const returns = stops.filter(({ kind }) => kind === 'return');
  if (returns.length === 0) return undefined;
  const place = returns.map((stop) => (stop.supplierId && stop.contactName) || placeOf(stop)).join(', ');
  return returns.every(({ state }) => state === 'done')
    ? t`The goods are back at ${place}.`
    : t`The courier is bringing the goods back to ${place}.`;
}

function keptWords(order: Order): string | undefined {
  const paid = netPaid(order);
  if (paid <= 0) return undefined;
  const amount = money(paid);
  if (order.endCause !== 'returned') return t`${amount} of what you paid was kept.`;
  return order.stops.some(({ kind }) => kind === 'return')
    ? t`You paid ${amount} for the ride there and back.`
    : t`You paid ${amount} for the ride.`;
}

function moneyWords(order: Order): string | undefined {
  const { receipt, amountDue } = order;
  if (receipt.length === 0 && order.paymentMethod === 'transfer')
    return t`If you sent a transfer, all of it goes to your wallet, and you can order again with it.`;
  if (receipt.length === 0) return amountDue > 0 ? undefined : t`You paid nothing.`;
  const refunded = receipt.reduce((sum, line) => sum - Math.min(0, line.amount), 0);
  const amount = money(refunded);
  return [refunded > 0 && t`${amount} is back in your wallet.`, keptWords(order)].filter(Boolean).join(' ');
}

/** Why an order fell short, what became of the goods, and where every đồng went. */
export function endingBanner(order: Order): OrderBanner | undefined {
  const { endCause, endReason: reason, status } = order;
  if (!endCause) {
    const names = missedStops(order)
      .map((stop) => receiverAt(order, stop))
      .join(', ');
    return names
      ? { mood: 'warning', title: t`Not handed over to ${names}`, message: goodsWords(order) ?? '' }
      : undefined;
  }
  const why = reason && (endCause === 'operator' ? t`The operator's reason: ${reason}` : reason);
  return {
    mood: status === 'failed' ? 'warning' : 'neutral',
    title: causeWords(order, endCause),
    message: [goodsWords(order), moneyWords(order), why].filter(Boolean).join('\n'),
  };
}
