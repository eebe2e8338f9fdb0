import { describeIssues } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement, ReactNode } from 'react';
import type { ZodType } from 'zod';

import { openStep, type Step } from '@/components/shared/draft/steps';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useLang } from '@/lib/i18n';

import type { DraftForm } from './use-draft-form';

interface Props {
  form: DraftForm;
  schema: ZodType;
  label: string;
  next: Step;
  /** Drawn beside the button. */
  children?: ReactNode;
}

/** The first fault is named here too, since its field may be scrolled out of sight. */
export function StepFooter({ form, schema, label, next, children }: Props): ReactElement {
  const { t } = useLingui();
  const lang = useLang();

  // Submitting draws every field again, which a step that is being left does not need.
  function goOn(): void {
    if (schema.safeParse(form.store.state.values).success) openStep(next);
    else void form.handleSubmit();
  }

  return (
    <>
      <form.Subscribe
        selector={({ isValid, values }) =>
          isValid ? undefined : describeIssues(schema.safeParse(values).error?.issues ?? [], lang)[0]?.message
        }
      >
        {(fault) => fault && <Text variant="small" tone="danger">{t`Not ready yet: ${fault}`}</Text>}
      </form.Subscribe>
      <Row gap="lg">
        {children}
        <Column grow>
          <Button label={label} onPress={goOn} />
        </Column>
      </Row>
    </>
  );
}
