import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

import { palettes, wideFrom } from './tokens';

/** The app provides the team's own, light or dark. */
export const ColorsContext = createContext(palettes.light);

export const useColors = () => use(ColorsContext);

export const useIsWide = () => useWindowDimensions().width >= wideFrom;

/** What the primitives need to know of the language. The app provides it, so that they depend on nothing. */
export interface UiLocale {
  isRtl: boolean;
  formatNumber: (value: number) => string;
  formatPercent: (value: number) => string;
  words: Record<
    'back' | 'close' | 'clear' | 'cancel' | 'retry' | 'loading' | 'showMore' | 'showPassword' | 'hidePassword',
    string
  >;
}

export const UiLocaleContext = createContext<UiLocale | null>(null);

export function useUiLocale() {
  const locale = use(UiLocaleContext);
  if (!locale) throw new Error('UiLocaleContext is missing');
  return locale;
}

export const cx = (...classes: (string | false | undefined)[]) => classes.filter(Boolean).join(' ');
