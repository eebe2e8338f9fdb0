import { getRandomValues } from 'expo-crypto';

/** A version 4 UUID. Browsers offer `randomUUID` only on https, and the demo runs on plain http. */
export function newId(): string {
  const nibbles = getRandomValues(new Uint8Array(36));
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (mark, at: number) => {
    const nibble = (nibbles[at] ?? 0) % 16;
    return (mark === 'x' ? nibble : 8 + (nibble % 4)).toString(16);
  });
}
