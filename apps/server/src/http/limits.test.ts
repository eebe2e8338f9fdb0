import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { LIMITS } from '@errand/core';
import sharp from 'sharp';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { emptyFolder } from '../testing/folders';
import { startWorld } from '../testing/world';
import { BODY_BYTES } from './bodies';

const TOO_LARGE = { status: 413, body: { code: 'too_large' } };
const RATE_LIMITED = { status: 429, body: { code: 'rate_limited' } };

describe('sizes', () => {
  it('takes a body up to its limit', async () => {
    const customer = await (await startWorld()).customer();
    const ofBytes = (bytes: number) => ({ pad: 'x'.repeat(bytes - '{"pad":""}'.length) });
    expect((await customer.call('PATCH', '/me', ofBytes(BODY_BYTES))).status).toBe(200);
    expect(await customer.call('PATCH', '/me', ofBytes(BODY_BYTES + 1))).toMatchObject(TOO_LARGE);
  });

  it('takes JSON ten levels deep', async () => {
    const customer = await (await startWorld()).customer();
    const nested = (levels: number) =>
      customer.call('PATCH', '/me', Buffer.from(`{"a":${'['.repeat(levels - 1)}${']'.repeat(levels - 1)}}`), {
        'content-type': 'application/json',
      });
    expect((await nested(10)).status).toBe(200);
    expect(await nested(11)).toMatchObject(TOO_LARGE);
    expect(await nested(100_000)).toMatchObject(TOO_LARGE);
  });

  it('names the field whose text is too long', async () => {
    const customer = await (await startWorld()).customer();
    await customer.patch('/me', { name: 'x'.repeat(80) });
    expect(await customer.call('PATCH', '/me', { name: 'x'.repeat(81) })).toMatchObject({
      status: 400,
      body: { message: 'name: Use at most 80 characters.' },
    });
  });

  it('takes a photo up to its limits in bytes and pixels', async () => {
    const customer = await (await startWorld()).customer();
    const black = (width: number, height: number) =>
      sharp({ create: { width, height, channels: 3, background: 'black' } })
        .jpeg({ optimiseCoding: false })
        .toBuffer();
    const padded = async (bytes: number) => Buffer.concat([await black(8, 8)], bytes);
    expect((await customer.upload(await padded(LIMITS.photoBytes))).status).toBe(200);
    expect(await customer.upload(await padded(LIMITS.photoBytes + 1))).toMatchObject(TOO_LARGE);
    expect((await customer.upload(await black(10_000, LIMITS.photoPixels / 10_000))).status).toBe(200);
    expect(await customer.upload(await black(10_001, LIMITS.photoPixels / 10_000))).toMatchObject(TOO_LARGE);
  });
});

describe('rates', () => {
  it('holds 20 polls for one person, and frees their places when they end', async () => {
    const world = await startWorld();
    const customer = await world.customer();
    const polls = Array.from({ length: 21 }, () => customer.call('GET', '/events?wait=5'));
    expect(await Promise.race(polls)).toMatchObject(RATE_LIMITED);
    await world.operator.patch(`/operator/users/${customer.id}`, { role: 'customer' });
    expect((await Promise.all(polls)).filter(({ status }) => status === 200)).toHaveLength(20);
    expect((await customer.call('GET', '/events?wait=5')).status).toBe(200);
  });

  it('answers held polls on closing, without their time running out', async () => {
    const world = await startWorld();
    const customer = await world.customer();
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    onTestFinished(() => void vi.useRealTimers());
    const polls = Array.from({ length: 21 }, () => customer.call('GET', '/events?wait=5'));
    await Promise.race(polls);
    await world.server.close();
    expect((await Promise.all(polls)).filter(({ status }) => status === 200)).toHaveLength(20);
  });

  it.each([
    ['GET', '/me', 1200],
    ['POST', '/photos', 60],
    ['POST', '/payments', 120],
    ['POST', '/wallet/topup', 120],
  ])('limits %s %s to %i a minute for each person', async (method, path, most) => {
    const world = await startWorld({}, { rateLimits: true });
    const [eager, other] = [await world.customer(), await world.customer()];
    for (let sent = 0; sent < most; sent += 1) expect((await eager.call(method, path)).status).not.toBe(429);
    expect(await eager.call(method, path)).toMatchObject({
      ...RATE_LIMITED,
      headers: { 'retry-after': expect.any(String) },
    });
    expect((await other.call(method, path)).status).not.toBe(429);
  });

  it('limits strangers by network, with or without a made-up token', async () => {
    const { server } = await startWorld({}, { rateLimits: true });
    const left = async (remoteAddress: string, url = '/api/config') => {
      const reply = await server.inject({
        url,
        remoteAddress,
        headers: { authorization: `Bearer ${Math.random()}` },
      });
      return Number(reply.headers['x-ratelimit-remaining']);
    };
    expect(await left('2001:db8::1')).toBe(5999);
    expect(await left('2001:db8::2', '/api/me')).toBe(5998);
    expect(await left('2001:db8:0:1::1')).toBe(5999);
    const request = { url: '/api/track/!', remoteAddress: '2001:db8::3' };
    for (let sent = 2; sent < 6000; sent += 1) expect((await server.inject(request)).statusCode).toBe(404);
    expect((await server.inject(request)).statusCode).toBe(429);
    expect((await server.inject({ ...request, url: '/api/health' })).statusCode).toBe(200);
  });

  it('refuses what an unnamed proxy forwards, and ignores what a visitor claims', async () => {
    const { server } = await startWorld({}, { rateLimits: true, trustProxy: ['loopback'] });
    const from = (remoteAddress: string, claimed?: string) =>
      server.inject({
        url: '/api/config',
        remoteAddress,
        headers: claimed ? { 'x-forwarded-for': claimed } : {},
      });
    expect((await from('172.17.0.1', '203.0.113.1')).json()).toMatchObject({
      code: 'proxy_unknown',
      message: expect.stringContaining('TRUST_PROXY'),
    });
    const visits = [
      await from('172.17.0.1'),
      await from('127.0.0.1', '203.0.113.1'),
      await from('127.0.0.1', '203.0.113.2'),
      await from('203.0.113.2', '203.0.113.3'),
    ];
    expect(visits.map(({ headers }) => Number(headers['x-ratelimit-remaining']))).toEqual([
      5999, 5999, 5999, 5998,
    ]);
  });
});

describe('security headers', () => {
  async function headersOf(publicUrl: string, urls: string[]) {
    const webDir = emptyFolder();
    writeFileSync(join(webDir, 'index.html'), '<!doctype html>');
    const { server } = await startWorld({ publicUrl }, { webDir });
    return Promise.all(urls.map(async (url) => (await server.inject({ url })).headers));
  }

  it('are on pages, answers and refusals, and keep a link out of the Referer', async () => {
    const urls = ['/', '/track/token', '/api/health', '/api/me', '/api/nothing'];
    for (const headers of await headersOf('https://errand.example', urls)) {
      expect(headers).toMatchObject({
        'content-security-policy': expect.stringMatching(/default-src '(self|none)'.*frame-ancestors/),
        'x-content-type-options': 'nosniff',
        'referrer-policy': 'no-referrer',
        'strict-transport-security': expect.stringContaining('max-age=31536000'),
      });
      expect(headers).not.toHaveProperty('access-control-allow-origin');
    }
  });

  it('keep answers out of caches, and demand HTTPS only where there is some', async () => {
    const [page, answer] = await headersOf('http://localhost', ['/', '/api/config']);
    expect(answer['cache-control']).toBe('no-store');
    expect({ ...page, ...answer }).not.toHaveProperty('strict-transport-security');
  });
});
