/** Browsers offer service workers only on https and localhost. Elsewhere the app needs a connection to load. */
export function keepAppOffline(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  navigator.serviceWorker.register('/service-worker.js').catch(() => undefined);
}
