import type { ReactElement, ReactNode } from 'react';

/** A browser closes a sheet by its button, the backdrop or Escape, and is spared the gesture libraries. */
export function SheetDrag({ handle, children }: { handle: ReactNode; children: ReactNode }): ReactElement {
  return (
    <>
      {handle}
      {children}
    </>
  );
}
