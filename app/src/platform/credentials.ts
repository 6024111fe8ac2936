import { ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain';

const service = 'refresh-token';

/** Where this device keeps its sign-in. */
export const credentials = {
  /** The part of a sign-in request that says how the refresh token should come back. */
  delivery: {} as { useCookie?: boolean },

  /** The part of a request that proves this device's sign-in. */
  async proof(): Promise<{ refreshToken?: string; useCookie?: boolean }> {
    const entry = await getGenericPassword({ service });
    return entry ? { refreshToken: entry.password } : {};
  },

  async keep(refreshToken: string | undefined) {
    if (!refreshToken) return;
    await setGenericPassword(service, refreshToken, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },

  async forget() {
    await resetGenericPassword({ service });
  },

  /** Runs a refresh alone among the copies of the app that share the sign-in. A phone has one. */
  exclusively: <T>(task: () => Promise<T>) => task(),

  /** Tells the other copies that someone signed in or out. */
  announceChange: (): void => undefined,
  onChangeElsewhere: (() => undefined) as (listener: () => void) => void,
};
