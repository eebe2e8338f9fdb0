import {
  currentStop,
  mayMessage,
  QUICK_REPLIES,
  type MessageRequest,
  type Order,
  type QuickReply,
} from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from '@react-navigation/native';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useSyncExternalStore, useRef, type ReactElement } from 'react';
import { Keyboard, type ScrollView } from 'react-native';

import { markMessagesRead, useMessages } from '@/api/messages';
import { useOrder } from '@/api/orders';
import { queueMessage } from '@/api/outbox';
import { orderTitle } from '@/components/shared/order/wording';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { call } from '@/lib/call';
import { toast } from '@/lib/toast';
import { useServerNow } from '@/stores/live';
import { keepTyped, useTyped } from '@/stores/typed-messages';
import { useUser } from '@/stores/session';

import { Composer } from './Composer';
import { Transcript } from './Transcript';
import { Unsent } from './Unsent';

const MINUTE_MS = 60_000;
const KEYBOARD_SETTLE_MS = 100;

/** "Sold out" comes first at a shop, and makes no sense anywhere else. */
function quickRepliesFor(order: Order, side: keyof typeof QUICK_REPLIES): QuickReply[] {
  const others = (Object.keys(QUICK_REPLIES[side]) as QuickReply[]).filter((reply) => reply !== 'sold_out');
  return side === 'courier' && currentStop(order)?.kind === 'buy' ? ['sold_out', ...others] : others;
}

function Conversation({ order }: { order: Order }): ReactElement {
  const { t } = useLingui();
  const { id, unread } = order;
  const userId = useUser()?.id;
  const side = userId === order.customerId ? 'customer' : userId === order.courierId ? 'courier' : undefined;
  const { name = t`Messages`, phone } =
    (side && (side === 'customer' ? order.courier : order.customer)) ?? {};
  const isOpen = mayMessage(order, useServerNow(MINUTE_MS));
  const typed = useTyped(id);
  const scroller = useRef<ScrollView>(null);

  // A courier's locked phone still hears of messages.
  const inFront = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  useEffect(() => {
    // The page shrinks a moment after the keyboard is up.
    const showLatest = (): unknown => setTimeout(() => scroller.current?.scrollToEnd(), KEYBOARD_SETTLE_MS);
    const listener = Keyboard.addListener('keyboardDidShow', showLatest);
    return () => listener.remove();
  }, []);

  const isRead = useIsFocused() && inFront;
  const shown = useMessages(id).data?.length;
  useEffect(() => {
    // After a failure the count stays, and the next message or visit asks again.
    if (isRead && unread && shown) markMessagesRead(id).catch(() => undefined);
  }, [id, isRead, unread, shown]);

  function send(message: MessageRequest, photoUri?: string): boolean {
    try {
      void queueMessage(id, message, photoUri);
      return true;
    } catch {
      toast.error(t`There is no room on this device to save the message.`);
      return false;
    }
  }

  const footer =
    side && isOpen ? (
      <Composer
        quickReplies={quickRepliesFor(order, side)}
        text={typed}
        onChangeText={(text) => keepTyped(id, text)}
        onSend={send}
      />
    ) : (
      side && (
        <Text variant="small" tone="muted" center>
          {t`Messages can be sent while a courier has the order, and for an hour after it ends.`}
        </Text>
      )
    );

  return (
    <Screen
      title={name}
      right={
        phone !== undefined && (
          <IconButton icon="call-outline" label={t`Call ${name}`} onPress={() => call(phone)} />
        )
      }
      footer={footer}
      scrollRef={scroller}
    >
      <Column onLayout={() => scroller.current?.scrollToEnd({ animated: false })}>
        <Text variant="small" tone="muted" center>
          {`${orderTitle(order)}\n${t`Messages stay on the order, and operators can read them.`}`}
        </Text>
        <Transcript order={order} empty={isOpen ? null : undefined} />
        <Unsent orderId={id} />
      </Column>
    </Screen>
  );
}

/** One page for the customer and the courier. An operator can only read it. */
export function MessagesScreen(): ReactElement {
  const { t } = useLingui();
  const query = useOrder(useLocalSearchParams<{ id: string }>().id);
  if (query.data) return <Conversation order={query.data} />;
  return (
    <Screen title={t`Messages`}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
