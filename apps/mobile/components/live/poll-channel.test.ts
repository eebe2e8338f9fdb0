import { focusManager, onlineManager } from '@tanstack/react-query';

import { fetchEvents } from '@/api/events';
import { useAnnounced } from '@/stores/announced';

import { PollChannel } from './poll-channel';
import type { PushMessage } from './push-channel';

jest.mock('@/api/events');
const server = jest.mocked(fetchEvents);
const NOW = '2027-01-06T06:00:00.000Z';

let stops: (() => void)[] = [];

function listen() {
  const messages: PushMessage[] = [];
  stops.push(new PollChannel('user').onMessage((message) => messages.push(message)));
  return messages;
}

function reply(cursor: number, seqs: number[] = [], mark = 0) {
  return {
    items: seqs.map((seq) => ({ seq, kind: 'wallet' as const, at: NOW })),
    cursor,
    positions: [],
    mark,
    now: NOW,
  };
}

const asked = () => server.mock.calls.map(([query]) => query);
const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms);

beforeEach(() => {
  jest.useFakeTimers();
  useAnnounced.setState({ cursor: 7 });
  server.mockReset().mockImplementation(() => new Promise(() => undefined));
});

afterEach(() => {
  for (const stop of stops) stop();
  stops = [];
  focusManager.setFocused(undefined);
  jest.useRealTimers();
});

test('a new device skips history, then holds a poll from the newest cursor', async () => {
  useAnnounced.setState({ cursor: null });
  server.mockResolvedValueOnce(reply(40, [], 9));
  const messages = listen();
  await pass(60_000);

  expect(asked()).toEqual([
    { since: 2 ** 31 - 1, wait: 0 },
    { since: 40, wait: 5, mark: 9 },
  ]);
  expect(messages).toMatchObject([{ events: [], gap: true }]);
  expect(useAnnounced.getState().cursor).toBe(40);
});

test('the next poll follows an event without a pause', async () => {
  server.mockResolvedValueOnce(reply(7)).mockResolvedValueOnce(reply(8, [8]));
  listen();
  await pass(5);
  expect(asked().map(({ since }) => since)).toEqual([7, 7, 8]);
});

test('what another tab has dealt with still refreshes this one, but is not news', async () => {
  server.mockResolvedValueOnce(reply(10, [8, 9, 10]));
  const messages = listen();
  useAnnounced.setState({ cursor: 9 });
  await pass(0);
  expect(messages).toMatchObject([
    { events: [{ seq: 8 }, { seq: 9 }, { seq: 10 }], unseen: [{ seq: 10 }], gap: false },
  ]);
});

test('after the server is restored from a backup, its next events are news again', async () => {
  server.mockResolvedValueOnce(reply(2)).mockResolvedValueOnce(reply(3, [3]));
  const messages = listen();
  await pass(5);
  expect(messages).toMatchObject([{ gap: true }, { gap: false, unseen: [{ seq: 3 }] }]);
});

test('the background ends the poll, and the return asks at once from the same place', async () => {
  server.mockResolvedValueOnce(reply(8, [8]));
  listen();
  await pass(5);
  focusManager.setFocused(false);
  await pass(60_000);
  expect(server.mock.calls.map(([, signal]) => signal.aborted).slice(1)).toEqual([true]);

  focusManager.setFocused(true);
  expect(asked().slice(2)).toEqual([{ since: 8, wait: 0 }]);
});

test('a reply that arrives after the listener has left is dropped, and its events stay unseen', async () => {
  server.mockResolvedValueOnce(reply(8, [8]));
  const messages = listen();
  stops.pop()!();
  await pass(60_000);
  expect([messages, asked().length, useAnnounced.getState().cursor]).toEqual([[], 1, 7]);
});

test('errors are retried ever more slowly, and at once when the connection returns', async () => {
  server.mockRejectedValue(new Error('down'));
  listen();
  await pass(60_000);
  const tries = asked().length;
  expect(tries).toBeGreaterThanOrEqual(9);
  expect(tries).toBeLessThanOrEqual(15);

  onlineManager.setOnline(false);
  onlineManager.setOnline(true);
  expect(asked()).toHaveLength(tries + 1);
});

test.each([
  ['nothing', () => 0, 12],
  ['a new position every time', Math.random, 42],
])('a server that never holds the poll and answers %s cannot make it spin', async (_, mark, most) => {
  server.mockImplementation(async () => reply(7, [], mark()));
  listen();
  await pass(10_000);
  expect(asked().length).toBeGreaterThan(5);
  expect(asked().length).toBeLessThanOrEqual(most);
});
