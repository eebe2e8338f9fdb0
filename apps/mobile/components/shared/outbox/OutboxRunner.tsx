import { t } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';

import { errorText } from '@/api/errors';
import { drainOutbox, type Outcome } from '@/api/outbox-sender';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { onOnlineChange } from '@/lib/connectivity';
import { toast } from '@/lib/toast';
import { findEntry, type QueuedOrder } from '@/stores/outbox';

const RETRY_MS = 5000;

function announceOrder(key: string, outcome: Outcome): void {
  const entry = findEntry(key);
  const onPress = (): void => router.navigate('/orders');
  if (outcome.status === 'sent') toast.show(t`Your waiting order was sent`, { onPress });
  else if (outcome.status === 'refused')
    toast.error(t`Your waiting order was not placed`, { detail: errorText(outcome.error), onPress });
  else if (entry?.kind === 'order' && entry.asking)
    toast.show(t`Do you still want your waiting order?`, { detail: t`Open Orders to send it.`, onPress });
}

/** Replays the queue at start, on a timer and when the connection returns. */
export function OutboxRunner(): ReactElement {
  const { t } = useLingui();
  const [unpaidId, setUnpaidId] = useState<string>();

  useEffect(() => {
    function report(entry: QueuedOrder, outcome: Outcome): void {
      if (outcome.status === 'sent' && outcome.order.status === 'draft') setUnpaidId(outcome.order.id);
      else announceOrder(entry.key, outcome);
    }
    const drain = (): void => void drainOutbox(report);
    drain();
    const timer = setInterval(drain, RETRY_MS);
    const stopListening = onOnlineChange((online) => online && drain());
    return () => {
      clearInterval(timer);
      stopListening();
    };
  }, []);

  return (
    <ConfirmSheet
      open={unpaidId !== undefined}
      title={t`Your order is ready to pay`}
      message={t`You are back online. The search for a courier starts once you pay.`}
      confirmLabel={t`Go to payment`}
      onClose={() => setUnpaidId(undefined)}
      onConfirm={() => {
        setUnpaidId(undefined);
        router.push(`/order/${unpaidId}`);
      }}
    />
  );
}
