import { emailField, phoneField, type CodeRequest, type Config } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';
import * as z from 'zod';

import { requestCode } from '@/api/auth';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useSchemaForm } from '@/components/ui/form';
import { Column } from '@/components/ui/Stack';

type Method = Config['signInMethods'][number];

interface Props {
  methods: Method[];
  /** What was typed before, for someone who came back to correct it. */
  previous: CodeRequest | undefined;
  onSent: (contact: CodeRequest, sentAt: number) => void;
}

const schemas = { phone: z.object({ contact: phoneField }), email: z.object({ contact: emailField }) };

const inputs = {
  phone: { inputMode: 'tel', autoComplete: 'tel', placeholder: '090 123 4567' },
  email: { inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none', autoCorrect: false },
} as const;

function MethodForm({ method, previous, onSent }: Omit<Props, 'methods'> & { method: Method }): ReactElement {
  const { t } = useLingui();
  const { form, error } = useSchemaForm({
    schema: schemas[method],
    defaultValues: { contact: previous?.[method] ?? '' },
    onSubmit: async ({ contact }) => {
      const { sentAt } = await requestCode({ [method]: contact });
      onSent({ [method]: contact }, sentAt);
    },
  });
  return (
    <Column gap="md">
      <form.AppField name="contact">
        {(field) => (
          <field.TextField
            {...inputs[method]}
            label={method === 'phone' ? t`Phone number` : t`E-mail address`}
            error={error}
            enterKeyHint="send"
            onSubmitEditing={() => void form.handleSubmit()}
          />
        )}
      </form.AppField>
      <form.AppForm>
        <form.SubmitButton label={t`Send code`} />
      </form.AppForm>
    </Column>
  );
}

export function ContactForm({ methods, previous, onSent }: Props): ReactElement {
  const { t } = useLingui();
  const [wanted, setWanted] = useState<Method>(previous?.email ? 'email' : 'phone');
  const method = methods.includes(wanted) ? wanted : methods[0];
  const other = methods.find((offered) => offered !== method);
  if (!method) return <Banner mood="warning" title={t`Sign-in is not set up on this server yet.`} />;

  return (
    <Column gap="xs">
      <MethodForm key={method} method={method} previous={previous} onSent={onSent} />
      {other && (
        <Button
          compact
          variant="quiet"
          label={other === 'email' ? t`Use e-mail instead` : t`Use a phone number instead`}
          onPress={() => setWanted(other)}
        />
      )}
    </Column>
  );
}
