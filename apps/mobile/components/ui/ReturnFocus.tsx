import { useEffect, useState } from 'react';

/** Lives inside a Modal, whose own return of the focus fails when a field inside it has `autoFocus`. */
export function ReturnFocus(): null {
  const [opener] = useState(() => document.activeElement);
  useEffect(
    () => () => {
      // By then the Modal has let go of the focus.
      queueMicrotask(() => {
        if (document.activeElement === document.body && opener instanceof HTMLElement)
          opener.focus({ preventScroll: true });
      });
    },
    [opener],
  );
  return null;
}
