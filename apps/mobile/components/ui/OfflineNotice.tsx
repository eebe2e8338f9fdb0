import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { useOnline } from '@/lib/connectivity';

import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export function OfflineNotice(): ReactElement | null {
  const { t } = useLingui();
  if (useOnline()) return null;
  return (
    <Row role="status" style={styles.notice}>
      <Icon name="cloud-offline-outline" size={16} tone="warning" />
      <Text
        variant="caption"
        tone="warning"
        style={styles.words}
      >{t`You are offline. What you see may be out of date.`}</Text>
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  notice: {
    paddingHorizontal: theme.space.lg,
    paddingVertical: theme.space.sm,
    marginBottom: theme.space.sm,
    backgroundColor: theme.colors.warningSoft,
  },
  words: { flex: 1 },
}));
