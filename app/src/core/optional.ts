/** An empty field is left out of a request. */
export const optional = (text: string) => (text === '' ? undefined : text);
