import { t } from '@lingui/core/macro';
import * as Notifications from 'expo-notifications';

import type { Notice } from './notice';

const ANDROID_CHANNEL = 'orders';

// Without a handler, nothing is shown while the app is open.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Asks for permission, unless the user has already answered. */
export async function allowNotices(): Promise<boolean> {
  // Android asks only once a channel exists. Elsewhere this does nothing.
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL, {
    name: t`Orders and wallet`,
    importance: Notifications.AndroidImportance.HIGH,
  });
  return (await Notifications.requestPermissionsAsync()).granted;
}

/**
 * `inApp` shows the same news as a toast, for when the device will not. Permission is asked with the first
 * notice, when the reason for it is plain.
 */
export async function showNotices(notices: Notice[], inApp: () => void): Promise<void> {
  if (!(await allowNotices())) return inApp();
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
