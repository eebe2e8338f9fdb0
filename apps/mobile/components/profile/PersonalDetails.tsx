import { contactPhoneField, formatPhone, personNameField, type User } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';
import * as z from 'zod';

import { updateProfile } from '@/api/me';
import { contactOf } from '@/components/shared/person/identity';
import { Box } from '@/components/ui/Box';
import { useSchemaForm } from '@/components/ui/form';
import { FormSheet } from '@/components/ui/FormSheet';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';

/** Empty unless it differs from the number that they sign in with. */
function otherNumber({ phone, contactPhone = '' }: User): string {
  return contactPhone === phone ? '' : formatPhone(contactPhone);
}

function DetailsSheet({ user, onClose }: { user: User; onClose: () => void }): ReactElement {
  const { t } = useLingui();
  const { form, error } = useSchemaForm({
    schema: z.object({
      name: personNameField,
      // Someone who signed in by e-mail need not give a number until they order.
      contactPhone: z.preprocess((typed: string) => typed.trim() || null, contactPhoneField.nullable()),
    }),
    defaultValues: { name: user.name, contactPhone: otherNumber(user) },
    onSubmit: async (patch) => {
      await updateProfile(patch);
      onClose();
    },
  });
  return (
    <FormSheet form={form} error={error} title={t`Your details`} submitLabel={t`Save`} onClose={onClose}>
      <form.AppField name="name">
        {(field) => <field.TextField label={t`Your name`} autoComplete="name" autoCapitalize="words" />}
      </form.AppField>
      <form.AppField name="contactPhone">
        {(field) => (
          <field.TextField
            label={t`Contact number`}
            hint={t`For calls about an order. A foreign number starts with +. It does not change how you sign in.`}
            inputMode="tel"
            autoComplete="tel"
          />
        )}
      </form.AppField>
    </FormSheet>
  );
}

export function PersonalDetails({ user }: { user: User }): ReactElement {
  const { t } = useLingui();
  const [editing, setEditing] = useState(false);
  const edit = { right: <Icon name="create-outline" />, onPress: () => setEditing(true) };
  return (
    <Box rows>
      <ListRow {...edit} strong icon="person-outline" title={user.name} subtitle={contactOf(user)} />
      <ListRow
        {...edit}
        icon="call-outline"
        title={t`Contact number`}
        subtitle={otherNumber(user) || (user.phone ? t`The one you sign in with` : t`Not given yet`)}
      />
      {editing && <DetailsSheet user={user} onClose={() => setEditing(false)} />}
    </Box>
  );
}
