import { contactPhoneField, formatPhone } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useRef, useState, type ReactElement } from 'react';
import * as z from 'zod';

import { updateProfile } from '@/api/me';
import { FieldError } from '@/components/ui/FieldError';
import { useSchemaForm } from '@/components/ui/form';
import { Sheet } from '@/components/ui/Sheet';

import { PhoneQuestion } from '../PhoneQuestion';
import { doubtfulPhone } from '../understood';

const schema = z.object({ contactPhone: contactPhoneField });

/** Someone who signed in by e-mail gives a number for the courier to call. */
export function ContactSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useLingui();
  const [doubted, setDoubted] = useState<string>();
  const vouchedFor = useRef<string>(undefined);
  const { form, error } = useSchemaForm({
    schema,
    defaultValues: { contactPhone: '' },
    onSubmit: async (patch) => {
      const doubtful = doubtfulPhone(patch.contactPhone, vouchedFor.current);
      setDoubted(doubtful);
      if (!doubtful) await updateProfile(patch).then(onClose);
    },
  });
  const footer = (
    <form.AppForm>
      <FieldError message={error} />
      <form.SubmitButton label={t`Save`} />
    </form.AppForm>
  );
  return (
    <>
      {' '}
      <Sheet open onClose={onClose} title={t`Add a phone number`} footer={footer}>
        <form.AppField name="contactPhone">
          {(field) => (
            <field.TextField
              autoFocus
              label={t`Your phone number`}
              hint={t`Only the courier of your order sees it. A foreign number starts with its +.`}
              inputMode="tel"
              autoComplete="tel"
              onSubmitEditing={() => void form.handleSubmit()}
            />
          )}
        </form.AppField>
      </Sheet>
      {doubted && (
        <PhoneQuestion
          contact={formatPhone(doubted)}
          onChange={() => setDoubted(undefined)}
          onRight={() => {
            vouchedFor.current = doubted;
            void form.handleSubmit();
          }}
        />
      )}
    </>
  );
}
