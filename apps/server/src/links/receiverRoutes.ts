import {
  idField,
  idParamsSchema,
  linkSchema,
  okSchema,
  receiverViewSchema,
  thanksRequestSchema,
} from '@errand/core';
import * as z from 'zod';
import { commit } from '../db/commit';
import { OK } from '../http/api';
import type { Api } from '../http/api';
import { Refusal } from '../http/refusal';
import { randomToken } from '../secrets';
import type { Services } from '../services';
import { actOnOrder } from '../orders/acting';
import { requireParty, tell } from '../orders/parties';
import { linkUrl } from '../orders/present';
import { orderByLink, receiverView } from '../orders/receiverView';
import { changeOrder } from '../orders/store';

export function linkRoutes(api: Api, services: Services): void {
  const tokenParams = z.object({ token: idField });

  api.post(
    '/orders/:id/link',
    {
      config: { access: 'user' },
      schema: {
        summary: "The receiver's link, made if there is none",
        params: idParamsSchema,
        response: { 200: linkSchema },
      },
    },
    async (request) => {
      const token = await actOnOrder(services, request, (_change, order) => {
        requireParty(order, request.caller, 'customer');
        return (order.internal.linkToken ??= randomToken());
      });
      return { token, url: linkUrl(services, request, token) };
    },
  );

  api.delete(
    '/orders/:id/link',
    {
      config: { access: 'user' },
      schema: { summary: "Revoke the receiver's link", params: idParamsSchema, response: { 200: okSchema } },
    },
    ({ caller, params }) =>
      commit(services, (change) =>
        changeOrder(change, params.id, (order) => {
          requireParty(order, caller, 'customer');
          order.internal.linkToken = undefined;
          return OK;
        }),
      ),
  );

  api.get(
    '/track/:token',
    {
      config: { access: 'public' },
      schema: {
        summary: 'What the receiver may see',
        params: tokenParams,
        response: { 200: receiverViewSchema },
      },
    },
    async ({ params }) => receiverView(services, await orderByLink(services, params.token)),
  );

  api.post(
    '/track/:token/thanks',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Thank the sender of a delivered gift, once',
        params: tokenParams,
        body: thanksRequestSchema,
        response: { 200: okSchema },
      },
    },
    async ({ params, body }) => {
      const { id } = await orderByLink(services, params.token);
      return commit(services, (change) =>
        changeOrder(change, id, (order) => {
          if (order.type !== 'gift' || order.status !== 'delivered')
            throw new Refusal('wrong_status', { status: order.status });
          // The receiver has no account to keep a key under, so the same words again count as a retry.
          if (order.thanks === body.text) return OK;
          if (order.thanks !== undefined) throw new Refusal('already_done');
          order.thanks = body.text;
          tell(change, order, order.customerId, { kind: 'thanks' });
          return OK;
        }),
      );
    },
  );
}
