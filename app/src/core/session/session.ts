import { atom, getDefaultStore } from 'jotai';

import { credentials } from '@/platform/credentials';
import { storage } from '@/platform/storage';

import { ApiError, hasCode } from '../api/errors';
import { send } from '../api/transport';
import type { Tokens } from '../api/types.gen';
import { openCache } from '../cache';
import { forgetOthers } from './private-data';

const accountKey = 'account';
const unsentSignOutKey = 'unsent-sign-out';
const store = getDefaultStore();

/** The profile id of whoever is signed in on this device. */
export const accountAtom = atom<string | null>(null);

/** True when the server ended the sign-in, so that Welcome can say so. */
export const wasSignedOutAtom = atom(false);

let accessToken: string | undefined;
let refreshing: Promise<string> | undefined;

/** Opens the remembered account without waiting for the network. */
export async function restoreSession() {
  const profileId = await storage.getItem(accountKey);
  await forgetOthers(profileId);
  await switchTo(profileId);
  if (await storage.getItem(unsentSignOutKey)) void sendSignOut();
  credentials.onChangeElsewhere(() => void storage.getItem(accountKey).then(switchTo));
}

async function switchTo(profileId: string | null, token?: string) {
  if (profileId !== store.get(accountAtom)) {
    accessToken = refreshing = undefined;
    store.set(accountAtom, null);
    await openCache(profileId);
  }
  accessToken = token ?? accessToken;
  store.set(accountAtom, profileId);
}

async function remember(profileId: string | null, token?: string) {
  await (profileId ? storage.setItem(accountKey, profileId) : storage.removeItem(accountKey));
  await switchTo(profileId, token);
  credentials.announceChange();
  await forgetOthers(profileId);
}

export async function beginSession(tokens: Tokens) {
  await credentials.keep(tokens.refreshToken);
  await storage.removeItem(unsentSignOutKey);
  store.set(wasSignedOutAtom, false);
  await remember(tokens.profileId, tokens.accessToken);
}

/** Wipes the device at once. The server hears now, or at the next launch if it cannot be reached. */
export async function signOut() {
  await storage.setItem(unsentSignOutKey, 'yes');
  await remember(null);
  await sendSignOut();
}

async function sendSignOut() {
  try {
    await send('signOut', { body: await credentials.proof() });
    if (!store.get(accountAtom)) await credentials.forget();
    await storage.removeItem(unsentSignOutKey);
  } catch {
    // The marker stays for the next launch.
  }
}

export const currentAccessToken = async () => accessToken ?? renewAccessToken(undefined);

/** Replaces a token that the server refused. Callers that hold the same one share one refresh. */
export async function renewAccessToken(refused: string | undefined) {
  if (accessToken && accessToken !== refused) return accessToken;
  refreshing ??= credentials.exclusively(refresh).finally(() => (refreshing = undefined));
  return refreshing;
}

async function refresh() {
  const account = store.get(accountAtom);
  const ended = new ApiError({ code: 'unauthorized' }, 401);
  if (!account) throw ended;
  const tokens = await send('refresh', { body: await credentials.proof() }).catch((error: unknown) => {
    // Only a refusal ends the sign-in, never a time-out or a server fault.
    if (!hasCode(error, 'unauthorized')) throw error;
  });
  // The person may have signed out while the reply was on its way.
  if (store.get(accountAtom) !== account) throw ended;
  if (!tokens) {
    store.set(wasSignedOutAtom, true);
    await credentials.forget();
    await remember(null);
    throw ended;
  }
  if (tokens.profileId !== account) {
    // Another tab signed in as someone else: nothing of this account may be sent as them.
    await beginSession(tokens);
    throw ended;
  }
  await credentials.keep(tokens.refreshToken);
  return (accessToken = tokens.accessToken);
}
