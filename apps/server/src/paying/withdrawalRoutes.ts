import {
  idParamsSchema,
  namedWithdrawalSchema,
  orderCode,
  pageQuerySchema,
  pageSchema,
  referenceSchema,
  withdrawalQuerySchema,
  withdrawalRefusalSchema,
  withdrawalRequestSchema,
  withdrawalSchema,
} from '@errand/core';
import type { NamedWithdrawal } from '@errand/core';
import type { FastifyRequest } from 'fastify';
import { newestFirst } from '../db/paging';
import type { Tables } from '../db/tables';
import type { Api } from '../http/api';
import { commitOnce } from '../http/once';
import { found } from '../http/refusal';
import type { Services } from '../services';
import { vietQr } from './vietQr';
import { decideWithdrawal, presentWithdrawal, requestWithdrawal } from './withdrawals';

function presentNamed(row: Tables['withdrawals'] & { userName: string }): NamedWithdrawal {
  const qr = row.status === 'waiting' ? vietQr(row, row.amount, `RUT TIEN ${orderCode(row.id)}`) : undefined;
  return { ...presentWithdrawal(row), userId: row.userId, userName: row.userName, qr };
}

export function withdrawalRoutes(api: Api, services: Services): void {
  const { read } = services.db;
  const named = read
    .selectFrom('withdrawals')
    .innerJoin('users', 'users.id', 'userId')
    .selectAll('withdrawals')
    .select('users.name as userName');
  const readRow = async (id: string): Promise<Parameters<typeof presentNamed>[0]> =>
    found(await named.where('withdrawals.id', '=', id).executeTakeFirst());

  api.post(
    '/wallet/withdrawals',
    {
      config: { access: 'user', rateLimit: { max: 20 } },
      schema: {
        summary: 'Ask for wallet money to be sent to a bank account',
        body: withdrawalRequestSchema,
        response: { 200: withdrawalSchema },
      },
    },
    async (request) => {
      const { caller, body } = request;
      const id = await commitOnce(services, request, (change) => requestWithdrawal(change, caller.id, body));
      return presentWithdrawal(await readRow(id));
    },
  );

  api.get(
    '/wallet/withdrawals',
    {
      config: { access: 'user' },
      schema: {
        summary: 'Your withdrawals',
        querystring: pageQuerySchema,
        response: { 200: pageSchema(withdrawalSchema) },
      },
    },
    ({ caller, query }) =>
      newestFirst(
        read.selectFrom('withdrawals').selectAll().where('userId', '=', caller.id),
        query,
        presentWithdrawal,
      ),
  );

  const config = { access: 'operator' } as const;
  const params = idParamsSchema;
  const response = { 200: namedWithdrawalSchema };

  async function decide(
    request: FastifyRequest,
    id: string,
    status: 'paid' | 'refused',
    note: string,
  ): Promise<NamedWithdrawal> {
    const decision = { status, note, byUserId: request.caller.id };
    await commitOnce(services, request, (change) => decideWithdrawal(change, id, decision));
    return presentNamed(await readRow(id));
  }

  api.get(
    '/operator/withdrawals',
    {
      config,
      schema: {
        summary: 'Withdrawals',
        querystring: withdrawalQuerySchema,
        response: { 200: pageSchema(namedWithdrawalSchema) },
      },
    },
    ({ query }) =>
      newestFirst(
        query.status ? named.where('status', '=', query.status) : named,
        query,
        presentNamed,
        'withdrawals.id',
      ),
  );

  api.post(
    '/operator/withdrawals/:id/pay',
    {
      config,
      schema: { summary: 'Record that a withdrawal was sent', params, body: referenceSchema, response },
    },
    (request) => decide(request, request.params.id, 'paid', request.body.reference),
  );

  api.post(
    '/operator/withdrawals/:id/refuse',
    {
      config,
      schema: {
        summary: 'Refuse a withdrawal, and put it back in the wallet',
        params,
        body: withdrawalRefusalSchema,
        response,
      },
    },
    (request) => decide(request, request.params.id, 'refused', request.body.reason),
  );
}
