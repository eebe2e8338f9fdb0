import { SANDBOX_CARDS } from '@errand/core';
import { fireEvent, screen } from '@testing-library/react-native';

import { openApp, standIn, storedText, tap, type } from '@/testing/app';
import { device } from '@/testing/device';

async function choosePlace(question, name) {
  await tap(question);
  await type('Search for a place or address', name);
  await screen.findByText('Use as typed, and place the pin');
  fireEvent.press(screen.getAllByText(name)[0]);
}

async function enterReceiver() {
  await choosePlace('Deliver where?', 'Chợ Tân Định');
  await type("Receiver's name", 'Mẹ');
  await type("Receiver's phone", '090 555 0142');
}

test('a cash delivery of two pasted messages goes from Home to searching, without a photo when the camera is denied', async () => {
  const account = await standIn.api.signIn('0912000001');
  device.cameraAllowed = false;
  openApp({ as: account });
  await tap('Deliver');
  await tap(/Medium/, 'radio');
  await type('Weight', '1,5');
  await tap('Take photo');
  await screen.findByText('You can go on without a photo.');
  await tap('Continue');
  await tap(/Use my current location/);
  await screen.findByLabelText(/^Pick up where\? .*Chợ Bến Thành/);
  await tap('Deliver where?');
  await type(
    'Search for a place or address',
    'Mẹ 0905550142, 336 Hai Bà Trưng Q1\nChị Mai 0905550143, 905 Trường Sa PN',
  );
  await screen.findByText(/Our map does not have number 905/);
  await tap('Use this place');
  await tap('Review');
  await tap(/Cash/, 'radio');
  await tap(/^Find courier · \d/);

  await screen.findAllByText('Finding a courier');
  expect(await account.api.get('/orders')).toMatchObject({
    items: [
      {
        status: 'searching',
        paymentMethod: 'cash',
        package: { size: 'M', weightKg: 1.5 },
        stops: [{ kind: 'pickup' }, { contactName: 'Mẹ' }, { contactName: 'Chị Mai', precision: 'street' }],
      },
    ],
  });
});

test('a gift is paid from the wallet after a top-up, and the card stays out of storage', async () => {
  const account = await standIn.api.signIn('0912000002');
  const note = '<b>Mẹ</b> ơi,\n"thương" 🎂';
  openApp({ as: account });
  await tap('Send a gift');
  await tap('Add Da Lat oolong tea');
  await tap('Continue');
  await enterReceiver();
  await tap('Birthday');
  await type('Note (optional)', note);
  expect(screen.getByTestId('gift-note').props.children).toBe(note);
  await tap('Review');
  await tap(/Wallet/, 'radio');
  await tap('Top up and carry on');
  await type('Card number', SANDBOX_CARDS.succeeds);
  await type('Expiry', '1299');
  await type('Security code', '123');
  await tap(/^Top up 270,000/);
  await tap(/^Find courier · 270,000/);

  await screen.findAllByText('Finding a courier');
  expect(await account.api.get('/orders')).toMatchObject({
    items: [
      { status: 'searching', paymentMethod: 'wallet', note, gift: { design: 'birthday', from: 'Linh' } },
    ],
  });
  expect(await account.api.get('/wallet')).toMatchObject({ balance: 0 });
  const stored = storedText();
  expect(stored).toContain('payWith');
  expect(stored).not.toMatch(/4242 ?4242|cvc/);
});
