import { ctx as pages } from 'expo-router/_ctx';

const AFTER_FIRST_SCREEN_MS = 2000;

/** Pages load on demand. Fetching the rest once the first is up lets them open offline. The console needs a connection. */
export function preloadPages(): () => void {
  const timer = setTimeout(
    () =>
      void Promise.allSettled(
        pages
          .keys()
          .filter((page: string) => !page.startsWith('./operator/'))
          .map((page: string) => pages(page)),
      ),
    AFTER_FIRST_SCREEN_MS,
  );
  return () => clearTimeout(timer);
}
