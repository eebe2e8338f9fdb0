import { phoneField } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import * as z from 'zod';

import { updateProfile } from '@/api/me';
import { FieldError } from '@/components/ui/FieldError';
import { useSchemaForm } from '@/components/ui/form';
import { Sheet } from '@/components/ui/Sheet';

const schema = z.object({ contactPhone: phoneField });

/** Someone who signed in by e-mail gives a number for the courier to call. */
export function ContactSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useLingui();
  const { form, error } = useSchemaForm({
    schema,
    defaultValues: { contactPhone: '' },
    onSubmit: (patch) => updateProfile(patch).then(onClose),
  });
  const footer = (
    <form.AppForm>
      <FieldError message={error} />
      <form.SubmitButton label={t`Save`} />
    </form.AppForm>
  );
  return (
    <Sheet open onClose={onClose} title={t`Add a phone number`} footer={footer}>
      <form.AppField name="contactPhone">
        {(field) => (
          <field.TextField
            autoFocus
            label={t`Your phone number`}
            hint={t`Only the courier of your order sees it. It signs nobody in.`}
            inputMode="tel"
            autoComplete="tel"
            onSubmitEditing={() => void form.handleSubmit()}
          />
        )}
      </form.AppField>
    </Sheet>
  );
}
