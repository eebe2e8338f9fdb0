import type { Order } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { useMessages } from '@/api/messages';
import { QueryView } from '@/components/ui/QueryView';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';
import { useUser } from '@/stores/session';

import { Bubble } from './Bubble';
import { messageText } from './message-text';

interface Props {
  order: Order;
  /** Stands in for a conversation that has not begun. */
  empty?: ReactElement | null;
}

/** What has been written on an order. A name is shown wherever the writer is not plain. */
export function Transcript({ order, empty }: Props): ReactElement {
  const { t } = useLingui();
  const { time, dateTime } = useFormat();
  const query = useMessages(order.id);
  const userId = useUser()?.id;
  const isParty = userId === order.customerId || userId === order.courierId;

  function captionOf(byUserId: string, at: string): string {
    if (byUserId !== order.customerId && byUserId !== order.courierId)
      return `${t`An earlier courier`} · ${time(at)}`;
    if (isParty) return time(at);
    const name = byUserId === order.customerId ? order.customer?.name : order.courier?.name;
    return [name, dateTime(at)].filter(Boolean).join(' · ');
  }

  const none = empty === undefined ? <Text tone="muted">{t`No messages.`}</Text> : empty;
  return (
    <Column role="log" aria-label={t`Messages`}>
      <QueryView query={query}>
        {(messages) =>
          messages.length === 0
            ? none
            : messages.map((message) => (
                <Bubble
                  key={message.id}
                  text={messageText(message)}
                  photo={message.photo}
                  own={message.byUserId === (isParty ? userId : order.customerId)}
                  caption={captionOf(message.byUserId, message.at)}
                />
              ))
        }
      </QueryView>
    </Column>
  );
}
