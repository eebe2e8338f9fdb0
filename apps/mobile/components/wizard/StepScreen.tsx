import { useLingui } from '@lingui/react/macro';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { STEPS, useExits, type Step } from '@/components/shared/draft/steps';
import { Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

import { StepMenu } from './StepMenu';

interface Props extends Omit<ComponentProps<typeof Screen>, 'back' | 'right'> {
  step: Step;
}

export function StepScreen({ step, top, ...screen }: Props): ReactElement {
  const { t } = useLingui();
  const { goBack } = useExits();
  const number = STEPS.indexOf(step) + 1;
  const count = STEPS.length;

  return (
    <Screen
      {...screen}
      back={() => goBack(step)}
      right={
        <>
          <Text variant="small" tone="muted">{t`${number} of ${count}`}</Text>
          {number > 1 && <StepMenu />}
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
  progress: { paddingBottom: theme.space.xs },
  segment: {
    flex: 1,
    height: theme.space.xs,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.border,
  },
  reached: { backgroundColor: theme.colors.text },
}));
