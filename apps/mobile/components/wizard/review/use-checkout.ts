import {
  goodsTotal,
  PAYMENT_METHODS,
  quoteSchema,
  refusalText,
  type Order,
  type OrderType,
} from '@errand/core';
import { t } from '@lingui/core/macro';
import { useEffect, useState } from 'react';

import { useConfig } from '@/api/config';
import { isRefusal } from '@/api/errors';
import { useOrders } from '@/api/orders';
import { useOrderBeingPaid } from '@/api/payments';
import { loadProduct } from '@/api/products';
import { storeQuote } from '@/api/quotes';
import { settleAttempt, useSending } from '@/components/shared/draft/attempt';
import { lineOf } from '@/components/shared/draft/basket';
import { visitsSenderForCash } from '@/components/shared/draft/request';
import { useExits } from '@/components/shared/draft/steps';
import { useOutsideArea } from '@/components/shared/location/location';
import { shortfall, usePayer, type Payer } from '@/components/shared/payment/use-payer';
import { useOnline } from '@/lib/connectivity';
import { haptics } from '@/lib/haptics';
import { useLang } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import { useSingleFlight } from '@/lib/use-single-flight';
import { BLANK_DRAFT, choosePayWith, editDraft, readDraft, useDrafts, type Draft } from '@/stores/draft';
import { useUser } from '@/stores/session';

import { usePrice, type Price } from '../use-price';
import { obstacleOf, obstacleOfError, type Obstacle } from './obstacles';
import { placeOrder } from './place-order';

export interface Checkout {
  draft: Draft;
  payer: Payer;
  quote: Price['quote'];
  /** The order that an earlier try left unpaid. */
  unpaid: Order | undefined;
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

/** A saved basket can be days old. When the quote disagrees with it, its lines take today's prices. */
async function repriceBasket(type: OrderType): Promise<void> {
  const products = await Promise.all(readDraft(type).basket.map(({ productId }) => loadProduct(productId)));
  const basket = readDraft(type).basket.map((line) => {
    const product = products.find(({ id }) => id === line.productId);
    return product ? { ...line, ...lineOf(product, line.qty) } : line;
  });
  if (basket.length > 0) editDraft(type, { basket });
}

function useOwingOrder(error: unknown): Order | undefined {
  const listed = [...(useOrders('active').data ?? []), ...(useOrders('past').data ?? [])];
  const named = isRefusal(error, 'amount_due') ? String(error.details?.orderId) : undefined;
  const order = useOrderBeingPaid(named ?? listed.find(({ amountDue }) => amountDue > 0)?.id);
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
  const payer = usePayer(
    useDrafts(({ payWith }) => payWith[type]),
    PAYMENT_METHODS,
    type === 'gift' ? 'card' : 'cash',
  );
  const earlier = useOrderBeingPaid(useDrafts(({ attempts }) => attempts[type]?.orderId));
  // Until a cash gift's sender names a place, its price is shown without that leg.
  const lacksSender = visitsSenderForCash(type, draft) && !draft.start.pin;
  const price = usePrice(type, lacksSender ? 'wallet' : payer.method);
  const unpaid = earlier?.status === 'draft' ? earlier : undefined;
  const [agreed, setAgreed] = useState<Price['quote']>();

  const placing = useSingleFlight(async (when: 'now' | 'pay-later') => {
    const { quote, request } = price;
    const payLater = when === 'pay-later';
    const how = payLater ? { method: payer.method } : await payer.read();
    if (!how) return onCardFault();
    if (!quote) return;
    setAgreed(quote);
    choosePayWith(type, payer.payWith);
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
    const edited = useDrafts.getState().drafts[type] !== undefined;
    if (edited) toast.show(t`This order was placed before your last changes`);
    else if (page === '/orders') toast.show(t`Your order is saved, and will be sent as soon as it can be`);
    else haptics.success();
    leave(page);
  }, [type, leave, earlier?.status, placing.busy, sending]);

  // Its own goods are reserved while a payment is under way, so a fresh quote could call them sold out.
  const busy = placing.busy || sending || leaving;
  const underWay = busy || unpaid?.pendingPayment !== undefined;
  const quote = underWay ? (agreed ?? unpaid ?? price.quote) : price.quote;
  const outdated =
    draft.basket.length > 0 &&
    price.quote?.goodsEstimate !== undefined &&
    price.quote.goodsEstimate !== goodsTotal(draft.basket);
  useEffect(() => {
    if (outdated) repriceBasket(type).catch(() => undefined);
  }, [outdated, type]);

  const owing = useOwingOrder(placing.error);
  const walletShort = shortfall(payer, quote?.total ?? 0);
  const obstacle = obstacleOf({
    type,
    draft,
    lang,
    method: payer.method,
    config: useConfig().data,
    deviceOutside: useOutsideArea(),
    hasPhone: Boolean(user?.phone ?? user?.contactPhone),
    online: useOnline(),
    amountDue: owing?.amountDue ?? 0,
    walletShort,
    quoteRefusal: price.refusal,
  });

  function failure(): Obstacle | undefined {
    // These two come back as obstacles for as long as they hold.
    if (isRefusal(placing.error, 'amount_due', 'insufficient_balance')) return undefined;
    if (placing.error) return obstacleOfError(placing.error, draft, lang);
    const cardError = payer.method === 'card' && unpaid?.paymentError;
    return cardError ? { title: refusalText(cardError, lang) } : undefined;
  }

  return {
    draft,
    payer,
    quote,
    unpaid,
    owing,
    walletShort,
    obstacle: underWay ? undefined : obstacle,
    failure: underWay ? undefined : failure(),
    busy,
    place: placing.run,
    forgetFailure: placing.reset,
  };
}
