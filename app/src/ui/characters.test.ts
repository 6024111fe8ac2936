import { countCharacters, parseWholeNumber, readsRightToLeft } from './characters';

test('a character is a code point after NFC and trimming', () => {
  expect(countCharacters('😀'.repeat(500))).toBe(500);
  expect(countCharacters('  Zoe\u0301\n')).toBe(3);
});

test.each([
  ['٢٥', 25],
  ['۲۵', 25],
  [' 100 ', 100],
  ['', undefined],
  ['1e3', undefined],
])('%j is the number %j', (typed, number) => expect(parseWholeNumber(typed)).toBe(number));

test('text takes the direction of its first letter', () => {
  expect(['مرحبا Zoom غدا!', '« Zoom » غدا', '42'].map(readsRightToLeft)).toEqual([true, false, undefined]);
});

test('a sentence that starts with an Arabic name keeps its own direction', () => {
  expect(readsRightToLeft('\u2068سلمى\u2069 demande à rejoindre l’équipe.')).toBe(false);
});
