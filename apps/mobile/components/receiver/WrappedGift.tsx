import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Easing, Platform, View } from 'react-native';

import { Emoji } from '@/components/ui/Emoji';

const SIZE = 200;
/** Where the lid meets the box in the picture. */
const SEAM = SIZE * 0.495;
/** Keeps a hairline from showing between the two while they tilt. */
const OVERLAP = 2;
const OPENING_MS = 1100;

export const useNativeDriver = Platform.OS !== 'web';

interface Props {
  opening: boolean;
  still: boolean;
  onOpened: () => void;
}

/** A box that fidgets until it is opened, then shakes and throws off its lid. */
export function WrappedGift({ opening, still, onOpened }: Props): ReactElement {
  const [fidget] = useState(() => new Animated.Value(0));
  const [opened] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (still) return;
    const timing = { toValue: 1, easing: Easing.linear, useNativeDriver };
    const motion = opening
      ? Animated.timing(opened, { ...timing, duration: OPENING_MS })
      : Animated.loop(Animated.timing(fidget, { ...timing, duration: 2400 }));
    fidget.setValue(0);
    motion.start(({ finished }) => finished && opening && onOpened());
    return () => motion.stop();
  }, [opening, still, fidget, opened, onOpened]);

  const swing = ['0deg', '-7deg', '7deg', '-5deg', '0deg', '0deg'];
  const whole = {
    opacity: opened.interpolate({ inputRange: [0, 0.8, 1], outputRange: [1, 1, 0] }),
    transform: [
      {
        rotate: (opening ? opened : fidget).interpolate({
          inputRange: [0, 0.07, 0.15, 0.23, 0.3, 1],
          outputRange: swing,
        }),
      },
      {
        scale: opened.interpolate({
          inputRange: [0, 0.3, 0.42, 0.55, 1],
          outputRange: [1, 1, 0.9, 1.12, 1.05],
        }),
      },
    ],
  };
  const thrown = { inputRange: [0, 0.45, 0.65, 1] };
  const lid = {
    transform: [
      { translateY: opened.interpolate({ ...thrown, outputRange: [0, 0, -80, -120] }) },
      { translateX: opened.interpolate({ ...thrown, outputRange: [0, 0, 24, 70] }) },
      { rotate: opened.interpolate({ ...thrown, outputRange: ['0deg', '0deg', '16deg', '38deg'] }) },
    ],
  };

  return (
    <Animated.View style={whole}>
      <Animated.View style={[{ height: SEAM, overflow: 'hidden' }, lid]}>
        <Emoji name="gift" size={SIZE} />
      </Animated.View>
      <View
        style={{
          height: SIZE - SEAM + OVERLAP,
          marginTop: -OVERLAP,
          overflow: 'hidden',
          justifyContent: 'flex-end',
        }}
      >
        <Emoji name="gift" size={SIZE} />
      </View>
    </Animated.View>
  );
}
