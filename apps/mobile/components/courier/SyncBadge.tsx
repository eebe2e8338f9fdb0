import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Column } from '@/components/ui/Stack';
import { useOnline } from '@/lib/connectivity';
import type { QueuedStep } from '@/stores/outbox';

/** Shown while any of the steps is only on this device. */
export function SyncBadge({ steps }: { steps: QueuedStep[] }): ReactElement | null {
  const { t } = useLingui();
  const online = useOnline();
  const unsent = steps.filter((step) => !step.refusal);
  if (unsent.length === 0) return null;
  return (
    <Column role="status" aria-live="polite" center>
      {!online || unsent.some((step) => step.delayed) ? (
        <Badge mood="warning" icon="cloud-offline-outline" label={t`Waiting for connection`} />
      ) : (
        <Badge icon="cloud-upload-outline" label={t`Sending…`} />
      )}
    </Column>
  );
}
