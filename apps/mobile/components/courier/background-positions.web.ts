// A browser gives no positions to a page that is not open.
export async function startBackgroundPositions(): Promise<void> {}
export async function stopBackgroundPositions(): Promise<void> {}
