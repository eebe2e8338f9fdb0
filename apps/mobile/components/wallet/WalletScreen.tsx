import { LIMITS, TIMINGS, type WalletTxn } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { useCourierAccount } from '@/api/couriers';
import { useTakesTopUps } from '@/api/payments';
import { useLastWithdrawal, useWalletSummary, useWalletTransactions } from '@/api/wallet';
import { AmountsDue } from '@/components/shared/payment/AmountsDue';
import { TOP_UP } from '@/components/shared/payment/machine';
import { isByTransfer } from '@/components/shared/payment/PaymentProgress';
import { TopUpSheet } from '@/components/shared/payment/TopUpSheet';
import { usePayment } from '@/components/shared/payment/use-payment';
import { Banner } from '@/components/ui/Banner';
import { Box } from '@/components/ui/Box';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { Heading, Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';
import { useServerNow } from '@/stores/live';
import { useUser } from '@/stores/session';

import { CollectedCash } from './CollectedCash';
import { TransactionRow } from '@/components/shared/payment/TransactionRow';
import { WithdrawSheet } from './WithdrawSheet';

function Figure({ label, amount }: { label: string; amount: number | undefined }): ReactElement {
  const { money } = useFormat();
  return (
    <Column gap="xs" accessible aria-live="polite">
      <Text variant="small" tone="muted">
        {label}
      </Text>
      {amount === undefined ? (
        <Skeleton width="60%" height={40} />
      ) : (
        <Text variant="display">{money(amount)}</Text>
      )}
    </Column>
  );
}

/** A courier's pay is on an account of its own, not in the wallet. */
function Earnings(): ReactElement {
  const { t } = useLingui();
  return (
    <Box>
      <Figure label={t`Earned today`} amount={useCourierAccount().data?.earnedToday.amount} />
      <Button label={t`Earnings and cash to hand in`} onPress={() => router.push('/courier/account')} />
    </Box>
  );
}

function TopUpUnderWay({ onOpen }: { onOpen: () => void }): ReactElement | null {
  const { t } = useLingui();
  const { money } = useFormat();
  const payment = usePayment(TOP_UP);
  if (!payment.underWay) return null;
  const amount = money(payment.underWay.amount);
  return (
    <Banner
      icon="hourglass-outline"
      title={
        isByTransfer(payment)
          ? t`Waiting for your transfer of ${amount}`
          : t`Checking your top-up of ${amount}`
      }
      action={{ label: t`See details`, onPress: onOpen }}
    />
  );
}

export function WalletScreen(): ReactElement {
  const { t } = useLingui();
  const { date } = useFormat();
  const role = useUser()?.role;
  const summary = useWalletSummary();
  const transactions = useWalletTransactions();
  const lastWithdrawal = useLastWithdrawal().data;
  const mayTopUp = useTakesTopUps() && role === 'customer';
  const [sheet, setSheet] = useState<'top-up' | 'withdraw'>();
  const close = (): void => setSheet(undefined);
  const balance = summary.data?.balance;
  const mayWithdraw = (balance ?? 0) >= LIMITS.withdrawal.min;

  const now = useServerNow(60_000);
  const nearDays = { [date(now)]: t`Today`, [date(now - TIMINGS.dayMs)]: t`Yesterday` };
  const dayOf = ({ at }: WalletTxn): string => nearDays[date(at)] ?? date(at);
  const firstOfItsDay = new Set(
    transactions.data?.filter((row, index, all) => !all[index - 1] || dayOf(all[index - 1]!) !== dayOf(row)),
  );

  const header = (
    <>
      {role === 'courier' && <Earnings />}
      <AmountsDue />
      <Box>
        <Figure label={t`Balance`} amount={balance} />
        {(mayTopUp || mayWithdraw) && (
          <Row wrap>
            {mayTopUp && <Button compact icon="add" label={t`Top up`} onPress={() => setSheet('top-up')} />}
            {mayWithdraw && (
              <Button compact variant="outline" label={t`Withdraw`} onPress={() => setSheet('withdraw')} />
            )}
          </Row>
        )}
      </Box>
      {sheet !== 'top-up' && <TopUpUnderWay onOpen={() => setSheet('top-up')} />}
      {summary.data && <CollectedCash wallet={summary.data} />}
    </>
  );

  return (
    <Screen scroll={false} title={t`Wallet`}>
      <PagedList
        query={transactions}
        onRefresh={summary.refetch}
        header={header}
        keyOf={(transaction) => transaction.id}
        renderItem={(transaction) => (
          <>
            {firstOfItsDay.has(transaction) && <Heading style={styles.day}>{dayOf(transaction)}</Heading>}
            <TransactionRow transaction={transaction} />
          </>
        )}
        empty={
          <EmptyState
            art="receipt"
            title={t`No transactions yet`}
            message={t`Payments, refunds and cash collected for you appear here.`}
          />
        }
      />
      <TopUpSheet open={sheet === 'top-up'} onClose={close} />
      {sheet === 'withdraw' && <WithdrawSheet balance={balance ?? 0} last={lastWithdrawal} onClose={close} />}
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({ day: { marginTop: theme.space.sm } }));
