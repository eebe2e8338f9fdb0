import { formatCount, LIMITS, withdrawalRequestSchema, type Withdrawal } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useStore } from '@tanstack/react-form';
import { useState, type ReactElement } from 'react';

import { isRefusal } from '@/api/errors';
import { withdraw } from '@/api/wallet';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { useSchemaForm } from '@/components/ui/form';
import { FormSheet } from '@/components/ui/FormSheet';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';
import { useLang } from '@/lib/i18n';
import { newId } from '@/lib/ids';
import { toast } from '@/lib/toast';

import { BankField } from '@/components/shared/payment/BankField';

interface Props {
  balance: number;
  /** Its account is offered again. */
  last: Withdrawal | null | undefined;
  onClose: () => void;
}

export function WithdrawSheet({ balance, last, onClose }: Props): ReactElement {
  const { t } = useLingui();
  const lang = useLang();
  const { money } = useFormat();
  // One key for the sheet, so that trying again after a lost reply asks once.
  const [key] = useState(newId);
  const [defaultValues] = useState({
    amount: '',
    bankBin: last?.bankBin ?? '',
    account: last?.account ?? '',
    name: last?.name ?? '',
  });
  const [min, all] = [money(LIMITS.withdrawal.min), money(balance)];
  const [asked, setAsked] = useState<number>();

  const sheet = useSchemaForm({
    schema: withdrawalRequestSchema,
    defaultValues,
    onSubmit: async (request) => {
      try {
        await withdraw(request, key);
        toast.show(t`We have your request, and will tell you when the money is sent`);
      } catch (error) {
        if (isRefusal(error, 'insufficient_balance')) return setAsked(request.amount);
        if (!isRefusal(error, 'key_reused')) throw error;
        toast.show(t`Your first request did reach us, so this one was not sent`);
      }
      onClose();
    },
  });
  const { form } = sheet;
  const typed = useStore(
    form.store,
    ({ values }) => withdrawalRequestSchema.shape.amount.safeParse(values.amount).data,
  );
  const amount = typed && money(typed);

  return (
    <FormSheet
      {...sheet}
      title={t`Withdraw to your bank`}
      submitLabel={amount ? t`Withdraw ${amount}` : t`Withdraw`}
      onClose={onClose}
    >
      <form.AppField name="amount" listeners={{ onChange: () => setAsked(undefined) }}>
        {(field) => (
          <Column gap="xs">
            <field.TextField
              label={t`Amount`}
              suffix="₫"
              inputMode="numeric"
              hint={t`From ${min}. Your wallet has ${all}.`}
              error={asked ? t`Your wallet has only ${all}.` : undefined}
            />
            <ChipRow>
              <Chip label={t`All of it`} onPress={() => field.handleChange(formatCount(balance, lang))} />
            </ChipRow>
          </Column>
        )}
      </form.AppField>
      <form.AppField name="bankBin">
        {(field) => (
          <BankField
            value={field.state.value}
            onChange={field.handleChange}
            missing={!field.state.meta.isValid}
          />
        )}
      </form.AppField>
      <form.AppField name="account">
        {(field) => (
          <field.TextField label={t`Account number`} autoCapitalize="characters" autoCorrect={false} />
        )}
      </form.AppField>
      <form.AppField name="name">
        {(field) => (
          <field.TextField label={t`Account name`} autoCapitalize="characters" autoComplete="name" />
        )}
      </form.AppField>
      <Text variant="small" tone="muted">
        {t`It leaves your wallet now, and an operator sends it. If they cannot, it comes back.`}
      </Text>
    </FormSheet>
  );
}
