import { File, Paths } from 'expo-file-system';
import { SaveFormat, type ImageRef } from 'expo-image-manipulator';

import { newId } from './ids';

/** Saves outside the cache folder, which the system may empty while a photo waits to be sent. */
export async function keepPhoto(image: ImageRef): Promise<string> {
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.7 });
  const kept = new File(Paths.document, `photo-${newId()}.jpg`);
  new File(uri).move(kept);
  return kept.uri;
}

export function discardPhoto(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}

export function photoForm(uri: string): FormData {
  const form = new FormData();
  // React Native's FormData takes a file by its address, which the DOM's types do not allow.
  form.append('file', { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob);
  return form;
}

/** A second file, for an owner who will discard it in their own time. */
export function copyPhoto(uri: string): string {
  const copy = new File(Paths.document, `photo-${newId()}.jpg`);
  new File(uri).copy(copy);
  return copy.uri;
}
