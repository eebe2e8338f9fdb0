import { currentStopIndex, isFetching, type Order } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { RouteMap } from '@/components/shared/map/RouteMap';
import { statusLabel } from '@/components/shared/order/wording';
import { Banner } from '@/components/ui/Banner';
import { Box } from '@/components/ui/Box';
import { Column } from '@/components/ui/Stack';
import { Heading, Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';
import { useOwnPosition } from '@/stores/demo-spot';
import { useLocation } from '@/stores/location';

import { CurrentStop } from './CurrentStop';
import { JobGift } from './JobGift';
import { JobGoods } from './JobGoods';
import { JobTroubles } from './JobTroubles';
import { LocationNotice } from './LocationNotice';
import { MoneyNotice } from './MoneyNotice';
import { PriceAnswer } from './PriceAnswer';
import { StopLine } from './StopLine';
import { isTakingBack } from './use-job';
import { stopRole, taskTitle } from './wording';

export function JobUnderWay({ job }: { job: Order }): ReactElement {
  const { t } = useLingui();
  const fee = useFormat().money(job.fee);
  const position = useOwnPosition();
  const allowed = useLocation(({ permission }) => permission === 'granted');
  const takingBack = isTakingBack(job);
  const stopIndex = currentStopIndex(job);
  const stop = job.stops[takingBack ? stopIndex - 1 : stopIndex];
  const status = statusLabel(job.status, job.type);
  const atTheGoods = job.status === 'at_pickup';

  return (
    <>
      <LocationNotice needed={!allowed} />
      <Column gap="xxs" aria-live="polite">
        <Heading variant="title">{taskTitle(job)}</Heading>
        <Text variant="small" tone="muted">{t`${status} · your fee is ${fee}`}</Text>
      </Column>
      {job.priceRequest && isFetching(job.status) && (
        <PriceAnswer orderId={job.id} request={job.priceRequest} />
      )}
      {takingBack ? (
        <Banner
          mood="warning"
          title={t`The operator will close this job`}
          message={t`If the receiver turns up before you leave, you can still deliver.`}
        />
      ) : (
        stop && <MoneyNotice job={job} stop={stop} />
      )}
      {atTheGoods && <JobGoods job={job} />}
      <RouteMap
        stops={job.stops.map((place) => ({ ...place, label: place.placeName }))}
        legs={job.legs}
        courier={position ? { ...position, heading: 0 } : undefined}
        ridingLeg={stopIndex - 1}
        style={styles.map}
      />
      {stop && <CurrentStop job={job} stop={stop} />}
      {job.gift && <JobGift job={job} gift={job.gift} />}
      {!atTheGoods && <JobGoods job={job} />}
      <Column>
        <Heading>{t`All stops`}</Heading>
        <Box>
          {job.stops.map(({ seq, kind, placeName }) => (
            <StopLine key={seq} seq={seq} title={placeName} detail={stopRole(job.type, kind)} />
          ))}
        </Box>
      </Column>
      <JobTroubles job={job} />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  map: { height: { xs: 176, md: 320 }, borderRadius: theme.radius.box },
}));
