import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Box, Divider } from './Box';
import { Text } from './Text';

export interface SummaryLine {
  label: string;
  value: string;
  /** What the value is made of, in small print under the label. */
  detail?: string;
}

export function SummaryBox({ lines, total }: { lines: SummaryLine[]; total?: SummaryLine }): ReactElement {
  return (
    <Box>
      {lines.map((line, index) => (
        <Line key={index} {...line} />
      ))}
      {total && lines.length > 0 && <Divider />}
      {total && <Line {...total} strong />}
    </Box>
  );
}

function Line({ label, value, detail, strong }: SummaryLine & { strong?: boolean }): ReactElement {
  const variant = strong ? 'strong' : 'body';
  return (
    <View accessible>
      <View style={styles.line}>
        <Text variant={variant} tone={strong ? 'text' : 'muted'} style={styles.label}>
          {label}
        </Text>
        <Text variant={variant} style={styles.value}>
          {value}
        </Text>
      </View>
      {detail !== undefined && (
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  line: { flexDirection: 'row', gap: theme.space.lg },
  label: { flex: 1 },
  value: { maxWidth: '60%', textAlign: 'right' },
}));
