import type { QuestionDraft } from '@/core/api';

/** The server refuses this index, so no option becomes the right one by default. */
const noAnswer = -1;

export const blankQuestion = (): QuestionDraft => ({ prompt: '', options: ['', ''], correctIndex: noAnswer });

export const replaceAt = <Item>(items: Item[], index: number, item: Item) =>
  items.map((old, at) => (at === index ? item : old));

export const removeAt = <Item>(items: Item[], index: number) => items.filter((_, at) => at !== index);

export const swapWithNext = <Item>(items: Item[], index: number) => [
  ...items.slice(0, index),
  ...items.slice(index, index + 2).reverse(),
  ...items.slice(index + 2),
];

/** The mark stays on the option that had it, or goes with it. */
export function removeOption(question: QuestionDraft, index: number): QuestionDraft {
  const { options, correctIndex } = question;
  const shifted = correctIndex > index ? correctIndex - 1 : correctIndex;
  return { ...question, options: removeAt(options, index), correctIndex: correctIndex === index ? noAnswer : shifted };
}
