import { cargoOf, wayBackClosingSchema, type Order } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { closeWayBack } from '@/api/operator';
import { ChoiceList } from '@/components/ui/ChoiceList';
import { useSchemaForm } from '@/components/ui/form';
import { FormSheet } from '@/components/ui/FormSheet';
import { Text } from '@/components/ui/Text';
import { toast } from '@/lib/toast';

export function WayBackSheet({ order, onClose }: { order: Order; onClose: () => void }): ReactElement {
  const { t } = useLingui();
  const { form, error } = useSchemaForm({
    schema: wayBackClosingSchema,
    defaultValues: { goods: 'back', reason: '' },
    onSubmit: async (closing) => {
      await closeWayBack(order.id, closing);
      toast.show(t`The way back is closed`);
      onClose();
    },
  });
  const cargo = cargoOf(order);
  const [errandPays, courierPays] =
    cargo === 'list'
      ? [t`Errand repays the courier for the receipt`, t`The courier is not repaid for the receipt`]
      : [
          t`Errand owes the shop for them`,
          t`Their price goes on the courier's account, and the shop is paid`,
        ];
  const losses =
    cargo === 'package'
      ? [
          {
            value: 'write_off',
            label: t`They are lost`,
            hint: t`To make up for it, adjust the customer's wallet`,
          },
        ]
      : [
          { value: 'write_off', label: t`Errand bears them`, hint: errandPays },
          { value: 'courier', label: t`The courier bears them`, hint: courierPays },
        ];
  const choices = [
    { value: 'back', label: t`They are back`, hint: t`The courier did not record it` },
    ...losses,
  ];

  return (
    <FormSheet
      form={form}
      error={error}
      title={t`What became of the goods?`}
      submitLabel={t`Close the way back`}
      onClose={onClose}
    >
      <Text tone="muted">{t`The customer's money stays as the cancel left it.`}</Text>
      <form.AppField name="goods">
        {({ state, handleChange }) => (
          <ChoiceList label={t`The goods`} choices={choices} value={state.value} onChange={handleChange} />
        )}
      </form.AppField>
      <form.AppField name="reason">
        {(field) => <field.TextField label={t`Reason`} hint={t`The customer and the courier see this.`} />}
      </form.AppField>
    </FormSheet>
  );
}
