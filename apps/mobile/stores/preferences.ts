import { allowNotices } from '@/lib/notices';

import { createUserStore } from './user-store';

export const usePreferences = createUserStore({
  name: 'preferences',
  version: 1,
  initial: { notifications: true },
});

/** Resolves to false where they were switched on but the device's own settings forbid them. */
export async function setNotifications(notifications: boolean): Promise<boolean> {
  usePreferences.setState({ notifications });
  return !notifications || allowNotices();
}
