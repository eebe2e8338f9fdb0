import { currentStopIndex } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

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
import { taskTitle } from './wording';

export function CurrentJob({ id }: { id: string }): ReactElement {
  const { t } = useLingui();
  const { job, steps } = useJob(id);
  return (
    <Column>
      <Heading>{t`Your current job`}</Heading>
      <Box>
        {job ? (
          <ListRow
            strong
            left={<Emoji name={SERVICE_LOOKS[job.type].art} size={40} />}
            title={taskTitle(job)}
            subtitle={job.stops[currentStopIndex(job)]?.placeName}
          />
        ) : (
          <Skeleton height={48} />
        )}
        <SyncBadge steps={steps} />
        <Button label={t`Open job`} onPress={() => router.push(`/job/${id}`)} />
      </Box>
    </Column>
  );
}
