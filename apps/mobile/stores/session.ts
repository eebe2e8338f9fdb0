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
  /** When the user asked to sign out or to delete the account. Saved, for other tabs and for a restart. */
  leavingSince?: number;
  /** Where to go once signed in. */
  wantedPage?: string;
}

const STORE_NAME = 'session';
/** Longer than a request may take. */
const LEAVING_MS = 20_000;

export const useSession = create<SessionState>()(
  persist((): SessionState => ({ token: null, user: null, ended: null }), {
    name: STORE_NAME,
    version: 1,
    storage: createJSONStorage(() => textStorage),
    merge: (saved, state) => ({ ...state, leavingSince: undefined, ...(saved as Partial<SessionState>) }),
    partialize: ({ token, user, leavingSince }) => ({ token, user, leavingSince }),
  }),
);

onChangeInOtherTab(STORE_NAME, () => void useSession.persist.rehydrate());

export function startSession(token: string, user: User): void {
  useSession.setState({ token, user, ended: null, leavingSince: undefined });
}

/** Ignores a late answer about someone who has since signed out. */
export function updateSessionUser(user: User): void {
  if (useSession.getState().user?.id === user.id) useSession.setState({ user });
}

export function endSession(ended: Ending): void {
  useSession.setState({ token: null, user: null, ended, leavingSince: undefined });
}

export function noteLeaving(leaving: boolean): void {
  useSession.setState({ leavingSince: leaving ? Date.now() : undefined });
}

/** A user who is leaving revoked the token themselves. Their request ends the session, unless it was cut short. */
export function noteTokenRefused(): void {
  const { leavingSince } = useSession.getState();
  if (leavingSince === undefined) endSession('expired');
  else if (Date.now() - leavingSince > LEAVING_MS) endSession('signed_out');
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
