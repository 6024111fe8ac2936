import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { appDir } from '../lib/paths.ts';
import { Failure } from '../lib/run.ts';

export const pushWordsFile = 'server/internal/feature/push/words.gen.json';

const isPushed = (key: string) => key.startsWith('notification.') || key === 'community.hiddenMember';

/** The app's wordings of notifications, by language, for the server to push. */
export function pushWords() {
  const words: Record<string, Record<string, string>> = {};
  const locales = path.join(appDir, 'src/locales');
  for (const file of globSync('*/*.json', { cwd: locales }).sort()) {
    const catalogue = JSON.parse(readFileSync(path.join(locales, file), 'utf8')) as Record<string, string>;
    for (const [key, text] of Object.entries(catalogue).filter(([key]) => isPushed(key))) {
      if (/[{}']/.test(text.replaceAll(/\{(name|subject)\}/g, ''))) {
        throw new Failure(`${key} in ${file} is pushed too, so it can hold only {name}, {subject} and plain text.`);
      }
      (words[path.dirname(file)] ??= {})[key] = text;
    }
  }
  return `${JSON.stringify(words, null, 2)}\n`;
}
