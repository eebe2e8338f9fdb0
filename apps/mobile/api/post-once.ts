import { newId } from '@/lib/ids';
import { createUserStore } from '@/stores/user-store';

import { api } from './client';
import { isRefusal } from './errors';

/** The key of each write whose outcome is not known yet. */
const useUnanswered = createUserStore<{ keys: Record<string, string> }>({
  name: 'unanswered',
  version: 1,
  initial: { keys: {} },
});

function remember(write: string, key: string | undefined): void {
  const { [write]: _old, ...others } = useUnanswered.getState().keys;
  useUnanswered.setState({ keys: key ? { ...others, [write]: key } : others });
}

/**
 * Repeating a write whose reply was lost reuses its idempotency key, even after a restart.
 * The body is saved on the device, so never use this for a card. `occasion` tells equal bodies apart.
 */
export async function postOnce<Reply>(path: string, body: object, occasion = ''): Promise<Reply> {
  const write = JSON.stringify([path, body, occasion]);
  const idempotencyKey = useUnanswered.getState().keys[write] ?? newId();
  remember(write, idempotencyKey);
  try {
    const reply = await api.post<Reply>(path, body, { idempotencyKey });
    remember(write, undefined);
    return reply;
  } catch (error) {
    // A 401 comes before the key is looked at, so it says nothing of the first try.
    if (isRefusal(error) && error.status !== 401) remember(write, undefined);
    throw error;
  }
}
