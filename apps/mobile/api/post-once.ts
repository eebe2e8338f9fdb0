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

/** Repeating a named write whose reply was lost reuses its idempotency key, even after a restart. */
async function withSavedKey<Reply>(
  write: string,
  send: (idempotencyKey: string) => Promise<Reply>,
): Promise<Reply> {
  const idempotencyKey = useUnanswered.getState().keys[write] ?? newId();
  remember(write, idempotencyKey);
  try {
    const reply = await send(idempotencyKey);
    remember(write, undefined);
    return reply;
  } catch (error) {
    // A 401 comes before the key is looked at, so it says nothing of the first try.
    if (isRefusal(error) && error.status !== 401) remember(write, undefined);
    throw error;
  }
}

/** Names the write by its body, which is saved on the device: never use it for a card. `occasion` tells equal bodies apart. */
export function postOnce<Reply>(path: string, body: object, occasion = ''): Promise<Reply> {
  return withSavedKey(JSON.stringify([path, body, occasion]), (idempotencyKey) =>
    api.post<Reply>(path, body, { idempotencyKey }),
  );
}
