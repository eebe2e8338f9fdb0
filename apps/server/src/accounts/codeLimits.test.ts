import { describe, expect, test } from 'vitest';
import { startWorld } from '../testing/world';

const PHONE = { phone: '0905550142' };
const numbered = (n: number) => ({ phone: `09055${String(n).padStart(5, '0')}` });

async function sendingCodes(policy = {}, parts = {}) {
  const world = await startWorld(
    { codes: { kind: 'sent', ...policy }, ...parts },
    { trustProxy: 'loopback' },
  );
  const ask = (account = PHONE, from = '192.0.2.1') =>
    world.stranger.call('POST', '/auth/code', account, { 'x-forwarded-for': from });
  const verify = (code: string, key?: string) =>
    world.stranger.attempt('/auth/verify', { ...PHONE, code }, key);
  return { world, ask, verify, lastCode: () => world.messages.at(-1)!.text.slice(0, 6) };
}

describe('a lost reply to a right code', () => {
  test('can be tried again by the device that sent it, and by no other', async () => {
    const { world, ask, verify, lastCode } = await sendingCodes();
    await ask();
    const wrong = lastCode() === '000000' ? '000001' : '000000';
    for (let guess = 0; guess < 4; guess++) expect(await verify(wrong, 'device')).toBe('wrong_code');
    expect(await verify(lastCode(), 'device')).toBe('ok');
    expect([await verify(lastCode()), await verify(lastCode(), 'another')]).toEqual([
      'code_expired',
      'code_expired',
    ]);
    expect(await verify(wrong, 'device')).toBe('wrong_code');
    const { token } = await world.stranger.post('/auth/verify', { ...PHONE, code: lastCode() }, 'device');
    const me = await world.stranger.call('GET', '/me', undefined, { authorization: `Bearer ${token}` });
    expect(me.body.phone).toBe('+84905550142');
    world.skip(5 * 60_000);
    expect(await verify(lastCode(), 'device')).toBe('code_expired');
  });
});

describe('limits on codes', () => {
  test('asking again says how long to wait, and leaves the first code good', async () => {
    const { world, ask, verify, lastCode } = await sendingCodes();
    await ask();
    world.skip(18_000);
    expect(await ask()).toMatchObject({
      status: 429,
      headers: { 'retry-after': '42' },
      body: {
        code: 'resend_too_soon',
        message: 'Wait 42 seconds before asking for another code.',
        details: { retryAfterS: 42 },
      },
    });
    expect(await verify(lastCode())).toBe('ok');
  });

  test('500 people behind one carrier address get in, and the next is told when to come back', async () => {
    const { world, ask } = await sendingCodes();
    await Promise.all(Array.from({ length: 500 }, (_, n) => ask(numbered(n))));
    expect(world.messages).toHaveLength(500);
    world.skip(20 * 60_000);
    expect((await ask()).body).toMatchObject({
      code: 'rate_limited',
      message: expect.stringContaining('40 minutes'),
    });
    expect((await ask(PHONE, '192.0.2.2')).status).toBe(200);
  }, 60_000);

  test('SMS to new numbers is bounded over all addresses, which stops no known number and no mail', async () => {
    const { ask, verify, lastCode, world } = await sendingCodes({ smsSignUpsPerHour: 3 });
    await ask();
    await verify(lastCode());
    const outcomes = [];
    for (const n of [1, 2, 3]) outcomes.push((await ask(numbered(n), `192.0.2.${n}`)).status);
    world.skip(60_000);
    outcomes.push((await ask()).status, (await ask({ email: 'an@example.com' })).status);
    expect(outcomes).toEqual([200, 200, 429, 200, 200]);
  });

  test('an outage uses up nothing, spoils no earlier code, and offers none to guess at', async () => {
    const sent: string[] = [];
    const guesses: string[] = [];
    let down = false;
    async function phone({ text }) {
      if (!down) return void sent.push(text.slice(0, 6));
      if (guesses.length === 0) guesses.push(await verify(text.slice(0, 6)));
      throw new Error('Down');
    }
    const { world, ask, verify } = await sendingCodes({}, { senders: { phone } });
    await ask();
    world.skip(60_000);
    down = true;
    for (let count = 0; count < 12; count++) expect((await ask()).body.code).toBe('code_not_sent');
    expect([...guesses, await verify(sent[0])]).toEqual(['wrong_code', 'ok']);
    down = false;
    expect((await ask()).status).toBe(200);
    expect((await ask()).body.details.retryAfterS).toBe(60);
  });
});
