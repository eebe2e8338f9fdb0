import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { SlideInDown, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

interface Props {
  handle: ReactNode;
  children: ReactNode;
  onDismiss: () => void;
}

const DISMISS_DISTANCE = 96;
const shrink = { flexShrink: 1 };

/** Slides a sheet in, and lets its handle drag it away. */
export function SheetDrag({ handle, children, onDismiss }: Props): ReactElement {
  const offset = useSharedValue(0);
  const drag = Gesture.Pan()
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
      offset.set(withTiming(0));
    });
  const dragged = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  return (
    // On Android a modal lies outside the app's gesture root.
    <GestureHandlerRootView style={shrink}>
      <Animated.View entering={SlideInDown} style={shrink}>
        <Animated.View style={[shrink, dragged]}>
          <GestureDetector gesture={drag}>
            <View collapsable={false}>{handle}</View>
          </GestureDetector>
          {children}
        </Animated.View>
      </Animated.View>
    </GestureHandlerRootView>
  );
}
