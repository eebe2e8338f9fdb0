/** On a phone a style holds its theme's values, so it is made anew each time. */
export function reused<Args extends (string | number | boolean | undefined)[], Style>(
  make: (...args: Args) => Style,
): (...args: Args) => Style {
  return make;
}
