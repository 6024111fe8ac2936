import type * as native from './vault';

// A browser has no keychain, and a key kept beside the data would protect nothing.
export const vault: typeof native.vault = {
  isGuarded: () => Promise.resolve(false),
  canGuard: () => Promise.resolve(false),
  open: () => Promise.resolve('opened'),
  close: () => undefined,
  destroy: () => Promise.resolve(),
  create: () => Promise.resolve(),
  setGuarded: () => Promise.resolve(false),
  seal: (text) => Promise.resolve(text),
  unseal: (text) => Promise.resolve(text),
};
