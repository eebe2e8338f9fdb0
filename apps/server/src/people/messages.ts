import type { Lang } from '@errand/core';
import { BLANK, MESSAGE_TEXTS } from '../ports/messageTexts';
import type { MessageContent } from '../ports/messageTexts';
import type { Channel } from '../ports/senders';
import type { Services } from '../services';

export interface Recipient {
  method: Channel;
  /** The phone number in E.164, or the e-mail address. */
  value: string;
  lang: Lang;
}

/** Words a message and hands it to the operator's SMS or mail. It waits on the network: call it in no transaction. */
export async function sendMessage(
  { senders, smsTexts }: Services,
  { method, value, lang }: Recipient,
  content: MessageContent,
  id?: string,
): Promise<void> {
  const [subject, standard] = MESSAGE_TEXTS[content.kind][lang];
  const text = (method === 'phone' && smsTexts?.[content.kind]?.[lang]) || standard;
  const fill = (wording: string): string =>
    wording.replace(BLANK, (_blank, name: keyof MessageContent) => content[name]);
  await senders[method]?.({ to: value, subject: fill(subject), text: fill(text), id });
}
