import { stopToWorkAt } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useCourierState } from '@/api/couriers';
import { Banner } from '@/components/ui/Banner';

import { useJob } from './use-job';

function WayBack({ id }: { id: string }): ReactElement | null {
  const { t } = useLingui();
  const { job } = useJob(id);
  const stop = job && stopToWorkAt(job);
  if (job && !stop) return null;
  return (
    <Banner
      mood="warning"
      icon="arrow-undo-outline"
      title={t`Still to bring back`}
      message={[...new Set([stop?.contactName, stop?.placeName])].filter(Boolean).join(', ')}
      action={{ label: t`Open the way back`, onPress: () => router.push(`/job/${id}`) }}
    />
  );
}

/** The goods of cancelled jobs, which do not keep a courier from new ones. */
export function GoodsToBringBack(): ReactElement[] {
  return (useCourierState().data?.returnIds ?? []).map((id) => <WayBack key={id} id={id} />);
}
