import { del, get, keys, set } from 'idb-keyval';

import type * as native from './storage';

// IndexedDB, since drafts hold pictures that would overflow localStorage.
export const storage: typeof native.storage = {
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: set,
  removeItem: del,
  keys: () => keys<string>(),
};
