import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { useOnline } from '@/lib/connectivity';

import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

/** A strip over the margin above every page's title. It moves nothing, so a weak signal never shifts a button. */
export function OfflineNotice(): ReactElement | null {
  const { t } = useLingui();
  const { top } = useSafeAreaInsets();
  if (useOnline()) return null;
  return (
    <Row role="status" gap="xs" style={styles.notice(top)}>
      <Icon name="cloud-offline-outline" size={12} tone="warning" />
      <Text
        variant="caption"
        tone="warning"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={styles.words}
      >
        {t`You are offline. What you see may be out of date.`}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  notice: (statusBar: number) => ({
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    justifyContent: 'center',
    paddingTop: statusBar,
    paddingHorizontal: theme.space.xs,
    backgroundColor: theme.colors.warningSoft,
    pointerEvents: 'none',
  }),
  words: { flexShrink: 1 },
}));
