import type { Mention } from '@/core/api';

const startsWithName = (text: string, name: string) =>
  text.startsWith(name) && !/^[\p{L}\p{N}]/u.test(text.slice(name.length));

/** Cuts a text at its mentions. Of two names that fit, the longer wins. */
export function splitAtMentions(text: string, mentions: readonly Mention[] = []) {
  const longestFirst = [...mentions].sort((a, b) => b.name.length - a.name.length);
  const parts: (string | Mention)[] = [];
  let read = 0;
  for (let at = text.indexOf('@'); at >= 0; at = text.indexOf('@', Math.max(read, at + 1))) {
    const mention = longestFirst.find(({ name }) => startsWithName(text.slice(at + 1), name));
    if (!mention) continue;
    parts.push(text.slice(read, at), mention);
    read = at + 1 + mention.name.length;
  }
  return [...parts, text.slice(read)];
}

/** Those of the chosen people whom the text still names. */
export function mentionsIn(text: string, chosen: readonly Mention[]) {
  const names = splitAtMentions(text, chosen).flatMap((part) => (typeof part === 'string' ? [] : part.name));
  return chosen.filter(({ name }) => names.includes(name));
}

/** Where an edit ended. Selection events come before the text on some platforms and after it on others. */
export function caretAfter(before: string, after: string) {
  const shorter = Math.min(before.length, after.length);
  let head = 0;
  while (head < shorter && before[head] === after[head]) head++;
  let tail = 0;
  while (head + tail < shorter && before.at(-1 - tail) === after.at(-1 - tail)) tail++;
  return after.length - tail;
}

/** The start of a name being typed after an @, unless it has been chosen already. */
export function nameBeingTyped(text: string, caret: number, chosen: readonly Mention[]) {
  const typed = /(?:^|[\s(])@((?:[^\s@]{1,30}(?: [^\s@]{0,30}){0,2})?)$/.exec(text.slice(0, caret))?.[1];
  return typed === undefined || chosen.some(({ name }) => startsWithName(typed, name)) ? undefined : typed;
}
