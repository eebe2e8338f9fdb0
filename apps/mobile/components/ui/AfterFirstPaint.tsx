import { startTransition, useEffect, useState, type ReactNode } from 'react';

/** For a map, an ornament or what lies below the fold: drawn in the background, just after the rest is shown. */
export function AfterFirstPaint({
  children,
  placeholder,
}: {
  children: ReactNode;
  placeholder?: ReactNode;
}): ReactNode {
  const [due, setDue] = useState(false);
  useEffect(() => startTransition(() => setDue(true)), []);
  return due ? children : placeholder;
}
