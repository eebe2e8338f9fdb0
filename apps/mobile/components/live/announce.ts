import type { UserEvent } from '@errand/core';
import { t } from '@lingui/core/macro';
import { focusManager } from '@tanstack/react-query';

import { knownMessages } from '@/api/messages';
import { fetchOrder, knownOrder } from '@/api/orders';
import { messagesPath } from '@/components/shared/messages/message-text';
import { claimAmongTabs } from '@/lib/claim';
import type { Notice } from '@/lib/notice';
import { clearNotices, showNotices } from '@/lib/notices';
import { toast } from '@/lib/toast';
import { noteArrival, useAnnounced } from '@/stores/announced';
import { storeLiveNews } from '@/stores/live';
import { usePreferences } from '@/stores/preferences';
import { onUserChange, useSession } from '@/stores/session';

import { arrivalNotice, eventNotices, isNearlyThere } from './notices';
import type { PushMessage } from './push-channel';
import { refreshAfter, refreshEverything } from './refresh';

export interface Pages {
  isShown: (path: string) => boolean;
  open: (path: string) => void;
}

let refreshed = Promise.resolve();

// Notices name people and amounts, which are not for whoever has the device next.
onUserChange((previousId) => {
  if (previousId) clearNotices();
});

async function claimed<Item>(items: Item[], nameOf: (item: Item) => string): Promise<Item[]> {
  const won = await Promise.all(items.map((item) => claimAmongTabs(nameOf(item))));
  return items.filter((_, index) => won[index]);
}

/** There is room for one toast, so it carries the freshest notice and counts the rest. */
function showToast(all: Notice[], pages: Pages): void {
  const notices = all.filter(({ echo, path }) => !echo || ![path, '/order/new'].some(pages.isShown));
  const freshest = notices.at(-1);
  if (!freshest) return;
  const { title, body, path } = freshest;
  const count = notices.length - 1;
  const detail = [body, count > 0 && t`+${count} more`].filter(Boolean).join(' · ');
  toast.show(title, {
    detail,
    news: true,
    onPress: pages.isShown(path) ? undefined : () => pages.open(path),
  });
}

/** Brings the app's data up to date with a message, then tells the user what is new to them. */
export async function receiveMessage(message: PushMessage, userId: string, pages: Pages): Promise<void> {
  storeLiveNews(message, message.events);
  if (message.gap) refreshEverything();
  const { arrivals } = useAnnounced.getState();
  const arriving = message.positions.filter((at) => isNearlyThere(at) && !arrivals.includes(at.orderId));
  for (const { orderId } of arriving) noteArrival(orderId);

  // Waiting for earlier messages too keeps a slow refresh from putting old news after new.
  refreshed = Promise.allSettled([refreshed, refreshAfter(message.events)]).then(() => undefined);
  const [events, positions] = await Promise.all([
    claimed(message.unseen, ({ seq }) => `event.${userId}.${seq}`),
    claimed(arriving, ({ orderId }) => `arrival.${orderId}`),
    refreshed,
    // Just after a start the order may not be known, and its door may have failed.
    Promise.allSettled(arriving.map(({ orderId }) => fetchOrder(orderId))),
  ]);

  const { user } = useSession.getState();
  if (user?.id !== userId || !usePreferences.getState().notifications) return;
  const reader = { user, now: Date.parse(message.now), orderOf: knownOrder, messagesOf: knownMessages };
  const isBeingRead = ({ kind, orderId = '' }: UserEvent): boolean =>
    kind === 'message' && focusManager.isFocused() && pages.isShown(messagesPath(orderId));
  const news = events.filter((event) => !isBeingRead(event));
  const notices = [
    ...eventNotices(news, reader),
    ...positions.flatMap((at) => arrivalNotice(at, reader) ?? []),
  ];
  if (notices.length === 0) return;
  const inApp = (): void => showToast(notices, pages);
  await showNotices(notices, inApp).catch(inApp);
}
