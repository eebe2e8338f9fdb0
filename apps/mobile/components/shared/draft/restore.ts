import { cargoOf, formatPhone, isPlaced, type Order, type RecentStop, type Stop } from '@errand/core';

import { BLANK_DRAFT, BLANK_STOP, type BasketLine, type Draft, type DraftStop } from '@/stores/draft';

export function draftStopOf(stop: Omit<RecentStop, 'kind'> & { collectAmount?: number | string }): DraftStop {
  const { placeName, lat, lng, precision, contactName = '', contactPhone = '', directions = '' } = stop;
  return {
    address: placeName,
    pin: { lat, lng, precision },
    contactName,
    contactPhone: formatPhone(contactPhone),
    directions,
    amount: String(stop.collectAmount ?? ''),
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

/** A second try or another address is a stop of its own, which was not asked for. */
function wasAskedFor({ id, parcelId = id }: Stop): boolean {
  return parcelId === id;
}

/** The same order again, for now and at whatever it costs today. Its photo is of another day, and is left out. */
export function draftOf(order: Order): Draft {
  const cargo = cargoOf(order);
  const stops = order.stops.filter(wasAskedFor).filter(isPlaced);
  const start = stops.find(({ kind }) => kind === (cargo === 'list' ? 'buy' : 'pickup'));
  const [door = BLANK_STOP, ...doors] = stops.filter(({ kind }) => kind === 'dropoff').map(draftStopOf);
  const { package: parcel, gift } = order;
  return {
    ...BLANK_DRAFT,
    start: start ? draftStopOf(start) : BLANK_STOP,
    dropoffs: [door, ...doors],
    basket: basketOf(order),
    ...(cargo === 'list' && {
      list: order.items.map(({ name, qty }) => ({ text: name, qty })),
      estimate: String(order.goodsEstimate),
    }),
    ...(parcel && { withPackage: true, size: parcel.size, weight: String(parcel.weightKg) }),
    ...(gift && {
      note: order.note ?? '',
      design: gift.design,
      from: gift.from ?? '',
      anonymous: !gift.from,
      surprise: gift.surprise,
      textReceiver: gift.textReceiver ?? false,
      askAddress: gift.askAddress ?? false,
      to: gift.to ?? '',
    }),
  };
}
