import type { WalletTxn } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { shortCode } from '@/components/shared/order/wording';
import { Badge } from '@/components/ui/Badge';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';

export function TransactionRow({ transaction }: { transaction: WalletTxn }): ReactElement {
  const { t } = useLingui();
  const { money, dateTime } = useFormat();
  const { kind, amount, status, ref, at } = transaction;
  const kinds: Record<WalletTxn['kind'], { title: string; icon: IconName; about?: string }> = {
    topup: { title: t`Top-up`, icon: 'card-outline' },
    payment: { title: t`Order payment`, icon: 'receipt-outline', about: shortCode(ref) },
    refund: { title: t`Refund`, icon: 'arrow-undo-outline', about: shortCode(ref) },
    collection_return: { title: t`Collected cash`, icon: 'cash-outline', about: shortCode(ref) },
    payout: { title: t`Payout`, icon: 'arrow-up-outline', about: ref },
  };
  const { title, icon, about } = kinds[kind];
  const ofOrder = kind !== 'topup' && kind !== 'payout';
  const doneTone = amount > 0 ? 'success' : 'text';

  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={[dateTime(at), about].filter(Boolean).join(' · ')}
      onPress={ofOrder ? () => router.push(`/order/${ref}`) : undefined}
      right={
        <Column gap="xxs" style={styles.amount}>
          <Text variant="strong" tone={status === 'done' ? doneTone : 'muted'}>
            {`${amount > 0 ? '+' : '−'}${money(Math.abs(amount))}`}
          </Text>
          {status === 'pending' && <Badge mood="warning" label={t`Checking payment`} />}
          {status === 'failed' && <Badge mood="danger" label={t`Failed`} />}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({ amount: { alignItems: 'flex-end' } });
