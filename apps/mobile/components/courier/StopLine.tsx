import type { Stop } from '@errand/core';
import type { ReactElement } from 'react';

import { StopMarker } from '@/components/shared/map/Markers';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

interface Props {
  stop: Pick<Stop, 'seq' | 'kind' | 'placeName'>;
  detail?: string;
}

export function StopLine({ stop, detail }: Props): ReactElement {
  return (
    <Row gap="md">
      <StopMarker number={stop.seq} kind={stop.kind} />
      <Column grow gap="xxs">
        <Text selectable>{stop.placeName}</Text>
        {Boolean(detail) && (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        )}
      </Column>
    </Row>
  );
}
