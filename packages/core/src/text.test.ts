import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { noteField } from './schemas/fields';
import { foldText, isStorableText } from './text';

test('folding ignores case, accents, Unicode form and the look-alike Ð', () => {
  const spellings = ['Trà Đà Lạt', 'TRÀ ÐÀ LẠT', 'Trà Đà Lạt'.normalize('NFD')];
  expect(spellings.map(foldText)).toEqual(['tra da lat', 'tra da lat', 'tra da lat']);
});

test('a note counts characters as a person sees them, without Intl.Segmenter', () => {
  vi.stubGlobal('Intl', {});
  const notes = [
    `${'a'.repeat(299)}🎁`,
    'ệ'.normalize('NFD').repeat(300),
    '👨‍👩‍👧'.repeat(300),
    `${'a'.repeat(300)}🎁`,
  ];
  const accepted = notes.map((note) => noteField.safeParse(note).success);
  vi.unstubAllGlobals();
  expect(accepted).toEqual([true, true, true, false]);
});

test('a note is kept exactly as typed', () => {
  const typed = fc.string({ unit: 'grapheme', maxLength: 100 }).map((text) => ` ${text}\n`);
  fc.assert(
    fc.property(typed, (note) => noteField.parse(note) === note),
    { seed: 3 },
  );
});

test('NUL and half a surrogate pair cannot be stored', () => {
  expect(['a\0', '\ud83c', 'a\udf81', '🎁'].map(isStorableText)).toEqual([false, false, false, true]);
});
