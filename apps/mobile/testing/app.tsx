import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { Platform } from 'react-native';

import { storage } from '@/lib/storage';
import { startSession } from '@/stores/session';

import type { Account } from '../../../e2e/support/api';
import type { StandIn } from '../../../e2e/support/stand-in';

export { PHONES, PLACES, RECEIVER } from '../../../e2e/support/api';
export { balanceOf, ordersOf, signInBoth } from '../../../e2e/support/customers';
export { rideTo } from '../../../e2e/support/rides';

/** This test file's own server. */
export const standIn: StandIn = globalThis.standIn;

/** Renders the whole app, with its real routes, against the stand-in. */
export function openApp({ as, path = '/' }: { as?: Account; path?: string } = {}): void {
  if (as) startSession(as.token, as.user);
  render(<ExpoRoot context={getMockContext(`${__dirname}/../app`)} location={path} />);
}

/** Waits for the control to be there and enabled. */
export async function tap(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(await waitFor(() => screen.getByRole(role, { name, disabled: false })));
}

export async function type(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function openTab(name: string): Promise<void> {
  await tap(name, Platform.OS === 'ios' ? 'button' : 'tab');
}

/** Every key and value in the device's storage, as one text. */
export function storedText(): string {
  return JSON.stringify(storage.getAllKeys().map((key) => [key, storage.getString(key)]));
}
