import { describe, expect, test } from 'vitest';
import { collect, delivery } from '../testing/requests';
import { startWorld } from '../testing/world';

const PHONE = { phone: '0905550142' };
const MINUTE = 60_000;
const DAY = 86_400_000;

async function sendingCodes() {
  const sent: { to: string; code: string }[] = [];
  const world = await startWorld({
    codes: { kind: 'sent' },
    senders: { phone: async ({ to, text }) => void sent.push({ to, code: text.slice(0, 6) }) },
  });
  const ask = (account: object = PHONE) => world.stranger.attempt('/auth/code', account);
  const verify = (code: string) => world.stranger.attempt('/auth/verify', { ...PHONE, code });
  const right = () => sent.at(-1)!.code;
  return { world, sent, ask, verify, right, wrong: () => (right() === '000000' ? '000001' : '000000') };
}

describe('codes', () => {
  test('a code is six digits, stored hashed, and good once', async () => {
    const { world, sent, ask, verify, right, wrong } = await sendingCodes();
    expect(await verify('000000')).toBe('code_expired');
    await ask();
    expect(sent).toEqual([{ to: '+84905550142', code: expect.stringMatching(/^\d{6}$/) }]);
    expect(
      (await world.services.db.read.selectFrom('signInCodes').selectAll().executeTakeFirst())!.codeHash,
    ).not.toContain(right());
    expect(await verify(wrong())).toBe('wrong_code');
    expect((await Promise.all([verify(right()), verify(right())])).sort()).toEqual(['code_expired', 'ok']);
  });

  test('five wrong guesses use it up, also when sent at once', async () => {
    const { ask, verify, right, wrong } = await sendingCodes();
    await ask();
    const guesses = await Promise.all(Array.from({ length: 8 }, () => verify(wrong())));
    expect(guesses.filter((outcome) => outcome === 'wrong_code')).toHaveLength(5);
    expect(await verify(right())).toBe('code_expired');
  });

  test('it ends after 5 minutes', async () => {
    const { world, ask, verify, right } = await sendingCodes();
    await ask();
    world.skip(5 * MINUTE);
    expect(await verify(right())).toBe('code_expired');
  });

  test('resends wait 60 s and stop at 10 a day, however the number is spelt, and a refused one sends nothing', async () => {
    const { world, sent, ask } = await sendingCodes();
    for (let count = 0; count < 10; count++) {
      expect([await ask(), await ask({ phone: '+84 905 550 142' })]).toEqual(['ok', 'resend_too_soon']);
      world.skip(MINUTE);
    }
    expect(await ask({ phone: '84905550142' })).toBe('too_many_codes');
    expect(sent).toHaveLength(10);
    world.skip(DAY);
    expect(await ask()).toBe('ok');
  });

  test('only the methods that are set up are offered and accepted', async () => {
    const { world, ask } = await sendingCodes();
    expect((await world.stranger.get('/config')).signInMethods).toEqual(['phone']);
    expect(await ask({ email: 'linh@example.com' })).toBe('sign_in_method_off');
  });
});

describe('accounts', () => {
  test('every spelling of a number, or of an e-mail address, is one new customer', async () => {
    const world = await startWorld();
    const spellings = ['0844666531', '844666531', '84844666531', '+84 844 666 531', '(084) 466-65.31'];
    const people = await Promise.all(spellings.map((phone) => world.signIn({ phone, role: 'operator' })));
    expect(new Set(people.map((person) => person.id)).size).toBe(1);
    expect(await people[0]!.patch('/me', { name: ' Linh ', role: 'operator' })).toMatchObject({
      role: 'customer',
      name: 'Linh',
      phone: '+84844666531',
    });
    expect(await people[0]!.get('/wallet')).toEqual({
      balance: 0,
      collected: 0,
      collections: [],
      dues: [],
      items: [],
      nextCursor: null,
    });
    expect((await world.signIn({ email: ' Linh@Example.com' })).id).toBe(
      (await world.signIn({ email: 'linh@example.com' })).id,
    );
    for (const phone of ['08446665', '084466653112'])
      expect(await world.stranger.attempt('/auth/code', { phone })).toBe('invalid_input');
  });

  test('a token is stored hashed, and ends on sign-out or after 90 idle days', async () => {
    const world = await startWorld();
    const [leaving, idle, busy] = [
      await world.signIn(PHONE),
      await world.signIn(PHONE),
      await world.signIn(PHONE),
    ];
    expect(
      JSON.stringify(await world.services.db.read.selectFrom('sessions').selectAll().execute()),
    ).not.toContain(busy.token);
    await leaving.post('/auth/sign-out');
    expect((await leaving.call('GET', '/me')).status).toBe(401);
    world.skip(89 * DAY);
    await busy.get('/me');
    world.skip(DAY);
    expect([(await idle.call('GET', '/me')).status, (await busy.call('GET', '/me')).status]).toEqual([
      401, 200,
    ]);
  });

  test('an operator finds an applicant, grants the role and revokes it', async () => {
    const { operator, signIn } = await startWorld();
    const applicant = await signIn(PHONE);
    await applicant.patch('/me', { name: 'Đặng Tuấn' });
    await applicant.post('/me/courier-application', { vehicle: 'Honda Wave' });
    const search = async (query: string) =>
      (await operator.get(`/operator/users?${query}`)).items.map((user) => user.id);
    for (const query of ['applied=true', 'q=DANG tuan', 'q=090 555 0142'])
      expect(await search(query)).toEqual([applicant.id]);
    expect(await search('q=%25')).toEqual([]);

    const grant = (role: string) => operator.patch(`/operator/users/${applicant.id}`, { role });
    expect(await grant('courier')).toMatchObject({ role: 'courier', vehicle: 'Honda Wave' });
    expect(await search('applied=true')).toEqual([]);
    expect(await applicant.get('/couriers/me')).toEqual({ online: false });
    await grant('customer');
    expect((await applicant.call('GET', '/couriers/me')).status).toBe(403);
    expect(
      (await operator.call('PATCH', `/operator/users/${operator.id}`, { role: 'customer' })).body.code,
    ).toBe('last_operator');
  });

  test('addresses are saved, changed and removed', async () => {
    const customer = await (await startWorld()).customer();
    const home = await customer.post('/me/addresses', {
      label: 'Nhà',
      text: '12/3 Lê Lợi',
      lat: 10.77,
      lng: 106.7,
    });
    expect((await customer.get('/me/addresses')).items).toEqual([home]);
    const path = `/me/addresses/${home.id}`;
    await customer.must('PATCH', path, { label: 'Nhà mẹ', directions: 'Lầu 2', userId: 'other' });
    await customer.must('PATCH', path, {});
    expect((await customer.get('/me/addresses')).items).toEqual([
      { ...home, label: 'Nhà mẹ', directions: 'Lầu 2' },
    ]);
    expect(await customer.must('PATCH', path, { directions: '' })).toMatchObject({
      label: 'Nhà mẹ',
      directions: '',
    });
    await customer.must('DELETE', path);
    expect((await customer.get('/me/addresses')).items).toEqual([]);
  });

  test('deleting waits for active orders and money, and then leaves nothing of the person', async () => {
    const world = await startWorld();
    const [customer, courier] = [await world.signIn(PHONE), await world.courier()];
    await customer.patch('/me', { name: 'Linh' });
    const remove = async (person = customer) => (await person.call('DELETE', '/me')).body.code;
    const order = await customer.place(collect({ note: 'Riêng tư' }));
    expect(await remove()).toBe('account_in_use');
    await courier.ride(order, 'delivered', { collectedAmount: 200_000 });
    expect(await remove()).toBe('account_in_use');
    await world.operator.post(`/operator/settlements/${order.id}/return`, { via: 'wallet' });
    expect([await remove(), await remove(courier)]).toEqual(['account_in_use', 'account_in_use']);
    await world.operator.post(`/operator/users/${customer.id}/payout`, {
      amount: 200_000,
      reference: 'Cash',
    });

    expect([await remove(), await remove()]).toEqual([undefined, 'signed_out']);
    expect(JSON.stringify(await world.operator.order(order))).not.toMatch(/Linh|Riêng tư|905550142/);
    const returning = await world.signIn(PHONE);
    expect(returning.id).not.toBe(customer.id);
    expect((await returning.place(delivery())).status).toBe('searching');
  });
});
