import { chromium } from 'playwright-core';
import { expect, onTestFinished } from 'vitest';

import type { Account } from './api';
import { chromiumPath, PROJECT_ROOT, webBuild } from './paths';
import { Person, type DeviceOptions } from './person';
import { startStandIn, type StandIn } from './stand-in';

interface OpenOptions extends DeviceOptions {
  /** Opens the app already signed in. */
  as?: Account;
  path?: string;
}

export interface Journey extends Omit<StandIn, 'stop'> {
  open: (options?: OpenOptions) => Promise<Person>;
}

/** Call inside a test. Starts a fresh stand-in and a browser, and ends both with the test. */
export async function startJourney(settings: Record<string, string> = {}): Promise<Journey> {
  const { stop, ...standIn } = await startStandIn(PROJECT_ROOT, { WEB_DIR: webBuild(), ...settings });
  onTestFinished(stop);
  const browser = await chromium.launch({ executablePath: chromiumPath() });
  const people: Person[] = [];

  onTestFinished(async ({ task }) => {
    if (task.result?.state === 'fail') {
      const name = task.name.replace(/\W+/g, '-').slice(0, 40);
      await Promise.allSettled(people.map((person, index) => person.screenshot(`failed-${name}-${index}`)));
    }
    await browser.close();
    expect(people.flatMap((person) => person.crashes)).toEqual([]);
  });

  async function open({ as, path = '/', ...device }: OpenOptions = {}): Promise<Person> {
    const person = await Person.create(browser, standIn.url, device, as);
    people.push(person);
    await person.page.goto(path);
    return person;
  }

  return { ...standIn, open };
}
