import { expect, test, vi } from 'vitest';
import { testDatabase } from '../testing/databases';
import { commit } from './commit';
import { timerRunner } from './timers';

async function setUp() {
  let now = 1_000_000;
  const around = { db: await testDatabase(), clock: { now: () => now }, reportError: vi.fn() };
  return {
    ...around,
    skip: (ms: number) => void (now += ms),
    set: (key: string, inMs?: number) =>
      commit(around, async (change) =>
        change.setTimer('notice', key, inMs === undefined ? undefined : now + inMs),
      ),
    runner: (run) => timerRunner(around, [{ kind: 'notice', atOnce: 5, leaseMs: 30_000, run }]),
  };
}

test('each timer runs once when due, however many runners there are, and not once cleared or rolled back', async () => {
  const { db, clock, set, skip, runner } = await setUp();
  const keys = Array.from({ length: 23 }, (_, index) => `key ${index}`);
  for (const key of [...keys, 'cleared']) await set(key, 1000);
  await set('cleared');
  await commit({ db, clock }, async (change) => {
    change.setTimer('notice', 'rolled back', 0);
    throw new Error('Refused.');
  }).catch(() => undefined);
  const ran: string[] = [];
  const runners = [1, 2, 3].map(() => runner(async (key) => void ran.push(key)));

  for (const [ms, expected] of [
    [999, []],
    [1, keys],
    [60_000, keys],
  ]) {
    skip(ms);
    await Promise.all(runners.map((each) => each.runDue()));
    expect(ran.toSorted()).toEqual(expected.toSorted());
  }
});

test('one that fails backs off, is named in the log, and holds up no other', async () => {
  const { set, skip, runner, reportError } = await setUp();
  for (const key of ['bad', 'good']) await set(key, 0);
  const ran: string[] = [];
  const timers = runner(async (key) => {
    ran.push(key);
    if (key === 'bad') throw new Error('Sample fault.');
  });
  for (const ms of [0, 1999, 1, 3999, 1]) {
    skip(ms);
    await timers.runDue();
  }
  expect(ran.toSorted()).toEqual(['bad', 'bad', 'bad', 'good']);
  expect(reportError).toHaveBeenCalledWith(expect.any(Error), 'the notice timer bad');
});

test('one whose process died runs again after its lease, and one that is set while it runs is kept', async () => {
  const { set, skip, runner } = await setUp();
  await set('key', 0);
  await new Promise((started) => void runner(() => new Promise(() => started(undefined))).runDue());
  const run = vi.fn().mockImplementationOnce(() => set('key', 5000));
  for (const [ms, calls] of [
    [29_999, 0],
    [1, 1],
    [5000, 2],
    [60_000, 2],
  ]) {
    skip(ms);
    await runner(run).runDue();
    expect(run).toHaveBeenCalledTimes(calls);
  }
});
