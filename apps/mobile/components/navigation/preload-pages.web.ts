import { router } from 'expo-router';
import { ctx as pages } from 'expo-router/_ctx';

import { useSession } from '@/stores/session';

const AFTER_FIRST_SCREEN_MS = 2000;
const WIZARD = '/order/new';

/** React holds a lazy page back for 300 ms the first time, even with its code at hand. This waits it out unseen. */
function warmWizard(): void {
  // An open wizard goes back by replacing its page, and would be given the prefetched one instead.
  if (useSession.getState().user?.role === 'customer' && location.pathname !== WIZARD)
    router.prefetch(WIZARD);
}

/** Pages load on demand. Fetching the rest once the first is up lets them open offline. The console needs a connection. */
export function preloadPages(): () => void {
  const timer = setTimeout(() => {
    const wanted = pages.keys().filter((page: string) => !page.startsWith('./operator/'));
    Promise.all(wanted.map((page: string) => pages(page))).then(warmWizard, () => undefined);
  }, AFTER_FIRST_SCREEN_MS);
  return () => clearTimeout(timer);
}
