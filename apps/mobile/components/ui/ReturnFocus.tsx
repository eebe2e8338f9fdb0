/** A phone returns the focus by itself. */
export function ReturnFocus(): null {
  return null;
}
