import { storage } from './storage';

export const QUERY_CACHE_KEY = 'queries';

/** MMKV in the shape that zustand and the query persister ask for. */
export const textStorage = {
  getItem: (key: string): string | null => storage.getString(key) ?? null,
  setItem: (key: string, value: string): void => storage.set(key, value),
  removeItem: (key: string): void => void storage.remove(key),
};
