import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

/** Ionicons has only a bicycle. */
export function Motorbike({ size, color }: { size: number; color: string }): ReactElement {
  const line = { stroke: color, strokeWidth: 1.8, strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24" fill="none">
      <Path d="M13.5 4.5h2.7l2.8 12.5M4 8h5.5" {...line} />
      <Path d="M1.5 15.5a5.2 5.2 0 0 1 5.2-5.2h3.8v3.4h3l3.2-5 1.2 4-3.4 2.8z" fill={color} />
      <Circle cx={6} cy={17} r={2.7} {...line} />
      <Circle cx={19} cy={17} r={2.7} {...line} />
    </Svg>
  );
}
