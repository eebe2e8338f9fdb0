import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { moods, type Mood } from '@/styles/tones';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  mood?: Mood;
  icon?: IconName;
}

export function Badge({ label, mood = 'neutral', icon }: Props): ReactElement {
  const { tone } = moods[mood];
  return (
    // The outer row keeps the pill as wide as its text inside a column.
    <View style={styles.holder}>
      <View style={styles.badge(mood)}>
        {icon && <Icon name={icon} size={14} tone={tone} />}
        <Text variant="caption" tone={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  holder: { flexDirection: 'row' },
  badge: (mood: Mood) => ({
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: theme.space.xs,
    paddingHorizontal: theme.space.sm,
    paddingVertical: theme.space.xs,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors[moods[mood].ground],
  }),
  label: { flexShrink: 1, fontWeight: theme.type.label.fontWeight },
}));
