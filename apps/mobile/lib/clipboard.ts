import { t } from '@lingui/core/macro';
import { setStringAsync } from 'expo-clipboard';

import { toast } from './toast';

export async function copyText(text: string): Promise<void> {
  if (await setStringAsync(text)) toast.show(t`Copied. Paste it wherever you like.`);
  else toast.error(t`This could not be copied.`, { detail: text });
}
