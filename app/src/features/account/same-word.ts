const lettersOf = (text: string) =>
  text
    .normalize('NFKD')
    .replace(/[^\p{L}]|\u0640/gu, '')
    .toLowerCase();

/** Compares as a reader would: case, accents, vowel marks and spaces don't matter. */
export const isSameWord = (typed: string, word: string) => lettersOf(typed) === lettersOf(word);
