import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';

const QUIET_ZONE = 4;

/** Black on white in both themes, since not every scanner reads an inverted code. */
export function QrCode({
  text,
  label,
  side = 208,
  ref,
}: {
  text: string;
  label: string;
  side?: number;
  ref?: Ref<Svg>;
}): ReactElement {
  const { data, size } = encode(text, { ecc: 'M', border: QUIET_ZONE });
  const squares = data.flatMap((row, y) => row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : ''))).join('');
  return (
    <View accessible role="img" aria-label={label}>
      <Svg ref={ref} width={side} height={side} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} fill="white" />
        <Path d={squares} fill="black" />
      </Svg>
    </View>
  );
}
