import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Through the share sheet, which saves to the photos or sends to a bank's app, and needs no permission. */
export async function savePicture(name: string, pngBase64: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(pngBase64, { encoding: 'base64' });
  await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
}
