import './pulse.css';

import type { ReactElement } from 'react';

/** In a browser Animated runs in script on every frame, which would slow the page that is loading. */
export function Pulse({ color }: { color: string }): ReactElement {
  return <div className="pulse" style={{ flex: 1, backgroundColor: color }} />;
}
