import { bankName, type NamedWithdrawal } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { payWithdrawal, refuseWithdrawal, useWithdrawals } from '@/api/operator-money';
import { Badge } from '@/components/ui/Badge';
import { Box } from '@/components/ui/Box';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { QrCode } from '@/components/ui/QrCode';
import { Screen } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';

import { EntrySheet } from '../EntrySheet';

function accountOf({ bankBin, account, name }: NamedWithdrawal): string {
  return [bankName(bankBin), account, name].filter(Boolean).join(' · ');
}

export function WithdrawalsScreen(): ReactElement {
  const { t } = useLingui();
  const { money, dateTime } = useFormat();
  const [status, setStatus] = useState<'waiting' | undefined>('waiting');
  const [paying, setPaying] = useState<NamedWithdrawal>();
  const [refusing, setRefusing] = useState<NamedWithdrawal>();
  const amount = money(paying?.amount ?? 0);

  function renderWithdrawal(withdrawal: NamedWithdrawal): ReactElement {
    return (
      <Box>
        <Row between wrap>
          <Text variant="heading">{money(withdrawal.amount)}</Text>
          {withdrawal.status === 'paid' && <Badge mood="success" label={t`Sent`} />}
          {withdrawal.status === 'refused' && <Badge label={t`Refused`} />}
        </Row>
        <Text selectable>{accountOf(withdrawal)}</Text>
        <ListRow
          title={withdrawal.userName || t`Deleted account`}
          subtitle={[dateTime(withdrawal.at), withdrawal.note].filter(Boolean).join(' · ')}
          onPress={() => router.push(`/operator/people/${withdrawal.userId}`)}
        />
        {withdrawal.status === 'waiting' && (
          <Row wrap>
            <Button compact label={t`Pay it`} onPress={() => setPaying(withdrawal)} />
            <Button compact variant="danger" label={t`Refuse it`} onPress={() => setRefusing(withdrawal)} />
          </Row>
        )}
      </Box>
    );
  }

  const chips = (
    <ChipRow>
      <Chip label={t`Waiting`} selected={status === 'waiting'} onPress={() => setStatus('waiting')} />
      <Chip label={t`All`} selected={!status} onPress={() => setStatus(undefined)} />
    </ChipRow>
  );

  return (
    <Screen scroll={false} title={t`Withdrawals`} top={chips}>
      <PagedList
        query={useWithdrawals(status)}
        keyOf={({ id }) => id}
        renderItem={renderWithdrawal}
        empty={
          <EmptyState
            art="purse"
            title={t`No withdrawal is waiting`}
            message={t`Customers ask for one from their wallet.`}
          />
        }
      />
      {paying && (
        <EntrySheet
          title={t`Send ${amount}`}
          message={t`Send it from your bank first. This only records that you did.`}
          note={{ label: t`The bank's reference` }}
          submitLabel={t`It has been sent`}
          onSubmit={({ note }) => payWithdrawal(paying.id, note)}
          done={t`Withdrawal paid`}
          onClose={() => setPaying(undefined)}
        >
          <Column center>
            {paying.qr !== undefined && <QrCode text={paying.qr} label={t`QR code for your bank's app`} />}
            <Text center selectable>
              {accountOf(paying)}
            </Text>
          </Column>
        </EntrySheet>
      )}
      {refusing && (
        <EntrySheet
          danger
          title={t`Refuse this withdrawal?`}
          note={{ label: t`Reason`, hint: t`The customer sees this.` }}
          submitLabel={t`Put it back in the wallet`}
          onSubmit={({ note }) => refuseWithdrawal(refusing.id, note)}
          done={t`Withdrawal refused`}
          onClose={() => setRefusing(undefined)}
        />
      )}
    </Screen>
  );
}
