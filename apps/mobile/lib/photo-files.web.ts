import { SaveFormat, type ImageRef } from 'expo-image-manipulator';

/** A data URI holds the photo itself, so it lasts as long as whatever stores it. */
export async function keepPhoto(image: ImageRef): Promise<string> {
  const { base64 } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.6, base64: true });
  return `data:image/jpeg;base64,${base64}`;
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
