import { screen } from '@testing-library/react-native';

import { openApp, tap, type } from '@/testing/app';
import { newCustomer } from '@/testing/session';

test('an untouched form closes at once, and typed text is discarded only after a yes', async () => {
  await newCustomer();
  openApp({ path: '/profile' });
  await tap(/^Contact number/);
  await tap('Close');
  expect(screen.queryByLabelText('Your name')).toBeNull();

  await tap(/^Contact number/);
  await type('Your name', 'Thuỳ Linh');
  await tap('Close');
  await screen.findByText('Discard your changes?');
  await tap('Keep editing');
  expect(screen.getByLabelText('Your name').props.value).toBe('Thuỳ Linh');

  await tap('Close');
  await tap('Discard');
  await tap(/^Contact number/);
  expect(screen.getByLabelText('Your name').props.value).toBe('Linh');
});
