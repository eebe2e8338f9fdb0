import { orderCode } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { router, useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';

import { useConfig } from '@/api/config';
import { refreshCourier, useAcceptJob, useCourierState, useOpenJobs } from '@/api/couriers';
import { errorText } from '@/api/errors';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Heading } from '@/components/ui/Text';
import { haptics } from '@/lib/haptics';
import { toast } from '@/lib/toast';
import { useOwnPosition } from '@/stores/demo-spot';
import { useQueuedSteps } from '@/stores/outbox';

import { CurrentJob } from './CurrentJob';
import { GoodsToBringBack } from './GoodsToBringBack';
import { OnlineSwitch } from './OnlineSwitch';
import { OpenJobCard } from './OpenJobCard';

/** A job that has ended is no longer on this screen, but what was refused of it still needs reading. */
function RefusedJobs(): ReactElement[] {
  const { t } = useLingui();
  const refused = useQueuedSteps().filter((step) => step.refusal);
  return [...new Set(refused.map((step) => step.orderId))].map((id) => {
    const code = `#${orderCode(id)}`;
    const claimed = refused.some(({ orderId, refusal }) => orderId === id && refusal?.details?.claimed);
    return (
      <Banner
        key={id}
        mood={claimed ? 'warning' : 'danger'}
        title={
          claimed ? t`A step of job ${code} is kept as a claim` : t`A step of job ${code} was not recorded`
        }
        action={{ label: t`See why`, onPress: () => router.push(`/job/${id}`) }}
      />
    );
  });
}

function NoJobs(): ReactElement {
  const { t } = useLingui();
  const demo = useConfig().data?.demo;
  return (
    <EmptyState
      art="antenna"
      title={t`No jobs nearby yet`}
      message={
        demo
          ? t`To make one in the demo, sign in as the sample customer in a private window or on another device, and place an order. It appears here at once.`
          : t`Stay online and you will be told of new ones. Markets and busy streets have the most.`
      }
    />
  );
}

export function CourierHomeScreen(): ReactElement {
  const { t } = useLingui();
  const stateQuery = useCourierState();
  const state = stateQuery.data;
  const position = useOwnPosition();
  const looking = state?.online === true && !state.jobId && position !== null;
  const focused = useIsFocused();
  const jobs = useOpenJobs(looking && focused ? position : null);
  const accept = useAcceptJob();

  function take(id: string): void {
    accept.mutate(id, {
      onSuccess: () => {
        haptics.success();
        // The offer of this very job would cover its first task.
        toast.hide();
        router.push(`/job/${id}`);
      },
      onError: (error) => toast.error(errorText(error)),
    });
  }

  const header = (
    <>
      <QueryView query={stateQuery}>{(known) => <OnlineSwitch state={known} />}</QueryView>
      <RefusedJobs />
      {state?.jobId && <CurrentJob id={state.jobId} />}
      <GoodsToBringBack />
      {looking && <Heading>{t`Open jobs`}</Heading>}
    </>
  );

  return (
    <Screen
      title={t`Jobs`}
      scroll={!looking}
      right={
        <Button
          compact
          variant="quiet"
          icon="cash-outline"
          label={t`Earnings`}
          onPress={() => router.push('/courier/account')}
        />
      }
    >
      {looking ? (
        <PagedList
          query={jobs}
          header={header}
          empty={<NoJobs />}
          keyOf={(job) => job.id}
          onRefresh={refreshCourier}
          renderItem={(job) => (
            <OpenJobCard
              job={job}
              busy={accept.isPending && accept.variables === job.id}
              disabled={accept.isPending}
              onAccept={() => take(job.id)}
            />
          )}
        />
      ) : (
        <>
          {header}
          {state && !state.online && !state.jobId && (
            <EmptyState
              art="scooter"
              title={t`Ready to ride?`}
              message={t`Go online to see the jobs near you.`}
            />
          )}
        </>
      )}
    </Screen>
  );
}
