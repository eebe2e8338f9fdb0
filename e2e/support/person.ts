import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

import type { Lang, LatLng, Session } from '@errand/core';
import type { AxeResults } from 'axe-core';
import type { Browser, Locator, Page } from 'playwright-core';
import { expect } from 'vitest';

import { PLACES } from './api';
import { OUTPUT_DIR } from './paths';

export interface DeviceOptions {
  lang?: Lang;
  scheme?: 'light' | 'dark';
  /** Where the device is. Null denies the location permission. */
  at?: LatLng | null;
  viewport?: { width: number; height: number };
  /** The device's time zone, if not the city's. */
  timezoneId?: string;
}

type Name = string | RegExp;

const AXE = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');

/** Resolves once nothing has changed for a few frames, or after a second on a screen that never rests. */
const AT_REST = `new Promise((resolve) => {
  const until = performance.now() + 1000;
  let stillFrames = 0;
  const changes = new MutationObserver(() => (stillFrames = 0));
  changes.observe(document.body, { attributes: true, childList: true, subtree: true });
  const willEnd = ({ playState, effect }) => playState === 'running' && effect.getTiming().iterations < Infinity;
  (function look() {
    if (document.getAnimations().some(willEnd)) stillFrames = 0;
    if (stillFrames++ < 4 && performance.now() < until) return requestAnimationFrame(look);
    resolve(changes.disconnect());
  })();
})`;

/** Someone with a browser of their own: storage, permissions and connection are theirs alone. */
export class Person {
  /** Exceptions that the page did not catch, and messages that it had no words for. Any of them fails the journey. */
  readonly crashes: string[] = [];

  private constructor(
    readonly page: Page,
    private readonly scheme: 'light' | 'dark',
  ) {
    page.on('pageerror', (error) => this.crashes.push(error.stack ?? error.message));
    page.on(
      'console',
      (line) => line.text().startsWith('Uncompiled message') && this.crashes.push(line.text()),
    );
  }

  static async create(
    browser: Browser,
    url: string,
    options: DeviceOptions,
    session?: Session,
  ): Promise<Person> {
    const {
      lang = 'en',
      scheme = 'light',
      at = PLACES.benThanh,
      viewport = { width: 390, height: 844 },
      timezoneId = 'Asia/Ho_Chi_Minh',
    } = options;
    const saved =
      session && JSON.stringify({ version: 1, state: { token: session.token, user: session.user } });
    const context = await browser.newContext({
      baseURL: url,
      viewport,
      locale: lang === 'vi' ? 'vi-VN' : 'en-US',
      timezoneId,
      colorScheme: scheme,
      geolocation: at ? { latitude: at.lat, longitude: at.lng } : undefined,
      permissions: ['clipboard-read', 'clipboard-write', ...(at ? ['geolocation'] : [])],
      storageState: {
        cookies: [],
        origins: saved ? [{ origin: url, localStorage: [{ name: 'errand\\session', value: saved }] }] : [],
      },
    });
    context.setDefaultTimeout(15_000);
    return new Person(await context.newPage(), scheme);
  }

  button(name: Name): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  field(name: Name): Locator {
    return this.page
      .getByLabel(name, { exact: true })
      .and(this.page.locator('input, textarea'))
      .filter({ visible: true });
  }

  /** Screens under the top one stay in the page, so only visible text counts. */
  text(words: Name): Locator {
    return this.page.getByText(words).filter({ visible: true });
  }

  async tap(name: Name): Promise<void> {
    await this.button(name).click();
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  async sees(words: Name, timeout?: number): Promise<void> {
    await this.text(words).first().waitFor({ timeout });
  }

  async stopsSeeing(words: Name, timeout?: number): Promise<void> {
    await this.text(words).first().waitFor({ state: 'detached', timeout });
  }

  /** From Welcome, in English. */
  async signInWithPhone(phone: string): Promise<void> {
    await this.field('Phone number').fill(phone);
    await this.tap('Send code');
    await this.field('Six-digit code').fill('000000');
  }

  async moveTo({ lat, lng }: LatLng): Promise<void> {
    await this.page.context().setGeolocation({ latitude: lat, longitude: lng });
  }

  async setOffline(offline: boolean): Promise<void> {
    await this.page.context().setOffline(offline);
  }

  /** Waits for slides and fades to end. */
  async settle(): Promise<void> {
    await this.page.evaluate(AT_REST);
  }

  async screenshot(name: string): Promise<void> {
    await this.settle();
    await this.page.screenshot({ path: join(OUTPUT_DIR, `${name}.png`) });
  }

  /** Fails on a serious or critical axe fault. With PICTURES=1 it checks both themes, and saves a picture of each. */
  async checkScreen(name: string): Promise<void> {
    if (!process.env.PICTURES) return this.checkAccess(name);
    for (const colorScheme of ['light', 'dark'] as const) {
      await this.page.emulateMedia({ colorScheme });
      await this.screenshot(`${name}-${colorScheme}`);
      await this.checkAccess(`${name} in the ${colorScheme} theme`);
    }
    await this.page.emulateMedia({ colorScheme: this.scheme });
  }

  private async checkAccess(screen: string): Promise<void> {
    await this.settle();
    // Loading axe costs more than running it, so a page keeps its copy.
    if (await this.page.evaluate('!window.axe')) await this.page.evaluate(AXE);
    const violations = await this.page.evaluate<AxeResults['violations']>(
      `axe.run({ resultTypes: ['violations'] }).then(({ violations }) => violations)`,
    );
    const faults = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
      );
    expect(faults, screen).toEqual([]);
  }
}
