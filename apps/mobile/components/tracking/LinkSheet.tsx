import type { Order } from '@errand/core';
import { t } from '@lingui/core/macro';
import { useEffect, type ReactElement } from 'react';

import { errorText } from '@/api/errors';
import { useMakeLink, useRevokeLink } from '@/api/tracking';
import { Banner } from '@/components/ui/Banner';
import { Box } from '@/components/ui/Box';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { Skeleton } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { copyText } from '@/lib/clipboard';
import { shareText } from '@/lib/share';
import { toast } from '@/lib/toast';

function invitation({ type, status }: Order, url: string): string {
  if (type === 'gift')
    return status === 'delivered'
      ? t`Your gift has a card. Open it here: ${url}`
      : t`A gift is on its way to you. Follow it here: ${url}`;
  if (type === 'collect') return t`A courier is coming to collect the payment. Follow them here: ${url}`;
  return t`A delivery is on its way to you. Follow it here: ${url}`;
}

export function LinkSheet({ order, onClose }: { order: Order; onClose: () => void }): ReactElement {
  const { mutate: makeLink, ...made } = useMakeLink(order.id);
  const revoke = useRevokeLink(order.id);
  // Asked even when a link is known: it may have been revoked on another device.
  useEffect(() => makeLink(), [makeLink]);
  const url = made.data?.url ?? order.linkUrl;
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
            onPress={() => void shareText(invitation(order, url))}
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
    <Sheet open onClose={onClose} title={t`The receiver's link`} footer={footer}>
      <Text tone="muted">
        {order.gift
          ? t`It opens in any browser, with no account. The receiver follows the courier, then unwraps your card and can thank you. It shows no price or phone number.`
          : t`It opens in any browser, with no account, and shows where the courier is. It never shows your address, your phone number or what you paid.`}
      </Text>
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
