import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useCourierEntries, useCourierNet } from '@/api/couriers';
import { EntryRow } from '@/components/shared/ledger/EntryRow';
import { Box } from '@/components/ui/Box';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';
import { goBack } from '@/lib/navigation';

function Net({ net }: { net: number }): ReactElement {
  const { t } = useLingui();
  const { money } = useFormat();
  const owing = net > 0 ? t`You owe Errand` : t`Errand owes you`;
  return (
    <Box>
      <Text tone="muted">{net === 0 ? t`Nothing to settle` : owing}</Text>
      <Text variant="display">{money(Math.abs(net))}</Text>
      <Text variant="small" tone="muted">
        {t`Your fees and the goods you paid for, less the cash you took. An operator settles it with you.`}
      </Text>
    </Box>
  );
}

export function CourierAccountScreen(): ReactElement {
  const { t } = useLingui();
  const net = useCourierNet();
  const entries = useCourierEntries();
  return (
    <Screen title={t`Earnings`} scroll={false}>
      <PagedList
        query={entries}
        header={net.data !== undefined && <Net net={net.data} />}
        onRefresh={net.refetch}
        keyOf={(entry) => entry.id}
        renderItem={(entry) => (
          <EntryRow entry={entry} onPress={() => router.push(`/job/${entry.orderId}`)} />
        )}
        empty={
          <EmptyState
            art="receipt"
            title={t`No jobs done yet`}
            message={t`Fees, cash and goods from your jobs are listed here.`}
            action={{ label: t`Find a job`, onPress: goBack }}
          />
        }
      />
    </Screen>
  );
}
