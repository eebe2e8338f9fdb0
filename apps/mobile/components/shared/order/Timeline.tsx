import type { Order } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Box } from '@/components/ui/Box';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/format';
import type { Tone } from '@/styles/tones';

import { PhotoThumb } from './PhotoThumb';
import { timelineRows, type TimelineRow } from './timeline-rows';

const MARKS: Record<TimelineRow['state'], { name: IconName; tone: Tone }> = {
  done: { name: 'checkmark-circle', tone: 'tint' },
  current: { name: 'radio-button-on', tone: 'tint' },
  ahead: { name: 'ellipse-outline', tone: 'muted' },
  setback: { name: 'close-circle', tone: 'warning' },
};

export function Timeline({ order }: { order: Order }): ReactElement {
  const { t } = useLingui();
  const { date } = useFormat();
  const rows = timelineRows(order);
  const days = rows.map(({ at }) => at && date(at));
  const spansDays = new Set(days.filter(Boolean)).size > 1;
  return (
    <Box role="list" aria-label={t`Timeline`}>
      {rows.map((row, index) => (
        <Step
          key={row.key}
          row={row}
          day={spansDays && days[index] !== days[index - 1] ? days[index] : undefined}
        />
      ))}
    </Box>
  );
}

function Step({
  row: { label, state, at, detail, photo },
  day,
}: {
  row: TimelineRow;
  day?: string;
}): ReactElement {
  const { t } = useLingui();
  const { time } = useFormat();
  return (
    <Row role="listitem" aria-current={state === 'current' ? 'step' : undefined} gap="md" style={styles.step}>
      <Icon {...MARKS[state]} size={20} />
      <Column grow gap="xxs">
        <Text variant={state === 'current' ? 'label' : 'small'} tone={state === 'ahead' ? 'muted' : 'text'}>
          {label}
        </Text>
        {Boolean(detail) && (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        )}
      </Column>
      {photo !== undefined && <PhotoThumb source={photo} label={t`Photo: ${label}`} />}
      {at !== undefined && (
        <Text variant="small" tone="muted" style={styles.time}>
          {day ? `${day}\n${time(at)}` : time(at)}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ step: { alignItems: 'flex-start' }, time: { textAlign: 'right' } });
