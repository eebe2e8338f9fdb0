// `errand serve` as a real process, against a gateway and a bank feed that are slow, repeat themselves and are out of order.
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { emptyPostgres, postgresUrl } from '../testing/databases';
import { emptyFolder } from '../testing/folders';
import { startLocalGateway } from '../testing/localGateway';
import { CARD } from '../testing/person';
import type { Person } from '../testing/person';
import { newInstallation } from '../testing/production';
import { AREA, delivery } from '../testing/requests';

const BANK_SECRET = 'local-bank-feed-secret';
const BANK = { bankBin: '970436', account: '0000000001', name: 'SAMPLE' };

const eventually = (check: () => Promise<unknown>) => vi.waitFor(check, { timeout: 60_000, interval: 200 });
const booksOf = async (operator: Person) =>
  Object.fromEntries(
    (await operator.get('/operator/books')).accounts.map(({ kind, balance }) => [kind, balance]),
  );

async function openForBusiness(settings: object) {
  const installation = await newInstallation({
    DATABASE_URL: postgresUrl && (await emptyPostgres()),
    ...settings,
  });
  await installation.run(['operator', 'owner@example.com']);
  const server = await installation.serve();
  const [operator, customer] = [
    await server.signIn('owner@example.com'),
    await server.signIn('mai@example.com'),
  ];
  await operator.post('/operator/areas', { name: 'Centre', polygon: AREA });
  await operator.patch('/operator/settings', { bank: BANK });
  await customer.patch('/me', { name: 'Mai', contactPhone: '0905550199' });
  async function startPaying(method: string) {
    const order = await customer.place(delivery({ paymentMethod: method }));
    return { order, ...(await customer.post('/payments', { orderId: order.id, method })) };
  }
  return { installation, server, operator, customer, startPaying };
}

async function withGatewayAndFeed(settings: object = {}) {
  const gateway = await startLocalGateway();
  onTestFinished(gateway.close);
  const outside = {
    GATEWAY_URL: gateway.url,
    GATEWAY_SECRET: gateway.secret,
    GATEWAY_TAKES: 'Card, page',
    BANK_SECRET,
  };
  return { gateway, ...(await openForBusiness({ ...outside, ...settings })) };
}

describe('errand serve', { timeout: 180_000 }, () => {
  it('takes a prepaid order with only a bank account, confirmed by hand', async () => {
    const { server, operator, customer, startPaying } = await openForBusiness({});
    expect((await customer.get('/config')).paymentMethods.toSorted()).toEqual(['cash', 'transfer', 'wallet']);
    const { order, transfer } = await startPaying('transfer');
    expect(await operator.events()).toContainEqual(expect.objectContaining({ kind: 'bank', amount: 35_000 }));
    const money = { id: 'FT1', amount: 35_000, memo: transfer.memo };
    expect(await server.as({ token: 'sandbox' } as Person).attempt('/bank/transfers', money)).toBe(
      'signed_out',
    );
    await operator.post('/operator/transfers', money);
    expect((await customer.order(order)).status).toBe('searching');
  });

  it('keeps the books with a slow gateway that cannot void, and a feed that repeats and reorders across a crash', async () => {
    const { gateway, installation, server, operator, customer, startPaying } = await withGatewayAndFeed();
    gateway.plan.delayMs = (call) => (call === 'lookUp' ? 1500 : 200);
    gateway.plan.canVoid = false;
    const [paid, givenUp, sent] = [
      await startPaying('card'),
      await startPaying('card'),
      await startPaying('transfer'),
    ];
    const callBack = (on: typeof server, id: string) =>
      on.stranger.post(gateway.callbackPath(id)!, { amount: 1 });

    // The answer to this early callback's look-up is still on its way when the later ones are asked.
    await callBack(server, paid.id);
    expect((await customer.post(`/payments/${givenUp.id}/cancel`)).status).toBe('failed');
    for (const { id } of [paid, givenUp]) gateway.approve(id);
    await Promise.all([givenUp, paid, paid, givenUp].map(({ id }) => callBack(server, id)));
    await eventually(async () =>
      expect(await booksOf(operator)).toMatchObject({ gateway: -70_000, wallet: 35_000 }),
    );

    const parts = [15_000, 25_000].map((amount, id) => ({ id, amount, memo: `CT ${sent.transfer.memo}` }));
    const report = (on: typeof server, transfers: object[]) =>
      Promise.all(
        transfers.map((transfer) =>
          on.as({ token: BANK_SECRET } as Person).post('/bank/transfers', transfer),
        ),
      );
    await report(server, [parts[1]!, parts[1]!]);
    await server.stop('SIGKILL');
    const restarted = await installation.serve();
    await report(restarted, [...parts, ...parts]);
    await callBack(restarted, paid.id);

    const statuses = [paid, givenUp, sent].map(
      async ({ order }) => (await restarted.as(customer).order(order)).status,
    );
    expect(await Promise.all(statuses)).toEqual(['searching', 'draft', 'searching']);
    expect(await booksOf(restarted.as(operator))).toMatchObject({
      gateway: -70_000,
      bank: -40_000,
      order: 70_000,
      wallet: 40_000,
    });
  });

  it('answers "pending" when the gateway takes 12 seconds, and finishes by itself', async () => {
    const { gateway, customer } = await withGatewayAndFeed();
    gateway.plan.delayMs = () => 12_000;
    expect((await customer.post('/wallet/topup', { amount: 50_000, card: CARD })).status).toBe('pending');
    await eventually(async () => expect(await customer.balance()).toBe(50_000));
    expect(gateway.charges).toHaveLength(1);
  });

  it.skipIf(postgresUrl)('learns of later charges and transfers after a backup is restored', async () => {
    const { gateway, installation, server, operator, customer, startPaying } = await withGatewayAndFeed();
    const before = await startPaying('transfer');
    const backup = emptyFolder();
    expect((await installation.run(['backup', backup])).code).toBe(0);
    const after = await startPaying('transfer');
    const charged = await customer.post('/wallet/topup', { amount: 50_000, card: CARD });
    const unpaid = await startPaying('card');
    await server.stop();

    const restored = await installation.serve({ DATA_DIR: backup });
    const [feed, owner] = [restored.as({ token: BANK_SECRET } as Person), restored.as(operator)];
    const path = gateway.callbackPath(charged.id)!;
    for (const _replay of [1, 2]) {
      for (const [id, { transfer }] of [before, after].entries())
        await feed.post('/bank/transfers', { id, amount: 35_000, memo: transfer.memo });
      for (const called of [path.replace('.50000.', '.900000.'), gateway.callbackPath(unpaid.id)!, path])
        await restored.stranger.post(called);
    }
    await eventually(async () => expect((await booksOf(owner)).unmatched).toBe(85_000));
    expect((await restored.as(customer).order(before.order)).status).toBe('searching');

    const { items } = await owner.get('/operator/transfers?status=unmatched');
    const lost = items.find(({ source }) => source === 'gateway');
    expect([items.length, lost]).toMatchObject([2, { bankId: charged.id, amount: 50_000, userName: 'Mai' }]);
    await owner.post(`/operator/transfers/${lost.id}/match`, { userId: customer.id });
    expect(await restored.as(customer).balance()).toBe(50_000);
  });
});
