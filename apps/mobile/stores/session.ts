import type { User } from '@errand/core';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { onChangeInOtherTab } from '@/lib/storage';
import { textStorage } from '@/lib/text-storage';

type Ending = 'signed_out' | 'expired';

interface SessionState {
  token: string | null;
  user: User | null;
  /** Why the last session ended, if one did since the app started. */
  ended: Ending | null;
  /** Where to go once signed in. */
  wantedPage?: string;
}

const STORE_NAME = 'session';

export const useSession = create<SessionState>()(
  persist((): SessionState => ({ token: null, user: null, ended: null }), {
    name: STORE_NAME,
    version: 1,
    storage: createJSONStorage(() => textStorage),
    partialize: ({ token, user }) => ({ token, user }),
  }),
);

onChangeInOtherTab(STORE_NAME, () => void useSession.persist.rehydrate());

export function startSession(token: string, user: User): void {
  useSession.setState({ token, user, ended: null });
}

/** Ignores a late answer about someone who has since signed out. */
export function updateSessionUser(user: User): void {
  if (useSession.getState().user?.id === user.id) useSession.setState({ user });
}

export function endSession(ended: Ending): void {
  useSession.setState({ token: null, user: null, ended });
}

export function onUserChange(listener: (previousId: string | undefined) => void): void {
  useSession.subscribe((now, before) => {
    if (now.user?.id !== before.user?.id) listener(before.user?.id);
  });
}

export function useUser(): User | null {
  return useSession((session) => session.user);
}

/** A first sign-in is complete once the account has a name. */
export function useSignedIn(): boolean {
  return useSession((session) => Boolean(session.user?.name));
}
