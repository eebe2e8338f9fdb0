import type { ReactElement, ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

import { DOUBLE_TAP, type Tap } from '@/lib/double-tap';

let last: Tap = {};

/** Keeps a second tap on this spot from whatever appears or is uncovered there. */
export function guardSpot({ pageX, pageY, timestamp }: Tap): void {
  last = { pageX, pageY, timestamp };
}

// By the touches' own clock, since a busy app may hear of the second one late.
function isSecondTap({ nativeEvent: touch }: GestureResponderEvent): boolean {
  const { pageX = NaN, pageY = NaN, timestamp = NaN } = last;
  return (
    Math.abs(touch.timestamp - timestamp) < DOUBLE_TAP.withinMs &&
    Math.hypot(touch.pageX - pageX, touch.pageY - pageY) <= DOUBLE_TAP.reachPx
  );
}

const fill = { flex: 1 };

/** Wraps the app, and takes a second tap before any button is offered it. */
export function TapGuard({ children }: { children: ReactNode }): ReactElement {
  return (
    <View testID="tap-guard" style={fill} onStartShouldSetResponderCapture={isSecondTap}>
      {children}
    </View>
  );
}
