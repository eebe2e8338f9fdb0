import {
  LIMITS,
  addressInputSchema,
  addressSchema,
  idParamsSchema,
  okSchema,
  pageSchema,
} from '@errand/core';
import { wholePage } from '../db/paging';
import { newId } from '../db/values';
import { commit } from '../db/commit';
import { OK } from '../http/api';
import type { Api } from '../http/api';
import { commitOnce } from '../http/once';
import { Refusal, found } from '../http/refusal';
import type { Services } from '../services';
import { lockUser } from '../people/users';

export function addressRoutes(api: Api, services: Services): void {
  const config = { access: 'user' } as const;
  const addresses = services.db.read.selectFrom('addresses').selectAll();

  api.get(
    '/me/addresses',
    { config, schema: { summary: 'Saved addresses', response: { 200: pageSchema(addressSchema) } } },
    async ({ caller }) => wholePage(await addresses.where('userId', '=', caller.id).orderBy('id').execute()),
  );

  api.post(
    '/me/addresses',
    {
      config,
      schema: { summary: 'Save an address', body: addressInputSchema, response: { 200: addressSchema } },
    },
    async (request) => {
      const address = { ...request.body, id: newId(), userId: request.caller.id };
      const id = await commitOnce(services, request, async (change) => {
        await lockUser(change, address.userId);
        const saved = await change.sql
          .selectFrom('addresses')
          .select('id')
          .where('userId', '=', address.userId)
          .execute();
        if (saved.length >= LIMITS.savedAddresses) throw new Refusal('list_full');
        await change.sql.insertInto('addresses').values(address).execute();
        return address.id;
      });
      return found(await addresses.where('id', '=', id).executeTakeFirst());
    },
  );

  api.patch(
    '/me/addresses/:id',
    {
      config,
      schema: {
        summary: 'Change a saved address',
        params: idParamsSchema,
        body: addressInputSchema.partial(),
        response: { 200: addressSchema },
      },
    },
    ({ caller, params: { id }, body }) =>
      commit(services, async ({ sql }) => {
        // Setting the id too keeps an empty change a valid statement.
        const change = sql
          .updateTable('addresses')
          .set({ ...body, id })
          .where('id', '=', id)
          .where('userId', '=', caller.id);
        return found(await change.returningAll().executeTakeFirst());
      }),
  );

  api.delete(
    '/me/addresses/:id',
    {
      config,
      schema: { summary: 'Remove a saved address', params: idParamsSchema, response: { 200: okSchema } },
    },
    ({ caller, params }) =>
      commit(services, async ({ sql }) => {
        const removal = sql
          .deleteFrom('addresses')
          .where('id', '=', params.id)
          .where('userId', '=', caller.id);
        found(await removal.returning('id').executeTakeFirst());
        return OK;
      }),
  );
}
