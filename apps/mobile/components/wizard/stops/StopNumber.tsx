import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from '@/components/ui/Text';

/** The same number as the stop's marker on the map. */
export function StopNumber({ number }: { number: number }): ReactElement {
  return (
    <View aria-hidden style={styles.disc}>
      <Text variant="label" tone="inverse" allowFontScaling={false}>
        {number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  disc: {
    width: theme.space.xl,
    height: theme.space.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.text,
  },
}));
