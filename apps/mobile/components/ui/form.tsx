import { describeIssues, type InputIssue } from '@errand/core';
import {
  createFormHook,
  createFormHookContexts,
  revalidateLogic,
  type FormValidateFn,
} from '@tanstack/react-form';
import { useState, type ReactElement } from 'react';
import type { ZodType } from 'zod';

import { errorText } from '@/api/errors';
import { useLang } from '@/lib/i18n';

import { Button } from './Button';
import { TextField, type TextFieldProps } from './TextField';

const { fieldContext, formContext, useFieldContext, useFormContext } = createFormHookContexts();

interface BoundProps extends Omit<TextFieldProps, 'value' | 'onChangeText'> {
  /** Rewrites digits as they are typed. Never for words, which a keyboard may still be composing. */
  format?: (typed: string) => string;
}

function BoundTextField({ format, ...props }: BoundProps): ReactElement {
  const field = useFieldContext<string>();
  const issues: InputIssue[] = field.state.meta.errors;
  const error = describeIssues(issues, useLang())[0]?.message ?? props.error;
  return (
    <TextField
      {...props}
      value={field.state.value}
      onChangeText={(typed) => field.handleChange(format ? format(typed) : typed)}
      onBlur={field.handleBlur}
      error={error}
    />
  );
}

function SubmitButton(props: Omit<Parameters<typeof Button>[0], 'onPress' | 'busy'>): ReactElement {
  const form = useFormContext();
  return (
    <form.Subscribe selector={(state) => state.isSubmitting}>
      {(busy) => <Button {...props} busy={busy} onPress={() => void form.handleSubmit()} />}
    </form.Subscribe>
  );
}

export const { useAppForm } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: { TextField: BoundTextField },
  formComponents: { SubmitButton },
});

type None = undefined;
type Form<Values> = ReturnType<
  typeof useAppForm<
    Values,
    None,
    None,
    None,
    None,
    None,
    None,
    None,
    FormValidateFn<Values>,
    None,
    None,
    unknown
  >
>;

interface Options<Values, Parsed> {
  schema: ZodType<Parsed>;
  defaultValues: Values;
  /** Gets what the schema made of the values. What it throws comes back as `error`. */
  onSubmit: (parsed: Parsed) => unknown;
}

function issuesByField(schema: ZodType, values: unknown): { fields: Record<string, InputIssue> } | undefined {
  const issues = schema.safeParse(values).error?.issues;
  if (!issues) return undefined;
  const fields: Record<string, InputIssue> = {};
  for (const issue of issues)
    fields[issue.path.join('.').replace(/\.(\d+)/g, '[$1]')] ??= issue as InputIssue;
  return { fields };
}

/** A form checked by one schema: first when it is submitted, and from then on as it is corrected. */
export function useSchemaForm<Values, Parsed>({
  schema,
  defaultValues,
  onSubmit,
}: Options<Values, Parsed>): { form: Form<Values>; error: string | undefined } {
  const [failure, setFailure] = useState<unknown>();
  const check: FormValidateFn<Values> = ({ value }) => issuesByField(schema, value);
  const form: Form<Values> = useAppForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: check },
    onSubmit: async ({ value }) => {
      setFailure(undefined);
      try {
        await onSubmit(schema.parse(value));
      } catch (error) {
        setFailure(error);
      }
    },
  });
  return { form, error: failure === undefined ? undefined : errorText(failure) };
}
