import { goodsTotal, PAYMENT_METHODS, quoteSchema, SERVICES, type Order, type OrderType } from '@errand/core';
import { t } from '@lingui/core/macro';
import { useEffect, useState } from 'react';

import { useConfig } from '@/api/config';
import { isRefusal } from '@/api/errors';
import { useOrderIfAny } from '@/api/payments';
import { refreshProducts } from '@/api/products';
import { storeQuote } from '@/api/quotes';
import { useWalletSummary } from '@/api/wallet';
import { settleAttempt, useSending } from '@/components/shared/draft/attempt';
import { contentsOf, receiverChooses, visitsSenderForCash } from '@/components/shared/draft/request';
import { draftOf } from '@/components/shared/draft/restore';
import { useExits } from '@/components/shared/draft/steps';
import { useBasketCheck } from '@/components/shared/draft/use-basket-check';
import { useSendsFromAfar } from '@/components/shared/location/afar';
import { useOutsideArea } from '@/components/shared/location/location';
import { PREPAID, shortfall, usePayer, type Payer } from '@/components/shared/payment/use-payer';
import { paymentErrorText, usePayment, type Payment } from '@/components/shared/payment/use-payment';
import { useOnline } from '@/lib/connectivity';
import { haptics } from '@/lib/haptics';
import { useLang } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import { useSingleFlight } from '@/lib/use-single-flight';
import { BLANK_DRAFT, choosePayWith, useDrafts, type Draft } from '@/stores/draft';
import { useUser } from '@/stores/session';

import { usePrice, type Price } from '../use-price';
import { obstacleOf, obstacleOfError, type Obstacle } from './obstacles';
import { placeOrder } from './place-order';

export interface Checkout {
  /** While a payment is under way, this and the quote are of the order that it pays. */
  draft: Draft;
  /** The draft has been edited since that payment began. */
  edited: boolean;
  payer: Payer;
  payment: Payment;
  quote: Price['quote'];
  /** An earlier order with an amount due. */
  owing: Order | undefined;
  walletShort: number;
  /** Keeps Find courier disabled. */
  obstacle: Obstacle | undefined;
  /** Why the last try failed. Another try is allowed. */
  failure: Obstacle | undefined;
  busy: boolean;
  place: (when: 'now' | 'pay-later') => void;
  forgetFailure: () => void;
}

/** Holds on to the draft once it has become an order, while the page slides away. */
function useShownDraft(type: OrderType, leaving: boolean): Draft {
  const live = useDrafts(({ drafts }) => drafts[type]);
  const [last, setLast] = useState(live ?? BLANK_DRAFT);
  if (live && live !== last) setLast(live);
  return live ?? (leaving ? last : BLANK_DRAFT);
}

function useOwingOrder(error: unknown): Order | undefined {
  const [due] = useWalletSummary().data?.dues ?? [];
  const named = isRefusal(error, 'amount_due') ? String(error.details?.orderId) : undefined;
  const order = useOrderIfAny(due?.orderId ?? named);
  return order?.amountDue ? order : undefined;
}

export function useCheckout(type: OrderType, onCardFault: () => void): Checkout {
  const lang = useLang();
  const user = useUser();
  const { leave } = useExits();
  const [leaving, setLeaving] = useState(false);
  const draft = useShownDraft(type, leaving);
  // Outlives this page, which may be left and opened again while its order is on the way.
  const sending = useSending((services) => services[type] === true);
  const afar = useSendsFromAfar();
  const payer = usePayer({
    methods: afar || receiverChooses(type, draft) ? PREPAID : PAYMENT_METHODS,
    usual: useDrafts(({ payWith }) => payWith[type]),
    prefersCash: !SERVICES[type].hasCard,
  });
  const attempt = useDrafts(({ attempts }) => attempts[type]);
  const earlier = useOrderIfAny(attempt?.orderId);
  const payment = usePayment(earlier);
  // Until a cash gift's sender names a place, its price is shown without that leg.
  const lacksSender = visitsSenderForCash(type, draft) && !draft.start.pin;
  const price = usePrice(type, lacksSender ? 'wallet' : payer.method);
  const beingPaid = payment.underWay && earlier;
  const [agreed, setAgreed] = useState<Price['quote']>();

  const placing = useSingleFlight(async (when: 'now' | 'pay-later') => {
    const { quote, request } = price;
    const payLater = when === 'pay-later';
    const how = payLater ? { method: payer.method } : await payer.read();
    if (!how) return onCardFault();
    if (!quote) return;
    setAgreed(quote);
    payment.forgetFault();
    choosePayWith(type, payer.way === 'page' ? 'card' : payer.way);
    await placeOrder(type, { ...how, payLater, agreedTotal: quote.total }).catch((error: unknown) => {
      haptics.error();
      if (isRefusal(error, 'price_changed')) storeQuote(request, quoteSchema.parse(error.details?.quote));
      throw error;
    });
  });

  useEffect(() => {
    const page = settleAttempt(type);
    if (!page) return;
    setLeaving(true);
    if (useDrafts.getState().drafts[type]) toast.show(t`This order was placed before your last changes`);
    else if (page === '/orders') toast.show(t`Your order is saved, and will be sent as soon as it can be`);
    else haptics.success();
    leave(page);
  }, [type, leave, earlier?.status, placing.busy, sending]);

  // Its own goods are reserved while a payment is under way, so a fresh quote could call them sold out.
  const busy = placing.busy || sending || leaving;
  const underWay = busy || beingPaid !== undefined;
  const quote = beingPaid ?? (busy ? agreed : undefined) ?? price.quote;
  const edited = beingPaid !== undefined && attempt?.contents !== contentsOf(type, draft);
  const outdated =
    !underWay &&
    draft.basket.length > 0 &&
    price.quote?.goodsEstimate !== undefined &&
    price.quote.goodsEstimate !== goodsTotal(draft.basket);
  // When the quote disagrees with the basket, its lines take today's prices.
  useBasketCheck(type);
  useEffect(() => {
    if (outdated) refreshProducts();
  }, [outdated]);

  const owing = useOwingOrder(placing.error);
  const walletShort = shortfall(payer, quote?.total ?? 0);
  const obstacle = obstacleOf({
    type,
    draft,
    lang,
    method: payer.method,
    config: useConfig().data,
    deviceOutside: useOutsideArea() && !afar,
    hasPhone: Boolean(user?.phone ?? user?.contactPhone),
    online: useOnline(),
    amountDue: owing?.amountDue ?? 0,
    walletShort,
    quoteRefusal: price.refusal,
  });

  function failure(): Obstacle | undefined {
    // These two come back as obstacles for as long as they hold.
    if (isRefusal(placing.error, 'amount_due', 'insufficient_balance')) return undefined;
    if (isRefusal(placing.error, 'not_found')) return { title: paymentErrorText(placing.error) };
    if (placing.error) return obstacleOfError(placing.error, draft, lang);
    return payment.fault ? { title: payment.fault } : undefined;
  }

  return {
    draft: edited ? { ...draftOf(beingPaid), deliverAt: beingPaid.deliverAt ?? null } : draft,
    edited,
    payer,
    payment,
    quote,
    owing,
    walletShort,
    obstacle: underWay ? undefined : obstacle,
    failure: underWay ? undefined : failure(),
    busy,
    place: placing.run,
    forgetFailure: () => {
      placing.reset();
      payment.forgetFault();
    },
  };
}
