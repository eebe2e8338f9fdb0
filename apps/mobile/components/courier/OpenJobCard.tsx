import { highestTotal, SERVICES, type OpenJob } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { windowWords } from '@/components/shared/when/window-words';
import { Badge } from '@/components/ui/Badge';
import { Box } from '@/components/ui/Box';
import { Button } from '@/components/ui/Button';
import { Emoji } from '@/components/ui/Emoji';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';
import { SERVICE_LOOKS } from '@/lib/services';

import { StopLine } from './StopLine';
import { collectWords, packageLabel } from './wording';

const MOST_STOPS_SHOWN = 4;

interface Props {
  job: OpenJob;
  onAccept: () => void;
  busy: boolean;
  disabled: boolean;
}

export function OpenJobCard({ job, onAccept, busy, disabled }: Props): ReactElement {
  const { t } = useLingui();
  const { money, distance } = useFormat();
  const service = SERVICE_LOOKS[job.type].name();
  const away = distance(job.awayM);
  const trip = distance(job.distanceM);
  const outlay = money(highestTotal(job.type, job) - job.fee);
  const collect = collectWords(job);
  const shown = job.stops.length > MOST_STOPS_SHOWN ? job.stops.slice(0, MOST_STOPS_SHOWN - 1) : job.stops;
  const more = job.stops.length - shown.length;

  return (
    <Box role="group" aria-label={service}>
      <Row gap="md">
        <Emoji name={SERVICE_LOOKS[job.type].art} size={40} />
        <Column grow gap="xxs">
          <Text variant="strong">{service}</Text>
          <Text variant="small" tone="muted">{t`${away} away · ${trip} trip`}</Text>
        </Column>
        <Text variant="heading">{money(job.courierPay)}</Text>
      </Row>
      {shown.map((stop) => (
        <StopLine key={stop.seq} stop={stop} />
      ))}
      {more > 0 && <Text variant="label">{t`and ${more} more stops`}</Text>}
      <Row wrap gap="xs">
        <Badge label={job.paymentMethod === 'cash' ? t`Paid in cash` : t`Prepaid`} />
        {job.package && <Badge label={packageLabel(job.package)} />}
        {SERVICES[job.type].cargo === 'list' && <Badge mood="warning" label={t`Bring up to ${outlay}`} />}
        {collect && <Badge mood="warning" label={collect} />}
        {job.deliverAt && <Badge mood="info" icon="time-outline" label={windowWords(job.deliverAt)} />}
      </Row>
      <Button label={t`Accept`} busy={busy} disabled={disabled} onPress={onAccept} />
    </Box>
  );
}
