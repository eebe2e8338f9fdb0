import { formatPhone, supplierInputSchema, type Supplier } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { addSupplier, changeSupplier } from '@/api/operator';
import type { ChosenPlace } from '@/components/shared/places/chosen-place';
import { PlaceField } from '@/components/shared/places/PlaceField';
import { useSchemaForm } from '@/components/ui/form';
import { FormSheet } from '@/components/ui/FormSheet';
import { SwitchRow } from '@/components/ui/SwitchRow';

import { changedFields } from '../changed-fields';
import { typedPercent } from '../typed-numbers';

const schema = supplierInputSchema
  .pick({ name: true, originRegion: true, phone: true, approved: true })
  .extend({
    sharePercent: typedPercent,
    place: supplierInputSchema.pick({ placeName: true, lat: true, lng: true }),
  })
  .transform(({ place, ...rest }) => ({ ...rest, ...place }));

interface Props {
  /** As it was when the sheet opened. */
  supplier?: Supplier;
  onAdded?: (supplier: Supplier) => void;
  onClose: () => void;
}

export function SupplierSheet({ supplier, onAdded, onClose }: Props): ReactElement {
  const { t } = useLingui();
  const { form, error } = useSchemaForm({
    schema,
    defaultValues: {
      name: supplier?.name ?? '',
      originRegion: supplier?.originRegion ?? '',
      phone: formatPhone(supplier?.phone ?? ''),
      approved: supplier?.approved ?? false,
      sharePercent: String(supplier?.sharePercent ?? 0),
      place: (supplier ?? null) as ChosenPlace | null,
    },
    onSubmit: async (fields) => {
      const saved = await (supplier
        ? changeSupplier(supplier.id, changedFields(supplier, fields))
        : addSupplier(fields));
      onClose();
      onAdded?.(saved);
    },
  });

  return (
    <FormSheet
      form={form}
      error={error}
      title={supplier ? t`Edit supplier` : t`Add a supplier`}
      submitLabel={t`Save`}
      onClose={onClose}
    >
      <form.AppField name="name">
        {(field) => <field.TextField label={t`Supplier name`} autoCapitalize="words" />}
      </form.AppField>
      <form.AppField name="originRegion">
        {(field) => (
          <field.TextField label={t`Origin`} hint={t`Where its goods come from, such as Lâm Đồng.`} />
        )}
      </form.AppField>
      <form.AppField name="phone">
        {(field) => <field.TextField label={t`Phone number`} inputMode="tel" />}
      </form.AppField>
      <form.AppField name="place">
        {({ state, handleChange }) => (
          <PlaceField
            label={t`Pick-up place`}
            value={state.value}
            onChange={handleChange}
            missing={!state.meta.isValid}
          />
        )}
      </form.AppField>
      <form.AppField name="sharePercent">
        {(field) => (
          <field.TextField
            label={t`Errand's share of its goods`}
            hint={t`For new orders. It never changes what the customer pays.`}
            inputMode="decimal"
            suffix="%"
          />
        )}
      </form.AppField>
      <form.AppField name="approved">
        {({ state, handleChange }) => (
          <SwitchRow
            label={t`Approved`}
            hint={t`Only an approved supplier's products are on sale.`}
            value={state.value}
            onChange={handleChange}
          />
        )}
      </form.AppField>
    </FormSheet>
  );
}
