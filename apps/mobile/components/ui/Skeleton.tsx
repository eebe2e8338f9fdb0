import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Shimmer } from './Shimmer';
import { Column, Row } from './Stack';

interface Props {
  width?: DimensionValue;
  height?: number;
  square?: boolean;
}

export function Skeleton({ width = '100%', height = 16, square }: Props): ReactElement {
  return (
    <View style={[styles.block, square ? styles.square(width) : styles.sized(width, height)]}>
      <Shimmer />
    </View>
  );
}

export function SkeletonRows({ count = 4 }: { count?: number }): ReactElement {
  const { t } = useLingui();
  return (
    <Column gap="lg" role="progressbar" aria-label={t`Loading`}>
      {Array.from({ length: count }, (_, index) => (
        <Row key={index} gap="md">
          <Skeleton width={56} square />
          <Column grow>
            <Skeleton width="70%" />
            <Skeleton width="40%" />
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  block: { borderRadius: theme.radius.box, overflow: 'hidden' },
  sized: (width: DimensionValue, height: number) => ({ width, height }),
  square: (width: DimensionValue) => ({ width, aspectRatio: 1 }),
}));
