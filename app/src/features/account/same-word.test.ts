import { isSameWord } from './same-word';

test.each([
  ['supprimer ', 'SUPPRIMER', true],
  ['loschen', 'LÖSCHEN', true],
  ['\u200fحَذْف', 'حذف', true],
  ['', 'DELETE', false],
  ['DELET', 'DELETE', false],
  ['DELETE', 'SUPPRIMER', false],
])('%j for %s is %s', (typed, word, isSame) => {
  expect(isSameWord(typed, word)).toBe(isSame);
});
