import {
  foldText,
  idParamsSchema,
  managedUserSchema,
  pageQuerySchema,
  pageSchema,
  parsePhone,
  payoutRequestSchema,
  rolePatchSchema,
  userQuerySchema,
  walletSchema,
} from '@errand/core';
import type { ManagedUser } from '@errand/core';
import { sql } from 'kysely';
import { newestFirst } from '../db/paging';
import { commit } from '../db/commit';
import type { Api } from '../http/api';
import { commitOnce } from '../http/once';
import { BANK, moving, post, walletOf } from '../ledger/postings';
import { readWallet } from '../ledger/wallet';
import type { Services } from '../services';
import { holdUser, presentUser, readUser, setRole } from '../people/users';
import type { UserRow } from '../people/users';

function presentManaged(row: UserRow): ManagedUser {
  return { ...presentUser(row), balance: row.balance, deleted: row.deletedAt !== null || undefined };
}

export function operatorAccountRoutes(api: Api, services: Services): void {
  const config = { access: 'operator' } as const;

  api.get(
    '/operator/users',
    {
      config,
      schema: {
        summary: 'Find people',
        querystring: userQuerySchema,
        response: { 200: pageSchema(managedUserSchema) },
      },
    },
    ({ query }) => {
      const { q, role, applied } = query;
      const phone = q && parsePhone(q);
      let users = services.db.read
        .selectFrom('users')
        .selectAll()
        .where((eb) => eb.or([eb('deletedAt', 'is', null), eb('balance', '>', 0)]));
      if (role) users = users.where('role', '=', role);
      if (applied) users = users.where('courierAppliedAt', 'is not', null);
      if (phone) users = users.where('phone', '=', phone);
      else if (q?.includes('@')) users = users.where('email', '=', q.toLowerCase());
      else if (q)
        users = users.where(sql<boolean>`replace("foldedName", ${foldText(q)}, '') != "foldedName"`);
      return newestFirst(users, query, presentManaged);
    },
  );

  api.get(
    '/operator/users/:id',
    { config, schema: { summary: 'A person', params: idParamsSchema, response: { 200: managedUserSchema } } },
    async ({ params }) => presentManaged(await readUser(services.db.read, params.id)),
  );

  api.get(
    '/operator/users/:id/wallet',
    {
      config,
      schema: {
        summary: "A person's wallet, amounts due and collected cash",
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: walletSchema },
      },
    },
    ({ params, query }) => readWallet(services.db.read, params.id, query, { withCards: true }),
  );

  api.patch(
    '/operator/users/:id',
    {
      config,
      schema: {
        summary: "Set a person's role, which also answers a courier application",
        params: idParamsSchema,
        body: rolePatchSchema,
        response: { 200: managedUserSchema },
      },
    },
    ({ params, body }) =>
      commit(services, async (change) => presentManaged(await setRole(change, params.id, body))),
  );

  api.post(
    '/operator/users/:id/payout',
    {
      config,
      schema: {
        summary: 'Record that wallet money was paid out',
        params: idParamsSchema,
        body: payoutRequestSchema,
        response: { 200: managedUserSchema },
      },
    },
    async (request) => {
      const { params, body } = request;
      await commitOnce(services, request, async (change) => {
        await holdUser(change, params.id);
        await post(change, {
          cause: 'payout',
          byUserId: request.caller.id,
          note: body.reference,
          lines: moving(body.amount, walletOf(params.id), BANK),
        });
      });
      return presentManaged(await readUser(services.db.read, params.id));
    },
  );
}
