import { useRef } from 'react';
import type { HostInstance } from 'react-native';

/** A ref for a screen, which takes the keyboard's focus as it comes to the front. A phone's navigator does that itself. */
export const useScreenFocus = (_isInFront: boolean) => useRef<HostInstance>(null);
