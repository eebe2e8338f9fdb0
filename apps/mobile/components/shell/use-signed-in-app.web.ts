import { useEffect } from 'react';
import { create } from 'zustand';

import { useSession } from '@/stores/session';

import type { SignedInApp } from './use-signed-in-app';

const RETRY_MS = 2000;

// Not React's `lazy`, which holds a page back for 300 ms and never tries again.
const useFetched = create<{ app?: SignedInApp; failed?: boolean }>(() => ({}));
let started = false;

function fetchApp(): void {
  started = true;
  import('./signed-in-app').then(
    (app) => useFetched.setState({ app, failed: false }),
    () => {
      useFetched.setState({ failed: true });
      setTimeout(fetchApp, RETRY_MS);
    },
  );
}

// Someone who is signed in need not wait for the first render to ask for it.
if (useSession.getState().token) fetchApp();

export function useSignedInApp(): { app?: SignedInApp; failed?: boolean } {
  useEffect(() => {
    if (!started) fetchApp();
  }, []);
  return useFetched();
}
