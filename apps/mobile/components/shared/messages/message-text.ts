import { QUICK_REPLY_WORDS, type Message } from '@errand/core';

import { currentLang } from '@/lib/i18n';

/** A quick reply is read in the reader's language of the moment. */
export function messageText({
  text = '',
  quickReply,
}: Partial<Pick<Message, 'text' | 'quickReply'>>): string {
  return quickReply ? QUICK_REPLY_WORDS[quickReply][currentLang()] : text;
}

export function messagesPath(orderId: string): `/messages/${string}` {
  return `/messages/${orderId}`;
}
