/** A tap this soon after another, and this near it, is the same finger bouncing: nobody has read what is there now. */
export const DOUBLE_TAP = { withinMs: 400, reachPx: 24 };

export interface Tap {
  pageX?: number;
  pageY?: number;
  timestamp?: number;
}
