import { stopToWorkAt } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Box } from '@/components/ui/Box';
import { Button } from '@/components/ui/Button';
import { Emoji } from '@/components/ui/Emoji';
import { ListRow } from '@/components/ui/ListRow';
import { Skeleton } from '@/components/ui/Skeleton';
import { Column } from '@/components/ui/Stack';
import { Heading } from '@/components/ui/Text';
import { SERVICE_LOOKS } from '@/lib/services';

import { SyncBadge } from './SyncBadge';
import { useJob } from './use-job';
import { taskTitle, waitingTitle } from './wording';

export function CurrentJob({ id }: { id: string }): ReactElement {
  const { t } = useLingui();
  const { job, steps } = useJob(id);
  const stop = job && stopToWorkAt(job);
  const title = stop && (stop.state === 'failed' ? waitingTitle(stop) : taskTitle(job, stop));
  const unread = job?.unread ?? 0;
  return (
    <Column>
      <Heading>{t`Your current job`}</Heading>
      <Box>
        {job ? (
          <ListRow
            strong
            left={<Emoji name={SERVICE_LOOKS[job.type].art} size={40} />}
            title={title ?? t`Job finished`}
            subtitle={stop?.placeName}
          />
        ) : (
          <Skeleton height={48} />
        )}
        {unread > 0 && <Badge mood="info" icon="chatbubble-outline" label={t`Unread messages: ${unread}`} />}
        <SyncBadge steps={steps} />
        <Button label={t`Open job`} onPress={() => router.push(`/job/${id}`)} />
      </Box>
    </Column>
  );
}
