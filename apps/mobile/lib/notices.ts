import { t } from '@lingui/core/macro';
import * as Notifications from 'expo-notifications';
import { AppState } from 'react-native';

import type { Notice } from './notice';
import { storage } from './storage';

const ANDROID_CHANNEL = 'orders';
const ASKED_KEY = 'notices-asked';

// Without a handler, nothing is shown while the app is open.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android asks only once a channel exists. Elsewhere this does nothing. */
async function openChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL, {
    name: t`Orders and wallet`,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** For the user's own switch: asks for permission whenever the device will. */
export async function allowNotices(): Promise<boolean> {
  await openChannel();
  storage.set(ASKED_KEY, true);
  return (await Notifications.requestPermissionsAsync()).granted;
}

/**
 * Asks once for each install, and only in front. Android would prompt again after a no, and reports
 * "denied" before it has ever asked, so its answer cannot tell the two apart.
 */
export async function offerNotices(): Promise<boolean> {
  await openChannel();
  if ((await Notifications.getPermissionsAsync()).granted) return true;
  return !storage.contains(ASKED_KEY) && AppState.currentState !== 'background' && allowNotices();
}

/**
 * `inApp` shows the same news as a toast, for when the device will not. Permission is asked with the first
 * notice, when the reason for it is plain.
 */
export async function showNotices(notices: Notice[], inApp: () => void): Promise<void> {
  if (!(await offerNotices())) return inApp();
  for (const { topic, title, body, path } of notices) {
    await Notifications.scheduleNotificationAsync({
      identifier: topic,
      content: { title, body, data: { path } },
      trigger: { channelId: ANDROID_CHANNEL },
    });
  }
}

/** Also reports the tap that started the app. */
export function onNoticeTap(open: (path: string) => void): () => void {
  function follow(response: Notifications.NotificationResponse | null): void {
    const path = response?.notification.request.content.data?.path;
    if (typeof path !== 'string') return;
    Notifications.clearLastNotificationResponse();
    open(path);
  }
  follow(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(follow);
  return () => subscription.remove();
}

export function clearNotices(): void {
  Notifications.clearLastNotificationResponse();
  Notifications.dismissAllNotificationsAsync().catch(() => undefined);
}
