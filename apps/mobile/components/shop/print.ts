import { Linking } from 'react-native';

import { absoluteUrl } from '@/lib/server';

/** The browser does the printing, so a phone opens the same page there. */
export function printPage(path: string): void {
  void Linking.openURL(absoluteUrl(path));
}
