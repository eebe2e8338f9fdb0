import { parcelsOf, type Order, type Stop } from '@errand/core';
import { t } from '@lingui/core/macro';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';

import { errorText } from '@/api/errors';
import { revokeLinks, useMakeLink } from '@/api/tracking';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Box } from '@/components/ui/Box';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Skeleton } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { copyText } from '@/lib/clipboard';
import { shareText } from '@/lib/share';
import { toast } from '@/lib/toast';

import { sharedStops } from './links';
import { receiverAt } from './names';

function invitation({ gift, addressBy, status }: Order, { tasks, state }: Stop, url: string): string {
  if (addressBy) return t`I have a gift for you. Choose where and when it comes: ${url}`;
  if (gift && state === 'done') return t`Your gift has a card. Open it here: ${url}`;
  if (status === 'scheduled')
    return gift
      ? t`A gift is coming to you. See when: ${url}`
      : t`A courier is coming to you. See when: ${url}`;
  if (gift) return t`A gift is on its way to you. Follow it here: ${url}`;
  return tasks.includes('hand_over')
    ? t`A delivery is on its way to you. Follow it here: ${url}`
    : t`A courier is coming to collect the payment. Follow them here: ${url}`;
}

function explanation({ gift, addressBy }: Order): string {
  if (addressBy)
    return t`Whoever opens it first chooses the address and the time, so send it only to the receiver. You will not see the address.`;
  return gift
    ? t`It opens in any browser, with no account. The receiver follows the courier, then unwraps your card and can thank you. It shows no price or phone number.`
    : t`It opens in any browser, with no account, and shows where the courier is. It never shows your address, your phone number or what you paid.`;
}

interface Props {
  order: Order;
  onClose: () => void;
}

/** Each drop-off has a link of its own, so with several the customer first says whose. */
export function LinkSheet({ order, onClose }: Props): ReactElement {
  const stops = sharedStops(order);
  const [chosenId, setChosenId] = useState<string>();
  const several = parcelsOf(order).length > 1;
  const stop = several ? stops.find(({ parcelId }) => parcelId === chosenId) : stops[0];
  if (stop)
    return <StopLink order={order} stop={stop} onClose={several ? () => setChosenId(undefined) : onClose} />;

  return (
    <Sheet open onClose={onClose} title={t`Whose link?`}>
      <Text tone="muted">{t`Each receiver has their own link, which shows nothing of the other drop-offs.`}</Text>
      <Box rows>
        {stops.map((each) => (
          <ListRow
            key={each.id}
            title={receiverAt(order, each)}
            subtitle={each.placeName}
            right={each.linkUrl === undefined ? undefined : <Badge label={t`Link made`} mood="success" />}
            onPress={() => setChosenId(each.parcelId)}
          />
        ))}
      </Box>
    </Sheet>
  );
}

function StopLink({ order, stop, onClose }: Props & { stop: Stop }): ReactElement {
  const { mutate: makeLink, ...made } = useMakeLink(order.id, stop.id);
  const revoke = useMutation({ mutationFn: () => revokeLinks(order.id, stop.id) });
  const name = receiverAt(order, stop);
  // Asked even when a link is known: it may have been revoked on another device.
  useEffect(() => makeLink(), [makeLink]);
  const url = made.data?.url ?? stop.linkUrl;
  const error = revoke.error ?? (url ? null : made.error);

  function revoked(): void {
    onClose();
    toast.show(t`The link no longer works.`);
  }

  const footer = (
    <>
      <FieldError message={error && errorText(error)} />
      {url ? (
        <>
          <Button
            icon="share-outline"
            label={t`Share the link`}
            onPress={() => void shareText(invitation(order, stop, url))}
          />
          <Button
            variant="quiet"
            label={t`Revoke the link`}
            busy={revoke.isPending}
            onPress={() => revoke.mutate(undefined, { onSuccess: revoked })}
          />
        </>
      ) : (
        made.isError && <Button variant="outline" label={t`Try again`} onPress={() => makeLink()} />
      )}
    </>
  );

  return (
    <Sheet open onClose={onClose} title={t`The link for ${name}`} footer={footer}>
      <Text tone="muted">{explanation(order)}</Text>
      {order.gift?.surprise && order.status !== 'delivered' && (
        <Banner
          mood="warning"
          title={t`This gift is a surprise`}
          message={t`The link tells the receiver that a gift is coming, but not what it is or who sent it.`}
        />
      )}
      {!url && !made.isError && <Skeleton height={56} />}
      {url !== undefined && (
        <Box rows>
          <Row>
            <Column grow>
              <Text variant="small" selectable numberOfLines={2}>
                {url}
              </Text>
            </Column>
            <IconButton icon="copy-outline" label={t`Copy the link`} onPress={() => void copyText(url)} />
          </Row>
        </Box>
      )}
    </Sheet>
  );
}
