import { formatsFor } from '@/lib/format';
import { currentLang } from '@/lib/i18n';
import type { Mood } from '@/styles/tones';

export interface OrderBanner {
  title: string;
  message: string;
  mood: Mood;
}

export function money(amount: number): string {
  return formatsFor(currentLang()).money(amount);
}
