import type { Notice } from './notice';

let openPage: ((path: string) => void) | undefined;
const shownByTopic = new Map<string, Notification>();

/** Asks for permission, unless the user has already answered. Toasts need none, so the answer is always yes. */
export async function allowNotices(): Promise<boolean> {
  if ('Notification' in window) await Notification.requestPermission();
  return true;
}

/** A browser remembers the answer by itself. */
export const offerNotices = (): Promise<boolean> => allowNotices();

/** `inApp` is the same news as a toast. The browser's own notification is for a window that is not in front. */
export async function showNotices(notices: Notice[], inApp: () => void): Promise<void> {
  inApp();
  if (document.hasFocus() || !('Notification' in window) || Notification.permission !== 'granted') return;
  for (const { topic, title, body, path } of notices) {
    const shown = new Notification(title, { body, tag: topic });
    shownByTopic.set(topic, shown);
    shown.onclick = () => {
      window.focus();
      shown.close();
      openPage?.(path);
    };
  }
}

export function onNoticeTap(open: (path: string) => void): () => void {
  openPage = open;
  return () => (openPage = undefined);
}

export function clearNotices(): void {
  for (const shown of shownByTopic.values()) shown.close();
  shownByTopic.clear();
}
