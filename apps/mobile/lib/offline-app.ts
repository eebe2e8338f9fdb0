/** A phone has the app installed. Only a browser must be told to keep it. */
export function keepAppOffline(): void {}
