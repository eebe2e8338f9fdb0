import {
  goodsTotal,
  highestTotal,
  isFetching,
  mayAskForAnother,
  nameIn,
  refusalText,
  situationOf,
  type CashSettlement,
  type Order,
} from '@errand/core';
import { t } from '@lingui/core/macro';

import { placeOf } from '@/components/shared/order/wording';
import { currentLang } from '@/lib/i18n';

import { endingBanner } from './ending-banner';
import { settlementWords } from './hand-over-choices';
import { money, type OrderBanner } from './banner';

function dueReason(order: Order): string {
  const has = (kind: string): boolean => order.priceLines.some((line) => line.kind === kind);
  if (order.goodsFate === 'customer') return t`It is for the goods. Pay it before your next order.`;
  if (has('return') || has('redirect')) return t`It is for the extra ride. Pay it before your next order.`;
  return order.goodsActual === undefined
    ? t`Pay it before your next order.`
    : t`The receipt came to more than you prepaid. Pay the difference before your next order.`;
}

function payment(order: Order): OrderBanner | undefined {
  const { status, pendingPayment, paymentError, amountDue } = order;
  if (pendingPayment) return undefined;
  const error = paymentError && refusalText(paymentError, currentLang());
  if (amountDue > 0) {
    const amount = money(amountDue);
    return { mood: 'warning', title: t`${amount} still to pay`, message: error ?? dueReason(order) };
  }
  return status === 'draft' && error
    ? { mood: 'danger', title: t`Payment did not go through`, message: error }
    : undefined;
}

function collectedCash(settlement: CashSettlement): OrderBanner {
  const [amount, asked, left] = [
    money(settlement.amount),
    money(settlement.askedAmount),
    money(settlement.left),
  ];
  if (settlement.status === 'returned') {
    if (settlement.via === 'written_off')
      return { mood: 'neutral', title: t`${amount} collected`, message: t`An operator has settled it.` };
    const message = settlement.via === 'wallet' ? t`It is in your wallet.` : t`It was handed over in person.`;
    return { mood: 'success', title: t`${amount} returned to you`, message };
  }
  if (settlement.left < settlement.amount)
    return {
      mood: 'info',
      title: t`${amount} collected`,
      message: t`${left} of it is still to be returned to you.`,
    };
  if (settlement.status === 'disputed')
    return {
      mood: 'warning',
      title: t`${amount} collected, of ${asked} asked`,
      message: t`An operator is checking the difference, and will return the confirmed amount.`,
    };
  return {
    mood: 'info',
    title: t`${amount} collected`,
    message: t`An operator will return it to your wallet, or have it handed to you.`,
  };
}

function search({ events, flagged, deliverAt, problems }: Order): OrderBanner | undefined {
  const release = events.findLast(({ reason }) => reason)?.reason;
  if (release)
    return {
      mood: 'warning',
      title:
        release === 'reassigned' ? t`The job has gone back to the list` : t`Your courier had to drop out`,
      message: t`We are finding another, at no extra cost.`,
    };
  if (!deliverAt || !flagged || problems.some(({ resolvedAt }) => !resolvedAt)) return undefined;
  return {
    mood: 'warning',
    title: t`This is taking longer than usual`,
    message: t`An operator has been told. If nobody accepts before the window closes, you get a full refund.`,
  };
}

function trouble(order: Order): OrderBanner | undefined {
  switch (situationOf(order)) {
    case 'searching':
      return search(order);
    case 'silent':
      return {
        mood: 'warning',
        title: t`An operator has been told`,
        message: mayAskForAnother(order)
          ? t`Nothing has been picked up yet. You can wait, or have another courier at no extra cost.`
          : t`It is often only a flat battery or a weak signal. Try calling the courier.`,
      };
    case 'with_operator':
      return {
        mood: 'warning',
        title: t`Your purchase could not be handed over`,
        message: t`A store may not take goods back, so an operator decides what happens to them and to your money.`,
      };
    default:
      return undefined;
  }
}

function wayBack(order: Order): OrderBanner | undefined {
  const { stops, priceLines, status } = order;
  const stop = stops.find(({ kind, state }) => kind === 'return' && state !== 'done');
  if (!stop || status === 'cancelled') return undefined;
  const place = placeOf(stop);
  const amount = money(priceLines.find(({ kind }) => kind === 'return')?.amount ?? 0);
  // Its fee is in the total by now.
  const refund = stop.supplierId && settlementWords(order, 0);
  return {
    mood: 'info',
    title: t`It is going back to ${place}`,
    message: stop.tasks.includes('take_cash')
      ? t`Have ${amount} in cash ready there, for the way back.`
      : [t`The way back costs ${amount}, charged once it is there.`, refund].filter(Boolean).join('\n'),
  };
}

function soldOut({ items, problems, endCause, receipt }: Order): OrderBanner | undefined {
  const lines = items.filter((item) => item.soldOut);
  if (endCause || lines.length === 0) return undefined;
  const name = lines.map((line) => nameIn(currentLang(), line)).join(', ');
  const amount = money(goodsTotal(lines));
  const refunded = receipt.some(({ cause }) => cause === 'sold_out');
  const undecided = problems.some(({ kind, resolvedAt }) => kind === 'sold_out' && !resolvedAt);
  const said = [
    refunded ? t`${amount} is back in your wallet.` : t`You will not pay for it.`,
    undecided && t`The courier already has your other goods, so an operator will sort it out with you.`,
  ];
  return {
    mood: 'warning',
    title: t`The shop has sold out of ${name}`,
    message: said.filter(Boolean).join('\n'),
  };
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
  if (!report.resolvedAt)
    return { mood: 'neutral', title: t`Your report is with an operator`, message: report.reason };
  const message = [`“${report.reason}”`, report.answer].filter(Boolean).join('\n');
  return { mood: 'success', title: t`An operator has dealt with your report`, message };
}

/** What the customer should read before anything else, most pressing first. */
export function orderBanners(order: Order): OrderBanner[] {
  const cash = order.settlement && collectedCash(order.settlement);
  return [
    ...[trouble(order), soldOut(order), wayBack(order), endingBanner(order), payment(order)],
    ...[cash, approvedPrice(order), ownReport(order)],
  ].filter((banner) => banner !== undefined);
}
