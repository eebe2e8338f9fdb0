import { SANDBOX_CARDS } from '@errand/core';
import { act, screen } from '@testing-library/react-native';

import { balanceOf, openApp, storedText, tap, type } from '@/testing/app';
import { loseNextReplyFrom, newCustomer, restart } from '@/testing/session';

afterEach(() => jest.restoreAllMocks());

async function startTopUp(amount) {
  await tap('Top up');
  await type('Amount', amount);
  await type('Card number', SANDBOX_CARDS.succeeds);
  await type('Expiry', '1299');
  await type('Security code', '123');
  await tap(/^Top up \d/);
}

test.each([
  ['the same', '100000', 200_000],
  ['another', '300000', 400_000],
])(
  'after a lost reply and a restart, a top-up of %s amount warns before it charges',
  async (_, amount, after) => {
    const customer = await newCustomer();
    openApp({ path: '/wallet' });
    loseNextReplyFrom('/wallet/topup');
    await startTopUp('100000');
    await screen.findByText(/^Errand cannot be reached/);
    expect(storedText()).toContain('top-up');
    expect(storedText()).not.toMatch(/4242 ?4242|cvc/);
    await tap('Close');
    act(restart);

    await startTopUp(amount);
    await screen.findByText(/^Your earlier top-up did reach us/);
    expect(await balanceOf(customer)).toBe(100_000);
    await tap(/^Top up \d/);
    await screen.findByText('Your wallet is topped up');
    expect(await balanceOf(customer)).toBe(after);
  },
);
