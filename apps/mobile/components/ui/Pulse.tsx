import { useEffect, useState, type ReactElement } from 'react';
import { Animated } from 'react-native';

import { useReducedMotion } from '@/lib/use-reduced-motion';

/** Fills its parent with a colour that fades and returns. */
export function Pulse({ color }: { color: string }): ReactElement {
  const [opacity] = useState(() => new Animated.Value(1));
  const still = useReducedMotion();
  useEffect(() => {
    if (still) return;
    const fades = [0.45, 1].map((toValue) =>
      Animated.timing(opacity, { toValue, duration: 800, useNativeDriver: true, isInteraction: false }),
    );
    const loop = Animated.loop(Animated.sequence(fades));
    loop.start();
    return () => loop.stop();
  }, [opacity, still]);
  return <Animated.View style={{ flex: 1, opacity, backgroundColor: color }} />;
}
