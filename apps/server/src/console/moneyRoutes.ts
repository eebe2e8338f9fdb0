import {
  adjustmentSchema,
  booksSchema,
  idParamsSchema,
  namedSettlementSchema,
  okSchema,
  orderSchema,
  pageSchema,
  refundRequestSchema,
  settlementQuerySchema,
  settlementReturnSchema,
} from '@errand/core';
import { newestFirst } from '../db/paging';
import { OK } from '../http/api';
import type { Api } from '../http/api';
import { commitOnce } from '../http/once';
import { readBooks } from '../ledger/balances';
import { actAndShow, actOnOrder } from '../orders/acting';
import { mapReadable, readOrder } from '../orders/store';
import type { Services } from '../services';
import { adjust, refundEndedOrder } from './adjustments';
import { namedSettlement, returnCollection } from './collections';

export function moneyRoutes(api: Api, services: Services): void {
  const { read } = services.db;
  const config = { access: 'operator' } as const;
  const params = idParamsSchema;

  api.get(
    '/operator/books',
    { config, schema: { summary: 'The balance of each kind of account', response: { 200: booksSchema } } },
    () => readBooks(read),
  );

  api.post(
    '/operator/adjustments',
    {
      config,
      schema: {
        summary: "Adjust a wallet, an amount due or a courier's account",
        body: adjustmentSchema,
        response: { 200: okSchema },
      },
    },
    async (request) => {
      await commitOnce(services, request, (change) => adjust(change, request.body, request.caller.id));
      return OK;
    },
  );

  api.post(
    '/operator/orders/:id/refund',
    {
      config,
      schema: {
        summary: 'Refund part or all of an ended order',
        params,
        body: refundRequestSchema,
        response: { 200: orderSchema },
      },
    },
    (request) =>
      actAndShow(services, request, (change, order) =>
        refundEndedOrder(change, order, request.body.amount, {
          byUserId: request.caller.id,
          note: request.body.reason,
        }),
      ),
  );

  api.get(
    '/operator/settlements',
    {
      config,
      schema: {
        summary: 'Cash collected for customers',
        querystring: settlementQuerySchema,
        response: { 200: pageSchema(namedSettlementSchema) },
      },
    },
    async ({ query }) => {
      const { status } = query;
      let orders = read
        .selectFrom('orders')
        .select(['id', 'record'])
        .where('settlementStatus', 'is not', null);
      if (status)
        orders = orders.where(
          'settlementStatus',
          'in',
          status === 'unsettled' ? ['held', 'disputed'] : [status],
        );
      const { items, nextCursor } = await newestFirst(orders, query, (row) => row);
      return { items: mapReadable(services, items, namedSettlement), nextCursor };
    },
  );

  api.post(
    '/operator/settlements/:id/return',
    {
      config,
      schema: {
        summary: "Return an order's collected cash, or write it off",
        params,
        body: settlementReturnSchema,
        response: { 200: namedSettlementSchema },
      },
    },
    async (request) => {
      await actOnOrder(services, request, (change, order) =>
        returnCollection(change, order, request.body, request.caller.id),
      );
      return namedSettlement(await readOrder(read, request.params.id));
    },
  );
}
