import { cityDate, cityTime, formatMoney, hasEnded, orderCode } from '@errand/core';
import type { Lang } from '@errand/core';
import { shopLinkPath, shopLinkToken } from '../catalogue/shopLink';
import { readSupplier } from '../catalogue/suppliers';
import { linkPath, receiverLinkOf } from '../orders/links';
import type { OrderRecord } from '../orders/record';
import { pickUpTimeOf, shopStopsOf, undecidedStops } from '../orders/standing';
import type { Notice } from '../orders/telling';
import type { Recipient } from '../people/messages';
import { readUser } from '../people/users';
import type { MessageContent } from '../ports/messageTexts';
import type { Services } from '../services';

/** A notice as it would be sent now. There is none once its news is out of date, or if nobody can be reached. */
export interface Letter {
  to: Recipient;
  content: MessageContent;
  /** Only a customer has the app, and so may have heard already. */
  toCustomer: boolean;
}

/** Shops and receivers are in the city, and have no account to choose a language with. */
function localPhone(value: string): Recipient {
  return { method: 'phone', value, lang: 'vi' };
}

function customersNews(
  order: OrderRecord,
  { kind, about }: Notice,
  lang: Lang,
  origin: string,
): MessageContent | undefined {
  const { id, priceRequest, money, status } = order;
  const common = { order: orderCode(id), link: `${origin}/order/${id}` };
  if (kind === 'price' && priceRequest?.status === 'pending' && !hasEnded(status))
    return { kind, ...common, amount: formatMoney(priceRequest.amount, lang) };
  if (kind === 'due' && money.due > 0) return { kind, ...common, amount: formatMoney(money.due, lang) };
  if (kind === 'held' && undecidedStops(order).some((stop) => stop.id === about)) return { kind, ...common };
  return kind === 'ended' || kind === 'gift_arrived' ? { kind, ...common } : undefined;
}

/** To a number or address that she has signed in with. Her contact number was never proved to be hers. */
async function toCustomer(
  services: Services,
  order: OrderRecord,
  notice: Notice,
): Promise<Letter | undefined> {
  const user = await readUser(services.db.read, order.customerId);
  const method = (['phone', 'email'] as const).find((channel) => user[channel] && services.senders[channel]);
  const value = method && user[method];
  const content = customersNews(order, notice, user.lang, services.origin());
  return value && user.notices && content
    ? { to: { method, value, lang: user.lang }, content, toCustomer: true }
    : undefined;
}

async function toShop(
  services: Services,
  order: OrderRecord,
  { kind, about }: Notice,
): Promise<Letter | undefined> {
  const stop = shopStopsOf(order).find(({ supplierId }) => supplierId === about);
  const isPast = hasEnded(order.status) || stop?.state === 'done';
  if (!stop || !services.senders.phone || (kind === 'shop_new' && isPast)) return undefined;
  const { db, clock } = services;
  const { phone } = await readSupplier(db.read, stop.supplierId);
  const token = await db.transact((transaction) => shopLinkToken(transaction, stop.supplierId));
  const common = { order: orderCode(order.id), link: services.origin() + shopLinkPath(token) };
  const pickUp = pickUpTimeOf(order, stop) ?? clock.now();
  const time = `${cityTime(pickUp)} ${cityDate(pickUp, 'vi')}`;
  const content: MessageContent =
    kind === 'shop_new' ? { kind, ...common, time } : { kind: 'shop_cancelled', ...common };
  return { to: localPhone(phone), content, toCustomer: false };
}

function toReceiver(services: Services, order: OrderRecord, { about }: Notice): Letter | undefined {
  const link = receiverLinkOf(order, about, services.clock.now());
  const phone = order.stops.findLast(
    (stop) => stop.kind === 'dropoff' && stop.parcelId === about,
  )?.contactPhone;
  const isCalledOff = hasEnded(order.status) && order.status !== 'delivered';
  if (!link || !phone || isCalledOff || !services.senders.phone) return undefined;
  const content = { kind: 'receiver_link', link: services.origin() + linkPath(link.token) } as const;
  return { to: localPhone(phone), content, toCustomer: false };
}

export async function letterFor(
  services: Services,
  order: OrderRecord,
  notice: Notice,
): Promise<Letter | undefined> {
  if (notice.kind === 'receiver_link') return toReceiver(services, order, notice);
  const isForShop = notice.kind === 'shop_new' || notice.kind === 'shop_cancelled';
  return (isForShop ? toShop : toCustomer)(services, order, notice);
}
