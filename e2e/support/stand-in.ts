import { Api } from './api';

export interface StandIn {
  url: string;
  /** Signed out. `api.signIn(phone)` gives an account with a client of its own. */
  api: Api;
  advanceClock: (ms: number) => Promise<unknown>;
}

export function standInAt(url: string, projectRoot: string): StandIn {
  const api = new Api(url, projectRoot);
  return { url, api, advanceClock: (advanceMs) => api.post('/test/clock', { advanceMs }) };
}
