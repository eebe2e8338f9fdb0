import { DOUBLE_TAP, type Tap } from '@/lib/double-tap';

export { Fragment as TapGuard } from 'react';

/** Lays an unseen patch over the spot for a moment, so that a second tap misses whatever appears there. */
export function guardSpot({ pageX, pageY }: Tap): void {
  // A key press has no spot.
  if (!pageX || !pageY) return;
  const { reachPx, withinMs } = DOUBLE_TAP;
  const patch = document.createElement('div');
  Object.assign(patch.style, {
    position: 'fixed',
    zIndex: '2147483647',
    left: `${pageX - scrollX - reachPx}px`,
    top: `${pageY - scrollY - reachPx}px`,
    width: `${2 * reachPx}px`,
    height: `${2 * reachPx}px`,
    cursor: 'pointer',
    touchAction: 'none',
    webkitTapHighlightColor: 'transparent',
  });
  // A field that the first tap brought up keeps the focus.
  patch.onmousedown = (event) => event.preventDefault();
  document.body.append(patch);
  setTimeout(() => patch.remove(), withinMs);
}
