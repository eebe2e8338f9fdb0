import { mayMessage, type Order } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { useServerNow } from '@/stores/live';
import { useUser } from '@/stores/session';

import { messagesPath } from './message-text';

const MINUTE_MS = 60_000;

interface Props {
  order: Order;
  /** Drawn as the courier's other buttons are, in place of a chip. */
  large?: boolean;
}

/** Opens the conversation, and counts what is unread. It shows only while there is someone to write to or hear from. */
export function MessagesButton({ order, large }: Props): ReactElement | null {
  const { t } = useLingui();
  const now = useServerNow(MINUTE_MS);
  const other = useUser()?.id === order.customerId ? order.courier : order.customer;
  const { unread = 0 } = order;
  if (!mayMessage(order, now) && unread === 0) return null;

  const name = other?.name;
  const label = name ? t`Message ${name}` : t`Messages`;
  const action = {
    icon: unread > 0 ? 'chatbubble' : 'chatbubble-outline',
    label: unread > 0 ? t`${label} · ${unread} new` : label,
    onPress: () => router.push(messagesPath(order.id)),
  } as const;
  return large ? (
    <Button compact variant={unread > 0 ? 'primary' : 'outline'} style={styles.large} {...action} />
  ) : (
    <Chip selected={unread > 0 || undefined} {...action} />
  );
}

const styles = StyleSheet.create({ large: { flexGrow: 1 } });
