import './pulse.css';

import type { ReactElement } from 'react';
import { useUnistyles } from 'react-native-unistyles';

/** A fade in CSS, which costs the page that is loading nothing. An SVG gradient is painted again on every frame. */
export function Shimmer(): ReactElement {
  const color = useUnistyles().theme.colors.surface;
  return <div className="pulse" style={{ flex: 1, backgroundColor: color }} />;
}
