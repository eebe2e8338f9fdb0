import { dismissBrowser, openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { absoluteUrl } from './server';

let shown = false;

/** The bank's or the gateway's page, over the app. */
export function openBankPage(url: string): void {
  shown = true;
  // On iOS this settles when the page closes.
  void openBrowserAsync(absoluteUrl(url))
    .catch(() => undefined)
    .finally(() => (shown = false));
}

/** Only iOS lets an app close it. Elsewhere the page itself says to go back. */
export function closeBankPage(): void {
  if (shown && Platform.OS === 'ios') void dismissBrowser();
  shown = false;
}
