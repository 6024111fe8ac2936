import '@/platform/intl';

import { setupI18n } from '@lingui/core';
import { compileMessage } from '@lingui/message-utils/compileMessage';
import { atom, getDefaultStore } from 'jotai';

import { catalogues, type Language, type MessageKey } from '@/locales';
import { applyDirection, deviceLanguages } from '@/platform/locale';
import { storage } from '@/platform/storage';

const languageKey = 'language';
const store = getDefaultStore();
const i18n = setupI18n().setMessagesCompiler(compileMessage);

export const languageAtom = atom<Language>('en');

export const isRtl = (language: Language) => language === 'ar';

/** The locale of dates and numbers. Arabic uses Western digits and the Gregorian calendar. */
export const localeOf = (language: Language) =>
  ({ fr: 'fr', en: 'en-GB', de: 'de', it: 'it', ar: 'ar-u-ca-gregory-nu-latn' })[language];

export type MessageValues = Record<string, string | number>;

/** Translates outside a component. Components use `useI18n`, which follows a change of language. */
export const translate = (key: MessageKey, values?: MessageValues) => i18n._(key, values);

export const hasMessage = (key: string): key is MessageKey => key in i18n.messages;

const isLanguage = (code: string | null): code is Language => code !== null && code in catalogues;

async function activate(language: Language, mayReload: boolean) {
  const { messages } = await catalogues[language]();
  await storage.setItem(languageKey, language);
  i18n.loadAndActivate({ locale: language, locales: [localeOf(language)], messages });
  store.set(languageAtom, language);
  await applyDirection(language, isRtl(language), mayReload);
}

/** Only a first launch may reload here, so a phone that refuses the direction cannot reload for ever. */
export async function restoreLanguage() {
  const saved = await storage.getItem(languageKey);
  await activate([saved, ...deviceLanguages()].find(isLanguage) ?? 'en', saved === null);
}

export async function setLanguage(language: Language) {
  const current = store.get(languageAtom);
  if (language !== current) await activate(language, isRtl(language) !== isRtl(current));
}
