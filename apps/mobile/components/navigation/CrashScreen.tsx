import { t } from '@lingui/core/macro';
import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { EmptyState } from '@/components/ui/EmptyState';

/** Drawn outside every provider. On web the usual cause is a page whose code could not be fetched. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const onPress = Platform.OS === 'web' ? () => window.location.reload() : () => void retry();
  return (
    <View role="main" style={styles.page}>
      <EmptyState
        art="barrier"
        title={t`This screen could not be opened`}
        message={t`Your orders are safe. Check your connection and try again.`}
        action={{ label: t`Try again`, onPress }}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  page: { flex: 1, justifyContent: 'center', backgroundColor: theme.colors.background },
}));
