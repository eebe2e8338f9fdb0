import { chromium, type Browser } from 'playwright-core';

import { chromiumPath } from './paths';

let launched: Promise<Browser> | undefined;

/** The journeys of one file share a browser. Each person has a context of their own in it. */
export function sharedBrowser(): Promise<Browser> {
  // Without a graphics card, Chromium would spend most of its time emulating one.
  return (launched ??= chromium.launch({ executablePath: chromiumPath(), args: ['--disable-gpu'] }));
}

export async function closeBrowser(): Promise<void> {
  const browser = await launched;
  launched = undefined;
  await browser?.close();
}
