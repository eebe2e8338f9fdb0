import type { Lang, ProfilePatch, User } from '@errand/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { chooseLang } from '@/lib/i18n';
import { emptyOutbox } from '@/stores/outbox';
import { endSession, noteLeaving, updateSessionUser, useSession } from '@/stores/session';

import { api } from './client';
import { isRefusal } from './errors';
import { keys } from './keys';

async function remember(reply: Promise<User>): Promise<User> {
  const user = await reply;
  updateSessionUser(user);
  return user;
}

/** Keeps the session's user fresh. Screens read it with `useUser`. */
export function useMe(): UseQueryResult<User> {
  return useQuery({ queryKey: keys.me, queryFn: () => remember(api.get('/me')), meta: { persist: false } });
}

export function updateProfile(patch: ProfilePatch): Promise<User> {
  return remember(api.patch('/me', patch));
}

export function applyAsCourier(vehicle: string): Promise<User> {
  return remember(api.post('/me/courier-application', { vehicle }));
}

let choseSignedOut = false;

/** Whether a language was chosen on the way to signing in, which then outranks the account's. */
export function takeLangChoice(): boolean {
  const chose = choseSignedOut;
  choseSignedOut = false;
  return chose;
}

/** Every request names its language, so the account's copy can stay behind while offline. */
export function changeLanguage(lang: Lang): void {
  chooseLang(lang);
  if (useSession.getState().token) updateProfile({ lang }).catch(() => undefined);
  else choseSignedOut = true;
}

export async function deleteAccount(): Promise<void> {
  noteLeaving(true);
  await api.delete('/me').catch((error: unknown) => {
    // After a lost reply the account may be gone, which the next 401 will tell.
    if (isRefusal(error)) noteLeaving(false);
    throw error;
  });
  // The queue outlives a sign-out, but this user will not return to it.
  emptyOutbox();
  endSession('signed_out');
}
