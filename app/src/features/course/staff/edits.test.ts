import { applyMark, type Mark } from './markdown-edits';
import { removeOption } from './quiz-edits';

// ‹ and › mark the selection.
test.each([
  ['bold', 'a ‹big ›day', 'a **‹big›** day'],
  ['bold', 'a **‹big›** day', 'a ‹big› day'],
  ['bold', 'a ‹›', 'a **‹text›**'],
  ['link', 'see ‹الدليل›', 'see [الدليل](‹https://›)'],
  ['heading', 'one\ntw‹›o\nthree', 'one\n## two‹›\nthree'],
  ['heading', '‹›\nbelow', '## ‹text›\nbelow'],
  ['heading', '## ‹›Title', 'Title‹›'],
  ['list', '‹a\n\n- b\n›c', '- a\n\n- b‹›\nc'],
])('%s turns %j into %j', (mark, before, after) => {
  const chosen = { start: before.indexOf('‹'), end: before.indexOf('›') - 1 };
  const { text, selection } = applyMark(mark as Mark, before.replace(/[‹›]/g, ''), chosen, 'text');
  const { start, end } = selection;
  expect(`${text.slice(0, start)}‹${text.slice(start, end)}›${text.slice(end)}`).toBe(after);
});

test('removing an option never makes another one right', () => {
  const options = ['a', 'b', 'c', 'd'];
  for (const correctIndex of [-1, ...options.keys()]) {
    for (const removed of options.keys()) {
      const left = removeOption({ prompt: '?', options, correctIndex }, removed);
      expect(left.options[left.correctIndex]).toBe(removed === correctIndex ? undefined : options[correctIndex]);
    }
  }
});
