import type { messages } from './en';

export type MessageKey = keyof typeof messages;

type Catalogue = () => Promise<{ messages: Record<MessageKey, string> }>;

/** Each language loads on demand. The type makes a missing translation a compile error. */
export const catalogues = {
  fr: () => import('./fr'),
  en: () => import('./en'),
  de: () => import('./de'),
  it: () => import('./it'),
  ar: () => import('./ar'),
} satisfies Record<string, Catalogue>;

export type Language = keyof typeof catalogues;

export const languageNames: Record<Language, string> = {
  fr: 'Français',
  en: 'English',
  de: 'Deutsch',
  it: 'Italiano',
  ar: 'العربية',
};
