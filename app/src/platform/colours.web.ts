import { useLayoutEffect } from 'react';

import type * as native from './colours';

// On the document, because sheets are drawn outside the root view.
export const useColourVariables: typeof native.useColourVariables = (colours) => {
  useLayoutEffect(() => {
    for (const [name, value] of Object.entries(colours)) document.documentElement.style.setProperty(`--${name}`, value);
  }, [colours]);
  return undefined;
};
