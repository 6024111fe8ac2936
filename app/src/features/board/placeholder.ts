/** Stands in a ready-made text for the person that it is sent to. */
export const placeholder = '{name}';

const pattern = /([ \u00a0]?)\{name\}/giu;

/** Without a name, "Hello {name}, …" becomes "Hello, …". */
export function fillIn(text: string, name = '') {
  if (name) return text.replace(pattern, (_, space: string) => space + name);
  return text.replace(/^\{name\}[,،]?\s*/iu, '').replace(pattern, '');
}
