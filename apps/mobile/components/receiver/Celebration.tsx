import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Easing, View } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';

import { useNativeDriver } from './WrappedGift';

const PIECES = 36;
const GOLDEN_ANGLE = 2.4;
const FLIGHT_MS = 2200;
const STEPS = [0, 0.1, 0.25, 0.5, 0.75, 1];

/** Lifts its content into sight in a burst of confetti. */
export function Celebration({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useUnistyles().theme;
  const [time] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const flight = Animated.timing(time, {
      toValue: 1,
      duration: FLIGHT_MS,
      easing: Easing.linear,
      useNativeDriver,
    });
    flight.start();
    return () => flight.stop();
  }, [time]);

  const paints = [colors.accent, colors.tint, colors.success, colors.danger];
  const follow = (at: (step: number) => number): Animated.AnimatedInterpolation<number> =>
    time.interpolate({ inputRange: STEPS, outputRange: STEPS.map(at) });
  const arrived = (step: number): number => 1 - Math.max(0, 1 - step * 4) ** 2;
  const spread = (step: number): number => 1 - (1 - step) ** 5;

  return (
    <View>
      <Animated.View
        style={{
          opacity: follow(arrived),
          transform: [{ translateY: follow((step) => 48 * (1 - arrived(step))) }],
        }}
      >
        {children}
      </Animated.View>
      <View
        aria-hidden
        style={{
          position: 'absolute',
          top: 0,
          right: 0,
          bottom: 0,
          left: 0,
          overflow: 'hidden',
          pointerEvents: 'none',
        }}
      >
        {Array.from({ length: PIECES }, (_, index) => {
          const reach = 60 + 160 * Math.sqrt(index / PIECES);
          const angle = index * GOLDEN_ANGLE;
          return (
            <Animated.View
              key={index}
              style={{
                position: 'absolute',
                top: 160,
                left: '50%',
                width: 7,
                height: index % 3 ? 13 : 7,
                borderRadius: 2,
                backgroundColor: paints[index % paints.length],
                opacity: follow((step) => Number(step < 1)),
                transform: [
                  { translateX: follow((step) => Math.cos(angle) * reach * spread(step)) },
                  { translateY: follow((step) => Math.sin(angle) * reach * spread(step) + 220 * step ** 2) },
                  {
                    rotate: time.interpolate({
                      inputRange: [0, 1],
                      outputRange: [`${angle}rad`, `${angle + (index % 2 ? 9 : -9)}rad`],
                    }),
                  },
                ],
              }}
            />
          );
        })}
      </View>
    </View>
  );
}
