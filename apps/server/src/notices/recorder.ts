import type { Message, Sender, Senders } from '../ports/senders';

const MOST_KEPT = 10_000;

/** Senders that send nothing, and keep the latest messages, oldest first. */
export function recordMessages(): { senders: Senders; messages: Message[] } {
  const messages: Message[] = [];
  const record: Sender = async (message) => {
    if (messages.push(message) > MOST_KEPT) messages.shift();
  };
  return { senders: { phone: record, email: record }, messages };
}
