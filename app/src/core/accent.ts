import { atom, getDefaultStore } from 'jotai';

import { storage } from '@/platform/storage';
import { palettesFor } from '@/ui/accent';

import type { Team } from './api';
import { queryClient } from './cache';

const accentKey = 'accent';
const store = getDefaultStore();
const accentAtom = atom('');

export const palettesAtom = atom((get) => palettesFor(get(accentAtom)));

/** The team's colour is kept apart from any account's cache, so that the first paint and the lock screen have it too. */
export async function restoreAccent() {
  store.set(accentAtom, (await storage.getItem(accentKey)) ?? store.get(accentAtom));
}

queryClient.getQueryCache().subscribe(({ query }) => {
  const team = (query.queryKey as unknown[])[0] === 'getTeam' ? (query.state.data as Team | undefined) : undefined;
  const accent = team?.accent ?? '';
  if (!team || accent === store.get(accentAtom)) return;
  store.set(accentAtom, accent);
  storage.setItem(accentKey, accent).catch(console.warn);
});
