import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { signOut } from '@/api/auth';
import { keys } from '@/api/keys';
import { queryClient } from '@/api/query-client';
import { storage } from '@/lib/storage';
import { useSession } from '@/stores/session';
import { openApp, openTab, PHONES, standIn, tap, type } from '@/testing/app';
import { setOnline } from '@/testing/device';

const selectedTab = (name) =>
  waitFor(() =>
    expect(screen.getAllByLabelText(name).some((tab) => tab.props.accessibilityState?.selected)).toBe(true),
  );

async function enterCodeFor(phone) {
  await type('Phone number', phone);
  await tap('Send code');
  await type('Six-digit code', '000000');
}

test('a new number gives a code and a name, and lands on Home', async () => {
  openApp();
  await enterCodeFor('091 234.5678');
  await tap('Get started');
  await screen.findByText('Fill this in.');
  await type('Your name', '  Thuỳ Linh ');
  await tap('Get started');

  await selectedTab('Home');
  expect((await standIn.api.signIn('0912345678')).user).toMatchObject({
    name: 'Thuỳ Linh',
    role: 'customer',
    lang: 'en',
  });
  expect(storage.getString('session')).toContain(useSession.getState().token);
});

test('someone who signs in by e-mail can apply as a courier, and stays a customer meanwhile', async () => {
  openApp();
  await tap('Use e-mail instead');
  await type('E-mail address', ' Tuan@Example.com');
  await tap('Send code');
  await screen.findByText('We sent a six-digit code to tuan@example.com.');
  await type('Six-digit code', '000000');
  await type('Your name', 'Tuấn');
  await tap(/Apply as a courier/, 'radio');
  await type('Vehicle and number plate', 'Honda Wave');
  await tap('Get started');

  await selectedTab('Home');
  expect(useSession.getState().user).toMatchObject({
    role: 'customer',
    vehicle: 'Honda Wave',
    courierAppliedAt: expect.any(String),
  });
});

test('a bad number and a lost connection are explained, and the typing is kept', async () => {
  openApp();
  await type('Phone number', '0912');
  await tap('Send code');
  await screen.findByText('Enter a Vietnamese phone number of 9 to 11 digits.');

  act(() => setOnline(false));
  await type('Phone number', '0912 000 111');
  await tap('Send code');
  await screen.findByText(/Errand cannot be reached/);
  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('0912 000 111');

  act(() => setOnline(true));
  await tap('Send code');
  await screen.findByText('Enter your code');
});

test('a 401 returns to Welcome, and signing in again returns to the page', async () => {
  const customer = await standIn.api.signIn(PHONES.customer);
  openApp({ as: customer, path: '/wallet' });
  await selectedTab('Wallet');

  await customer.api.post('/auth/sign-out');
  await act(() => queryClient.invalidateQueries({ queryKey: keys.me }));
  await screen.findByText('Your session has ended. Sign in again to go on.');
  expect(storage.getString('session')).not.toContain(customer.token);

  await enterCodeFor(PHONES.customer);
  await selectedTab('Wallet');
});

test('signing out revokes the token and clears the cache, and the next person starts at Home', async () => {
  const customer = await standIn.api.signIn(PHONES.customer);
  openApp({ as: customer });
  await openTab('Profile');
  await selectedTab('Profile');
  queryClient.setQueryData(keys.order('private'), { id: 'private' });

  await act(signOut);
  await screen.findByText('Send code');
  expect(queryClient.getQueryData(keys.order('private'))).toBeUndefined();
  await expect(customer.api.get('/me')).rejects.toThrow('401');

  await tap(/^Operator/);
  await selectedTab('Home');
  expect(router.canDismiss()).toBe(false);
});
