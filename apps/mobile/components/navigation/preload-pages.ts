/** A phone's bundle already holds every page. */
export function preloadPages(): void {}
