import {
  highestTotal,
  isFetching,
  refusalText,
  type CashSettlement,
  type EndCause,
  type Order,
} from '@errand/core';
import { t } from '@lingui/core/macro';

import { failedHandover } from '@/components/shared/order/attention';
import { formatsFor } from '@/lib/format';
import { currentLang } from '@/lib/i18n';
import type { Mood } from '@/styles/tones';

interface OrderBanner {
  title: string;
  message: string;
  mood: Mood;
}

function money(amount: number): string {
  return formatsFor(currentLang()).money(amount);
}

function payment({ status, pendingPayment, paymentError, amountDue }: Order): OrderBanner | undefined {
  if (pendingPayment) return undefined;
  const error = paymentError && refusalText(paymentError, currentLang());
  if (amountDue > 0) {
    const amount = money(amountDue);
    return {
      mood: 'warning',
      title: t`${amount} still to pay`,
      message:
        error ?? t`The receipt came to more than you prepaid. Pay the difference before your next order.`,
    };
  }
  return status === 'draft' && error
    ? { mood: 'danger', title: t`Payment did not go through`, message: error }
    : undefined;
}

function ending({ endCause, endReason, receipt, status }: Order): OrderBanner | undefined {
  if (!endCause) return undefined;
  const causes: Partial<Record<EndCause, string>> = {
    customer: t`You cancelled this order`,
    operator: t`An operator cancelled this order`,
    no_courier: t`No courier accepted within 10 minutes`,
    released: t`Three couriers had to drop out`,
    unpaid: t`The order was not paid within 30 minutes`,
    price_not_agreed: t`The higher price was not approved`,
  };
  const returned = receipt.reduce((sum, line) => sum - Math.min(0, line.amount), 0);
  const amount = money(returned);
  const unrefunded = receipt.length > 0 ? t`Nothing was refunded.` : t`You paid nothing.`;
  const refund = returned > 0 ? t`${amount} is back in your wallet.` : unrefunded;
  return {
    mood: status === 'failed' ? 'warning' : 'neutral',
    title: causes[endCause] ?? '',
    message: [endReason, refund].filter(Boolean).join('\n'),
  };
}

function collectedCash(settlement: CashSettlement): OrderBanner {
  const amount = money(settlement.amount);
  const asked = money(settlement.askedAmount);
  switch (settlement.status) {
    case 'held':
      return {
        mood: 'info',
        title: t`${amount} collected`,
        message: t`An operator will return it to your wallet, or have it handed to you.`,
      };
    case 'disputed':
      return {
        mood: 'warning',
        title: t`${amount} collected, of ${asked} asked`,
        message: t`An operator is checking the difference, and will return the confirmed amount.`,
      };
    case 'returned':
      return {
        mood: 'success',
        title: t`${amount} returned to you`,
        message: settlement.via === 'wallet' ? t`It is in your wallet.` : t`It was handed over in person.`,
      };
  }
}

function trouble(order: Order): OrderBanner | undefined {
  const handover = failedHandover(order);
  if (handover) {
    const next = t`Call the courier if you can help. Otherwise the goods go back, and an operator will settle the order.`;
    return {
      mood: 'danger',
      title: t`Your courier could not deliver`,
      message: `${handover.failure?.reason}\n${next}`,
    };
  }
  if (order.status === 'searching' && order.events.some(({ reason }) => reason)) {
    return {
      mood: 'warning',
      title: t`Your courier had to drop out`,
      message: t`We are finding another, at no extra cost.`,
    };
  }
  return undefined;
}

function approvedPrice({
  status,
  priceRequest,
  approvedGoods = 0,
  ...order
}: Order): OrderBanner | undefined {
  if (!isFetching(status) || priceRequest?.status !== 'approved') return undefined;
  const amount = money(priceRequest.amount);
  const total = money(Math.max(order.fee + approvedGoods, highestTotal(order.type, order)));
  return {
    mood: 'success',
    title: t`You approved ${amount}`,
    message: t`Your total will follow the receipt, up to ${total}.`,
  };
}

function ownReport({ problems }: Order): OrderBanner | undefined {
  const report = problems.findLast(({ kind }) => kind === 'problem');
  if (!report) return undefined;
  const title = report.resolvedAt
    ? t`An operator has dealt with your report`
    : t`Your report is with an operator`;
  return { mood: 'neutral', title, message: report.reason };
}

/** What the customer should read before anything else, most pressing first. */
export function orderBanners(order: Order): OrderBanner[] {
  const cash = order.settlement && collectedCash(order.settlement);
  return [trouble(order), payment(order), ending(order), cash, approvedPrice(order), ownReport(order)].filter(
    (banner) => banner !== undefined,
  );
}
