import { customerMayCancel, hasEnded, type Order } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { orderAgain } from '@/components/shared/draft/entry';
import { openPriceRequest } from '@/components/shared/order/attention';
import { Box } from '@/components/ui/Box';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useFormat } from '@/lib/format';

export type OrderSheetName = 'pay' | 'link' | 'problem' | 'cancel';

interface Props {
  order: Order;
  onOpen: (sheet: OrderSheetName) => void;
}

interface Action {
  label: string;
  icon: IconName;
  onPress: () => void;
  /** Whether it may stand in the footer. The first that may, does. */
  main: boolean;
  danger?: boolean;
}

function useActions({ order, onOpen }: Props): { main?: Action; others: Action[] } {
  const { t } = useLingui();
  const { status, pendingPayment, amountDue, review } = order;
  const amount = useFormat().money(amountDue || order.total);
  const draft = status === 'draft';
  const delivered = status === 'delivered';

  const offered: (Action | false)[] = [
    (draft || amountDue > 0) &&
      !pendingPayment && {
        main: true,
        icon: 'wallet-outline',
        label: t`Pay ${amount}`,
        onPress: () => onOpen('pay'),
      },
    delivered && {
      main: !review,
      icon: 'star-outline',
      label: review ? t`Your review` : t`Rate this order`,
      onPress: () => router.push(`/order/${order.id}/review`),
    },
    hasEnded(status) && {
      main: true,
      icon: 'repeat-outline',
      label: status === 'failed' ? t`Try again` : t`Order again`,
      onPress: () => orderAgain(order),
    },
    (hasEnded(status) ? order.linkUrl !== undefined || (delivered && order.type === 'gift') : !draft) && {
      main: openPriceRequest(order)?.status !== 'pending',
      icon: 'share-outline',
      label: t`Send the receiver a link`,
      onPress: () => onOpen('link'),
    },
    customerMayCancel(status) && {
      main: false,
      danger: true,
      icon: 'close-circle-outline',
      label: draft ? t`Discard draft` : t`Cancel order`,
      onPress: () => onOpen('cancel'),
    },
    { main: false, icon: 'flag-outline', label: t`Report a problem`, onPress: () => onOpen('problem') },
  ];
  const actions = offered.filter((action) => action !== false);
  const main = actions.find((action) => action.main);
  return { main, others: actions.filter((action) => action !== main) };
}

export function MainAction(props: Props): ReactElement | null {
  const { main } = useActions(props);
  if (!main) return null;
  return (
    <View style={styles.footer}>
      <Button icon={main.icon} label={main.label} onPress={main.onPress} />
    </View>
  );
}

export function OtherActions(props: Props): ReactElement {
  return (
    <Box rows>
      {useActions(props).others.map(({ label, icon, danger, onPress }) => (
        <ListRow
          key={label}
          title={label}
          icon={icon}
          tone={danger ? 'danger' : undefined}
          onPress={onPress}
        />
      ))}
    </Box>
  );
}

const styles = StyleSheet.create((theme) => ({
  footer: {
    paddingHorizontal: theme.space.lg,
    paddingVertical: theme.space.md,
    borderTopWidth: 1,
    borderTopColor: theme.colors.border,
  },
}));
