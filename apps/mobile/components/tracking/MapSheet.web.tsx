import { useRef, useState, type PointerEvent, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';

import { useReducedMotion } from '@/lib/use-reduced-motion';

import type { MapSheetProps } from './map-sheet';
import { SheetGrip } from './SheetGrip';

/** Less movement than this is a tap. */
const SLOP_PX = 6;
/** A drag this long leaves the height it began at, even if that is still the nearest. */
const INTENT_PX = 32;

function restingIndex(heights: number[], from: number, liftedPx: number): number {
  const gaps = heights.map((height) => Math.abs(heights[from]! + liftedPx - height));
  const nearest = gaps.indexOf(Math.min(...gaps));
  if (nearest !== from || Math.abs(liftedPx) < INTENT_PX) return nearest;
  return Math.max(0, Math.min(heights.length - 1, from + Math.sign(liftedPx)));
}

/** Pointer events and a CSS transition, which spare a browser the gesture libraries. */
export function MapSheet({
  heights,
  room,
  index,
  onIndexChange,
  head,
  children,
  scrollRef,
}: MapSheetProps): ReactElement {
  const { colors, radius } = useUnistyles().theme;
  const still = useReducedMotion();
  const grabbedAt = useRef<number>(undefined);
  const [liftedPx, setLiftedPx] = useState<number>();
  const expanded = index === 2;
  const heightPx = Math.max(heights[0], Math.min(heights[2], heights[index]! + (liftedPx ?? 0)));

  function drag(event: PointerEvent): void {
    if (grabbedAt.current === undefined || event.buttons === 0) return;
    const lifted = grabbedAt.current - event.clientY;
    if (liftedPx === undefined && Math.abs(lifted) < SLOP_PX) return;
    event.currentTarget.setPointerCapture(event.pointerId);
    setLiftedPx(lifted);
  }

  function drop(): void {
    if (liftedPx !== undefined) onIndexChange(restingIndex(heights, index, liftedPx));
    grabbedAt.current = undefined;
    setLiftedPx(undefined);
  }

  return (
    <div
      style={{
        position: 'absolute',
        inset: 'auto 0 0',
        display: 'flex',
        flexDirection: 'column',
        // As a share, so that the sheet does not slide when the page is measured.
        height: `${(100 * heightPx) / room}%`,
        transition: liftedPx === undefined && !still ? 'height 200ms ease-out' : 'none',
        borderRadius: `${radius.sheet}px ${radius.sheet}px 0 0`,
        borderTop: `1px solid ${colors.border}`,
        background: colors.background,
      }}
    >
      <div
        onPointerDown={({ clientY }) => (grabbedAt.current = clientY)}
        onPointerMove={drag}
        onPointerUp={drop}
        onPointerCancel={drop}
        style={{ touchAction: 'none', userSelect: 'none', cursor: 'grab' }}
      >
        <SheetGrip expanded={expanded} onToggle={() => onIndexChange(expanded ? 1 : 2)}>
          {head}
        </SheetGrip>
      </div>
      <ScrollView ref={scrollRef} tabIndex={0}>
        {children}
      </ScrollView>
    </div>
  );
}
