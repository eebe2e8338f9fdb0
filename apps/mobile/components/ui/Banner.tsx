import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { moods, type Mood } from '@/styles/tones';

import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  title: string;
  message?: string;
  mood?: Mood;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

const icons: Record<Mood, IconName> = {
  neutral: 'information-circle-outline',
  info: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

export function Banner({ title, message, mood = 'info', icon, action }: Props): ReactElement {
  const { tone } = moods[mood];
  return (
    <View role={mood === 'danger' ? 'alert' : 'status'} aria-live="polite" style={styles.banner(mood)}>
      <Icon name={icon ?? icons[mood]} size={20} tone={tone} />
      <Column grow gap="xxs">
        <Text variant="label" tone={tone}>
          {title}
        </Text>
        {Boolean(message) && <Text variant="small">{message}</Text>}
        {action && (
          <Tappable onPress={action.onPress} style={styles.action}>
            <Text variant="label" tone={tone} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Tappable>
        )}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  banner: (mood: Mood) => ({
    flexDirection: 'row',
    gap: theme.space.sm,
    padding: theme.space.md,
    borderRadius: theme.radius.box,
    backgroundColor: theme.colors[moods[mood].ground],
  }),
  action: {
    minHeight: theme.size.touch,
    paddingVertical: theme.space.md,
    justifyContent: 'center',
    marginBottom: -theme.space.md,
  },
  actionLabel: { textDecorationLine: 'underline' },
}));
