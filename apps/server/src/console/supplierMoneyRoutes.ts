import {
  idParamsSchema,
  okSchema,
  pageQuerySchema,
  payoutRequestSchema,
  supplierAccountSchema,
} from '@errand/core';
import { readSupplier } from '../catalogue/suppliers';
import { newestFirst } from '../db/paging';
import { isoTime } from '../db/values';
import { OK } from '../http/api';
import type { Api } from '../http/api';
import { commitOnce } from '../http/once';
import { Refusal } from '../http/refusal';
import { balanceOf, linesOf } from '../ledger/balances';
import { BANK, moving, post, supplierAccount } from '../ledger/postings';
import type { Services } from '../services';

export function supplierMoneyRoutes(api: Api, services: Services): void {
  const { read } = services.db;
  const config = { access: 'operator' } as const;
  const params = idParamsSchema;

  api.get(
    '/operator/suppliers/:id/account',
    {
      config,
      schema: {
        summary: 'What a supplier is owed, with its sales and payments',
        params,
        querystring: pageQuerySchema,
        response: { 200: supplierAccountSchema },
      },
    },
    async ({ params: { id }, query }) => {
      await readSupplier(read, id);
      const page = await newestFirst(linesOf(read, supplierAccount(id)).selectAll(), query, (line) => ({
        id: line.id,
        amount: line.amount,
        orderId: line.orderId ?? undefined,
        note: line.note ?? undefined,
        at: isoTime(line.at),
      }));
      return { owed: await balanceOf(read, supplierAccount(id)), ...page };
    },
  );

  api.post(
    '/operator/suppliers/:id/payments',
    {
      config,
      schema: {
        summary: 'Record that a supplier was paid, up to what it is owed',
        params,
        body: payoutRequestSchema,
        response: { 200: okSchema },
      },
    },
    async (request) => {
      const {
        params: { id },
        body,
        caller,
      } = request;
      await commitOnce(services, request, async (change) => {
        await change.lock(() => change.sql.selectFrom('suppliers').select('id').where('id', '=', id));
        await readSupplier(change.sql, id);
        const owed = await balanceOf(change.sql, supplierAccount(id));
        if (body.amount > owed) throw new Refusal('wrong_amount', { amount: owed });
        await post(change, {
          cause: 'supplier_paid',
          byUserId: caller.id,
          note: body.reference,
          lines: moving(body.amount, supplierAccount(id), BANK),
        });
      });
      return OK;
    },
  );
}
