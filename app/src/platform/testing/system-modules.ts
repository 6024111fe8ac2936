import type { addEventListener, NetInfoState } from '@react-native-community/netinfo';
import type * as Capture from 'expo-screen-capture';
import type { AppState, AppStateStatus, Linking } from 'react-native';

type Listener = (event: never) => void;
type Cover = `${'prevent' | 'allow'}ScreenCaptureAsync` | `${'enable' | 'disable'}AppSwitcherProtectionAsync`;

/** What the operating system tells an app, with the means for a test to make it happen. */
export function systemOf(os: string) {
  const listeners = new Map<Listener, string>();
  const state = { isConnected: true, isCovered: false, currentState: 'active' as AppStateStatus };

  function listen(type: string, listener: Listener) {
    listeners.set(listener, type);
    return { remove: () => void listeners.delete(listener) };
  }

  function emit(type: string, event: unknown) {
    for (const [listener, heard] of [...listeners]) if (heard === type) listener(event as never);
  }

  const cover = (isCovered: boolean, only?: string) => () => {
    if (only && only !== os) return Promise.reject(new Error(`Not available on ${os}`));
    state.isCovered = isCovered;
    return Promise.resolve();
  };

  const watchNetwork: typeof addEventListener = (listener) => {
    // Like the package, it reports the present state to a new listener.
    listener({ isConnected: state.isConnected } as NetInfoState);
    return listen('network', listener).remove;
  };

  return {
    state,
    netInfo: { addEventListener: watchNetwork },
    listen: listen as typeof AppState.addEventListener & typeof Linking.addEventListener,
    screenCapture: {
      preventScreenCaptureAsync: cover(true),
      allowScreenCaptureAsync: cover(false),
      enableAppSwitcherProtectionAsync: cover(true, 'ios'),
      disableAppSwitcherProtectionAsync: cover(false, 'ios'),
    } satisfies Pick<typeof Capture, Cover>,
    setConnected: (isConnected: boolean) => emit('network', { isConnected: (state.isConnected = isConnected) }),
    setAppState: (status: AppStateStatus) => emit('change', (state.currentState = status)),
    openLink: (url: string) => emit('url', { url }),
  };
}
