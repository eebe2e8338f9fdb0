import { router, usePathname, type Href } from 'expo-router';
import { useEffect, useRef } from 'react';

import { onNoticeTap } from '@/lib/notices';
import { useUser } from '@/stores/session';

import { receiveMessage, type Pages } from './announce';
import { PollChannel } from './poll-channel';
import type { PushChannel } from './push-channel';

/** Keeps the signed-in user's data live, and turns their events into notifications. */
export function usePush(): void {
  const userId = useUser()?.id;
  const pathname = usePathname();
  const shownPath = useRef(pathname);
  useEffect(() => {
    shownPath.current = pathname;
  }, [pathname]);

  useEffect(() => {
    if (!userId) return;
    const pages: Pages = {
      isShown: (path) => path === shownPath.current,
      open: (path) => {
        if (path !== shownPath.current) router.push(path as Href);
      },
    };
    const channel: PushChannel = new PollChannel(userId);
    void channel.register();
    const stops = [
      channel.onMessage((message) => void receiveMessage(message, userId, pages)),
      onNoticeTap(pages.open),
    ];
    return () => stops.forEach((stop) => stop());
  }, [userId]);
}
