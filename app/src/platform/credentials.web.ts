import type * as native from './credentials';

const tabs = new BroadcastChannel('sign-in');

// The refresh token stays in a cookie that scripts cannot read.
export const credentials: typeof native.credentials = {
  delivery: { useCookie: true },
  proof: () => Promise.resolve({ useCookie: true }),
  keep: () => Promise.resolve(),
  retire: () => Promise.resolve(),
  retiredProof: () => Promise.resolve({ useCookie: true }),
  forgetRetired: () => Promise.resolve(),
  // Locks exist only on HTTPS and localhost. Without them, two tabs at once still get the same new token.
  exclusively: async (task) => (isSecureContext ? await navigator.locks.request('refresh', task) : task()),
  announceChange: () => tabs.postMessage(null),
  onChangeElsewhere: (listener) => tabs.addEventListener('message', listener),
};
