/**
 * Returns a function that hands items to `send`, one call at a time. Those that arrive during a call go together
 * in the next. It resolves once its own items have been sent.
 */
export function inBatches<Item>(send: (items: Item[]) => Promise<void>): (items: Item[]) => Promise<void> {
  let waiting: Item[] = [];
  let next: Promise<void> | undefined;
  let last = Promise.resolve();
  return (items) => {
    waiting.push(...items);
    if (next) return next;
    next = last.then(() => {
      const batch = waiting;
      [waiting, next] = [[], undefined];
      return send(batch);
    });
    last = next.catch(() => undefined);
    return next;
  };
}
