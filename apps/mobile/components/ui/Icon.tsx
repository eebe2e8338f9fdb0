import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { useUnistyles } from 'react-native-unistyles';

import { toneColor, type Tone } from '@/styles/tones';

import { Motorbike } from './Motorbike';

export type IconName = keyof typeof Ionicons.glyphMap | 'motorbike';

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** A theme colour that no tone names. */
  color?: string;
}

export function Icon({ name, size = 22, tone = 'text', color }: Props): ReactElement {
  const { theme } = useUnistyles();
  const look = { size, color: color ?? toneColor(theme, tone) };
  return name === 'motorbike' ? <Motorbike {...look} /> : <Ionicons aria-hidden name={name} {...look} />;
}
