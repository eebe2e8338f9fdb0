import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { removeEntry, useQueuedMessages } from '@/stores/outbox';

import { Bubble } from './Bubble';
import { messageText } from './message-text';

/** The messages that are still in the outbox. A refused one stays until its writer removes it. */
export function Unsent({ orderId }: { orderId: string }): ReactElement[] {
  const { t } = useLingui();
  const queued = useQueuedMessages(orderId);
  // They go in turn, so one that waits holds up the rest.
  const delayed = queued.some((message) => message.delayed && !message.refusal);
  return queued.map(({ key, body, photo, refusal }) => (
    <Bubble
      key={key}
      own
      text={messageText(body)}
      photo={photo?.uri}
      failed={refusal !== undefined}
      caption={
        refusal
          ? `${t`Not sent.`} ${refusal.message}`
          : delayed
            ? t`It goes when you are back online`
            : t`Sending…`
      }
    >
      {refusal && <Button compact variant="quiet" label={t`Remove`} onPress={() => removeEntry(key)} />}
    </Bubble>
  ));
}
