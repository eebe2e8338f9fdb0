import { formatCount, LIMITS, refusalText, topUpField } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import * as z from 'zod';

import { isRefusal } from '@/api/errors';
import { topUp, useCharge } from '@/api/payments';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { FieldError } from '@/components/ui/FieldError';
import { useSchemaForm } from '@/components/ui/form';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { useFormat } from '@/lib/format';
import { haptics } from '@/lib/haptics';
import { useLang } from '@/lib/i18n';
import { newId } from '@/lib/ids';
import { toast } from '@/lib/toast';
import type { PayWith } from '@/stores/draft';
import { createUserStore } from '@/stores/user-store';

import { CheckingPayment, openBankPage } from './CheckingPayment';
import { PaymentChoices } from './PaymentChoices';
import { usePayer } from './use-payer';

interface Props {
  open: boolean;
  onClose: () => void;
  /** What the wallet lacks. The sheet starts from it, within the limits of a top-up. */
  short?: number;
}

const USUAL_AMOUNTS = [100_000, 200_000, 500_000, 1_000_000];
const schema = z.object({ amount: topUpField });

/** A charge whose outcome is unknown is remembered, so that a restart does not invite a second one. */
const useUnsettled = createUserStore<{ chargeId?: string }>({
  name: 'top-up',
  version: 1,
  initial: { chargeId: undefined },
});

function forgetCharge(): void {
  useUnsettled.setState({ chargeId: undefined });
}

interface WatchProps {
  chargeId: string;
  onDone: () => void;
  onFailed: (message: string) => void;
}

function UnsettledCharge({ chargeId, onDone, onFailed }: WatchProps): ReactElement {
  const { t } = useLingui();
  const lang = useLang();
  const charge = useCharge(chargeId).data;

  useEffect(() => {
    if (!charge || charge.status === 'pending') return;
    forgetCharge();
    if (charge.status === 'done') onDone();
    else onFailed(refusalText(charge.error ?? 'payment_failed', lang));
  }, [charge, lang, onDone, onFailed]);

  return (
    <>
      <CheckingPayment confirmUrl={charge?.confirmUrl} />
      <Button variant="quiet" label={t`Start another top-up`} onPress={forgetCharge} />
    </>
  );
}

function OpenTopUpSheet({ onClose, short }: Props): ReactElement {
  const { t } = useLingui();
  const lang = useLang();
  const { money } = useFormat();
  const [wanted, setWanted] = useState<PayWith>();
  const [lateError, setLateError] = useState<string>();
  const payer = usePayer(wanted, ['card']);
  const { chargeId } = useUnsettled();
  // A charge from an earlier visit may have settled long ago. That must not close the sheet on a new top-up.
  const [earlierChargeId] = useState(chargeId);
  const key = useRef(newId());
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
      // The key is kept until the server has answered, so a retry after a lost reply charges once.
      const result = await topUp({ amount, card }, key.current).catch((failure: unknown) => {
        if (isRefusal(failure)) key.current = newId();
        throw failure;
      });
      key.current = newId();
      if (result.status === 'done') return finish();
      useUnsettled.setState({ chargeId: result.id });
      openBankPage(result.confirmUrl);
    },
  });

  const lack = money(short ?? 0);
  const [min, max] = [money(LIMITS.topUp.min), money(LIMITS.topUp.max)];
  const footer = !chargeId && (
    <form.AppForm>
      <FieldError message={error ?? lateError} />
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
          onDone={chargeId === earlierChargeId ? forgetCharge : finish}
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
