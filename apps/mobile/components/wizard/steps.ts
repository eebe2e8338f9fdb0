import { router } from 'expo-router';

export const STEPS = ['service', 'items', 'stops', 'review'] as const;
export type Step = (typeof STEPS)[number];

/** Each step is a page of its own, so the browser's and the phone's back lead to the one before. */
export function openStep(step: Step, how: 'push' | 'replace' = 'push'): void {
  router[how](`/order/new?step=${step}`);
}
