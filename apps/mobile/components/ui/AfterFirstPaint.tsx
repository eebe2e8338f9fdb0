import { useDeferredValue, type ReactNode } from 'react';

/** For a map, an ornament or what lies below the fold: drawn in the background, just after the rest. */
export function AfterFirstPaint({
  children,
  placeholder,
}: {
  children: ReactNode;
  placeholder?: ReactNode;
}): ReactNode {
  return useDeferredValue(true, false) ? children : placeholder;
}
