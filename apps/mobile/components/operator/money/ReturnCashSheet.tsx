import {
  amountField,
  settlementReturnSchema,
  type CashSettlement,
  type SettlementReturn,
} from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { returnCash } from '@/api/operator';
import { ChoiceList } from '@/components/ui/ChoiceList';
import { useSchemaForm } from '@/components/ui/form';
import { FormSheet } from '@/components/ui/FormSheet';
import { SummaryBox } from '@/components/ui/SummaryBox';
import { useFormat } from '@/lib/format';
import { toast } from '@/lib/toast';

export function ReturnCashSheet({
  settlement,
  onClose,
}: {
  settlement: CashSettlement;
  onClose: () => void;
}): ReactElement {
  const { t } = useLingui();
  const { money } = useFormat();
  const disputed = settlement.status === 'disputed';
  const most = Math.max(settlement.amount, settlement.askedAmount);
  const { form, error } = useSchemaForm({
    schema: settlementReturnSchema.extend({ amount: amountField({ min: 0, max: most }) }),
    // A disputed amount is typed afresh, so that neither side's figure is confirmed by default.
    defaultValues: {
      via: 'wallet' as SettlementReturn['via'],
      amount: disputed ? '' : String(settlement.amount),
    },
    onSubmit: async (request) => {
      await returnCash(settlement.orderId, request);
      const amount = money(request.amount);
      toast.show(t`${amount} marked as returned`);
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      error={error}
      title={t`Return the cash`}
      submitLabel={t`Mark returned`}
      onClose={onClose}
    >
      <SummaryBox
        lines={[
          { label: t`The customer asked for`, value: money(settlement.askedAmount) },
          { label: t`The courier collected`, value: money(settlement.amount) },
        ]}
      />
      {disputed && (
        <form.AppField name="amount">
          {(field) => (
            <field.TextField
              label={t`Confirmed amount`}
              hint={t`Check with both before you return it.`}
              inputMode="numeric"
              suffix="₫"
            />
          )}
        </form.AppField>
      )}
      <form.AppField name="via">
        {(field) => (
          <ChoiceList
            label={t`Return the cash`}
            value={field.state.value}
            onChange={field.handleChange}
            choices={[
              {
                value: 'wallet',
                icon: 'wallet-outline',
                label: t`To the customer's wallet`,
                hint: t`The courier then owes Errand this cash`,
              },
              {
                value: 'in_person',
                icon: 'cash-outline',
                label: t`Handed over in person`,
                hint: t`The wallet is not credited`,
              },
            ]}
          />
        )}
      </form.AppField>
    </FormSheet>
  );
}
