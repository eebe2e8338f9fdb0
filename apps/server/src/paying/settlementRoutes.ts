import {
  idParamsSchema,
  namedSettlementSchema,
  pageSchema,
  settlementQuerySchema,
  settlementReturnSchema,
} from '@errand/core';
import type { NamedSettlement, SettlementReturn } from '@errand/core';
import { newestFirst } from '../db/paging';
import { addCourierEntry } from '../dispatch/courierAccount';
import type { Change } from '../db/commit';
import type { Api } from '../http/api';
import { Refusal, found, invalidField } from '../http/refusal';
import { actOnOrder } from '../orders/acting';
import { tell } from '../orders/parties';
import { parseOrder, readOrder } from '../orders/store';
import type { OrderRecord } from '../orders/store';
import type { Services } from '../services';
import { changeWallet } from './wallet';

function presentSettlement({ settlement, customer, courier }: OrderRecord): NamedSettlement {
  return { ...found(settlement), customerName: customer?.name ?? '', courierName: courier?.name ?? '' };
}

async function returnCollection(
  change: Change,
  order: OrderRecord,
  { via, amount: confirmed }: SettlementReturn,
): Promise<void> {
  const settlement = found(order.settlement);
  if (settlement.status === 'returned') throw new Refusal('already_done');
  if (settlement.status === 'disputed' && confirmed === undefined) throw invalidField('amount', 'required');
  const amount = confirmed ?? settlement.amount;
  const most = Math.max(settlement.amount, settlement.askedAmount);
  if (amount > most) throw new Refusal('refund_too_high', { amount: most });

  order.settlement = { ...settlement, status: 'returned', via, amount };
  if (via === 'in_person' || amount === 0)
    return tell(change, order, order.customerId, { kind: 'settlement', amount });
  await changeWallet(change, { userId: order.customerId, kind: 'collection_return', amount, ref: order.id });
  // Errand has paid the customer, so the courier now owes it the cash.
  await addCourierEntry(change, order, 'collection_kept', amount);
}

export function settlementRoutes(api: Api, services: Services): void {
  const config = { access: 'operator' } as const;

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
    ({ query }) => {
      const { status } = query;
      let orders = services.db.read
        .selectFrom('orders')
        .select(['id', 'record'])
        .where('settlementStatus', 'is not', null);
      if (status)
        orders = orders.where(
          'settlementStatus',
          'in',
          status === 'unsettled' ? ['held', 'disputed'] : [status],
        );
      return newestFirst(orders, query, (row) => presentSettlement(parseOrder(row)));
    },
  );

  api.post(
    '/operator/settlements/:id/return',
    {
      config,
      schema: {
        summary: "Return an order's collected cash, once",
        params: idParamsSchema,
        body: settlementReturnSchema,
        response: { 200: namedSettlementSchema },
      },
    },
    async (request) => {
      await actOnOrder(services, request, (change, order) => returnCollection(change, order, request.body));
      return presentSettlement(await readOrder(services.db.read, request.params.id));
    },
  );
}
