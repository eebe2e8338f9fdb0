import { api } from '@/api/client';
import { ApiError } from '@/api/errors';
import { endSession, startSession, useSession } from '@/stores/session';

import { standIn } from './app';

const realPost = api.post;
let customers = 0;

export async function signIn(phone: string) {
  const account = await standIn.api.signIn(phone);
  startSession(account.token, account.user);
  return account;
}

export function newCustomer() {
  return signIn(`09129000${String(++customers).padStart(2, '0')}`);
}

/** Forgets what is in memory, and reads the user's stores from storage again. */
export function restart(): void {
  const { token, user } = useSession.getState();
  endSession('expired');
  startSession(token!, user!);
}

/** The server does the work, and the app never hears of it. */
export function loseNextReplyFrom(lostPath: string): void {
  const post = jest.spyOn(api, 'post').mockImplementation(async (path, ...rest) => {
    const reply = await realPost(path, ...rest);
    if (path !== lostPath) return reply;
    post.mockRestore();
    throw new ApiError(undefined, undefined);
  });
}
