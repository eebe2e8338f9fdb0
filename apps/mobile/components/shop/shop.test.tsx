import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { openApp, PHONES, standIn, tap } from '@/testing/app';

import { findProduct } from '../../../../e2e/support/customers';
import { sendGift, shopLink } from '../../../../e2e/support/gifts';

test('on a phone, a shop marks an order ready and hands its card to the browser to print', async () => {
  const open = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const [customer, operator] = [
    await standIn.api.signIn(PHONES.customer),
    await standIn.api.signIn(PHONES.operator),
  ];
  const order = await sendGift(customer, { note: 'Chúc mẹ vui' });
  const url = await shopLink(operator, await findProduct(customer, 'oolong'));
  openApp({ path: new URL(url).pathname });
  await tap('Ready');
  await screen.findByText('Marked ready');
  await tap('Print the card');
  await screen.findByLabelText("QR code for the card's page");
  await tap('Print');
  expect(open).toHaveBeenCalledWith(`${url}/${order.id}`);
});
