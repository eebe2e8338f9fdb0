// The operator's bank account: its feed, and what operators do by hand.
import {
  TIMINGS,
  arrivalMatchSchema,
  arrivalQuerySchema,
  arrivalSchema,
  bankTransferSchema,
  expectedTransferSchema,
  idParamsSchema,
  okSchema,
  pageQuerySchema,
  pageSchema,
  referenceSchema,
} from '@errand/core';
import type { Arrival } from '@errand/core';
import { commit } from '../db/commit';
import { newestFirst } from '../db/paging';
import type { Tables } from '../db/tables';
import { isoTime } from '../db/values';
import { OK } from '../http/api';
import type { Api } from '../http/api';
import { commitOnce } from '../http/once';
import { Refusal, found } from '../http/refusal';
import { hasSignature, sign } from '../secrets';
import type { Services } from '../services';
import { matchArrival, receiveTransfer, sendBack } from './arrivals';

/** How long a transfer that never came stays on the operators' list. */
const EXPECTED_MS = 3 * TIMINGS.dayMs;

function presentArrival({
  userId,
  userName,
  at,
  ...row
}: Tables['arrivals'] & { userName: string | null }): Arrival {
  return { ...row, userId: userId ?? undefined, userName: userName ?? undefined, at: isoTime(at) };
}

export function bankFeedRoutes(api: Api, services: Services): void {
  const { secret, bankSecret } = services;
  api.post(
    '/bank/transfers',
    {
      config: { access: 'public' },
      schema: {
        summary: "Money reached the operator's account. The bearer token is BANK_SECRET",
        body: bankTransferSchema,
        response: { 200: okSchema },
      },
      async preParsing({ headers: { authorization = '' } }) {
        if (!bankSecret || !hasSignature(secret, authorization, sign(secret, `Bearer ${bankSecret}`)))
          throw new Refusal('signed_out');
      },
    },
    async ({ body }) => {
      await commit(services, (change) => receiveTransfer(change, body));
      return OK;
    },
  );
}

export function operatorTransferRoutes(api: Api, services: Services): void {
  const { read } = services.db;
  const config = { access: 'operator' } as const;
  const params = idParamsSchema;
  const response = { 200: arrivalSchema };
  const arrivals = read
    .selectFrom('arrivals')
    .leftJoin('users', 'users.id', 'userId')
    .selectAll('arrivals')
    .select('name as userName');
  const readArrival = async (id: string): Promise<Arrival> =>
    presentArrival(found(await arrivals.where('arrivals.id', '=', id).executeTakeFirst()));

  api.get(
    '/operator/transfers/expected',
    {
      config,
      schema: {
        summary: 'Transfers that customers were asked for, and that have not arrived',
        querystring: pageQuerySchema,
        response: { 200: pageSchema(expectedTransferSchema) },
      },
    },
    ({ query }) =>
      newestFirst(
        read
          .selectFrom('charges')
          .innerJoin('users', 'users.id', 'userId')
          .selectAll('charges')
          .select('name')
          .where('expiresAt', '>', services.clock.now() - EXPECTED_MS)
          .where('status', '!=', 'done')
          .whereRef('received', '<', 'amount'),
        query,
        (row) => ({
          id: row.id,
          userId: row.userId,
          userName: row.name,
          orderId: row.orderId ?? undefined,
          amount: row.amount - row.received,
          memo: row.memo ?? '',
          waiting: row.status === 'pending',
          at: isoTime(row.createdAt),
        }),
        'charges.id',
      ),
  );

  api.get(
    '/operator/transfers',
    {
      config,
      schema: {
        summary: 'Money that arrived',
        querystring: arrivalQuerySchema,
        response: { 200: pageSchema(arrivalSchema) },
      },
    },
    ({ query }) =>
      newestFirst(
        query.status ? arrivals.where('status', '=', query.status) : arrivals,
        query,
        presentArrival,
        'arrivals.id',
      ),
  );

  api.post(
    '/operator/transfers',
    { config, schema: { summary: 'Record by hand that money arrived', body: bankTransferSchema, response } },
    async (request) =>
      readArrival(
        await commitOnce(services, request, async (change) => {
          const id = await receiveTransfer(change, request.body, request.caller.id);
          if (!id) throw new Refusal('already_done');
          return id;
        }),
      ),
  );

  api.post(
    '/operator/transfers/:id/match',
    {
      config,
      schema: { summary: 'Say whose unmatched money is', params, body: arrivalMatchSchema, response },
    },
    async (request) => {
      const { params, body, caller } = request;
      await commitOnce(services, request, (change) => matchArrival(change, params.id, body, caller.id));
      return readArrival(params.id);
    },
  );

  api.post(
    '/operator/transfers/:id/send-back',
    {
      config,
      schema: {
        summary: 'Record that unmatched money was sent back',
        params,
        body: referenceSchema,
        response,
      },
    },
    async (request) => {
      const { params, body, caller } = request;
      await commitOnce(services, request, (change) => sendBack(change, params.id, body.reference, caller.id));
      return readArrival(params.id);
    },
  );
}
