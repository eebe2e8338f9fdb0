import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

import { onChangeInOtherTab, storage } from '@/lib/storage';
import { textStorage } from '@/lib/text-storage';

import { onUserChange, useSession } from './session';

interface Options<State> {
  name: string;
  version: number;
  /** Plain JSON data. Write the store's actions as functions beside it. */
  initial: State;
  /** Without it, what another version saved is dropped. */
  migrate?: (saved: unknown, version: number) => State;
  /** An expired session always keeps the data; signing out erases it unless this is set. */
  keepOnSignOut?: boolean;
}

function userStorage(prefix: 'user' | 'kept'): StateStorage {
  const keyFor = (name: string): string => `${prefix}.${useSession.getState().user?.id}.${name}`;
  return {
    getItem: (name) => textStorage.getItem(keyFor(name)),
    setItem: (name, value) => {
      if (useSession.getState().user) textStorage.setItem(keyFor(name), value);
    },
    removeItem: (name) => textStorage.removeItem(keyFor(name)),
  };
}

onUserChange((previousId) => {
  if (useSession.getState().ended !== 'signed_out') return;
  for (const key of storage.getAllKeys()) if (key.startsWith(`user.${previousId}.`)) storage.remove(key);
});

/** A store that is saved on every change, and always holds the signed-in user's own data. */
export function createUserStore<State extends object>({
  name,
  version,
  initial,
  migrate = () => initial,
  keepOnSignOut,
}: Options<State>): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist(() => initial, {
      name,
      version,
      migrate,
      storage: createJSONStorage(() => userStorage(keepOnSignOut ? 'kept' : 'user')),
      merge: (saved) => ({ ...initial, ...(saved as Partial<State> | undefined) }),
    }),
  );

  onUserChange(() => void store.persist.rehydrate());
  onChangeInOtherTab(name, () => void store.persist.rehydrate());
  return store;
}
