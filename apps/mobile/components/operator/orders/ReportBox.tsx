import { isHeld, isOnTheRoad, type Order, type Problem } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';

import { resolveReport } from '@/api/operator';
import { Badge } from '@/components/ui/Badge';
import { Box } from '@/components/ui/Box';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';

import { EntrySheet } from '../EntrySheet';

export function ReportBox({ order, report }: { order: Order; report: Problem }): ReactElement | null {
  const { t } = useLingui();
  const { dateTime } = useFormat();
  const [resolving, setResolving] = useState(false);
  const { answer } = report;
  const titles: Partial<Record<Problem['kind'], string>> = {
    problem: report.byUserId === order.customerId ? t`Reported by the customer` : t`Reported by the courier`,
    cant_deliver: t`The courier can't deliver`,
    sold_out: t`A shop is sold out`,
  };
  const holdsUpRest = report.kind === 'sold_out' && isOnTheRoad(order.status) && !report.resolvedAt;
  // That is answered by choosing what follows, which the hand-over's own box offers.
  if (isOnTheRoad(order.status) && order.stops.some((stop) => stop.id === report.stopId && isHeld(stop)))
    return null;

  return (
    <Box>
      <Row between wrap>
        <Text variant="small" tone="muted">
          {dateTime(report.at)}
        </Text>
        {report.resolvedAt ? (
          <Badge mood="success" label={t`Resolved`} />
        ) : (
          <Badge mood="danger" label={t`Flagged`} />
        )}
      </Row>
      <Text variant="strong">{titles[report.kind]}</Text>
      {report.reason !== '' && <Text>{report.reason}</Text>}
      {holdsUpRest && (
        <Text tone="muted">{t`Ask the customer whether to bring the rest, or cancel the order.`}</Text>
      )}
      {answer !== undefined && <Text tone="muted">{t`Answer: ${answer}`}</Text>}
      {!report.resolvedAt && (
        <Button
          compact
          variant="outline"
          label={holdsUpRest ? t`Bring the rest` : t`Mark resolved`}
          onPress={() => setResolving(true)}
        />
      )}
      {resolving && (
        <EntrySheet
          title={t`Resolve this report?`}
          message={
            holdsUpRest
              ? t`Its price comes off the bill, and the fee stays. The courier skips the shop if it has nothing else.`
              : t`It moves no money, and leaves other reports and claims open.`
          }
          note={{
            label: t`Answer (optional)`,
            hint: report.kind === 'sold_out' ? t`The courier sees this.` : t`Whoever reported it sees this.`,
            optional: true,
          }}
          submitLabel={t`Resolve it`}
          onSubmit={({ note }) => resolveReport(order.id, report.id, note)}
          done={t`Report resolved`}
          onClose={() => setResolving(false)}
        />
      )}
    </Box>
  );
}
