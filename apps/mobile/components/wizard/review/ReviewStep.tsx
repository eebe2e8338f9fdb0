import { SERVICES, type OrderType } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';

import { pickStop } from '@/components/shared/draft/pick-stop';
import { placeOf, visitsSenderForCash } from '@/components/shared/draft/request';
import { useExits } from '@/components/shared/draft/steps';
import { useSendsFromAfar } from '@/components/shared/location/afar';
import { locate } from '@/components/shared/location/location';
import { ChosenWay, PaymentChoices } from '@/components/shared/payment/PaymentChoices';
import { isByTransfer, PayAnotherWay, PaymentProgress } from '@/components/shared/payment/PaymentProgress';
import { PaySheet } from '@/components/shared/payment/PaySheet';
import { SenderPlace } from '@/components/shared/payment/SenderPlace';
import { TopUpSheet } from '@/components/shared/payment/TopUpSheet';
import type { Way } from '@/components/shared/payment/use-payer';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Column } from '@/components/ui/Stack';
import { Heading, Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';
import { SERVICE_LOOKS } from '@/lib/services';
import { choosePayWith } from '@/stores/draft';

import { StepScreen } from '../StepScreen';
import { ContactSheet } from './ContactSheet';
import type { Fix } from './obstacles';
import { OrderMap, OrderOutline } from './OrderOutline';
import { PriceSummary } from './PriceSummary';
import { useCheckout } from './use-checkout';

export function ReviewStep({ type }: { type: OrderType }): ReactElement {
  const { t } = useLingui();
  const { money } = useFormat();
  const { backTo, leave } = useExits();
  const scroller = useRef<ScrollView>(null);
  const [sheet, setSheet] = useState<Fix>();
  const [cardFormsOpened, setCardFormsOpened] = useState(0);
  const showCardForm = (): void => setCardFormsOpened((count) => count + 1);
  const checkout = useCheckout(type, showCardForm);
  const { draft, edited, payer, payment, quote, owing, obstacle, busy } = checkout;
  const askSender = useCallback(() => setSheet('sender'), []);
  const afar = useSendsFromAfar();
  const close = (): void => setSheet(undefined);

  // Where the device is decides whether it may order, and Home may not have been opened yet.
  useEffect(() => void locate({ ask: false }), []);
  useEffect(() => {
    // The card form is at the foot of the page.
    if (cardFormsOpened > 0) scroller.current?.scrollToEnd();
  }, [cardFormsOpened]);

  function applyFix(fix: Fix): void {
    if (fix === 'items' || fix === 'stops') backTo(fix);
    else if (fix === 'queue') checkout.place('pay-later');
    else if (fix === 'orders') leave('/orders');
    else setSheet(fix);
  }

  function choose(way: Way): void {
    if (way !== 'page') choosePayWith(type, way);
    checkout.forgetFailure();
    if (way === 'card') showCardForm();
    if (way === 'cash' && visitsSenderForCash(type, draft) && !draft.start.pin) setSheet('sender');
  }

  const fillsInCard = payer.way === 'card' && cardFormsOpened > 0;
  const notice = obstacle ?? checkout.failure;
  const fix = notice?.fix;
  const total = quote && money(quote.total);
  const editedNotice = edited && (
    <Banner
      mood="warning"
      title={t`Your last changes are not in this payment`}
      message={t`This is the order as it was when you began to pay. To send the new one, choose Pay another way.`}
    />
  );
  const outline = <OrderOutline type={type} draft={draft} method={payer.method} onEditSender={askSender} />;

  if (isByTransfer(payment)) {
    return (
      <StepScreen
        step="review"
        title={t`Pay by transfer`}
        key="transfer"
        footer={<PayAnotherWay payment={payment} />}
      >
        {editedNotice}
        <PaymentProgress payment={payment} />
        {edited && quote && <PriceSummary type={type} draft={draft} quote={quote} />}
        {edited && outline}
      </StepScreen>
    );
  }

  const footer = payment.underWay ? (
    <>
      <PaymentProgress payment={payment} />
      <PayAnotherWay payment={payment} />
    </>
  ) : (
    <>
      {notice && (
        <Banner
          mood={obstacle ? 'warning' : 'danger'}
          title={notice.title}
          message={notice.message}
          action={fix && { label: fix.label, onPress: fix.run ?? (() => applyFix(fix.kind)) }}
        />
      )}
      {/* The card form needs the room, for the keyboard. */}
      {!fillsInCard && payer.offered.length > 1 && (
        <ChosenWay payer={payer} onPress={() => scroller.current?.scrollToEnd()} />
      )}
      <Button
        label={
          total
            ? quote.upTo
              ? t`Find courier · up to ${total}`
              : t`Find courier · ${total}`
            : t`Find courier`
        }
        disabled={obstacle !== undefined}
        busy={busy || (!obstacle && !quote)}
        onPress={() => checkout.place('now')}
      />
    </>
  );

  return (
    <StepScreen
      step="review"
      title={t({ message: 'Review', context: 'order step' })}
      scrollRef={scroller}
      footer={footer}
    >
      {editedNotice}
      {(quote ?? !obstacle) && (
        <OrderMap type={type} draft={draft} method={payer.method} legs={quote?.legs} />
      )}
      {outline}
      {quote ? (
        <PriceSummary type={type} draft={draft} quote={quote} />
      ) : (
        !obstacle && <SkeletonRows count={2} />
      )}
      <Column gap="md">
        <Heading>{t`Pay with`}</Heading>
        <PaymentChoices
          payer={payer}
          onChange={choose}
          cashHint={SERVICE_LOOKS[type].whoPaysCash()}
          disabled={busy || payment.underWay !== undefined}
        />
        {visitsSenderForCash(type, draft) && payer.method === 'cash' && (
          <SenderPlace
            place={placeOf(draft.start)}
            onPick={(place) => pickStop(type, 'start', place)}
            asking={sheet === 'sender'}
            onAsk={(asking) => setSheet(asking ? 'sender' : undefined)}
          />
        )}
        <Text variant="small" tone="muted">
          {afar && `${t`You are ordering from afar, so please pay ahead.`} `}
          {SERVICES[type].hasCard && `${t`The receiver pays nothing and sees no price.`} `}
          {t`Cancel free until pickup; refunds go to your wallet.`}
        </Text>
      </Column>
      <TopUpSheet open={sheet === 'top-up'} onClose={close} short={checkout.walletShort} />
      {owing && <PaySheet order={owing} open={sheet === 'due'} onClose={close} />}
      {sheet === 'contact' && <ContactSheet onClose={close} />}
    </StepScreen>
  );
}
