import { countCharacters, LIMITS, thanksRequestSchema } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { sendThanks } from '@/api/receiver';
import { Chip } from '@/components/ui/Chip';
import { FieldError } from '@/components/ui/FieldError';
import { useSchemaForm } from '@/components/ui/form';
import { Sheet } from '@/components/ui/Sheet';
import { Row } from '@/components/ui/Stack';
import { haptics } from '@/lib/haptics';

interface Props {
  token: string;
  open: boolean;
  onClose: () => void;
}

export function ThanksSheet({ token, open, onClose }: Props): ReactElement {
  const { t } = useLingui();
  const { form, error } = useSchemaForm({
    schema: thanksRequestSchema,
    defaultValues: { text: '' },
    onSubmit: async ({ text }) => {
      await sendThanks(token, text);
      haptics.success();
      onClose();
    },
  });

  const footer = (
    <form.AppForm>
      <FieldError message={error} />
      <form.SubmitButton label={t`Send thank-you`} />
    </form.AppForm>
  );

  return (
    <Sheet open={open} onClose={onClose} title={t`Say thank you`} footer={footer}>
      <form.AppField name="text">
        {(field) => {
          const typed = field.state.value;
          return (
            <>
              <Row wrap gap="xs">
                {[t`Thank you so much! ❤️`, t`I love it!`, t`You made my day 🥰`].map((words) => (
                  <Chip
                    key={words}
                    label={words}
                    onPress={() => field.handleChange(typed ? `${typed} ${words}` : words)}
                  />
                ))}
              </Row>
              <field.TextField
                label={t`Your message`}
                hint={t`You can send one message to the sender.`}
                multiline
                counter={{ count: countCharacters(typed), limit: LIMITS.noteCharacters }}
              />
            </>
          );
        }}
      </form.AppField>
    </Sheet>
  );
}
