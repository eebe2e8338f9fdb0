import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { useTakesCards } from '@/api/payments';
import { useBalance, useWalletTransactions } from '@/api/wallet';
import { TopUpSheet } from '@/components/shared/payment/TopUpSheet';
import { Button } from '@/components/ui/Button';
import { Emoji } from '@/components/ui/Emoji';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { Heading, Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';

import { TransactionRow } from './TransactionRow';

export function WalletScreen(): ReactElement {
  const { t } = useLingui();
  const { money } = useFormat();
  const balance = useBalance();
  const takesCards = useTakesCards();
  const [toppingUp, setToppingUp] = useState(false);

  const header = (
    <>
      <Column gap="lg" style={styles.purse}>
        <Row>
          <Column grow gap="xs" accessible aria-live="polite">
            <Text variant="small" tone="muted">{t`Balance`}</Text>
            {balance.data === undefined ? (
              <Skeleton width="60%" height={40} />
            ) : (
              <Text variant="display">{money(balance.data)}</Text>
            )}
          </Column>
          <Emoji name="purse" size={56} />
        </Row>
        {takesCards && <Button icon="add" label={t`Top up`} onPress={() => setToppingUp(true)} />}
      </Column>
      <Heading style={styles.title}>{t`Transactions`}</Heading>
    </>
  );

  return (
    <Screen scroll={false} title={t`Wallet`}>
      <PagedList
        query={useWalletTransactions()}
        onRefresh={balance.refetch}
        header={header}
        keyOf={(transaction) => transaction.id}
        renderItem={(transaction) => <TransactionRow transaction={transaction} />}
        empty={
          <EmptyState
            art="receipt"
            title={t`No transactions yet`}
            message={t`Payments, refunds and cash collected for you appear here.`}
          />
        }
      />
      <TopUpSheet open={toppingUp} onClose={() => setToppingUp(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  purse: {
    padding: theme.space.lg,
    borderRadius: theme.radius.box,
    backgroundColor: theme.colors.accentSoft,
  },
  title: { marginBottom: -theme.space.sm },
}));
