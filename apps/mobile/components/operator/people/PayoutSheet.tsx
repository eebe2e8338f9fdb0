import { amountField, payoutRequestSchema, type ManagedUser } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { recordPayout } from '@/api/operator';
import { useSchemaForm } from '@/components/ui/form';
import { FormSheet } from '@/components/ui/FormSheet';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';

interface Props {
  person: ManagedUser;
  onDone: () => void;
  onClose: () => void;
}

export function PayoutSheet({ person, onDone, onClose }: Props): ReactElement {
  const { t } = useLingui();
  const balance = useFormat().money(person.balance);
  const { form, error } = useSchemaForm({
    schema: payoutRequestSchema.extend({ amount: amountField({ min: 1, max: person.balance }) }),
    defaultValues: { amount: '', reference: '' },
    onSubmit: async (payout) => {
      await recordPayout(person.id, payout);
      onDone();
    },
  });

  return (
    <FormSheet
      form={form}
      error={error}
      title={t`Record a payout`}
      submitLabel={t`Take it off the wallet`}
      onClose={onClose}
    >
      <Text tone="muted">{t`The wallet holds ${balance}. This records money that you pay outside Errand; it sends none.`}</Text>
      <form.AppField name="amount">
        {(field) => <field.TextField label={t`Amount`} inputMode="numeric" suffix="₫" />}
      </form.AppField>
      <form.AppField name="reference">
        {(field) => (
          <field.TextField
            label={t`Reference`}
            hint={t`Such as the bank transfer's number. They will see it.`}
          />
        )}
      </form.AppField>
    </FormSheet>
  );
}
