export const SHOP = { lat: 10.7725, lng: 106.698 };

export const AREA = [
  [10.7, 106.6],
  [10.7, 106.8],
  [10.9, 106.8],
  [10.9, 106.6],
];

/** A place due north of the shop, at this route distance: a straight line × 1.3. */
export function northOfShop(routeM: number) {
  return { lat: SHOP.lat + routeM / 1.3 / 111_319.5, lng: SHOP.lng };
}

export const SENDER = {
  kind: 'pickup',
  placeName: 'Nhà người gửi',
  lat: 10.7725,
  lng: 106.69,
  directions: 'Hẻm 12',
};
export const PICKUP = { kind: 'pickup', placeName: 'Chợ Bến Thành', ...SHOP };
export const DROPOFF = {
  kind: 'dropoff',
  placeName: 'Nhà Mẹ',
  ...northOfShop(5400),
  contactName: 'Mẹ',
  contactPhone: '090 555 0142',
  directions: 'Lầu 3',
};

// Each is 5,400 m, for a fee of 35,000.
export function delivery(changes: object = {}) {
  return {
    type: 'delivery',
    paymentMethod: 'cash',
    stops: [PICKUP, DROPOFF],
    package: { size: 'M', weightKg: 2 },
    ...changes,
  };
}

export function collect(changes: object = {}) {
  return {
    type: 'collect',
    paymentMethod: 'cash',
    stops: [PICKUP, DROPOFF],
    collectAmount: 200_000,
    ...changes,
  };
}

export function purchase(changes: object = {}) {
  const stops = [{ ...PICKUP, kind: 'buy' }, DROPOFF];
  return {
    type: 'purchase',
    paymentMethod: 'wallet',
    stops,
    items: [{ text: 'Phở bò', qty: 2 }],
    goodsEstimate: 200_000,
    ...changes,
  };
}

export function gift(productId: string, changes: object = {}) {
  return {
    type: 'gift',
    paymentMethod: 'wallet',
    stops: [DROPOFF],
    items: [{ productId, qty: 1 }],
    ...changes,
  };
}

/** Drop-offs at these distances north of the shop. */
export function doorsAt(distancesM: number[], changes: object = {}) {
  return distancesM.map((metres, index) => ({
    ...DROPOFF,
    ...northOfShop(metres),
    placeName: `Nhà ${index + 1}`,
    contactName: `Khách ${index + 1}`,
    ...changes,
  }));
}
