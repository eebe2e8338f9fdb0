import { countCharacters, formatPhone, LIMITS, orderPatchSchema, parcelsOf, type Order } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { errorText } from '@/api/errors';
import { editOrder, useOrderSlots } from '@/api/order-changes';
import { WhenPicker } from '@/components/shared/when/WhenPicker';
import { windowWords } from '@/components/shared/when/window-words';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { useSchemaForm } from '@/components/ui/form';
import { FormSheet } from '@/components/ui/FormSheet';
import { Sheet } from '@/components/ui/Sheet';

import { contactSchema } from './contact-schema';

interface Props {
  order: Order;
  onClose: () => void;
}

export function TimeSheet({ order, onClose }: Props): ReactElement {
  const { t } = useLingui();
  const slots = useOrderSlots(order.id);
  const [deliverAt, setDeliverAt] = useState(order.deliverAt);
  const save = useMutation({
    mutationFn: () => editOrder(order.id, { deliverAt }),
    onSuccess: onClose,
    onError: () => void slots.refetch(),
  });
  const window = deliverAt !== order.deliverAt && deliverAt && windowWords(deliverAt);
  const footer = (
    <>
      <FieldError message={save.error && errorText(save.error)} />
      <Button
        label={window ? t`Move it to ${window}` : t`Keep this time`}
        busy={save.isPending}
        onPress={window ? () => save.mutate() : onClose}
      />
    </>
  );
  return (
    <Sheet open onClose={onClose} title={t`Change the time`} footer={footer}>
      <WhenPicker laterOnly slots={slots} value={deliverAt} onChange={setDeliverAt} />
    </Sheet>
  );
}

export function ContactSheet({ order, onClose }: Props): ReactElement {
  const { t } = useLingui();
  const { contactName = '', contactPhone = '' } = parcelsOf(order)[0] ?? {};
  const { form, error } = useSchemaForm({
    schema: contactSchema,
    defaultValues: { contactName, contactPhone: formatPhone(contactPhone) },
    onSubmit: (contact) => editOrder(order.id, contact).then(onClose),
  });
  return (
    <FormSheet
      form={form}
      error={error}
      title={t`Change the receiver`}
      submitLabel={t`Save`}
      onClose={onClose}
    >
      <form.AppField name="contactName">
        {(field) => <field.TextField label={t`Receiver's name`} />}
      </form.AppField>
      <form.AppField name="contactPhone">
        {(field) => <field.TextField label={t`Receiver's phone`} inputMode="tel" />}
      </form.AppField>
    </FormSheet>
  );
}

const noteSchema = orderPatchSchema.pick({ note: true });

export function NoteSheet({ order, onClose }: Props): ReactElement {
  const { t } = useLingui();
  const { form, error } = useSchemaForm({
    schema: noteSchema,
    defaultValues: { note: order.note ?? '' },
    onSubmit: (patch) => editOrder(order.id, patch).then(onClose),
  });
  return (
    <FormSheet form={form} error={error} title={t`Change the note`} submitLabel={t`Save`} onClose={onClose}>
      <form.AppField name="note">
        {(field) => (
          <field.TextField
            multiline
            label={t`Your note`}
            counter={{ count: countCharacters(field.state.value), limit: LIMITS.noteCharacters }}
          />
        )}
      </form.AppField>
    </FormSheet>
  );
}
