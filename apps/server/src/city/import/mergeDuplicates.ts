import { flatDistanceM } from '@errand/core';
import { boxAround, indexBoxes } from '../geometry';
import { addTo, maxBy } from '../lists';
import type { PlaceRecord } from '../places/placeRecord';
import { FILLERS, standardWords, writtenWords } from '../places/vocabulary';

/** Two branches of a chain can stand a block apart; two markets of one name cannot. */
const SAME_PLACE_M = { small: 100, large: 500, district: 5000 };
const LARGE_FROM_PROMINENCE = 0.4;

interface Entry {
  record: PlaceRecord;
  /** Each name without its fillers. */
  names: string[][];
  /** The place that it turned out to be: itself, or a more prominent twin. */
  kept?: Entry;
}

/** A place is often mapped as a point, a building and a bus stop. The most prominent takes the others' names. */
export function mergeDuplicates(records: PlaceRecord[]): PlaceRecord[] {
  const entries = records
    .toSorted((a, b) => b.prominence - a.prominence)
    .map((record): Entry => ({
      record: { ...record },
      names: [record.name, ...record.aliases].map(tellingWords),
    }));
  const large = entries.filter(({ record }) => isLarge(record));
  const largeIndex = indexBoxes(large.map(({ record }) => boxAround(record, 0)));
  const byName = new Map<string, Entry[]>();

  for (const entry of entries) {
    const { record } = entry;
    const keys = entry.names.map((words) => words.join(' '));
    const namesake = keys
      .flatMap((key) => byName.get(key) ?? [])
      .find((other) => standTogether(other.record, record));
    const neighbours =
      isLarge(record) || record.role === 'stop'
        ? largeIndex.search(...boxAround(record, SAME_PLACE_M.large + record.radiusM))
        : [];
    const alike = neighbours
      .map((position) => large[position]!)
      .filter((other) => other.kept && isVariant(other, entry));
    const twin = (namesake ?? maxBy(alike, (other) => other.record.prominence))?.kept;

    entry.kept = twin ?? entry;
    if (twin) absorb(twin.record, record);
    for (const key of keys) addTo(byName, key, entry.kept);
  }
  return entries.filter((entry) => entry.kept === entry).map(({ record }) => record);
}

function tellingWords(name: string): string[] {
  const words = standardWords(writtenWords(name));
  const telling = words.filter((word) => !FILLERS.has(word));
  // "Bảo tàng Thành phố Hồ Chí Minh" is told from other museums by its fillers alone.
  return telling.length >= 2 && !words.includes('hcm') ? telling : words;
}

function isLarge({ role, prominence }: PlaceRecord): boolean {
  return role === 'spot' && prominence >= LARGE_FROM_PROMINENCE;
}

function standTogether(kept: PlaceRecord, other: PlaceRecord): boolean {
  const gapM = flatDistanceM(kept, other);
  if (kept.role === 'district' || other.role === 'district') {
    // Every district has its own Phường 1.
    return kept.role === other.role && gapM <= SAME_PLACE_M[kept.address ? 'large' : 'district'];
  }
  return gapM <= SAME_PLACE_M[isLarge(kept) || other.role === 'stop' ? 'large' : 'small'];
}

/** "Bệnh viện Nhân dân 115" and the stop "Bệnh viện 115": one name holds all the other's words, and the kinds agree. */
function isVariant(kept: Entry, other: Entry): boolean {
  const isStop = other.record.role === 'stop';
  if (!isStop && kept.record.kind && kept.record.kind !== other.record.kind) return false;
  const holds = (long: string[], short: string[]): boolean =>
    // The same first word: a stop named after a street must not lend that name to the school on it.
    long[0] === short[0] &&
    short.length >= 2 &&
    short.every((word) => long.includes(word)) &&
    short.some((word) => !kindWords(kept).includes(word));
  return kept.names.some((a) => other.names.some((b) => holds(a, b) || (!isStop && holds(b, a))));
}

function kindWords({ record }: Entry): string[] {
  return standardWords(writtenWords(record.kind));
}

function absorb(kept: PlaceRecord, other: PlaceRecord): void {
  kept.aliases = [...new Set([...kept.aliases, other.name, ...other.aliases])].filter(
    (name) => name !== kept.name,
  );
  kept.kind ||= other.kind;
}
