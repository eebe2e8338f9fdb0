import type { SupplierEntry } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useSupplier } from '@/api/operator';
import { paySupplier, useSupplierAccount } from '@/api/operator-money';
import { shortCode } from '@/components/shared/order/wording';
import { Box } from '@/components/ui/Box';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';

import { EntrySheet } from '../EntrySheet';

export function SupplierAccountScreen(): ReactElement {
  const { t } = useLingui();
  const { money, dateTime } = useFormat();
  const { id } = useLocalSearchParams<{ id: string }>();
  const name = useSupplier(id).data?.name;
  const { entries, totals } = useSupplierAccount(id);
  const [paying, setPaying] = useState<number>();
  const owed = totals?.owed ?? 0;
  const amount = money(owed);

  function renderEntry({ orderId, note, at, ...entry }: SupplierEntry): ReactElement {
    return (
      <ListRow
        title={orderId ? t`Goods sold` : t`Paid to the supplier`}
        subtitle={[dateTime(at), orderId && shortCode(orderId), note].filter(Boolean).join(' · ')}
        right={
          <Text variant="strong">{`${entry.amount < 0 ? '−' : '+'}${money(Math.abs(entry.amount))}`}</Text>
        }
        onPress={orderId ? () => router.push(`/operator/orders/${orderId}`) : undefined}
      />
    );
  }

  const header = totals && (
    <Box>
      <Text tone="muted">{t`Owed to it`}</Text>
      <Text variant="display">{amount}</Text>
    </Box>
  );

  return (
    <Screen
      scroll={false}
      title={name ?? t`Supplier`}
      footer={owed > 0 && <Button label={t`Record a payment`} onPress={() => setPaying(owed)} />}
    >
      <PagedList
        query={entries}
        header={header}
        keyOf={(entry) => entry.id}
        renderItem={renderEntry}
        empty={
          <EmptyState
            art="receipt"
            title={t`Nothing sold yet`}
            message={t`Goods are owed for once they are delivered, less Errand's share.`}
          />
        }
      />
      {paying !== undefined && (
        <EntrySheet
          title={t`Record a payment`}
          message={t`It is owed ${amount}. This records money that you pay outside Errand; it sends none.`}
          amount={{ label: t`Amount`, max: owed, initial: paying }}
          note={{ label: t`Reference`, hint: t`Such as the bank transfer's number.` }}
          submitLabel={t`It has been paid`}
          onSubmit={(entry) => paySupplier(id, { amount: entry.amount, reference: entry.note })}
          done={t`Payment recorded`}
          onClose={() => setPaying(undefined)}
        />
      )}
    </Screen>
  );
}
