import type { ImageRef, SaveFormat } from 'expo-image-manipulator';

import { storage } from './storage';

const PROBE_KEY = 'room-probe';
/** Left free for drafts and steps, which must always be saved. */
const SPARE_CHARACTERS = 500_000;

/** A data URI holds the photo itself, so it lasts as long as whatever stores it. */
export async function keepPhoto(image: ImageRef, format: SaveFormat): Promise<string> {
  const { base64 } = await image.saveAsync({ format, compress: 0.6, base64: true });
  return `data:image/${format};base64,${base64}`;
}

/** A browser gives about 5 MB in all, and for a moment a photo is in both its draft and the queue. */
export function hasRoomFor(uri: string): boolean {
  try {
    storage.set(PROBE_KEY, ' '.repeat(2 * uri.length + SPARE_CHARACTERS));
    return true;
  } catch {
    return false;
  } finally {
    storage.remove(PROBE_KEY);
  }
}

export function discardPhoto(_uri: string): void {}

export function photoForm(uri: string): FormData {
  const bytes = Uint8Array.from(atob(uri.slice(uri.indexOf(',') + 1)), (char) => char.charCodeAt(0));
  const form = new FormData();
  form.append('file', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

export function copyPhoto(uri: string): string {
  return uri;
}
