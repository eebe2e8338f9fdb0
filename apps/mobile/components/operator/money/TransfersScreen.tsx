import type { Arrival, ExpectedTransfer } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { sendArrivalBack, useArrivals, useExpectedTransfers } from '@/api/operator-money';
import { shortCode } from '@/components/shared/order/wording';
import { Badge } from '@/components/ui/Badge';
import { Box } from '@/components/ui/Box';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';

import { AddButton } from '../AddButton';
import { EntrySheet } from '../EntrySheet';
import { MatchSheet } from './MatchSheet';
import { RecordTransferSheet } from './RecordTransferSheet';

function Expected({ onConfirm }: { onConfirm: (transfer: ExpectedTransfer) => void }): ReactElement {
  const { t } = useLingui();
  const { money, dateTime } = useFormat();
  return (
    <PagedList
      query={useExpectedTransfers()}
      keyOf={({ id }) => id}
      empty={
        <EmptyState
          art="card"
          title={t`No transfer is expected`}
          message={t`One appears here when a customer is shown your account.`}
        />
      }
      renderItem={(transfer) => (
        <Box>
          <Row between wrap>
            <Text variant="heading">{money(transfer.amount)}</Text>
            {transfer.waiting ? (
              <Badge mood="warning" label={t`Customer is waiting`} />
            ) : (
              <Badge label={t`Given up`} />
            )}
          </Row>
          <Text variant="strong" selectable>
            {transfer.memo}
          </Text>
          <Text variant="small" tone="muted">
            {[
              transfer.userName,
              transfer.orderId ? shortCode(transfer.orderId) : t`Top-up`,
              dateTime(transfer.at),
            ].join(' · ')}
          </Text>
          <Button compact variant="outline" label={t`Confirm it`} onPress={() => onConfirm(transfer)} />
        </Box>
      )}
    />
  );
}

function Arrived({ status }: { status?: Arrival['status'] }): ReactElement {
  const { t } = useLingui();
  const { money, dateTime } = useFormat();
  const [matching, setMatching] = useState<Arrival>();
  const [returning, setReturning] = useState<Arrival>();
  const badges = {
    unmatched: <Badge mood="danger" label={t`Unmatched`} />,
    matched: <Badge mood="success" label={t`Matched`} />,
    sent_back: <Badge label={t`Sent back`} />,
  };
  return (
    <>
      <PagedList
        query={useArrivals(status)}
        keyOf={({ id }) => id}
        empty={
          <EmptyState
            art="card"
            title={status ? t`Every transfer has its owner` : t`No money has arrived yet`}
          />
        }
        renderItem={(arrival) => (
          <Box>
            <Row between wrap>
              <Text variant="heading">{money(arrival.amount)}</Text>
              {badges[arrival.status]}
            </Row>
            {arrival.memo !== '' && <Text selectable>{arrival.memo}</Text>}
            <Text variant="small" tone="muted">
              {[
                arrival.userName,
                arrival.source === 'gateway' && t`Card`,
                arrival.bankId,
                dateTime(arrival.at),
              ]
                .filter(Boolean)
                .join(' · ')}
            </Text>
            {arrival.status === 'unmatched' && (
              <Row wrap>
                <Button compact label={t`Match it`} onPress={() => setMatching(arrival)} />
                <Button
                  compact
                  variant="outline"
                  label={t`Send it back`}
                  onPress={() => setReturning(arrival)}
                />
              </Row>
            )}
          </Box>
        )}
      />
      {matching && <MatchSheet arrival={matching} onClose={() => setMatching(undefined)} />}
      {returning && (
        <EntrySheet
          title={t`Send it back`}
          message={t`Send it from your bank first. This only records that you did.`}
          note={{ label: t`The bank's reference` }}
          submitLabel={t`It has been sent`}
          onSubmit={({ note }) => sendArrivalBack(returning.id, note)}
          done={t`Marked as sent back`}
          onClose={() => setReturning(undefined)}
        />
      )}
    </>
  );
}

export function TransfersScreen(): ReactElement {
  const { t } = useLingui();
  const { show } = useLocalSearchParams<{ show?: string }>();
  const [recording, setRecording] = useState<{ expected?: ExpectedTransfer }>();
  const views = [
    { label: t`Expected` },
    { name: 'unmatched', label: t`Unmatched` },
    { name: 'arrived', label: t`All that arrived` },
  ];
  const chips = (
    <ChipRow>
      {views.map(({ name, label }) => (
        <Chip
          key={label}
          label={label}
          selected={name === show}
          onPress={() => router.setParams({ show: name })}
        />
      ))}
    </ChipRow>
  );
  return (
    <Screen
      scroll={false}
      title={t`Transfers`}
      top={chips}
      right={<AddButton label={t`Add a transfer`} onPress={() => setRecording({})} />}
    >
      {show ? (
        <Arrived status={show === 'unmatched' ? show : undefined} />
      ) : (
        <Expected onConfirm={(expected) => setRecording({ expected })} />
      )}
      {recording && <RecordTransferSheet {...recording} onClose={() => setRecording(undefined)} />}
    </Screen>
  );
}
