import { eventsReplySchema, TIMINGS, type EventsQuery, type EventsReply } from '@errand/core';

import { api } from './client';

// Events of a kind that a newer server added must not stop the ones this app knows.
const envelopeSchema = eventsReplySchema.omit({ items: true });

/** Rejects what is not a reply at all, such as a Wi-Fi sign-in page. */
export async function fetchEvents(params: EventsQuery, signal: AbortSignal): Promise<EventsReply> {
  const reply = await api.get<EventsReply>('/events', { params, signal, timeout: 2 * TIMINGS.pollWaitMs });
  return { ...envelopeSchema.parse(reply), items: reply.items };
}
