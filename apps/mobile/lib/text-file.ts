import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

export function readTextFile({ uri }: DocumentPickerAsset): Promise<string> {
  return new File(uri).text();
}
