import { currentStop, TIMINGS, type Order, type Slots } from '@errand/core';
import { expect, test } from 'vitest';

import { PHONES, PLACES, type Account } from './support/api';
import { balanceOf, DROPOFF, oneGift, signInBoth } from './support/customers';
import { startJourney } from './support/journey';
import { cantDeliver, ON_THE_WAY, reportPosition, rideTo, rideUntil } from './support/rides';
import { dong, fitsWindow, sheet } from './support/screens';
import { headline, openOrder, prepaid, step } from './support/tracking';

const PICKUP = { kind: 'pickup', ...PLACES.benThanh } as const;

async function gift(customer: Account, changes = {}) {
  const items = await oneGift(customer);
  return prepaid(customer, { type: 'gift', stops: [DROPOFF], items, note: 'Con thương mẹ', ...changes });
}

function read({ api }: Account, { id }: Order) {
  return api.get<Order>(`/orders/${id}`);
}

test('customer and courier write to each other, also offline, and each reads a quick reply in their language', async () => {
  const journey = await startJourney();
  const { customer, courier } = await signInBoth(journey);
  const order = await courier.api.accept(
    await prepaid(customer, {
      type: 'purchase',
      stops: [
        { kind: 'buy', ...PLACES.benThanh },
        { ...DROPOFF, contactName: 'Linh', contactPhone: PHONES.customer },
      ],
      items: [{ text: 'Trà sữa', qty: 1 }],
      goodsEstimate: 50_000,
    }),
  );
  await reportPosition(courier, { lat: 10.768, lng: 106.692 });
  const person = await journey.open({ as: customer, path: `/order/${order.id}` });
  const rider = await journey.open({ as: courier, path: `/messages/${order.id}`, lang: 'vi' });
  const log = (who = person) => who.page.getByRole('log');
  await headline(person, /min from the shop/);
  // It is her own tea, so there is no receiver to invite.
  expect(await person.button('Send the receiver a link').count()).toBe(0);
  await person.checkScreen('order-own-purchase');

  await rider.tap('Món này hết rồi. Bạn đổi món khác nhé?');
  await person.sees('It is sold out. Would you like something else?');
  await rider.field('Tin nhắn').fill('Trà đào <b>được</b> không chị?');
  await rider.field('Tin nhắn').press('Enter');
  await person.tap(/^Message .* · 2 new$/);
  await log().getByText('Trà đào <b>được</b> không chị?').waitFor();
  await expect.poll(async () => (await read(customer, order)).unread).toBe(0);

  await person.field('Message').fill('x'.repeat(501));
  await person.sees('That is 501 characters. A message takes 500.');
  await person.field('Message').fill('Ít đường nhé');
  await person.tap('Back');
  await person.tap(/^Message /);
  await person.setOffline(true);
  await person.tap('Send');
  await person.tap('Yes, that is fine.');
  await person.sees('It goes when you are back online');
  await person.checkScreen('messages-offline');
  await person.setOffline(false);
  await log(rider).getByText('Được bạn nhé.').waitFor();
  await person.tap('Send a photo');
  await person.tap('Use a sample photo');
  await person.tap('Send the photo');
  await log(rider).getByRole('button').waitFor();
  expect(await log(rider).getByText('Ít đường nhé').count()).toBe(1);
  await rider.checkScreen('messages-courier');

  await rideTo(courier, order, 'delivered', { goodsActual: 50_000 });
  await journey.advanceClock(TIMINGS.messagesMs + 60_000);
  await person.sees('Messages can be sent while a courier has the order');
});

test('a scheduled gift is changed, started at once, delivered, thanked, rated and tipped', async () => {
  const journey = await startJourney();
  const { customer, courier } = await signInBoth(journey);
  const request = { type: 'gift', paymentMethod: 'wallet', stops: [DROPOFF], items: await oneGift(customer) };
  const { items: slots } = await customer.api.post<Slots>('/slots', request);
  const order = await gift(customer, { deliverAt: slots[200]!.deliverAt });
  const person = await journey.open({
    as: customer,
    path: `/order/${order.id}`,
    timezoneId: 'America/Los_Angeles',
  });
  await headline(person, /\d\d:\d\d–\d\d:\d\d \(Vietnam time\)/);
  await person.checkScreen('order-scheduled');

  await person.tap('Change the time');
  await person.page.getByRole('group', { name: 'Day' }).getByRole('button').nth(2).click();
  await person.checkScreen('order-change-time');
  await person.tap(/^Move it to/);
  await person.tap(/^Change the receiver/);
  await person.field("Receiver's phone").fill('12');
  await person.tap('Save');
  await person.sees('Check the marked fields.');
  await person.field("Receiver's phone").fill('090 555 0177');
  await person.tap('Save');
  await person.tap(/^Change the note/);
  await person.field('Your note').fill('Chúc mừng sinh nhật mẹ');
  await person.tap('Save');
  await sheet(person, 'Change the note').waitFor({ state: 'detached' });
  const changed = await read(customer, order);
  expect(changed).toMatchObject({
    note: 'Chúc mừng sinh nhật mẹ',
    stops: [{}, { contactPhone: '+84905550177' }],
  });
  expect(changed.deliverAt! < slots[200]!.deliverAt).toBe(true);

  await person.tap('Start it now');
  await headline(person, 'Finding a courier');
  await rideTo(courier, await courier.api.accept(order), 'delivered');
  await journey.api.post(`${new URL(changed.linkUrl!).pathname}/thanks`, {
    text: 'Cảm ơn con gái. Hoa đẹp lắm!',
  });
  await headline(person, /^Delivered at \d\d:\d\d\s\(VN\)/);
  await person.button("The courier's photo at the door").waitFor();
  await person.sees('Cảm ơn con gái. Hoa đẹp lắm!');

  const before = await balanceOf(customer);
  await person.page.getByRole('radio', { name: '5 stars' }).click();
  await person.tap('Other');
  await person.field('Tip').fill('500');
  await person.tap('Send rating and tip');
  await person.sees(/1,000.*500,000/);
  await person.tap(dong(10_000));
  await person.checkScreen('order-delivered');
  await person.tap('Send rating and tip');
  await person.sees(/^You tipped .* 10,000/);
  expect(before - (await balanceOf(customer))).toBe(10_000);
  expect((await read(customer, order)).review?.stars).toBe(5);

  // A month on, the old link is dead, and sharing makes one that works.
  await journey.advanceClock(TIMINGS.linkMs + TIMINGS.dayMs);
  await person.tap('Send the receiver a link');
  const link = sheet(person, 'The link for Mẹ').getByText(/\/track\//);
  await expect.poll(() => link.innerText()).not.toBe(changed.linkUrl);
  await journey.api.get(new URL(await link.innerText()).pathname);
  await person.tap('Close');

  // The next order shows what customers have made of this courier.
  await openOrder(person, await courier.api.accept(await customer.api.order()));
  await person.page.getByRole('img', { name: 'Rated 5 out of 5' }).waitFor();
});

test('a gift that waits for its address leads with the link, and never shows where it went', async () => {
  const journey = await startJourney();
  const { customer, courier } = await signInBoth(journey);
  const card = { design: 'birthday', surprise: false, askAddress: true, to: 'Mẹ' };
  const order = await gift(customer, { stops: [], gift: card });
  const person = await journey.open({ as: customer, path: `/order/${order.id}` });
  await headline(person, 'Waiting for an address');
  await person.checkScreen('order-awaiting-address');
  await person.tap('Send the receiver a link');
  const url = await sheet(person, 'The link for Mẹ')
    .getByText(/\/track\//)
    .innerText();
  await person.tap('Close');

  await journey.api.post(`${new URL(url).pathname}/address`, { stop: DROPOFF, deviceKey: 'k'.repeat(32) });
  await rideTo(courier, await courier.api.accept(order), 'delivering');
  await reportPosition(courier, ON_THE_WAY.halfway);
  await headline(person, 'On the way');
  await person.checkScreen('order-private-address');
  expect(await person.page.locator('.leaflet-container').count()).toBe(0);
  await rideTo(courier, order, 'delivered');
  await headline(person, /^Delivered at/);
  expect(await person.text(PLACES.tanDinh.placeName).count()).toBe(0);
  expect(await person.button(/photo at the door|Photo: Delivered/).count()).toBe(0);

  const cancelled = await gift(customer);
  await customer.api.post(`/orders/${cancelled.id}/cancel`);
  await openOrder(person, cancelled);
  await headline(person, 'Cancelled');
  expect(await person.button('Send the receiver a link').count()).toBe(0);
});

test('three drop-offs each have a link, a proof and a place, clear of a notch, and one comes back', async () => {
  const journey = await startJourney();
  const { customer, courier } = await signInBoth(journey);
  const doors = [
    { contactName: 'Chị Mai', placeName: '905 Trường Sa', ...ON_THE_WAY.halfway },
    { contactName: 'Anh Khoa', placeName: '200 Quang Trung', lat: 10.786, lng: 106.701 },
    { contactName: 'Cô Sáu', ...PLACES.tanDinh },
  ].map((door) => ({ ...DROPOFF, ...door, collectAmount: 100_000 }));
  const order = await courier.api.accept(
    await prepaid(customer, {
      type: 'collect',
      stops: [PICKUP, ...doors],
      package: { size: 'M', weightKg: 2 },
    }),
  );
  await rideTo(courier, order, 'delivering');
  await reportPosition(courier, PLACES.benThanh);
  const person = await journey.open({ as: customer, path: 'about:blank' });
  const { page } = person;
  const device = await page.context().newCDPSession(page);
  await device.send(
    'Emulation.setSafeAreaInsetsOverride' as never,
    { insets: { top: 59, bottom: 34 } } as never,
  );
  await page.goto(`/order/${order.id}`);
  await headline(person, /min from Chị Mai/);
  await person.checkScreen('order-several');
  const title = (await person.text('Cash from Chị Mai +2').boundingBox())!;
  expect(title.y).toBeGreaterThan(59);
  const markers = await page.locator('.leaflet-marker-icon').all();
  expect(markers.length).toBeGreaterThanOrEqual(4);
  for (const marker of markers)
    expect((await marker.boundingBox())!.y).toBeGreaterThan(title.y + title.height);

  await person.tap('Send the receivers their links');
  await person.tap(/^Anh Khoa/);
  const url = await sheet(person, 'The link for Anh Khoa')
    .getByText(/\/track\//)
    .innerText();
  expect((await read(customer, order)).stops.map(({ linkUrl }) => linkUrl)).toEqual([
    undefined,
    undefined,
    url,
    undefined,
  ]);
  await person.tap('Close');
  await person.button(/^Anh Khoa.*Link made/).waitFor();
  await person.tap('Close');

  await rideUntil(courier, order, (now) => currentStop(now)?.contactName === 'Anh Khoa');
  await cantDeliver(courier, order);
  await headline(person, 'Not handed over to Anh Khoa');
  await person.sees(/rides on\. You have \d+:\d\d to choose/);
  await page.getByRole('radio', { name: /^Bring it back/ }).click();
  await person.tap(/^Bring it back · /);
  await person.sees('It is going back to Chợ Bến Thành');
  await rideTo(courier, order, 'delivered');

  await headline(person, '2 of 3 delivered');
  await person.sees('The goods are back at Chợ Bến Thành.');
  await step(person, 'Cô Sáu · Chợ Tân Định').getByRole('button', { name: 'Photo: Delivered' }).waitFor();
  await step(person, 'Brought back').getByRole('button').waitFor();
  await person.checkScreen('order-partly-delivered');
  await fitsWindow(person);

  await page.goto('/orders');
  const row = person.button(/^Cash from Chị Mai \+2/);
  expect(await row.innerText()).toMatch(
    /Fee [\d,]+\s₫\s+200,000\s₫ collected\s+905 Trường Sa\s+\d+ \w+ 20\d\d/,
  );
  await person.checkScreen('orders-rows');
});
