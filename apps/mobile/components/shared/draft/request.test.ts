import { ORDER_TYPES, orderRequestSchema, PAYMENT_METHODS } from '@errand/core';

import { BLANK_DRAFT, type Draft } from '@/stores/draft';
import { PHONES, PLACES, standIn } from '@/testing/app';

import { contentsOf, priceable, requestOf } from './request';
import { draftOf } from './restore';
import { itemsSchema, stopsSchema } from '@/components/wizard/step-schemas';

const stop = (place, contactName = '', contactPhone = '') => ({
  address: place.placeName,
  pin: { lat: place.lat, lng: place.lng },
  amount: '200 000 ₫',
  contactName,
  contactPhone,
  directions: '',
});

/** Holds something for every service at once. */
const FULL: Draft = {
  ...BLANK_DRAFT,
  basket: [
    { productId: 'tea', qty: 2, name: 'Trà', unitPrice: 250_000, shop: { ...PLACES.benThanh, name: 'Tiệm' } },
  ],
  list: [
    { text: 'Gạo', qty: 1 },
    { text: '  ', qty: 3 },
  ],
  estimate: '200.000',
  weight: '1,5',
  note: ' Thương mẹ\n',
  from: 'Linh',
  start: stop(PLACES.benThanh),
  dropoffs: [stop(PLACES.tanDinh, 'Mẹ', '090 555 0142')],
};

const OWN_FIELDS = {
  gift: ['gift', 'items', 'note'],
  purchase: ['goodsEstimate', 'items'],
  shop: ['items'],
  delivery: ['package'],
  collect: ['collectAmount'],
};

test.each(ORDER_TYPES.flatMap((type) => PAYMENT_METHODS.map((method) => [type, method] as const)))(
  'a %s paid by %s is a valid order that holds only its own fields',
  (type, method) => {
    const { type: _type, paymentMethod: _method, stops: _stops, ...rest } = requestOf(type, FULL, method);
    expect(Object.keys(JSON.parse(JSON.stringify(rest))).sort()).toEqual(OWN_FIELDS[type]);
    expect(
      orderRequestSchema.safeParse({ ...requestOf(type, FULL, method), agreedTotal: 0 }).error,
    ).toBeUndefined();
  },
);

test('a note is kept as typed, an anonymous gift has no name, and empty rows are dropped', () => {
  expect(requestOf('gift', FULL, 'wallet')).toMatchObject({ note: ' Thương mẹ\n', gift: { from: 'Linh' } });
  expect(JSON.stringify(requestOf('gift', { ...FULL, anonymous: true }, 'wallet'))).not.toContain('Linh');
  expect(requestOf('purchase', FULL, 'cash').items).toEqual([{ text: 'Gạo', qty: 1 }]);
});

test("a gift names its sender's place only when it is paid in cash", () => {
  const kinds = (method) => requestOf('gift', FULL, method).stops.map(({ kind }) => kind);
  expect([kinds('card'), kinds('cash')]).toEqual([['dropoff'], ['pickup', 'dropoff']]);
});

test('a fault in a field that is not shown stops no step', () => {
  const draft = { ...FULL, note: 'a'.repeat(301), weight: '99', from: 'a'.repeat(81) };
  expect(stopsSchema('gift').safeParse(draft).success).toBe(false);
  expect(stopsSchema('gift').safeParse({ ...draft, note: '', anonymous: true }).success).toBe(true);
  expect(stopsSchema('delivery').safeParse(draft).success).toBe(true);
  expect(itemsSchema('collect').safeParse(draft).success).toBe(true);
  expect(itemsSchema('collect').safeParse({ ...draft, withPackage: true }).success).toBe(false);
});

test('words change the order but not what is priced', () => {
  const edited = {
    ...FULL,
    note: 'Khác',
    dropoffs: [stop(PLACES.tanDinh, 'Ba', '09')],
  };
  expect(priceable(requestOf('gift', edited, 'wallet'))).toEqual(
    priceable(requestOf('gift', FULL, 'wallet')),
  );
  expect(contentsOf('gift', edited)).not.toBe(contentsOf('gift', FULL));
});

test.each(ORDER_TYPES)('ordering a %s again asks for the same thing', async (type) => {
  const { api } = await standIn.api.signIn(PHONES.customer);
  const { items } = await api.get<{ items: { id: string }[] }>('/products?tags=gift');
  const draft = {
    ...FULL,
    withPackage: type === 'collect',
    basket: [{ ...FULL.basket[0]!, productId: items[0]!.id }],
  };
  const read = (from: Draft) =>
    orderRequestSchema.parse({ ...requestOf(type, from, 'cash'), agreedTotal: 0 });
  const order = await api.order(requestOf(type, draft, 'cash'));
  expect(read(draftOf(order))).toEqual(read(draft));
});
