import type { CodeRequest, Session, VerifyRequest } from '@errand/core';

import { endSession, noteLeaving, startSession } from '@/stores/session';

import { api } from './client';

export async function requestCode(contact: CodeRequest): Promise<void> {
  await api.post('/auth/code', contact);
}

export async function verifyCode(request: VerifyRequest): Promise<void> {
  const { token, user } = await api.post<Session>('/auth/verify', request);
  startSession(token, user);
}

/** Signs this device out even when the server cannot be told; the token then lapses by itself. */
export async function signOut(): Promise<void> {
  noteLeaving(true);
  await api.post('/auth/sign-out', {}, { timeout: 4000 }).catch(() => undefined);
  endSession('signed_out');
}
