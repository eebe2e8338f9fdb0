import { expect, onTestFinished } from 'vitest';

import { openThrowAway } from '../../apps/server/src/db/throwAway';
import { buildStandIn } from '../../apps/server/src/demo/standIn';
import type { Account } from './api';
import { sharedBrowser } from './browser';
import { PROJECT_ROOT, webBuild } from './paths';
import { Person, type DeviceOptions } from './person';
import { standInAt, type StandIn } from './stand-in';

interface OpenOptions extends DeviceOptions {
  /** Opens the app already signed in. */
  as?: Account;
  path?: string;
}

type Open = (options?: OpenOptions) => Promise<Person>;

export interface Journey extends StandIn {
  open: Open;
}

/** Copying the whole app is costly, so the service worker waits for `readyForOffline`. */
const HOLD_OFFLINE_COPY = `if ('serviceWorker' in navigator) {
  const register = navigator.serviceWorker.register.bind(navigator.serviceWorker);
  const allowed = new Promise((resolve) => (window.allowOfflineCopy = resolve));
  navigator.serviceWorker.register = (...details) => allowed.then(() => register(...details));
}`;

/** Call inside a test. Opens the app of any running server, such as `errand serve`, until the test ends. */
export function visitorsOf(url: string): Open {
  const people: Person[] = [];

  onTestFinished(async ({ task }) => {
    if (task.result?.state === 'fail') {
      const name = task.name.replace(/\W+/g, '-').slice(0, 40);
      await Promise.allSettled(people.map((person, index) => person.screenshot(`failed-${name}-${index}`)));
    }
    await Promise.all(people.map(({ page }) => page.context().close()));
    expect(people.flatMap((person) => person.crashes)).toEqual([]);
  });

  return async ({ as, path = '/', ...device } = {}) => {
    const person = await Person.create(await sharedBrowser(), url, device, as);
    people.push(person);
    await person.page.addInitScript(HOLD_OFFLINE_COPY);
    await person.page.goto(path);
    return person;
  };
}

/** Call inside a test. Starts a fresh stand-in, in this process to spare it loading, and ends it with the test. */
export async function startJourney(webDir = webBuild()): Promise<Journey> {
  const db = await openThrowAway(process.env.TEST_DATABASE_URL);
  onTestFinished(() => db.close());
  const { server } = await buildStandIn({ db }, { webDir });
  onTestFinished(() => server.close());
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  return { ...standInAt(url, PROJECT_ROOT), open: visitorsOf(url) };
}
