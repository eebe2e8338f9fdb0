export function addTo<K, V>(lists: Map<K, V[]>, key: K, value: V): void {
  const list = lists.get(key);
  if (list) list.push(value);
  else lists.set(key, [value]);
}

export function maxBy<T>(items: T[], score: (item: T) => number): T | undefined {
  let best: T | undefined;
  let bestScore = -Infinity;
  for (const item of items) {
    const itemScore = score(item);
    if (itemScore > bestScore) [best, bestScore] = [item, itemScore];
  }
  return best;
}

/** Where each list would begin if all were laid end to end, and where the last would end. */
export function offsetsOf(lengths: number[]): Uint32Array {
  const offsets = new Uint32Array(lengths.length + 1);
  lengths.forEach((length, index) => (offsets[index + 1] = offsets[index]! + length));
  return offsets;
}

export function laidEndToEnd(lists: number[][]): Float64Array {
  const offsets = offsetsOf(lists.map((list) => list.length));
  const all = new Float64Array(offsets.at(-1)!);
  lists.forEach((list, index) => all.set(list, offsets[index]));
  return all;
}
