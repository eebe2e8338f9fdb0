import { cityTime, type Order, type Stop } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { StopMarker } from '@/components/shared/map/Markers';
import { Box } from '@/components/ui/Box';
import { ListRow } from '@/components/ui/ListRow';
import { Column } from '@/components/ui/Stack';
import { Heading, Text } from '@/components/ui/Text';

import { mayGoNext } from './job-stops';
import { collectWords, readyWords, stopRole } from './wording';

interface Props {
  job: Order;
  inHand: Stop;
  onChoose: (stop: Stop) => void;
}

export function AllStops({ job, inHand, onChoose }: Props): ReactElement {
  const { t } = useLingui();

  function standing(stop: Stop): string | undefined {
    if (stop.state === 'failed') return t`Not handed over`;
    if (stop.tasks.length === 0) return t`Sold out`;
    const time = stop.doneAt && cityTime(stop.doneAt);
    return time ? t`Done at ${time}` : (readyWords(stop) ?? collectWords(stop));
  }

  return (
    <Column>
      <Heading>{t`All stops`}</Heading>
      <Box rows role="group" aria-label={t`All stops`}>
        {job.stops.map((stop) => {
          const choosable = stop.id !== inHand.id && mayGoNext(job, stop);
          return (
            <ListRow
              key={stop.id}
              strong={stop.id === inHand.id}
              left={<StopMarker number={stop.seq} kind={stop.kind} state={stop.state} />}
              title={stop.placeName ?? ''}
              subtitle={[stopRole(job, stop), stop.kind === 'dropoff' && stop.contactName, standing(stop)]
                .filter(Boolean)
                .join(' · ')}
              right={choosable && <Text variant="label" tone="tint">{t`Go next`}</Text>}
              onPress={choosable ? () => onChoose(stop) : undefined}
            />
          );
        })}
      </Box>
    </Column>
  );
}
