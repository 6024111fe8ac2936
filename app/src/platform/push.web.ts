import type { push as onPhones } from './push';

const nothing = () => undefined;

export const push: typeof onPhones = {
  permission: () => Promise.resolve('unsupported'),
  ask: () => Promise.resolve('unsupported'),
  setChannels: () => Promise.resolve(),
  token: () => Promise.reject(new Error('Browsers get no push notifications')),
  watchTaps: () => nothing,
  hush: () => nothing,
  forget: () => Promise.resolve(),
};
