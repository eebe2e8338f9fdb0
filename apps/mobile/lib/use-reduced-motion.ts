import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** True until the device has answered, so that nothing moves for someone who asked for stillness. */
export function useReducedMotion(): boolean {
  const [reduced, setReduced] = useState(true);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
  }, []);
  return reduced;
}
