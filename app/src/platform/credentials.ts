import { ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain';

import { storage } from './storage';
import { vault } from './vault';

interface Proof {
  refreshToken?: string;
  useCookie?: boolean;
}

const tokenKey = 'refresh-token';
const service = 'ended-sign-in';

async function proof(): Promise<Proof | undefined> {
  const sealed = await storage.getItem(tokenKey);
  const refreshToken = sealed && (await vault.unseal(sealed));
  return refreshToken ? { refreshToken } : undefined;
}

/** Where this device keeps its sign-in. */
export const credentials = {
  /** The part of a sign-in request that says how the refresh token should come back. */
  delivery: {} as { useCookie?: boolean },

  /** The part of a request that proves this device's sign-in, if it can be read. */
  proof,

  async keep(refreshToken: string | undefined) {
    if (refreshToken) await storage.setItem(tokenKey, await vault.seal(refreshToken));
  },

  /** Takes the token out of use. It outlives the vault's key, until the server has heard of the sign-out. */
  async retire() {
    const refreshToken = (await proof())?.refreshToken;
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    if (refreshToken) await setGenericPassword(service, refreshToken, { service, accessible });
    await storage.removeItem(tokenKey);
  },

  async retiredProof(): Promise<Proof | undefined> {
    const entry = await getGenericPassword({ service });
    return entry ? { refreshToken: entry.password } : undefined;
  },

  async forgetRetired() {
    await resetGenericPassword({ service });
  },

  /** Runs a refresh alone among the copies of the app that share the sign-in. A phone has one. */
  exclusively: <T>(task: () => Promise<T>) => task(),

  /** Tells the other copies that someone signed in or out. */
  announceChange: (): void => undefined,
  onChangeElsewhere: (() => undefined) as (listener: () => void) => void,
};
