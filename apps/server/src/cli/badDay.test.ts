import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, openSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { describe, expect, it, onTestFinished } from 'vitest';
import { emptyFolder } from '../testing/folders';
import { freePort, startLocalServer } from '../testing/localServer';
import { newInstallation } from '../testing/production';

describe('errand serve', { timeout: 120_000 }, () => {
  it.runIf(existsSync('/dev/full'))("serves on and stops cleanly when its log's disk is full", async () => {
    const { env } = await newInstallation();
    const [PORT, full] = [String(await freePort()), openSync('/dev/full', 'w')];
    const main = fileURLToPath(new URL('main.ts', import.meta.url));
    const child = spawn(process.execPath, ['--import', 'tsx', main, 'serve'], {
      env: { ...env, PORT },
      stdio: ['ignore', full, full],
    });
    onTestFinished(() => void child.kill('SIGKILL'));
    const status = () =>
      fetch(`http://127.0.0.1:${PORT}/api/config`, { signal: AbortSignal.timeout(5000) }).then(
        (reply) => reply.status,
        () => 0,
      );
    await expect.poll(status, { timeout: 60_000 }).toBe(200);
    for (let count = 0; count < 20; count++) expect(await status()).toBe(200);
    child.kill('SIGTERM');
    expect(await once(child, 'exit')).toEqual([0, null]);
  });

  it('refuses a second server on its folder, but not the next one after a crash, and says that it has no map', async () => {
    const installation = await newInstallation();
    const first = await installation.serve();
    expect(first.output()).toContain('No street map yet');
    expect((await first.stranger.get('/config')).hasStreets).toBe(false);
    expect(await installation.run(['serve'], { PORT: '0' })).toEqual({
      code: 1,
      output: expect.stringContaining('Another Errand server is using'),
    });
    await first.stop('SIGKILL');
    await installation.serve();
  });

  it("sends the operator's own SMS texts, and names what is wrong with them", async () => {
    const texts: string[] = [];
    const bridge = await startLocalServer((_request, response, { text }) =>
      response.end(String(texts.push(text))),
    );
    onTestFinished(bridge.close);
    const SMS_TEXTS_FILE = join(emptyFolder(), 'texts.json');
    const installation = await newInstallation({ SMS_URL: bridge.url, SMS_TEXTS_FILE });
    writeFileSync(SMS_TEXTS_FILE, JSON.stringify({ code: { vi: 'Ma {otp}' }, coed: {} }));
    const { output } = await installation.run(['serve']);
    expect(output).toMatch(/code\.vi must hold \{code\}.*may hold only \{code\}.*"coed"/);

    writeFileSync(SMS_TEXTS_FILE, `\uFEFF${JSON.stringify({ code: { en: 'SHOP: use {code}' } })}`);
    const { stranger } = await installation.serve();
    await stranger.post('/auth/code', { phone: '0905550142' });
    expect(texts).toEqual([expect.stringMatching(/^SHOP: use \d{6}$/)]);
    await stranger.post('/auth/verify', { phone: '0905550142', code: texts[0].slice(-6) });
    await stranger.post('/auth/code', { email: 'an@example.com' });
    expect(installation.mail.inbox[0].text).toContain('is your Errand code');
  });
});
