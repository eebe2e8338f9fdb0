import { isOnTheRoad, nextCourierStep } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';

import { isRefusal } from '@/api/errors';
import { shortCode } from '@/components/shared/order/wording';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SERVICE_LOOKS } from '@/lib/services';
import { useUser } from '@/stores/session';

import { JobEnd } from './JobEnd';
import { JobUnderWay } from './JobUnderWay';
import { NextStep } from './NextStep';
import { RefusedSteps } from './RefusedSteps';
import { SyncBadge } from './SyncBadge';
import { useJob } from './use-job';

export function JobScreen(): ReactElement {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const userId = useUser()?.id;
  const { query, job: known, steps } = useJob(id);
  const gone = isRefusal(query.error, 'not_found');
  const job = gone ? undefined : known;
  const step = job && nextCourierStep(job);
  const scroll = useRef<ScrollView>(null);

  // Each step has its own stop and its own money, and both are at the top.
  useEffect(() => {
    scroll.current?.scrollTo({ y: 0, animated: false });
  }, [step, job?.problems.length, job?.priceRequest?.status]);

  if (job && job.courierId !== userId) return <Redirect href={`/order/${id}`} />;

  const footer = (job || gone) && (
    <>
      <SyncBadge steps={steps} />
      {job && step ? (
        <NextStep key={step} job={job} step={step} />
      ) : (
        <Button label={t`Back to jobs`} onPress={() => router.dismissTo('/')} />
      )}
    </>
  );

  return (
    <Screen
      title={`${job ? SERVICE_LOOKS[job.type].name() : t`Job`} ${shortCode(id)}`}
      footer={footer}
      scrollRef={scroll}
    >
      <RefusedSteps steps={steps} job={job} />
      {gone ? (
        <EmptyState
          art="barrier"
          title={t`This job is not yours`}
          message={t`It was released, or another courier holds it.`}
        />
      ) : (
        <QueryView query={{ ...query, data: job }}>
          {(shown) =>
            isOnTheRoad(shown.status) ? <JobUnderWay job={shown} /> : <JobEnd job={shown} steps={steps} />
          }
        </QueryView>
      )}
    </Screen>
  );
}
