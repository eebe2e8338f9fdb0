import { windowsFor } from '@errand/core';
import { screen } from '@testing-library/react-native';
import { useState } from 'react';

import { tap } from '@/testing/app';
import { renderPart } from '@/testing/kit';

import { WhenPicker } from './WhenPicker';

// Wednesday 03:00 in the city, and still Tuesday on this device, which keeps UTC.
const NOW = Date.parse('2027-01-05T20:00:00Z');
const day: [string, string][] = [['08:00', '20:00']];
const bakery = { name: 'The bakery', hours: { wed: day, fri: day, sat: day }, prepMinutes: 60 };
const items = windowsFor({ rideMs: 0, shops: [{ ...bakery, rideMs: 0 }] }, NOW).map((at) => ({
  deliverAt: new Date(at).toISOString(),
}));

function pick(first?: string) {
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
  const heard = jest.fn();
  function Picker() {
    const [value, setValue] = useState(first);
    const slots = { data: { items, now: false }, error: null, isFetching: false, refetch: jest.fn() };
    return (
      <WhenPicker slots={slots} shops={[bakery]} value={value} onChange={(at) => (heard(at), setValue(at))} />
    );
  }
  renderPart(<Picker />);
  return heard;
}

afterEach(() => jest.restoreAllMocks());

test('what a closed shop rules out is struck, and a window is the city’s on a device in another zone', async () => {
  const heard = pick();
  for (const name of ['Now', 'Thu 7 Jan']) screen.getByRole('button', { name, disabled: true });
  screen.getByText("The bakery is closed now. Choose a day. Times are Vietnam's, where it is now 03:00.");

  await tap('Wed 6 Jan');
  screen.getByRole('button', { name: '08:30', disabled: true });
  screen.getByText(/^The bakery is open 08:00–20:00 and needs 1 hour to prepare/);
  await tap('14:30');
  await tap('Sat 9 Jan');
  expect(heard.mock.calls.flat()).toEqual([
    '2027-01-06T02:00:00.000Z',
    '2027-01-06T07:30:00.000Z',
    '2027-01-09T07:30:00.000Z',
  ]);
});

test.each([
  ['that the shop cannot meet', '2027-01-06T01:00:00.000Z'],
  ['on a day that has passed', '2027-01-02T02:00:00.000Z'],
])('a saved time %s is not moved unasked', (_, saved) => {
  const heard = pick(saved);
  screen.getByText('That time can no longer be met. Choose another.');
  expect(heard).not.toHaveBeenCalled();
});
