import {
  amountField,
  cancelRequestSchema,
  cargoOf,
  fault,
  isCarrying,
  netPaid,
  type Order,
} from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import * as z from 'zod';

import { cancelAsOperator } from '@/api/operator';
import { ChoiceList } from '@/components/ui/ChoiceList';
import { useSchemaForm } from '@/components/ui/form';
import { FormSheet } from '@/components/ui/FormSheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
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
  const { money } = useFormat();
  const paid = netPaid(order);
  const [amount, fee] = [money(paid), money(order.courierPay ?? 0)];
  const carrying = isCarrying(order.status);
  const wereBought = cargoOf(order) === 'list' || cargoOf(order) === 'products';
  const schema = z
    .object({
      reason: cancelRequestSchema.shape.reason,
      // Left empty, the server refunds whatever has been paid by the time it cancels.
      refund: z.preprocess(
        (typed: string) => typed.trim() || undefined,
        amountField({ min: 0, max: paid }).optional(),
      ),
      payCourier: z.boolean(),
      goods: cancelRequestSchema.shape.goods.unwrap(),
    })
    .refine(
      ({ reason, goods, refund = paid }) => (refund === paid && goods !== 'customer') || Boolean(reason),
      {
        ...fault('required'),
        path: ['reason'],
      },
    );
  const { form, error } = useSchemaForm({
    schema,
    defaultValues: { reason: '', refund: '', payCourier: true, goods: 'return' },
    onSubmit: async ({ reason, refund, ...terms }) => {
      await cancelAsOperator(order.id, {
        reason: reason || undefined,
        refundAmount: refund,
        ...(carrying && terms),
      });
      toast.show(t`Order cancelled`);
      onClose();
    },
  });
  const fates = [
    { value: 'return', label: t`They go back`, hint: t`The courier returns them to where they came from` },
    { value: 'write_off', label: t`Errand bears them`, hint: t`Written off: nothing is brought back` },
    ...(wereBought
      ? [
          {
            value: 'customer',
            label: t`The customer bears them`,
            hint: t`Their price is kept back, or becomes due`,
          },
        ]
      : []),
  ];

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
      {carrying && order.stops.some(({ tasks }) => tasks.includes('hand_over')) && (
        <form.AppField name="goods">
          {({ state, handleChange }) => (
            <>
              <Text variant="label">{t`The goods`}</Text>
              <ChoiceList label={t`The goods`} choices={fates} value={state.value} onChange={handleChange} />
            </>
          )}
        </form.AppField>
      )}
      {carrying && (
        <form.AppField name="payCourier">
          {({ state, handleChange }) => (
            <SwitchRow label={t`Pay the courier`} hint={fee} value={state.value} onChange={handleChange} />
          )}
        </form.AppField>
      )}
      {carrying && paid > 0 && (
        <form.AppField name="refund">
          {(field) => (
            <field.TextField
              label={t`Lower refund`}
              hint={t`Leave it empty to refund all but goods that the customer bears. Keeping any money needs a reason.`}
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
