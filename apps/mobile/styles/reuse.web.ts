/** Gives the same style for the same arguments, so that its class is worked out only once. */
export function reused<Args extends (string | number | boolean | undefined)[], Style>(
  make: (...args: Args) => Style,
): (...args: Args) => Style {
  const made = new Map<string, Style>();
  return (...args) => {
    const key = args.join();
    const style = made.get(key) ?? make(...args);
    made.set(key, style);
    return style;
  };
}
