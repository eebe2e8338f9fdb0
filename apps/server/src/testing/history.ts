import type { Person } from './person';
import { CARD } from './person';
import { SHOP, collect, delivery, gift, purchase } from './requests';
import type { World } from './world';

/** Leaves orders of every service and ending behind, and with sent or fixed codes, a row in every table. */
export async function makeHistory(world: World) {
  const { operator, stranger, bank } = world;
  const customer = await world.customer(1_000_000);
  const courier = await world.courier();
  const productId = await world.product({ photos: [await operator.photo()], tags: ['tea'] });
  await stranger.post('/auth/code', { email: 'sample@example.com' });
  await customer.post('/me/addresses', { label: 'Nhà', text: '12 Lê Lợi', ...SHOP }, 'sample-key');
  await customer.post('/wallet/topup', { amount: 50_000, card: { ...CARD, save: true } });

  const present = await customer.placeAndPay(gift(productId, { note: 'Chúc mừng 🎁', gift: { from: 'An' } }));
  await courier.ride(present, 'delivered');
  await stranger.post(`/track/${present.linkUrl.split('/').at(-1)}/thanks`, { text: 'Cảm ơn' });
  await customer.post('/reviews', { orderId: present.id, stars: 5, comment: 'Nhanh' });

  const collection = await customer.placeAndPay(collect());
  await courier.ride(collection, 'delivered', { collectedAmount: 200_000 });
  await operator.post(`/operator/settlements/${collection.id}/return`, { via: 'wallet' });
  await operator.post(`/operator/users/${customer.id}/payout`, {
    amount: 10_000,
    reference: 'Sample transfer',
  });

  const errand = await customer.placeAndPay(purchase({ paymentMethod: 'card' }));
  await courier.ride(errand, 'at_pickup');
  await courier.post(`/orders/${errand.id}/price-request`, { amount: 300_000 });
  await customer.post(`/orders/${errand.id}/price-decision`, { amount: 300_000, approve: true });
  await customer.post(`/orders/${errand.id}/problem`, { reason: 'Sample problem' });
  const waiting = await customer.placeAndPay(gift(productId, { type: 'shop' }));
  const dropped = await customer.placeAndPay(delivery({ paymentMethod: 'wallet' }));
  await customer.post(`/orders/${dropped.id}/cancel`);
  bank.mood = 'askBank';
  const parcel = { size: 'L', weightKg: 1.5, photoId: await customer.photo() };
  const draft = await customer.placeAndPay(delivery({ paymentMethod: 'card', package: parcel }));
  bank.mood = 'charge';
  await courier.ride(errand, 'delivering', { goodsActual: 290_000 });

  return {
    operator,
    customer,
    courier,
    productId,
    orders: [present, collection, errand, waiting, dropped, draft],
  };
}

/** All that the routes tell these three about that history, photos included, by path. */
export async function readHistory({ operator, customer, courier }: Record<string, Person>) {
  const lists = new Map([
    [
      customer,
      ['/me', '/orders', '/wallet', '/me/addresses', '/me/cards', '/me/recent-stops', '/events', '/products'],
    ],
    [courier, ['/couriers/me', '/couriers/account', '/couriers/jobs']],
    [
      operator,
      ['orders', 'users', 'settlements', 'couriers', 'suppliers', 'products'].map(
        (list) => `/operator/${list}`,
      ),
    ],
  ]);
  const told = {};
  for (const [person, paths] of lists) for (const path of paths) told[path] = await person.get(path);
  const text = JSON.stringify(told);
  for (const path of new Set(text.match(/\/track\/[\w-]+/g))) told[path] = await customer.get(path);
  const photos = {};
  for (const path of new Set(text.match(/\/photos\/[\w-]+/g))) {
    const { status, raw } = await customer.call('GET', path);
    photos[path] = { status, bytes: raw.toString('base64') };
  }
  return { ...told, photos };
}
