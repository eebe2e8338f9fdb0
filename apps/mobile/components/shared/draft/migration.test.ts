import { storage } from '@/lib/storage';
import { readDraft, useDrafts } from '@/stores/draft';
import firstVersion from '@/stores/draft-v1.json';
import { startSession } from '@/stores/session';

import { contentsOf, requestOf } from './request';

const { delivery, gift } = firstVersion.state.drafts;
const { pickup, dropoff, buy: blank } = delivery.stops;
const store = { ...pickup, contactName: 'Cô Ba', contactPhone: '028 3555 0100', directions: 'Sạp 12' };
const drafts = {
  delivery,
  gift: { ...gift, stops: { ...gift.stops, pickup } },
  collect: { ...delivery, withPackage: true, collectAmount: '350k' },
  purchase: {
    ...delivery,
    photo: null,
    list: [{ text: 'Gạo', qty: 2 }],
    estimate: '200.000',
    stops: { buy: store, pickup: blank, dropoff },
  },
};

function leaves(value) {
  return value && typeof value === 'object' ? Object.values(value).flatMap(leaves) : [value];
}

beforeEach(() => {
  storage.set('user.an.draft', JSON.stringify({ version: 1, state: { ...firstVersion.state, drafts } }));
  startSession('token', { id: 'an', name: 'An' });
});

test.each(Object.keys(drafts))('nothing that was typed into a %s draft of version 1 is lost', (type) => {
  expect(leaves(readDraft(type))).toEqual(expect.arrayContaining(leaves(drafts[type]).filter(Boolean)));
});

test('attempts, keys and ways to pay are kept, and each value is where the order reads it', () => {
  const { drafts: _drafts, ...rest } = firstVersion.state;
  expect(useDrafts.getState()).toMatchObject(rest);
  expect(readDraft('gift').basket).toEqual([{ ...gift.basket[0], shop: gift.supplier }]);
  expect(requestOf('gift', readDraft('gift'), 'cash').stops).toMatchObject([pickup.place, dropoff.place]);
  expect(requestOf('purchase', readDraft('purchase'), 'cash').stops[0]).toMatchObject({
    kind: 'buy',
    directions: 'Sạp 12',
  });
});

test('an order that version 1 had sent is still known as the same one', () => {
  const from = '{"kind":"pickup","placeName":"Chợ Bến Thành","lat":10.7725,"lng":106.698}';
  const to =
    '{"kind":"dropoff","placeName":"Chợ Tân Định","lat":10.7899,"lng":106.6899,"contactName":"Mẹ","contactPhone":"090 555 0142","directions":"Lầu 2"}';
  expect(contentsOf('collect', readDraft('collect'))).toBe(
    `[{"type":"collect","paymentMethod":"wallet","stops":[${from},${to}],"package":{"size":"M","weightKg":"1,5"},"collectAmount":"350k"},"file:///kept.jpg"]`,
  );
  expect(contentsOf('gift', readDraft('gift'))).toBe(
    `[{"type":"gift","paymentMethod":"wallet","stops":[${to}],"items":[{"productId":"tea","qty":1}],"note":"Thương mẹ 🎂","gift":{"design":"birthday","from":"Linh","surprise":false}},null]`,
  );
});
