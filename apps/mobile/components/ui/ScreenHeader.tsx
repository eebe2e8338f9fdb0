import { useLingui } from '@lingui/react/macro';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { goBack } from '@/lib/navigation';

import { IconButton } from './IconButton';
import { useAnySheetOpen } from './open-sheets';
import { Heading } from './Text';

export interface ScreenHeaderProps {
  title: string;
  /** Whether there is a back button, or what it does in place of going back. */
  back: boolean | (() => void);
  right?: ReactNode;
}

/** Android's own back button does what the header's does. */
function HardwareBack({ onPress }: { onPress: () => void }): null {
  useFocusEffect(
    useCallback(() => {
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        onPress();
        return true;
      });
      return () => listener.remove();
    }, [onPress]),
  );
  return null;
}

export function ScreenHeader({ title, back, right }: ScreenHeaderProps): ReactElement {
  const { t } = useLingui();
  const underSheet = useAnySheetOpen();
  return (
    <View style={styles.header}>
      {Platform.OS === 'android' && !underSheet && typeof back === 'function' && (
        <HardwareBack onPress={back} />
      )}
      {back && (
        <IconButton
          icon="chevron-back"
          label={t`Back`}
          onPress={back === true ? goBack : back}
          style={styles.back}
        />
      )}
      <Heading aria-level={1} variant={back ? 'heading' : 'title'} numberOfLines={2} style={styles.title}>
        {title}
      </Heading>
      {right}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: {
    minHeight: theme.size.touch + theme.space.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.xs,
    paddingHorizontal: theme.space.lg,
    paddingVertical: theme.space.sm,
  },
  back: { marginLeft: -theme.space.md },
  title: { flex: 1 },
}));
