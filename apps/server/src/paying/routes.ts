import {
  chargeSchema,
  idParamsSchema,
  okSchema,
  pageQuerySchema,
  pageSchema,
  paymentRecallSchema,
  paymentRequestSchema,
  paymentResultSchema,
  savedCardSchema,
  topUpRequestSchema,
  walletQuerySchema,
  walletSchema,
} from '@errand/core';
import type { Charge } from '@errand/core';
import { newestFirst } from '../db/paging';
import { commit } from '../db/commit';
import { OK } from '../http/api';
import type { Api } from '../http/api';
import { closeKey } from '../http/once';
import { found } from '../http/refusal';
import { readWallet } from '../ledger/wallet';
import type { Services } from '../services';
import { ownCharge, presentCharge } from './charges';
import { readFullWallet } from './history';
import { cancelPayment, payOrder, topUp } from './paying';

export function paymentRoutes(api: Api, services: Services): void {
  const { read } = services.db;
  const config = { access: 'user' } as const;
  const paying = { ...config, rateLimit: { max: 120 } };
  const response = { 200: paymentResultSchema };

  api.post(
    '/payments',
    {
      config: paying,
      schema: { summary: 'Pay a draft or an amount due', body: paymentRequestSchema, response },
    },
    (request) => payOrder(services, request, request.body),
  );

  api.get(
    '/payments/:id',
    {
      config,
      schema: {
        summary: 'How a card charge or a transfer stands',
        params: idParamsSchema,
        response: { 200: chargeSchema },
      },
    },
    async ({ caller, params }) => presentCharge(await ownCharge(read, caller.id, params.id)),
  );

  api.post(
    '/payments/recall',
    {
      config: paying,
      schema: {
        summary: 'What became of a payment whose reply was lost. One that has not arrived never will',
        body: paymentRecallSchema,
        response: { 200: chargeSchema },
      },
    },
    async ({ caller, body }): Promise<Charge> => {
      const route = api.prefix + (body.topUp ? '/wallet/topup' : '/payments');
      const sent = await commit(services, (change) =>
        closeKey<string | undefined>(change, caller.id, route, body.key),
      );
      if (!sent) return { status: 'failed', error: 'payment_failed' };
      return sent.result ? presentCharge(await ownCharge(read, caller.id, sent.result)) : { status: 'done' };
    },
  );

  api.post(
    '/payments/:id/cancel',
    {
      config: paying,
      schema: {
        summary: 'Give up a pending payment',
        params: idParamsSchema,
        response: { 200: chargeSchema },
      },
    },
    ({ caller, params }) => cancelPayment(services, caller.id, params.id),
  );

  api.get(
    '/wallet',
    {
      config,
      schema: {
        summary: 'Balance and transactions',
        querystring: walletQuerySchema,
        response: { 200: walletSchema },
      },
    },
    ({ caller, query }) =>
      query.full ? readFullWallet(services, caller.id, query) : readWallet(read, caller.id, query),
  );

  api.post(
    '/wallet/topup',
    {
      config: paying,
      schema: { summary: 'Top up by card or by transfer', body: topUpRequestSchema, response },
    },
    (request) => topUp(services, request, request.body),
  );

  api.get(
    '/me/cards',
    {
      config,
      schema: {
        summary: 'Saved cards',
        querystring: pageQuerySchema,
        response: { 200: pageSchema(savedCardSchema) },
      },
    },
    ({ caller, query }) =>
      newestFirst(
        read.selectFrom('savedCards').select(['id', 'brand', 'last4']).where('userId', '=', caller.id),
        query,
        (card) => card,
      ),
  );

  api.delete(
    '/me/cards/:id',
    {
      config,
      schema: { summary: 'Remove a saved card', params: idParamsSchema, response: { 200: okSchema } },
    },
    ({ caller, params }) =>
      commit(services, async ({ sql }) => {
        const removal = sql
          .deleteFrom('savedCards')
          .where('id', '=', params.id)
          .where('userId', '=', caller.id);
        found(await removal.returning('id').executeTakeFirst());
        return OK;
      }),
  );
}
