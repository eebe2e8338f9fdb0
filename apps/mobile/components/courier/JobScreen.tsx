import {
  endedAt,
  nextCourierStep,
  orderCode,
  SERVICES,
  stopToWorkAt,
  TIMINGS,
  type Order,
  type Stop,
} from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SERVICE_LOOKS } from '@/lib/services';
import { useNow } from '@/lib/use-now';
import { useLeftJobs } from '@/stores/left-jobs';
import { useServerNow } from '@/stores/live';
import { useUser } from '@/stores/session';

import { stillChosen } from './job-stops';
import { JobEnd } from './JobEnd';
import { DoorCard } from './JobGift';
import { JobRecords } from './JobRecords';
import { JobTroubles } from './JobTroubles';
import { JobUnderWay } from './JobUnderWay';
import { RefusedSteps } from './RefusedSteps';
import { SyncBadge } from './SyncBadge';
import { useJob } from './use-job';
import { useStepSheets } from './use-step-sheets';
import { stepButtonLabel } from './wording';

const MINUTE_MS = 60_000;

interface AfterwardsProps {
  id: string;
  /** Left out for a job that the courier no longer holds. */
  job: Order | undefined;
  onFileReceipt: () => void;
}

/** For a day after leaving a job, a courier can still file its receipt or report a problem. */
function Afterwards({ id, job, onFileReceipt }: AfterwardsProps): ReactElement | null {
  const now = useServerNow(MINUTE_MS);
  const left = useLeftJobs(useNow(MINUTE_MS)).find((one) => one.id === id);
  // A job whose last step still waits on this device has not ended on the server.
  const unsent = job !== undefined && job.events.at(-1)?.status !== job.status;
  const recent = job && (unsent || now < (endedAt(job) ?? now) + TIMINGS.lateFilingMs) ? job : undefined;
  const type = job ? recent?.type : left?.type;
  if (!type) return null;
  const unbought = SERVICES[type].cargo === 'list' && job?.goodsActual === undefined;
  return <JobTroubles id={id} onFileReceipt={unbought ? onFileReceipt : undefined} />;
}

function Job({ id }: { id: string }): ReactElement {
  const { t } = useLingui();
  const user = useUser();
  const { query, job: known, steps, left } = useJob(id);
  const [choice, choose] = useState<Stop>();
  const [card, setCard] = useState<'showing' | 'shown'>();
  const scroll = useRef<ScrollView>(null);

  const job = left ? undefined : known;
  const chosen = job && stillChosen(job, choice);
  const stop = chosen ?? (job && stopToWorkAt(job));
  const step = job && stop && nextCourierStep(job, stop.id);
  const waiting = stop?.state === 'failed' && !chosen;
  const atGiftDoor = step === 'delivered' && !waiting && stop?.tasks.includes('show_card') === true;
  const { begin, fileReceipt, sheets } = useStepSheets(id, stop && job);

  // Each step has its own stop and its own money, and both are at the top.
  useEffect(() => {
    scroll.current?.scrollTo({ y: 0, animated: false });
  }, [stop?.id, step, waiting, job?.priceRequest?.status]);

  if (known && left && (known.customerId === user?.id || user?.role !== 'courier'))
    return <Redirect href={`/order/${id}`} />;

  function mainButton(): Parameters<typeof Button>[0] {
    if (!job || !stop || !step) return { label: t`Back to jobs`, onPress: () => router.dismissTo('/') };
    if (waiting) return { label: t`The receiver is here`, variant: 'outline', onPress: () => choose(stop) };
    if (atGiftDoor && card !== 'shown') return { label: t`Show the card`, onPress: () => setCard('showing') };
    return { label: stepButtonLabel(job, stop, step), onPress: () => begin(job, stop, step) };
  }

  const footer = (known || left) && (
    <>
      <SyncBadge steps={steps} />
      <Button {...mainButton()} style={styles.big} />
    </>
  );

  return (
    <Screen
      title={`${known ? SERVICE_LOOKS[known.type].name() : t`Job`} #${orderCode(id)}`}
      footer={footer}
      scrollRef={scroll}
    >
      <RefusedSteps steps={steps} job={known} />
      {left ? (
        <EmptyState
          art="barrier"
          title={t`This job is not yours`}
          message={t`It was released, or given to another courier.`}
        />
      ) : (
        <QueryView query={{ ...query, data: job }}>
          {(shown) =>
            stop ? (
              <JobUnderWay
                job={shown}
                stop={stop}
                steps={steps}
                waiting={waiting}
                discreet={card === 'showing'}
                onChoose={choose}
                onShowCard={atGiftDoor && card === 'shown' ? () => setCard('showing') : undefined}
              />
            ) : (
              <JobEnd job={shown} steps={steps} />
            )
          }
        </QueryView>
      )}
      {known && <JobRecords job={known} />}
      {job && stop ? (
        <JobTroubles id={id} held={job} />
      ) : (
        <Afterwards id={id} job={job} onFileReceipt={fileReceipt} />
      )}
      {job && <DoorCard job={job} open={atGiftDoor && card === 'showing'} onClose={() => setCard('shown')} />}
      {sheets}
    </Screen>
  );
}

export function JobScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  // Nothing chosen or entered for one job reaches another.
  return <Job key={id} id={id} />;
}

const styles = StyleSheet.create((theme) => ({ big: { minHeight: theme.size.control + theme.space.sm } }));
