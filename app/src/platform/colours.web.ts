import { useLayoutEffect, useSyncExternalStore } from 'react';

import type * as native from './colours';

// A query of our own: Chromium announces no change on one that was read in the meantime, as react-native-web's is.
const darkScheme = matchMedia('(prefers-color-scheme: dark)');

function watchScheme(listener: () => void) {
  darkScheme.addEventListener('change', listener);
  return () => darkScheme.removeEventListener('change', listener);
}

export const useIsDark: typeof native.useIsDark = () => useSyncExternalStore(watchScheme, () => darkScheme.matches);

// On the document, because sheets are drawn outside the root view.
export const useColourVariables: typeof native.useColourVariables = (colours) => {
  useLayoutEffect(() => {
    for (const [name, value] of Object.entries(colours)) document.documentElement.style.setProperty(`--${name}`, value);
  }, [colours]);
  return undefined;
};
