/** Counts as the server does: code points, after NFC and trimming. */
export const countCharacters = (text: string, { trim = true } = {}) =>
  Array.from((trim ? text.trim() : text).normalize('NFC')).length;

/** Replaces Arabic and Persian digits with 0-9. Both blocks start at a multiple of 16. */
export const westernDigits = (text: string) => text.replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));

/** Reads a typed whole number, in any of those digits. */
export function parseWholeNumber(text: string) {
  const digits = westernDigits(text).trim();
  return /^\d{1,9}$/.test(digits) ? Number(digits) : undefined;
}

/** Whether text reads right to left, going by its first letter outside an isolated name. Undefined when it has none. */
export function readsRightToLeft(text: string) {
  const letter = /\p{L}/u.exec(text.replace(/\u2068[^\u2069]*\u2069/g, ''))?.[0];
  return letter === undefined ? undefined : /[\u0590-\u08ff\ufb1d-\ufefc]/.test(letter);
}
