import type { Claim, Order } from '@errand/core';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { PhotoThumb } from '@/components/shared/order/PhotoThumb';
import { Badge } from '@/components/ui/Badge';
import { Box } from '@/components/ui/Box';
import { Column, Row } from '@/components/ui/Stack';
import { Heading, Text } from '@/components/ui/Text';
import { formatsFor } from '@/lib/format';
import { currentLang } from '@/lib/i18n';

export function claimTitle({ kind, amount: claimed = 0 }: Pick<Claim, 'kind' | 'amount'>): string {
  const amount = formatsFor(currentLang()).money(claimed);
  return {
    cash: t`${amount} in cash`,
    receipt: t`Receipt for ${amount}`,
    collection: t`${amount} collected`,
    pickup: t`Pick-up photo`,
    delivery: t`Hand-over photo`,
  }[kind];
}

interface RecordProps {
  title: string;
  outcome: ReactElement;
  answer: string | undefined;
  photo?: string;
}

function FiledRecord({ title, outcome, answer, photo }: RecordProps): ReactElement {
  return (
    <Box>
      <Row gap="md">
        <Column grow gap="xs">
          <Text>{title}</Text>
          {outcome}
          {answer ? <Text variant="small" tone="muted">{t`The operator: ${answer}`}</Text> : null}
        </Column>
        {photo ? <PhotoThumb source={photo} label={title} /> : null}
      </Row>
    </Box>
  );
}

/** The courier's own reports and claims on a job, and what became of each. */
export function JobRecords({ job }: { job: Order }): ReactElement | null {
  const reports = job.problems.filter(({ kind }) => kind === 'problem' || kind === 'sold_out');
  if (reports.length + job.claims.length === 0) return null;
  const outcomes = {
    open: <Badge mood="warning" label={t`With the operator`} />,
    booked: <Badge mood="success" label={t`Booked`} />,
    rejected: <Badge mood="danger" label={t`Rejected`} />,
  };
  return (
    <Column role="group" aria-label={t`Reports and claims`}>
      <Heading>{t`Reports and claims`}</Heading>
      {job.claims.map((claim) => (
        <FiledRecord
          key={claim.id}
          title={claimTitle(claim)}
          outcome={outcomes[claim.status]}
          answer={claim.reason}
          photo={claim.photo}
        />
      ))}
      {reports.map(({ id, kind, reason, resolvedAt, answer }) => (
        <FiledRecord
          key={id}
          title={kind === 'sold_out' ? t`The shop is sold out.` : reason}
          outcome={resolvedAt ? <Badge mood="success" label={t`Resolved`} /> : outcomes.open}
          answer={answer}
        />
      ))}
    </Column>
  );
}
