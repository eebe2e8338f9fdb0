import { bankTransferSchema, formatCount, type ExpectedTransfer } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { recordTransfer } from '@/api/operator-money';
import { Banner } from '@/components/ui/Banner';
import { useSchemaForm } from '@/components/ui/form';
import { FormSheet } from '@/components/ui/FormSheet';
import { Text } from '@/components/ui/Text';
import { currentLang } from '@/lib/i18n';
import { toast } from '@/lib/toast';

const schema = bankTransferSchema.extend({ id: bankTransferSchema.shape.id.options[0] });

export function RecordTransferSheet({
  expected,
  onClose,
}: {
  expected?: ExpectedTransfer;
  onClose: () => void;
}): ReactElement {
  const { t } = useLingui();
  const { form, error } = useSchemaForm({
    schema,
    defaultValues: {
      id: '',
      amount: expected ? formatCount(expected.amount, currentLang()) : '',
      memo: expected?.memo ?? '',
    },
    onSubmit: async (transfer) => {
      const { status } = await recordTransfer(transfer);
      toast.show(
        status === 'matched' ? t`Transfer recorded` : t`Recorded, but its memo names nobody. Match it next.`,
      );
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      error={error}
      title={t`Record a transfer`}
      submitLabel={t`The money has arrived`}
      onClose={onClose}
    >
      <Text tone="muted">{t`Copy these from your own bank's statement, never from a customer's screenshot.`}</Text>
      {expected?.orderId !== undefined && !expected.waiting && (
        <Banner
          mood="warning"
          title={t`Its order no longer waits for it`}
          message={t`The money goes to the customer's wallet, and they are told.`}
        />
      )}
      <form.AppField name="amount">
        {(field) => <field.TextField label={t`Amount`} inputMode="numeric" suffix="₫" />}
      </form.AppField>
      <form.AppField name="memo">
        {(field) => <field.TextField label={t`Memo`} autoCorrect={false} />}
      </form.AppField>
      <form.AppField name="id">
        {(field) => (
          <field.TextField
            label={t`The bank's reference`}
            hint={t`Each one is counted once, also if a bank feed reports it.`}
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
      </form.AppField>
    </FormSheet>
  );
}
