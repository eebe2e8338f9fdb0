import type { ReactNode } from 'react';

export interface Scroller {
  scrollTo: (to: { y: number; animated: boolean }) => void;
}

export interface MapSheetProps {
  /** The heights at which the sheet rests, lowest first. */
  heights: [number, number, number];
  index: number;
  onIndexChange: (index: number) => void;
  /** Stays in sight at every height. */
  head: ReactNode;
  children: ReactNode;
  scrollRef: (scroller: Scroller | null) => void;
}
