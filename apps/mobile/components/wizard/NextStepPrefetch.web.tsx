import { router, useGlobalSearchParams, usePathname } from 'expo-router';
import { useEffect } from 'react';

import { useUser } from '@/stores/session';

import { stepHref, stepNamed, STEPS, type Step } from './steps';

const AFTER_THIS_PAGE_MS = 150;

function stepAfter(pathname: string, step: unknown): Step | undefined {
  if (pathname === '/') return 'items';
  return pathname === '/order/new' ? STEPS[STEPS.indexOf(stepNamed(step)) + 1] : undefined;
}

/** Puts the step that comes next on a hidden page, where `StepHost` gets it ready. */
export function NextStepPrefetch(): null {
  const next = stepAfter(usePathname(), useGlobalSearchParams().step);
  const orders = useUser()?.role === 'customer';
  useEffect(() => {
    if (!next || !orders) return;
    const timer = setTimeout(() => router.prefetch(stepHref(next)), AFTER_THIS_PAGE_MS);
    return () => clearTimeout(timer);
  }, [next, orders]);
  return null;
}
