import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';

import { openApp, PHONES, PLACES, standIn, tap, type } from '@/testing/app';
import { device } from '@/testing/device';

const SEARCH = 'Search gifts and goods';

test('a search from Home narrows by tag and leads to a product that can be shared', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  openApp({ as: await standIn.api.signIn(PHONES.customer) });
  await screen.findByText('What do you need?');
  await type(SEARCH, 'TRÀ');
  await screen.findByRole('button', { name: /Da Lat oolong tea/ });
  fireEvent(screen.getByLabelText(SEARCH), 'submitEditing');

  await screen.findByRole('link', { name: /Bubble milk tea/ });
  await tap('Gift');
  await screen.findByRole('button', { name: 'Gift', selected: true });
  await waitFor(() => expect(screen.queryAllByText('Bubble milk tea').length).toBe(0));
  await tap(/West Lake lotus tea/, 'link');
  await screen.findByText('18 in stock');
  await tap('One more West Lake lotus tea');
  await screen.findByText(/^780,000/);

  await tap('Share');
  expect(share.mock.calls[0][0].message).toMatch(
    /^West Lake lotus tea from .*\nhttp:\/\/.+\/product\/[\w-]+$/,
  );
});

test('a device outside every area gets the banner, and can still browse', async () => {
  device.position = PLACES.hanoi;
  openApp({ as: await standIn.api.signIn(PHONES.customer) });
  await screen.findByText('Delivery not yet available here');
  await type(SEARCH, 'xqzzy');
  await screen.findByText('No items match');
});
