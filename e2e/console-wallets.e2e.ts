import { expect, test } from 'vitest';

import { checkAtBothWidths, loseNextReply, SAMPLE_BALANCE, startConsole } from './support/console';
import { rideTo } from './support/rides';
import { dong, radio } from './support/screens';

test('a payout whose reply is lost shows at once, and is made once though it is repeated after a restart', async () => {
  const { journey, operator, wallet } = await startConsole();
  const p = await journey.open({ as: operator, path: '/operator/people' });
  await p.field('Name, phone or e-mail').fill('090 000 0004');
  await p.stopsSeeing('Minh');
  await p.tap(/^Lan/);
  async function payOut() {
    await p.tap('Record a payout');
    await p.field('Amount').fill('300.000');
    await p.field('Reference').fill('VCB 0042');
    await p.tap('Take it off the wallet');
  }
  await loseNextReply(p, '/payout');
  await payOut();
  await p.sees('Errand cannot be reached');
  await p.sees(`The wallet holds ${dong(SAMPLE_BALANCE - 300_000)}`);
  await p.checkScreen('console-payout');
  await p.tap('Close');
  await p.tap('Discard');
  await p.sees('VCB 0042');

  await p.page.reload();
  await payOut();
  await p.sees('Payout recorded');
  expect((await wallet()).balance).toBe(SAMPLE_BALANCE - 300_000);

  await payOut();
  await expect.poll(async () => (await wallet()).balance, { timeout: 15_000 }).toBe(SAMPLE_BALANCE - 600_000);
});

test("a person's page leads to their orders, and their wallet and amount due are put right", async () => {
  const { journey, operator, customer, courier, wallet } = await startConsole();
  await rideTo(courier, await courier.api.accept(await customer.api.order()), 'delivered');
  await (await journey.api.signIn('0912345678')).api.order({ type: 'collect', collectAmount: 50_000 });
  const p = await journey.open({ as: operator, path: `/operator/people/${customer.user.id}` });
  async function adjust(way: RegExp, amount: string) {
    await radio(p, way).click();
    await p.field('Amount').fill(amount);
    await p.field('Reason').fill('Agreed by phone');
    await p.tap('Make the adjustment');
    await p.button('Make the adjustment').waitFor({ state: 'detached' });
  }

  await p.tap('Adjust the wallet');
  await p.checkScreen('console-adjust');
  await adjust(/^Take from it/, '50.000');
  await p.sees(dong(SAMPLE_BALANCE - 50_000));

  await p.tap('Their orders');
  await p.sees('Parcel for Mẹ');
  expect(await p.text('Cash from Mẹ').count()).toBe(0);
  await p.tap(/^Parcel for Mẹ/);
  await p.tap('Adjust the amount due');
  await adjust(/^They owe more/, '30k');
  await p.tap(/^Lan.*Customer/);
  await p.button(/^Amount due.*30,000/).waitFor();
  await checkAtBothWidths(p, 'console-person');
  await p.tap(/^Amount due.*30,000/);
  await adjust(/^They paid it in cash/, '10k');
  await p.tap(/^Amount due.*20,000/);
  await adjust(/^Waive it/, '20k');
  expect(await wallet()).toMatchObject({ balance: SAMPLE_BALANCE - 50_000, dues: [] });
  const { accounts } = await operator.api.get<{ accounts: object[] }>('/operator/books');
  expect(accounts).toContainEqual({ kind: 'due', balance: 0 });
});

test('stray transfers are matched or sent back, and withdrawals paid or refused', async () => {
  const { journey, operator, customer, wallet } = await startConsole();
  await customer.api.post('/wallet/topup', { amount: 70_000, method: 'transfer' });
  for (const amount of [100_000, 200_000])
    await customer.api.post('/wallet/withdrawals', {
      amount,
      bankBin: '970436',
      account: '0000000002',
      name: 'LAN',
    });
  for (const amount of [9000, 5000]) await operator.api.post('/operator/transfers', { id: amount, amount });
  const p = await journey.open({ as: operator, path: '/operator/transfers?show=unmatched' });

  await p.tap('Add a transfer');
  await p.field('Amount').fill('70.000');
  await p.field('Memo').fill('nap tien');
  await p.field("The bank's reference").fill('FT1');
  await p.tap('The money has arrived');
  await p.sees('nap tien');
  await checkAtBothWidths(p, 'console-unmatched');
  await p.button('Match it').first().click();
  await p.checkScreen('console-match');
  await p.tap(/^Lan.*70,000/);
  await p.tap('Yes, it is theirs');
  await p.stopsSeeing('nap tien');
  await p.button('Match it').first().click();
  await p.field('Name, phone or e-mail').fill('lan');
  await p.tap(/^Lan.*090 000 0004/);
  await p.tap('Yes, it is theirs');
  await expect.poll(() => p.button('Send it back').count()).toBe(1);
  await p.tap('Send it back');
  await p.field("The bank's reference").fill('FT2');
  await p.tap('It has been sent');
  await p.sees('Every transfer has its owner');

  await p.tap('Back');
  await p.tap(/^A withdrawal is waiting.*200,000/);
  await p.button('Pay it').first().waitFor();
  await checkAtBothWidths(p, 'console-withdrawals');
  await p.button('Pay it').first().click();
  await p.page.getByRole('img', { name: "QR code for your bank's app" }).waitFor();
  await p.field("The bank's reference").fill('FT3');
  await p.checkScreen('console-pay-withdrawal');
  await p.tap('It has been sent');
  await expect.poll(() => p.button('Refuse it').count()).toBe(1);
  await p.tap('Refuse it');
  await p.field('Reason').fill('No such account');
  await p.tap('Put it back in the wallet');
  await p.sees('No withdrawal is waiting');
  expect((await wallet()).balance).toBe(SAMPLE_BALANCE + 70_000 + 5000 - 200_000);
});
