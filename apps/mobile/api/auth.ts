import {
  parsePhone,
  TIMINGS,
  type CodeRequest,
  type Config,
  type Session,
  type VerifyRequest,
} from '@errand/core';

import { chooseLang, currentLang } from '@/lib/i18n';
import { newId } from '@/lib/ids';
import { endSession, noteLeaving, startSession } from '@/stores/session';

import { api } from './client';
import { ApiError } from './errors';
import { keys } from './keys';
import { changeLanguage, takeLangChoice } from './me';
import { queryClient } from './query-client';

/** Gives the time of the code to enter. If one went out a moment ago, no other is sent, and `isNew` is false. */
export async function requestCode(contact: CodeRequest): Promise<{ sentAt: number; isNew: boolean }> {
  try {
    await api.post('/auth/code', contact);
    return { sentAt: Date.now(), isNew: true };
  } catch (error) {
    if (!(error instanceof ApiError) || error.code !== 'resend_too_soon') throw error;
    const waitMs = Number(error.details?.retryAfterS ?? 0) * 1000;
    return { sentAt: Date.now() + waitMs - TIMINGS.codeResendMs, isNew: false };
  }
}

/** Under the same key, a right code works again after its reply was lost. */
let signInKey: string | undefined;

export async function verifyCode(request: VerifyRequest): Promise<void> {
  const { token, user } = await api.post<Session>('/auth/verify', request, {
    idempotencyKey: (signInKey ??= newId()),
  });
  signInKey = undefined;
  // An account that has not been used yet, or that all of the demo's visitors share, has no language of its own.
  const isSample = queryClient
    .getQueryData<Config>(keys.config)
    ?.sampleAccounts?.some(({ phone }) => parsePhone(phone) === user.phone);
  const keepsDevices = takeLangChoice() || !user.name || isSample;
  if (!keepsDevices) chooseLang(user.lang);
  startSession(token, user);
  if (user.lang !== currentLang() && !isSample) changeLanguage(currentLang());
}

/** Signs this device out even when the server cannot be told; the token then lapses by itself. */
export async function signOut(): Promise<void> {
  noteLeaving(true);
  await api.post('/auth/sign-out', {}, { timeout: 4000 }).catch(() => undefined);
  endSession('signed_out');
}
