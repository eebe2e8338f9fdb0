import { highestTotal, PAYMENT_METHODS, refusalText, type Order, type QuoteRequest } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useEffect, useState, type ReactElement } from 'react';

import { errorText, isRefusal } from '@/api/errors';
import { payOrder, useOrderBeingPaid, useTakesCards } from '@/api/payments';
import { useQuote } from '@/api/quotes';
import { requestOf } from '@/components/shared/draft/request';
import { draftOf, draftStopOf } from '@/components/shared/draft/restore';
import type { ChosenPlace } from '@/components/shared/places/chosen-place';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { SummaryBox } from '@/components/ui/SummaryBox';
import { useFormat } from '@/lib/format';
import { haptics } from '@/lib/haptics';
import { useLang } from '@/lib/i18n';
import { SERVICE_LOOKS } from '@/lib/services';
import { useSingleFlight } from '@/lib/use-single-flight';
import type { PayWith } from '@/stores/draft';

import { CheckingPayment, openBankPage } from './CheckingPayment';
import { PaymentChoices } from './PaymentChoices';
import { PaymentFault } from './PaymentFault';
import { SenderPlace } from './SenderPlace';
import { TopUpSheet } from './TopUpSheet';
import { shortfall, usePayer } from './use-payer';

interface Props {
  order: Order;
  open: boolean;
  /** Also called once nothing is left to pay. */
  onClose: () => void;
}

/** Cash is priced afresh, and for a gift only once the sender's place is known. */
function cashRequest(order: Order, sender: ChosenPlace | undefined): QuoteRequest | undefined {
  const draft = draftOf(order);
  if (order.type !== 'gift') return requestOf(order.type, draft, 'cash');
  return sender && requestOf('gift', { ...draft, start: draftStopOf(sender) }, 'cash');
}

function OpenPaySheet({ order: given, onClose }: Props): ReactElement {
  const { t } = useLingui();
  const lang = useLang();
  const { money } = useFormat();
  const takesCards = useTakesCards();
  const order = useOrderBeingPaid(given.id) ?? given;
  const isDraft = order.status === 'draft';
  const [wanted, setWanted] = useState<PayWith | undefined>(
    given.paymentMethod === 'wallet' ? 'wallet' : undefined,
  );
  const [sender, setSender] = useState<ChosenPlace>();
  const [sheet, setSheet] = useState<'sender' | 'top-up'>();
  const payer = usePayer(wanted ?? 'card', isDraft ? PAYMENT_METHODS : ['wallet', 'card']);

  const inCash = payer.method === 'cash';
  const request = inCash ? cashRequest(order, sender) : undefined;
  const cashQuote = useQuote(request);
  const price = (inCash && cashQuote.data) || order;
  const amount = isDraft ? price.total : order.amountDue;
  const short = shortfall(payer, amount);

  const payment = useSingleFlight(async () => {
    const how = await payer.read();
    if (!how) return;
    const terms = isDraft && { agreedTotal: amount, stops: request?.stops };
    const result = await payOrder({ orderId: order.id, ...how, ...terms }).catch((error: unknown) => {
      if (inCash && isRefusal(error, 'price_changed')) void cashQuote.refetch();
      throw error;
    });
    openBankPage(result.confirmUrl);
    if (result.status === 'done') haptics.success();
  });

  const settled = !isDraft && order.amountDue === 0;
  useEffect(() => {
    if (settled) onClose();
  }, [settled, onClose]);

  const failure = payment.error ?? (inCash ? cashQuote.error : undefined);
  const lastCardError =
    !inCash && !payment.busy && order.paymentError && refusalText(order.paymentError, lang);
  const [total, lack] = [money(amount), money(short)];

  function action(): ReactElement {
    if (inCash && !request)
      return <Button label={t`Choose where you pay`} onPress={() => setSheet('sender')} />;
    if (short > 0 && takesCards)
      return <Button label={t`Top up ${lack}`} onPress={() => setSheet('top-up')} />;
    return (
      <Button
        label={inCash ? t`Find courier · ${total}` : t`Pay ${total}`}
        busy={payment.busy || (inCash && cashQuote.isFetching)}
        onPress={payment.run}
      />
    );
  }

  const footer = !order.pendingPayment && (
    <>
      <PaymentFault message={failure ? errorText(failure) : lastCardError || undefined} />
      {action()}
    </>
  );
  const ceiling = isDraft ? highestTotal(order.type, price) : amount;

  return (
    <Sheet
      open
      onClose={onClose}
      title={isDraft ? t`Pay for this order` : t`Pay the amount due`}
      footer={footer}
    >
      <SummaryBox
        lines={ceiling > amount ? [{ label: t`Without asking you, up to`, value: money(ceiling) }] : []}
        total={{ label: t`Total`, value: total }}
      />
      {order.pendingPayment ? (
        <CheckingPayment confirmUrl={order.pendingPayment.confirmUrl} />
      ) : (
        <PaymentChoices
          payer={payer}
          cashHint={SERVICE_LOOKS[order.type].whoPaysCash()}
          disabled={payment.busy}
          onChange={(choice) => {
            setWanted(choice);
            payment.reset();
          }}
        />
      )}
      {inCash && order.type === 'gift' && (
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
