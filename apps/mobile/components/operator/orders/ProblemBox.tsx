import type { Order, Problem } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { PhotoThumb } from '@/components/tracking/PhotoThumb';
import { Badge } from '@/components/ui/Badge';
import { Box } from '@/components/ui/Box';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';

export function ProblemBox({ order, problem }: { order: Order; problem: Problem }): ReactElement {
  const { t } = useLingui();
  const { money, dateTime } = useFormat();
  const amount = money(problem.amount ?? 0);
  const title = {
    problem: problem.byUserId === order.customerId ? t`Reported by the customer` : t`Reported by the courier`,
    cant_deliver: t`The courier can't deliver`,
    refused_cash: t`The courier says they took ${amount} in cash`,
    refused_receipt: t`The courier says they paid ${amount} for the goods`,
    refused_collection: t`The courier says they collected ${amount}`,
  }[problem.kind];
  const isDispute = problem.amount !== undefined;

  return (
    <Box>
      <Row between>
        <Text variant="small" tone="muted">
          {dateTime(problem.at)}
        </Text>
        {problem.resolvedAt ? (
          <Badge mood="success" label={t`Resolved`} />
        ) : (
          <Badge mood="danger" icon="flag" label={isDispute ? t`Disputed` : t`Flagged`} />
        )}
      </Row>
      <Text variant="strong">{title}</Text>
      <Text>
        {isDispute
          ? t`The order could not take this step, so no account holds the amount. Settle it with the courier.`
          : problem.reason}
      </Text>
      {problem.photo !== undefined && <PhotoThumb source={problem.photo} label={t`The courier's photo`} />}
    </Box>
  );
}
