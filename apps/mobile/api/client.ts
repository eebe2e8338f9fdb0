import { create, isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';

import { noteServerAnswered } from '@/lib/connectivity';
import { currentLang } from '@/lib/i18n';
import { newId } from '@/lib/ids';
import { nextTask } from '@/lib/next-task';
import { absoluteUrl } from '@/lib/server';
import { noteTokenRefused, useSession } from '@/stores/session';

import { ApiError } from './errors';

interface Options extends Pick<AxiosRequestConfig, 'params' | 'signal' | 'timeout'> {
  /** Give the saved key when repeating a write. Otherwise each write gets a new one. */
  idempotencyKey?: string;
}

const POSITIONS_PATH = '/couriers/location';

// There are no cookies, and looking for one blocks the page on each call.
const http = create({ baseURL: absoluteUrl('/api'), timeout: 15_000, withXSRFToken: false });

async function send<Reply>(
  method: string,
  url: string,
  data: unknown,
  { idempotencyKey, ...options }: Options = {},
): Promise<Reply> {
  const { token, user } = useSession.getState();
  // A reply for someone who has left counts as lost, so that it never reaches the next user's data.
  const hasLeft = (): boolean => user !== null && user.id !== useSession.getState().user?.id;
  const needsKey = method !== 'GET' && url !== POSITIONS_PATH;
  const headers = {
    'Accept-Language': currentLang(),
    ...(token && { Authorization: `Bearer ${token}` }),
    ...(needsKey && { 'Idempotency-Key': idempotencyKey ?? newId() }),
  };

  await nextTask();
  try {
    const response = await http.request<Reply>({ ...options, method, url, data, headers });
    noteServerAnswered(true);
    if (hasLeft()) throw new ApiError(undefined, undefined);
    return response.status === 204 ? (null as Reply) : response.data;
  } catch (error) {
    if (isCancel(error) || !isAxiosError(error)) throw error;
    const { response } = error;
    noteServerAnswered(response !== undefined);
    if (hasLeft()) throw new ApiError(undefined, undefined);
    // A late 401 for an older token must not end the session that replaced it.
    if (response?.status === 401 && token && token === useSession.getState().token) noteTokenRefused();
    throw new ApiError(response?.status, response?.data);
  }
}

/** Paths are under `/api`. A call gives the reply's body (null for a 204) or throws an ApiError. */
export const api = {
  get: <Reply>(path: string, options?: Options): Promise<Reply> => send('GET', path, undefined, options),
  post: <Reply>(path: string, body: unknown = {}, options?: Options): Promise<Reply> =>
    send('POST', path, body, options),
  patch: <Reply>(path: string, body: unknown, options?: Options): Promise<Reply> =>
    send('PATCH', path, body, options),
  delete: <Reply>(path: string, options?: Options): Promise<Reply> =>
    send('DELETE', path, undefined, options),
};
