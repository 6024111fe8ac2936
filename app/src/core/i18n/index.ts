import { atom, useAtomValue } from 'jotai';

import type { MessageKey } from '@/locales';

import { formatterFor } from './format';
import { isRtl, languageAtom, localeOf, type MessageValues, translate } from './language';

const i18nAtom = atom((get) => {
  const language = get(languageAtom);
  return {
    language,
    isRtl: isRtl(language),
    t: (key: MessageKey, values?: MessageValues) => translate(key, values),
    format: formatterFor(localeOf(language)),
  };
});

export const useI18n = () => useAtomValue(i18nAtom);

/** Keeps a name or title in its own direction inside a translated sentence. */
export const isolate = (text: string) => `\u2068${text}\u2069`;

export { describeError } from './errors';
export { hasMessage, restoreLanguage, setLanguage } from './language';
