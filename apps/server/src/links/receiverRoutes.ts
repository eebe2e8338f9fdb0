import {
  addressRequestSchema,
  idField,
  okSchema,
  parcelSituation,
  receiverSlotsRequestSchema,
  receiverViewSchema,
  slotsSchema,
  thanksRequestSchema,
  trackQuerySchema,
} from '@errand/core';
import * as z from 'zod';
import type { Change } from '../db/commit';
import { isoTime } from '../db/values';
import { OK } from '../http/api';
import type { Api } from '../http/api';
import { Refusal } from '../http/refusal';
import { workAhead } from '../orders/riding';
import { tell } from '../orders/telling';
import { slotsFor } from '../orders/timing';
import { randomToken } from '../secrets';
import type { Services } from '../services';
import { declineGift, findWay, giveAddress } from './address';
import { changeByLink, followLink, showToReceiver, visitorIdOf } from './visits';
import type { Linked } from './visits';

function thank(change: Change, { order, link }: Linked, text: string): void {
  if (!order.gift || parcelSituation(order, link.parcelId) !== 'delivered')
    throw new Refusal('wrong_status', { status: order.status });
  const said = order.thanks.find(({ token }) => token === link.token);
  // The receiver has no account to keep a key under, so the same words again count as a retry.
  if (said?.text === text) return;
  if (said) throw new Refusal('already_done');
  order.thanks.push({ token: link.token, text, at: isoTime(change.now) });
  tell(change, order, order.customerId, { kind: 'thanks' });
}

export function receiverRoutes(api: Api, services: Services): void {
  const config = { access: 'public' } as const;
  const params = z.object({ token: idField });
  const response = { 200: receiverViewSchema };

  api.get(
    '/track/:token',
    {
      config,
      schema: { summary: 'What the receiver may see', params, querystring: trackQuerySchema, response },
    },
    (request) => showToReceiver(services, request, request.params.token, request.query.deviceKey),
  );

  api.post(
    '/track/:token/thanks',
    {
      config,
      schema: {
        summary: 'Thank the sender of a delivered gift, once',
        params,
        body: thanksRequestSchema,
        response: { 200: okSchema },
      },
    },
    async (request) => {
      const visitorId = await visitorIdOf(services, request);
      await changeByLink(services, request.params.token, (change, linked) => {
        if (visitorId && [linked.order.customerId, linked.order.courierId].includes(visitorId))
          throw new Refusal('forbidden');
        thank(change, linked, request.body.text);
      });
      return OK;
    },
  );

  api.post(
    '/track/:token/slots',
    {
      config,
      schema: {
        summary: 'The windows in which a gift can reach a place',
        params,
        body: receiverSlotsRequestSchema,
        response: { 200: slotsSchema },
      },
    },
    async ({ params, body }) => {
      const { trip } = await findWay(services, await followLink(services, params.token), body.stop);
      return slotsFor(trip, services.clock.now());
    },
  );

  api.post(
    '/track/:token/address',
    {
      config,
      schema: {
        summary: 'Say where and when to bring a gift, once',
        params,
        body: addressRequestSchema,
        response,
      },
    },
    async (request) => {
      const { token } = request.params;
      const { deviceKey = randomToken(), stop } = request.body;
      const way = await workAhead(findWay(services, await followLink(services, token), stop));
      await changeByLink(services, token, (change, linked) =>
        giveAddress(change, linked, { ...request.body, deviceKey }, way),
      );
      return { ...(await showToReceiver(services, request, token, deviceKey)), deviceKey };
    },
  );

  api.post(
    '/track/:token/decline',
    { config, schema: { summary: 'Decline a gift that waits for an address', params, response } },
    async (request) => {
      await changeByLink(services, request.params.token, declineGift);
      return showToReceiver(services, request, request.params.token);
    },
  );
}
