import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  getSupportedBiometryType,
  isPasscodeAuthAvailable,
  resetGenericPassword,
  setGenericPassword,
  type SetOptions,
  STORAGE_TYPE,
} from 'react-native-keychain';

import { storage } from './storage';

/** The words of the system's prompt. */
export interface Prompt {
  title: string;
  cancel: string;
}

export type Opening = 'opened' | 'refused' | 'lost';

// Two entries, so that the key is written to its new place before it leaves the old one.
const places = {
  unguarded: { service: 'key', accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY },
  guarded: {
    service: 'guarded-key',
    accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    // Biometrics or the passcode. Asking for both by name fails before Android 11.
    accessControl: ACCESS_CONTROL.USER_PRESENCE,
    // Left to choose, Android stores the key unprotected on a phone without a screen lock.
    storage: STORAGE_TYPE.AES_GCM,
  },
} satisfies Record<string, SetOptions>;

// This note goes when the app is removed. An iOS keychain entry stays, and without the note is never read.
const placeKey = 'key-place';

// Android reports a key that no longer decrypts its entry as an internal error.
const lossCodes: unknown[] = [ERROR_CODE.AUTH_INVALIDATED, ERROR_CODE.INTERNAL_ERROR];

let key: AESEncryptionKey | undefined;

function heldKey() {
  if (!key) throw new Error('The vault is closed');
  return key;
}

const isGuarded = async () => (await storage.getItem(placeKey)) === 'guarded';
const erase = ({ service }: SetOptions) => resetGenericPassword({ service });

async function open(authenticationPrompt?: Prompt): Promise<Opening> {
  const place = await storage.getItem(placeKey);
  if (place !== 'guarded' && place !== 'unguarded') return 'lost';
  try {
    const entry = await getGenericPassword({ service: places[place].service, authenticationPrompt });
    if (!entry) return 'lost';
    key = await AESEncryptionKey.import(entry.password, 'base64');
    return 'opened';
  } catch (error) {
    return lossCodes.includes((error as { code?: string }).code) ? 'lost' : 'refused';
  }
}

async function write(place: keyof typeof places, authenticationPrompt?: Prompt) {
  await erase(places[place]);
  await setGenericPassword('key', await heldKey().encoded('base64'), { ...places[place], authenticationPrompt });
}

async function destroy() {
  key = undefined;
  await storage.removeItem(placeKey);
  await Promise.all(Object.values(places).map(erase));
}

/** One random key, kept in the keychain, that encrypts all that an account leaves on the phone. */
export const vault = {
  /** Whether opening needs the phone's owner. */
  isGuarded,
  canGuard: async () => (await isPasscodeAuthAvailable()) || (await getSupportedBiometryType()) !== null,
  open,
  close: () => void (key = undefined),
  destroy,

  /** Replaces the key with a new, unguarded one. */
  async create() {
    await destroy();
    key = await AESEncryptionKey.generate();
    await write('unguarded');
    await storage.setItem(placeKey, 'unguarded');
  },

  /** Moves the key behind the phone's lock, or back. Either way its owner is asked once, and may refuse. */
  async setGuarded(guarded: boolean, authenticationPrompt: Prompt) {
    const [to, from] = guarded ? (['guarded', 'unguarded'] as const) : (['unguarded', 'guarded'] as const);
    try {
      // Android asks on this write and spares the read that follows. iOS asks on the read alone.
      if (guarded) await write('guarded', authenticationPrompt);
      if (!(await getGenericPassword({ service: places.guarded.service, authenticationPrompt })) && guarded)
        return false;
    } catch {
      return false;
    }
    if (!guarded) await write('unguarded');
    await storage.setItem(placeKey, to);
    await erase(places[from]);
    return true;
  },

  async seal(text: string) {
    return (await aesEncryptAsync(new TextEncoder().encode(text), heldKey())).combined('base64');
  },

  /** Gives null for what this key did not seal, or what was damaged since. */
  async unseal(sealed: string): Promise<string | null> {
    try {
      return new TextDecoder().decode(await aesDecryptAsync(AESSealedData.fromCombined(sealed), heldKey()));
    } catch {
      return null;
    }
  },
};
