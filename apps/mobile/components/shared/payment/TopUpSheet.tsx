import { formatCount, LIMITS, topUpField } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useRef, useState, type ReactElement } from 'react';
import * as z from 'zod';

import { topUp } from '@/api/payments';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { useSchemaForm } from '@/components/ui/form';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { useFormat } from '@/lib/format';
import { haptics } from '@/lib/haptics';
import { useLang } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import type { PayWith } from '@/stores/draft';

import { openBankPage } from './CheckingPayment';
import { PaymentChoices } from './PaymentChoices';
import { PaymentFault } from './PaymentFault';
import { UnsettledCharge, useUnsettled } from './UnsettledCharge';
import { usePayer } from './use-payer';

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
  const [wanted, setWanted] = useState<PayWith>();
  const [lateError, setLateError] = useState<string>();
  const payer = usePayer(wanted, ['card']);
  const { chargeId } = useUnsettled();
  const [startedId, setStartedId] = useState<string>();
  const tries = useRef(0);
  const needed = short && Math.min(LIMITS.topUp.max, Math.max(LIMITS.topUp.min, short));

  function finish(): void {
    haptics.success();
    toast.show(t`Your wallet is topped up`);
    onClose();
  }

  const { form, error } = useSchemaForm({
    schema,
    defaultValues: { amount: needed ? formatCount(needed, lang) : '' },
    onSubmit: async ({ amount }) => {
      const card = (await payer.read())?.card;
      if (!card) return;
      setLateError(undefined);
      const isRetry = tries.current++ > 0;
      const result = await topUp({ amount, card });
      if (result.status === 'done' || (result.status === 'credited_earlier' && isRetry)) return finish();
      if (result.status !== 'pending')
        return setLateError(t`Your earlier top-up did reach us. Check your wallet before you top up again.`);
      setStartedId(result.id);
      useUnsettled.setState({ chargeId: result.id });
      openBankPage(result.confirmUrl);
    },
  });

  const lack = money(short ?? 0);
  const [min, max] = [money(LIMITS.topUp.min), money(LIMITS.topUp.max)];
  const footer = !chargeId && (
    <form.AppForm>
      <PaymentFault message={error ?? lateError} />
      <form.Subscribe selector={({ values }) => topUpField.safeParse(values.amount).data}>
        {(parsed) => {
          const amount = parsed && money(parsed);
          return <form.SubmitButton label={amount ? t`Top up ${amount}` : t`Top up`} />;
        }}
      </form.Subscribe>
    </form.AppForm>
  );

  return (
    <Sheet open onClose={onClose} title={t`Top up your wallet`} footer={footer}>
      {chargeId ? (
        <UnsettledCharge
          chargeId={chargeId}
          startedHere={chargeId === startedId}
          onDone={finish}
          onFailed={setLateError}
        />
      ) : (
        <>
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
          <PaymentChoices payer={payer} onChange={setWanted} />
        </>
      )}
    </Sheet>
  );
}

/** The card is forgotten with the sheet. */
export function TopUpSheet(props: Props): ReactElement | null {
  return props.open ? <OpenTopUpSheet {...props} /> : null;
}
