import type { ReactNode } from 'react';

export interface Scroller {
  scrollTo: (to: { y: number; animated: boolean }) => void;
}

export interface MapSheetProps {
  /** The heights at which the sheet rests, lowest first. */
  heights: [number, number, number];
  /** The height that those were worked out from, which is a guess until the page has been measured. */
  room: number;
  index: number;
  onIndexChange: (index: number) => void;
  /** Stays in sight at every height. */
  head: ReactNode;
  children: ReactNode;
  scrollRef: (scroller: Scroller | null) => void;
}
