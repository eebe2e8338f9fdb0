/** A phone slides the next step in, which hides the time that it takes to draw. */
export function NextStepPrefetch(): null {
  return null;
}
