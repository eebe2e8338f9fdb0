import { isFetching, isOnTheRoad, isOpen, isPlaced, type Order, type Stop } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { RouteMap } from '@/components/shared/map/RouteMap';
import { windowWords } from '@/components/shared/when/window-words';
import { Banner } from '@/components/ui/Banner';
import { Column } from '@/components/ui/Stack';
import { Heading, Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';
import { useOwnPosition } from '@/stores/demo-spot';
import { useLocation } from '@/stores/location';
import type { QueuedStep } from '@/stores/outbox';

import { AllStops } from './AllStops';
import { CurrentStop } from './CurrentStop';
import { FailedDoor } from './FailedDoor';
import { choiceBehind, failedDoors } from './job-stops';
import { endWords } from './JobEnd';
import { JobGift } from './JobGift';
import { JobGoods } from './JobGoods';
import { CantDeliver } from './JobTroubles';
import { LocationNotice } from './LocationNotice';
import { MoneyNotice } from './MoneyNotice';
import { PriceAnswer } from './PriceAnswer';
import { taskTitle, waitingTitle } from './wording';

interface Props {
  job: Order;
  stop: Stop;
  steps: QueuedStep[];
  /** The hand-over at `stop` failed, and nothing is to be done until somebody decides. */
  waiting: boolean;
  /** The receiver is looking at the screen. */
  discreet: boolean;
  onChoose: (stop: Stop | undefined) => void;
  onShowCard?: () => void;
}

/** Why the courier is at this stop, where that is not simply the plan. */
function Turn({ job, stop, waiting, onChoose }: Props): ReactElement | undefined {
  const { t } = useLingui();
  if (!isOnTheRoad(job.status)) {
    const message = [endWords(job), t`You can take new jobs meanwhile.`].join('\n');
    return <Banner mood="warning" title={t`This job was cancelled`} message={message} />;
  }
  if (stop.state === 'failed' && !waiting) {
    const action = { label: t`They are not here`, onPress: () => onChoose(undefined) };
    return <Banner title={t`Handing over after all`} action={action} />;
  }
  const choice = waiting ? undefined : choiceBehind(job, stop);
  const title = choice === 'retry' ? t`Try this door once more` : t`The customer gave another address`;
  return choice && <Banner icon="refresh-outline" title={title} />;
}

export function JobUnderWay(props: Props): ReactElement {
  const { job, stop, steps, waiting, discreet, onChoose, onShowCard } = props;
  const { t } = useLingui();
  const fee = useFormat().money(job.courierPay ?? 0);
  const position = useOwnPosition();
  const allowed = useLocation(({ permission }) => permission === 'granted');
  const live = isOnTheRoad(job.status);
  const [number, count] = [job.stops.indexOf(stop) + 1, job.stops.length];
  const hours = live && job.deliverAt && windowWords(job.deliverAt);
  const atTheGoods = stop.state === 'arrived';
  const unsent = steps.some(({ kind, refusal }) => kind === 'problem' && !refusal);

  return (
    <>
      {live && <LocationNotice needed={!allowed} />}
      <Column gap="xxs" aria-live="polite">
        <Heading variant="title">{waiting ? waitingTitle(stop) : taskTitle(job, stop)}</Heading>
        {!discreet && (
          <Text variant="small" tone="muted">{t`Stop ${number} of ${count} · your fee is ${fee}`}</Text>
        )}
        {hours ? <Text variant="label">{t`Deliver: ${hours}`}</Text> : null}
      </Column>
      <Turn {...props} />
      {job.priceRequest && isFetching(job.status) && (
        <PriceAnswer orderId={job.id} request={job.priceRequest} />
      )}
      {!waiting && <MoneyNotice job={job} stop={stop} />}
      {waiting && <FailedDoor stop={stop} unsent={unsent} />}
      {atTheGoods && <JobGoods job={job} stop={stop} />}
      <CurrentStop job={job} stop={stop} />
      {stop.kind === 'dropoff' && isOpen(stop) && <CantDeliver key={stop.id} stop={stop} />}
      {failedDoors(job)
        .filter(({ id }) => id !== stop.id)
        .map((door) => (
          <FailedDoor key={door.id} stop={door} unsent={unsent} onAppear={() => onChoose(door)} />
        ))}
      <RouteMap
        stops={job.stops.filter(isPlaced).map((place) => ({ ...place, label: place.placeName }))}
        legs={job.legs}
        courier={position ? { ...position, heading: 0 } : undefined}
        ridingLeg={number - 2}
        style={styles.map}
      />
      {job.gift && live && stop.kind !== 'return' && <JobGift job={job} onShow={onShowCard} />}
      {!atTheGoods && <JobGoods job={job} stop={stop} />}
      {live && <AllStops job={job} inHand={stop} onChoose={onChoose} />}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  map: { height: { xs: 176, md: 320 }, borderRadius: theme.radius.box },
}));
