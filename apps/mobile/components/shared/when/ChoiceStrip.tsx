import { useRef, useState, type ReactElement } from 'react';
import { Platform, View, type ScrollView } from 'react-native';

import { AfterFirstPaint } from '@/components/ui/AfterFirstPaint';
import { Chip, ChipRow } from '@/components/ui/Chip';

export interface Choice {
  label: string;
  selected: boolean;
  /** Without it, the choice is struck out. */
  choose: (() => void) | undefined;
}

/** Leaves the choices just before the selected one in sight. */
const LEAD_PX = 140;
const CHIPS_ACROSS_A_PHONE = 7;

const ARROWS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

function moveFocus(event: KeyboardEvent): void {
  const step = ARROWS[event.key];
  if (!step) return;
  event.preventDefault();
  const chips = [...(event.currentTarget as HTMLElement).querySelectorAll<HTMLElement>('button:enabled')];
  chips[chips.indexOf(event.target as HTMLElement) + step]?.focus();
}

/** A row of chips that opens scrolled to the selected one. In a browser it is one tab stop, with arrows inside. */
export function ChoiceStrip({ label, choices }: { label: string; choices: Choice[] }): ReactElement {
  const row = useRef<ScrollView>(null);
  const placed = useRef(false);
  const [inSight] = useState(() => choices.findIndex(({ selected }) => selected) + CHIPS_ACROSS_A_PHONE);

  const tabStop =
    choices.find(({ selected, choose }) => selected && choose) ?? choices.find(({ choose }) => choose);
  const isWeb = Platform.OS === 'web';

  function reveal(x: number): void {
    if (!placed.current) row.current?.scrollTo({ x: Math.max(0, x - LEAD_PX), animated: false });
    placed.current = true;
  }

  const chips = choices.map(({ label, selected, choose }, index) => (
    <View key={index} onLayout={({ nativeEvent }) => selected && reveal(nativeEvent.layout.x)}>
      <Chip
        label={label}
        selected={selected}
        struck={!choose}
        tabIndex={isWeb && choices[index] !== tabStop ? -1 : undefined}
        onPress={() => choose?.()}
      />
    </View>
  ));

  return (
    <View role="group" aria-label={label} {...(isWeb && { onKeyDown: moveFocus })}>
      <ChipRow ref={row}>
        {chips.slice(0, inSight)}
        <AfterFirstPaint>{chips.slice(inSight)}</AfterFirstPaint>
      </ChipRow>
    </View>
  );
}
