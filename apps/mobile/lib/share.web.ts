import { Share } from 'react-native';

import { copyText } from './clipboard';

export async function shareText(message: string): Promise<void> {
  try {
    await Share.share({ message });
  } catch (error) {
    // Many browsers have no share sheet. Closing one is not a failure.
    if (!(error instanceof DOMException && error.name === 'AbortError')) await copyText(message);
  }
}
