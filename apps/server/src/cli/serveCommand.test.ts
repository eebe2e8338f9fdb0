import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { emptyPostgres, postgresUrl } from '../testing/databases';
import { emptyFolder } from '../testing/folders';
import { startLocalGateway } from '../testing/localGateway';
import { MAIL_PASSWORD } from '../testing/localMail';
import { freePort } from '../testing/localServer';
import { CARD } from '../testing/person';
import { newInstallation } from '../testing/production';
import { runErrand, startErrand } from '../testing/program';
import { AREA, SHOP, delivery } from '../testing/requests';

const eitherDatabase = async () => ({ DATABASE_URL: postgresUrl && (await emptyPostgres()) });

describe('errand serve', { timeout: 180_000 }, () => {
  it('goes from an empty folder to a delivered order, and logs no secret', async () => {
    const bank = await startLocalGateway();
    onTestFinished(bank.close);
    const installation = await newInstallation({
      ...(await eitherDatabase()),
      GATEWAY_URL: bank.url,
      GATEWAY_SECRET: bank.secret,
    });
    const server = await installation.serve();
    const { stranger } = server;
    expect(await stranger.get('/config')).toMatchObject({
      demo: false,
      signInMethods: ['email'],
      paymentMethods: ['wallet', 'card', 'cash'],
      areas: [],
    });

    expect((await installation.run(['operator', ' Owner@Example.com'])).code).toBe(0);
    const operator = await server.signIn('owner@example.com');
    expect((await operator.get('/operator/users')).items).toHaveLength(1);
    expect((await operator.get('/products')).items).toEqual([]);
    await operator.post('/operator/areas', { name: 'Centre', polygon: AREA });
    const courier = await server.signIn('courier@example.com');
    await operator.patch(`/operator/users/${courier.id}`, { role: 'courier', vehicle: 'Honda Wave' });
    await courier.post('/couriers/online', { online: true, ...SHOP });
    const customer = await server.signIn('customer@example.com');
    await customer.patch('/me', { contactPhone: '0905550199' });

    const order = await customer.placeAndPay(delivery({ paymentMethod: 'card' }));
    const link = await customer.post(`/orders/${order.id}/link`);
    expect(link.url).toBe(`https://errand.example/track/${link.token}`);
    const photo = (await courier.ride(order, 'delivered')).events.at(-1).photo.replace('/api', '');
    expect((await stranger.get(`/track/${link.token}`)).status).toBe('delivered');
    expect((await stranger.call('GET', photo)).status).toBe(200);
    expect(bank.paid()).toMatchObject([{ amount: 35_000 }]);

    bank.plan.mishap = () => 'error';
    await customer.post('/wallet/topup', { amount: 50_000, card: CARD });
    await stranger.call('GET', `/track/${link.token}/nothing`);
    await stranger.call('GET', `/track/${link.token}%`);
    const { code, output } = await server.stop();
    expect(code).toBe(0);
    expect(output.match(/have it send X-Forwarded-For/g)).toHaveLength(1);
    const lines = output.match(/^\{.*/gm)!.map((line) => JSON.parse(line));
    expect(lines).toContainEqual(expect.objectContaining({ route: '/api/track/:token', status: 200 }));
    expect(lines).toContainEqual(expect.objectContaining({ route: '/api/payments', userId: customer.id }));
    const secrets = [operator.token, courier.token, customer.token, link.token, photo.split('signature=')[1]];
    for (const secret of [...secrets, CARD.number, bank.secret, MAIL_PASSWORD, '@example.com', '905550199']) {
      expect(output).not.toContain(secret);
    }
    const words = JSON.stringify(lines.map(({ pid: _pid, ...line }) => line)).split(/[^\w-]+/);
    for (const { text } of installation.mail.inbox) expect(words).not.toContain(text.slice(0, 6));
  });

  it('has no fixed code, test route or sandbox, and without a gateway takes no card', async () => {
    const installation = await newInstallation(await eitherDatabase());
    const { stranger, signIn } = await installation.serve();
    const email = 'an@example.com';
    expect(await stranger.attempt('/auth/verify', { phone: '0900000001', code: '000000' })).toBe(
      'code_expired',
    );
    expect(await stranger.attempt('/auth/code', { phone: '0900000001' })).toBe('sign_in_method_off');
    await stranger.post('/auth/code', { email });
    if (installation.mail.lastCode(email) !== '000000') {
      expect(await stranger.attempt('/auth/verify', { email, code: '000000' })).toBe('wrong_code');
    }
    expect(await stranger.attempt('/test/clock', { advanceMs: 1 })).toBe('not_found');
    expect(Object.keys((await stranger.get('/openapi.json')).paths).join()).not.toMatch(/sandbox|test/);

    const customer = await signIn('binh@example.com');
    expect((await stranger.get('/config')).paymentMethods).toEqual(['wallet', 'cash']);
    expect(await customer.attempt('/wallet/topup', { amount: 50_000, card: CARD })).toBe(
      'payment_method_off',
    );
    const byCard = { ...delivery({ paymentMethod: 'card' }), agreedTotal: 35_000 };
    expect(await customer.attempt('/orders', byCard)).toBe('payment_method_off');
  });

  it('names all that is missing or wrong, repeats no value, and writes nothing', async () => {
    const DATA_DIR = emptyFolder();
    const env = { DATA_DIR, GATEWAY_URL: 'http://gateway.example/secret-path', TRUST_PROXY: 'true' };
    const { code, output } = await runErrand(['serve'], env).ended;
    expect(code).toBe(1);
    expect(output).toMatch(/TRUST_PROXY must.*GATEWAY_URL must use https.*PUBLIC_URL is missing/);
    expect(output).toMatch(/SMTP_URL or SMS_URL is missing.*GATEWAY_SECRET is missing/);
    expect(output).not.toContain('secret-path');
    expect(readdirSync(DATA_DIR)).toEqual([]);
  });

  it("and errand demo refuse each other's database", async () => {
    const real = await newInstallation(await eitherDatabase());
    await (await real.serve()).stop();
    expect(await real.run(['demo'])).toEqual({
      code: 1,
      output: expect.stringContaining('a production database'),
    });

    const demo = await newInstallation(await eitherDatabase());
    await (await startErrand(['demo'], { ...demo.env, PORT: String(await freePort()) })).stop();
    expect(await demo.run(['serve'])).toEqual({
      code: 1,
      output: expect.stringContaining('a demo database'),
    });
  });

  it('answers held polls at SIGTERM, and exits cleanly', async () => {
    const server = await (await newInstallation(await eitherDatabase())).serve();
    const customer = await server.signIn('an@example.com');
    // The refusal of one too many shows that the others are held.
    const polls = Array.from({ length: 21 }, () => customer.call('GET', '/events?wait=5'));
    expect((await Promise.race(polls)).status).toBe(429);
    expect((await server.stop()).code).toBe(0);
    expect((await Promise.all(polls)).filter(({ status }) => status === 200)).toHaveLength(20);
  });

  it('counts codes across processes, and by the address that a proxy on this machine names', async () => {
    const installation = await newInstallation(await eitherDatabase());
    const first = await installation.serve();
    const second = postgresUrl ? await installation.serve() : first;
    const ask = async ({ stranger }, email: string, forwardedFor: string) =>
      (await stranger.call('POST', '/auth/code', { email }, { 'x-forwarded-for': forwardedFor })).body.code ??
      'sent';

    expect(await ask(first, 'an@example.com', '192.0.2.1')).toBe('sent');
    expect(await ask(second, 'an@example.com', '192.0.2.2')).toBe('resend_too_soon');
    const code = installation.mail.lastCode('an@example.com');
    const guess = ({ stranger }, code) => stranger.attempt('/auth/verify', { email: 'an@example.com', code });
    for (const server of [first, second, first, second, first]) {
      expect(await guess(server, code === '111111' ? '222222' : '111111')).toBe('wrong_code');
    }
    expect(await guess(second, code)).toBe('code_expired');

    // What a client claims comes before what the proxy saw. Its port, and its place in its /64, do not count.
    const claims = (n: number) => `198.51.100.${n}, [2001:db8::${n}]:${4000 + n}`;
    const left = async (forwardedFor: string) =>
      (await first.stranger.call('GET', '/config', undefined, { 'x-forwarded-for': forwardedFor })).headers[
        'x-ratelimit-remaining'
      ];
    expect([await left(claims(1)), await left(claims(2)), await left('192.0.2.3')]).toEqual([
      '5999',
      '5998',
      '5999',
    ]);
  });
});

describe('errand operator', () => {
  it('works on a fresh folder, and keeps its files to their owner', async () => {
    const installation = await newInstallation({ DATA_DIR: join(emptyFolder(), 'data') });
    expect((await installation.run(['operator', 'owner@example.com'])).code).toBe(0);
    const operator = await (await installation.serve()).signIn('owner@example.com');
    expect((await operator.get('/me')).role).toBe('operator');
    const { DATA_DIR } = installation.env;
    const modes = ['.', ...readdirSync(DATA_DIR)].map((name) => statSync(join(DATA_DIR, name)).mode & 0o777);
    expect(modes).toEqual([0o700, 0o600, 0o600, 0o600, 0o600]);
  });

  it('says what is wrong with an account', async () => {
    expect(await runErrand(['operator', '12'], { DATA_DIR: emptyFolder() }).ended).toEqual({
      code: 1,
      output: expect.stringContaining('9 to 11 digits'),
    });
  });
});
