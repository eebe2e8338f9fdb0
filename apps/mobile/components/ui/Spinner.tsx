import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';

import { toneColor, type Tone } from '@/styles/tones';

export function Spinner({ tone = 'muted' }: { tone?: Tone }): ReactElement {
  const { t } = useLingui();
  const { theme } = useUnistyles();
  return <ActivityIndicator aria-label={t`Loading`} color={toneColor(theme, tone)} />;
}
