import { amountField, cancelRequestSchema, fault, isCarrying, netPaid, type Order } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import * as z from 'zod';

import { cancelAsOperator } from '@/api/operator';
import { useSchemaForm } from '@/components/ui/form';
import { FormSheet } from '@/components/ui/FormSheet';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';
import { toast } from '@/lib/toast';

export function CancelAndRefundSheet({
  order,
  onClose,
}: {
  order: Order;
  onClose: () => void;
}): ReactElement {
  const { t } = useLingui();
  const paid = netPaid(order);
  const amount = useFormat().money(paid);
  const mayRefundLess = isCarrying(order.status) && paid > 0;
  const schema = z
    .object({
      reason: cancelRequestSchema.shape.reason,
      // Left empty, the server refunds whatever has been paid by the time it cancels.
      refund: z.preprocess(
        (typed: string) => typed.trim() || undefined,
        amountField({ min: 0, max: paid }).optional(),
      ),
    })
    .refine(({ reason, refund = paid }) => refund === paid || Boolean(reason), {
      ...fault('required'),
      path: ['reason'],
    });
  const { form, error } = useSchemaForm({
    schema,
    defaultValues: { reason: '', refund: '' },
    onSubmit: async ({ reason, refund }) => {
      await cancelAsOperator(order.id, { reason: reason || undefined, refundAmount: refund });
      toast.show(t`Order cancelled`);
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      error={error}
      danger
      title={t`Cancel this order?`}
      submitLabel={t`Cancel and tell the customer`}
      onClose={onClose}
    >
      <Text tone="muted">
        {paid > 0
          ? t`The customer paid ${amount}. Refunds go to their wallet.`
          : t`Nothing has been paid, so nothing is refunded.`}
      </Text>
      {mayRefundLess && (
        <form.AppField name="refund">
          {(field) => (
            <field.TextField
              label={t`Lower refund`}
              hint={t`Leave it empty to refund in full. A lower refund needs a reason.`}
              inputMode="numeric"
              suffix="₫"
            />
          )}
        </form.AppField>
      )}
      <form.AppField name="reason">
        {(field) => <field.TextField label={t`Reason`} hint={t`The customer sees this.`} multiline />}
      </form.AppField>
    </FormSheet>
  );
}
