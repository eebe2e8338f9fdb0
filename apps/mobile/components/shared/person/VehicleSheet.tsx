import { courierApplicationSchema } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { useSchemaForm } from '@/components/ui/form';
import { FormSheet } from '@/components/ui/FormSheet';
import { Text } from '@/components/ui/Text';

interface Props {
  title: string;
  message: string;
  submitLabel: string;
  vehicle?: string;
  onSubmit: (vehicle: string) => Promise<void>;
  onClose: () => void;
}

export function VehicleSheet({ message, vehicle = '', onSubmit, ...sheet }: Props): ReactElement {
  const { t } = useLingui();
  const { form, error } = useSchemaForm({
    schema: courierApplicationSchema,
    defaultValues: { vehicle },
    onSubmit: (values) => onSubmit(values.vehicle),
  });
  return (
    <FormSheet {...sheet} form={form} error={error}>
      <Text tone="muted">{message}</Text>
      <form.AppField name="vehicle">
        {(field) => (
          <field.TextField label={t`Vehicle and number plate`} placeholder="Honda Wave · 59-X1 234.56" />
        )}
      </form.AppField>
    </FormSheet>
  );
}
