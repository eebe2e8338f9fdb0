import { router, useFocusEffect, useUnstableGlobalHref, type Href } from 'expo-router';
import { useCallback, type ReactNode } from 'react';

import { useSession, useSignedIn } from '@/stores/session';

const WELCOME = 'welcome';
const PUBLIC_ROUTES = /^(track\/|shop\/|\+not-found$)/;

function ToWelcome(): null {
  const href = useUnstableGlobalHref();
  useFocusEffect(
    useCallback(() => {
      // Whoever signs in after a sign-out starts from Home.
      const { ended, wantedPage = href } = useSession.getState();
      if (ended !== 'signed_out' && !href.startsWith(`/${WELCOME}`)) useSession.setState({ wantedPage });
      if (router.canDismiss()) router.dismissAll();
      else router.replace('/welcome');
    }, [href]),
  );
  return null;
}

function ToWantedPage(): null {
  useFocusEffect(
    useCallback(() => {
      router.replace((useSession.getState().wantedPage ?? '/') as Href);
      useSession.setState({ wantedPage: undefined });
    }, []),
  );
  return null;
}

/** Wraps every screen of the root stack, so a new route is private unless it is listed here. */
export function SignInGate({ route, children }: { route: string; children: ReactNode }): ReactNode {
  const signedIn = useSignedIn();
  if (route === WELCOME) return signedIn ? <ToWantedPage /> : children;
  return signedIn || PUBLIC_ROUTES.test(route) ? children : <ToWelcome />;
}
