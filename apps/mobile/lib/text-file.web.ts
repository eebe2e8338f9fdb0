import type { DocumentPickerAsset } from 'expo-document-picker';

export function readTextFile({ file }: DocumentPickerAsset): Promise<string> {
  return new Response(file).text();
}
