import { formatCount, LIMITS, topUpField } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';
import * as z from 'zod';

import { Banner } from '@/components/ui/Banner';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { useSchemaForm } from '@/components/ui/form';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { SummaryBox } from '@/components/ui/SummaryBox';
import { useOnline } from '@/lib/connectivity';
import { useFormat } from '@/lib/format';
import { haptics } from '@/lib/haptics';
import { useLang } from '@/lib/i18n';
import { toast } from '@/lib/toast';

import { startPayment, stateOf, TOP_UP, type Ending } from './machine';
import { PaymentChoices } from './PaymentChoices';
import { PaymentFault } from './PaymentFault';
import { isByTransfer, PayAnotherWay, PaymentProgress } from './PaymentProgress';
import { usePayer } from './use-payer';
import { paymentErrorText, usePayment } from './use-payment';

interface Props {
  open: boolean;
  onClose: () => void;
  /** What the wallet lacks. The sheet starts from it, within the limits of a top-up. */
  short?: number;
}

const USUAL_AMOUNTS = [100_000, 200_000, 500_000, 1_000_000];
const schema = z.object({ amount: topUpField });

function OpenTopUpSheet({ onClose, short }: Props): ReactElement {
  const { t } = useLingui();
  const lang = useLang();
  const { money } = useFormat();
  const online = useOnline();
  const payer = usePayer({ methods: ['card', 'transfer'] });
  const needed = short && Math.min(LIMITS.topUp.max, Math.max(LIMITS.topUp.min, short));
  const [refusal, setRefusal] = useState<unknown>();
  // One that ended before this sheet opened may be days old, and is not the top-up that she came to make.
  const [atOpening] = useState(() => stateOf(TOP_UP));
  const [earlier, setEarlier] = useState<Ending>();

  const payment = usePayment(TOP_UP, (ending) => {
    if (ending.from === atOpening) return setEarlier(ending);
    if (ending.outcome !== 'paid') return;
    haptics.success();
    toast.show(t`Your wallet is topped up`);
    onClose();
  });

  function forgetFaults(): void {
    setRefusal(undefined);
    payment.forgetFault();
  }

  const { form } = useSchemaForm({
    schema,
    defaultValues: { amount: needed ? formatCount(needed, lang) : '' },
    onSubmit: async ({ amount }) => {
      const how = await payer.read();
      if (!how) return;
      forgetFaults();
      setEarlier(undefined);
      const method = how.method === 'transfer' ? 'transfer' : 'card';
      await startPayment({ amount, method, card: how.card }, amount).catch(setRefusal);
    },
  });

  if (payment.underWay) {
    const byTransfer = isByTransfer(payment);
    return (
      <Sheet
        open
        onClose={onClose}
        title={byTransfer ? t`Top up by transfer` : t`Top up your wallet`}
        footer={<PayAnotherWay payment={payment} />}
      >
        {!byTransfer && (
          <SummaryBox lines={[]} total={{ label: t`Top-up`, value: money(payment.underWay.amount) }} />
        )}
        <PaymentProgress payment={payment} />
      </Sheet>
    );
  }

  const [lack, before] = [money(short ?? 0), money(earlier?.from.amount ?? 0)];
  const [min, max] = [money(LIMITS.topUp.min), money(LIMITS.topUp.max)];
  const fault = refusal ? paymentErrorText(refusal) : payment.fault;
  const footer = (
    <form.AppForm>
      <PaymentFault message={earlier ? undefined : fault} />
      <form.Subscribe selector={({ values }) => topUpField.safeParse(values.amount).data}>
        {(parsed) => {
          const amount = parsed && money(parsed);
          return <form.SubmitButton disabled={!online} label={amount ? t`Top up ${amount}` : t`Top up`} />;
        }}
      </form.Subscribe>
    </form.AppForm>
  );

  return (
    <Sheet open onClose={onClose} title={t`Top up your wallet`} footer={footer}>
      {earlier?.outcome === 'paid' && (
        <Banner mood="success" title={t`Your earlier top-up of ${before} is in your wallet`} />
      )}
      {earlier?.outcome === 'failed' && (
        <Banner title={t`Your earlier top-up of ${before} did not go through`} />
      )}
      <form.AppField name="amount">
        {(field) => (
          <Column gap="xs">
            <field.TextField
              label={t`Amount`}
              suffix="₫"
              inputMode="numeric"
              hint={short ? t`Your wallet is ${lack} short for this order.` : t`From ${min} to ${max}.`}
            />
            <ChipRow>
              {USUAL_AMOUNTS.filter((amount) => amount >= (needed ?? 0)).map((amount) => (
                <Chip
                  key={amount}
                  label={money(amount)}
                  selected={topUpField.safeParse(field.state.value).data === amount}
                  onPress={() => field.handleChange(formatCount(amount, lang))}
                />
              ))}
            </ChipRow>
          </Column>
        )}
      </form.AppField>
      <PaymentChoices payer={payer} disabled={payment.sending} onChange={forgetFaults} />
    </Sheet>
  );
}

/** The card is forgotten with the sheet. */
export function TopUpSheet(props: Props): ReactElement | null {
  return props.open ? <OpenTopUpSheet {...props} /> : null;
}
