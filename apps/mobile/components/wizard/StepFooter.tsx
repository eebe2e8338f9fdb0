import { useLingui } from '@lingui/react/macro';
import type { ReactElement, ReactNode } from 'react';
import type { ZodType } from 'zod';

import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useLang } from '@/lib/i18n';

import { firstFault } from './step-schemas';
import type { DraftForm } from './use-draft-form';

interface Props {
  form: DraftForm;
  schema: ZodType;
  label: string;
  busy?: boolean;
  onReady: () => void;
  /** Brings the first fault into sight. */
  onFault?: () => void;
  /** Drawn beside the button. */
  children?: ReactNode;
}

/** The first fault is named here too, since its field may be scrolled out of sight. */
export function StepFooter({ form, schema, label, busy, onReady, onFault, children }: Props): ReactElement {
  const { t } = useLingui();
  const lang = useLang();

  // Submitting draws every field again, which a step that is being left does not need.
  function goOn(): void {
    if (schema.safeParse(form.store.state.values).success) return onReady();
    onFault?.();
    void form.handleSubmit();
  }

  return (
    <>
      <form.Subscribe
        selector={({ submissionAttempts, values }) =>
          submissionAttempts > 0 ? firstFault(schema, values, lang) : undefined
        }
      >
        {(fault) => fault && <Text variant="small" tone="danger">{t`Not ready yet: ${fault}`}</Text>}
      </form.Subscribe>
      <Row gap="lg">
        {children}
        <Column grow>
          <Button label={label} busy={busy} onPress={goOn} />
        </Column>
      </Row>
    </>
  );
}
