import { cityTime, endedAt, parcelsOf, type Order } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { cityDay } from '@/components/shared/when/window-words';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';
import { SERVICE_LOOKS } from '@/lib/services';

export function EarnedJobRow({ job, withDay }: { job: Order; withDay: boolean }): ReactElement {
  const { t } = useLingui();
  const { money } = useFormat();
  const count = parcelsOf(job).length;
  const ended = endedAt(job) ?? job.updatedAt;
  const amount = job.settlement && money(job.settlement.amount);
  const tip = job.tip && money(job.tip);
  const joined = (...parts: (string | false | 0 | undefined)[]): string => parts.filter(Boolean).join(' · ');
  return (
    <ListRow
      title={joined(
        SERVICE_LOOKS[job.type].name(),
        count > 1 && t`${count} drop-offs`,
        job.review && '★'.repeat(job.review.stars),
      )}
      subtitle={joined(
        withDay && cityDay(ended),
        cityTime(ended),
        amount && t`${amount} collected`,
        tip && t`with a ${tip} tip`,
      )}
      right={
        <Text variant="strong" tone="success">{`+${money((job.courierPay ?? 0) + (job.tip ?? 0))}`}</Text>
      }
      onPress={() => router.push(`/job/${job.id}`)}
    />
  );
}
