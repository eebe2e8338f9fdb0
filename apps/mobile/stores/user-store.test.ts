import { endSession, startSession } from './session';
import { createUserStore } from './user-store';

const signIn = (id) => startSession('token', { id, name: id });
const notes = (name, options) => createUserStore({ name, version: 1, initial: { text: '' }, ...options });

test("one user never sees another's data, and finds their own after an expired session", () => {
  const store = notes('switching');
  signIn('an');
  store.setState({ text: 'private' });
  endSession('expired');
  signIn('binh');
  expect(store.getState().text).toBe('');
  signIn('an');
  expect(store.getState().text).toBe('private');
});

test('signing out erases a store unless it is kept', () => {
  const stores = [notes('erased'), notes('kept', { keepOnSignOut: true })];
  signIn('an');
  for (const store of stores) store.setState({ text: 'unsent' });
  endSession('signed_out');
  signIn('an');
  expect(stores.map((store) => store.getState().text)).toEqual(['', 'unsent']);
});

test('a restart finds the data, and another version migrates it', () => {
  signIn('an');
  notes('restart').setState({ text: 'saved' });
  expect(notes('restart').getState().text).toBe('saved');
  expect(
    notes('restart', { version: 2, migrate: ({ text }) => ({ text: `${text}!` }) }).getState().text,
  ).toBe('saved!');
});
