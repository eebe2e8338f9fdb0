import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { isRefusal } from '@/api/errors';
import { settleCourier, useCourierLedger } from '@/api/operator-money';
import { EntryRow } from '@/components/shared/ledger/EntryRow';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { Box } from '@/components/ui/Box';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { SummaryBox } from '@/components/ui/SummaryBox';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';
import { goBack } from '@/lib/navigation';
import { toast } from '@/lib/toast';

import { AdjustSheet } from './AdjustSheet';
import { whoOwes } from './net-wording';

export function CourierLedgerScreen(): ReactElement {
  const { t } = useLingui();
  const { money } = useFormat();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { entries, totals } = useCourierLedger(id);
  const net = totals?.net;
  const [adjusting, setAdjusting] = useState(false);
  // Held still while the operator counts the money. The server refuses it if the account moves meanwhile.
  const [seen, setSeen] = useState<{ net: number; newestId?: string }>();

  function closeIfMoved(error: unknown): never {
    if (isRefusal(error, 'wrong_amount')) {
      setSeen(undefined);
      toast.error(t`The account has changed. Check the new amount.`);
    }
    throw error;
  }

  const header = net !== undefined && (
    <Box>
      <Text tone="muted">{whoOwes(net)}</Text>
      <Text variant="display">{money(Math.abs(net))}</Text>
      <Text variant="small" tone="muted">{t`Below, + is owed to the courier and − is owed to Errand.`}</Text>
      <Row wrap>
        <Button compact variant="outline" label={t`Adjust the account`} onPress={() => setAdjusting(true)} />
        <Button
          compact
          variant="outline"
          label={t`Details and orders`}
          onPress={() => router.push(`/operator/people/${id}`)}
        />
      </Row>
    </Box>
  );
  const unsettled = Boolean(net) || entries.data?.some((entry) => !entry.settledAt);
  const footer = net !== undefined && unsettled && (
    <Button label={t`Mark settled`} onPress={() => setSeen({ net, newestId: entries.data?.[0]?.id })} />
  );

  return (
    <Screen scroll={false} title={totals?.name || t`Courier`} footer={footer}>
      <PagedList
        query={entries}
        header={header}
        keyOf={(entry) => entry.id}
        renderItem={(entry) => (
          <EntryRow entry={entry} onPress={() => router.push(`/operator/orders/${entry.orderId}`)} />
        )}
        empty={<EmptyState art="receipt" title={t`No jobs done yet`} />}
      />
      {adjusting && <AdjustSheet userId={id} account="courier" onClose={() => setAdjusting(false)} />}
      {seen && (
        <ActionSheet
          title={t`Has this money changed hands?`}
          confirmLabel={t`Yes, it is settled`}
          action={() => settleCourier(id, seen.net, seen.newestId).catch(closeIfMoved)}
          onClose={() => setSeen(undefined)}
          onDone={() => {
            setSeen(undefined);
            toast.show(t`Account settled`);
            goBack();
          }}
        >
          <SummaryBox lines={[]} total={{ label: whoOwes(seen.net), value: money(Math.abs(seen.net)) }} />
        </ActionSheet>
      )}
    </Screen>
  );
}
