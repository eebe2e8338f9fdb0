import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement, type ReactNode } from 'react';

import { ConfirmSheet } from './ConfirmSheet';
import { FieldError } from './FieldError';
import type { useSchemaForm } from './form';
import { Sheet } from './Sheet';

interface Props<Values> extends ReturnType<typeof useSchemaForm<Values, unknown>> {
  title: string;
  submitLabel: string;
  danger?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A form in a sheet that is open while it is mounted. It asks before throwing away what was typed. */
export function FormSheet<Values>({
  form,
  error,
  title,
  submitLabel,
  danger,
  onClose,
  children,
}: Props<Values>): ReactElement {
  const { t } = useLingui();
  const [asking, setAsking] = useState(false);
  const footer = (
    <form.AppForm>
      {/* The field at fault may have scrolled out of sight. */}
      <form.Subscribe selector={(state) => state.isValid}>
        {(valid) => <FieldError message={valid ? error : t`Check the marked fields.`} />}
      </form.Subscribe>
      <form.SubmitButton label={submitLabel} variant={danger ? 'danger' : 'primary'} />
    </form.AppForm>
  );

  return (
    <Sheet
      open
      title={title}
      footer={footer}
      onClose={() => (form.store.state.isDefaultValue ? onClose() : setAsking(true))}
    >
      {children}
      <ConfirmSheet
        open={asking}
        danger
        title={t`Discard your changes?`}
        confirmLabel={t`Discard`}
        cancelLabel={t`Keep editing`}
        onConfirm={onClose}
        onClose={() => setAsking(false)}
      />
    </Sheet>
  );
}
