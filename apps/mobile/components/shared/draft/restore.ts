import {
  cargoOf,
  formatCount,
  formatPhone,
  isPlaced,
  type Order,
  type OrderRequest,
  type QuoteRequest,
  type Stop,
} from '@errand/core';

import type { ChosenPlace } from '@/components/shared/places/chosen-place';
import { currentLang } from '@/lib/i18n';
import { BLANK_DRAFT, BLANK_STOP, type BasketLine, type Draft, type DraftStop } from '@/stores/draft';

export function typedAmount(amount: number | string = ''): string {
  return typeof amount === 'number' ? formatCount(amount, currentLang()) : amount;
}

export function draftStopOf(stop: Omit<ChosenPlace, 'amount'> & { amount?: number | string }): DraftStop {
  const { placeName, lat, lng, precision, contactName = '', contactPhone = '', directions = '' } = stop;
  return {
    address: placeName,
    pin: { lat, lng, precision },
    contactName,
    contactPhone: formatPhone(contactPhone),
    directions,
    amount: typedAmount(stop.amount),
  };
}

/** The draft that makes this request, but for its photo. A request names products only by their ids. */
export function draftOfRequest(request: QuoteRequest | OrderRequest, basket: BasketLine[]): Draft {
  const { stops, items = [], package: parcel, gift } = request;
  const start = stops.find(({ kind }) => kind !== 'dropoff');
  const [door = BLANK_STOP, ...doors] = stops
    .filter(({ kind }) => kind === 'dropoff')
    .map((stop) => draftStopOf({ ...stop, amount: stop.collectAmount ?? request.collectAmount }));
  return {
    ...BLANK_DRAFT,
    start: start ? draftStopOf(start) : BLANK_STOP,
    dropoffs: [door, ...doors],
    deliverAt: request.deliverAt ?? null,
    basket,
    ...(cargoOf(request) === 'list' && {
      list: items.map(({ text = '', qty }) => ({ text, qty })),
      estimate: typedAmount(request.goodsEstimate),
    }),
    ...(parcel && { withPackage: true, size: parcel.size, weight: String(parcel.weightKg) }),
    ...(gift && {
      note: request.note ?? '',
      design: gift.design ?? 'plain',
      from: gift.from ?? '',
      anonymous: !gift.from,
      surprise: gift.surprise ?? false,
      textReceiver: gift.textReceiver ?? false,
      askAddress: gift.askAddress ?? false,
      to: gift.to ?? '',
    }),
  };
}

function basketOf({ items, stops }: Order): BasketLine[] {
  const shops = stops.filter(isPlaced).filter(({ kind }) => kind === 'buy');
  return items.flatMap(({ productId, supplierId, qty, name, nameEn, photo, note, unitPrice = 0 }) => {
    const stop = shops.find((other) => other.supplierId === supplierId) ?? shops[0];
    if (!productId || !stop) return [];
    const { contactName = '', placeName, lat, lng } = stop;
    const shop = { id: supplierId, name: contactName, placeName, lat, lng };
    return { productId, qty, name, nameEn, photo, unitPrice, shop, note };
  });
}

/** The server adds the shops, and a stop for each second try, other address and way back. */
function namedStops(order: Order): QuoteRequest['stops'] {
  const isFirstTry = ({ id, parcelId = id }: Stop): boolean => parcelId === id;
  return order.stops
    .filter(isFirstTry)
    .filter(isPlaced)
    .flatMap(({ kind, ...stop }) =>
      kind === 'return' || (kind === 'buy' && cargoOf(order) === 'products') ? [] : { kind, ...stop },
    );
}

/** The same order again, for now and at whatever it costs today. Its photo is of another day, and is left out. */
export function draftOf(order: Order): Draft {
  const items = order.items.map(({ name, qty }) => ({ text: name, qty }));
  const request = {
    ...order,
    items,
    stops: namedStops(order),
    collectAmount: undefined,
    deliverAt: undefined,
  };
  return draftOfRequest(request, basketOf(order));
}
