import { eventsQuerySchema, eventsReplySchema } from '@errand/core';
import type { Api } from '../http/api';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { pollEvents } from './poll';

const HELD_POLLS = { perUser: 20, perProcess: 20_000 };

export function eventRoutes(api: Api, services: Services): void {
  const heldByUser = new Map<string, number>();
  let held = 0;

  function count(userId: string, step: 1 | -1): void {
    const polls = (heldByUser.get(userId) ?? 0) + step;
    if (polls === 0) heldByUser.delete(userId);
    else heldByUser.set(userId, polls);
    held += step;
  }

  api.get(
    '/events',
    {
      config: { access: 'user' },
      schema: {
        summary: "The caller's events and their couriers' positions",
        querystring: eventsQuerySchema,
        response: { 200: eventsReplySchema },
      },
    },
    async ({ caller, query }) => {
      if (query.wait === 0) return pollEvents(services, caller, query);
      if (held >= HELD_POLLS.perProcess || (heldByUser.get(caller.id) ?? 0) >= HELD_POLLS.perUser) {
        throw new Refusal('rate_limited');
      }
      count(caller.id, 1);
      return pollEvents(services, caller, query).finally(() => count(caller.id, -1));
    },
  );
}
