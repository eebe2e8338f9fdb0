import { SANDBOX_CARDS } from '@errand/core';
import { act, screen } from '@testing-library/react-native';
import { dismissBrowser, openBrowserAsync } from 'expo-web-browser';
import { Modal, Platform } from 'react-native';

import { api } from '@/api/client';
import { ApiError } from '@/api/errors';
import { balanceOf, openApp, standIn, storedText, tap, type } from '@/testing/app';
import { newCustomer, restart } from '@/testing/session';

jest.mock('expo-web-browser', () => ({
  openBrowserAsync: jest.fn(() => new Promise(() => undefined)),
  dismissBrowser: jest.fn(),
}));

afterEach(() => jest.restoreAllMocks());

async function startTopUp(amount, number: string = SANDBOX_CARDS.succeeds) {
  await type('Amount', amount);
  await type('Card number', number);
  await type('Expiry', '1299');
  await type('Security code', '123');
  await tap(/^Top up \d/);
}

async function openTopUp() {
  const customer = await newCustomer();
  openApp({ path: '/wallet' });
  await tap('Top up');
  return customer;
}

test('a top-up whose reply is lost outlives a restart without its card, and is made once', async () => {
  const customer = await openTopUp();
  const post = api.post;
  const lost = jest.spyOn(api, 'post').mockImplementation(async (path, ...rest) => {
    if (path === '/wallet/topup') await post(path, ...rest);
    throw new ApiError(undefined, undefined);
  });
  await startTopUp('100000');
  await screen.findByText('Checking payment');
  expect(storedText()).toContain('checking');
  expect(storedText()).not.toMatch(/4242 ?4242|cvc/);
  await tap('Close');
  act(restart);
  await screen.findByText(/^Checking your top-up of 100,000/);

  await tap('Top up');
  lost.mockRestore();
  await screen.findByText(/^Your earlier top-up of 100,000.* is in your wallet/);
  await startTopUp('100000');
  await screen.findByText('Your wallet is topped up');
  expect(await balanceOf(customer)).toBe(200_000);
});

test("the bank's page is closed on iOS once the payment is settled, and the app then answers taps", async () => {
  await openTopUp();
  await startTopUp('100000', SANDBOX_CARDS.asksBank);
  await screen.findByText('Checking payment');
  const [url] = jest.mocked(openBrowserAsync).mock.lastCall!;
  expect(screen.UNSAFE_queryAllByType(Modal)).toEqual([]);
  expect(dismissBrowser).not.toHaveBeenCalled();

  await standIn.api.post(url.replace(/^.*\/api/, ''), { decision: 'approve' }).catch(() => undefined);
  await screen.findByText('Your wallet is topped up');
  expect(dismissBrowser).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
  await tap('Withdraw');
  await screen.findByText('Withdraw to your bank');
});
