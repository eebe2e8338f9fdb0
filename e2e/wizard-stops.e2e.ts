import type { Order } from '@errand/core';
import { expect, test } from 'vitest';

import { PHONES, PLACES } from './support/api';
import { collectInFull, dropOff, pickUp, takeCash } from './support/courier';
import { ordersOf, signInBoth } from './support/customers';
import { startJourney } from './support/journey';
import type { Person } from './support/person';
import { choosePlace, fitsWindow, readyForOffline, searchPlace } from './support/screens';
import { countTaps, FIND_COURIER, startDelivery, trackedOrder } from './support/wizard';

const SEARCH = 'Search for a place or address';

// Made-up people. The stand-in's map knows four of these doors.
const MESSAGES = [
  'Chị Mai 0905 550 142, lầu 3, 905 Trường Sa PN, thu 350k',
  'Người nhận: Anh Khoa\nSĐT: 0905.550.143\nĐịa chỉ: 201B Nguyễn Chí Thanh, Quận 5\nCOD: 510.000đ',
  'Tầng 5, 72 Lê Thánh Tôn, Q1 - Bé Na 0905550144 thu 1tr2',
  'Cô Sáu 0905550145, 284 Cống Quỳnh Q1',
  'giao cho c Hằng 15/2 Trần Khánh Dư p.Tân Định q1 sdt 0905550146 thu 420k nha',
  'Chú Bảy 0905550147, 2 Hải Triều Q1 (gọi trước khi giao), thu 90k',
];

async function copy({ page }: Person, text: string) {
  await page.evaluate(`navigator.clipboard.writeText(${JSON.stringify(text)})`);
}

test('a seller pastes six messages and has one order searching within 12 taps; a courier finishes it offline', async () => {
  const journey = await startJourney();
  const { customer, courier } = await signInBoth(journey);
  const yesterday = await customer.api.order();
  await customer.api.post(`/orders/${yesterday.id}/cancel`);
  const p = await journey.open({ as: customer });
  await copy(p, MESSAGES.join('\n\n'));

  const taps = await countTaps(p);
  await p.tap('Deliver');
  await p.field('Weight').click();
  await p.page.keyboard.type('4500g');
  await p.sees('= 4.5 kg');
  await p.tap('Continue');
  await p.button(/^Pick up where\? .*Chợ Bến Thành/).waitFor();
  await p.tap('Paste messages');
  await p.sees('Our map does not have number 905.');
  await p.checkScreen('wizard-pasted-pin');
  await p.tap('Use this place');
  await p.sees('Our map does not have number 15/2.');
  await p.tap('Use this place');
  await p.sees(/^2,570,000/);
  await p.button('Reorder').waitFor();
  await p.checkScreen('wizard-several');
  await p.tap('Reorder');
  await p.stopsSeeing('Reorder');
  await p.tap('Review');
  await p.sees(/25,000\s₫ extra stops/);
  await p.sees(/the way back costs \d+,000/);
  await p.checkScreen('wizard-review-several');
  await p.tap(FIND_COURIER);
  const order = await trackedOrder(p, customer);
  expect(await taps()).toBe(9);

  const doors = order.stops.slice(1);
  const byPhone = [...doors].sort((a, b) => a.contactPhone.localeCompare(b.contactPhone));
  expect(doors).not.toEqual(byPhone);
  expect(order).toMatchObject({ type: 'collect', collectAmount: 2_570_000, package: { weightKg: 4.5 } });
  expect(
    byPhone.map((door) => [door.contactName, door.collectAmount, door.precision, door.directions]),
  ).toEqual([
    ['Chị Mai', 350_000, 'street', 'lầu 3'],
    ['Anh Khoa', 510_000, 'exact', undefined],
    ['Bé Na', 1_200_000, 'exact', 'Tầng 5'],
    ['Cô Sáu', undefined, 'exact', undefined],
    ['c Hằng', 420_000, 'street', undefined],
    ['Chú Bảy', 90_000, 'exact', 'gọi trước khi giao'],
  ]);
  expect(byPhone[0].placeName).toBe('905 Trường Sa, Quận Phú Nhuận');

  await courier.api.accept(order);
  const rider = await journey.open({ as: courier, path: `/job/${order.id}` });
  await rider.button('I have arrived').waitFor();
  await readyForOffline(rider);
  await rider.setOffline(true);
  await rider.tap('I have arrived');
  if (order.paymentMethod === 'cash') await takeCash(rider);
  await pickUp(rider);
  await rider.tap('Start delivery');
  for (const door of doors) await (door.collectAmount ? collectInFull(rider) : dropOff(rider));
  const stored = () => customer.api.get<Order>(`/orders/${order.id}`);
  expect((await stored()).status).toBe('accepted');

  await rider.setOffline(false);
  await expect.poll(stored, { timeout: 30_000 }).toMatchObject({ status: 'delivered', claims: [] });
  expect((await stored()).stops.filter(({ photoId }) => photoId)).toHaveLength(7);
  expect(await customer.api.get('/wallet')).toMatchObject({ collected: 2_570_000 });
}, 180_000);

test('an address outlives its pin, directions do not outlive their door, and a doubtful number is asked about', async () => {
  const journey = await startJourney();
  const { customer } = await signInBoth(journey);
  const p = await journey.open({ as: customer });
  await startDelivery(p);
  await p.tap('Pick up where?');
  await p.field(SEARCH).fill('https://maps.app.goo.gl/abc123');
  await p.sees('A short map link holds no position');
  await searchPlace(p, '220/15 Xô Viết Nghệ Tĩnh, Bình Thạnh (cổng xanh)', /^Use as typed/);
  await p.sees('Check the pin');
  await p.page.getByRole('application').press('ArrowUp');
  await p.sees('The courier will ride to this pin');
  expect(await p.field('Address').inputValue()).toBe('220/15 Xô Viết Nghệ Tĩnh, Quận Bình Thạnh');
  await p.tap('Use this place');

  await choosePlace(p, 'Deliver where?', 'Lầu 3, 336 Hai Bà Trưng Q1', /336 Hai Bà Trưng/);
  expect(await p.field('Directions (optional)').inputValue()).toBe('Lầu 3');
  await p.field("Receiver's name").fill('Mẹ');
  await p.field("Receiver's phone").fill('090 555 014');
  await p.page.getByRole('switch', { name: 'Collect cash from the receiver' }).click();
  await p.tap('Review');
  await p.sees('Not ready yet: Enter the amount to collect.');
  await p.field('Amount to collect').fill('1tr5');
  await p.sees(/^= 1,500,000/);
  await p.stopsSeeing('Enter the amount to collect.');
  await p.checkScreen('wizard-stop-fields');
  await p.tap('Another place');
  await searchPlace(p, 'Ga Sài Gòn');
  expect(await p.field('Directions (optional)').inputValue()).toBe('');
  await p.tap('Address and pin');
  await p.field('Address').fill('Ga Sài Gòn, cổng số 2');
  await p.tap('Use this place');

  await p.tap('Review');
  await p.sees('Is this right?');
  await p.checkScreen('wizard-doubtful-phone');
  await p.tap('Change the number');
  await p.tap('Review');
  await p.tap('Yes, it is right');
  await p.sees('4 of 4');
  await p.sees('cổng xanh');
  await p.tap('Back');
  await p.tap('Review');
  await p.tap(FIND_COURIER);
  const { stops, ...order } = await trackedOrder(p, customer);
  expect(order).toMatchObject({ type: 'collect', collectAmount: 1_500_000, package: { size: 'M' } });
  expect(stops).toMatchObject([
    { placeName: '220/15 Xô Viết Nghệ Tĩnh, Quận Bình Thạnh', directions: 'cổng xanh' },
    { placeName: 'Ga Sài Gòn, cổng số 2', lat: 10.7822, contactPhone: '+8490555014' },
  ]);
  expect([stops[0].precision, stops[1].directions]).toEqual([undefined, undefined]);
});

test('a late location and a hanging search never choose for the customer', async () => {
  const journey = await startJourney();
  const p = await journey.open({ as: await journey.api.signIn(PHONES.customer), at: PLACES.tanDinh });
  let answer = () => {};
  const answered = new Promise<void>((resolve) => (answer = resolve));
  await p.page.route(/\/api\/places(\/reverse|\?q=Ga)/, (route) => answered.then(() => route.continue()));
  await startDelivery(p);
  const asked = p.page.waitForRequest(/places\/reverse/);
  await p.tap(/Use my current location$/);
  const lookUp = await asked;

  await p.tap('Pick up where?');
  await p.field(SEARCH).fill('Chợ Bến Thành');
  const market = p.page
    .getByRole('dialog')
    .getByRole('button', { name: /^Chợ Bến Thành/ })
    .first();
  await market.waitFor();
  await p.field(SEARCH).fill('Ga Sài Gòn');
  await p.page.getByRole('dialog').getByRole('progressbar').waitFor();
  expect(await market.isDisabled()).toBe(true);
  await searchPlace(p, 'Chợ Bến Thành');

  await p.button(/^Pick up where\? .*Chợ Bến Thành/).waitFor();
  answer();
  await (await lookUp.response()).finished();
  await p.settle();
  await p.button(/^Pick up where\? .*Chợ Bến Thành/).waitFor();
});

test('at 320 px: repeats and an eleventh message are named, a message that search missed is kept, and a faulty door is found', async () => {
  const journey = await startJourney();
  const { customer } = await signInBoth(journey);
  const p = await journey.open({ as: customer, viewport: { width: 320, height: 568 } });
  await startDelivery(p);
  await choosePlace(p, 'Pick up where?', 'Chợ Bến Thành');
  const names = ['An', 'Bình', 'Chi', 'Dung', 'Giang', 'Hoa', 'Khánh', 'Lan', 'Minh', 'Nga', 'Oanh'];
  const messages = names.map(
    (name, index) => `Chị ${name} 09055501${10 + index}, 72 Lê Thánh Tôn Q1, thu 1tr${index ? '' : 2}`,
  );
  messages[1] = 'Chị Bình 0905550111, lầu 2, 284 Cống Quỳnh Q1, thu 1tr';
  await p.page.route(/\/api\/places\?q=.*284/, (route) => route.fulfill({ status: 500 }), { times: 1 });
  await p.tap('Deliver where?');
  await p.field(SEARCH).fill([messages[0], ...messages].join('\n'));
  await p.sees('Left for another order: Chị Oanh');
  await p.sees('1 message was already in the list');
  await fitsWindow(p);

  await p.tap('Review');
  await p.sees('Not ready yet: Stop 3 · Choose a place.');
  await expect.poll(async () => (await p.button(/^Stop 3 /).boundingBox()).y).toBeLessThan(100);
  await p.checkScreen('wizard-several-320');
  await p.tap(/^Stop 3 .*Find it on the map/);
  await p.page
    .getByRole('dialog')
    .getByRole('button', { name: /284 Cống Quỳnh/ })
    .first()
    .click();
  await p.sees(/One order collects at most 10,000,000/);
  await p.tap(/^Stop 4 /);
  await p.field("Receiver's phone").fill('12');
  await p.sees('Not ready yet: Stop 4 · Enter a Vietnamese phone number');
  await p.tap('Move up');
  await p.sees('Not ready yet: Stop 3 · Enter a Vietnamese phone number');
  await p.tap('Remove');
  await p.stopsSeeing(/Enter a Vietnamese phone number/);
  await p.tap('Review');
  await p.tap(FIND_COURIER);
  await trackedOrder(p, customer);
  const [{ stops, collectAmount }] = await ordersOf(customer);
  expect([stops.length, collectAmount]).toEqual([10, 9_200_000]);
  expect(stops[2]).toMatchObject({ contactName: 'Chị Bình', directions: 'lầu 2', collectAmount: 1_000_000 });
});
