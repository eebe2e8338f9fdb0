import { once } from 'node:events';
import { createServer } from 'node:net';
import { TIMINGS } from '@errand/core';
import { describe, expect, onTestFinished, test } from 'vitest';
import { startLocalMail } from '../testing/localMail';
import { startLocalServer } from '../testing/localServer';
import { delivery, gift } from '../testing/requests';
import { startWorld } from '../testing/world';
import { mailSender, smsSender } from './senders';

const LONGEST_BACK_OFF_MS = 10 * 60_000;

async function loggedWorld(senders, parts = {}) {
  const log: string[] = [];
  const logger = { level: 'error', stream: { write: (line: string) => void log.push(line) } };
  return { log, world: await startWorld({ senders, ...parts }, { logger }) };
}

describe('a notice by SMS', () => {
  async function setUp(answers: string[], parts = {}) {
    const calls: { text: string; key: string }[] = [];
    const bridge = await startLocalServer(({ headers }, response, { text }) => {
      calls.push({ text, key: headers['idempotency-key'] });
      const answer = answers.shift();
      if (answer === 'cut') response.destroy();
      else if (answer !== 'hang')
        response
          .writeHead(answer === 'fail' ? 500 : 200)
          .end(JSON.stringify({ text, sent: answer !== 'unsent' }));
    });
    onTestFinished(bridge.close);
    const senders = { phone: smsSender({ url: bridge.url, timeoutMs: 2000 }) };
    const { world, log } = await loggedWorld(senders, parts);
    const [customer, productId] = [await world.customer(1_000_000), await world.product()];
    const order = () => customer.placeAndPay(gift(productId, { deliverAt: '2027-01-20T02:00:00.000Z' }));
    return { world, senders, log, calls, order };
  }

  test('outlasts a bridge that fails, hangs and drops the line, under one key, and is then sent no more', async () => {
    const { world, log, calls, order } = await setUp(['fail', 'hang', 'cut', 'unsent']);
    await order();
    for (let round = 0; round < 7; round++) await world.wait(LONGEST_BACK_OFF_MS);
    expect(calls).toEqual(Array(5).fill({ text: calls[0].text, key: calls[0].key }));
    expect(log).toHaveLength(4);
    expect(log.join()).not.toContain('/shop/');
    await order();
    await world.wait(0);
    expect(new Set(calls.map(({ key }) => key)).size).toBe(2);
  });

  test('that hangs holds up no order and no other notice', async () => {
    const { world, calls, order } = await setUp(['hang']);
    await order();
    const hanging = world.wait(0);
    await expect.poll(() => calls.length).toBe(1);
    expect((await order()).status).toBe('scheduled');
    await Promise.all([hanging, world.wait(0)]);
    expect(new Set(calls.map(({ key }) => key)).size).toBe(2);
  });

  test('is given up after ten tries, and the log says so', async () => {
    const { world, log, calls, order } = await setUp(Array(20).fill('fail'));
    await order();
    for (let round = 0; round < 12; round++) await world.wait(LONGEST_BACK_OFF_MS);
    expect(calls).toHaveLength(10);
    expect(log.at(-1)).toContain('the last try at the notice');
  });

  test("goes once from several servers, in the operator's own words", async () => {
    const smsTexts = { shop_new: { vi: 'SHOP {link}' } };
    const { world, senders, calls, order } = await setUp([], { smsTexts });
    const second = await startWorld({ db: world.services.db, senders, smsTexts });
    await order();
    await Promise.all([world.wait(0), second.wait(0)]);
    expect(calls).toMatchObject([{ text: expect.stringMatching(/^SHOP http\S+$/) }]);
  });
});

test('a notice by mail outlasts a server that hangs and one that refuses, and arrives once', async () => {
  const mail = await startLocalMail();
  onTestFinished(mail.close);
  const silent = createServer((socket) => socket.resume().on('error', () => undefined)).listen(
    0,
    '127.0.0.1',
  );
  await once(silent, 'listening');
  onTestFinished(() => void silent.close());
  const from = 'codes@errand.example';
  const turns = [
    mailSender(`smtp://127.0.0.1:${silent.address().port}`, from, 200),
    mailSender(mail.url.replace('errand:', 'errand:wrong'), from),
  ];
  const { world, log } = await loggedWorld({
    email: (message) => (turns.shift() ?? mailSender(mail.url, from))(message),
  });
  const customer = await world.signIn({ email: 'an@example.com' });
  await customer.patch('/me', { contactPhone: '0905550199', lang: 'vi' });
  const { id } = await customer.place(delivery());
  for (let round = 0; round < 5; round++) await world.wait(TIMINGS.searchMs);
  expect(log).toEqual([expect.stringContaining('ETIMEDOUT'), expect.stringContaining('EAUTH')]);
  expect(mail.inbox).toEqual([
    {
      to: 'an@example.com',
      from,
      subject: expect.stringMatching(/^Đơn \w+ đã kết thúc$/),
      text: expect.stringContaining(`/order/${id}`),
    },
  ]);
});
