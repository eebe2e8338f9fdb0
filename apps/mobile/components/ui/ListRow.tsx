import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Tone } from '@/styles/tones';

import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

interface Props extends Pick<TappableProps, 'role' | 'aria-checked' | 'aria-label' | 'disabled' | 'testID'> {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  left?: ReactNode;
  /** Replaces the chevron of a row that can be tapped. */
  right?: ReactNode;
  tone?: Tone;
  strong?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  left,
  right,
  tone,
  strong,
  onPress,
  ...rest
}: Props): ReactElement {
  const content = (
    <>
      {icon ? <Icon name={icon} tone={tone} /> : left}
      <Column grow gap="xxs">
        <Text variant={strong ? 'strong' : 'body'} tone={tone}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="small" tone="muted">
            {subtitle}
          </Text>
        )}
      </Column>
      {right === undefined && onPress ? <Icon name="chevron-forward" size={18} tone="muted" /> : right}
    </>
  );
  return onPress ? (
    <Tappable {...rest} onPress={onPress} style={styles.row}>
      {content}
    </Tappable>
  ) : (
    <View testID={rest.testID} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    minHeight: theme.size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.md,
    paddingVertical: theme.space.sm,
  },
}));
