import { atom, useAtomValue, useSetAtom } from 'jotai';

import { storage } from '@/platform/storage';
import { watchMetered } from '@/platform/video-network';

export type Quality = 'auto' | 'small' | 'large';

/** How this device plays every video. */
export interface Preferences {
  speed: number;
  quality: Quality;
  /** A language or `off`. Until one is chosen, captions follow the app's language. */
  captions?: string;
}

const storageKey = 'video-preferences';
const defaults: Preferences = { speed: 1, quality: 'auto' };

const preferencesAtom = atom<Preferences>();
preferencesAtom.onMount = (set) =>
  void storage
    .getItem(storageKey)
    .catch(() => null)
    .then((text) => set((known) => known ?? { ...defaults, ...(JSON.parse(text ?? '{}') as Partial<Preferences>) }));

const changeAtom = atom(null, (get, set, change: Partial<Preferences>) => {
  const changed = { ...defaults, ...get(preferencesAtom), ...change };
  set(preferencesAtom, changed);
  storage.setItem(storageKey, JSON.stringify(changed)).catch(() => undefined); // a full disk costs only the memory of it
});

const isMeteredAtom = atom<boolean>();
isMeteredAtom.onMount = (set) => {
  const stop = watchMetered(set);
  return () => {
    stop();
    set(undefined);
  };
};

/** Undefined for the moment that the device takes to answer. */
export function useDevice() {
  const preferences = useAtomValue(preferencesAtom);
  const isMetered = useAtomValue(isMeteredAtom);
  return preferences && isMetered !== undefined ? { preferences, isMetered } : undefined;
}

export const useChangePreferences = () => useSetAtom(changeAtom);
