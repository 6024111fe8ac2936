import type * as native from './locale';

export const deviceLanguages: typeof native.deviceLanguages = () =>
  navigator.languages.map((tag) => tag.split('-')[0] ?? null);

export const deviceTimeZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;

export const applyDirection: typeof native.applyDirection = (language, isRtl) => {
  document.documentElement.lang = language;
  document.documentElement.dir = isRtl ? 'rtl' : 'ltr';
  return Promise.resolve();
};

export const directionProps: typeof native.directionProps = (isRtl) => ({ dir: isRtl ? 'rtl' : 'ltr' });

export const startAlignment: typeof native.startAlignment = (isRtl) => (isRtl ? 'right' : 'left');
