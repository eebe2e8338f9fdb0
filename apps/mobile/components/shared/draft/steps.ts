import type { NavigationState, PartialState } from '@react-navigation/native';
import { router, useNavigationContainerRef, type Href } from 'expo-router';
import { useMemo } from 'react';

export const STEPS = ['service', 'items', 'stops', 'review'] as const;
export type Step = (typeof STEPS)[number];

export function stepNamed(name: unknown): Step {
  return STEPS.find((step) => step === name) ?? 'service';
}

function stepHref(step: Step): Href {
  return `/order/new?step=${step}`;
}

/** Each step is a page of its own, so the browser's and the phone's back lead to the one before. */
export function openStep(step: Step): void {
  router.push(stepHref(step));
}

interface Exits {
  /** To wherever the customer came from. With nothing underneath, as after a reload, to the step before. */
  goBack: (from: Step) => void;
  /** Returns to an earlier step, also when the wizard was entered past it. */
  backTo: (step: Step) => void;
  /** Takes every step off the stack, then shows the given page or whatever lay underneath. */
  leave: (to?: Href) => void;
}

function exitsOf(stack: () => NavigationState | PartialState<NavigationState> | undefined): Exits {
  function stackedSteps(): Step[] {
    const routes = stack()?.routes ?? [];
    const first = routes.findLastIndex(({ name }) => name !== 'order/new') + 1;
    return routes.slice(first).map(({ params }) => stepNamed(params && 'step' in params && params.step));
  }

  function replaceTop(count: number, to: Href): void {
    if (count > 1) router.dismiss(count - 1);
    router.replace(to);
  }

  const exits: Exits = {
    goBack(from) {
      const previous = STEPS[STEPS.indexOf(from) - 1];
      if ((stack()?.routes.length ?? 0) > 1) router.back();
      else if (previous) exits.backTo(previous);
      else exits.leave();
    },
    backTo(step) {
      const stacked = stackedSteps();
      const later = stacked.filter((other) => STEPS.indexOf(other) > STEPS.indexOf(step)).length;
      if (stacked.includes(step)) router.dismiss(later);
      else replaceTop(later, stepHref(step));
    },
    leave(to) {
      const count = stackedSteps().length;
      if (to === '/orders') router.dismissTo(to);
      else if (!to && count < (stack()?.routes.length ?? 0)) router.dismiss(count);
      else replaceTop(count, to ?? '/');
    },
  };
  return exits;
}

export function useExits(): Exits {
  const container = useNavigationContainerRef();
  return useMemo(() => exitsOf(() => container.getRootState()?.routes[0]?.state), [container]);
}
