import { caretAfter, mentionsIn, nameBeingTyped, splitAtMentions } from './mentions';

const ann = { id: '1', name: 'Ann' };
const annLee = { id: '2', name: 'Ann Lee' };
const ahmad = { id: '3', name: 'أحمد' };

test('a text is cut at whole names, the longest first', () => {
  expect(splitAtMentions('@Ann Lee, @Anna, @Ann و@أحمد!', [ann, annLee, ahmad])).toEqual([
    '',
    annLee,
    ', @Anna, ',
    ann,
    ' و',
    ahmad,
    '!',
  ]);
  expect(mentionsIn('Hello @Ann Lee', [ann, annLee, ahmad])).toEqual([annLee]);
});

test.each([
  ['', '@', ''],
  ['Hi @h', 'Hi @hé', 'hé'],
  ['Hi @ and bye', 'Hi @s and bye', 's'],
  ['@عبد ا', '@عبد ال', 'عبد ال'],
  ['@bob', '@bo', 'bo'],
  ['me@hom', 'me@home', undefined],
  ['@', '@ ', undefined],
  ['@Ann ', '@Ann h', undefined],
  ['@bo', '@bo\n', undefined],
])('going from %j to %j looks for %j', (before, after, expected) => {
  expect(nameBeingTyped(after, caretAfter(before, after), [ann])).toBe(expected);
});
