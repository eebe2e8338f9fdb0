import { bankName, type WalletTxn } from '@errand/core';
import { t } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { cardName } from '@/components/shared/payment/card-name';
import { orderNameOf } from '@/components/shared/payment/order-name';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';

type Words = [title: string, about: string | undefined];

function paymentWords({ byCard, purpose, method }: WalletTxn): string {
  if (byCard) {
    const card = cardName(byCard);
    return t`${card}, not from the wallet`;
  }
  if (purpose === 'amount_due') return t`Amount due, paid`;
  return method === 'transfer' ? t`Paid with your transfer` : t`Paid from the wallet`;
}

function refundWords({ purpose, note }: WalletTxn): string {
  if (purpose === 'late_charge') return t`Your card was charged after this order had stopped waiting`;
  return [t`Refund`, note].filter(Boolean).join(': ');
}

function wordsOf(transaction: WalletTxn): Words {
  const { kind, method, note, orderId, withdrawal } = transaction;
  const order = orderId && orderNameOf(transaction);
  switch (kind) {
    case 'topup':
      if (method === 'transfer') return [t`Transfer received`, order || t`Top-up`];
      return [t`Top-up`, method && t`Card`];
    case 'payment':
      return [order || t`Order payment`, paymentWords(transaction)];
    case 'refund':
      return order ? [order, refundWords(transaction)] : [t`Withdrawal refused`, note];
    case 'collection_return':
      return [order || t`Collected cash`, t`Collected cash`];
    case 'tip':
      return [order || t`Tip`, t`Tip`];
    case 'payout':
      if (!withdrawal) return [t`Payout`, note];
      return [t`Withdrawal`, `${bankName(withdrawal.bankBin)} ···${withdrawal.account.slice(-4)}`];
    case 'adjustment':
      return [t`Adjusted by an operator`, note];
  }
}

interface Props {
  transaction: WalletTxn;
  /** Where an order's page is, which depends on who reads. */
  orderPages?: '/order' | '/operator/orders';
}

export function TransactionRow({ transaction, orderPages = '/order' }: Props): ReactElement {
  const { t } = useLingui();
  const { money, time } = useFormat();
  const { amount, status, method, orderId, byCard, withdrawal, at } = transaction;
  const [title, about] = wordsOf(transaction);
  const unpaidTransfer = status !== 'done' && method === 'transfer';
  const counts = status === 'done' && !byCard;

  return (
    <ListRow
      title={unpaidTransfer ? t`Top-up` : title}
      subtitle={[time(at), unpaidTransfer ? t`Bank transfer` : about].filter(Boolean).join(' · ')}
      onPress={orderId ? () => router.push(`${orderPages}/${orderId}`) : undefined}
      right={
        <Column gap="xxs" style={styles.amount}>
          <Text
            variant={counts && amount > 0 ? 'strong' : 'body'}
            tone={counts ? (amount > 0 ? 'success' : 'text') : 'muted'}
          >
            {counts ? `${amount > 0 ? '+' : '−'}${money(Math.abs(amount))}` : money(byCard?.amount ?? amount)}
          </Text>
          {status === 'pending' && <Badge mood="warning" label={t`Not arrived yet`} />}
          {status === 'failed' && <Badge mood="danger" label={t`Failed`} />}
          {withdrawal?.status === 'waiting' && <Badge mood="warning" label={t`Being sent`} />}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({ amount: { alignItems: 'flex-end' } });
