import {
  idField,
  idParamsSchema,
  linkSchema,
  okSchema,
  openUntil,
  printedLinkSchema,
  shopAnswerSchema,
  shopViewSchema,
} from '@errand/core';
import type { ShopView } from '@errand/core';
import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import * as z from 'zod';
import { replaceShopLink, shopLinkPath, shopLinkToken, shopOfLink } from '../catalogue/shopLink';
import { commit } from '../db/commit';
import type { Change } from '../db/commit';
import { isoTime } from '../db/values';
import { OK, originOf } from '../http/api';
import type { Api } from '../http/api';
import { commitOnce } from '../http/once';
import { Refusal, found } from '../http/refusal';
import { balanceOf } from '../ledger/balances';
import { supplierAccount } from '../ledger/postings';
import { openPrintedLink } from '../orders/links';
import { viewerOf } from '../orders/present';
import type { OrderRecord } from '../orders/record';
import { shopStopsOf } from '../orders/standing';
import { changeOrder, mapReadable } from '../orders/store';
import { printsCard, shopView } from '../orders/views/shop';
import type { Services } from '../services';
import { answerAsShop, requireComing } from './shopAnswers';

async function showShop(services: Services, request: FastifyRequest, token: string): Promise<ShopView> {
  const { read } = services.db;
  const shop = await shopOfLink(read, token);
  // The literal lets the database use the partial index of open orders' suppliers.
  const open = read
    .selectFrom('orders')
    .select('id')
    .where('active', '=', sql.lit(1))
    .where('supplierIds', 'is not', null)
    .where('supplierIds', 'like', `%${shop.id}%`);
  const rows = await read.selectFrom('orders').select(['id', 'record']).where('id', 'in', open).execute();
  const viewer = viewerOf(services, request);
  const items = mapReadable(services, rows, (order) => shopView(viewer, order, shop.id));
  const closes = openUntil(shop, viewer.now);
  return {
    name: shop.name,
    open: closes !== undefined,
    closesAt: shop.hours && closes ? isoTime(closes) : undefined,
    items: items.sort((a, b) => a.pickupAt.localeCompare(b.pickupAt) || a.orderId.localeCompare(b.orderId)),
    owed: await balanceOf(read, supplierAccount(shop.id)),
  };
}

function changeAsShop<Result>(
  services: Services,
  { token, id }: { token: string; id: string },
  edit: (change: Change, order: OrderRecord, supplierId: string) => Promise<Result>,
): Promise<Result> {
  return commit(services, async (change) => {
    const shop = await shopOfLink(change.sql, token);
    return changeOrder(change, id, (order) => {
      found(shopStopsOf(order).find(({ supplierId }) => supplierId === shop.id));
      return edit(change, order, shop.id);
    });
  });
}

export function shopRoutes(api: Api, services: Services): void {
  const config = { access: 'public' } as const;
  const params = z.object({ token: idField, id: idField });

  api.get(
    '/shop/:token',
    {
      config,
      schema: {
        summary: "A shop's coming orders, and what it is owed",
        params: params.omit({ id: true }),
        response: { 200: shopViewSchema },
      },
    },
    (request) => showShop(services, request, request.params.token),
  );

  api.post(
    '/shop/:token/orders/:id',
    {
      config,
      schema: {
        summary: 'Say that an order is ready, or that one of its products is sold out',
        params,
        body: shopAnswerSchema,
        response: { 200: okSchema },
      },
    },
    async ({ params, body }) => {
      await changeAsShop(services, params, (change, order, shopId) =>
        answerAsShop(change, order, shopId, body),
      );
      return OK;
    },
  );

  api.post(
    '/shop/:token/orders/:id/card',
    {
      config,
      schema: {
        summary: "The link for the QR on a gift's printed card, made if there is none",
        params,
        response: { 200: printedLinkSchema },
      },
    },
    async (request) => {
      const token = await changeAsShop(services, request.params, (change, order, shopId) => {
        if (!printsCard(order, shopId)) throw new Refusal('forbidden');
        requireComing(order, shopId);
        return openPrintedLink(change, order);
      });
      return { url: viewerOf(services, request).url(token) };
    },
  );
}

export function shopLinkRoutes(api: Api, services: Services): void {
  const config = { access: 'operator' } as const;
  const schema = { params: idParamsSchema, response: { 200: linkSchema } };
  const linkOf = (request: FastifyRequest, token: string): z.output<typeof linkSchema> => ({
    token,
    url: originOf(services, request) + shopLinkPath(token),
  });

  api.get(
    '/operator/suppliers/:id/link',
    { config, schema: { ...schema, summary: "A supplier's private link, made if there is none" } },
    async (request) =>
      linkOf(request, await commit(services, (change) => shopLinkToken(change, request.params.id))),
  );

  api.post(
    '/operator/suppliers/:id/link',
    { config, schema: { ...schema, summary: "Replace a supplier's private link" } },
    async (request) =>
      linkOf(
        request,
        await commitOnce(services, request, (change) => replaceShopLink(change, request.params.id)),
      ),
  );
}
