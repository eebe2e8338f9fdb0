import { idParamsSchema, linkRequestSchema, linkSchema, okSchema } from '@errand/core';
import { commit } from '../db/commit';
import { OK } from '../http/api';
import type { Api } from '../http/api';
import { found } from '../http/refusal';
import { actOnOrder } from '../orders/acting';
import { closeLinks, firstParcelId, openLink, receiverLinkOf } from '../orders/links';
import { requireParty } from '../orders/parties';
import { viewerOf } from '../orders/present';
import type { OrderRecord } from '../orders/record';
import { changeOrder, readOrder } from '../orders/store';
import { tell } from '../orders/telling';
import type { Services } from '../services';

function parcelAt(order: OrderRecord, stopId: string | undefined): string {
  return stopId ? found(order.stops.find(({ id }) => id === stopId)?.parcelId) : firstParcelId(order);
}

export function senderRoutes(api: Api, services: Services): void {
  const config = { access: 'user' } as const;
  const params = idParamsSchema;

  api.post(
    '/orders/:id/link',
    {
      config,
      schema: {
        summary: "A receiver's link, made if there is none",
        params,
        body: linkRequestSchema,
        response: { 200: linkSchema },
      },
    },
    async (request) => {
      const { caller, body } = request;
      await actOnOrder(services, request, async (change, order) => {
        requireParty(order, caller, 'customer');
        await openLink(change, order, parcelAt(order, body.stopId));
        if (order.gift) tell(change, order, order.courierId, { kind: 'changed' });
      });
      const order = await readOrder(services.db.read, request.params.id);
      const viewer = viewerOf(services, request);
      const { token } = found(receiverLinkOf(order, parcelAt(order, body.stopId), viewer.now));
      return { token, url: found(viewer.url(token)) };
    },
  );

  api.delete(
    '/orders/:id/link',
    {
      config,
      schema: {
        summary: "Revoke one drop-off's link, or without `stopId` all of them, with the code at the door",
        params,
        querystring: linkRequestSchema,
        response: { 200: okSchema },
      },
    },
    ({ caller, params, query }) =>
      commit(services, (change) =>
        changeOrder(change, params.id, (order) => {
          requireParty(order, caller, 'customer');
          const parcelId = query.stopId && parcelAt(order, query.stopId);
          closeLinks(order, (link) => !parcelId || link.parcelId === parcelId);
          if (order.gift) tell(change, order, order.courierId, { kind: 'changed' });
          return OK;
        }),
      ),
  );
}
