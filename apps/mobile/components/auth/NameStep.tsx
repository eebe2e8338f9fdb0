import { personNameField, vehicleField } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import * as z from 'zod';

import { signOut } from '@/api/auth';
import { applyAsCourier, updateProfile } from '@/api/me';
import { ChoiceList } from '@/components/ui/ChoiceList';
import { Emoji } from '@/components/ui/Emoji';
import { FieldError } from '@/components/ui/FieldError';
import { useSchemaForm } from '@/components/ui/form';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { currentLang } from '@/lib/i18n';
import { toast } from '@/lib/toast';

const schema = z.discriminatedUnion('role', [
  z.object({ role: z.literal('customer'), name: personNameField }),
  z.object({ role: z.literal('courier'), name: personNameField, vehicle: vehicleField }),
]);

export function NameStep(): ReactElement {
  const { t } = useLingui();
  const { form, error } = useSchemaForm({
    schema,
    defaultValues: { name: '', role: 'customer', vehicle: '' },
    onSubmit: async (profile) => {
      // The name comes last, because saving it completes the sign-in and leaves this screen.
      if (profile.role === 'courier') await applyAsCourier(profile.vehicle);
      await updateProfile({ name: profile.name, lang: currentLang() });
      if (profile.role === 'courier') toast.show(t`Application sent. You can order while you wait.`);
    },
  });

  const footer = (
    <form.AppForm>
      <FieldError message={error} />
      <form.SubmitButton label={t`Get started`} />
    </form.AppForm>
  );

  return (
    <Screen title={t`Nice to meet you`} back={() => void signOut()} footer={footer}>
      <form.AppField name="name">
        {(field) => (
          <field.TextField
            label={t`Your name`}
            hint={t`Shown to the people who handle your orders.`}
            autoComplete="name"
            autoCapitalize="words"
            autoFocus
            onSubmitEditing={() => void form.handleSubmit()}
          />
        )}
      </form.AppField>
      <form.AppField name="role">
        {(role) => (
          <>
            <Column gap="xs">
              <Text variant="label">{t`How will you use Errand?`}</Text>
              <ChoiceList
                label={t`How will you use Errand?`}
                value={role.state.value}
                onChange={role.handleChange}
                choices={[
                  {
                    value: 'customer',
                    label: t`Customer`,
                    hint: t`Send gifts and parcels, and have things bought`,
                    left: <Emoji name="gift" size={40} />,
                  },
                  {
                    value: 'courier',
                    label: t`Apply as a courier`,
                    hint: t`Take jobs once an operator approves you`,
                    left: <Emoji name="scooter" size={40} />,
                  },
                ]}
              />
            </Column>
            {role.state.value === 'courier' && (
              <form.AppField name="vehicle">
                {(field) => (
                  <field.TextField
                    label={t`Vehicle and number plate`}
                    placeholder="Honda Wave · 59-X1 234.56"
                  />
                )}
              </form.AppField>
            )}
          </>
        )}
      </form.AppField>
    </Screen>
  );
}
