import { useEffect, useRef } from 'react';
import type { HostInstance } from 'react-native';

import type * as native from './focus';

export const useScreenFocus: typeof native.useScreenFocus = (isInFront) => {
  const ref = useRef<HostInstance>(null);
  const leftAt = useRef<HTMLElement>(null);

  useEffect(() => {
    const screen: unknown = ref.current;
    if (!isInFront || !(screen instanceof HTMLElement)) return;
    const { activeElement } = document;
    if (!screen.contains(activeElement) && !activeElement?.closest('[aria-modal]')) {
      const title = screen.querySelector<HTMLElement>('h1, h2');
      title?.setAttribute('tabindex', '-1');
      (leftAt.current?.isConnected ? leftAt.current : title)?.focus({ preventScroll: true });
    }

    function remember({ target }: FocusEvent) {
      // Going back to a field would open a phone's keyboard.
      leftAt.current = target instanceof HTMLElement && !target.matches('input, textarea') ? target : null;
    }
    screen.addEventListener('focusin', remember);
    return () => screen.removeEventListener('focusin', remember);
  }, [isInFront]);

  return ref;
};
