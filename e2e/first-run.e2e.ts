import { expect, test } from 'vitest';

import { emptyPostgres, postgresUrl } from '../apps/server/src/testing/databases';
import { newInstallation } from '../apps/server/src/testing/production';
import { PLACES } from './support/api';
import { checkAtBothWidths, loseNextReply } from './support/console';
import { visitorsOf } from './support/journey';
import { webBuild } from './support/paths';
import { choosePlace, dong, radio } from './support/screens';
import { goTo } from './support/tracking';
import { enterReceiver, FIND_COURIER } from './support/wizard';

const OWNER = 'owner@example.com';

async function serveEmpty() {
  const database = postgresUrl && { DATABASE_URL: await emptyPostgres() };
  const installation = await newInstallation({ WEB_DIR: webBuild(), ...database });
  const server = await installation.serve();
  return { ...installation, server, open: visitorsOf(server.url) };
}

test('from an empty installation, the console alone leads to a gift paid by transfer, and closes the day', async () => {
  const { server, open, mail, run } = await serveEmpty();
  expect((await run(['operator', OWNER])).code).toBe(0);

  async function signUp(email, name) {
    const person = await open();
    await person.field('E-mail address').fill(email);
    await person.tap('Send code');
    await person.field('Six-digit code').waitFor();
    await person.field('Six-digit code').fill(mail.lastCode(email));
    await person.field('Your name').fill(name);
    await person.tap('Get started');
    return person;
  }

  const customer = await signUp('customer@example.com', 'Linh');
  await customer.sees('Delivery not yet available here');
  expect(await customer.text(/Demo/).count()).toBe(0);
  await customer.openTab('Wallet');
  await customer.sees('No transactions yet');
  expect(await customer.button('Top up').count()).toBe(0);
  await customer.openTab('Home');

  const p = await signUp(OWNER, 'Hạnh');
  const missing = ['No service area is on', 'No couriers yet', 'No suppliers yet', 'Nobody can pay ahead'];
  for (const words of [...missing, 'No street map is loaded']) await p.sees(words);
  await p.checkScreen('first-run-console');

  await p.tap('Set up a service area');
  await p.tap('Add an area');
  await p.field('Area name').fill('Trung tâm');
  await choosePlace(p, 'Choose a place', 'cho ben thanh', /^Chợ Bến Thành/);
  await p.field('Radius').fill('6,5');
  await p.page.getByRole('group', { name: 'The area on the map' }).waitFor();
  await checkAtBothWidths(p, 'console-area-circle');
  await p.tap('Save and switch on');
  await p.sees('On: taking orders');
  await p.tap('Back');

  await p.tap('Set the bank account');
  await p.tap(/^Bank account/);
  await p.tap('Choose your bank');
  await p.tap('Vietcombank');
  await p.field('Account number').fill('0000 000 001');
  await p.field('Account name').fill('SAMPLE');
  await p.checkScreen('console-bank');
  await p.tap('Save');
  await p.tap(/^Hotline/);
  await p.field("Errand's share of fees").fill('20%');
  await p.field('Hotline').fill('1900 0000');
  await p.field('Terms of use').fill('errand.example/terms');
  await p.checkScreen('console-terms');
  await p.tap('Save');
  await p.sees('https://errand.example/terms');
  await checkAtBothWidths(p, 'console-settings');
  await p.tap('Back');

  await p.tap('Add a supplier');
  await p.tap('Add a supplier');
  await p.field('Supplier name').fill('Hoa Cô Ba');
  await p.field('Origin').fill('Đà Lạt');
  await p.field('Phone number').fill('028 3822 1234');
  await choosePlace(p, 'Choose a place', 'cho ben thanh', /^Chợ Bến Thành/);
  await p.field("Errand's share of its goods").fill('10');
  await p.page.getByRole('switch', { name: 'Approved' }).click();
  await p.tap('Save');
  await p.tap('Add a product');
  await p.field('Product name').fill('Hoa hồng');
  await p.field('Price').fill('300k');
  await p.field('Stock').fill('5');
  await p.page.getByRole('switch', { name: 'Offer it as a gift' }).click();
  await p.tap('Save');
  await p.sees('5 in stock');

  const courier = await server.signIn('courier@example.com');
  await courier.patch('/me', { name: 'Tuấn', contactPhone: '0911000002' });
  await courier.post('/me/courier-application', { vehicle: 'Honda Wave' });
  await goTo(p, '/');
  await p.tap(/^A courier has applied/);
  await p.tap('Make a courier');
  await p.tap('Grant the role');
  await p.sees('Tuấn is now a courier');
  await p.tap('Back');
  for (const words of missing) await p.stopsSeeing(words);

  // Her Home has been open all along.
  await customer.stopsSeeing('Delivery not yet available here', 40_000);
  await customer.openTab('Profile');
  await customer.button(/^Call the hotline.*1900 0000/).waitFor();
  await customer.button('Terms of use').waitFor();
  await customer.tap(/^Contact number/);
  await customer.field('Contact number').fill('+1 415 555 0100');
  await customer.tap('Save');
  await customer.sees('+14155550100');
  await customer.openTab('Home');
  await customer.tap('Send a gift');
  await customer.tap('Add Hoa hồng');
  await customer.tap('Continue');
  await enterReceiver(customer);
  await customer.tap('Review');
  await radio(customer, /^Bank transfer/).click();
  await customer.button(FIND_COURIER).or(customer.button(/^Pay /)).click();
  await customer.sees('0000000001');

  await p.button(/^A transfer is expected/).waitFor();
  await checkAtBothWidths(p, 'console-home-needs');
  await p.tap(/^A transfer is expected/);
  await p.button('Confirm it').waitFor();
  await checkAtBothWidths(p, 'console-transfers');
  await p.tap('Confirm it');
  await p.field("The bank's reference").fill('FT27006');
  await p.checkScreen('console-confirm-transfer');
  await p.tap('The money has arrived');
  await p.sees('No transfer is expected');
  await customer.sees('Finding a courier');

  await courier.post('/couriers/online', { online: true, ...PLACES.benThanh });
  const id = customer.page.url().split('/').at(-1)!;
  const { fee } = await courier.ride({ id, status: 'searching' }, 'delivered');

  await p.tap('Back');
  await p.tap(/^All orders/);
  await p.field('Order code, name or phone').fill('090 555 0143');
  await p.sees('No orders here');
  await p.field('Order code, name or phone').fill('090 555 0142');
  await p.tap(/^Gift for Mẹ/);
  await p.tap('Give a refund');
  await p.field('Amount').fill('20.000');
  await p.field('Reason').fill('Two roses were broken');
  await p.checkScreen('console-refund');
  await p.tap('Refund to the wallet');
  await p.sees('Refunded to the wallet');
  await customer.sees('Refunded to the wallet');

  await goTo(p, '/operator/suppliers');
  await p.tap(/^Hoa Cô Ba/);
  await p.tap(/^Owed to it.*270,000/);
  await p.tap('Record a payment');
  await p.field('Reference').fill('FT27007');
  await p.tap('It has been paid');
  await p.sees('Paid to the supplier');
  await checkAtBothWidths(p, 'console-supplier-account');

  await goTo(p, '/operator/couriers');
  await p.tap(/^Tuấn/);
  await p.tap('Mark settled');
  await p.tap('Yes, it is settled');
  await p.sees('Everyone is settled');

  const share = fee / 5 + 30_000 - 20_000;
  await goTo(p, '/');
  const today = p.page.getByRole('group', { name: 'Today' }).filter({ visible: true });
  await expect
    .poll(async () => (await today.innerText()).split('\n').slice(1).join(' '), { timeout: 15_000 })
    .toBe(
      `Orders under way 0 Orders finished 1 Sales ${dong(300_000 + fee)} To couriers −${dong(fee * 0.8)} ` +
        `To suppliers −${dong(270_000)} Refunds −${dong(20_000)} Errand's share ${dong(share)}`,
    );
  await p.sees('Nothing is waiting');
  await checkAtBothWidths(p, 'console-home-day');

  const { token } = JSON.parse(
    await p.page.evaluate<string>("localStorage.getItem('errand\\\\session')"),
  ).state;
  const { accounts } = await server.as({ token } as typeof courier).get('/operator/books');
  expect(accounts.filter(({ balance }) => balance !== 0)).toEqual([
    { kind: 'wallet', balance: 20_000 },
    { kind: 'bank', balance: 270_000 - 300_000 - fee },
    { kind: 'till', balance: fee * 0.8 },
    { kind: 'errand', balance: share },
  ]);
}, 300_000);

test('one code is enough, after Back, a restart and a lost reply', async () => {
  const { open, mail } = await serveEmpty();
  const p = await open();
  const email = 'linh@example.com';
  async function askForCode() {
    await p.field('E-mail address').fill(email);
    await p.tap('Send code');
    await p.sees(/You can ask for a new code in \d+ s/);
  }
  await askForCode();
  const code = mail.lastCode(email);
  await p.tap('Back');
  await askForCode();
  await p.page.reload();
  await askForCode();

  await loseNextReply(p, '/auth/verify');
  await p.field('Six-digit code').fill(code);
  await p.tap('Try again');
  await p.field('Your name').waitFor();
});
