import { useRef, type ReactElement } from 'react';
import { View, type ScrollView } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/Chip';

export interface Choice {
  label: string;
  selected: boolean;
  /** Without it, the choice is struck out. */
  choose: (() => void) | undefined;
}

/** Leaves the choices just before the selected one in sight. */
const LEAD_PX = 140;

/** A row of chips that opens scrolled to the selected one. */
export function ChoiceStrip({ label, choices }: { label: string; choices: Choice[] }): ReactElement {
  const row = useRef<ScrollView>(null);
  const placed = useRef(false);

  function reveal(x: number): void {
    if (!placed.current) row.current?.scrollTo({ x: Math.max(0, x - LEAD_PX), animated: false });
    placed.current = true;
  }

  return (
    <View role="group" aria-label={label}>
      <ChipRow ref={row}>
        {choices.map(({ label, selected, choose }, index) => (
          <View key={index} onLayout={({ nativeEvent }) => selected && reveal(nativeEvent.layout.x)}>
            <Chip label={label} selected={selected} struck={!choose} onPress={() => choose?.()} />
          </View>
        ))}
      </ChipRow>
    </View>
  );
}
