import { t } from '@lingui/core/macro';
import { getStringAsync, setStringAsync } from 'expo-clipboard';

import { toast } from './toast';

export async function copyText(text: string): Promise<void> {
  if (await setStringAsync(text)) toast.show(t`Copied. Paste it wherever you like.`);
  else toast.error(t`This could not be copied.`, { detail: text });
}

/** Empty if the person, or their browser, refuses. */
export function readClipboard(): Promise<string> {
  return getStringAsync().catch(() => '');
}
