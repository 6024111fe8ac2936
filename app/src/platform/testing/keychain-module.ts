import type { GetOptions, SetOptions } from 'react-native-keychain';
import type { Spec } from 'react-native-keychain/lib/typescript/NativeKeychainManager';

interface Entry {
  username: string;
  password: string;
  isGuarded: boolean;
  /** What reading it fails with, once the system has lost its own key to it. */
  failure?: 'E_AUTH_INVALIDATED' | 'E_INTERNAL_ERROR';
}

/** The phone's keychain, as a test sets it up and reads it. */
export interface Keychain {
  os: string;
  hasScreenLock: boolean;
  /** What its owner does when asked. */
  owner: 'confirms' | 'cancels';
  prompts: number;
  confirmedAt: number;
  entries: Map<string, Entry>;
}

// Android's keystore lets a key be used for this long after its owner confirmed.
const confirmationMs = 5000;

type Used =
  `${'set' | 'get' | 'reset'}GenericPasswordForOptions` | 'isPasscodeAuthAvailable' | 'getSupportedBiometryType';

/**
 * Stands in for react-native-keychain's native half, so that the package's own JavaScript runs. It is written from
 * the package's Objective-C and Kotlin sources.
 */
export function keychainModuleOf(keychain: Keychain): Pick<Spec, Used> {
  const isAndroid = keychain.os === 'android';
  const refusal = (code: string) => Object.assign(new Error(code), { code });

  function ask() {
    if (isAndroid && Date.now() - keychain.confirmedAt < confirmationMs) return;
    keychain.prompts++;
    if (keychain.owner === 'cancels') throw refusal('E_AUTH_CANCELED');
    keychain.confirmedAt = Date.now();
  }

  function isGuardedBy({ accessControl, storage }: SetOptions) {
    const isGuarded = isAndroid && storage ? String(storage) === 'KeystoreAESGCM' : Boolean(accessControl);
    // Left to choose its storage, Android falls back to an unguarded one without a word.
    if (isAndroid && !storage)
      return isGuarded && keychain.hasScreenLock && /Biometry|Passcode/.test(accessControl ?? '');
    if (isGuarded && !keychain.hasScreenLock) throw refusal(isAndroid ? 'E_INTERNAL_ERROR' : 'E_PASSCODE_NOT_SET');
    return isGuarded;
  }

  const later = <Result>(work: () => Result) => Promise.resolve().then(work);
  const serviceOf = (options: unknown) => (options as GetOptions).service ?? '';

  return {
    setGenericPasswordForOptions: (options, username, password) =>
      later(() => {
        if (isAndroid && !(username && password)) throw refusal('E_INVALID_PARAMETERS');
        const isGuarded = isGuardedBy(options as SetOptions);
        if (isGuarded && isAndroid) ask();
        keychain.entries.set(serviceOf(options), { username, password, isGuarded });
        return { service: serviceOf(options) };
      }),
    getGenericPasswordForOptions: (options) =>
      later(() => {
        const entry = keychain.entries.get(serviceOf(options));
        if (!entry) return false;
        if (entry.failure) throw refusal(entry.failure);
        if (entry.isGuarded) ask();
        return { service: serviceOf(options), username: entry.username, password: entry.password };
      }),
    resetGenericPasswordForOptions: (options) => later(() => keychain.entries.delete(serviceOf(options)) || true),
    isPasscodeAuthAvailable: () => Promise.resolve(keychain.hasScreenLock),
    getSupportedBiometryType: () => Promise.resolve(null),
  };
}
