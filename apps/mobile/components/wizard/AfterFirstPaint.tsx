import { useDeferredValue, type ReactNode } from 'react';

/** Lets a step appear at once, and draws its heavy part in the background just after. */
export function AfterFirstPaint({
  children,
  placeholder,
}: {
  children: ReactNode;
  placeholder?: ReactNode;
}): ReactNode {
  return useDeferredValue(true, false) ? children : placeholder;
}
