import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export const watchConnection = (listener: (isOnline: boolean) => void) =>
  NetInfo.addEventListener((state) => listener(state.isConnected !== false));

export function watchForeground(listener: (isInFront: boolean) => void) {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
}

/** Names the browser's tab. */
export const setWindowTitle: (title: string) => void = () => undefined;

/** Has a browser ask before its tab is closed or reloaded, until the returned function is called. */
export const guardAgainstClosing = (): (() => void) => () => undefined;
