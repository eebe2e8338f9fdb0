import { amountField, formatCount, reasonField, textField } from '@errand/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import * as z from 'zod';

import { useSchemaForm } from '@/components/ui/form';
import { FormSheet } from '@/components/ui/FormSheet';
import { Text } from '@/components/ui/Text';
import { currentLang } from '@/lib/i18n';
import { toast } from '@/lib/toast';

interface Words {
  label: string;
  hint?: string;
}

interface Props {
  title: string;
  message?: string;
  submitLabel: string;
  danger?: boolean;
  amount?: Words & { min?: number; max: number; initial?: number };
  /** A reason or a reference. */
  note?: Words & { optional?: boolean };
  onSubmit: (entry: { amount: number; note: string }) => Promise<unknown>;
  /** Said once it has succeeded. */
  done: string;
  onClose: () => void;
  children?: ReactNode;
}

/** Most of an operator's actions take an amount, a few words, or both. */
export function EntrySheet({
  message,
  amount,
  note,
  onSubmit,
  done,
  children,
  ...sheet
}: Props): ReactElement {
  // After a lost reply the limit may have fallen by this very amount, which must still be able to go again.
  const [firstMax] = useState(amount?.max ?? 0);
  const { form, error } = useSchemaForm({
    schema: z.object({
      amount: amount
        ? amountField({ min: amount.min ?? 1, max: Math.max(firstMax, amount.max) })
        : z.string().transform(() => 0),
      note: note && !note.optional ? reasonField : textField(500),
    }),
    defaultValues: {
      amount: amount?.initial === undefined ? '' : formatCount(amount.initial, currentLang()),
      note: '',
    },
    onSubmit: async (entry) => {
      await onSubmit(entry);
      toast.show(done);
      sheet.onClose();
    },
  });

  return (
    <FormSheet {...sheet} form={form} error={error}>
      {message !== undefined && <Text tone="muted">{message}</Text>}
      {children}
      {amount && (
        <form.AppField name="amount">
          {(field) => (
            <field.TextField label={amount.label} hint={amount.hint} inputMode="numeric" suffix="₫" />
          )}
        </form.AppField>
      )}
      {note && (
        <form.AppField name="note">
          {(field) => <field.TextField label={note.label} hint={note.hint} />}
        </form.AppField>
      )}
    </FormSheet>
  );
}
