import { problemRequestSchema } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { reportOrderProblem } from '@/api/tracking';
import { FieldError } from '@/components/ui/FieldError';
import { useSchemaForm } from '@/components/ui/form';
import { Sheet } from '@/components/ui/Sheet';
import { toast } from '@/lib/toast';

interface Props {
  orderId: string;
  open: boolean;
  onClose: () => void;
}

/** Stays mounted while closed, so that a stray tap on the backdrop loses no words. */
export function ProblemSheet({ orderId, open, onClose }: Props): ReactElement {
  const { t } = useLingui();
  const { form, error } = useSchemaForm({
    schema: problemRequestSchema,
    defaultValues: { reason: '' },
    onSubmit: async ({ reason }) => {
      await reportOrderProblem(orderId, reason);
      onClose();
      form.reset();
      toast.show(t`Reported. An operator will look into it.`);
    },
  });

  const footer = (
    <form.AppForm>
      <FieldError message={error} />
      <form.SubmitButton label={t`Send report`} />
    </form.AppForm>
  );

  return (
    <Sheet open={open} onClose={onClose} title={t`Report a problem`} footer={footer}>
      <form.AppField name="reason">
        {(field) => (
          <field.TextField
            label={t`What went wrong?`}
            hint={t`An operator reads this. The courier does not see it.`}
            multiline
            autoFocus
          />
        )}
      </form.AppField>
    </Sheet>
  );
}
