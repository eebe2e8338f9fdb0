import { cargoOf, SERVICES } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { errorText } from '@/api/errors';
import { requeueOrder } from '@/api/outbox';
import { orderTitle } from '@/components/shared/order/wording';
import { windowWords } from '@/components/shared/when/window-words';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Box } from '@/components/ui/Box';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Emoji } from '@/components/ui/Emoji';
import { FieldError } from '@/components/ui/FieldError';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';
import { SERVICE_LOOKS } from '@/lib/services';
import { useSingleFlight } from '@/lib/use-single-flight';
import { removeEntry, useQueuedOrders, type QueuedOrder } from '@/stores/outbox';

import { editQueued } from './edit-queued';

function totalToAgree({ body, refusal }: QueuedOrder): number {
  const quoted = refusal?.code === 'price_changed' ? refusal.details?.amount : undefined;
  return typeof quoted === 'number' ? quoted : body.agreedTotal;
}

/** The server adds a supplier's stop, so its name is not known yet. */
function titleOf({ body }: QueuedOrder): string {
  return cargoOf(body) === 'products' && !SERVICES[body.type].hasCard
    ? SERVICE_LOOKS[body.type].name()
    : orderTitle(body);
}

function QueuedOrderRow({ entry }: { entry: QueuedOrder }): ReactElement {
  const { t } = useLingui();
  const format = useFormat();
  const [removing, setRemoving] = useState(false);
  const { body, refusal, asking } = entry;
  const dropoff = body.stops.find(({ kind }) => kind === 'dropoff');
  const total = format.money(totalToAgree(entry));
  const stopped = Boolean(refusal ?? asking);
  const editing = useSingleFlight(() => editQueued(entry));
  const when = body.deliverAt ? windowWords(body.deliverAt) : format.time(entry.queuedAt);

  async function sendAgain(): Promise<void> {
    const outcome = await requeueOrder(entry, totalToAgree(entry));
    if (outcome.status === 'sent') router.push(`/order/${outcome.order.id}`);
  }

  return (
    <Box>
      <Row gap="md">
        <Emoji name={SERVICE_LOOKS[body.type].art} size={36} />
        <Column grow gap="xxs">
          <Text variant="strong">{titleOf(entry)}</Text>
          <Text variant="small" tone="muted">
            {[dropoff?.placeName, when].filter(Boolean).join(' · ')}
          </Text>
        </Column>
        <Column gap="xxs">
          <Text variant="caption" tone="muted">{t`Up to`}</Text>
          <Text variant="strong">{format.money(body.agreedTotal)}</Text>
        </Column>
      </Row>
      {refusal && <Banner mood="danger" title={t`This order was not placed`} message={refusal.message} />}
      {asking && (
        <Banner
          mood="warning"
          title={t`Do you still want this order?`}
          message={t`It waited more than 10 minutes for a connection, so it has not been sent.`}
        />
      )}
      {!stopped && body.paymentMethod !== 'cash' && (
        <Text variant="small" tone="muted">{t`You will be asked to pay once it is sent.`}</Text>
      )}
      <Row between wrap>
        {stopped ? (
          <Button compact label={t`Send now · ${total}`} onPress={() => void sendAgain()} />
        ) : (
          <Badge mood="warning" icon="cloud-offline-outline" label={t`Waiting for connection`} />
        )}
        <Row gap="xxs">
          <Button compact variant="quiet" label={t`Edit`} busy={editing.busy} onPress={editing.run} />
          <Button compact variant="quiet" label={t`Remove`} onPress={() => setRemoving(true)} />
        </Row>
      </Row>
      <FieldError message={editing.error ? errorText(editing.error) : undefined} />
      <ConfirmSheet
        danger
        open={removing}
        title={t`Remove this order?`}
        message={
          stopped
            ? t`It was never placed, and you have paid nothing.`
            : t`Errand will stop trying to send it. If it got through just before the connection dropped, it will appear in Orders, where you can cancel it.`
        }
        confirmLabel={t`Remove order`}
        onClose={() => setRemoving(false)}
        onConfirm={() => removeEntry(entry.key)}
      />
    </Box>
  );
}

/** The orders on this device that the server does not have yet. Nothing when there are none. */
export function QueuedOrders(): ReactElement | null {
  const entries = useQueuedOrders();
  if (entries.length === 0) return null;
  return (
    <Column>
      {entries.map((entry) => (
        <QueuedOrderRow key={entry.key} entry={entry} />
      ))}
    </Column>
  );
}
