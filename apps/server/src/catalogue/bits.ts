/** A set of positions, 32 to a block. Sets that are used together have the same length, or are NO_BITS. */
export type Bits = Int32Array;

export const NO_BITS: Bits = new Int32Array(0);

export function addBit(bits: Bits, position: number): void {
  bits[position >>> 5]! |= 1 << position;
}

export function hasBit(bits: Bits, position: number): boolean {
  return ((bits[position >>> 5] ?? 0) & (1 << position)) !== 0;
}

/** Works in `space`, because making a new set costs more than filling one. */
export function intersection(sets: Bits[], space: Bits): Bits {
  const [first = NO_BITS, ...others] = sets;
  if (sets.includes(NO_BITS)) return NO_BITS;
  let common = first;
  for (const set of others) {
    let any = 0;
    for (let block = 0; block < space.length; block++) any |= space[block] = common[block]! & set[block]!;
    if (any === 0) return NO_BITS;
    common = space;
  }
  return common;
}

/** The highest position in the set that is below `end`, or -1. */
export function highestBelow(bits: Bits, end: number): number {
  if (end <= 0 || bits === NO_BITS) return -1;
  let block = (end - 1) >>> 5;
  let found = bits[block]! & (-1 >>> (31 - ((end - 1) & 31)));
  while (found === 0 && block > 0) found = bits[--block]!;
  return found === 0 ? -1 : block * 32 + 31 - Math.clz32(found);
}
