import { reloadAppAsync } from 'expo';
import { getCalendars, getLocales } from 'expo-localization';
import { I18nManager } from 'react-native';

export const deviceLanguages = () => getLocales().map((locale) => locale.languageCode);

export const deviceTimeZone = () => getCalendars()[0].timeZone ?? 'UTC';

/** Lays the app out for a language. A phone turns around only on a reload, which `mayReload` allows. */
export async function applyDirection(_language: string, isRtl: boolean, mayReload: boolean) {
  I18nManager.allowRTL(isRtl);
  I18nManager.forceRTL(isRtl);
  if (mayReload && I18nManager.isRTL !== isRtl) await reloadAppAsync('The layout direction changed');
}

/** Props for the root view. */
export const directionProps = (_isRtl: boolean): object => ({});

/** Aligns text to the layout's start. React Native swaps left and right by itself in Arabic. */
export const startAlignment = (_isRtl: boolean): 'left' | 'right' => 'left';
