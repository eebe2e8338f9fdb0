import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { haptics } from '@/lib/haptics';

interface Props {
  value: number;
  /** Without it, the stars only show a rating. */
  onChange?: (stars: number) => void;
}

function starsLabel(stars: number): string {
  return plural(stars, { one: '# star', other: '# stars' });
}

export function Stars({ value, onChange }: Props): ReactElement {
  const { t } = useLingui();
  const { colors } = useUnistyles().theme;
  const verdicts = [t`Very poor`, t`Poor`, t`Fair`, t`Good`, t`Excellent`];

  const stars = verdicts.map((_, index) => {
    const count = index + 1;
    const lit = count <= value;
    const icon = (
      <Icon
        key={count}
        name={lit ? 'star' : 'star-outline'}
        size={32}
        color={lit ? colors.accent : colors.muted}
      />
    );
    if (!onChange) return icon;
    const choose = (): void => {
      haptics.tap();
      onChange(count);
    };
    return (
      <Tappable
        key={count}
        role="radio"
        aria-label={starsLabel(count)}
        aria-checked={count === value}
        onPress={choose}
        style={styles.star}
      >
        {icon}
      </Tappable>
    );
  });

  return (
    <Column center gap="xxs">
      <Row
        gap="xs"
        accessible={!onChange}
        role={onChange ? 'radiogroup' : 'img'}
        aria-label={onChange ? t`Rating` : starsLabel(value)}
      >
        {stars}
      </Row>
      <Text variant="label" tone="muted">
        {verdicts[value - 1] ?? t`Tap a star to rate the order`}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({ star: { padding: theme.space.sm } }));
