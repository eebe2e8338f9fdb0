import { useLingui } from '@lingui/react/macro';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { STEPS, useExits, type Step } from '@/components/shared/draft/steps';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

interface Props extends Omit<ComponentProps<typeof Screen>, 'back' | 'right'> {
  step: Step;
}

export function StepScreen({ step, top, ...screen }: Props): ReactElement {
  const { t } = useLingui();
  const { backTo, leave } = useExits();
  const number = STEPS.indexOf(step) + 1;
  const count = STEPS.length;
  const previous = STEPS[number - 2];

  return (
    <Screen
      {...screen}
      back={() => (previous ? backTo(previous) : leave())}
      right={
        <>
          <Text variant="small" tone="muted">{t`${number} of ${count}`}</Text>
          {previous && (
            <IconButton icon="close" label={t`Finish later`} onPress={() => leave()} style={styles.close} />
          )}
        </>
      }
      top={
        <>
          <Row gap="xs" aria-hidden style={styles.progress}>
            {STEPS.map((name, index) => (
              <View key={name} style={[styles.segment, index < number && styles.reached]} />
            ))}
          </Row>
          {top}
        </>
      }
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  close: { marginRight: -theme.space.md },
  progress: { paddingBottom: theme.space.xs },
  segment: {
    flex: 1,
    height: theme.space.xs,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.border,
  },
  reached: { backgroundColor: theme.colors.text },
}));
