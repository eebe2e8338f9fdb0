import { getRandomBytes } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { createMMKV } from 'react-native-mmkv';

const KEY_NAME = 'errand.storage-key';
const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';
// A courier's locked phone must still read the token to publish positions.
const keychain = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

function installKey(): string {
  const saved = SecureStore.getItem(KEY_NAME, keychain);
  if (saved) return saved;
  const key = Array.from(getRandomBytes(32), (byte) => ALPHABET[byte % ALPHABET.length]).join('');
  SecureStore.setItem(KEY_NAME, key, keychain);
  return key;
}

export const storage = createMMKV({ id: 'errand', encryptionKey: installKey(), encryptionType: 'AES-256' });

/** Only a browser has other tabs that write to the same storage. */
export function onChangeInOtherTab(_name: string, _listener: () => void): void {}
