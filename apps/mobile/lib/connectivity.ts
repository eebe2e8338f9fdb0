import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState, Platform } from 'react-native';

import { absoluteUrl } from './server';

// The default check calls a Google host. What matters is whether our own server answers.
NetInfo.configure({
  reachabilityUrl: absoluteUrl('/api/health'),
  reachabilityTest: async (response) => response.ok,
  reachabilityShortTimeout: 3000,
  useNativeReachability: false,
});

function follow({ isConnected, isInternetReachable }: NetInfoState): void {
  if (isConnected === false) onlineManager.setOnline(false);
  else if (isInternetReachable !== null) onlineManager.setOnline(isInternetReachable);
}

NetInfo.addEventListener(follow);

if (Platform.OS !== 'web') {
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
}

/** Requests are always tried, so their outcome corrects netinfo when it is wrong. */
export function noteServerAnswered(answered: boolean): void {
  if (answered === isOnline()) return;
  if (answered) onlineManager.setOnline(true);
  else void NetInfo.refresh().then(follow);
}

export function isOnline(): boolean {
  return onlineManager.isOnline();
}

export function onOnlineChange(listener: (online: boolean) => void): () => void {
  return onlineManager.subscribe(listener);
}

export function useOnline(): boolean {
  return useSyncExternalStore(onOnlineChange, isOnline);
}
