import { createMMKV } from 'react-native-mmkv';

// A browser has no keychain, and MMKV refuses an encryption key there.
export const storage = createMMKV({ id: 'errand' });

export function onChangeInOtherTab(name: string, listener: () => void): void {
  window.addEventListener('storage', ({ key }) => {
    if (key?.endsWith(name)) listener();
  });
}
