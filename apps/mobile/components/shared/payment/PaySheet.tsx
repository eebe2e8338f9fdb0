import {
  highestTotal,
  PAYMENT_METHODS,
  type Order,
  type PaymentMethod,
  type QuoteRequest,
} from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useEffect, useState, type ReactElement } from 'react';

import { useConfig } from '@/api/config';
import { isRefusal } from '@/api/errors';
import { useOrderIfAny, useTakesTopUps } from '@/api/payments';
import { useQuote } from '@/api/quotes';
import { requestOf, visitsSenderForCash } from '@/components/shared/draft/request';
import { draftOf, draftStopOf } from '@/components/shared/draft/restore';
import { useSendsFromAfar } from '@/components/shared/location/afar';
import type { ChosenPlace } from '@/components/shared/places/chosen-place';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { SummaryBox } from '@/components/ui/SummaryBox';
import { call } from '@/lib/call';
import { useOnline } from '@/lib/connectivity';
import { useFormat } from '@/lib/format';
import { haptics } from '@/lib/haptics';
import { SERVICE_LOOKS } from '@/lib/services';
import { useSingleFlight } from '@/lib/use-single-flight';

import { startPayment } from './machine';
import { PaymentChoices } from './PaymentChoices';
import { PaymentFault } from './PaymentFault';
import { isByTransfer, PayAnotherWay, PaymentProgress } from './PaymentProgress';
import { SenderPlace } from './SenderPlace';
import { TopUpSheet } from './TopUpSheet';
import { PREPAID, shortfall, usePayer } from './use-payer';
import { paymentErrorText, usePayment } from './use-payment';

interface Props {
  order: Order;
  open: boolean;
  /** Also called once nothing is left to pay. */
  onClose: () => void;
}

/** Cash is priced afresh, and with a ride to the sender only once her place is known. */
function cashRequest(order: Order, sender: ChosenPlace | undefined): QuoteRequest | undefined {
  const draft = draftOf(order);
  if (!visitsSenderForCash(order.type, draft)) return requestOf(order.type, draft, 'cash');
  return sender && requestOf(order.type, { ...draft, start: draftStopOf(sender) }, 'cash');
}

function PayInPerson(): ReactElement {
  const { t } = useLingui();
  const hotline = useConfig().data?.hotline;
  return (
    <Banner
      icon="cash-outline"
      title={t`Or pay in cash`}
      message={t`Hand it to your courier or to an operator, who records it. An operator can also waive it.`}
      action={hotline ? { label: t`Call ${hotline}`, onPress: () => call(hotline) } : undefined}
    />
  );
}

function OpenPaySheet({ order: given, onClose }: Props): ReactElement {
  const { t } = useLingui();
  const { money } = useFormat();
  const online = useOnline();
  const takesTopUps = useTakesTopUps();
  const afar = useSendsFromAfar();
  const order = useOrderIfAny(given.id) ?? given;
  const payment = usePayment(order, ({ outcome }) => outcome === 'paid' && haptics.success());
  const isDraft = order.status === 'draft';
  const [sender, setSender] = useState<ChosenPlace>();
  const [sheet, setSheet] = useState<'sender' | 'top-up'>();
  const methods: readonly PaymentMethod[] =
    isDraft && !afar && !order.gift?.askAddress ? PAYMENT_METHODS : PREPAID;
  const payer = usePayer({ methods, usual: given.paymentMethod });

  const inCash = payer.method === 'cash';
  const request = inCash ? cashRequest(order, sender) : undefined;
  const cashQuote = useQuote(request);
  const price = (inCash && cashQuote.data) || order;
  const amount = isDraft ? price.total : order.amountDue;
  const short = shortfall(payer, amount);

  const paying = useSingleFlight(async () => {
    const how = await payer.read();
    if (!how) return;
    payment.forgetFault();
    const terms = isDraft && { agreedTotal: amount, stops: request?.stops };
    await startPayment({ orderId: order.id, ...how, ...terms }, amount).catch((error: unknown) => {
      if (inCash && isRefusal(error, 'price_changed')) void cashQuote.refetch();
      throw error;
    });
  });

  const settled = !isDraft && order.amountDue === 0;
  useEffect(() => {
    if (settled) onClose();
  }, [settled, onClose]);

  const failure = paying.error ?? (inCash ? cashQuote.error : undefined);
  const [total, lack] = [money(amount), money(short)];

  function action(): ReactElement {
    if (inCash && !request)
      return <Button label={t`Choose where you pay`} onPress={() => setSheet('sender')} />;
    if (short > 0 && !paying.busy) {
      if (takesTopUps) return <Button label={t`Top up ${lack}`} onPress={() => setSheet('top-up')} />;
      return <Button disabled label={t`Your wallet is ${lack} short`} onPress={paying.run} />;
    }
    return (
      <Button
        label={inCash ? t`Find courier · ${total}` : t`Pay ${total}`}
        disabled={!online}
        busy={paying.busy || payment.sending || (inCash && cashQuote.isFetching)}
        onPress={paying.run}
      />
    );
  }

  const ceiling = isDraft ? highestTotal(order.type, price) : amount;
  const summary = (
    <SummaryBox
      lines={ceiling > amount ? [{ label: t`Without asking you, up to`, value: money(ceiling) }] : []}
      total={{ label: t`Total`, value: total }}
    />
  );
  const title = isDraft ? t`Pay for this order` : t`Pay the amount due`;

  if (payment.underWay) {
    const byTransfer = isByTransfer(payment);
    return (
      <Sheet
        open
        onClose={onClose}
        title={byTransfer ? t`Pay by transfer` : title}
        footer={<PayAnotherWay payment={payment} />}
      >
        {!byTransfer && summary}
        <PaymentProgress payment={payment} />
      </Sheet>
    );
  }

  const footer = (
    <>
      <PaymentFault message={failure ? paymentErrorText(failure) : payment.fault} />
      {action()}
    </>
  );
  return (
    <Sheet open onClose={onClose} title={title} footer={footer}>
      {summary}
      <PaymentChoices
        payer={payer}
        cashHint={SERVICE_LOOKS[order.type].whoPaysCash()}
        disabled={paying.busy}
        onChange={() => {
          paying.reset();
          payment.forgetFault();
        }}
      />
      {!isDraft && <PayInPerson />}
      {inCash && visitsSenderForCash(order.type, draftOf(order)) && (
        <SenderPlace
          place={sender}
          onPick={setSender}
          asking={sheet === 'sender'}
          onAsk={(asking) => setSheet(asking ? 'sender' : undefined)}
        />
      )}
      <TopUpSheet open={sheet === 'top-up'} onClose={() => setSheet(undefined)} short={short} />
    </Sheet>
  );
}

/** Pays a draft, by any method, or the amount due on an order. */
export function PaySheet(props: Props): ReactElement | null {
  return props.open ? <OpenPaySheet {...props} /> : null;
}
