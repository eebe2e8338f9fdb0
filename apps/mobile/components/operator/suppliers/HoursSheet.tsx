import type { Supplier } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { changeSupplier } from '@/api/operator';
import { useSchemaForm } from '@/components/ui/form';
import { FormSheet } from '@/components/ui/FormSheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';

import { openingFormSchema, openingValues, WEEK, weekdayName } from './opening-form';

export function HoursSheet({ supplier, onClose }: { supplier: Supplier; onClose: () => void }): ReactElement {
  const { t } = useLingui();
  const { form, error } = useSchemaForm({
    schema: openingFormSchema,
    defaultValues: openingValues(supplier),
    onSubmit: async (opening) => {
      await changeSupplier(supplier.id, opening);
      onClose();
    },
  });
  const week = (
    <>
      <Text
        variant="small"
        tone="muted"
      >{t`On the 24-hour clock, such as 8-12, 14-20:30. An empty day is closed.`}</Text>
      {WEEK.map((day) => (
        <form.AppField key={day} name={day}>
          {(field) => (
            <field.TextField label={weekdayName(day)} placeholder={t`Closed`} autoCorrect={false} />
          )}
        </form.AppField>
      ))}
    </>
  );

  return (
    <FormSheet form={form} error={error} title={t`Hours`} submitLabel={t`Save`} onClose={onClose}>
      <form.AppField name="prepMinutes">
        {(field) => <field.TextField label={t`Minutes to prepare`} inputMode="numeric" />}
      </form.AppField>
      <form.AppField name="closedDates">
        {(field) => (
          <field.TextField
            label={t`Closed dates`}
            hint={t`Such as 6/2/2027, 7/2/2027. Orders already placed stay.`}
          />
        )}
      </form.AppField>
      <form.AppField name="alwaysOpen">
        {({ state, handleChange }) => (
          <>
            <SwitchRow label={t`Always open`} value={state.value} onChange={handleChange} />
            {!state.value && week}
          </>
        )}
      </form.AppField>
    </FormSheet>
  );
}
