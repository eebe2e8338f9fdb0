import type { Theme } from './theme';

export type Tone = 'text' | 'muted' | 'tint' | 'danger' | 'success' | 'warning' | 'onAccent' | 'inverse';
export type Mood = 'neutral' | 'info' | 'success' | 'warning' | 'danger';

export function toneColor({ colors }: Theme, tone: Tone): string {
  if (tone === 'inverse') return colors.background;
  return tone === 'tint' ? colors.link : colors[tone];
}

/** The soft ground of a banner or badge, and the tone that can be read on it. */
export const moods = {
  neutral: { ground: 'surface', tone: 'text' },
  info: { ground: 'tintSoft', tone: 'tint' },
  success: { ground: 'successSoft', tone: 'success' },
  warning: { ground: 'warningSoft', tone: 'warning' },
  danger: { ground: 'dangerSoft', tone: 'danger' },
} as const satisfies Record<Mood, { ground: keyof Theme['colors']; tone: Tone }>;
