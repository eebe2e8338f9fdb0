import type { ManagedUser, Wallet } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { recordPayout } from '@/api/operator-money';
import { shortCode } from '@/components/shared/order/wording';
import { Box } from '@/components/ui/Box';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';

import { EntrySheet } from '../EntrySheet';
import { AdjustSheet } from '../money/AdjustSheet';

interface Props {
  person: ManagedUser;
  wallet: Pick<Wallet, 'balance' | 'dues' | 'collections'>;
}

export function PersonMoney({ person, wallet }: Props): ReactElement {
  const { t } = useLingui();
  const { money } = useFormat();
  const [step, setStep] = useState<'payout' | 'adjust'>();
  const [due, setDue] = useState<Wallet['dues'][number]>();
  const close = (): void => setStep(undefined);
  const balance = money(wallet.balance);

  return (
    <Box>
      <Text tone="muted">{t`Wallet`}</Text>
      <Text variant="display">{balance}</Text>
      <Row wrap>
        <Button compact variant="outline" label={t`Adjust the wallet`} onPress={() => setStep('adjust')} />
        {wallet.balance > 0 && (
          <Button compact variant="outline" label={t`Record a payout`} onPress={() => setStep('payout')} />
        )}
      </Row>
      {wallet.dues.map((each) => (
        <ListRow
          key={each.orderId}
          icon="alert-circle-outline"
          title={t`Amount due`}
          subtitle={`${money(each.amount)} · ${shortCode(each.orderId)}`}
          onPress={() => setDue(each)}
        />
      ))}
      {wallet.collections.map(({ orderId, amount }) => (
        <ListRow
          key={orderId}
          icon="cash-outline"
          title={t`Collected cash`}
          subtitle={`${money(amount)} · ${shortCode(orderId)}`}
          onPress={() => router.push(`/operator/orders/${orderId}`)}
        />
      ))}
      {step === 'adjust' && <AdjustSheet userId={person.id} account="wallet" onClose={close} />}
      {due && (
        <AdjustSheet
          userId={person.id}
          account="due"
          orderId={due.orderId}
          due={due.amount}
          onClose={() => setDue(undefined)}
        />
      )}
      {step === 'payout' && (
        <EntrySheet
          title={t`Record a payout`}
          message={t`The wallet holds ${balance}. This records money that you pay outside Errand; it sends none.`}
          amount={{ label: t`Amount`, max: wallet.balance }}
          note={{ label: t`Reference`, hint: t`Such as the bank transfer's number. They will see it.` }}
          submitLabel={t`Take it off the wallet`}
          onSubmit={({ amount, note }) => recordPayout(person.id, { amount, reference: note })}
          done={t`Payout recorded`}
          onClose={close}
        />
      )}
    </Box>
  );
}
