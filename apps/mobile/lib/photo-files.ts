import { File, Paths } from 'expo-file-system';
import type { ImageRef, SaveFormat } from 'expo-image-manipulator';

import { newId } from './ids';

function newPhotoFile(extension: string): File {
  return new File(Paths.document, `photo-${newId()}${extension}`);
}

/** iOS may move the documents folder when the app is updated, so only the name in a saved address is trusted. */
function keptFile(uri: string): File {
  return new File(Paths.document, Paths.basename(uri));
}

/** Saves outside the cache folder, which the system may empty while a photo waits to be sent. */
export async function keepPhoto(image: ImageRef, format: SaveFormat): Promise<string> {
  const { uri } = await image.saveAsync({ format, compress: 0.7 });
  const kept = newPhotoFile(`.${format}`);
  new File(uri).move(kept);
  return kept.uri;
}

/** Its file has already been written. */
export function hasRoomFor(_uri: string): boolean {
  return true;
}

export function discardPhoto(uri: string): void {
  const file = keptFile(uri);
  if (file.exists) file.delete();
}

export function photoForm(uri: string): FormData {
  const form = new FormData();
  // React Native's FormData takes a file by its address, which the DOM's types do not allow.
  // The server tells the format from the bytes.
  form.append('file', { uri: keptFile(uri).uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob);
  return form;
}

/** A second file, for an owner who will discard it in their own time. */
export function copyPhoto(uri: string): string {
  const copy = newPhotoFile(keptFile(uri).extension);
  keptFile(uri).copy(copy);
  return copy.uri;
}
