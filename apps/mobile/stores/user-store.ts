import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

import { onChangeInOtherTab, storage } from '@/lib/storage';
import { QUERY_CACHE_KEY, textStorage } from '@/lib/text-storage';

import { onUserChange, useSession } from './session';

interface Options<State> {
  name: string;
  /** Plain JSON data. Write the store's actions as functions beside it. */
  initial: State;
  /** An expired session always keeps the data; signing out erases it unless this is set. */
  keepOnSignOut?: boolean;
  /** Removes what the data refers to, such as files, when signing out erases it. */
  onErase?: (state: State) => void;
}

/** A store past its first version must say how to read what earlier ones saved. */
type Migration<State> =
  | { version: 1; migrate?: undefined }
  | { version: number; migrate: (saved: unknown, version: number) => State };

/** When a browser's storage is full, the cache gives way: it can be loaded again, and what a user made cannot. */
function save(key: string, value: string): void {
  try {
    textStorage.setItem(key, value);
  } catch {
    textStorage.removeItem(QUERY_CACHE_KEY);
    textStorage.setItem(key, value);
  }
}

function userStorage(prefix: 'user' | 'kept'): StateStorage {
  const keyFor = (name: string): string => `${prefix}.${useSession.getState().user?.id}.${name}`;
  return {
    getItem: (name) => textStorage.getItem(keyFor(name)),
    setItem: (name, value) => {
      if (useSession.getState().user) save(keyFor(name), value);
    },
    removeItem: (name) => textStorage.removeItem(keyFor(name)),
  };
}

function hasSignedOut(): boolean {
  const { user, ended } = useSession.getState();
  return !user && ended === 'signed_out';
}

onUserChange((previousId) => {
  if (!hasSignedOut()) return;
  for (const key of storage.getAllKeys()) if (key.startsWith(`user.${previousId}.`)) storage.remove(key);
});

/** A store that is saved on every change, and always holds the signed-in user's own data. */
export function createUserStore<State extends object>({
  name,
  version,
  initial,
  migrate,
  keepOnSignOut,
  onErase,
}: Options<State> & Migration<State>): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist(() => initial, {
      name,
      version,
      migrate,
      storage: createJSONStorage(() => userStorage(keepOnSignOut ? 'kept' : 'user')),
      merge: (saved) => ({ ...initial, ...(saved as Partial<State> | undefined) }),
    }),
  );

  onUserChange(() => {
    if (hasSignedOut()) onErase?.(store.getState());
    void store.persist.rehydrate();
  });
  onChangeInOtherTab(name, () => void store.persist.rehydrate());
  return store;
}
