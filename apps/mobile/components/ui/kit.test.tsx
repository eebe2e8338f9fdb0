import BottomSheet from '@gorhom/bottom-sheet';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { Profiler, useState } from 'react';
import {
  BackHandler,
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Modal,
  Platform,
  StyleSheet,
  View,
} from 'react-native';

import { getPhoto } from '@/lib/photos';
import { renderPart } from '@/testing/kit';

import { AboveKeyboard } from './AboveKeyboard';
import { Button } from './Button';
import { PhotoField } from './PhotoField';
import { Sheet } from './Sheet';
import { Stepper } from './Stepper';
import { TextField } from './TextField';

jest.mock('expo-router', () => ({ usePathname: () => '/job/1' }));

const onAndroid = Platform.OS === 'android' ? test : test.skip;
const button = (name) => screen.queryByRole('button', { name });

/** As React Native does: each ancestor may capture a touch before its target is asked. */
function touch(name, pageX, timestamp) {
  const event = { nativeEvent: { pageX, pageY: 700, timestamp } };
  if (!screen.getByTestId('tap-guard').props.onStartShouldSetResponderCapture(event))
    fireEvent.press(button(name), event);
}

test('a second tap misses the button that took the place of the first, but a deliberate one does not', () => {
  function Steps() {
    const [step, setStep] = useState(1);
    return <Button label={`Step ${step}`} onPress={() => setStep(step + 1)} />;
  }
  renderPart(<Steps />);
  touch('Step 1', 100, 1000);
  touch('Step 2', 105, 1200);
  touch('Step 2', 105, 1450);
  touch('Step 3', 200, 1500);
  expect(button('Step 4')).not.toBeNull();
});

test('a stepper counts every quick tap', () => {
  function Count() {
    const [value, setValue] = useState(1);
    return <Stepper name="tea" value={value} max={9} onChange={setValue} />;
  }
  renderPart(<Count />);
  for (const at of [5000, 5150, 5300]) touch('One more tea', 100, at);
  expect(screen.queryByText('4')).not.toBeNull();
});

function TwoSheets() {
  const [depth, setDepth] = useState(2);
  return (
    <>
      <Button label="Page" onPress={() => undefined} />
      <Sheet open={depth > 0} title="Pay" onClose={() => setDepth(0)}>
        <Button label="Lower" onPress={() => undefined} />
        <Sheet open={depth > 1} title="Top up" onClose={() => setDepth(1)}>
          <Button label="Paid" onPress={() => setDepth(0)} />
        </Sheet>
      </Sheet>
    </>
  );
}

// RCTModalHostViewComponentView asks a Modal's own controller to dismiss, which under a browser or another Modal
// dismisses only what lies over it, and leaves an empty controller that takes every touch.
test('sheets present no view controller, so two can close at once, or under an open browser', () => {
  renderPart(<TwoSheets />);
  expect(screen.UNSAFE_queryAllByType(Modal)).toEqual([]);
  expect([button('Page'), button('Lower')]).toEqual([null, null]);
  fireEvent.press(button('Paid'));
  expect(screen.UNSAFE_queryAllByType(View).filter(({ props }) => props['aria-hidden'])).toEqual([]);
  expect(button('Page')).not.toBeNull();
});

test('the back button closes the top sheet, and a drag the next', () => {
  const handlers = [];
  const listening = jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_name, handler) => {
    handlers.push(handler);
    return { remove: () => handlers.splice(handlers.indexOf(handler), 1) };
  });
  renderPart(<TwoSheets />);
  act(() => void handlers.findLast((handler) => handler()));
  expect(button('Lower')).not.toBeNull();
  act(() => screen.UNSAFE_getByType(BottomSheet.type).props.onClose());
  expect(button('Page')).not.toBeNull();
  listening.mockRestore();
});

// TextInput puts `value` back into the native field whenever a commit leaves it different from what was typed.
test('a field in a sheet is never given its old text while the new one is on its way, and takes a correction', async () => {
  const given = [];
  function Owner() {
    const [name, setName] = useState('a');
    const note = () => given.push(input?.props.value);
    return (
      <Sheet open title="Name" onClose={() => undefined}>
        <Profiler id="field" onRender={note}>
          <TextField label="Your name" value={name} onChangeText={(text) => setName(text.replace('!', ''))} />
        </Profiler>
      </Sheet>
    );
  }
  let input = undefined;
  renderPart(<Owner />);
  input = screen.getByLabelText('Your name');
  given.length = 0;
  fireEvent.changeText(input, 'â');
  expect(new Set(given)).toEqual(new Set(['â']));
  fireEvent.changeText(input, 'â!');
  await waitFor(() => expect(input.props.value).toBe('â'));
});

onAndroid('the page makes room for the keyboard, and leaves no gap once it has closed', async () => {
  renderPart(<AboveKeyboard>{null}</AboveKeyboard>);
  const page = () => screen.UNSAFE_getByType(KeyboardAvoidingView).findByType(View);
  const keyboard = (name, screenY) =>
    act(async () => DeviceEventEmitter.emit(name, { endCoordinates: { screenY } }));
  await act(() => page().props.onLayout({ persist() {}, nativeEvent: { layout: { y: 24, height: 752 } } }));

  await keyboard('keyboardDidShow', 500);
  expect(StyleSheet.flatten(page().props.style).paddingBottom).toBe(276);
  // ReactRootView gives the height between the bars of an 800 high window, not its lower edge.
  await keyboard('keyboardDidHide', 752);
  expect(StyleSheet.flatten(page().props.style).paddingBottom).toBe(0);
});

onAndroid('a photo taken while Android ended the app reaches the field that asked for it', async () => {
  ImagePicker.launchCameraAsync.mockReturnValueOnce(new Promise(() => undefined));
  ImagePicker.getPendingResultAsync.mockResolvedValueOnce({ assets: [{ uri: 'file:///pending.jpg' }] });
  void getPhoto('camera', '/job/1 Door');
  await waitFor(() => expect(ImagePicker.launchCameraAsync).toHaveBeenCalled());

  const [receipt, door] = [jest.fn(), jest.fn()];
  renderPart(
    <>
      <PhotoField label="Receipt" value={undefined} onChange={receipt} />
      <PhotoField label="Door" value={undefined} onChange={door} />
    </>,
  );
  await waitFor(() => expect(door).toHaveBeenCalledWith('file:///kept.jpg'));
  expect(receipt).not.toHaveBeenCalled();
});
