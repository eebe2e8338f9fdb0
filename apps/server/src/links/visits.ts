import type { ReceiverView } from '@errand/core';
import type { FastifyRequest } from 'fastify';
import { commit } from '../db/commit';
import type { Change } from '../db/commit';
import { found } from '../http/refusal';
import { liveLinks } from '../orders/links';
import { positionOf } from '../orders/positions';
import { viewerOf } from '../orders/present';
import type { LinkRecord, OrderRecord } from '../orders/record';
import { changeOrder, parseOrder } from '../orders/store';
import { parcelOf, receiverView } from '../orders/views/receiver';
import { identify } from '../people/sessions';
import type { Services } from '../services';

export interface Linked {
  order: OrderRecord;
  link: LinkRecord;
}

function linkOf(order: OrderRecord, token: string, now: number): LinkRecord {
  return found(liveLinks(order, now).find((link) => link.token === token));
}

export async function followLink({ db, clock }: Services, token: string): Promise<Linked> {
  const row = await db.read
    .selectFrom('links')
    .innerJoin('orders', 'orders.id', 'orderId')
    .select(['id', 'record'])
    .where('token', '=', token)
    .executeTakeFirst();
  const order = parseOrder(found(row));
  return { order, link: linkOf(order, token, clock.now()) };
}

/** The link is checked again under the order's lock, since it may just have been revoked. */
export async function changeByLink(
  services: Services,
  token: string,
  edit: (change: Change, linked: Linked) => void | Promise<void>,
): Promise<void> {
  const { id } = (await followLink(services, token)).order;
  await commit(services, (change) =>
    changeOrder(change, id, (order) => edit(change, { order, link: linkOf(order, token, change.now) })),
  );
}

/** A link needs no account, but a browser that is signed in sends its token anyway. */
export async function visitorIdOf(
  services: Services,
  { headers }: FastifyRequest,
): Promise<string | undefined> {
  return headers.authorization ? (await identify(services, headers.authorization))?.id : undefined;
}

export async function showToReceiver(
  services: Services,
  request: FastifyRequest,
  token: string,
  deviceKey?: string,
): Promise<ReceiverView> {
  const { order, link } = await followLink(services, token);
  const position = await positionOf(services, order, parcelOf(order, link).id);
  const own = (await visitorIdOf(services, request)) === order.customerId || undefined;
  return { ...receiverView(viewerOf(services, request), order, { link, deviceKey, position }), own };
}
