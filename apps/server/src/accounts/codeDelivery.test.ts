import { describe, expect, it, onTestFinished } from 'vitest';
import { startLocalMail } from '../testing/localMail';
import { startLocalServer } from '../testing/localServer';
import { startWorld } from '../testing/world';
import { mailSender, smsSender } from '../notices/senders';

async function worldWith(senders) {
  let log = '';
  const logger = { base: null, timestamp: false, stream: { write: (line: string) => void (log += line) } };
  const world = await startWorld({ codes: { kind: 'sent' }, senders }, { logger });
  const ask = (account: object, lang = 'en') =>
    world.stranger.call('POST', '/auth/code', account, { 'accept-language': lang });
  return { world, ask, log: () => log };
}

describe('codes by e-mail', () => {
  async function setUp() {
    const mail = await startLocalMail();
    onTestFinished(mail.close);
    return { mail, ...(await worldWith({ email: mailSender(mail.url, 'Errand <codes@errand.example>') })) };
  }

  it.each([
    ['en', 'Your Errand sign-in code', /^\d{6} is your Errand code/],
    ['vi', 'Mã đăng nhập Errand của bạn', /^\d{6} là mã Errand của bạn/],
  ])('signs in with a code sent in %s', async (lang, subject, text) => {
    const { mail, world, ask } = await setUp();
    await ask({ email: 'An@Example.com' }, lang);
    expect(mail.inbox).toEqual([
      { to: 'an@example.com', from: 'codes@errand.example', subject, text: expect.stringMatching(text) },
    ]);
    const person = await world.signIn({ email: 'an@example.com' }, mail.lastCode('an@example.com'));
    expect(await person.get('/me')).toMatchObject({ email: 'an@example.com' });
  });

  it("says that a refused mail was not sent, and logs none of the mail server's words", async () => {
    const { ask, log } = await setUp();
    expect((await ask({ email: 'refused@example.com' })).body.code).toBe('code_not_sent');
    expect(log()).toContain('EMESSAGE 450');
    expect(log()).not.toMatch(/Refused|Errand code/);
  });
});

describe('codes by SMS', () => {
  async function setUp() {
    const sent: { to: string; text: string; authorization?: string }[] = [];
    const service = { status: 202, answer: {} };
    const server = await startLocalServer(({ headers: { authorization } }, response, body: object) => {
      sent.push({ ...body, authorization });
      response
        .writeHead(service.status, { location: '/elsewhere' })
        .end(JSON.stringify({ ...body, ...service.answer }));
    });
    onTestFinished(server.close);
    const phone = smsSender({ url: server.url, secret: 'sms-secret', timeoutMs: 10_000 });
    return { sent, service, ...(await worldWith({ phone })) };
  }

  it.each([
    ['en', /^\d{6} is your Errand code/],
    ['vi', /^\d{6} là mã Errand của bạn/],
  ])('signs in with a code sent in %s, in one message', async (lang, text) => {
    const { sent, world, ask } = await setUp();
    await ask({ phone: '090 555 0142' }, lang);
    expect(sent).toEqual([
      { to: '+84905550142', text: expect.stringMatching(text), authorization: 'Bearer sms-secret' },
    ]);
    expect(sent[0].text.length).toBeLessThanOrEqual(70);
    const person = await world.signIn({ phone: '0905550142' }, sent[0].text.slice(0, 6));
    expect((await person.get('/me')).phone).toBe('+84905550142');
  });

  it('believes a bridge that reports a failure with a 200', async () => {
    const { service, ask } = await setUp();
    Object.assign(service, { status: 200, answer: { sent: false } });
    expect((await ask({ phone: '0905550142' })).body.code).toBe('code_not_sent');
  });

  it.each([500, 307])('takes a %i as not sent, and lets the person ask again at once', async (status) => {
    const { sent, service, ask, log } = await setUp();
    service.status = status;
    expect((await ask({ phone: '0905550142' })).body.code).toBe('code_not_sent');
    expect(sent).toHaveLength(1);
    expect(log()).toContain(`status ${status}`);
    expect(log()).not.toContain(sent[0].text.slice(0, 6));
    service.status = 200;
    expect((await ask({ phone: '0905550142' })).status).toBe(200);
  });
});
