import { mayUphold, type Order, type Problem } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';

import { upholdClaim } from '@/api/operator';
import { PhotoThumb } from '@/components/shared/order/PhotoThumb';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { Badge } from '@/components/ui/Badge';
import { Box } from '@/components/ui/Box';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';

export function ProblemBox({ order, problem }: { order: Order; problem: Problem }): ReactElement {
  const { t } = useLingui();
  const { money, dateTime } = useFormat();
  const [asking, setAsking] = useState(false);
  const amount = money(problem.amount ?? 0);
  const title = {
    problem: problem.byUserId === order.customerId ? t`Reported by the customer` : t`Reported by the courier`,
    cant_deliver: t`The courier can't deliver`,
    refused_cash: t`The courier says they took ${amount} in cash`,
    refused_receipt: t`The courier says they paid ${amount} for the goods`,
    refused_collection: t`The courier says they collected ${amount}`,
  }[problem.kind];
  const effects: Partial<Record<Problem['kind'], string>> = {
    refused_cash: t`The courier will owe it to Errand, and the customer gets it back in the wallet.`,
    refused_receipt: t`Errand will owe it to the courier. The customer is not charged.`,
    refused_collection: t`It joins the unsettled cash, to be returned to the customer.`,
  };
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
      {!isDispute && <Text>{problem.reason}</Text>}
      {isDispute && !problem.resolvedAt && (
        <Text>{t`The order could not take this step, so no account holds the amount.`}</Text>
      )}
      {problem.photo !== undefined && <PhotoThumb source={problem.photo} label={t`The courier's photo`} />}
      {mayUphold(order, problem) && (
        <Button variant="outline" label={t`Book this amount`} onPress={() => setAsking(true)} />
      )}
      {asking && (
        <ActionSheet
          title={t`Book ${amount}?`}
          message={effects[problem.kind]}
          confirmLabel={t`Book it`}
          action={() => upholdClaim(order.id, problem.id)}
          onDone={() => setAsking(false)}
          onClose={() => setAsking(false)}
        />
      )}
    </Box>
  );
}
